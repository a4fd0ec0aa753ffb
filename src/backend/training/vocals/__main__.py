"""`python -m training.vocals train`, then `export` and `validate`."""

from functools import partial
from pathlib import Path
from typing import Any

import click
import numpy as np
import torch

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from scorelark.analysis.vocals.activations import NETWORK_NAME, compute_vocal_activations
from scorelark.analysis.vocals.contour import track_pitch
from scorelark.analysis.vocals.features import FEATURE_COUNT
from scorelark.analysis.vocals.segmentation import segment_solo, segment_stem
from training.checkpoints import load_weights
from training.data import pjs, sung_speech
from training.data.bank import Split
from training.export import export_network
from training.loop import TrainingSettings, add_training_options, train_network
from training.options import EXISTING_DIRECTORY, EXISTING_FILE
from training.rendering.renderer import Renderer
from training.scoring import OnsetScore
from training.vocals.clips import render_vocal_clip
from training.vocals.examples import FRAME_COUNT, compute_losses, generate_batches
from training.vocals.model import OUTPUT_NAMES, VocalNetwork, VocalProbabilities

LABELLED_SOURCES = (pjs.SOURCE, sung_speech.SOURCE)
"""The other singing is model-labelled."""


@click.group()
def main() -> None:
    """Train, export and validate the vocal network."""


def create_renderer(data_directory: Path, split: Split) -> Renderer:
    renderer = Renderer(data_directory, split)
    renderer.bank.singing = [recording for recording in renderer.bank.singing if recording.source in LABELLED_SOURCES]
    return renderer


@main.command("train")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_vocal_network(data_directory: Path, **settings: Any) -> None:
    """Train on singing that is rendered from DATA_DIRECTORY."""
    renderer = create_renderer(data_directory, Split.TRAIN)
    train_network(
        VocalNetwork, partial(generate_batches, renderer=renderer), compute_losses, TrainingSettings(**settings)
    )


@main.command("export")
@click.argument("checkpoint_file", type=EXISTING_FILE)
@click.option("--output-directory", type=EXISTING_DIRECTORY, default=WEIGHTS_DIRECTORY)
def export_vocal_network(checkpoint_file: Path, output_directory: Path) -> None:
    """Export CHECKPOINT_FILE, by default as the engine's network."""
    network = VocalNetwork()
    load_weights(network, checkpoint_file)
    inputs = {"features": torch.rand(FRAME_COUNT, FEATURE_COUNT)}
    onnx_file = output_directory / f"{NETWORK_NAME}.onnx"
    export_network(VocalProbabilities(network), inputs, OUTPUT_NAMES, {"features": {0: "frame"}}, onnx_file)


@main.command("validate")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.option("--clip-count", type=click.IntRange(1), default=100, show_default=True)
def validate_vocal_network(data_directory: Path, clip_count: int) -> None:
    """Print the engine's onset F1 on held-out singing, with the network and without it."""
    rng, renderer = np.random.default_rng(0), create_renderer(data_directory, Split.VALIDATION)
    network_score, contour_score = OnsetScore(), OnsetScore()
    for _ in range(clip_count):
        voice = render_vocal_clip(rng, renderer)
        contour = track_pitch(voice.samples)
        activations = compute_vocal_activations(voice.samples, contour)
        network_score.add_notes(voice.notes, segment_stem(contour, activations, 0))
        contour_score.add_notes(voice.notes, segment_solo(contour))
    click.echo(f"network_f1={network_score.f1:.3f} contour_f1={contour_score.f1:.3f}")


if __name__ == "__main__":
    main()
