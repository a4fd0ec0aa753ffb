"""A small binary classifier of hand-made statistics, which is fitted in seconds."""

from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn

from scorelark.analysis.inference import FloatArray
from training.export import export_network

STEP_COUNT = 1500
BATCH_SIZE = 512
LEARNING_RATE = 0.02
WEIGHT_DECAY = 0.05
MIN_DEVIATION = 1e-3
CALIBRATION_BIN_COUNT = 5


class FeatureClassifier(nn.Module):
    """Logistic regression on standardized features, with a hidden layer unless `hidden_size` is 0."""

    means: Tensor
    deviations: Tensor

    def __init__(self, features: FloatArray, hidden_size: int) -> None:
        super().__init__()
        self.register_buffer("means", torch.from_numpy(features.mean(axis=0)))
        self.register_buffer("deviations", torch.from_numpy(features.std(axis=0) + MIN_DEVIATION))
        hidden_layers = [nn.Linear(features.shape[1], hidden_size), nn.ReLU()] if hidden_size else []
        self.layers = nn.Sequential(*hidden_layers, nn.Linear(hidden_size or features.shape[1], 1))

    def forward(self, features: Tensor) -> Tensor:
        """Return one logit for each row of `features`."""
        logits: Tensor = self.layers((features - self.means) / self.deviations)
        return logits[:, 0]


def fit_classifier(
    features: FloatArray, labels: NDArray[np.bool_], hidden_size: int = 0, feature_noise: float = 0
) -> FeatureClassifier:
    """`feature_noise`, in standard deviations, keeps the classifier from relying on fine differences."""
    torch.manual_seed(0)
    classifier = FeatureClassifier(features, hidden_size)
    optimizer = torch.optim.AdamW(classifier.parameters(), LEARNING_RATE, weight_decay=WEIGHT_DECAY)
    scheduler = torch.optim.lr_scheduler.CosineAnnealingLR(optimizer, STEP_COUNT)
    inputs, targets = torch.from_numpy(features), torch.from_numpy(labels).float()
    for indices in torch.randint(len(inputs), (STEP_COUNT, BATCH_SIZE)):
        noise = feature_noise * classifier.deviations * torch.randn(BATCH_SIZE, inputs.shape[1])
        loss = nn.functional.binary_cross_entropy_with_logits(classifier(inputs[indices] + noise), targets[indices])
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.step()
        scheduler.step()
    return classifier


def predict_probabilities(classifier: FeatureClassifier, features: FloatArray) -> FloatArray:
    with torch.no_grad():
        return np.asarray(classifier(torch.from_numpy(features)).sigmoid())


def describe_calibration(classifier: FeatureClassifier, features: FloatArray, labels: NDArray[np.bool_]) -> str:
    """Return the accuracy, and the positive and total example counts in each range of predicted probability."""
    probabilities = predict_probabilities(classifier, features)
    totals, edges = np.histogram(probabilities, CALIBRATION_BIN_COUNT, (0, 1))
    positives, _ = np.histogram(probabilities[labels], edges)
    bins = (
        f"p>={edge:.1f}:{positive}/{total}" for edge, positive, total in zip(edges, positives, totals, strict=False)
    )
    return f"accuracy={np.mean((probabilities >= 0.5) == labels):.3f} {' '.join(bins)}"


def export_classifier(classifier: FeatureClassifier, onnx_file: Path) -> None:
    example_inputs = {"features": classifier.means.repeat(3, 1)}
    export_network(classifier, example_inputs, ["logits"], {"features": {0: "example"}}, onnx_file)
