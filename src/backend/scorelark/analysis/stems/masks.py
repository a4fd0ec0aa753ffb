"""Prediction of the masks that divide the mix between the stem groups."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from scorelark.analysis.fourier import SILENCE_DEVIATION
from scorelark.analysis.inference import FloatArray, ProgressCallback, ignore_progress, map_windows, run_network
from scorelark.analysis.stems.features import REFERENCE_DEVIATION, compute_stem_features
from scorelark.analysis.stems.groups import StemGroup
from scorelark.analysis.stems.templates import build_piano_roll
from scorelark.analysis.stems.transform import compute_spectrum, count_frames, find_channel_rotation
from scorelark.audio.samples import StereoSamples
from scorelark.domain.performance import PerformedPart

NETWORK_NAME = "stems"
WINDOW_FRAMES = 160
MARGIN_FRAMES = 12
MASK_DTYPE = "float16"
"""Half precision saves 150 MB of peak memory on a 10 min recording."""


@dataclass(frozen=True)
class GroupMasks:
    masks: FloatArray
    """Shape (frame, group, 2, band): the share of the centred sound, then of the panned sound. Groups sum to 1."""
    side_gains: FloatArray
    """Shape (frame, band); see `StemFeatures`."""
    magnitudes: FloatArray
    """Shape (frame, band): the mid channel of the mix."""
    rotation: FloatArray
    """The matrix that maps left and right to mid and side."""

    def sum_masks(self, groups: Sequence[StemGroup]) -> FloatArray:
        """Return the combined mask of `groups` in single precision, with shape (frame, 2, band)."""
        return np.asarray(self.masks[:, groups].sum(axis=1, dtype=np.float32))


def predict_group_masks(
    samples: StereoSamples, parts: Sequence[PerformedPart], report_progress: ProgressCallback = ignore_progress
) -> GroupMasks:
    rotation = find_channel_rotation(samples)
    gain = np.float32(REFERENCE_DEVIATION / max(float(np.std(samples @ rotation[0])), SILENCE_DEVIATION))
    frame_count = count_frames(len(samples))
    piano_roll = build_piano_roll(parts, frame_count)

    def predict_window(frames: slice) -> list[FloatArray]:
        spectrum = compute_spectrum(samples, gain * rotation, frames)
        features = compute_stem_features(spectrum, piano_roll[:, :, frames])
        [masks] = run_network(NETWORK_NAME, features=features.channels)
        return [masks.astype(MASK_DTYPE), features.side_gains, features.magnitudes]

    outputs = map_windows(predict_window, frame_count, WINDOW_FRAMES, MARGIN_FRAMES, report_progress)
    masks, side_gains, magnitudes = outputs
    return GroupMasks(masks, side_gains, magnitudes, rotation)
