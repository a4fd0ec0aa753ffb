"""Checkpoint files. `model` holds the weights; an unfinished run adds what it needs to resume."""

from pathlib import Path
from typing import Any

import torch
from torch import nn

Checkpoint = dict[str, Any]


def read_checkpoint(checkpoint_file: Path) -> Checkpoint:
    return dict(torch.load(checkpoint_file))


def write_checkpoint(checkpoint: Checkpoint, checkpoint_file: Path) -> None:
    """Replace `checkpoint_file` atomically, so that an interrupted run keeps its previous checkpoint."""
    checkpoint_file.parent.mkdir(parents=True, exist_ok=True)
    temporary_file = checkpoint_file.with_suffix(".tmp")
    torch.save(checkpoint, temporary_file)
    temporary_file.replace(checkpoint_file)


def load_weights(model: nn.Module, checkpoint_file: Path) -> None:
    model.load_state_dict(read_checkpoint(checkpoint_file)["model"])
