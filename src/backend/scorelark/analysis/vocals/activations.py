"""Inference of the vocal network."""

from dataclasses import dataclass

from swift_f0 import PitchResult

from scorelark.analysis.inference import FloatArray, run_in_windows
from scorelark.analysis.vocals.features import compute_vocal_features

NETWORK_NAME = "vocals"
WINDOW_FRAMES = 1024
MARGIN_FRAMES = 48


@dataclass(frozen=True)
class VocalActivations:
    """Probabilities for each frame of a contour."""

    onsets: FloatArray
    sounding: FloatArray
    """Low during consonants, echoes and leakage from other instruments."""
    on_pitch: FloatArray
    """Low where the contour scoops, falls or errs."""


def compute_vocal_activations(samples: FloatArray, contour: PitchResult) -> VocalActivations:
    features = compute_vocal_features(samples, contour)
    return VocalActivations(*run_in_windows(NETWORK_NAME, features, WINDOW_FRAMES, MARGIN_FRAMES))
