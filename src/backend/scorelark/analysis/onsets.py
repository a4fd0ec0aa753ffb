"""Peak picking on onset probabilities, and the velocity of each onset."""

from dataclasses import dataclass

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from scorelark.analysis.inference import FloatArray

MEDIAN_VELOCITY = 80
VELOCITY_RANGE = (20, 127)


@dataclass(frozen=True)
class OnsetPeaks:
    """Parallel arrays, sorted by column and then by frame."""

    columns: NDArray[np.intp]
    frames: NDArray[np.intp]
    times_sec: NDArray[np.float64]
    confidences: FloatArray


def find_onset_peaks(
    probabilities: FloatArray, frame_rate: float, min_confidence: float | FloatArray, radius_frames: int
) -> OnsetPeaks:
    """Find the maxima within `radius_frames` in each column of `probabilities`, of shape (frame, column).

    `min_confidence` may have the same shape. A peak's time is the centroid of three frames.
    """
    padded = np.pad(probabilities, ((radius_frames, radius_frames), (0, 0)))
    columns, frames = np.nonzero((probabilities >= min_confidence).T)
    neighborhoods = sliding_window_view(padded, 2 * radius_frames + 1, axis=0)[frames, columns]
    is_peak = neighborhoods.argmax(axis=1) == radius_frames
    before, peak, after = neighborhoods[is_peak, radius_frames - 1 : radius_frames + 2].T
    centroids = frames[is_peak] + (after - before) / (before + peak + after)
    return OnsetPeaks(columns[is_peak], frames[is_peak], centroids / frame_rate, peak)


def convert_to_velocities(amplitudes: FloatArray) -> NDArray[np.intp]:
    """Map the median of `amplitudes` to `MEDIAN_VELOCITY`, with amplitude proportional to velocity squared."""
    ratios = amplitudes / max(float(np.median(amplitudes)), 1e-9)
    return np.asarray((MEDIAN_VELOCITY * np.sqrt(ratios)).round().clip(*VELOCITY_RANGE), np.intp)
