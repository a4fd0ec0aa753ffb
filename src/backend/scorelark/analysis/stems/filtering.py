"""Application of a mask to the mix."""

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.masks import GroupMasks
from scorelark.analysis.stems.transform import (
    HOP_SIZE,
    compute_spectrum,
    count_frames,
    interpolate_bands,
    invert_spectrum,
)
from scorelark.audio.samples import StereoSamples

BLOCK_FRAMES = 64


def filter_mix(samples: StereoSamples, group_masks: GroupMasks, mask: FloatArray) -> StereoSamples:
    """Filter `samples` with a `mask` of shape (frame, 2, band).

    The filter is linear in the mask and a mask of ones returns the mix, so masks that sum to 1 give stems that add
    up to the mix.
    """
    stem = np.empty_like(samples)
    for start in range(0, len(samples), BLOCK_FRAMES * HOP_SIZE):
        block = stem[start : start + BLOCK_FRAMES * HOP_SIZE]
        frames = slice(start // HOP_SIZE, count_frames(start + len(block)))
        mid, side = compute_spectrum(samples, group_masks.rotation, frames)
        center_mask, panned_mask = mask[frames].transpose(1, 0, 2)
        side_to_mid_gains = (panned_mask - center_mask) * group_masks.side_gains[frames]
        stem_mid = invert_spectrum(mid * interpolate_bands(center_mask) + side * interpolate_bands(side_to_mid_gains))
        stem_side = invert_spectrum(side * interpolate_bands(panned_mask))
        block[:] = np.stack([stem_mid.ravel(), stem_side.ravel()])[:, : len(block)].T @ group_masks.rotation
    return stem
