"""Mixing of dry parts into a recording."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from scipy import fft

from scorelark.analysis.inference import FloatArray
from training.data.bank import BAND, RENDER_SAMPLE_RATE, Bank, Recording
from training.rendering.effects import (
    ROOM_SEC,
    compute_compressor_gains,
    count_band_bins,
    generate_equalizer,
    generate_microphone,
    generate_room_response,
)
from training.rendering.parts import RenderedPart
from training.rendering.randomness import Rng, choose_item, draw_log_uniform

LEVELS_DB = {"vocals": 4, "bass_guitar": 2, "drums": 3, "string_ensemble": -2, "synthesizer": -1, "organ": -1, BAND: 7}
LEVEL_DEVIATION_DB = 2.8
ROOM_PROBABILITY = 0.85
STUDIO_GAIN_RANGE = (0.08, 0.5)
HALL_GAIN_RANGE = (0.12, 1.5)
COMPRESSION_PROBABILITY = 0.3
CLIPPING_PROBABILITY = 0.08


@dataclass(frozen=True)
class RenderedClip:
    mixture: FloatArray
    """The sum of the parts' samples and background noise, with a standard deviation of 1."""
    parts: tuple[RenderedPart, ...]


def mix_parts(
    rng: Rng, bank: Bank, parts: Sequence[RenderedPart], room_gain_range: tuple[float, float] | None = None
) -> RenderedClip:
    """Balance `parts`, whose levels must be near 1, and record them in one room. By default, a band's is drier."""
    has_drums = any(part.instrument in ("drums", BAND) for part in parts)
    stems = apply_acoustics(rng, parts, room_gain_range or (STUDIO_GAIN_RANGE if has_drums else HALL_GAIN_RANGE))
    if rng.random() < COMPRESSION_PROBABILITY:
        stems *= compute_compressor_gains(rng, stems.sum(axis=0))
    if rng.random() < CLIPPING_PROBABILITY:
        magnitudes = np.abs(stems.sum(axis=0))
        stems /= np.maximum(magnitudes / (rng.uniform(0.2, 0.7) * magnitudes.max() + 1e-9), 1)
    mixture = stems.sum(axis=0)
    noise = choose_recording_excerpt(rng, bank, bank.noises, len(mixture))
    mixture += noise * (mixture.std() + 1e-3) * draw_log_uniform(rng, 0.0005, 0.06)
    gain = 1 / mixture.std()
    return RenderedClip(
        gain * mixture, tuple(replace(part, samples=gain * stem) for part, stem in zip(parts, stems, strict=True))
    )


def apply_acoustics(rng: Rng, parts: Sequence[RenderedPart], room_gain_range: tuple[float, float]) -> FloatArray:
    """Return shape (part, sample), with each part's level, equalizer and reverberation applied."""
    sample_count = len(parts[0].samples)
    fft_size = fft.next_fast_len(sample_count + int(ROOM_SEC * RENDER_SAMPLE_RATE), real=True)
    room = fft.rfft(generate_room_response(rng), fft_size)
    room_gain = draw_log_uniform(rng, *room_gain_range) * (rng.random() < ROOM_PROBABILITY)
    microphone = generate_microphone(rng)
    stems = []
    for part in parts:
        level_db = rng.normal(LEVELS_DB.get(part.instrument, 0), LEVEL_DEVIATION_DB)
        band_gains = 10 ** (level_db / 20) * microphone * generate_equalizer(rng, 3)
        send = room_gain * rng.lognormal(-1 if part.instrument == "bass_guitar" else 0, 0.3)
        spectrum = fft.rfft(part.samples, fft_size) * (1 + send * room)
        spectrum *= band_gains.astype(np.float32).repeat(count_band_bins(fft_size))
        stems.append(fft.irfft(spectrum, fft_size)[:sample_count])
    return np.stack(stems, dtype=np.float32)


def choose_recording_excerpt(rng: Rng, bank: Bank, recordings: Sequence[Recording], sample_count: int) -> FloatArray:
    """Return an excerpt with a standard deviation of 1, mirroring a recording that is too short."""
    start, stop = choose_item(rng, recordings).span
    start += int(rng.integers(max(1, stop - start - sample_count)))
    samples = bank.read_audio((start, min(stop, start + sample_count)))
    return np.pad(samples / np.float32(samples.std() + 1e-6), (0, sample_count - len(samples)), "reflect")
