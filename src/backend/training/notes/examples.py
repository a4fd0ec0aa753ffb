"""Training batches for the note network."""

from collections import deque
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.spectrogram import (
    BIN_COUNT,
    BINS_PER_SEMITONE,
    FRAME_RATE,
    LOWEST_PITCH,
    PITCH_COUNT,
    compress_magnitudes,
    compute_magnitudes,
)
from training.engine_input import resample_for_spectrogram
from training.rendering.randomness import Rng, choose_item, choose_key, generate_curve
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.targets import mark_interval, mark_onset

SCENARIO_WEIGHTS = {
    Scenario.PIANO: 8,
    Scenario.KEYS: 5,
    Scenario.GUITAR: 14,
    Scenario.SOLO: 8,
    Scenario.SINGING: 3,
    Scenario.CHAMBER: 22,
    Scenario.ACCOMPANIED: 6,
    Scenario.BAND: 32,
    Scenario.DRUMS: 1.5,
}
CLIP_SEC = 8
EDGE_FRAMES = 5
"""Frames at each end of a clip whose Fourier windows reach beyond it."""
FRAME_COUNT = 96
BATCH_SIZE = 6
GROUP_BATCH_COUNT = 6
GROUP_NEW_CLIP_COUNT = 4
INITIAL_CLIP_COUNT = 20
POOL_CLIP_COUNT = 1200
GAIN_RANGE_DB = (-16, 6)


class Example(NamedTuple):
    magnitudes: FloatArray
    note_targets: FloatArray
    """Shape (frame, pitch, 3): onset, sounding and key down."""
    pedal: FloatArray
    has_piano: bool


class NoteBatch(NamedTuple):
    features: Tensor
    note_targets: Tensor
    pedal: Tensor
    has_piano: Tensor


def generate_batches(rng: Rng, renderer: Renderer) -> Iterator[NoteBatch]:
    """Yield augmented windows from a pool of recently rendered clips."""
    pool = deque((render_example(rng, renderer) for _ in range(INITIAL_CLIP_COUNT)), POOL_CLIP_COUNT)
    while True:
        pool.extend(render_example(rng, renderer) for _ in range(GROUP_NEW_CLIP_COUNT))
        windows = [cut_window(rng, choose_item(rng, pool)) for _ in range(GROUP_BATCH_COUNT * BATCH_SIZE)]
        # All examples of a batch get the same number of candidate pitches.
        windows.sort(key=lambda window: np.count_nonzero(window.note_targets[..., 1].any(axis=0)))
        for start in BATCH_SIZE * rng.permutation(GROUP_BATCH_COUNT):
            yield collate_examples(windows[start : start + BATCH_SIZE])


def render_example(rng: Rng, renderer: Renderer) -> Example:
    clip = renderer.render_clip(rng, CLIP_SEC, choose_key(rng, SCENARIO_WEIGHTS))
    magnitudes = compute_magnitudes(resample_for_spectrogram(clip.mixture))
    note_targets = np.zeros((len(magnitudes), PITCH_COUNT, 3), np.float32)
    pedal = np.zeros(len(magnitudes), np.float32)
    for part in clip.parts:
        for down_sec, up_sec in part.pedal_intervals_sec:
            mark_interval(pedal, down_sec * FRAME_RATE, up_sec * FRAME_RATE)
        if part.instrument != "drums":
            for start_sec, end_sec, sound_end_sec, pitch, _ in part.notes.tolist():
                onsets, sounding, key_down = note_targets[:, pitch - LOWEST_PITCH].T
                mark_onset(onsets, start_sec * FRAME_RATE)
                mark_interval(sounding, start_sec * FRAME_RATE, sound_end_sec * FRAME_RATE)
                mark_interval(key_down, start_sec * FRAME_RATE, end_sec * FRAME_RATE)
    return Example(magnitudes, note_targets, pedal, any(part.instrument == "piano" for part in clip.parts))


def cut_window(rng: Rng, example: Example) -> Example:
    """Return `FRAME_COUNT` frames with another level and equalization, transposed by up to a semitone."""
    start = rng.integers(EDGE_FRAMES, len(example.magnitudes) - FRAME_COUNT - EDGE_FRAMES)
    frames, semitones = slice(start, start + FRAME_COUNT), int(rng.integers(-1, 2))
    magnitudes = example.magnitudes[frames].take(np.arange(BIN_COUNT) - BINS_PER_SEMITONE * semitones, 1, mode="clip")
    gains_db = rng.uniform(*GAIN_RANGE_DB) + 2 * generate_curve(rng, BIN_COUNT, 8)
    magnitudes *= (10 ** (gains_db[:, None] / 20)).astype(np.float32)
    note_targets = np.pad(example.note_targets[frames], ((0, 0), (1, 1), (0, 0)))[:, 1 - semitones :][:, :PITCH_COUNT]
    return Example(magnitudes, note_targets, example.pedal[frames], example.has_piano)


def collate_examples(examples: list[Example]) -> NoteBatch:
    magnitudes, *targets = (np.array(values, np.float32) for values in zip(*examples, strict=True))
    return NoteBatch(*map(torch.from_numpy, (compress_magnitudes(magnitudes), *targets)))
