import numpy as np
import pytest
from swift_f0 import PitchResult

from scorelark.analysis.vocals.activations import VocalActivations
from scorelark.analysis.vocals.contour import FRAME_RATE, convert_pitch_to_hz
from scorelark.analysis.vocals.segmentation import segment_solo, segment_stem
from tests.parts.support import build_times_sec

TIMES_SEC = build_times_sec(2, FRAME_RATE)


def list_sung_pitches(pitches, confidence=0.95, loudness_db=-20, tuning_semitones=0, activations=None):
    contour = PitchResult(*np.broadcast_arrays(TIMES_SEC, convert_pitch_to_hz(pitches), confidence, loudness_db))
    notes = segment_stem(contour, activations, tuning_semitones) if activations else segment_solo(contour)
    return [note.pitch_midi for note in notes]


def build_activations(onsets=0, sounding=1, on_pitch=1):
    return VocalActivations(*np.float32(np.broadcast_arrays(onsets, sounding, on_pitch, TIMES_SEC)[:3]))


def test_each_step_of_a_scale_is_a_note():
    assert list_sung_pitches(60 + TIMES_SEC // 0.25) == list(range(60, 68))


@pytest.mark.parametrize("rate_hz", [5, 5.7, 6.5])
@pytest.mark.parametrize("depth_semitones", [0.5, 1, 1.5])
def test_vibrato_is_one_note(rate_hz, depth_semitones):
    assert list_sung_pitches(64 + depth_semitones * np.sin(2 * np.pi * rate_hz * TIMES_SEC)) == [64]


def test_semitone_step_under_vibrato_is_two_notes():
    assert list_sung_pitches(64 + (TIMES_SEC > 1) + np.sin(2 * np.pi * 5.7 * TIMES_SEC)) == [64, 65]


def test_scoop_belongs_to_its_note():
    assert list_sung_pitches(np.interp(TIMES_SEC, [0, 0.15], [60, 64])) == [64]


def test_fall_belongs_to_its_note():
    assert list_sung_pitches(np.interp(TIMES_SEC, [1.8, 2], [64, 59])) == [64]


def test_unvoiced_consonant_is_no_note():
    is_consonant = np.abs(TIMES_SEC - 1) < 0.05

    pitches = list_sung_pitches(np.where(is_consonant, 80, 64), confidence=np.where(is_consonant, 0.05, 0.95))

    assert pitches == [64, 64]


def test_voiced_consonant_divides_a_repeated_pitch():
    assert list_sung_pitches(64, loudness_db=np.interp(TIMES_SEC, [0.94, 1, 1.06], [-20, -28, -20])) == [64, 64]


@pytest.mark.parametrize("activations", [None, build_activations()], ids=["solo", "stem"])
def test_brief_octave_error_is_corrected(activations):
    melody = np.array([60, 62, 64, 65, 79, 65, 64, 62, 60, 59])

    assert list_sung_pitches(melody[(TIMES_SEC / 0.2).astype(int)], activations=activations)[4] == 67


def test_quiet_leakage_after_the_singing_is_no_note():
    is_sung = TIMES_SEC < 1

    assert list_sung_pitches(np.where(is_sung, 64, 57), loudness_db=np.where(is_sung, -15, -55)) == [64]


def test_pitches_follow_the_tuning_of_the_accompaniment():
    pitches = np.where(TIMES_SEC < 1, 59.45, 61.6)

    assert list_sung_pitches(pitches, tuning_semitones=-0.45, activations=build_activations()) == [60, 62]


def test_solo_that_is_a_quarter_tone_flat_keeps_its_intervals():
    assert list_sung_pitches(np.where(TIMES_SEC < 1, 59.45, 61.6)) == [60, 62]


def test_unvoiced_contour_has_no_notes():
    assert list_sung_pitches(64, confidence=0) == []


def test_network_onset_divides_a_repeated_pitch_of_constant_loudness():
    activations = build_activations(onsets=np.interp(TIMES_SEC, [0.96, 1, 1.04], [0, 1, 0]))

    assert list_sung_pitches(64, activations=activations) == [64, 64]


def test_loud_leakage_that_the_network_rejects_is_no_note():
    is_sung = TIMES_SEC < 1

    assert list_sung_pitches(np.where(is_sung, 64, 57), activations=build_activations(sounding=is_sung)) == [64]


def test_pitch_comes_from_the_frames_that_the_network_finds_on_pitch():
    is_on_pitch = TIMES_SEC > 1.2

    pitches = list_sung_pitches(
        np.where(is_on_pitch, 63.54, 63.48), activations=build_activations(on_pitch=is_on_pitch)
    )

    assert pitches == [64]
