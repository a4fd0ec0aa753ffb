"""Singing as the vocal network receives it: unaccompanied, or imperfectly separated from a band."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from scipy import signal
from scipy.special import expit

from scorelark.analysis.inference import FloatArray
from training.data.bank import BAND, RENDER_SAMPLE_RATE
from training.engine_input import resample_for_contour
from training.rendering.effects import apply_vocal_effects
from training.rendering.mixing import mix_parts
from training.rendering.parts import RenderedPart
from training.rendering.phrases import GUITARS, render_phrase
from training.rendering.playback import CONTROL_HOP_SEC, compute_positions, interpolate_samples, upsample_curve
from training.rendering.randomness import Curve, Rng, draw_log_uniform, generate_curve
from training.rendering.renderer import Renderer
from training.rendering.scenarios import arrange_solo

CLIP_SEC = 8
ORNAMENT_PROBABILITY = 0.45
SEPARATION_PROBABILITY = 0.5
ROOM_GAIN_RANGE = (0.03, 0.6)
MIN_VIBRATO_NOTE_SEC = 0.3
MASK_FFT_SIZE = 1280


def render_vocal_clip(rng: Rng, renderer: Renderer) -> RenderedPart:
    """Return samples at `CONTOUR_SAMPLE_RATE`."""
    [voice] = renderer.render_dry_parts(rng, CLIP_SEC, arrange_solo(rng, renderer.bank, CLIP_SEC, "vocals").parts)
    if rng.random() < ORNAMENT_PROBABILITY:
        voice = exaggerate_ornaments(rng, voice)
    if is_separated := rng.random() < SEPARATION_PROBABILITY:
        voice = replace(voice, samples=apply_vocal_effects(rng, voice.samples))
    samples = resample_for_contour(mix_parts(rng, renderer.bank, [voice], ROOM_GAIN_RANGE).mixture)
    if is_separated:
        backing = render_phrase(rng, renderer.bank, [BAND, *GUITARS], len(voice.samples)).part
        samples = simulate_separation(
            rng, samples, draw_log_uniform(rng, 0.4, 2) * resample_for_contour(backing.samples)
        )
    return replace(voice, samples=samples)


def exaggerate_ornaments(rng: Rng, voice: RenderedPart) -> RenderedPart:
    """Add the wide vibrato, scoops and falls of rock and soul singers, by varying the playback rate."""
    times_sec = np.arange(0, CLIP_SEC + 2 * CONTROL_HOP_SEC, CONTROL_HOP_SEC)
    semitones = generate_ornaments(rng, voice.notes[["start_sec", "end_sec"]].tolist(), times_sec)
    output_times_sec = compute_positions(-semitones) / RENDER_SAMPLE_RATE
    positions = upsample_curve(RENDER_SAMPLE_RATE * np.interp(times_sec, output_times_sec, times_sec))
    notes = voice.notes.copy()
    for field in ("start_sec", "end_sec"):
        notes[field] += np.interp(notes[field], times_sec, output_times_sec - times_sec)
    return replace(voice, notes=notes, samples=interpolate_samples(voice.samples, positions[: len(voice.samples)]))


def generate_ornaments(rng: Rng, intervals_sec: Sequence[tuple[float, float]], times_sec: Curve) -> Curve:
    semitones = rng.uniform(0, 0.15) * generate_curve(rng, len(times_sec), 7 * CLIP_SEC)
    vibrato_semitones, vibrato_hz = max(0, rng.uniform(-0.6, 1.7)), rng.uniform(4.5, 7.5)
    for start_sec, end_sec in intervals_sec:
        if end_sec - start_sec >= MIN_VIBRATO_NOTE_SEC:
            depths = (np.minimum(times_sec - start_sec - rng.uniform(0, 0.2), end_sec - times_sec) / 0.06).clip(0, 1)
            semitones += vibrato_semitones * depths * np.sin(2 * np.pi * vibrato_hz * times_sec)
        for edge_sec in (start_sec, end_sec):
            if rng.random() < 0.12:
                width_sec = min(rng.uniform(0.04, 0.13), (end_sec - start_sec) / 4)
                semitones -= rng.uniform(10, 50) * width_sec * np.exp(-np.square((times_sec - edge_sec) / width_sec))
    return semitones


def simulate_separation(rng: Rng, voice: FloatArray, backing: FloatArray) -> FloatArray:
    """Filter the mix with an ideal mask that errs more in some passages and frequencies than in others."""
    _, _, spectra = signal.stft([voice, backing], nperseg=MASK_FFT_SIZE)
    voice_powers, backing_powers = np.square(np.abs(spectra)) + 1e-12
    bin_count, frame_count = voice_powers.shape
    leakage_logits = (rng.uniform(-7, -3) + 1.5 * generate_curve(rng, frame_count, 2 * CLIP_SEC)).clip(max=-0.7)
    logits = np.logaddexp(rng.uniform(0.5, 1) * np.log(voice_powers / backing_powers), leakage_logits)
    logits += 0.8 * np.add.outer(generate_curve(rng, bin_count, 60), generate_curve(rng, frame_count, 5 * CLIP_SEC))
    _, samples = signal.istft(expit(logits - 0.5) * spectra.sum(axis=0))
    return np.asarray(samples[: len(voice)], np.float32)
