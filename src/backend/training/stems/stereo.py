"""Placement of a mono source in a stereo image."""

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.stems.groups import StemGroup
from scorelark.analysis.stems.transform import ANALYZED_BIN_COUNT, BIN_FREQUENCIES_HZ
from training.rendering.randomness import Rng, draw_log_uniform, generate_curve

CENTERED_PROBABILITIES = {StemGroup.VOCALS: 0.8, StemGroup.BASS: 0.8, StemGroup.OTHER: 0.35, StemGroup.DRUMS: 0.7}
DIFFUSE_PROBABILITIES = {StemGroup.VOCALS: 0.75, StemGroup.BASS: 0.3, StemGroup.OTHER: 0.7, StemGroup.DRUMS: 0.9}
PAN_RANGE = (0.06, 1.0)
"""The side channel's amplitude relative to the mid channel's; 1 is hard left or right."""
DIFFUSE_GAIN_RANGE = (0.02, 0.4)
WIDE_GAIN_RANGE = (0.4, 1.0)
WIDE_PROBABILITIES = {StemGroup.VOCALS: 0.1, StemGroup.BASS: 0.04, StemGroup.OTHER: 0.2, StemGroup.DRUMS: 0.18}
"""Of a source that is double-tracked or recorded with a pair of microphones."""
MONO_BASS_RANGE_HZ = (20, 500)
MAX_DIFFUSE_DELAY_FRAMES = 3

ChannelSpectrum = NDArray[np.complex64]


def generate_side_channel(rng: Rng, mid: ChannelSpectrum, group: StemGroup) -> ChannelSpectrum:
    """Return the side channel of a panned source with a diffuse component, such as stereo reverberation."""
    pan = (rng.random() > CENTERED_PROBABILITIES[group]) * rng.choice([-1, 1]) * draw_log_uniform(rng, *PAN_RANGE)
    diffuse_gain = (rng.random() < DIFFUSE_PROBABILITIES[group]) * draw_log_uniform(rng, *DIFFUSE_GAIN_RANGE)
    delay = int(rng.integers(MAX_DIFFUSE_DELAY_FRAMES + 1))
    frequencies_hz = BIN_FREQUENCIES_HZ[:ANALYZED_BIN_COUNT]
    high_pass = frequencies_hz / np.hypot(frequencies_hz, draw_log_uniform(rng, *MONO_BASS_RANGE_HZ))
    pans = np.full(ANALYZED_BIN_COUNT, pan, np.float32)
    if group is StemGroup.DRUMS:
        # Each piece of the kit has its own position, and its own frequencies.
        pans += diffuse_gain * high_pass * generate_curve(rng, ANALYZED_BIN_COUNT, 40)
    if rng.random() < WIDE_PROBABILITIES[group]:
        diffuse_gain, delay = rng.uniform(*WIDE_GAIN_RANGE), 0
        pans *= 1 - diffuse_gain
    phases = np.cumsum(rng.normal(0, 1.2, ANALYZED_BIN_COUNT))
    diffuse_gains = (diffuse_gain * high_pass * np.exp(1j * phases)).astype(np.complex64)
    return np.asarray(pans * mid + diffuse_gains * np.pad(mid, ((delay, 0), (0, 0)))[: len(mid)])
