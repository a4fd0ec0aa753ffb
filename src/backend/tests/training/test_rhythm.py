"""Data preparation, training and export of the beat and harmony networks, on generated pieces."""

import numpy as np
import pytest
import torch
from symusic import Note, Score, TextMeta, TimeSignature, Track

from scorelark.analysis.harmony.activations import compute_harmony_activations
from scorelark.analysis.harmony.features import PITCH_FEATURE_COUNT
from scorelark.analysis.harmony.labels import CHORD_COUNT, QUALITIES
from scorelark.analysis.harmony.rhythm_features import RHYTHM_FEATURE_COUNT
from scorelark.analysis.rhythm.activations import compute_beat_activations
from tests.training.commands import run_command
from training.data.bank import Split
from training.rhythm.composing.composer import compose_piece
from training.rhythm.corpus import get_corpus_file, save_pieces
from training.rhythm.export import export_model
from training.rhythm.harmony_model import HarmonyModel
from training.rhythm.midi_reading import convert_score_to_piece
from training.rhythm.recipes import RECIPES
from training.rhythm.train import train_model
from training.rhythm.validate import validate_analysis

TICKS_PER_QUARTER = 480
PIECE = compose_piece(np.random.default_rng(0))
MINOR_CADENCE = ((45, 60, 64), (50, 57, 65), (52, 56, 59), (45, 60, 64))


@pytest.fixture(scope="module")
def corpus_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("corpora")
    for corpus in RECIPES["beats"].corpus_weights:
        for split in Split:
            save_pieces([PIECE], get_corpus_file(directory, corpus, split))
    return directory


def build_six_eight_score(chords):
    """Return a score without sharps or flats that holds each chord for one measure."""
    score, track = Score(TICKS_PER_QUARTER), Track()
    measure_ticks = 3 * TICKS_PER_QUARTER
    for index, pitches in enumerate(chords):
        for pitch in pitches:
            track.notes.append(Note(index * measure_ticks, measure_ticks, pitch, 80))
    score.tracks.append(track)
    score.time_signatures.append(TimeSignature(0, 6, 8))
    return score


def train_and_export(network, corpus_directory, weights_directory):
    checkpoint_file = weights_directory / f"{network}.pt"
    run_command(train_model, network, corpus_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(export_model, network, checkpoint_file, "--output-directory", weights_directory)


def test_the_engine_runs_a_newly_trained_beat_network(corpus_directory, weights_directory):
    train_and_export("beats", corpus_directory, weights_directory)

    np.testing.assert_allclose(compute_beat_activations(PIECE.notes, time_scale=None).event.sum(axis=1), 1, rtol=1e-5)


def test_the_engine_runs_a_newly_trained_harmony_network(corpus_directory, weights_directory):
    train_and_export("harmony", corpus_directory, weights_directory)

    activations = compute_harmony_activations(PIECE.notes, PIECE.beats["period_sec"])

    assert activations.chord.shape == (len(PIECE.beats), CHORD_COUNT)


def test_validation_prints_the_scores_of_each_group(corpus_directory):
    assert "group=band beat_f1=" in run_command(validate_analysis, corpus_directory, "--clip-count", 1)


def test_transposing_the_input_transposes_the_chords():
    torch.manual_seed(0)
    model = HarmonyModel()
    pitch_features, rhythm_features = torch.rand(1, 9, 12, PITCH_FEATURE_COUNT), torch.rand(1, 9, RHYTHM_FEATURE_COUNT)

    original, transposed = (
        model(features, rhythm_features)["chord"].unflatten(2, (-1, 12))
        for features in (pitch_features, pitch_features.roll(5, 2))
    )

    torch.testing.assert_close(transposed, original.roll(5, 3), atol=1e-4, rtol=0)


def test_a_beat_of_six_eight_is_a_dotted_quarter():
    piece = convert_score_to_piece(build_six_eight_score(MINOR_CADENCE), is_classical=True)

    assert piece.beats["index_in_measure"][:4].tolist() == [0, 1, 0, 1]
    assert np.unique(piece.notes["start"]).tolist() == [0, 2, 4, 6]


def test_a_score_without_markers_is_labelled_from_its_notes():
    piece = convert_score_to_piece(build_six_eight_score(MINOR_CADENCE), is_classical=True)

    chords = [(chord % 12, QUALITIES[chord // 12]) for chord in piece.beats["chord"][:8:2]]
    assert chords == [(9, "m"), (2, "m"), (4, ""), (9, "m")]


def test_the_notes_decide_the_mode_of_a_key_signature():
    piece = convert_score_to_piece(build_six_eight_score(MINOR_CADENCE), is_classical=True)

    assert set(piece.beats["key"]) == {12 + 9}


def test_a_chord_marker_is_the_label():
    score = build_six_eight_score(MINOR_CADENCE)
    score.markers.append(TextMeta(0, "Bb:dominant/D"))

    assert convert_score_to_piece(score, is_classical=False).beats["chord"][0] == 12 * QUALITIES.index("7") + 10
