"""The command that exports the candidate and note networks."""

from pathlib import Path

import click
import torch
from torch import Tensor, nn

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from scorelark.analysis.spectrogram import BIN_COUNT, FFT_SIZES
from training.checkpoints import load_weights
from training.export import export_network
from training.notes.model import CandidateNetwork, NoteModel, NoteNetwork
from training.options import EXISTING_FILE


class CandidateProbabilities(nn.Module):
    """Each pitch's greatest probability of sounding in one window."""

    def __init__(self, network: CandidateNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, features: Tensor) -> Tensor:
        return torch.sigmoid(self.network(features[None])[0].amax(0))


class NoteProbabilities(nn.Module):
    """The fields of `NoteActivations` for one window and its candidate pitches."""

    def __init__(self, network: NoteNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, features: Tensor, pitch_indices: Tensor) -> tuple[Tensor, ...]:
        return tuple(logits[0].sigmoid() for logits in self.network(features[None], pitch_indices[None]))


@click.command()
@click.argument("checkpoint_file", type=EXISTING_FILE)
@click.option("--output-directory", type=click.Path(file_okay=False, path_type=Path), default=WEIGHTS_DIRECTORY)
def export_notes(checkpoint_file: Path, output_directory: Path) -> None:
    """Write the candidate and note networks of CHECKPOINT_FILE, by default over the engine's."""
    model = NoteModel()
    load_weights(model, checkpoint_file)
    features = torch.rand(50, BIN_COUNT, len(FFT_SIZES))
    export_network(
        CandidateProbabilities(model.candidates),
        {"features": features},
        ["probabilities"],
        {"features": {0: "frame"}},
        output_directory / "note_candidates.onnx",
    )
    export_network(
        NoteProbabilities(model.notes),
        {"features": features, "pitch_indices": torch.arange(20, 31)},
        ["onsets", "sounding", "key_down", "pedal"],
        {"features": {0: "frame"}, "pitch_indices": {0: "pitch"}},
        output_directory / "notes.onnx",
    )


if __name__ == "__main__":
    export_notes()
