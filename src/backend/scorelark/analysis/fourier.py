"""Short-time Fourier magnitudes and their reduction to frequency bands."""

from collections.abc import Mapping
from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft, sparse

from scorelark.analysis.inference import FloatArray, map_windows

BLOCK_FRAMES = 128
"""Frames per transform call. It bounds the memory and keeps a block in the processor's cache."""
LEVEL_BLOCK_SIZE = 4096
REST_POWER_RATIO = 0.01
SILENCE_DEVIATION = 1e-6


def normalize_level(samples: FloatArray) -> FloatArray:
    """Remove the DC offset and scale `samples` to a standard deviation of 1, not counting long rests."""
    centered = samples - samples.mean()
    powers = np.add.reduceat(np.square(centered), np.arange(0, len(samples), LEVEL_BLOCK_SIZE)) / LEVEL_BLOCK_SIZE
    deviation = np.sqrt(powers[powers >= REST_POWER_RATIO * powers.mean()].mean())
    return np.asarray(centered / max(float(deviation), SILENCE_DEVIATION), np.float32)


def slice_frames(samples: FloatArray, fft_size: int, hop_size: int) -> FloatArray:
    """Return a view of shape (frame, `fft_size`) in which frame i is centred on sample i * `hop_size`."""
    frames = sliding_window_view(np.pad(samples, fft_size // 2), fft_size)
    return frames[::hop_size][: len(samples) // hop_size]


@cache
def build_window(fft_size: int) -> FloatArray:
    return (np.hanning(fft_size) / fft_size).astype(np.float32)


def compute_fourier_magnitudes(frames: FloatArray) -> FloatArray:
    return np.asarray(np.abs(fft.rfft(frames * build_window(frames.shape[1]))), np.float32)


def build_filter_bank(
    centers_hz: NDArray[np.floating], half_widths_hz: NDArray[np.floating], fft_size: int, sample_rate: int
) -> "sparse.csr_array[np.float32]":
    """Return triangular filters of shape (band, FFT bin), each at least as wide as the bin spacing."""
    distances_hz = np.abs(fft.rfftfreq(fft_size, 1 / sample_rate) - centers_hz[:, None])
    weights = 1 - distances_hz / np.maximum(half_widths_hz, sample_rate / fft_size)[:, None]
    return sparse.csr_array(weights.clip(0).astype(np.float32))


def compute_band_magnitudes(
    samples: FloatArray, hop_size: int, filter_banks: Mapping[int, "sparse.csr_array[np.float32]"]
) -> FloatArray:
    """Return shape (frame, band, FFT size), given a filter bank for each FFT size."""
    frames = {fft_size: slice_frames(samples, fft_size, hop_size) for fft_size in filter_banks}

    def transform_block(block: slice) -> list[FloatArray]:
        bands = [bank @ compute_fourier_magnitudes(frames[size][block]).T for size, bank in filter_banks.items()]
        return [np.stack([magnitudes.T for magnitudes in bands], axis=-1)]

    [magnitudes] = map_windows(transform_block, len(samples) // hop_size, BLOCK_FRAMES)
    return np.ascontiguousarray(magnitudes)
