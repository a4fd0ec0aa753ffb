"""The command that trains the beat network or the harmony network."""

from functools import partial
from pathlib import Path
from typing import Any

import click

from training.data.bank import Split
from training.loop import TrainingSettings, add_training_options, train_network
from training.options import EXISTING_DIRECTORY
from training.rhythm.recipes import RECIPES


@click.command()
@click.argument("network", type=click.Choice(RECIPES))
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_model(network: str, data_directory: Path, **settings: Any) -> None:
    """Train NETWORK on the corpora that `training.rhythm.prepare` wrote to DATA_DIRECTORY."""
    recipe = RECIPES[network]
    generate_batches = partial(recipe.generate_batches, data_directory=data_directory, split=Split.TRAIN)
    train_network(recipe.build_model, generate_batches, recipe.compute_losses, TrainingSettings(**settings))


if __name__ == "__main__":
    train_model()
