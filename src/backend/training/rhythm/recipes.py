"""What differs between the training of the two networks."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional
from torch.utils.data import default_collate

from scorelark.analysis.harmony.features import PITCH_FEATURE_COUNT
from scorelark.analysis.harmony.rhythm_features import RHYTHM_FEATURE_COUNT
from scorelark.analysis.rhythm.features import FEATURE_COUNT
from scorelark.analysis.rhythm.labels import FRAMES_PER_STEP
from training.data.bank import Split
from training.rhythm.beat_model import BeatModel
from training.rhythm.corpus import draw_pieces
from training.rhythm.examples import Example, build_beat_example, build_harmony_example
from training.rhythm.harmony_model import HarmonyModel
from training.rhythm.piece import UNLABELLED, Piece

Batch = dict[str, torch.Tensor]


@dataclass(frozen=True)
class Recipe:
    build_model: Callable[[], nn.Module]
    build_example: Callable[[np.random.Generator, Piece], Example | None]
    input_shapes: dict[str, tuple[int, ...]]
    """The shape of each parameter of the model after the batch and time axes."""
    corpus_weights: dict[str, float]
    loss_weights: dict[str, float]
    """By output of the model, in the order of the ONNX file."""
    batch_size: int

    def generate_batches(self, rng: np.random.Generator, data_directory: Path, split: Split) -> Iterator[Batch]:
        pieces = draw_pieces(rng, data_directory, split, self.corpus_weights)
        examples = (example for piece in pieces if (example := self.build_example(rng, piece)))
        while True:
            yield default_collate(list(islice(examples, self.batch_size)))

    def compute_losses(self, model: nn.Module, batch: Batch) -> dict[str, torch.Tensor]:
        losses = {}
        for name, logits in model(*(batch[name] for name in self.input_shapes)).items():
            loss = functional.cross_entropy(logits.flatten(0, -2), batch[name].flatten(), ignore_index=UNLABELLED)
            losses[name] = self.loss_weights[name] * loss.nan_to_num()
        return losses


RECIPES = {
    "beats": Recipe(
        BeatModel,
        build_beat_example,
        input_shapes={"features": (FRAMES_PER_STEP * FEATURE_COUNT,)},
        corpus_weights={
            "generated": 0.27,
            "band_arrangements": 0.12,
            "game": 0.1,
            "groove_midi": 0.035,
            "lead_sheets": 0.005,
            "openscore_lieder": 0.34,
            "openscore_string_quartets": 0.105,
            "openscore_orchestra": 0.025,
        },
        loss_weights={"event": 3, "phase": 1, "tempo": 0.5, "position": 1, "timing": 0.2},
        batch_size=10,
    ),
    "harmony": Recipe(
        HarmonyModel,
        build_harmony_example,
        input_shapes={"pitch_features": (12, PITCH_FEATURE_COUNT), "rhythm_features": (RHYTHM_FEATURE_COUNT,)},
        corpus_weights={
            "generated": 0.32,
            "band_arrangements": 0.11,
            "game": 0.08,
            "groove_midi": 0.025,
            "lead_sheets": 0.015,
            "openscore_lieder": 0.31,
            "openscore_string_quartets": 0.115,
            "openscore_orchestra": 0.025,
        },
        loss_weights={"chord": 1, "key": 0.4, "position": 1, "fit": 1.5},
        batch_size=16,
    ),
}
