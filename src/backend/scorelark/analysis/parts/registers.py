"""Where the melodic instruments usually play. A cello can reach a violin's notes, but seldom stays there."""

import numpy as np

from scorelark.analysis.parts.classes import INSTRUMENT_CODES
from scorelark.analysis.parts.note_table import RealArray

TYPICAL_PITCHES = {
    "piccolo": 87,
    "flute": 76,
    "recorder": 79,
    "oboe": 72,
    "english_horn": 65,
    "harmonica": 72,
    "clarinet": 67,
    "bass_clarinet": 50,
    "bassoon": 51,
    "soprano_saxophone": 71,
    "alto_saxophone": 65,
    "tenor_saxophone": 58,
    "baritone_saxophone": 52,
    "trumpet": 68,
    "french_horn": 61,
    "trombone": 54,
    "tuba": 41,
    "violin": 71,
    "viola": 61,
    "cello": 51,
    "double_bass": 39,
    "bass_guitar": 37,
}
FREE_DISTANCE_SEMITONES = 5
DEVIATION_SEMITONES = 5


def compute_register_penalties(median_pitch: float) -> RealArray:
    """Return, for each instrument, the negative log likelihood of a whole part around `median_pitch`."""
    distances = np.abs([TYPICAL_PITCHES.get(code, median_pitch) - median_pitch for code in INSTRUMENT_CODES])
    return np.asarray(np.square((distances - FREE_DISTANCE_SEMITONES).clip(min=0) / DEVIATION_SEMITONES) / 2)
