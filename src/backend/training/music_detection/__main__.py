"""`python -m training.music_detection render`, then `fit`."""

from pathlib import Path

import click
import numpy as np

from scorelark.analysis.inference import WEIGHTS_DIRECTORY
from scorelark.analysis.music_detection.detection import NETWORK_NAME
from training.classifier import describe_calibration, export_classifier, fit_classifier
from training.data.bank import Split
from training.data.sound_sources import find_sound_sources
from training.music_detection.examples import render_window_features
from training.options import EXISTING_DIRECTORY, EXISTING_FILE
from training.rendering.renderer import Renderer

HIDDEN_SIZE = 48
FEATURE_NOISE = 0.35


@click.group()
def main() -> None:
    """Train and export the music detector."""


@main.command("render")
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.argument("share_directory", type=EXISTING_DIRECTORY)
@click.argument("example_file", type=click.Path(dir_okay=False, path_type=Path))
@click.option("--clip-count", type=click.IntRange(2), required=True)
@click.option("--split", type=click.Choice(Split, case_sensitive=False), default=Split.TRAIN)
def render_example_file(
    data_directory: Path, share_directory: Path, example_file: Path, clip_count: int, split: Split
) -> None:
    """Write to EXAMPLE_FILE (.npz) music from DATA_DIRECTORY, and speech and effects from SHARE_DIRECTORY."""
    renderer, sources = Renderer(data_directory, split), find_sound_sources(share_directory, split)
    if not (sources.speakers and sources.effects):
        raise click.UsageError(f"share_directory={share_directory} has no speech or no effects for split={split}")
    features, labels = [], []
    for clip_index in range(clip_count):
        is_music = clip_index % 2 == 0
        for row in render_window_features(np.random.default_rng(clip_index), renderer, sources, is_music):
            features.append(row)
            labels.append(is_music)
    np.savez(example_file, features=features, labels=labels)


@main.command("fit")
@click.argument("example_file", type=EXISTING_FILE)
@click.argument("validation_file", type=EXISTING_FILE)
@click.option("--output-directory", type=EXISTING_DIRECTORY, default=WEIGHTS_DIRECTORY)
def fit_music_detector(example_file: Path, validation_file: Path, output_directory: Path) -> None:
    """Fit the detector to EXAMPLE_FILE, export it, and print its accuracy on VALIDATION_FILE."""
    with np.load(example_file) as examples, np.load(validation_file) as validation:
        classifier = fit_classifier(examples["features"], examples["labels"], HIDDEN_SIZE, FEATURE_NOISE)
        click.echo(describe_calibration(classifier, validation["features"], validation["labels"]))
    onnx_file = output_directory / f"{NETWORK_NAME}.onnx"
    export_classifier(classifier, onnx_file)


if __name__ == "__main__":
    main()
