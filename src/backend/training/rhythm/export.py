"""The command that exports the beat network or the harmony network to ONNX."""

from pathlib import Path

import click
import torch
from torch import nn

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from training.checkpoints import load_weights
from training.export import verify_outputs
from training.options import EXISTING_FILE
from training.rhythm.recipes import RECIPES

EXAMPLE_LENGTH, VERIFICATION_LENGTH = 37, 50


class UnbatchedModel(nn.Module):
    def __init__(self, model: nn.Module) -> None:
        super().__init__()
        self.model = model

    def forward(self, *inputs: torch.Tensor) -> tuple[torch.Tensor, ...]:
        return tuple(logits[0] for logits in self.model(*(features.unsqueeze(0) for features in inputs)).values())


@click.command()
@click.argument("network", type=click.Choice(RECIPES))
@click.argument("checkpoint_file", type=EXISTING_FILE)
@click.option("--output-directory", type=click.Path(file_okay=False, path_type=Path), default=WEIGHTS_DIRECTORY)
def export_model(network: str, checkpoint_file: Path, output_directory: Path) -> None:
    """Write CHECKPOINT_FILE as NETWORK.onnx, by default over the engine's."""
    onnx_file = output_directory / f"{network}.onnx"
    recipe = RECIPES[network]
    model = UnbatchedModel(recipe.build_model()).eval()
    load_weights(model.model, checkpoint_file)
    # The TorchDynamo exporter that `export_network` uses fixes the sequence length of an LSTM.
    torch.onnx.export(
        model,
        tuple(torch.rand(EXAMPLE_LENGTH, *shape) for shape in recipe.input_shapes.values()),
        onnx_file,
        input_names=list(recipe.input_shapes),
        output_names=list(recipe.loss_weights),
        dynamic_axes={name: {0: "time"} for name in (*recipe.input_shapes, *recipe.loss_weights)},
        dynamo=False,
    )
    inputs = {name: torch.rand(VERIFICATION_LENGTH, *shape) for name, shape in recipe.input_shapes.items()}
    verify_outputs(model, inputs, onnx_file)


if __name__ == "__main__":
    export_model()
