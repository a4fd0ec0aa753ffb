"""Refinement of beat times, from the frames of the search to the onsets that carry the beats."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter1d

from scorelark.analysis.rhythm.note_array import RealArray

SEARCH_RADIUS_BEATS = 0.1
CHORD_RADIUS_SEC = 0.035
SMOOTHING_BEAT_COUNT = 13
MAX_STEADY_DEVIATION_BEATS = 0.1


def align_to_onsets(beat_times_sec: RealArray, onsets_sec: RealArray) -> RealArray:
    """Move each beat to the median onset of the nearest chord within `SEARCH_RADIUS_BEATS`. Onsets are sorted."""
    periods_sec = np.diff(beat_times_sec)
    radii_sec = SEARCH_RADIUS_BEATS * np.minimum(np.append(periods_sec, np.inf), np.append(np.inf, periods_sec))
    first_indices, last_indices = np.searchsorted(onsets_sec, [beat_times_sec - radii_sec, beat_times_sec + radii_sec])
    aligned_times_sec = beat_times_sec.copy()
    for beat in np.flatnonzero(first_indices < last_indices):
        candidates_sec = onsets_sec[first_indices[beat] : last_indices[beat]]
        nearest_sec = candidates_sec[abs(candidates_sec - beat_times_sec[beat]).argmin()]
        aligned_times_sec[beat] = np.median(candidates_sec[abs(candidates_sec - nearest_sec) < CHORD_RADIUS_SEC])
    return aligned_times_sec


def smooth_steady_beats(beat_times_sec: RealArray, is_steady: NDArray[np.bool_]) -> RealArray:
    """Remove the players' timing noise from a steady pulse, except around pauses and sudden changes of tempo."""
    window_length = min(SMOOTHING_BEAT_COUNT, len(beat_times_sec))
    if window_length < 5:
        return beat_times_sec
    smoothed_times_sec = fit_local_parabolas(beat_times_sec, window_length)
    deviations = abs(smoothed_times_sec - beat_times_sec) / np.gradient(beat_times_sec)
    is_regular = maximum_filter1d(deviations, window_length) < MAX_STEADY_DEVIATION_BEATS
    return np.where(is_steady & is_regular, smoothed_times_sec, beat_times_sec)


def fit_local_parabolas(values: RealArray, window_length: int) -> RealArray:
    """Apply a Savitzky-Golay filter. Importing `scipy.signal` for it would add half a second to each start."""
    basis = np.vander(np.arange(window_length), 3)
    fits = np.lib.stride_tricks.sliding_window_view(values, window_length) @ basis @ np.linalg.pinv(basis)
    indices = np.arange(len(values))
    window_starts = (indices - window_length // 2).clip(0, len(fits) - 1)
    return np.asarray(fits[window_starts, indices - window_starts])
