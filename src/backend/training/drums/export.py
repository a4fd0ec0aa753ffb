"""The command that exports the drum network."""

from pathlib import Path

import click
import torch
from torch import Tensor, nn

from scorelark.analysis.drums.features import BAND_COUNT, CHANNEL_COUNT
from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from training.checkpoints import load_weights
from training.drums.model import DrumNetwork
from training.export import export_network
from training.options import EXISTING_FILE


class DrumProbabilities(nn.Module):
    """Onset probabilities of shape (frame, class) for one window."""

    def __init__(self, network: DrumNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, features: Tensor) -> Tensor:
        return torch.sigmoid(self.network(features[None])[0])


@click.command()
@click.argument("checkpoint_file", type=EXISTING_FILE)
@click.option("--output-directory", type=click.Path(file_okay=False, path_type=Path), default=WEIGHTS_DIRECTORY)
def export_drums(checkpoint_file: Path, output_directory: Path) -> None:
    """Write drums.onnx, by default over the engine's."""
    network = DrumNetwork()
    load_weights(network, checkpoint_file)
    export_network(
        DrumProbabilities(network),
        {"features": torch.rand(100, BAND_COUNT, CHANNEL_COUNT)},
        ["onsets"],
        {"features": {0: "frame"}},
        output_directory / "drums.onnx",
    )


if __name__ == "__main__":
    export_drums()
