"""The command that measures the engine's note detection on held-out sounds and pieces."""

from collections.abc import Sequence
from pathlib import Path

import click
import numpy as np
import soxr

from scorelark.analysis.notes.decoding import decode_notes
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.spectrogram import SPECTROGRAM_SAMPLE_RATE, compute_spectrogram
from scorelark.domain.performance import PerformedNote
from training.data.bank import RENDER_SAMPLE_RATE, Split
from training.rendering.mixing import RenderedClip
from training.rendering.parts import remove_overlaps
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.scoring import OnsetScore

CLIP_SEC = 10
THRESHOLDS = (0.3, 0.35, 0.4, 0.45, 0.5, 0.55)


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--clip-count", type=click.IntRange(1), default=20, show_default=True, help="Clips per scenario.")
def validate_notes(data_directory: Path, clip_count: int) -> None:
    """Print the onset F1 of each scenario at several confidence thresholds."""
    rng, renderer = np.random.default_rng(0), Renderer(data_directory, Split.VALIDATION)
    click.echo(f"{'threshold':12}" + "".join(f"{threshold:7.2f}" for threshold in THRESHOLDS))
    for scenario in (scenario for scenario in Scenario if scenario is not Scenario.DRUMS):
        scores = {threshold: OnsetScore() for threshold in THRESHOLDS}
        for _ in range(clip_count):
            clip = renderer.render_clip(rng, CLIP_SEC, scenario)
            spectrogram = compute_spectrogram(soxr.resample(clip.mixture, RENDER_SAMPLE_RATE, SPECTROGRAM_SAMPLE_RATE))
            activations = detect_notes(spectrogram).activations
            for threshold, score in scores.items():
                score_notes(score, clip, decode_notes(activations, spectrogram, threshold))
        click.echo(f"{scenario:12}" + "".join(f"{score.f1:7.3f}" for score in scores.values()))


def score_notes(score: OnsetScore, clip: RenderedClip, actual: Sequence[PerformedNote]) -> None:
    """Count a unison of several parts as one expected note."""
    pitched_notes = np.concatenate([part.notes for part in clip.parts if part.instrument != "drums"])
    expected = remove_overlaps(pitched_notes[pitched_notes["start_sec"] >= 0], is_monophonic=False)
    for pitch in {*expected["pitch"].tolist(), *(note.pitch_midi for note in actual)}:
        expected_times_sec = expected["start_sec"][expected["pitch"] == pitch].tolist()
        score.add_events(expected_times_sec, [note.start_sec for note in actual if note.pitch_midi == pitch])


if __name__ == "__main__":
    validate_notes()
