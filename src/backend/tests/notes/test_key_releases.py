import numpy as np
import pytest

from scorelark.analysis.notes.activations import NoteActivations
from scorelark.analysis.notes.piano import estimate_key_down_duration
from scorelark.analysis.spectrogram import FRAME_RATE, PITCH_COUNT
from scorelark.domain.performance import PerformedNote

TIMES_SEC = np.arange(100) / FRAME_RATE
TWO_SECOND_NOTE = PerformedNote(60, 0, 2)


def build_activations(times_sec, probabilities):
    key_down = np.interp(TIMES_SEC, times_sec, probabilities)[:, None].repeat(PITCH_COUNT, axis=1)
    return NoteActivations(key_down, key_down, key_down, key_down[:, 0])


def test_key_that_stays_down_lasts_as_long_as_its_note():
    assert estimate_key_down_duration(TWO_SECOND_NOTE, build_activations([0], [0.95])) == 2


def test_likeliest_release_wins_over_the_median_release():
    activations = build_activations([0.15, 0.25, 2], [1, 0.6, 0])

    assert estimate_key_down_duration(TWO_SECOND_NOTE, activations) == pytest.approx(0.2, abs=0.02)


def test_slow_rise_at_the_onset_does_not_shorten_a_held_note():
    assert estimate_key_down_duration(TWO_SECOND_NOTE, build_activations([0.03, 0.06], [0.4, 0.95])) == 2


def test_note_in_the_last_frame_keeps_its_duration():
    note = PerformedNote(60, TIMES_SEC[-1], 1 / FRAME_RATE)

    assert estimate_key_down_duration(note, build_activations([0], [0.95])) == note.duration_sec
