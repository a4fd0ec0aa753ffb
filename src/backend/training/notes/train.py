"""The command that trains the candidate and note networks together."""

from functools import partial
from pathlib import Path
from typing import Any

import click
import torch
from torch import Tensor
from torch.nn import functional

from scorelark.analysis.notes.activations import MIN_CANDIDATE_COUNT, MIN_CANDIDATE_PROBABILITY
from training.data.bank import Split
from training.loop import TrainingSettings, add_training_options, train_network
from training.notes.examples import NoteBatch, generate_batches
from training.notes.model import CANDIDATE_POOLED_FRAMES, NoteModel
from training.options import EXISTING_DIRECTORY
from training.rendering.renderer import Renderer

MAX_CANDIDATE_COUNT = 52
LOSS_WEIGHTS = {"candidates": 0.1, "onsets": 0.8, "sounding": 0.14, "key_down": 0.14, "pedal": 0.15}
TYPICAL_POLYPHONY = 4


def compute_losses(model: NoteModel, batch: NoteBatch) -> dict[str, Tensor]:
    sounding_targets = batch.note_targets[..., 1]
    candidate_logits = model.candidates(batch.features)
    pitch_indices = select_candidates(candidate_logits.detach())
    onsets, sounding, key_down, pedal = model.notes(batch.features, pitch_indices)
    targets = torch.take_along_dim(batch.note_targets, pitch_indices[:, None, :, None], dim=2)
    candidate_targets = functional.max_pool2d(sounding_targets, (CANDIDATE_POOLED_FRAMES, 1))
    # Without these weights, the many uncertain notes of dense mixes would outweigh solo recordings.
    weights = (TYPICAL_POLYPHONY / (1 + sounding_targets.sum(2).mean(1))).sqrt()
    losses = {
        "candidates": compute_frame_loss(candidate_logits, candidate_targets, weights),
        "onsets": compute_frame_loss(onsets, targets[..., 0], weights),
        "sounding": compute_frame_loss(sounding, targets[..., 1], weights),
        "key_down": compute_frame_loss(key_down, targets[..., 2], weights * batch.has_piano.clamp(min=0.1)),
        "pedal": compute_frame_loss(pedal[..., None], batch.pedal[..., None], batch.has_piano),
    }
    return {name: LOSS_WEIGHTS[name] * loss for name, loss in losses.items()}


def select_candidates(candidate_logits: Tensor) -> Tensor:
    """Return each example's most probable pitch indices: as many as pass the threshold in the average example.

    The labels play no part, so the note network sees the same kind of candidates as in inference.
    """
    probabilities = candidate_logits.amax(1).sigmoid()
    mean_count = (probabilities >= MIN_CANDIDATE_PROBABILITY).sum() / len(probabilities)
    return probabilities.topk(int(mean_count.ceil().clamp(MIN_CANDIDATE_COUNT, MAX_CANDIDATE_COUNT))).indices


def compute_frame_loss(logits: Tensor, targets: Tensor, example_weights: Tensor) -> Tensor:
    """Return the cross-entropy, summed over pitches and averaged over frames and examples."""
    losses = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return (example_weights * losses.sum(2).mean(1)).mean()


@click.command()
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_notes(data_directory: Path, **options: Any) -> None:
    """Train on audio rendered from DATA_DIRECTORY."""
    renderer = Renderer(data_directory, Split.TRAIN)
    train_network(
        NoteModel,
        partial(generate_batches, renderer=renderer),
        compute_losses,
        TrainingSettings(**options),
    )


if __name__ == "__main__":
    train_notes()
