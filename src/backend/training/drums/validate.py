"""The command that measures the engine's drum detection in band mixes with held-out kits."""

from collections import defaultdict
from pathlib import Path

import click
import numpy as np

from scorelark.analysis.drums.classes import GENERAL_MIDI_KEYS, DrumClass
from scorelark.analysis.drums.decoding import decode_hits
from scorelark.analysis.drums.detection import compute_onset_probabilities
from scorelark.analysis.drums.features import compute_drum_magnitudes
from training.data.bank import Split
from training.rendering.parts import create_notes
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.scoring import OnsetScore

CLIP_SEC = 12
THRESHOLDS = (0.25, 0.3, 0.35, 0.4, 0.45, 0.5)


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--clip-count", type=click.IntRange(1), default=120, show_default=True)
def validate_drums(data_directory: Path, clip_count: int) -> None:
    """Print the onset F1 of each drum class at several confidence thresholds."""
    rng, renderer = np.random.default_rng(0), Renderer(data_directory, Split.VALIDATION)
    scores: dict[tuple[DrumClass, float], OnsetScore] = defaultdict(OnsetScore)
    for _ in range(clip_count):
        clip = renderer.render_clip(rng, CLIP_SEC, Scenario.BAND)
        expected = next((part.notes for part in clip.parts if part.instrument == "drums"), create_notes([]))
        magnitudes = compute_drum_magnitudes(clip.mixture)
        probabilities = compute_onset_probabilities(magnitudes)
        for threshold in THRESHOLDS:
            hits = decode_hits(probabilities, magnitudes, threshold)
            for drum_class, keys in GENERAL_MIDI_KEYS.items():
                expected_times_sec = expected["start_sec"][np.isin(expected["pitch"], keys)].tolist()
                actual_times_sec = [hit.start_sec for hit in hits if hit.pitch_midi in keys]
                scores[drum_class, threshold].add_events(expected_times_sec, actual_times_sec)
    click.echo(f"{'threshold':14}" + "".join(f"{threshold:7.2f}" for threshold in THRESHOLDS))
    for drum_class in DrumClass:
        figures = "".join(f"{scores[drum_class, threshold].f1:7.3f}" for threshold in THRESHOLDS)
        click.echo(f"{drum_class.name.lower():14}{figures}")


if __name__ == "__main__":
    validate_drums()
