"""Detection of swung eighths."""

import numpy as np

from scorelark.analysis.rhythm.note_array import NoteArray

SWUNG_PHASES = (0.575, 0.72)
STRAIGHT_PHASES = (0.42, 0.575)
EARLY_PHASES = (0.2, 0.42)
"""The second note of a triplet or of four sixteenths."""
DOTTED_PHASES = (0.72, 0.82)
MIN_SWUNG_BEAT_FRACTION = 0.12
MIN_SWUNG_BEAT_COUNT = 4


def detect_swing(notes: NoteArray) -> bool:
    """Return whether divided beats are mostly long-short, not even, dotted or full triplets. Times are in beats."""
    beats, phases = np.divmod(notes["start"], 1)
    swung_count, straight_count, early_count, dotted_count = (
        len(np.unique(beats[(phases >= lower) & (phases < upper)]))
        for lower, upper in (SWUNG_PHASES, STRAIGHT_PHASES, EARLY_PHASES, DOTTED_PHASES)
    )
    is_frequent = swung_count >= max(MIN_SWUNG_BEAT_COUNT, MIN_SWUNG_BEAT_FRACTION * len(np.unique(beats)))
    return is_frequent and swung_count > max(1.5 * straight_count, 2 * early_count, dotted_count)
