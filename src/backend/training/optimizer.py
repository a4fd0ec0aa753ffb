"""Muon for the hidden weight matrices, and AdamW for all other parameters."""

from collections.abc import Iterable
from typing import Any

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
WEIGHT_DECAY = 0.03
ADAM_LEARNING_RATE_RATIO = 0.25
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5


class Muon(torch.optim.Optimizer):
    """Nesterov momentum with orthogonalized updates. `torch.optim.Muon` uses bfloat16, which most CPUs emulate."""

    def __init__(self, parameters: Iterable[Tensor], learning_rate: float) -> None:
        super().__init__(parameters, {"lr": learning_rate})

    def step(self, _closure: Any = None) -> Any:
        for group in self.param_groups:
            for weight in group["params"]:
                if weight.grad is not None:
                    momentum = self.state[weight].setdefault("momentum", torch.zeros_like(weight))
                    momentum.lerp_(weight.grad, 1 - MOMENTUM)
                    update = orthogonalize_matrix(weight.grad.lerp(momentum, MOMENTUM).flatten(1))
                    weight.data.mul_(1 - group["lr"] * WEIGHT_DECAY).sub_(update.reshape_as(weight), alpha=group["lr"])


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move all singular values of `matrix` close to 1."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-9)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear)
    return matrix


def create_optimizers(model: nn.Module, learning_rate: float) -> list[torch.optim.Optimizer]:
    """Give Muon each matrix with `weight` in its name, except in modules with `head` in their name."""
    matrices: list[Tensor] = []
    others: list[Tensor] = []
    for name, parameter in model.named_parameters():
        is_hidden_matrix = parameter.ndim > 1 and parameter.shape[1] > 1 and "weight" in name
        (matrices if is_hidden_matrix and "head" not in name else others).append(parameter)
    adam = torch.optim.AdamW(others, ADAM_LEARNING_RATE_RATIO * learning_rate, betas=(0.9, 0.98), fused=True)
    return [Muon(matrices, learning_rate), adam]
