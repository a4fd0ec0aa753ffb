"""Symbolic music on a beat axis, with a label row for each beat."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.rhythm.note_array import NoteArray

UNLABELLED = -1

BEAT_DTYPE = np.dtype(
    [("period_sec", float), ("meter", int), ("index_in_measure", int), ("chord", int), ("key", int)], align=True
)
BeatArray = NDArray[np.void]
"""Rows of `BEAT_DTYPE`. `meter`, `chord` and `key` are classes of the networks; the last two may be `UNLABELLED`."""


@dataclass(frozen=True)
class Piece:
    notes: NoteArray
    """Times are in beats from the start of `beats`."""
    beats: BeatArray
    is_classical: bool = False
