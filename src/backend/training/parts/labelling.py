"""Labels for the notes that were detected in a rendered clip."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.parts.note_table import IndexArray, NoteTable
from training.rendering.parts import RenderedPart

NO_PLAYER = -1
ONSET_TOLERANCE_SEC = 0.09
GHOST_INTERVALS = (-12, -1, 1, 12, 19, 24)
"""From a played note to the false notes that it causes."""
GHOST_OVERLAP_WEIGHT = 0.4
MIN_OVERLAP_FRACTION = 0.2


def label_notes(notes: NoteTable, parts: Sequence[RenderedPart]) -> tuple[IndexArray, NDArray[np.bool_]]:
    """Return the index of the part that caused each note, or `NO_PLAYER`, and who really played it (note, part)."""
    starts_sec, ends_sec, pitches = (notes[field][:, None] for field in ("start_sec", "end_sec", "pitch"))
    scores = np.zeros((len(notes), len(parts)))
    is_played = np.zeros(scores.shape, bool)
    for index, part in enumerate(parts):
        if part.instrument == "drums":
            continue
        played = part.notes
        intervals = pitches - played["pitch"]
        is_match = (intervals == 0) & (np.abs(starts_sec - played["start_sec"]) <= ONSET_TOLERANCE_SEC)
        overlaps_sec = np.minimum(ends_sec, played["sound_end_sec"]) - np.maximum(starts_sec, played["start_sec"])
        weights = (intervals == 0) + GHOST_OVERLAP_WEIGHT * np.isin(intervals, GHOST_INTERVALS)
        scores[:, index] = (is_match + weights * overlaps_sec / (ends_sec - starts_sec)).max(axis=1, initial=0)
        is_played[:, index] = is_match.any(axis=1)
    return np.where(scores.max(axis=1) >= MIN_OVERLAP_FRACTION, scores.argmax(axis=1), NO_PLAYER), is_played
