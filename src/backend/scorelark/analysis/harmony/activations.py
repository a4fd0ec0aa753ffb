"""Inference with the harmony network."""

from dataclasses import dataclass

from scipy.special import softmax

from scorelark.analysis.harmony.features import compute_harmony_features
from scorelark.analysis.inference import run_in_windows
from scorelark.analysis.rhythm.note_array import NoteArray, RealArray

NETWORK_NAME = "harmony"
WINDOW_BEATS, MARGIN_BEATS = 32, 32


@dataclass(frozen=True)
class HarmonyActivations:
    """Probabilities of shape (beat, class)."""

    chord: RealArray
    key: RealArray
    """The key of the window around the beat."""
    position: RealArray
    """The position in the measure, judged mainly by where the harmony changes."""


def compute_harmony_activations(notes: NoteArray, beat_count: int, period_sec: float) -> HarmonyActivations:
    """Run the network on notes in beats."""
    features = compute_harmony_features(notes, beat_count, period_sec)
    logits = run_in_windows(NETWORK_NAME, features, WINDOW_BEATS, MARGIN_BEATS)
    return HarmonyActivations(*(softmax(head_logits, axis=1) for head_logits in logits))
