"""The in-memory audio format of the engine."""

import numpy as np
import soxr
from numpy.typing import NDArray

SAMPLE_RATE = 44_100
CANCELLATION_POWER_RATIO = 0.1

StereoSamples = NDArray[np.float32]
"""Shape (sample, 2) at `SAMPLE_RATE`."""


def get_duration_sec(samples: StereoSamples) -> float:
    return len(samples) / SAMPLE_RATE


def downmix_to_mono(samples: StereoSamples, sample_rate: int) -> NDArray[np.float32]:
    """Average the channels and resample to `sample_rate`. Where anti-phase channels cancel, use the louder one."""
    left, right = samples[:, 0], samples[:, 1]
    louder_channel = max(left, right, key=compute_power)
    mono = (left + right) / 2
    if compute_power(mono) < CANCELLATION_POWER_RATIO * compute_power(louder_channel):
        mono = np.ascontiguousarray(louder_channel)
    return np.asarray(soxr.resample(mono, SAMPLE_RATE, sample_rate))


def compute_power(samples: NDArray[np.floating]) -> float:
    return float(np.square(samples).mean())
