"""Unlabelled sounds that a player makes along with the notes."""

import numpy as np
from scipy import signal

from scorelark.analysis.inference import FloatArray
from training.data.bank import RENDER_SAMPLE_RATE
from training.rendering.parts import Notes
from training.rendering.playback import add_at
from training.rendering.randomness import Rng, draw_log_uniform

THUMP_SEC = 0.25


def add_consonant(rng: Rng, output: FloatArray, end_sec: float) -> None:
    """Replace the audio just before `end_sec` with a burst of coloured noise."""
    stop = round(end_sec * RENDER_SAMPLE_RATE)
    size = int(rng.uniform(0.02, 0.09) * RENDER_SAMPLE_RATE)
    if size <= stop <= len(output):
        noise = np.convolve(rng.normal(size=size), rng.normal(size=4), "same")
        output[stop - size : stop] *= np.linspace(1, 0, size) ** 4
        output[stop - size : stop] += rng.uniform(0, 0.2) * np.hanning(size) * noise


def add_mechanical_noises(rng: Rng, output: FloatArray, notes: Notes) -> None:
    """Add the thump of a key, a damper or an instrument's body at each attack and release."""
    level = float(output.std())
    for times_sec in (notes["start_sec"], notes["end_sec"] + 0.02):
        thump = generate_thump(rng) * np.float32(level * draw_log_uniform(rng, 0.01, 0.25))
        for time_sec in times_sec.tolist():
            add_at(output, (thump * rng.lognormal(0, 0.5)).astype(np.float32), time_sec)


def generate_thump(rng: Rng) -> FloatArray:
    times_sec = np.arange(int(THUMP_SEC * RENDER_SAMPLE_RATE)) / RENDER_SAMPLE_RATE
    pole = np.exp(-2 * np.pi * draw_log_uniform(rng, 120, 1200) / RENDER_SAMPLE_RATE)
    noise = signal.lfilter([1], [1, -2 * pole, pole**2], rng.normal(size=len(times_sec)))
    resonances = np.sin(2 * np.pi * rng.uniform(70, 260, (2, 1)) * times_sec).sum(axis=0)
    decay = np.exp(-times_sec / rng.uniform(0.012, 0.05))
    return np.asarray((noise / noise.std() + rng.random() * resonances) * decay, np.float32)
