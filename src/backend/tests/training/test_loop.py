import pytest
import torch

from training import loop
from training.checkpoints import read_checkpoint, write_checkpoint
from training.loop import TrainingSettings, train_network

INPUTS = torch.eye(4)


def compute_losses(model, batch):
    return {"error": (model(batch) - batch).square().mean()}


def generate_batches_then_interrupt(batch_count):
    yield from [INPUTS] * batch_count
    raise KeyboardInterrupt


@pytest.fixture
def model():
    torch.manual_seed(0)
    return torch.nn.Linear(4, 4)


def test_training_reduces_the_loss(model, tmp_path):
    train_network(model, [INPUTS] * 300, compute_losses, TrainingSettings(tmp_path / "model.pt", 60, 0.02))

    assert compute_losses(model, INPUTS)["error"] < 0.01


def test_an_interrupted_run_resumes_from_its_checkpoint(model, tmp_path, monkeypatch):
    monkeypatch.setattr(loop, "CHECKPOINT_INTERVAL_SEC", 0)
    settings = TrainingSettings(tmp_path / "model.pt", 60, 0.02)
    with pytest.raises(KeyboardInterrupt):
        train_network(model, generate_batches_then_interrupt(5), compute_losses, settings)

    train_network(model, [INPUTS] * 2, compute_losses, settings)

    assert read_checkpoint(settings.checkpoint_file)["step_count"] == 7


def test_a_run_starts_from_the_initial_checkpoint(model, tmp_path):
    write_checkpoint({"model": {"weight": INPUTS, "bias": torch.zeros(4)}}, tmp_path / "initial.pt")

    train_network(model, [], compute_losses, TrainingSettings(tmp_path / "model.pt", 60, 0.02, tmp_path / "initial.pt"))

    assert torch.equal(model.weight, INPUTS)
