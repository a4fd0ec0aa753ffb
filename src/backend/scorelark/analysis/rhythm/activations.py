"""Inference with the beat network."""

from dataclasses import dataclass

import numpy as np
from scipy.special import softmax

from scorelark.analysis.inference import run_in_windows
from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.features import FRAME_RATE, LEADING_FRAME_COUNT, compute_beat_features
from scorelark.analysis.rhythm.note_array import IndexArray, NoteArray, RealArray

NETWORK_NAME = "beats"
WINDOW_STEPS, MARGIN_STEPS = 800, 100
TRAILING_SEC = 0.3


@dataclass(frozen=True)
class BeatActivations:
    """Probabilities of the classes in `labels`. Time 0 is frame `LEADING_FRAME_COUNT`."""

    event: RealArray
    """Shape (frame, event)."""
    phase: RealArray
    """Shape (frame, phase)."""
    tempo: RealArray
    """Shape (step, meter, period)."""
    position: RealArray
    """Shape (frame, position in the measure)."""
    timing: RealArray
    """Shape (frame, timing)."""

    @property
    def beat(self) -> RealArray:
        return 1 - self.event[:, labels.NO_BEAT]

    @property
    def steadiness(self) -> RealArray:
        """The probability in each frame that the music has no rubato."""
        return self.timing[:, labels.METRONOMIC] + self.timing[:, labels.STEADY]


def compute_beat_activations(notes: NoteArray, time_scale: float | None) -> BeatActivations:
    """Run the network on notes in seconds. `time_scale` is as for `compute_beat_features`."""
    end_frame = LEADING_FRAME_COUNT + (notes["end"].max() + TRAILING_SEC) * FRAME_RATE
    step_count = int(end_frame / labels.FRAMES_PER_STEP) + 1
    features = compute_beat_features(notes, step_count * labels.FRAMES_PER_STEP, time_scale)
    logits = run_in_windows(NETWORK_NAME, features.reshape(step_count, -1), WINDOW_STEPS, MARGIN_STEPS)
    event, phase, tempo, position, timing = (softmax(head_logits, axis=-1) for head_logits in logits)
    return BeatActivations(
        event=event.reshape(-1, labels.EVENT_COUNT),
        phase=phase.reshape(-1, labels.PHASE_COUNT),
        tempo=tempo.reshape(step_count, labels.METER_CLASS_COUNT, -1),
        position=position.repeat(labels.FRAMES_PER_STEP, axis=0),
        timing=timing.repeat(labels.FRAMES_PER_STEP, axis=0),
    )


def find_onset_frames(notes: NoteArray) -> IndexArray:
    return np.unique((notes["start"] * FRAME_RATE + LEADING_FRAME_COUNT).round().astype(int).clip(0))
