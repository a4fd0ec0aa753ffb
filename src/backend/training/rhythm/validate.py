"""The command that scores the whole analysis on simulated transcriptions of held-out pieces.

The penalties and weights of the decoders are chosen with it.
"""

from collections import defaultdict
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from statistics import fmean

import click
import mir_eval
import numpy as np

from scorelark.analysis.harmony.labels import QUALITIES
from scorelark.analysis.rhythm.analysis import RhythmAnalysis, analyze_notes
from scorelark.analysis.rhythm.labels import OTHER_METER_INDEX, find_meter_index
from scorelark.analysis.rhythm.note_array import RealArray
from scorelark.domain.chord_symbols import QUALITY_INTERVALS, parse_chord_symbol
from scorelark.domain.pitch import get_pitch_class
from training.data.bank import Split
from training.options import EXISTING_DIRECTORY
from training.rhythm.corpus import draw_pieces
from training.rhythm.piece import UNLABELLED
from training.rhythm.simulation import Simulation, simulate_transcription

CLIP_DURATION_SEC = 36
CORPUS_WEIGHTS_BY_GROUP = {
    "classical": {"openscore_lieder": 0.7, "openscore_string_quartets": 0.3},
    "generated": {"generated": 1.0},
    "band": {"band_arrangements": 0.55, "game": 0.3, "groove_midi": 0.15},
}


@click.command()
@click.argument("data_directory", type=EXISTING_DIRECTORY)
@click.option("--clip-count", type=click.IntRange(1), default=80, show_default=True, help="Clips in each group.")
def validate_analysis(data_directory: Path, clip_count: int) -> None:
    """Print the mean scores of the bundled networks on the validation split of DATA_DIRECTORY."""
    for group, corpus_weights in CORPUS_WEIGHTS_BY_GROUP.items():
        scores = defaultdict(list)
        for simulation in islice(generate_simulations(data_directory, corpus_weights), clip_count):
            for metric, score in score_analysis(analyze_notes(simulation.notes), simulation).items():
                scores[metric].append(score)
        click.echo(f"group={group} " + " ".join(f"{metric}={fmean(values):.3f}" for metric, values in scores.items()))


def generate_simulations(data_directory: Path, corpus_weights: dict[str, float]) -> Iterator[Simulation]:
    rng = np.random.default_rng(0)
    for piece in draw_pieces(rng, data_directory, Split.VALIDATION, corpus_weights):
        simulation = simulate_transcription(rng, piece, duration_sec=CLIP_DURATION_SEC)
        if simulation and simulation.beats["meter"][0] != OTHER_METER_INDEX:
            yield simulation


def score_analysis(analysis: RhythmAnalysis, simulation: Simulation) -> dict[str, float]:
    grid, beats = analysis.beat_grid, simulation.beats
    expected_sec, actual_sec = simulation.beat_times_sec[:-1], np.array(grid.beat_times_sec)
    expected_downbeats_sec = expected_sec[beats["index_in_measure"] == 0]
    scores = {
        "beat_f1": score_times(expected_sec, actual_sec, simulation),
        "downbeat_f1": score_times(expected_downbeats_sec, actual_sec.take(grid.downbeat_indices), simulation),
        "meter_accuracy": fmean(beats["meter"] == find_meter_index(grid.time_signature)),
    }
    if simulation.notes["is_drum"].all():
        return scores
    if len(keys := beats["key"][beats["key"] != UNLABELLED]):
        scores["key_accuracy"] = fmean(
            keys == get_pitch_class(analysis.key.tonic) + 12 * (analysis.key.mode == "minor")
        )
    if triad_matches := list_triad_matches(analysis, simulation):
        scores["triad_accuracy"] = fmean(triad_matches)
    return scores


def score_times(expected_sec: RealArray, actual_sec: RealArray, simulation: Simulation) -> float:
    """Return the F-measure between the first and the last onset."""
    start_sec, end_sec = simulation.notes["start"][[0, -1]] + [-0.1, 0.1]
    expected_sec, actual_sec = (times[(times > start_sec) & (times < end_sec)] for times in (expected_sec, actual_sec))
    return float(mir_eval.beat.f_measure(expected_sec, actual_sec))


def list_triad_matches(analysis: RhythmAnalysis, simulation: Simulation) -> list[bool]:
    """Return whether the triad is right in the middle of each labelled beat."""
    chords = [None, *(parse_chord_symbol(chord.symbol) for chord in analysis.chords)]
    middles_sec = (simulation.beat_times_sec[:-1] + simulation.beat_times_sec[1:]) / 2
    chord_indices = np.searchsorted([chord.time_sec for chord in analysis.chords], middles_sec)
    matches = []
    for chord_index, label in zip(chord_indices, simulation.beats["chord"], strict=True):
        if label != UNLABELLED:
            expected = tuple((label + interval) % 12 for interval in QUALITY_INTERVALS[QUALITIES[label // 12]][:3])
            chord = chords[chord_index]
            matches.append(chord is not None and chord.pitch_classes[:3] == expected)
    return matches


if __name__ == "__main__":
    validate_analysis()
