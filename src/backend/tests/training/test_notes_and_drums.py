"""The training, export and validation commands, on a tiny data directory."""

import numpy as np
import pytest

from scorelark.analysis.drums.classes import DrumClass
from scorelark.analysis.drums.detection import compute_onset_probabilities
from scorelark.analysis.drums.features import compute_drum_magnitudes
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.spectrogram import PITCH_COUNT, compute_spectrogram
from tests.training.commands import run_command
from training.drums.export import export_drums
from training.drums.train import train_drums
from training.drums.validate import validate_drums
from training.notes.export import export_notes
from training.notes.train import train_notes
from training.notes.validate import validate_notes

NOISE = np.random.default_rng(0).standard_normal(200_000, np.float32)


def test_the_engine_runs_a_newly_trained_note_network(data_directory, weights_directory):
    checkpoint_file = weights_directory / "notes.pt"
    spectrogram = compute_spectrogram(NOISE)

    run_command(train_notes, data_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(export_notes, checkpoint_file, "--output-directory", weights_directory)

    assert detect_notes(spectrogram).activations.onsets.shape == (len(spectrogram.log_magnitudes), PITCH_COUNT)


def test_the_engine_runs_a_newly_trained_drum_network(data_directory, weights_directory):
    checkpoint_file = weights_directory / "drums.pt"
    magnitudes = compute_drum_magnitudes(NOISE)

    run_command(train_drums, data_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(export_drums, checkpoint_file, "--output-directory", weights_directory)

    assert compute_onset_probabilities(magnitudes).shape == (len(magnitudes), len(DrumClass))


@pytest.mark.parametrize(("command", "row_name"), [(validate_notes, "chamber"), (validate_drums, "open_hi_hat")])
def test_validation_prints_a_table(data_directory, command, row_name):
    assert row_name in run_command(command, data_directory, "--clip-count", 1)
