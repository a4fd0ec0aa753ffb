from dataclasses import replace

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.clips.tunes import load_tunes
from scorelark.analysis.stems.separation import separate_stems
from scorelark.analysis.transcription import PartTranscription
from scorelark.audio.samples import SAMPLE_RATE, compute_power
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.instruments import INSTRUMENTS
from tests.support.factories import build_performed_part

DURATION_SEC = 8
CHANNEL_GAINS = {"trumpet": (0.4, 1), "electric_guitar": (1, 0.3)}


def render_stems(tune_name):
    """Return the first seconds of each part of a seed clip, and their equally loud stems by part id."""
    parts, stems = [], {}
    for part in load_tunes()[tune_name].parts:
        parts.append(replace(part, notes=tuple(note for note in part.notes if note.start_sec < DURATION_SEC)))
        samples = synthesize_parts(parts[-1:])[: DURATION_SEC * SAMPLE_RATE]
        stems[part.id] = 0.1 * samples / samples.std() * np.float32(CHANNEL_GAINS.get(part.instrument, 1))
    return tuple(parts), stems


def separate_parts(samples, parts, part_ids=None):
    return dict(separate_stems(samples, PartTranscription(parts, parts), part_ids or [part.id for part in parts]))


def measure_gain_db(expected, actual, mix):
    return 10 * np.log10(compute_power(mix - expected) / compute_power(actual - expected))


@pytest.fixture(scope="module")
def band_stems():
    parts, expected_stems = render_stems("when_the_saints")
    return expected_stems, separate_parts(sum(expected_stems.values()), parts)


@pytest.mark.parametrize("part_id", ["p1", "p2", "p3", "p4"], ids=["trumpet", "guitar", "bass", "drums"])
def test_band_stem_is_much_closer_to_its_part_than_the_mix_is(band_stems, part_id):
    expected_stems, actual_stems = band_stems

    assert measure_gain_db(expected_stems[part_id], actual_stems[part_id], sum(expected_stems.values())) >= 9


def test_stem_keeps_its_stereo_position(band_stems):
    _, actual_stems = band_stems

    left_deviation, right_deviation = actual_stems["p2"].std(axis=0)

    assert right_deviation / left_deviation == pytest.approx(0.3, abs=0.2)


def test_drum_stem_keeps_the_highest_frequencies_of_the_cymbals(band_stems):
    expected, actual = (np.fft.rfft(stems["p4"][:, 0])[13_000 * DURATION_SEC :] for stems in band_stems)

    assert np.linalg.norm(actual - expected) < 0.5 * np.linalg.norm(expected)


def test_parts_of_one_group_are_separated_by_their_notes():
    parts, expected_stems = render_stems("amazing_grace")
    mix = sum(expected_stems.values())

    actual_stems = separate_parts(mix, parts)

    assert min(measure_gain_db(expected_stems[part.id], actual_stems[part.id], mix) for part in parts) >= 8


@settings(max_examples=15)
@given(
    st.lists(
        st.sampled_from(["vocals", "bass_guitar", "drums"]) | st.sampled_from(list(INSTRUMENTS)), min_size=1, max_size=5
    ),
    st.integers(SAMPLE_RATE, 3 * SAMPLE_RATE),
    st.sampled_from([[[1, 0], [0, 1]], [[1, 1], [0, 0]], [[1, 0], [0, 0]], [[1, -1], [0, 0]]]),
)
def test_stems_add_up_to_the_mix(instruments, sample_count, channel_matrix):
    samples = (np.random.default_rng(0).normal(0, 0.1, (sample_count, 2)) @ channel_matrix).astype(np.float32)
    parts = tuple(
        replace(build_performed_part(code, "D2:1 A3"), id=f"p{index}") for index, code in enumerate(instruments)
    )

    stems = separate_parts(samples, parts)

    np.testing.assert_allclose(sum(stems.values()), samples, atol=1e-4)


def test_unknown_part_id_gets_silence():
    piano = build_performed_part("piano", "C4:1 E4")
    samples = synthesize_parts([piano])

    stems = separate_parts(samples, (piano,), ["p9"])

    np.testing.assert_array_equal(stems["p9"], np.zeros_like(samples))
