"""The error of the separated stems, as a quadratic function of the masks in each frame and band."""

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.groups import StemGroup
from scorelark.analysis.stems.transform import Spectrum, interpolate_bands, sum_bands
from training.stems.model import StemModel

SIDE_WEIGHT = 0.5
SILENT_GROUP_WEIGHT = 0.3
"""Leakage into a silent group counts less, or the network learns to return too little of a quiet one."""
ERROR_FLOOR_RATIO = 0.007
"""An error this far below the power of the mix is not worth reducing."""
WHITENED_LOSS_WEIGHT = 0.2
"""The plain error is almost all in the bass register; a whitened one makes the treble count too."""


def compute_error_coefficients(stems: Spectrum, side_gains: FloatArray) -> FloatArray:
    """Return shape (6, frame, group, band): the factors of 1, c, p, c², p² and cp, for the masks c and p.

    `stems` has shape (group, 2, frame, bin). The mask c multiplies the centred sound, and p the panned sound.
    """
    mid, side = stems.sum(axis=0)
    panned = side * interpolate_bands(side_gains)[:, : side.shape[1]]
    center = mid - panned
    quadratic_terms = [
        multiply_spectra(center, center),
        multiply_spectra(panned, panned) + SIDE_WEIGHT * multiply_spectra(side, side),
        2 * multiply_spectra(center, panned),
    ]
    coefficients = [
        [
            multiply_spectra(stem_mid, stem_mid) + SIDE_WEIGHT * multiply_spectra(stem_side, stem_side),
            -2 * multiply_spectra(center, stem_mid),
            -2 * (multiply_spectra(panned, stem_mid) + SIDE_WEIGHT * multiply_spectra(side, stem_side)),
            *quadratic_terms,
        ]
        for stem_mid, stem_side in stems
    ]
    return np.array(coefficients, np.float32).transpose(1, 2, 0, 3)


def multiply_spectra(first: NDArray[np.complex64], second: NDArray[np.complex64]) -> FloatArray:
    """Return the inner product in each frame and band."""
    return sum_bands((first * second.conj()).real)


def compute_losses(model: StemModel, batch: tuple[Tensor, Tensor]) -> dict[str, Tensor]:
    """Return each group's error relative to its stem in dB, divided by the number of groups."""
    features, coefficients = batch
    powers, center_factors, panned_factors, center_squares, panned_squares, products = coefficients.unbind(dim=1)
    center_masks, panned_masks = model(features).unbind(dim=3)
    errors = powers + center_masks * (center_factors + center_masks * center_squares + panned_masks * products)
    errors = errors + panned_masks * (panned_factors + panned_masks * panned_squares)
    band_errors, band_powers = errors.sum(dim=1), powers.sum(dim=1)
    mix_powers = band_powers.sum(dim=1, keepdim=True)
    whitening = (mix_powers / (mix_powers.mean(dim=2, keepdim=True) + 1) + 0.01) ** -0.7
    losses_db = compare_powers(band_errors, band_powers)
    losses_db = losses_db.lerp(compare_powers(whitening * band_errors, whitening * band_powers), WHITENED_LOSS_WEIGHT)
    return {group.name.lower(): losses_db[group] / len(StemGroup) for group in StemGroup}


def compare_powers(band_errors: Tensor, band_powers: Tensor) -> Tensor:
    """Reduce shape (batch, group, band) to the mean ratio of each group in dB."""
    floors = ERROR_FLOOR_RATIO * band_powers.sum(dim=(1, 2))[:, None] + 1
    errors, powers = band_errors.sum(dim=2) + floors, band_powers.sum(dim=2) + floors
    weights = 1 - (1 - SILENT_GROUP_WEIGHT) * floors / powers
    return 10 * (torch.log10(errors / powers) * weights).mean(dim=0)
