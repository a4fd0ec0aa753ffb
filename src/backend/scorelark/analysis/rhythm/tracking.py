"""The second pass of the beat network: the beats at one proposed tempo."""

from dataclasses import dataclass

import numpy as np

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.activations import BeatActivations, compute_beat_activations, find_onset_frames
from scorelark.analysis.rhythm.alignment import align_to_onsets, smooth_steady_beats
from scorelark.analysis.rhythm.anchoring import find_anchored_beats
from scorelark.analysis.rhythm.beat_search import search_beats
from scorelark.analysis.rhythm.features import FRAME_RATE, LEADING_FRAME_COUNT
from scorelark.analysis.rhythm.note_array import IndexArray, NoteArray, RealArray, map_note_times, map_times
from scorelark.analysis.rhythm.tempo import build_normalization

MAX_GIVEN_TEMPO_RATIO = 1.18
MIN_STEADY_FRACTION = 0.6
ANTICIPATION_FRAMES = 3
"""A first note that is at most this early belongs to the following beat."""


@dataclass(frozen=True)
class TrackedBeats:
    times_sec: RealArray
    """At least two times, from the beat of the first note to the end of the last note."""
    position_probabilities: RealArray
    """Shape (beat, position in the measure)."""
    downbeat_probabilities: RealArray
    is_steady: bool
    anchor_distance_beats: int | None
    """The number of beats from time 0 to the first of `times_sec`, if the audio starts exactly on a beat."""


def track_beats(notes: NoteArray, block_periods_sec: RealArray, is_tempo_given: bool) -> TrackedBeats:
    """Track the beats of at least one note in seconds."""
    normalization = build_normalization(block_periods_sec)
    normalized_notes = map_note_times(notes, normalization.performed_times_sec, normalization.normalized_times_sec)
    activations = compute_beat_activations(normalized_notes, normalization.time_scale)
    onset_frames = find_onset_frames(normalized_notes)

    frames = search_beats(activations, onset_frames)
    if is_tempo_given:
        frames = enforce_normalized_tempo(frames, activations, onset_frames[0])
    anchored_frames = find_anchored_beats(frames, onset_frames, activations.beat)
    if anchored_frames is not None:
        frames = anchored_frames
    first_index = int(np.searchsorted(frames[1:-1], onset_frames[0] + ANTICIPATION_FRAMES, side="right"))
    frames = frames[first_index:]

    normalized_times_sec = (frames - LEADING_FRAME_COUNT) / FRAME_RATE
    times_sec = map_times(normalized_times_sec, normalization.normalized_times_sec, normalization.performed_times_sec)
    is_steady_beat = activations.steadiness.take(frames, mode="clip") > 0.5
    is_steady = bool(is_steady_beat.mean() > MIN_STEADY_FRACTION)
    times_sec = smooth_steady_beats(align_to_onsets(times_sec, notes["start"]), is_steady_beat & is_steady)
    anchor_distance_beats = None if anchored_frames is None else first_index
    return TrackedBeats(times_sec, *sample_measure_evidence(activations, frames), is_steady, anchor_distance_beats)


def enforce_normalized_tempo(frames: IndexArray, activations: BeatActivations, first_onset_frame: int) -> IndexArray:
    """Keep beats that are near the tempo that the user gave; replace others with a metronome from the first note."""
    period = labels.NORMALIZED_PERIOD_FRAMES
    if 1 / MAX_GIVEN_TEMPO_RATIO <= np.median(np.diff(frames)) / period <= MAX_GIVEN_TEMPO_RATIO:
        return frames
    return np.arange(first_onset_frame, len(activations.event) + period, period)


def sample_measure_evidence(activations: BeatActivations, frames: IndexArray) -> tuple[RealArray, RealArray]:
    """Return each beat's position probabilities, and its probability of being a downbeat."""
    inner_frames = frames + np.diff(frames, append=frames[-1]) // 3
    events = activations.event.take(frames, axis=0, mode="clip") + 1e-6
    downbeat_probabilities = events[:, labels.DOWNBEAT] / (events[:, labels.DOWNBEAT] + events[:, labels.WEAK_BEAT])
    return activations.position.take(inner_frames, axis=0, mode="clip"), downbeat_probabilities
