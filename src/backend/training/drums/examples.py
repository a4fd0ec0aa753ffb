"""Training batches for the drum network."""

from collections import deque
from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from scorelark.analysis.drums.classes import GENERAL_MIDI_KEYS, DrumClass
from scorelark.analysis.drums.features import BAND_COUNT, DRUM_FRAME_RATE, compute_drum_magnitudes
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.spectrogram import compress_magnitudes
from training.rendering.drumming import generate_drum_part
from training.rendering.excerpts import Grid
from training.rendering.mixing import RenderedClip, mix_parts
from training.rendering.parts import Notes, RenderedPart, create_notes
from training.rendering.phrases import GUITARS, render_phrase
from training.rendering.randomness import Rng, choose_item, choose_key, generate_curve
from training.rendering.renderer import Renderer
from training.rendering.scenarios import BASSES, Scenario, arrange_scenario
from training.targets import mark_onset

BACKING_SCENARIO_WEIGHTS = {
    Scenario.BAND: 14,
    Scenario.GUITAR: 3,
    Scenario.ACCOMPANIED: 1.5,
    Scenario.PIANO: 1,
    Scenario.SINGING: 1,
    Scenario.CHAMBER: 0.5,
}
REAL_PHRASE_PROBABILITY = 0.35
MEDIAN_BACKING_GAIN = 2
DRUMLESS_BAND_PROBABILITY = 0.05
DRUMLESS_OTHER_PROBABILITY = 0.4
UNACCOMPANIED_PROBABILITY = 0.17
CLIP_SEC = 8
FRAME_COUNT = 448
ONSET_HALF_WIDTH_FRAMES = 1.8
BATCH_SIZE = 10
BATCH_NEW_CLIP_COUNT = 2
NEW_BACKING_PROBABILITY = 0.2
POOL_BACKING_COUNT = 400
POOL_CLIP_COUNT = 2500


class Backing(NamedTuple):
    """The pitched instruments of a clip. They cost the most to render, so many drum parts share them."""

    part: RenderedPart
    grid: Grid
    drum_notes: Notes | None


class Example(NamedTuple):
    magnitudes: FloatArray
    onsets: FloatArray


class DrumBatch(NamedTuple):
    features: Tensor
    onsets: Tensor


def generate_batches(rng: Rng, renderer: Renderer) -> Iterator[DrumBatch]:
    backings = deque([render_backing(rng, renderer)], POOL_BACKING_COUNT)
    pool: deque[Example] = deque(maxlen=POOL_CLIP_COUNT)
    while True:
        if rng.random() < NEW_BACKING_PROBABILITY:
            backings.append(render_backing(rng, renderer))
        for _ in range(BATCH_NEW_CLIP_COUNT):
            pool.append(build_example(render_drum_clip(rng, renderer, choose_item(rng, backings))))
        yield collate_examples([cut_window(rng, choose_item(rng, pool)) for _ in range(BATCH_SIZE)])


def render_backing(rng: Rng, renderer: Renderer) -> Backing:
    excerpt = arrange_scenario(rng, renderer.bank, CLIP_SEC, choose_key(rng, BACKING_SCENARIO_WEIGHTS))
    pitched_parts = [part for part in excerpt.parts if part.instrument != "drums"]
    samples = renderer.render_parts(rng, CLIP_SEC, pitched_parts).mixture
    if rng.random() < REAL_PHRASE_PROBABILITY:
        phrase = render_phrase(rng, renderer.bank, [*GUITARS, *BASSES], len(samples)).part.samples
        samples = 0.7 * samples + rng.uniform(0.3, 0.8) * phrase
    drum_notes = next((part.notes for part in excerpt.parts if part.instrument == "drums"), None)
    return Backing(RenderedPart("backing", create_notes([]), samples), excerpt.grid, drum_notes)


def render_drum_clip(rng: Rng, renderer: Renderer, backing: Backing) -> RenderedClip:
    if rng.random() < (DRUMLESS_OTHER_PROBABILITY if backing.drum_notes is None else DRUMLESS_BAND_PROBABILITY):
        return mix_parts(rng, renderer.bank, [backing.part])
    drum_part = generate_drum_part(rng, renderer.bank, backing.grid, backing.drum_notes if rng.random() < 0.2 else None)
    parts = renderer.render_dry_parts(rng, CLIP_SEC, [drum_part])
    if rng.random() >= UNACCOMPANIED_PROBABILITY:
        parts.append(replace(backing.part, samples=MEDIAN_BACKING_GAIN * backing.part.samples))
    return mix_parts(rng, renderer.bank, parts)


def build_example(clip: RenderedClip) -> Example:
    magnitudes = compute_drum_magnitudes(clip.mixture)
    onsets = np.zeros((len(magnitudes), len(DrumClass)), np.float32)
    for part in clip.parts:
        if part.instrument == "drums":
            for drum_class, keys in GENERAL_MIDI_KEYS.items():
                for start_sec in part.notes["start_sec"][np.isin(part.notes["pitch"], keys)]:
                    mark_onset(onsets[:, drum_class], start_sec * DRUM_FRAME_RATE, ONSET_HALF_WIDTH_FRAMES)
    return Example(magnitudes, onsets)


def cut_window(rng: Rng, example: Example) -> Example:
    """Return `FRAME_COUNT` frames with another level and equalization, moved by up to one band."""
    start = rng.integers(len(example.magnitudes) - FRAME_COUNT)
    frames = slice(start, start + FRAME_COUNT)
    magnitudes = example.magnitudes[frames].take(np.arange(BAND_COUNT) + rng.integers(-1, 2), 1, mode="clip")
    gains_db = rng.uniform(-10, 5) + 3 * generate_curve(rng, BAND_COUNT, 6) + 1.5 * generate_curve(rng, BAND_COUNT, 30)
    return Example(magnitudes * (10 ** (gains_db[:, None] / 20)).astype(np.float32), example.onsets[frames])


def collate_examples(examples: list[Example]) -> DrumBatch:
    magnitudes, onsets = map(np.stack, zip(*examples, strict=True))
    return DrumBatch(torch.from_numpy(compress_magnitudes(magnitudes)), torch.from_numpy(onsets))
