"""Excerpts of real singing, retuned towards the accompaniment's pitches."""

from dataclasses import replace

import numpy as np

from training.data.bank import RENDER_SAMPLE_RATE, Bank
from training.rendering.effects import apply_instrument_effects, apply_vocal_effects
from training.rendering.parts import RenderedPart, create_notes
from training.rendering.phrases import choose_recording
from training.rendering.playback import (
    CONTROL_HOP_SEC,
    interpolate_samples,
    list_control_times,
    upsample_curve,
)
from training.rendering.randomness import Curve, Rng

TRANSPOSITION_RANGE_SEMITONES = (-2, 6)
MAX_PLAYBACK_RATE = 1.6
MAX_LEADING_REST_SEC = 1
OUT_OF_KEY_COST_SEMITONES = 0.6


def render_singing(rng: Rng, bank: Bank, sample_count: int, pitch_classes: set[int]) -> RenderedPart:
    """Play an excerpt at a rate that varies from note to note, so that each is near a semitone, in key if possible."""
    recording = choose_recording(rng, bank.singing)
    start, stop = recording.span
    source_size = int(MAX_PLAYBACK_RATE * sample_count)
    first_offset = int(max(0, recording.notes[0][0] - MAX_LEADING_REST_SEC) * RENDER_SAMPLE_RATE)
    last_offset = int(recording.notes[-1][1] * RENDER_SAMPLE_RATE) - sample_count
    offset = int(rng.integers(first_offset, max(first_offset, last_offset) + 1))
    source = np.append(bank.read_audio((start + offset, min(stop, start + offset + source_size))), np.float32(0))
    labels = np.array(recording.notes)
    bounds_sec, sung_pitches = labels[:, :2] - offset / RENDER_SAMPLE_RATE, labels[:, 2]

    transposition = rng.uniform(*TRANSPOSITION_RANGE_SEMITONES)
    pitches = find_nearest_pitches(sung_pitches + transposition, pitch_classes)
    shifts = transposition + rng.uniform(0.65, 1) * (pitches - sung_pitches - transposition)
    source_times_sec = list_control_times(source_size)
    semitones = np.interp(source_times_sec, (bounds_sec @ [[0.8, 0.2], [0.2, 0.8]]).ravel(), shifts.repeat(2))
    output_times_sec = np.cumsum(CONTROL_HOP_SEC * np.exp2(-semitones / 12)) - CONTROL_HOP_SEC

    control_times_sec = list_control_times(sample_count)
    positions = RENDER_SAMPLE_RATE * np.interp(control_times_sec, output_times_sec, source_times_sec)
    samples = interpolate_samples(source, upsample_curve(positions))[:sample_count]
    bounds_sec += np.interp(bounds_sec, source_times_sec, output_times_sec - source_times_sec)
    rows = [
        (start_sec, end_sec, pitch, 80)
        for (start_sec, end_sec), pitch in zip(bounds_sec, pitches, strict=True)
        if end_sec > 0 and start_sec < sample_count / RENDER_SAMPLE_RATE
    ]
    return RenderedPart("vocals", create_notes(rows), samples)


def render_band_singer(rng: Rng, bank: Bank, band: RenderedPart) -> RenderedPart:
    """Return a produced vocal in the key of the real `band`."""
    singer = render_singing(rng, bank, len(band.samples), set((band.notes["pitch"] % 12).tolist()))
    samples = apply_instrument_effects(rng, singer.samples, singer.instrument)
    return replace(singer, samples=apply_vocal_effects(rng, samples))


def find_nearest_pitches(sung_pitches: Curve, pitch_classes: set[int]) -> np.typing.NDArray[np.int64]:
    lower = np.floor(sung_pitches).astype(np.int64)
    lower_cost, upper_cost = (
        np.abs(pitches - sung_pitches) + OUT_OF_KEY_COST_SEMITONES * ~np.isin(pitches % 12, list(pitch_classes))
        for pitches in (lower, lower + 1)
    )
    return np.asarray(lower + (upper_cost < lower_cost))
