"""The classes that the harmony network predicts."""

import numpy as np

from scorelark.domain.chord_symbols import QUALITY_INTERVALS

QUALITIES = ("", "m", "7", "m7", "maj7", "dim", "dim7", "m7b5", "aug", "sus2", "sus4")
CHORD_COUNT = 12 * len(QUALITIES)
"""A chord's class is 12 times the index of its quality plus the pitch class of its root."""

KEY_COUNT = 24
"""A key's class is the pitch class of its tonic, plus 12 in minor."""

CHORD_TONES = np.array(
    [np.isin((np.arange(12) - root) % 12, QUALITY_INTERVALS[quality]) for quality in QUALITIES for root in range(12)]
)
"""Whether a pitch class belongs to a chord, with shape (chord, pitch class)."""

FIT_COUNT = 3
ON_BEAT, OFF_BEAT, WRONG_PERIOD = range(FIT_COUNT)
"""How a tracked beat relates to the beats of the music."""
