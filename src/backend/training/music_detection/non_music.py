"""Audio without music: speech, sound effects, applause, machines and noise."""

from collections.abc import Callable, Sequence
from functools import lru_cache
from pathlib import Path

import numpy as np
import soxr
from scipy import signal

from scorelark.analysis.fourier import normalize_level
from scorelark.analysis.inference import FloatArray
from training.data.audio_files import read_audio_file
from training.data.bank import RENDER_SAMPLE_RATE, Bank
from training.data.sound_sources import SoundSources
from training.rendering.mixing import choose_recording_excerpt
from training.rendering.randomness import Rng, choose_item, choose_key, draw_log_uniform, generate_curve

BACKGROUND_PROBABILITY = 0.35
read_cached_file = lru_cache(maxsize=500)(read_audio_file)


def generate_non_music(rng: Rng, bank: Bank, sources: SoundSources, sample_count: int) -> FloatArray:
    generators: dict[Callable[[], FloatArray], float] = {
        lambda: generate_speech(rng, sources, sample_count): 5,
        lambda: join_files(rng, [choose_item(rng, sources.effects) for _ in range(2)], sample_count, 0.8): 2.2,
        lambda: choose_recording_excerpt(rng, bank, bank.noises, sample_count): 0.8,
        lambda: generate_impacts(rng, sample_count): 1.2,
        lambda: generate_noise(rng, sample_count): 0.4,
        lambda: generate_machine(rng, sample_count): 1.0,
    }
    samples = normalize_level(choose_key(rng, generators)())
    if rng.random() < BACKGROUND_PROBABILITY:
        samples += draw_log_uniform(rng, 0.03, 0.7) * normalize_level(choose_key(rng, generators)())
    return samples


def generate_speech(rng: Rng, sources: SoundSources, sample_count: int) -> FloatArray:
    return join_files(rng, choose_item(rng, sources.speakers), sample_count, max_pause_sec=0.2)


def join_files(rng: Rng, files: Sequence[Path], sample_count: int, max_pause_sec: float) -> FloatArray:
    """Play random files in turn, at about one random playback rate."""
    playback_rate = draw_log_uniform(rng, 0.75, 1.2)
    segments: list[FloatArray] = []
    while sum(map(len, segments)) <= sample_count:
        samples = normalize_level(read_cached_file(choose_item(rng, files)))
        segments.append(soxr.resample(samples, playback_rate * rng.lognormal(0, 0.02), 1, "QQ"))
        segments.append(np.zeros(int(rng.uniform(0, max_pause_sec) * RENDER_SAMPLE_RATE), np.float32))
    joined_samples = np.concatenate(segments)
    return joined_samples[rng.integers(len(joined_samples) - sample_count) :][:sample_count]


def generate_impacts(rng: Rng, sample_count: int) -> FloatArray:
    """Return irregular short bursts: typing when they are few, and applause or rain when they are many."""
    samples = np.zeros(sample_count, np.float32)
    source_count = int(rng.integers(2, 6))
    impact_count = draw_log_uniform(rng, 4, 300) * sample_count / RENDER_SAMPLE_RATE
    times_sec = np.arange(RENDER_SAMPLE_RATE // 16) / RENDER_SAMPLE_RATE
    for _ in range(source_count):
        resonator = signal.iirpeak(draw_log_uniform(rng, 600, 4000), rng.uniform(0.7, 4), fs=RENDER_SAMPLE_RATE)
        burst = rng.normal(size=len(times_sec)) * np.exp(-times_sec / draw_log_uniform(rng, 0.002, 0.012))
        impulses = np.zeros(sample_count, np.float32)
        positions = rng.integers(sample_count, size=int(impact_count / source_count))
        impulses[positions] = rng.lognormal(0, 0.6, len(positions))
        samples += signal.oaconvolve(impulses, signal.lfilter(*resonator, burst).astype(np.float32))[:sample_count]
    return samples


def generate_noise(rng: Rng, sample_count: int) -> FloatArray:
    """Return coloured noise, sometimes in gusts."""
    pole = 1 - draw_log_uniform(rng, 0.003, 1)
    samples = signal.lfilter([1], [1, -pole], rng.normal(size=sample_count)).astype(np.float32)
    samples *= np.exp(rng.uniform(0, 0.8) ** 2 * generate_curve(rng, sample_count, int(rng.integers(2, 20))))
    return normalize_level(samples)


def generate_machine(rng: Rng, sample_count: int) -> FloatArray:
    """Return the pulsating noise and the unchanging hum of motors."""
    times_sec = np.arange(sample_count, dtype=np.float32) / RENDER_SAMPLE_RATE
    samples = generate_noise(rng, sample_count)
    samples *= 1 + rng.uniform(0, 0.6) * np.sin(2 * np.pi * draw_log_uniform(rng, 0.5, 25) * times_sec)
    for _ in range(rng.integers(1, 4)):
        drift_sec = draw_log_uniform(rng, 1e-4, 0.01) * generate_curve(rng, sample_count, 6).astype(np.float32)
        phases = 2 * np.pi * draw_log_uniform(rng, 45, 2500) * (times_sec + drift_sec)
        gain = draw_log_uniform(rng, 0.2, 2)
        for harmonic in range(1, rng.integers(2, 6)):
            samples += gain * rng.lognormal(0, 0.5) / harmonic * np.sin(harmonic * phases)
    return samples
