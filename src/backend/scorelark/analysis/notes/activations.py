"""Inference of the note network."""

from dataclasses import dataclass

import numpy as np

from scorelark.analysis.inference import FloatArray, ProgressCallback, map_windows, run_network
from scorelark.analysis.spectrogram import PITCH_COUNT, Spectrogram

WINDOW_FRAMES = 96
MARGIN_FRAMES = 16
MIN_CANDIDATE_PROBABILITY = 0.15
MIN_CANDIDATE_COUNT = 8


@dataclass(frozen=True)
class NoteActivations:
    """Probabilities of shape (frame, pitch), where column 0 is `LOWEST_PITCH`."""

    onsets: FloatArray
    sounding: FloatArray
    key_down: FloatArray
    """Differs from `sounding` where a piano's sustain pedal holds a released note."""
    pedal: FloatArray
    """Shape (frame,)."""


def compute_activations(spectrogram: Spectrogram, report_progress: ProgressCallback) -> NoteActivations:
    # Without leading silence, a note in the first frame looks like one that began before the window.
    features = np.pad(spectrogram.log_magnitudes, ((MARGIN_FRAMES, 0), (0, 0), (0, 0)))
    outputs = map_windows(
        lambda frames: run_window(features[frames]), len(features), WINDOW_FRAMES, MARGIN_FRAMES, report_progress
    )
    return NoteActivations(*(output[MARGIN_FRAMES:] for output in outputs))


def run_window(features: FloatArray) -> list[FloatArray]:
    """Run the note network on the pitches that the candidate network proposes. All others get probability 0."""
    [probabilities] = run_network("note_candidates", features=features)
    candidate_count = max(MIN_CANDIDATE_COUNT, int(np.count_nonzero(probabilities >= MIN_CANDIDATE_PROBABILITY)))
    pitch_indices = np.argsort(probabilities)[-candidate_count:]
    *candidate_outputs, pedal = run_network("notes", features=features, pitch_indices=pitch_indices)
    outputs = np.zeros((len(candidate_outputs), len(features), PITCH_COUNT), np.float32)
    outputs[:, :, pitch_indices] = candidate_outputs
    return [*outputs, pedal]
