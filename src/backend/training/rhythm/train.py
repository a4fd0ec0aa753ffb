"""The command that trains the beat network or the harmony network."""

from pathlib import Path
from typing import Any

import click
import numpy as np

from training.data.bank import Split
from training.loop import TrainingSettings, add_training_options, train_network
from training.rhythm.recipes import RECIPES


@click.command()
@click.argument("network", type=click.Choice(RECIPES))
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@add_training_options
def train_model(network: str, data_directory: Path, **settings: Any) -> None:
    """Train NETWORK on the corpora that `training.rhythm.prepare` wrote to DATA_DIRECTORY."""
    recipe = RECIPES[network]
    # The generator has no fixed seed, so that a resumed run sees new examples.
    batches = recipe.generate_batches(np.random.default_rng(), data_directory, Split.TRAIN)
    train_network(recipe.build_model(), batches, recipe.compute_losses, TrainingSettings(**settings))


if __name__ == "__main__":
    train_model()
