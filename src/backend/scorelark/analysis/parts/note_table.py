"""Notes as a structured array, and measures of how they overlap in time."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from scorelark.domain.performance import PerformedNote

NOTE_DTYPE = np.dtype(
    [("start_sec", float), ("end_sec", float), ("pitch", int), ("velocity", int), ("confidence", float)]
)
ACTIVITY_RATE = 50
LEGATO_OVERLAP_SEC = 0.08
"""Reverberation makes consecutive notes of one line overlap by about this long."""

NoteTable = NDArray[np.void]
"""Rows of `NOTE_DTYPE`, sorted by start."""
IndexArray = NDArray[np.intp]
RealArray = NDArray[np.floating]


def build_note_table(notes: Sequence[PerformedNote]) -> NoteTable:
    rows = [(note.start_sec, note.end_sec, note.pitch_midi, note.velocity, note.confidence) for note in notes]
    return np.array(sorted(rows), NOTE_DTYPE)


def build_performed_notes(notes: NoteTable) -> tuple[PerformedNote, ...]:
    return tuple(
        PerformedNote(pitch, start_sec, end_sec - start_sec, velocity, confidence)
        for start_sec, end_sec, pitch, velocity, confidence in notes.tolist()
    )


def get_durations_sec(notes: NoteTable) -> RealArray:
    return np.asarray(notes["end_sec"] - notes["start_sec"])


def count_sounding_notes(notes: NoteTable, duration_sec: float) -> IndexArray:
    """Return the polyphony of `notes`, without their legato overlaps, sampled at `ACTIVITY_RATE`."""
    sample_count = int(duration_sec * ACTIVITY_RATE) + 2
    starts = (notes["start_sec"] * ACTIVITY_RATE).astype(int)
    ends = np.maximum(starts + 1, ((notes["end_sec"] - LEGATO_OVERLAP_SEC) * ACTIVITY_RATE).astype(int))
    return np.cumsum(np.bincount(starts, minlength=sample_count) - np.bincount(ends, minlength=sample_count))


def measure_polyphonic_fraction(notes: NoteTable) -> float:
    """Return the fraction of the sounding time of `notes` in which several of them sound."""
    counts = count_sounding_notes(notes, notes["end_sec"].max())
    return float(np.count_nonzero(counts > 1) / np.count_nonzero(counts))


def measure_concurrency(note_groups: Sequence[NoteTable]) -> RealArray:
    """Return, at [i, j], the fraction of group i's sounding time in which group j sounds too."""
    duration_sec = max(notes["end_sec"].max() for notes in note_groups)
    activity = np.array([count_sounding_notes(notes, duration_sec) > 0 for notes in note_groups], np.float32)
    return np.asarray(activity @ activity.T / activity.sum(axis=1, keepdims=True))
