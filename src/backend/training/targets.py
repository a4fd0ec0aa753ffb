"""Frame targets with sub-frame timing."""

import numpy as np

from scorelark.analysis.inference import FloatArray

ONSET_HALF_WIDTH_FRAMES = 1.4


def mark_onset(target: FloatArray, frame: float, half_width_frames: float = ONSET_HALF_WIDTH_FRAMES) -> None:
    """Draw a peak whose centroid is the fractional `frame`."""
    np.maximum(target, np.minimum(half_width_frames - np.abs(np.arange(len(target)) - frame), 1), out=target)


def mark_interval(target: FloatArray, start_frame: float, end_frame: float) -> None:
    """Raise each frame to the fraction of it that the interval covers."""
    frames = np.arange(len(target))
    np.maximum(target, np.minimum(frames + 0.5, end_frame) - np.maximum(frames - 0.5, start_frame), out=target)
