"""The channel equalizers with which a mixing engineer gives the kick drum and the bass their own frequencies."""

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.groups import StemGroup
from scorelark.analysis.stems.transform import ANALYZED_BIN_COUNT, BIN_FREQUENCIES_HZ
from training.rendering.effects import (
    EQUALIZER_FREQUENCIES_HZ,
    compute_high_pass_gains,
    compute_low_pass_gains,
    generate_equalizer,
)
from training.rendering.randomness import Rng, draw_log_uniform

LEVELS_DB = {StemGroup.VOCALS: -1.5, StemGroup.BASS: 2.5, StemGroup.OTHER: 0.5, StemGroup.DRUMS: 1.5}
"""Relative to the renderer's balance. In a produced song, the bass and the kick carry much of the power."""
LEVEL_DEVIATION_DB = 1.2
FILTER_PROBABILITY = 0.75
HIGH_PASS_RANGES_HZ = {StemGroup.VOCALS: (60, 160), StemGroup.BASS: (20, 55), StemGroup.OTHER: (50, 200)}
KICK_BOOST_RANGE_DB = (0, 8)
KICK_FREQUENCY_RANGE_HZ = (42, 75)
BASS_LOW_PASS_PROBABILITY = 0.6
BASS_LOW_PASS_RANGE_HZ = (120, 600)
BASS_LOW_PASS_GAIN = 1.4


def generate_channel_gains(rng: Rng, group: StemGroup) -> FloatArray:
    """Return a gain for each analysed bin."""
    gains = 10 ** (rng.normal(LEVELS_DB[group], LEVEL_DEVIATION_DB) / 20) * generate_equalizer(rng, 1.5)
    is_filtered = rng.random() < FILTER_PROBABILITY
    if is_filtered and group is StemGroup.DRUMS:
        octaves = np.log2(EQUALIZER_FREQUENCIES_HZ / draw_log_uniform(rng, *KICK_FREQUENCY_RANGE_HZ))
        gains *= 10 ** (rng.uniform(*KICK_BOOST_RANGE_DB) * (np.exp(-np.square(octaves / 0.8)) - 0.25) / 20)
    elif is_filtered:
        gains *= compute_high_pass_gains(draw_log_uniform(rng, *HIGH_PASS_RANGES_HZ[group]))
    if group is StemGroup.BASS and rng.random() < BASS_LOW_PASS_PROBABILITY:
        gains *= BASS_LOW_PASS_GAIN * compute_low_pass_gains(draw_log_uniform(rng, *BASS_LOW_PASS_RANGE_HZ))
    return np.asarray(np.interp(BIN_FREQUENCIES_HZ[:ANALYZED_BIN_COUNT], EQUALIZER_FREQUENCIES_HZ, gains), np.float32)
