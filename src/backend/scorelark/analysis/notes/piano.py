"""Key releases and the sustain pedal of a piano part."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from scorelark.analysis.notes.activations import NoteActivations
from scorelark.analysis.notes.decoding import measure_duration
from scorelark.analysis.spectrogram import FRAME_RATE, LOWEST_PITCH
from scorelark.domain.performance import PerformedNote

MIN_KEY_DOWN_PROBABILITY = 0.45
MIN_PEDAL_PROBABILITY = 0.6
MIN_PEDAL_DURATION_SEC = 0.25


def apply_key_releases(notes: Sequence[PerformedNote], activations: NoteActivations) -> tuple[PerformedNote, ...]:
    """Shorten each of `notes` from the time that it sounds to the time that its key is down."""
    released_notes = []
    for note in notes:
        key_down = activations.key_down[:, note.pitch_midi - LOWEST_PITCH]
        duration_sec = measure_duration(key_down, MIN_KEY_DOWN_PROBABILITY, note.start_sec, note.end_sec)
        released_notes.append(replace(note, duration_sec=duration_sec))
    return tuple(released_notes)


def detect_pedal_intervals(activations: NoteActivations) -> tuple[tuple[float, float], ...]:
    """Return the (down, up) times of the sustain pedal in seconds."""
    is_down = activations.pedal >= MIN_PEDAL_PROBABILITY
    change_times_sec = np.flatnonzero(np.diff(is_down, prepend=False, append=False)) / FRAME_RATE
    intervals_sec = change_times_sec.reshape(-1, 2).tolist()
    return tuple((down, up) for down, up in intervals_sec if up - down >= MIN_PEDAL_DURATION_SEC)
