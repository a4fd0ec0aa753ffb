"""`python -m training.parts render`, then `train`, `export` and `calibrate`."""

from collections.abc import Sequence
from functools import partial
from pathlib import Path
from typing import Any

import click
import numpy as np
import torch

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from scorelark.analysis.parts import confidence, evidence
from scorelark.analysis.parts.features import FEATURE_COUNT
from scorelark.analysis.vocals import singer
from training.checkpoints import load_weights
from training.classifier import describe_calibration, export_classifier, fit_classifier
from training.data.bank import BAND, Split
from training.engine_input import convert_to_stereo
from training.export import export_network
from training.loop import TrainingSettings, add_training_options, train_network
from training.options import EXISTING_DIRECTORY, EXISTING_FILE
from training.parts import calibration
from training.parts.clips import create_renderer
from training.parts.examples import read_examples, render_examples, write_examples
from training.parts.loss import compute_losses, generate_batches
from training.parts.model import PartInference, PartModel

CLIPS_PER_FILE = 250
EXPORT_NOTE_COUNT = 21


@click.group()
def main() -> None:
    """Train, export and calibrate the part network."""


@main.command("render")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.argument("example_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option("--clip-count", type=click.IntRange(1), required=True)
@click.option("--seed", default=0, show_default=True)
def render_example_files(data_directory: Path, example_directory: Path, clip_count: int, seed: int) -> None:
    """Render clips from DATA_DIRECTORY to examples in EXAMPLE_DIRECTORY. Existing files are kept."""
    example_directory.mkdir(parents=True, exist_ok=True)
    renderer = create_renderer(data_directory, Split.TRAIN)
    for first_clip in range(0, clip_count, CLIPS_PER_FILE):
        example_file = example_directory / f"{seed}_{first_clip}.npz"
        if not example_file.exists():
            rng = np.random.default_rng([seed, first_clip])
            clip_indices = range(first_clip, min(clip_count, first_clip + CLIPS_PER_FILE))
            write_examples([example for _ in clip_indices for example in render_examples(rng, renderer)], example_file)
            click.echo(f"clip_count={clip_indices.stop}")


@main.command("train")
@click.argument("example_directory", type=EXISTING_DIRECTORY)
@add_training_options
def train_part_network(example_directory: Path, **settings: Any) -> None:
    """Train on the examples in EXAMPLE_DIRECTORY."""
    examples = read_examples(example_directory)
    train_network(PartModel, partial(generate_batches, examples=examples), compute_losses, TrainingSettings(**settings))


@main.command("export")
@click.argument("checkpoint_files", type=EXISTING_FILE, nargs=-1, required=True)
@click.option("--output-directory", type=EXISTING_DIRECTORY, default=WEIGHTS_DIRECTORY)
def export_part_network(checkpoint_files: Sequence[Path], output_directory: Path) -> None:
    """Export the ensemble of CHECKPOINT_FILES, by default as the engine's network."""
    models = [PartModel() for _ in checkpoint_files]
    for model, checkpoint_file in zip(models, checkpoint_files, strict=True):
        load_weights(model, checkpoint_file)
    notes = torch.rand(EXPORT_NOTE_COUNT, 3) + torch.tensor([0, 1, 60])
    inputs = {"features": torch.rand(EXPORT_NOTE_COUNT, FEATURE_COUNT), "notes": notes}
    output_names = ["log_probabilities", "validity_logits", "affinities"]
    onnx_file = output_directory / f"{evidence.NETWORK_NAME}.onnx"
    export_network(PartInference(models), inputs, output_names, {name: {0: "note"} for name in inputs}, onnx_file)


@main.command("calibrate")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.option("--clip-count", type=click.IntRange(1), required=True)
@click.option("--output-directory", type=EXISTING_DIRECTORY, default=WEIGHTS_DIRECTORY)
def calibrate_confidences(data_directory: Path, clip_count: int, output_directory: Path) -> None:
    """Fit the confidence of parts and singers to the engine's networks, on held-out audio from DATA_DIRECTORY."""
    renderer = create_renderer(data_directory, Split.VALIDATION)
    cluster_examples: list[calibration.LabelledFeatures] = []
    singer_examples: list[calibration.LabelledFeatures] = []
    for clip_index in range(clip_count):
        clip = calibration.render_calibration_clip(np.random.default_rng(clip_index), renderer)
        if note_evidence := calibration.predict_clip_evidence(clip):
            if all(part.instrument != BAND for part in clip.parts):
                cluster_examples += calibration.collect_cluster_examples(note_evidence, clip.parts)
            singer_examples.append(
                calibration.build_singer_example(convert_to_stereo(clip.mixture), note_evidence, clip.parts)
            )
    export_regression(cluster_examples, output_directory / f"{confidence.NETWORK_NAME}.onnx")
    export_regression(singer_examples, output_directory / f"{singer.NETWORK_NAME}.onnx")


def export_regression(examples: Sequence[calibration.LabelledFeatures], onnx_file: Path) -> None:
    features, labels = map(np.array, zip(*examples, strict=True))
    classifier = fit_classifier(features, labels, feature_noise=calibration.FEATURE_NOISE)
    export_classifier(classifier, onnx_file)
    click.echo(f"{onnx_file.stem}: {describe_calibration(classifier, features, labels)}")


if __name__ == "__main__":
    main()
