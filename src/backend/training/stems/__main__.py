"""`python -m training.stems train` and `python -m training.stems export`."""

from functools import partial
from pathlib import Path
from typing import Any

import click
import torch

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from scorelark.analysis.stems.features import CHANNEL_COUNT
from scorelark.analysis.stems.masks import NETWORK_NAME
from scorelark.analysis.stems.transform import BAND_COUNT
from training.checkpoints import load_weights
from training.data.bank import Split
from training.export import export_network
from training.loop import TrainingSettings, add_training_options, train_network
from training.options import EXISTING_DIRECTORY, EXISTING_FILE
from training.rendering.renderer import Renderer
from training.stems.examples import FRAME_COUNT, generate_batches
from training.stems.loss import compute_losses
from training.stems.model import StemInference, StemModel


@click.group()
def main() -> None:
    """Train and export the stem network."""


@main.command("train")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_stem_network(data_directory: Path, **settings: Any) -> None:
    """Train on clips that are rendered from DATA_DIRECTORY."""
    renderer = Renderer(data_directory, Split.TRAIN)
    train_network(StemModel, partial(generate_batches, renderer=renderer), compute_losses, TrainingSettings(**settings))


@main.command("export")
@click.argument("checkpoint_file", type=EXISTING_FILE)
@click.option("--output-directory", type=EXISTING_DIRECTORY, default=WEIGHTS_DIRECTORY)
def export_stem_network(checkpoint_file: Path, output_directory: Path) -> None:
    """Export CHECKPOINT_FILE, by default as the engine's network."""
    model = StemModel()
    load_weights(model, checkpoint_file)
    inputs = {"features": torch.rand(CHANNEL_COUNT, FRAME_COUNT, BAND_COUNT)}
    onnx_file = output_directory / f"{NETWORK_NAME}.onnx"
    export_network(StemInference(model), inputs, ["masks"], {"features": {1: "frame"}}, onnx_file)


if __name__ == "__main__":
    main()
