"""The command that trains the drum network."""

from functools import partial
from pathlib import Path
from typing import Any

import click
from torch import Tensor
from torch.nn import functional

from scorelark.analysis.drums.classes import DrumClass
from training.data.bank import Split
from training.drums.examples import DrumBatch, generate_batches
from training.drums.model import DrumNetwork
from training.loop import TrainingSettings, add_training_options, train_network
from training.options import EXISTING_DIRECTORY
from training.rendering.renderer import Renderer

CLASS_WEIGHTS = {
    DrumClass.KICK: 1.5,
    DrumClass.SNARE: 1.5,
    DrumClass.CLOSED_HI_HAT: 1.5,
    DrumClass.OPEN_HI_HAT: 2,
    DrumClass.TOM: 2.5,
    DrumClass.RIDE: 2,
    DrumClass.CRASH: 4,
}


def compute_losses(model: DrumNetwork, batch: DrumBatch) -> dict[str, Tensor]:
    losses = functional.binary_cross_entropy_with_logits(model(batch.features), batch.onsets, reduction="none").mean(
        (0, 1)
    )
    return {drum_class.name.lower(): weight * losses[drum_class] for drum_class, weight in CLASS_WEIGHTS.items()}


@click.command()
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_drums(data_directory: Path, **options: Any) -> None:
    """Train on audio rendered from DATA_DIRECTORY."""
    renderer = Renderer(data_directory, Split.TRAIN)
    train_network(
        DrumNetwork, partial(generate_batches, renderer=renderer), compute_losses, TrainingSettings(**options)
    )


if __name__ == "__main__":
    train_drums()
