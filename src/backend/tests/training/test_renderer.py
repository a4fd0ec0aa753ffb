import numpy as np
import pytest

from scorelark.domain.instruments import INSTRUMENTS
from training.data.bank import BAND, RENDER_SAMPLE_RATE, Split
from training.rendering.expression import apply_pedal, find_slurred_notes
from training.rendering.parts import Part, create_notes
from training.rendering.phrases import render_phrase
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.rendering.singing import render_singing


@pytest.fixture(scope="module")
def renderer(data_directory):
    return Renderer(data_directory, Split.TRAIN)


@pytest.fixture
def rng():
    return np.random.default_rng(0)


def measure_pitch(samples, time_sec):
    size = RENDER_SAMPLE_RATE // 4
    spectrum = np.abs(np.fft.rfft(samples[int(time_sec * RENDER_SAMPLE_RATE) :][:size] * np.hanning(size)))
    return round(69 + 12 * np.log2(4 * spectrum.argmax() / 440))


@pytest.mark.parametrize("code", INSTRUMENTS)
def test_every_catalogue_instrument_renders_labelled_notes(renderer, rng, code):
    [part] = renderer.render_solo(rng, 4, code).parts

    assert part.instrument == code
    assert len(part.notes) > 0


@pytest.mark.parametrize("scenario", Scenario)
def test_the_parts_add_up_to_the_mixture_apart_from_noise(renderer, rng, scenario):
    for _ in range(5):
        clip = renderer.render_clip(rng, 4, scenario)

        assert np.std(clip.mixture - sum(part.samples for part in clip.parts)) < 0.1


def test_a_note_sounds_at_its_labelled_time_and_pitch(renderer, rng):
    part = Part("flute", create_notes([(1, 2, 70, 90)]), has_expression=True)

    [rendered] = renderer.render_dry_parts(rng, 3, [part])

    assert np.argmax(np.abs(rendered.samples) > 0.1) / RENDER_SAMPLE_RATE == pytest.approx(1, abs=0.02)
    assert measure_pitch(rendered.samples, 1.4) == 70


def test_retuned_singing_sounds_at_its_labelled_pitches(renderer, rng):
    part = render_singing(rng, renderer.bank, 4 * RENDER_SAMPLE_RATE, pitch_classes=set())

    measured_pitches = [measure_pitch(part.samples, start_sec + 0.5) for start_sec in part.notes["start_sec"]]

    assert measured_pitches == part.notes["pitch"].tolist()


@pytest.mark.parametrize("seed", range(4))
def test_a_transposed_phrase_sounds_at_its_labelled_pitches(renderer, seed):
    part = render_phrase(np.random.default_rng(seed), renderer.bank, [BAND], 5 * RENDER_SAMPLE_RATE).part

    measured_pitches = [measure_pitch(part.samples, start_sec + 0.02) for start_sec in part.notes["start_sec"]]

    assert measured_pitches == part.notes["pitch"].tolist()


def test_only_a_note_that_a_nearby_other_pitch_follows_is_slurred():
    notes = create_notes([(index, index + 1, pitch, 80) for index, pitch in enumerate((36, 55, 55, 57))])

    assert find_slurred_notes(notes).tolist() == [False, False, True, False]


def test_the_pedal_extends_the_sound_but_not_the_key_release():
    [note] = apply_pedal(create_notes([(0, 0.5, 60, 80)]), ((0.2, 2),))

    assert (note["end_sec"], note["sound_end_sec"]) == (0.5, 2)


def test_a_repetition_ends_a_pedalled_note():
    notes = apply_pedal(create_notes([(0, 0.5, 60, 80), (1, 1.5, 60, 80)]), ((0.2, 2),))

    assert notes["sound_end_sec"].tolist() == [1, 2]
