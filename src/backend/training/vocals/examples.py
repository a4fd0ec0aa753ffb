"""Training batches and losses for the vocal network."""

from collections import deque
from collections.abc import Iterator

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.vocals.contour import FRAME_RATE, convert_hz_to_pitch, find_frames, track_pitch
from scorelark.analysis.vocals.features import compute_vocal_features
from training.rendering.parts import RenderedPart
from training.rendering.randomness import Rng, choose_item
from training.rendering.renderer import Renderer
from training.targets import mark_interval, mark_onset
from training.vocals.clips import render_vocal_clip
from training.vocals.model import OUTPUT_NAMES, VocalNetwork

FRAME_COUNT = 192
BATCH_SIZE = 20
POOL_SIZE = 4000
NEW_CLIP_PROBABILITY = 0.6
ONSET_HALF_WIDTH_FRAMES = 2.3
MAX_ON_PITCH_SEMITONES = 0.7
LOSS_WEIGHTS = (2, 1, 0.5)

Example = tuple[FloatArray, FloatArray]
"""Features of shape (frame, feature), and targets of shape (output, frame)."""


def generate_batches(rng: Rng, renderer: Renderer) -> Iterator[tuple[Tensor, Tensor]]:
    pool = deque((build_example(render_vocal_clip(rng, renderer)) for _ in range(BATCH_SIZE)), POOL_SIZE)
    while True:
        if rng.random() < NEW_CLIP_PROBABILITY:
            pool.append(build_example(render_vocal_clip(rng, renderer)))
        features, targets = zip(*(cut_window(rng, choose_item(rng, pool)) for _ in range(BATCH_SIZE)), strict=True)
        yield torch.from_numpy(np.stack(features)), torch.from_numpy(np.stack(targets))


def build_example(voice: RenderedPart) -> Example:
    contour = track_pitch(voice.samples)
    pitches = convert_hz_to_pitch(contour.pitch_hz)
    onsets, sounding, on_pitch = targets = np.zeros((len(OUTPUT_NAMES), len(pitches)), np.float32)
    for start_sec, end_sec, pitch in voice.notes[["start_sec", "end_sec", "pitch"]].tolist():
        mark_onset(onsets, start_sec * FRAME_RATE, ONSET_HALF_WIDTH_FRAMES)
        mark_interval(sounding, start_sec * FRAME_RATE, end_sec * FRAME_RATE)
        frames = find_frames(max(0, start_sec), max(0, end_sec))
        on_pitch[frames] = np.abs(pitches[frames] - pitch) <= MAX_ON_PITCH_SEMITONES
    return compute_vocal_features(voice.samples, contour), targets


def cut_window(rng: Rng, example: Example) -> Example:
    features, targets = example
    start = rng.integers(len(features) - FRAME_COUNT + 1)
    return features[start : start + FRAME_COUNT], targets[:, start : start + FRAME_COUNT]


def compute_losses(model: VocalNetwork, batch: tuple[Tensor, Tensor]) -> dict[str, Tensor]:
    features, targets = batch
    losses = binary_cross_entropy_with_logits(model(features), targets, reduction="none").mean((0, 2))
    return {name: weight * loss for name, weight, loss in zip(OUTPUT_NAMES, LOSS_WEIGHTS, losses, strict=True)}
