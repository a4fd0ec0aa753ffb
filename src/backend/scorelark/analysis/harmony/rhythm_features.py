"""The harmony network's second input: the rhythm within each beat, whatever the pitches."""

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.rhythm.features import standardize_velocities
from scorelark.analysis.rhythm.note_array import DRUM_CLASS_BASIS, NoteArray, RealArray, crop_notes, scale_note_times

TICKS_PER_BEAT = 12
RHYTHM_FEATURE_COUNT = TICKS_PER_BEAT * (4 + DRUM_CLASS_BASIS.shape[1]) + 2


def compute_rhythm_features(notes: NoteArray, periods_sec: RealArray) -> FloatArray:
    """Return shape (beat, RHYTHM_FEATURE_COUNT) for notes in beats."""
    tick_count = TICKS_PER_BEAT * len(periods_sec)
    notes = crop_notes(scale_note_times(notes, TICKS_PER_BEAT, 0.5), 0, tick_count)
    is_pitched = ~notes["is_drum"]
    loudness = np.exp(standardize_velocities(notes["velocity"]) / 2)
    note_weights = [
        is_pitched,
        is_pitched * loudness**2,
        is_pitched * np.minimum((notes["end"] - notes["start"]) / TICKS_PER_BEAT, 3),
        is_pitched * np.interp(notes["pitch"], [40, 60], [2, 0]),
        *(notes["is_drum"] * loudness * DRUM_CLASS_BASIS[notes["pitch"]].T),
    ]
    ticks = notes["start"].astype(int)
    patterns = [np.bincount(ticks, weights, tick_count).reshape(-1, TICKS_PER_BEAT) for weights in note_weights]
    median_period_sec = np.median(periods_sec)
    tempo = np.full(len(periods_sec), 2 * np.log(2 * median_period_sec))
    rubato = 3 * np.log(periods_sec / median_period_sec)
    return np.column_stack([*np.log1p(2 * np.array(patterns)), tempo, rubato]).astype(np.float32)
