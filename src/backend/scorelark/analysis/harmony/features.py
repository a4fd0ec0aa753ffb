"""Input of the harmony network: the role of each pitch class in each quarter of a beat."""

import numpy as np
from scipy.ndimage import minimum_filter1d

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.rhythm.features import standardize_velocities
from scorelark.analysis.rhythm.note_array import (
    PITCH_CLASS_BASIS,
    PITCH_COUNT,
    NoteArray,
    RealArray,
    build_piano_roll,
    crop_notes,
    find_outer_pitches,
    scale_note_times,
    select_pitched_notes,
)

SLOTS_PER_BEAT = 4
PITCH_FEATURE_COUNT = 7 * SLOTS_PER_BEAT

BASS_CONTEXT_SLOT_COUNT = 2 * SLOTS_PER_BEAT + 1
BASS_WEIGHTS = np.interp(np.arange(PITCH_COUNT), [40, 72], [1.5, 0.3])


def convert_beats_to_slots(notes: NoteArray, beat_count: int) -> NoteArray:
    """Return the notes within `beat_count` beats, with times whose integer part is the nearest slot."""
    return crop_notes(scale_note_times(notes, SLOTS_PER_BEAT, 0.5), 0, beat_count * SLOTS_PER_BEAT)


def compute_pitch_class_features(notes: NoteArray, beat_count: int) -> FloatArray:
    """Return shape (beat, pitch class, PITCH_FEATURE_COUNT) for notes in beats."""
    slot_notes = convert_beats_to_slots(select_pitched_notes(notes), beat_count)
    slot_features = np.array(compute_slot_features(slot_notes, beat_count * SLOTS_PER_BEAT), np.float32)
    return slot_features.reshape(-1, beat_count, SLOTS_PER_BEAT, 12).transpose(1, 3, 0, 2).reshape(beat_count, 12, -1)


def compute_slot_features(notes: NoteArray, slot_count: int) -> list[RealArray]:
    """Return arrays of shape (slot, pitch class) for notes in slots."""
    slots, pitches = notes["start"].astype(int), notes["pitch"]
    roll = build_piano_roll(notes, slot_count)
    is_sounding = roll.any(axis=1, keepdims=True)
    lowest_pitches, highest_pitches = find_outer_pitches(roll)
    is_bass_note = pitches <= minimum_filter1d(lowest_pitches, BASS_CONTEXT_SLOT_COUNT)[slots]

    def sum_at_onsets(weights: RealArray) -> RealArray:
        return np.log1p(np.bincount(12 * slots + pitches % 12, weights, 12 * slot_count)).reshape(slot_count, 12)

    return [
        np.log1p(2 * roll.astype(np.float32) @ PITCH_CLASS_BASIS),
        PITCH_CLASS_BASIS[lowest_pitches] * BASS_WEIGHTS[lowest_pitches, None] * is_sounding,
        PITCH_CLASS_BASIS[highest_pitches] * is_sounding,
        sum_at_onsets(np.full(len(notes), 2.0)),
        sum_at_onsets(np.minimum((notes["end"] - notes["start"]) / 2, 8)),
        sum_at_onsets(np.exp(standardize_velocities(notes["velocity"]))),
        sum_at_onsets(3 * is_bass_note * BASS_WEIGHTS[pitches]),
    ]
