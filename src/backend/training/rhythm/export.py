"""The command that exports the beat network or the harmony network to ONNX."""

from pathlib import Path

import click
import torch
from torch import nn

from training.checkpoints import load_weights
from training.export import verify_outputs
from training.rhythm.recipes import RECIPES

EXAMPLE_LENGTH, VERIFICATION_LENGTH = 37, 50


class UnbatchedModel(nn.Module):
    def __init__(self, model: nn.Module) -> None:
        super().__init__()
        self.model = model

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, ...]:
        return tuple(logits[0] for logits in self.model(features.unsqueeze(0)).values())


@click.command()
@click.argument("network", type=click.Choice(RECIPES))
@click.argument("checkpoint_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.argument("onnx_file", type=click.Path(dir_okay=False, path_type=Path))
def export_model(network: str, checkpoint_file: Path, onnx_file: Path) -> None:
    """Write NETWORK with the weights of CHECKPOINT_FILE to ONNX_FILE."""
    recipe = RECIPES[network]
    model = UnbatchedModel(recipe.build_model()).eval()
    load_weights(model.model, checkpoint_file)
    # The TorchDynamo exporter that `export_network` uses fixes the sequence length of an LSTM.
    torch.onnx.export(
        model,
        (torch.rand(EXAMPLE_LENGTH, *recipe.feature_shape),),
        onnx_file,
        input_names=["features"],
        output_names=list(recipe.loss_weights),
        dynamic_axes={name: {0: "time"} for name in ("features", *recipe.loss_weights)},
        dynamo=False,
    )
    verify_outputs(model, {"features": torch.rand(VERIFICATION_LENGTH, *recipe.feature_shape)}, onnx_file)


if __name__ == "__main__":
    export_model()
