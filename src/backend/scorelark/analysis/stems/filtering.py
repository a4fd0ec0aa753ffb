"""Application of a mask to the mix."""

from collections.abc import Iterator

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.inference import FloatArray, map_windows
from scorelark.analysis.stems.masks import GroupMasks
from scorelark.analysis.stems.transform import (
    HOP_SIZE,
    compute_spectrum,
    count_frames,
    interpolate_bands,
    invert_spectrum,
)
from scorelark.audio.samples import StereoSamples

BLOCK_SIZE = 64 * HOP_SIZE


def filter_mix(samples: StereoSamples, group_masks: GroupMasks, mask: FloatArray) -> StereoSamples:
    """Filter `samples` with a `mask` of shape (frame, 2, band).

    The filter is linear in the mask and a mask of ones returns the mix, so masks that sum to 1 give stems that add
    up to the mix.
    """
    stem = np.empty_like(samples)

    def write_block(sample_range: slice) -> list[FloatArray]:
        spectra = filter_block(samples, group_masks, mask, sample_range)
        stem[sample_range] = (
            np.stack([invert_block(channel, sample_range) for channel in spectra]).T @ group_masks.rotation
        )
        return []

    # The blocks are written in place, because concatenating them would double the memory.
    map_windows(write_block, len(samples), BLOCK_SIZE)
    return stem


def filter_mid_channel(samples: StereoSamples, group_masks: GroupMasks, mask: FloatArray) -> FloatArray:
    """Return the mid channel of `filter_mix`."""

    def compute_block(sample_range: slice) -> list[FloatArray]:
        return [invert_block(next(filter_block(samples, group_masks, mask, sample_range)), sample_range)]

    [mid_channel] = map_windows(compute_block, len(samples), BLOCK_SIZE)
    return mid_channel


def filter_block(
    samples: StereoSamples, group_masks: GroupMasks, mask: FloatArray, sample_range: slice
) -> Iterator[NDArray[np.complexfloating]]:
    """Yield the filtered mid spectrum, and then the side spectrum, of the frames that overlap `sample_range`."""
    frames = slice(sample_range.start // HOP_SIZE, count_frames(sample_range.stop))
    mid, side = compute_spectrum(samples, group_masks.rotation, frames)
    center_mask, panned_mask = mask[frames].transpose(1, 0, 2)
    side_to_mid_gains = (panned_mask - center_mask) * group_masks.side_gains[frames]
    yield mid * interpolate_bands(center_mask) + side * interpolate_bands(side_to_mid_gains)
    yield side * interpolate_bands(panned_mask)


def invert_block(channel_spectrum: NDArray[np.complexfloating], sample_range: slice) -> FloatArray:
    return invert_spectrum(channel_spectrum).ravel()[: sample_range.stop - sample_range.start]
