"""Key releases and the sustain pedal of a piano part."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from scipy.ndimage import map_coordinates

from scorelark.analysis.notes.activations import NoteActivations
from scorelark.analysis.notes.decoding import MIN_DURATION_SEC
from scorelark.analysis.spectrogram import FRAME_RATE, LOWEST_PITCH
from scorelark.domain.performance import PerformedNote

RELEASE_STEP_SEC = 0.01
RELEASE_RADIUS_FRACTION = 0.2
MIN_INITIAL_KEY_DOWN_PROBABILITY = 0.9
MIN_PEDAL_PROBABILITY = 0.5
MIN_PEDAL_DURATION_SEC = 0.25


def apply_key_releases(notes: Sequence[PerformedNote], activations: NoteActivations) -> tuple[PerformedNote, ...]:
    """Shorten each of `notes` from the time that it sounds to the time that its key is down."""
    return tuple(replace(note, duration_sec=estimate_key_down_duration(note, activations)) for note in notes)


def estimate_key_down_duration(note: PerformedNote, activations: NoteActivations) -> float:
    """Return the median of the likeliest short range of release times.

    Under the pedal a key is either tapped or held, so the median of all release times would often be neither.
    """
    if note.duration_sec <= MIN_DURATION_SEC:
        return note.duration_sec
    durations_sec = np.append(np.arange(MIN_DURATION_SEC, note.duration_sec, RELEASE_STEP_SEC), note.duration_sec)
    frames = (note.start_sec + durations_sec) * FRAME_RATE
    key_down = map_coordinates(
        activations.key_down[:, note.pitch_midi - LOWEST_PITCH], [frames], order=1, mode="nearest"
    )
    key_down = np.minimum.accumulate(key_down)
    radii_sec = np.maximum(MIN_DURATION_SEC, RELEASE_RADIUS_FRACTION * durations_sec)
    initial_probability = max(key_down[0], MIN_INITIAL_KEY_DOWN_PROBABILITY)
    start_probabilities = np.interp(durations_sec - radii_sec, durations_sec, key_down, left=initial_probability)
    end_probabilities = np.interp(durations_sec + radii_sec, durations_sec, key_down, right=0)
    index = np.argmax(start_probabilities - end_probabilities)
    threshold = (start_probabilities[index] + end_probabilities[index]) / 2
    return float(durations_sec[np.count_nonzero(key_down[:-1] > threshold)])


def detect_pedal_intervals(activations: NoteActivations) -> tuple[tuple[float, float], ...]:
    """Return the (down, up) times of the sustain pedal in seconds."""
    is_down = activations.pedal >= MIN_PEDAL_PROBABILITY
    change_times_sec = np.flatnonzero(np.diff(is_down, prepend=False, append=False)) / FRAME_RATE
    intervals_sec = change_times_sec.reshape(-1, 2).tolist()
    return tuple((down, up) for down, up in intervals_sec if up - down >= MIN_PEDAL_DURATION_SEC)
