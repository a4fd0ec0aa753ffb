"""Amplifiers, compressors, equalizers and rooms."""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from scipy import fft, signal

from scorelark.analysis.inference import FloatArray
from training.data.bank import RENDER_SAMPLE_RATE
from training.rendering.playback import (
    CONTROL_HOP_SEC,
    CONTROL_HOP_SIZE,
    delay_samples,
    list_control_times,
    upsample_curve,
)
from training.rendering.randomness import Curve, Rng, choose_item, draw_log_uniform, generate_curve

EQUALIZER_FREQUENCIES_HZ = np.geomspace(20, RENDER_SAMPLE_RATE / 2, 768)
ROOM_SEC = 1.5
BANDWIDTHS_HZ = (4000, 5500, 8000, 11_000, 15_000)
DISTORTION_PROBABILITIES = {"electric_guitar": 0.5, "bass_guitar": 0.2, "organ": 0.15, "electric_piano": 0.1}
CHORUS_PROBABILITIES = {
    "electric_guitar": 0.12,
    "organ": 0.4,
    "electric_piano": 0.25,
    "synthesizer": 0.4,
}
SATURATION_PROBABILITY = 0.35
DOUBLING_PROBABILITY = 0.2
ECHO_PROBABILITY = 0.25
ECHO_DELAY_RANGE_SEC = (0.02, 0.4)
LEAD_DRIVE_RANGE = (1.5, 30)
WAH_PROBABILITY = 0.3
WAH_FREQUENCIES_HZ = (450, 650, 950, 1400, 2000)
WAH_QUALITY_FACTOR = 3.5


def measure_powers(samples: FloatArray) -> Curve:
    """Return the mean square at each control point."""
    padded = np.pad(samples, (0, -len(samples) % CONTROL_HOP_SIZE + CONTROL_HOP_SIZE))
    return np.asarray(np.square(padded).reshape(-1, CONTROL_HOP_SIZE).mean(axis=1), np.float64)


def normalize_active_level(samples: FloatArray) -> FloatArray:
    """Scale `samples` to a root mean square of 1, ignoring rests."""
    powers = measure_powers(samples)
    return samples / np.float32(np.sqrt(powers[powers >= 0.05 * powers.mean()].mean()) + 1e-4)


def apply_instrument_effects(rng: Rng, samples: FloatArray, instrument: str) -> FloatArray:
    samples = normalize_active_level(samples)
    if rng.random() < DISTORTION_PROBABILITIES.get(instrument, 0):
        samples = apply_amplifier(rng, samples, (0.4, 12 if instrument == "electric_guitar" else 2))
    if rng.random() < CHORUS_PROBABILITIES.get(instrument, 0):
        samples = apply_chorus(rng, samples)
    if instrument in ("vocals", "bass_guitar", "drums") and rng.random() < 0.4:
        samples = normalize_active_level(samples * compute_compressor_gains(rng, samples))
    return samples


def apply_vocal_effects(rng: Rng, samples: FloatArray) -> FloatArray:
    """Brighten a voice or a lead instrument, and sometimes saturate it, double it or add an echo, as a studio does."""
    samples = normalize_active_level(samples + draw_log_uniform(rng, 0.3, 8) * (samples - np.roll(samples, 1)))
    if rng.random() < SATURATION_PROBABILITY:
        samples = np.tanh(draw_log_uniform(rng, 0.4, 2.5) * samples)
    if rng.random() < DOUBLING_PROBABILITY:
        samples = add_second_take(rng, samples)
    if rng.random() < ECHO_PROBABILITY:
        delay = round(draw_log_uniform(rng, *ECHO_DELAY_RANGE_SEC) * RENDER_SAMPLE_RATE)
        samples[delay:] += rng.uniform(0.1, 0.5) * samples[:-delay]
    return normalize_active_level(samples)


def apply_lead_guitar_effects(rng: Rng, samples: FloatArray) -> FloatArray:
    if rng.random() < WAH_PROBABILITY:
        samples = apply_wah(rng, samples)
    return apply_amplifier(rng, samples, LEAD_DRIVE_RANGE)


def apply_wah(rng: Rng, samples: FloatArray) -> FloatArray:
    """Sweep a resonance by fading between fixed ones."""
    point_count = 2 + int(rng.uniform(2, 7) * len(samples) / RENDER_SAMPLE_RATE)
    positions = (len(WAH_FREQUENCIES_HZ) - 1) * (1 + np.tanh(generate_curve(rng, len(samples), point_count))) / 2
    output = 0.1 * samples
    for index, frequency_hz in enumerate(WAH_FREQUENCIES_HZ):
        resonator = signal.iirpeak(frequency_hz, WAH_QUALITY_FACTOR, fs=RENDER_SAMPLE_RATE)
        output += (1 - np.abs(positions - index)).clip(0) * signal.lfilter(*resonator, samples)
    return output


def add_second_take(rng: Rng, samples: FloatArray) -> FloatArray:
    """Add a copy whose timing, and therefore pitch, wanders."""
    times_sec = list_control_times(len(samples))
    delays_sec = 0.015 + rng.uniform(0.001, 0.003) * generate_curve(rng, len(times_sec), 2 + int(4 * times_sec[-1]))
    return np.asarray(samples + rng.uniform(0.4, 1) * delay_samples(samples, delays_sec), np.float32)


def apply_amplifier(rng: Rng, samples: FloatArray, drive_range: tuple[float, float]) -> FloatArray:
    """Reduce the bass, clip asymmetrically, and filter as a loudspeaker cabinet does."""
    bass = signal.lfilter([0.06], [1, -0.94], samples).astype(np.float32)
    driven = draw_log_uniform(rng, *drive_range) * normalize_active_level(samples - rng.uniform(0, 0.9) * bass)
    bias = rng.uniform(0, 0.4)
    clipped = np.tanh(driven + bias) - np.tanh(bias)
    cabinet = signal.butter(2, [40, rng.uniform(2200, 5500)], "bandpass", fs=RENDER_SAMPLE_RATE, output="sos")
    return normalize_active_level(np.asarray(signal.sosfilt(cabinet, clipped), np.float32))


def apply_chorus(rng: Rng, samples: FloatArray) -> FloatArray:
    times_sec = list_control_times(len(samples))
    angular_rate = 2 * np.pi * draw_log_uniform(rng, 0.4, 7)
    delays_sec = rng.uniform(0.005, 0.02) + rng.uniform(0.002, 0.01) / angular_rate * np.sin(angular_rate * times_sec)
    return np.asarray(0.8 * samples + rng.uniform(0.3, 0.7) * delay_samples(samples, delays_sec), np.float32)


def compute_compressor_gains(rng: Rng, samples: FloatArray) -> FloatArray:
    powers = measure_powers(samples)
    smoothing = CONTROL_HOP_SEC / draw_log_uniform(rng, 0.015, 0.2)
    envelope = signal.lfilter([smoothing], [1, smoothing - 1], powers)
    threshold = draw_log_uniform(rng, 0.1, 1) * powers.mean() + 1e-9
    return upsample_curve(np.maximum(envelope / threshold, 1) ** -rng.uniform(0.15, 0.42))[: len(samples)]


@cache
def count_band_bins(fft_size: int) -> NDArray[np.intp]:
    """Return the number of FFT bins that each of `EQUALIZER_FREQUENCIES_HZ` controls."""
    bands = np.searchsorted(EQUALIZER_FREQUENCIES_HZ[:-1], fft.rfftfreq(fft_size, 1 / RENDER_SAMPLE_RATE))
    return np.bincount(bands, minlength=len(EQUALIZER_FREQUENCIES_HZ))


def generate_equalizer(rng: Rng, deviation_db: float) -> Curve:
    """Return a gain for each of `EQUALIZER_FREQUENCIES_HZ`."""
    size = len(EQUALIZER_FREQUENCIES_HZ)
    resonances = 0.8 * rng.random() * generate_curve(rng, size, 160)
    return 10 ** (deviation_db * (generate_curve(rng, size, 6) + 0.5 * generate_curve(rng, size, 28) + resonances) / 20)


def compute_high_pass_gains(cutoff_hz: float) -> Curve:
    return np.asarray(1 / np.sqrt(1 + (cutoff_hz / EQUALIZER_FREQUENCIES_HZ) ** 4))


def compute_low_pass_gains(cutoff_hz: float) -> Curve:
    return np.asarray(1 / np.sqrt(1 + (EQUALIZER_FREQUENCIES_HZ / cutoff_hz) ** 2))


def generate_microphone(rng: Rng) -> Curve:
    """Return an equalizer that sometimes lacks the bass, as on a phone, or the treble, as after a codec."""
    gains = generate_equalizer(rng, 2.5)
    if rng.random() < 0.25:
        gains *= compute_high_pass_gains(draw_log_uniform(rng, 50, 250))
    if rng.random() < 0.2:
        gains *= compute_low_pass_gains(draw_log_uniform(rng, 1500, 8000))
    if rng.random() < 0.2:
        gains[choose_item(rng, BANDWIDTHS_HZ) * rng.uniform(0.9, 1) < EQUALIZER_FREQUENCIES_HZ] = 1e-3
    return gains


def generate_room_response(rng: Rng) -> FloatArray:
    """Return early reflections and a tail whose treble decays first, with unit gain in the low and middle range."""
    times_sec = np.arange(int(ROOM_SEC * RENDER_SAMPLE_RATE), dtype=np.float32) / RENDER_SAMPLE_RATE
    decay = np.exp(-6.9 * times_sec / draw_log_uniform(rng, 0.25, 3))
    noise = rng.standard_normal(len(times_sec), np.float32)
    low_noise = np.convolve(noise, np.full(5, 0.2, np.float32), "same")
    response = (low_noise + (noise - low_noise) * decay) * decay / np.linalg.norm(decay)
    response[: rng.integers(60, 900)] = 0
    response[rng.integers(40, 1500, 8)] += rng.normal(0, 0.2, 8)
    return np.asarray(response, np.float32)
