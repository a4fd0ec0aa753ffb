"""Statistics of a few seconds of spectrogram that tell music from speech and noise.

Music holds its pitches, keeps them on a scale, or repeats its attacks regularly. The statistics say little about
timbre, so that a classifier which is trained on rendered music also accepts recorded music.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter1d, uniform_filter1d

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.spectrogram import BIN_COUNT, BINS_PER_SEMITONE, compress_magnitudes, expand_magnitudes

REFERENCE_MAGNITUDE = 0.03
PEAK_NEIGHBOURHOOD_BINS = 15
SIMILARITY_LAGS = (1, 2, 3, 5, 8, 12, 20, 40)
HOLD_FRAME_COUNTS = (2, 4, 6, 9, 14)
HARMONICS = np.arange(1, 7)
HARMONIC_BINS = np.round(12 * BINS_PER_SEMITONE * np.log2(HARMONICS)).astype(int)
REGION_COUNT = 5
PULSE_LAGS = slice(6, 80)
QUANTILES = (0.1, 0.5, 0.9)
EPSILON = 1e-6

RealArray = NDArray[np.floating]


def compute_window_features(log_magnitudes: FloatArray) -> FloatArray:
    """Summarize a window of shape (frame, bin, FFT size), at least 2.5 s long, whatever its level."""
    magnitudes = expand_magnitudes(log_magnitudes)
    magnitudes *= REFERENCE_MAGNITUDE / (np.sqrt(np.square(magnitudes[..., -1]).mean()) + EPSILON)
    short_levels, medium_levels, long_levels = np.ascontiguousarray(compress_magnitudes(magnitudes).transpose(2, 0, 1))
    medium_peaks, long_peaks = extract_peaks(medium_levels), extract_peaks(long_levels)
    statistics = [
        describe_partials(medium_peaks),
        describe_partials(long_peaks),
        describe_dominant_pitch(medium_peaks),
        describe_dynamics(short_levels),
    ]
    return np.concatenate(statistics, dtype=np.float32)


def extract_peaks(levels: RealArray) -> RealArray:
    """Return how far each bin rises above its neighbours, weighted by its level."""
    return np.asarray((levels - uniform_filter1d(levels, PEAK_NEIGHBOURHOOD_BINS, axis=1)).clip(min=0) * levels)


def average_regions(values: RealArray) -> RealArray:
    """Reduce shape (frame, bin) to (frame, `REGION_COUNT`)."""
    return np.asarray(values.reshape(len(values), REGION_COUNT, -1).mean(axis=2))


def describe_partials(peaks: RealArray) -> RealArray:
    """Return how long the partials last, how near they lie to a semitone grid, and how prominent they are."""
    powers = np.square(peaks)
    total_power = powers.sum() + EPSILON
    similarities = [np.vdot(peaks[lag:], peaks[:-lag]) / total_power for lag in SIMILARITY_LAGS]
    grid_phasors = np.exp(2j * np.pi * np.arange(BIN_COUNT) / BINS_PER_SEMITONE)
    grid_concentration = np.abs(powers.sum(axis=0) @ grid_phasors) / total_power
    stationarity = np.square(peaks.mean(axis=0)).sum() * len(peaks) / total_power
    prominences = np.sqrt(np.quantile(average_regions(powers), QUANTILES[-1], axis=0))
    return np.array([*similarities, np.sqrt(grid_concentration), stationarity, *prominences])


def describe_dominant_pitch(peaks: RealArray) -> RealArray:
    """Return how long the strongest pitch is held, how it moves, how clear it is and where it lies."""
    padded_peaks = np.pad(peaks, ((0, 0), (0, HARMONIC_BINS[-1])))
    harmonic_peaks = sliding_window_view(padded_peaks, BIN_COUNT, axis=1)[:, HARMONIC_BINS]
    saliences = (HARMONICS**-0.5).astype(np.float32) @ harmonic_peaks
    pitch_bins, strengths = saliences.argmax(axis=1), saliences.max(axis=1)
    weights = np.square(strengths) + EPSILON
    weights /= weights.sum()
    relative_saliences = maximum_filter1d(saliences, 2, axis=1) / (strengths[:, None] + EPSILON)
    holds = []
    for frame_count in HOLD_FRAME_COUNTS:
        frames = np.arange(len(peaks) - frame_count)
        following_saliences = relative_saliences[frames[:, None] + np.arange(frame_count), pitch_bins[frames, None]]
        holds.append(weights[frames] @ following_saliences.min(axis=1) ** 4)
    steps = np.abs(np.diff(pitch_bins)).clip(max=BINS_PER_SEMITONE + 1)
    step_fractions = np.bincount(steps, weights[1:], minlength=BINS_PER_SEMITONE + 2)
    clarity = weights @ (strengths / (peaks.sum(axis=1) + EPSILON))
    mean_bin = weights @ pitch_bins
    spread = np.log1p(weights @ np.abs(pitch_bins - mean_bin))
    recurrence = np.linalg.norm(np.bincount(pitch_bins % (12 * BINS_PER_SEMITONE), weights))
    return np.array([*holds, *step_fractions, clarity, weights @ strengths, mean_bin, spread, recurrence])


def describe_dynamics(levels: RealArray) -> RealArray:
    """Return, for each frequency region, its levels and how sharp and regular its attacks are."""
    region_levels = average_regions(levels)
    changes = np.diff(region_levels, axis=0)
    attacks = uniform_filter1d(changes.clip(min=0), 2, axis=0)
    attacks -= attacks.mean(axis=0)
    correlations = np.fft.irfft(np.square(np.abs(np.fft.rfft(attacks, 2 * len(attacks), axis=0))), axis=0)
    regularities = correlations[PULSE_LAGS] / (correlations[0] + EPSILON)
    skews = (changes**3).mean(axis=0) / (changes.std(axis=0) ** 3 + EPSILON)
    level_quantiles = np.quantile(region_levels, QUANTILES, axis=0).ravel()
    pulse = regularities.mean(axis=1)
    return np.array(
        [*level_quantiles, *changes.std(axis=0), *skews, *regularities.max(axis=0), pulse.max(), pulse.std()]
    )
