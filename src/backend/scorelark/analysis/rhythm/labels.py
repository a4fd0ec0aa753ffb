"""The classes that the beat network predicts."""

import numpy as np
from numpy.typing import NDArray

from scorelark.domain.meter import TimeSignature, parse_time_signature

FRAMES_PER_STEP = 4
"""The network advances in steps of this many frames."""

NORMALIZED_PERIOD_FRAMES = 24
"""The beat period after tempo normalization."""

EVENT_COUNT = 3
NO_BEAT, WEAK_BEAT, DOWNBEAT = range(EVENT_COUNT)

PHASE_COUNT = 12
"""Equal divisions of a beat."""

PERIODS_SEC = np.geomspace(0.22, 2.4, 32)

METERS = tuple(map(parse_time_signature, ("2/4", "3/4", "4/4", "6/8", "9/8", "12/8")))
OTHER_METER_INDEX = len(METERS)
"""The class of meters such as 5/4 and 7/8, which are tracked only when the user names them."""
METER_CLASS_COUNT = len(METERS) + 1

MEASURE_POSITIONS = tuple((meter, beat_index) for meter in METERS for beat_index in range(meter.beat_count))

TIMING_COUNT = 4
METRONOMIC, STEADY, FLEXIBLE, FREE = range(TIMING_COUNT)


def find_meter_index(time_signature: TimeSignature) -> int:
    """Return the class with the same beat count and beat division; 3/8 and 3/2 belong to 3/4."""
    for index, meter in enumerate(METERS):
        if (meter.beat_count, meter.is_compound) == (time_signature.beat_count, time_signature.is_compound):
            return index
    return OTHER_METER_INDEX


def select_positions(beat_count: int) -> NDArray[np.bool_]:
    """Return which of `MEASURE_POSITIONS` stand for each beat of a measure, with shape (position, beat_count)."""
    return np.array(
        [(meter.beat_count == beat_count) & (np.arange(beat_count) == index) for meter, index in MEASURE_POSITIONS]
    )
