"""The input of the stem network: magnitudes, phase structure, stereo image and notes."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import uniform_filter

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.templates import NOTE_CHANNEL_COUNT, PianoRoll, compute_note_channels
from scorelark.analysis.stems.transform import ANALYZED_BIN_COUNT, Spectrum, sum_bands

PHASE_CHANNEL_COUNT = 3
STEREO_CHANNEL_COUNT = 3
CHANNEL_COUNT = 1 + NOTE_CHANNEL_COUNT + PHASE_CHANNEL_COUNT + STEREO_CHANNEL_COUNT
REFERENCE_DEVIATION = 0.53
"""The standard deviation to which the mid channel is scaled."""
POWER_FLOOR = 1e-3
REGRESSION_WINDOW_SHAPE = (31, 5)
"""The frames and bands over which the mid channel is regressed on the side channel."""
SIDE_NOISE_POWER_RATIO = 0.002
"""A side channel this far below the mid channel is coding noise."""
MAX_MAGNITUDE_RATIO = 2


@dataclass(frozen=True)
class StemFeatures:
    channels: FloatArray
    """Shape (`CHANNEL_COUNT`, frame, band)."""
    side_gains: FloatArray
    """Shape (frame, band). The side channel times this gain estimates the panned sources in the mid channel."""
    magnitudes: FloatArray
    """Shape (frame, band): the mid channel."""


def compute_stem_features(spectrum: Spectrum, piano_roll: PianoRoll) -> StemFeatures:
    mid, side = spectrum[:, :, :ANALYZED_BIN_COUNT]
    mid_powers = sum_bands(np.square(np.abs(mid))) + POWER_FLOOR
    side_powers = sum_bands(np.square(np.abs(side)))
    cross_powers = sum_bands((mid * side.conj()).real)
    regressor_powers = uniform_filter(side_powers + SIDE_NOISE_POWER_RATIO * mid_powers, REGRESSION_WINDOW_SHAPE)
    side_gains = uniform_filter(cross_powers, REGRESSION_WINDOW_SHAPE) / (regressor_powers + POWER_FLOOR)
    panned_powers = np.square(side_gains) * side_powers
    center_powers = mid_powers - 2 * side_gains * cross_powers + panned_powers
    magnitudes = np.sqrt(mid_powers, dtype=np.float32)
    channels = [
        np.log1p(magnitudes) / 1.5 - 2,
        *compute_note_channels(piano_roll),
        *(sum_bands(channel) / mid_powers for channel in compute_phase_channels(mid)),
        np.log1p(side_powers / mid_powers / SIDE_NOISE_POWER_RATIO).clip(max=8) / 3,
        2 * np.sqrt(panned_powers / mid_powers).clip(max=MAX_MAGNITUDE_RATIO),
        2 * np.sqrt(center_powers.clip(min=0) / mid_powers).clip(max=MAX_MAGNITUDE_RATIO) - 2,
    ]
    return StemFeatures(np.stack(channels, dtype=np.float32), np.asarray(side_gains, np.float32), magnitudes)


def compute_phase_channels(mid: NDArray[np.complex64]) -> list[NDArray[np.floating]]:
    """Return power-weighted cues of shape (frame, bin) that tell steady tones, sung tones and attacks apart.

    The phase of a steady tone advances equally in every frame. The phase step between neighbouring bins gives the
    position of the energy within the frame.
    """
    magnitudes = np.abs(mid)
    phasors = mid / (magnitudes + np.float32(POWER_FLOOR))
    phase_advances = phasors[1:] * phasors[:-1].conj()
    steadiness = np.pad((phase_advances[1:] * phase_advances[:-1].conj()).real, ((1, 1), (0, 0)))
    bin_steps = np.pad(phasors[:, 1:] * phasors[:, :-1].conj(), ((0, 0), (1, 1)))
    group_delays = bin_steps[:, 1:] + bin_steps[:, :-1]
    powers = np.square(magnitudes)
    return [powers * cue for cue in (1.5 * steadiness, group_delays.real + 1.5, group_delays.imag)]
