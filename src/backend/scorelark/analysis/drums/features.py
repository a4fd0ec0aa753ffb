"""The drum network's input: wide bands up to 16 kHz at a high frame rate."""

import numpy as np
from scipy import sparse

from scorelark.analysis.fourier import BLOCK_FRAMES, build_filter_bank, compute_fourier_magnitudes, slice_frames
from scorelark.analysis.inference import FloatArray, map_windows

DRUM_SAMPLE_RATE = 32_000
HOP_SIZE = 400
DRUM_FRAME_RATE = DRUM_SAMPLE_RATE / HOP_SIZE
SHORT_FFT_SIZE = 800
LONG_FFT_SIZE = 2048
BAND_COUNT = 80
CHANNEL_COUNT = 3
CORNER_HZ = 300
"""The band spacing is nearly constant below this frequency, and nearly proportional above it."""
BAND_CENTERS_HZ = np.geomspace(30 + CORNER_HZ, 15_200 + CORNER_HZ, BAND_COUNT) - CORNER_HZ
BAND_GAINS = (1 + BAND_CENTERS_HZ[:, None] / 1000).astype(np.float32)
"""Raises the treble, where cymbals spread little energy over many bins."""


def build_averaging_bank(fft_size: int) -> "sparse.csr_array[np.float32]":
    weights = build_filter_bank(BAND_CENTERS_HZ, np.gradient(BAND_CENTERS_HZ), fft_size, DRUM_SAMPLE_RATE).toarray()
    return sparse.csr_array(weights / weights.sum(axis=1, keepdims=True))


SHORT_BANK = build_averaging_bank(SHORT_FFT_SIZE)
LONG_BANK = build_averaging_bank(LONG_FFT_SIZE)


def compute_drum_magnitudes(samples: FloatArray) -> FloatArray:
    """Return shape (frame, band, channel) for mono `samples` at `DRUM_SAMPLE_RATE` with a standard deviation of 1.

    The channels are the mean of a short transform, and the root mean square and the geometric mean of a long one.
    The geometric mean follows the noise between partials, so the last two tell tones from noise.
    """
    short_frames, long_frames = (slice_frames(samples, size, HOP_SIZE) for size in (SHORT_FFT_SIZE, LONG_FFT_SIZE))

    def transform_block(block: slice) -> list[FloatArray]:
        long_magnitudes = np.ascontiguousarray(compute_fourier_magnitudes(long_frames[block]).T)
        means = SHORT_BANK @ compute_fourier_magnitudes(short_frames[block]).T
        root_mean_squares = np.sqrt(LONG_BANK @ np.square(long_magnitudes))
        geometric_means = np.exp(LONG_BANK @ np.log(long_magnitudes + 1e-9))
        return [BAND_GAINS * np.stack([means, root_mean_squares, geometric_means]).T]

    [magnitudes] = map_windows(transform_block, len(short_frames), 2 * BLOCK_FRAMES)
    return np.ascontiguousarray(magnitudes)
