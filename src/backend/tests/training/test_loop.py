from itertools import repeat

import click
import pytest
import torch

from training import loop
from training.checkpoints import read_checkpoint, write_checkpoint
from training.loop import TrainingSettings, train_network

IDENTITY = torch.eye(4)


def compute_losses(model, batch):
    return {"error": (model(batch) - batch).square().mean()}


def generate_random_batches(rng):
    while True:
        yield torch.from_numpy(rng.standard_normal((8, 4), "float32"))


def generate_five_batches_then_interrupt(_rng):
    yield from repeat(IDENTITY, 5)
    raise KeyboardInterrupt


def train_weights(generate_batches, settings):
    train_network(lambda: torch.nn.Linear(4, 4), generate_batches, compute_losses, settings)
    return read_checkpoint(settings.checkpoint_file)["model"]["weight"]


def test_training_minimizes_the_loss(tmp_path):
    weights = train_weights(generate_random_batches, TrainingSettings(tmp_path / "model.pt", 300, 0.02))

    torch.testing.assert_close(weights, IDENTITY, atol=0.1, rtol=0)


def test_two_runs_give_the_same_weights(tmp_path):
    first, second = (
        train_weights(generate_random_batches, TrainingSettings(tmp_path / name, 9, 0.02)) for name in "ab"
    )

    assert torch.equal(first, second)


def test_an_interrupted_run_resumes_with_its_remaining_steps(tmp_path, monkeypatch):
    monkeypatch.setattr(loop, "CHECKPOINT_INTERVAL_SEC", 0)
    settings = TrainingSettings(tmp_path / "model.pt", 7, 0.02)
    with pytest.raises(KeyboardInterrupt):
        train_weights(generate_five_batches_then_interrupt, settings)

    train_weights(lambda _rng: repeat(IDENTITY, 4), settings)

    assert read_checkpoint(settings.checkpoint_file)["step_count"] == 7


def test_a_finished_run_is_not_overwritten(tmp_path):
    settings = TrainingSettings(tmp_path / "model.pt", 1, 0.02)
    train_weights(generate_random_batches, settings)

    with pytest.raises(click.UsageError, match="finished run"):
        train_weights(generate_random_batches, settings)


def test_a_run_starts_from_the_initial_checkpoint(tmp_path):
    write_checkpoint({"model": {"weight": IDENTITY, "bias": torch.zeros(4)}}, tmp_path / "initial.pt")

    weights = train_weights(lambda _rng: [], TrainingSettings(tmp_path / "model.pt", 1, 0.02, tmp_path / "initial.pt"))

    assert torch.equal(weights, IDENTITY)
