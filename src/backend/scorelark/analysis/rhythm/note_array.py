"""The notes of all parts as one structured array, and piano rolls of it."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import ArrayLike, NDArray

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.performance import PerformedPart

RealArray = NDArray[np.floating]
IndexArray = NDArray[np.integer]

NOTE_DTYPE = np.dtype(
    [("start", float), ("end", float), ("pitch", int), ("velocity", float), ("part", int), ("is_drum", bool)],
    align=True,
)
NoteArray = NDArray[np.void]
"""Rows of `NOTE_DTYPE`, sorted by start. Each function states whether times are seconds, beats or frames."""

PITCH_COUNT = 128
PITCH_CLASS_BASIS = np.eye(12, dtype=np.float32)[np.arange(PITCH_COUNT) % 12]

DRUM_PITCHES = {
    "kick": (35, 36),
    "snare": (37, 38, 39, 40),
    "hi_hat": (22, 26, 42, 44, 46),
    "tom": (41, 43, 45, 47, 48, 50, 58),
    "cymbal": (49, 51, 52, 53, 55, 57, 59),
}
DRUM_CLASS_BASIS = np.column_stack([np.isin(np.arange(PITCH_COUNT), pitches) for pitches in DRUM_PITCHES.values()])


def build_note_array(parts: Sequence[PerformedPart]) -> NoteArray:
    """Return the notes of `parts` with times in seconds."""
    rows = [
        (note.start_sec, note.end_sec, note.pitch_midi, note.velocity, index, INSTRUMENTS[part.instrument].is_drums)
        for index, part in enumerate(parts)
        for note in part.notes
    ]
    return sort_notes(np.array(rows, NOTE_DTYPE))


def sort_notes(notes: NoteArray) -> NoteArray:
    return notes.take(np.argsort(notes["start"], kind="stable"))


def select_pitched_notes(notes: NoteArray) -> NoteArray:
    return notes.compress(~notes["is_drum"])


def transpose_notes(notes: NoteArray, semitones: int) -> NoteArray:
    transposed = notes.copy()
    transposed["pitch"] = (notes["pitch"] + semitones * ~notes["is_drum"]).clip(0, PITCH_COUNT - 1)
    return transposed


def map_times(times: ArrayLike, source_times: RealArray, target_times: RealArray) -> RealArray:
    """Apply the piecewise linear map from `source_times` to `target_times`, extrapolating at both ends."""
    indices = np.searchsorted(source_times[1:-1], times)
    slopes = np.diff(target_times) / np.diff(source_times)
    return np.asarray(target_times[indices] + slopes[indices] * (np.asarray(times) - source_times[indices]))


def map_note_times(notes: NoteArray, source_times: RealArray, target_times: RealArray) -> NoteArray:
    mapped = notes.copy()
    for field in "start", "end":
        mapped[field] = map_times(notes[field], source_times, target_times)
    return mapped


def scale_note_times(notes: NoteArray, factor: float, offset: float = 0) -> NoteArray:
    scaled = notes.copy()
    for field in "start", "end":
        scaled[field] = factor * notes[field] + offset
    return scaled


def crop_notes(notes: NoteArray, start: float, end: float) -> NoteArray:
    """Return the notes that start in the half-open interval."""
    first_index, last_index = np.searchsorted(notes["start"], [start, end])
    return notes[first_index:last_index]


def build_piano_roll(notes: NoteArray, frame_count: int, min_frame_count: int = 1) -> NDArray[np.bool_]:
    """Return whether each pitch sounds, with shape (frame, pitch). Times are non-negative frames."""
    starts = notes["start"].astype(int)
    ends = np.maximum(starts + min_frame_count, notes["end"].astype(int))
    roll = np.zeros((frame_count, PITCH_COUNT), bool)
    for start, end, pitch in zip(starts.tolist(), ends.tolist(), notes["pitch"].tolist(), strict=True):
        roll[start:end, pitch] = True
    return roll


def find_outer_pitches(roll: NDArray[np.bool_]) -> tuple[IndexArray, IndexArray]:
    """Return the lowest and the highest pitch of each frame. A silent frame gives 127 and 0."""
    is_sounding = roll.any(axis=1)
    lowest_pitches = np.where(is_sounding, roll.argmax(axis=1), PITCH_COUNT - 1)
    highest_pitches = np.where(is_sounding, PITCH_COUNT - 1 - roll[:, ::-1].argmax(axis=1), 0)
    return lowest_pitches, highest_pitches
