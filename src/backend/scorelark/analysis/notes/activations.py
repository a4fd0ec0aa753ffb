"""Inference of the note network."""

from dataclasses import dataclass

import numpy as np

from scorelark.analysis.inference import FloatArray, ProgressCallback, run_in_windows
from scorelark.analysis.spectrogram import Spectrogram

WINDOW_FRAMES = 128
MARGIN_FRAMES = 16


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
    outputs = run_in_windows("notes", features, WINDOW_FRAMES, MARGIN_FRAMES, report_progress)
    return NoteActivations(*(output[MARGIN_FRAMES:] for output in outputs))
