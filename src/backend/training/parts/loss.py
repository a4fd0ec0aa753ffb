"""Batches of examples, and the losses of the part network's three outputs."""

from collections.abc import Iterator, Sequence

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy

from training.parts.examples import EXAMPLE_DTYPE, Example
from training.parts.model import PartModel
from training.rendering.randomness import Rng

BATCH_NOTE_COUNT = 1100
MAX_BATCH_SIZE = 48
LENGTH_BUCKET_FRACTION = 0.06
FEATURE_OFFSET_DEVIATION = 0.15
"""An offset that all notes of an example share keeps the network from recognizing a sample library."""
LABEL_SMOOTHING = 0.05
AFFINITY_LOSS_WEIGHT = 3
VALIDITY_LOSS_WEIGHT = 1.5
TIME_SCALE_DEVIATION = 0.1

Batch = dict[str, Tensor]


def generate_batches(rng: Rng, examples: Sequence[Example]) -> Iterator[Batch]:
    """Yield zero-padded batches of examples with similar lengths."""
    examples = sorted(examples, key=len)
    while True:
        position = rng.random() ** 0.7
        batch_size = min(MAX_BATCH_SIZE, BATCH_NOTE_COUNT // len(examples[int(position * len(examples))]))
        positions = 1 - np.abs(1 - np.abs(position + LENGTH_BUCKET_FRACTION * rng.uniform(-1, 1, batch_size)))
        members = [examples[index] for index in (positions * (len(examples) - 1)).astype(int)]
        rows = np.zeros((batch_size, max(map(len, members))), EXAMPLE_DTYPE)
        for row, example in zip(rows, members, strict=True):
            row[: len(example)] = example
        yield {name: torch.from_numpy(rows[name].copy()) for name in EXAMPLE_DTYPE.names or ()}


def vary_tempo(notes: Tensor) -> Tensor:
    time_scales = torch.exp(TIME_SCALE_DEVIATION * torch.randn(len(notes), 1, 1))
    return torch.cat([time_scales * notes[..., :2], notes[..., 2:]], dim=2)


def compute_losses(model: PartModel, batch: Batch) -> dict[str, Tensor]:
    features, player_bits = batch["features"].float(), batch["player_bits"]
    features += FEATURE_OFFSET_DEVIATION * torch.randn_like(features[:, :1])
    instrument_logits, validity_logits, affinities = model(features, vary_tempo(batch["notes"]))
    is_note = batch["notes"][..., 2] > 0
    has_player = player_bits > 0
    is_same_player = (player_bits[:, None] & player_bits[:, :, None]) > 0
    # A piano has many more notes than the melody that it accompanies, but is no more important.
    note_weights = has_player * is_same_player.sum(dim=2).clamp(min=4) ** -0.5
    pair_weights = note_weights[:, None] * note_weights[:, :, None]
    pair_weights /= note_weights.sum(dim=1).clamp(min=1)[:, None, None]
    instrument_losses = cross_entropy(
        instrument_logits.flatten(0, 1),
        batch["instrument"].flatten().clamp(min=0),
        reduction="none",
        label_smoothing=LABEL_SMOOTHING,
    )
    affinity_loss = binary_cross_entropy_with_logits(affinities, is_same_player.float(), pair_weights, reduction="sum")
    validity_loss = binary_cross_entropy_with_logits(validity_logits[is_note], batch["is_played"][is_note].float())
    return {
        "instrument": instrument_losses @ note_weights.flatten() / note_weights.sum(),
        "affinity": AFFINITY_LOSS_WEIGHT * affinity_loss / pair_weights.sum(),
        "validity": VALIDITY_LOSS_WEIGHT * validity_loss,
    }
