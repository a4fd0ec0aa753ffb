"""The commands for the part network, the stem network and the music detector, on a tiny data directory."""

import numpy as np
import pytest
import soundfile
import torch

from scorelark.analysis.music_detection.detection import predict_music_probability
from scorelark.analysis.parts.evidence import predict_note_evidence
from scorelark.analysis.parts.note_table import build_note_table
from scorelark.analysis.spectrogram import compute_spectrogram
from scorelark.analysis.stems.masks import predict_group_masks
from scorelark.analysis.stems.transform import ANALYZED_BIN_COUNT
from scorelark.domain.performance import PerformedNote
from tests.training.commands import run_command
from training.classifier import fit_classifier, predict_probabilities
from training.data.bank import BAND
from training.music_detection.__main__ import main as music_detection_command
from training.parts.__main__ import main as parts_command
from training.parts.labelling import NO_PLAYER, label_notes
from training.rendering.parts import RenderedPart, create_notes
from training.stems.__main__ import main as stems_command
from training.stems.clips import Source, StemClip
from training.stems.examples import build_example
from training.stems.loss import compute_losses
from training.stems.model import StemModel

STEREO_NOISE = np.random.default_rng(0).normal(0, 0.1, (150_000, 2)).astype(np.float32)


def test_the_engine_runs_a_newly_trained_part_network(data_directory, weights_directory):
    example_directory, checkpoint_file = weights_directory / "examples", weights_directory / "parts.pt"
    notes = build_note_table([PerformedNote(60 + index, index, 0.5) for index in range(5)])
    (weights_directory / "parts.onnx").unlink()

    run_command(parts_command, "render", data_directory, example_directory, "--clip-count", 8)
    run_command(parts_command, "train", example_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(parts_command, "export", checkpoint_file, "--output-directory", weights_directory)

    evidence = predict_note_evidence(compute_spectrogram(STEREO_NOISE[:, 0]).log_magnitudes, notes)
    np.testing.assert_allclose(np.exp(evidence.log_probabilities).sum(axis=1), np.ones(len(notes)), atol=1e-4)


def test_the_engine_runs_a_newly_trained_stem_network(data_directory, weights_directory):
    checkpoint_file = weights_directory / "stems.pt"
    (weights_directory / "stems.onnx").unlink()

    run_command(stems_command, "train", data_directory, "--checkpoint-file", checkpoint_file, "--step-count", 2)
    run_command(stems_command, "export", checkpoint_file, "--output-directory", weights_directory)

    np.testing.assert_allclose(predict_group_masks(STEREO_NOISE, []).masks.sum(axis=1), 1, atol=2e-3)


def test_the_bass_mask_does_not_affect_the_loss_on_a_real_band():
    rng = np.random.default_rng(0)
    sources = [
        Source(name, rng.normal(size=(100, ANALYZED_BIN_COUNT)).astype(np.complex64)) for name in (BAND, "vocals")
    ]
    batch = [torch.from_numpy(values)[None] for values in build_example(rng, StemClip(sources, []))]

    losses = compute_losses(StemModel(), batch)

    assert losses["bass"].item() == pytest.approx(0, abs=1e-4)


def test_calibration_writes_both_confidence_networks(data_directory, tmp_path):
    run_command(parts_command, "calibrate", data_directory, "--clip-count", 2, "--output-directory", tmp_path)

    assert {file.name for file in tmp_path.iterdir()} == {"part_confidence.onnx", "singer_confidence.onnx"}


def test_a_newly_trained_music_detector_rejects_noise(data_directory, weights_directory):
    share_directory, example_file = weights_directory / "share", weights_directory / "examples.npz"
    for name in ("games/fillets-ng/sound/cave/nl/line.ogg", "scratch/Media/Sounds/Effects/Rattle.wav"):
        (share_directory / name).parent.mkdir(parents=True)
        soundfile.write(share_directory / name, STEREO_NOISE[:30_000], 22_050)
    (weights_directory / "music_detection.onnx").unlink()

    run_command(music_detection_command, "render", data_directory, share_directory, example_file, "--clip-count", 16)
    run_command(music_detection_command, "fit", example_file, example_file, "--output-directory", weights_directory)

    assert predict_music_probability(compute_spectrogram(STEREO_NOISE[:, 0]), [], []) < 0.5


def test_the_classifier_predicts_the_frequency_of_its_label():
    features = np.float32([[0], [1]]).repeat(100, axis=0)
    labels = np.concatenate([np.arange(100) < 20, np.arange(100) < 90])

    probabilities = predict_probabilities(fit_classifier(features, labels), features[[0, -1]])

    assert probabilities == pytest.approx([0.2, 0.9], abs=0.03)


@pytest.mark.parametrize(
    ("note", "expected_player", "expected_is_played"),
    [
        pytest.param(PerformedNote(48, 1.02, 1), 1, True, id="played"),
        pytest.param(PerformedNote(60, 1, 1), 1, False, id="overtone"),
        pytest.param(PerformedNote(77, 1.5, 0.5), 0, False, id="fragment"),
        pytest.param(PerformedNote(54, 1, 1), NO_PLAYER, False, id="unrelated"),
    ],
)
def test_a_detected_note_is_labelled_with_the_player_who_caused_it(note, expected_player, expected_is_played):
    parts = [RenderedPart("cello", create_notes([(1, 2, pitch, 80)]), np.zeros(0)) for pitch in (77, 48)]

    [player], [is_played] = label_notes(build_note_table([note]), parts)

    assert (player, is_played.any()) == (expected_player, expected_is_played)
