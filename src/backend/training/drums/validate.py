"""The command that measures the engine's drum detection in band mixes with held-out kits."""

from collections import defaultdict
from itertools import cycle, islice
from pathlib import Path
from statistics import fmean

import click
import numpy as np

from scorelark.analysis.drums.classes import GENERAL_MIDI_KEYS, DrumClass
from scorelark.analysis.drums.decoding import decode_hits
from scorelark.analysis.drums.detection import compute_onset_probabilities, detect_drums
from scorelark.analysis.drums.features import compute_drum_magnitudes
from scorelark.analysis.parts.building import build_drum_parts
from training.data.bank import Split
from training.engine_input import convert_to_stereo
from training.options import EXISTING_DIRECTORY
from training.rendering.parts import create_notes
from training.rendering.randomness import Rng
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.scoring import OnsetScore

CLIP_SEC = 12
THRESHOLDS = (0.25, 0.3, 0.35, 0.4, 0.45, 0.5)


@click.command()
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.option("--clip-count", type=click.IntRange(1), default=120, show_default=True)
def validate_drums(data_directory: Path, clip_count: int) -> None:
    """Print the onset F1 of each drum class at several confidence thresholds, and how often a drum part is real."""
    rng, renderer = np.random.default_rng(0), Renderer(data_directory, Split.VALIDATION)
    print_class_scores(rng, renderer, clip_count)
    print_part_counts(rng, renderer, clip_count)


def print_class_scores(rng: Rng, renderer: Renderer, clip_count: int) -> None:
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


def print_part_counts(rng: Rng, renderer: Renderer, clip_count: int) -> None:
    parts_by_has_drums = defaultdict(list)
    for scenario in islice(cycle(Scenario), clip_count):
        clip = renderer.render_clip(rng, CLIP_SEC, scenario)
        has_drums = any(part.instrument == "drums" for part in clip.parts)
        parts_by_has_drums[has_drums].append(build_drum_parts(detect_drums(convert_to_stereo(clip.mixture))))
    for has_drums, results in parts_by_has_drums.items():
        confidences = [part.confidence for parts in results for part in parts]
        counts = f"clip_count={len(results)} drum_part_count={len(confidences)}"
        click.echo(f"has_drums={has_drums} {counts} mean_confidence={fmean(confidences or [0]):.2f}")


if __name__ == "__main__":
    validate_drums()
