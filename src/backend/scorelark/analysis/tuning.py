"""Estimation of a recording's deviation from A4 = 440 Hz."""

import numpy as np

from scorelark.analysis.fourier import compute_fourier_magnitudes, slice_frames
from scorelark.analysis.inference import FloatArray

A4_HZ = 440
WINDOW_SEC = 0.256
MAX_FRAME_COUNT = 400
PEAK_RANGE_HZ = (100, 2000)
MIN_PEAK_RATIO = 0.05
"""Magnitude of the weakest counted peak, relative to the strongest one in its frame."""
MIN_CONCENTRATION = 0.15
"""Mean resultant length of the peaks' deviations below which they agree on no tuning, as in drums or speech."""


def estimate_tuning(samples: FloatArray, sample_rate: int) -> float:
    """Return the circular mean of the spectral peaks' deviations from equal temperament, from -0.5 to 0.5 semitones."""
    fft_size = round(WINDOW_SEC * sample_rate)
    hop_size = max(fft_size // 4, len(samples) // MAX_FRAME_COUNT)
    first_bin, last_bin = (round(frequency_hz * WINDOW_SEC) for frequency_hz in PEAK_RANGE_HZ)
    magnitudes = compute_fourier_magnitudes(slice_frames(samples, fft_size, hop_size))[:, first_bin:last_bin]
    peak_bins, peak_magnitudes = find_spectral_peaks(magnitudes)
    semitones = 12 * np.log2((first_bin + peak_bins) * sample_rate / fft_size / A4_HZ)
    weights = np.sqrt(peak_magnitudes)
    resultant = np.sum(weights * np.exp(2j * np.pi * semitones))
    if abs(resultant) <= MIN_CONCENTRATION * weights.sum():
        return 0.0
    return float(np.angle(resultant) / (2 * np.pi))


def find_spectral_peaks(magnitudes: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the fractional bin and the magnitude of each strong peak in `magnitudes`, of shape (frame, bin)."""
    below, center, above = magnitudes[:, :-2], magnitudes[:, 1:-1], magnitudes[:, 2:]
    is_peak = (center > below) & (center > above) & (center > MIN_PEAK_RATIO * magnitudes.max(axis=1, keepdims=True))
    # A parabola through three log magnitudes locates a Hann window's peak within 0.02 bins.
    rise, fall = (np.log((center[is_peak] + 1e-9) / (neighbor[is_peak] + 1e-9)) for neighbor in (below, above))
    offsets = 0.5 * (rise - fall) / np.maximum(rise + fall, 1e-6)
    return (np.nonzero(is_peak)[1] + 1 + offsets).astype(np.float32), center[is_peak]
