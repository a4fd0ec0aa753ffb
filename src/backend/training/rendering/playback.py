"""Sample playback with a varying rate and gain."""

import numpy as np

from scorelark.analysis.inference import FloatArray
from training.data.bank import RENDER_SAMPLE_RATE, Span
from training.rendering.randomness import Curve

CONTROL_HOP_SIZE = 128
CONTROL_HOP_SEC = CONTROL_HOP_SIZE / RENDER_SAMPLE_RATE
RAMP = np.arange(CONTROL_HOP_SIZE, dtype=np.float32) / CONTROL_HOP_SIZE
INTERPOLATION_WEIGHTS = np.stack([1 - RAMP, RAMP])


def list_control_times(sample_count: int) -> Curve:
    """Return, in seconds, the control points that cover `sample_count` samples."""
    return np.asarray(np.arange(sample_count // CONTROL_HOP_SIZE + 2) * CONTROL_HOP_SEC, np.float64)


def upsample_curve(curve: Curve) -> FloatArray:
    """Interpolate `CONTROL_HOP_SIZE` samples between each pair of control values."""
    pairs = np.stack([curve[:-1], curve[1:]], axis=1, dtype=np.float32)
    return np.asarray(pairs @ INTERPOLATION_WEIGHTS, np.float32).ravel()


def compute_positions(semitones: Curve) -> Curve:
    """Return the source position, in samples, at each control point of a transposition curve."""
    steps = CONTROL_HOP_SIZE * np.exp2(semitones / 12)
    return np.asarray(np.cumsum(steps) - steps)


def interpolate_samples(source: FloatArray, positions: FloatArray) -> FloatArray:
    """Read `source` at fractional `positions`. Positions beyond its end repeat its last sample."""
    floors = np.floor(positions)
    indices = floors.astype(np.intp)
    lower, upper = source.take(indices, mode="clip"), source[1:].take(indices, mode="clip")
    return np.asarray(lower + (upper - lower) * (positions - floors), np.float32)


def delay_samples(samples: FloatArray, delays_sec: Curve) -> FloatArray:
    """Delay `samples` by a time that is given at each control point."""
    positions = upsample_curve(RENDER_SAMPLE_RATE * (list_control_times(len(samples)) - delays_sec))
    return interpolate_samples(samples, positions[: len(samples)])


def extend_loop(source: FloatArray, loop: Span, sample_count: int) -> FloatArray:
    """Lengthen `source` to at least `sample_count` by playing `loop` backwards and forwards."""
    start, stop = loop
    if sample_count <= stop:
        return source
    return np.concatenate([source[:start], np.pad(source[start : stop + 1], (0, sample_count - stop), "reflect")])


def add_at(output: FloatArray, samples: FloatArray, start_sec: float) -> None:
    """Add the part of `samples` that falls inside `output`."""
    offset = round(start_sec * RENDER_SAMPLE_RATE)
    destination, source = output[max(0, offset) :], samples[max(0, -offset) :]
    sample_count = min(len(destination), len(source))
    destination[:sample_count] += source[:sample_count]
