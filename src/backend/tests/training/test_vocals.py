"""The labelled singing, and the commands for the vocal network."""

import numpy as np
from scipy import signal

from scorelark.analysis.vocals.activations import compute_vocal_activations
from scorelark.analysis.vocals.contour import track_pitch
from tests.training.commands import run_command
from training.data.bank import RENDER_SAMPLE_RATE
from training.data.pjs import align_notes
from training.data.sung_speech import convert_speech_to_song, measure_sung_fraction
from training.vocals.__main__ import main as vocals_command

TIMES_SEC = np.arange(4 * RENDER_SAMPLE_RATE) / RENDER_SAMPLE_RATE


def synthesize_speech(syllables_per_sec):
    envelope = np.sin(np.pi * syllables_per_sec * TIMES_SEC) ** 2
    return np.float32(envelope * signal.sawtooth(2 * np.pi * 125 * TIMES_SEC))


def test_sung_speech_sounds_at_its_labelled_pitches():
    audio, notes = convert_speech_to_song(np.random.default_rng(0), synthesize_speech(4))

    assert measure_sung_fraction(audio, notes) >= 0.9


def test_speech_with_few_vowels_gives_no_song():
    assert convert_speech_to_song(np.random.default_rng(0), synthesize_speech(1)) is None


def test_a_written_note_takes_the_times_of_its_vowel():
    notes = align_notes([(1, 2, 60), (2, 3, 62)], [(0.95, 1.9), (2.05, 2.8)])

    np.testing.assert_allclose(notes, [(0.95, 1.9, 60), (2.05, 2.8, 62)])


def test_a_melisma_divides_its_vowel_at_the_written_time():
    notes = align_notes([(1, 2, 60), (2, 3, 62)], [(0.95, 2.8)])

    np.testing.assert_allclose(notes, [(0.95, 2, 60), (2, 2.8, 62)])


def test_the_engine_runs_a_newly_trained_vocal_network(data_directory, weights_directory):
    checkpoint_file = weights_directory / "vocals.pt"
    (weights_directory / "vocals.onnx").unlink()

    run_command(vocals_command, "train", data_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(vocals_command, "export", checkpoint_file, "--output-directory", weights_directory)

    samples = synthesize_speech(4)
    contour = track_pitch(samples)
    assert compute_vocal_activations(samples, contour).onsets.shape == contour.timestamps.shape


def test_validation_prints_the_score(data_directory):
    assert "network_f1=" in run_command(vocals_command, "validate", data_directory, "--clip-count", 1)
