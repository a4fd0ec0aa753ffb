"""Inference with the harmony network."""

from dataclasses import dataclass

from scipy.special import softmax

from scorelark.analysis.harmony.features import compute_pitch_class_features
from scorelark.analysis.harmony.rhythm_features import compute_rhythm_features
from scorelark.analysis.inference import FloatArray, map_windows, run_network
from scorelark.analysis.rhythm.note_array import NoteArray, RealArray

NETWORK_NAME = "harmony"
WINDOW_BEATS, MARGIN_BEATS = 64, 16


@dataclass(frozen=True)
class HarmonyActivations:
    """Probabilities of shape (beat, class)."""

    chord: RealArray
    key: RealArray
    """The key of the window around the beat."""
    position: RealArray
    """The position in the measure."""
    fit: RealArray
    """Whether the tracked beat is a beat of the music."""


def compute_harmony_activations(notes: NoteArray, periods_sec: RealArray) -> HarmonyActivations:
    """Run the network on notes in beats. `periods_sec` has the length of each beat."""
    pitch_features = compute_pitch_class_features(notes, len(periods_sec))
    rhythm_features = compute_rhythm_features(notes, periods_sec)

    def run_window(beats: slice) -> list[FloatArray]:
        return run_network(NETWORK_NAME, pitch_features=pitch_features[beats], rhythm_features=rhythm_features[beats])

    logits = map_windows(run_window, len(periods_sec), WINDOW_BEATS, MARGIN_BEATS)
    return HarmonyActivations(*(softmax(head_logits, axis=1) for head_logits in logits))
