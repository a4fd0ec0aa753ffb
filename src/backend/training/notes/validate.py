"""The command that measures the engine's note detection on held-out sounds and pieces."""

from pathlib import Path

import click
import numpy as np

from scorelark.analysis.notes.decoding import decode_notes
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.spectrogram import compute_spectrogram
from training.data.bank import Split
from training.engine_input import resample_for_spectrogram
from training.options import EXISTING_DIRECTORY
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.scoring import OnsetScore

CLIP_SEC = 10
THRESHOLDS = (0.3, 0.35, 0.4, 0.45, 0.5, 0.55)


@click.command()
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.option("--clip-count", type=click.IntRange(1), default=20, show_default=True, help="Clips per scenario.")
def validate_notes(data_directory: Path, clip_count: int) -> None:
    """Print the onset F1 of each scenario at several confidence thresholds."""
    rng, renderer = np.random.default_rng(0), Renderer(data_directory, Split.VALIDATION)
    click.echo(f"{'threshold':12}" + "".join(f"{threshold:7.2f}" for threshold in THRESHOLDS))
    for scenario in (scenario for scenario in Scenario if scenario is not Scenario.DRUMS):
        scores = {threshold: OnsetScore() for threshold in THRESHOLDS}
        for _ in range(clip_count):
            clip = renderer.render_clip(rng, CLIP_SEC, scenario)
            spectrogram = compute_spectrogram(resample_for_spectrogram(clip.mixture))
            activations = detect_notes(spectrogram).activations
            expected = np.concatenate([part.notes for part in clip.parts if part.instrument != "drums"])
            for threshold, score in scores.items():
                score.add_notes(expected, decode_notes(activations, spectrogram, threshold))
        click.echo(f"{scenario:12}" + "".join(f"{score.f1:7.3f}" for score in scores.values()))


if __name__ == "__main__":
    validate_notes()
