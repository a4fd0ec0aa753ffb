"""The second pass of the beat network: the beats at one proposed tempo."""

from dataclasses import dataclass

import numpy as np

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.activations import BeatActivations, compute_beat_activations, find_onset_frames
from scorelark.analysis.rhythm.alignment import align_to_onsets, smooth_steady_beats
from scorelark.analysis.rhythm.beat_search import search_beats
from scorelark.analysis.rhythm.features import FRAME_RATE, LEADING_FRAME_COUNT
from scorelark.analysis.rhythm.note_array import IndexArray, NoteArray, RealArray, map_note_times, map_times
from scorelark.analysis.rhythm.tempo import build_normalization
from scorelark.domain.meter import TimeSignature

KNOWN_BEAT_COUNTS = sorted({meter.beat_count for meter in labels.METERS})
MIN_BEAT_COUNT_PROBABILITY = 0.15
MAX_GIVEN_TEMPO_RATIO = 1.18
ANTICIPATION_FRAMES = 3
"""A first note that is at most this early belongs to the following beat."""


@dataclass(frozen=True)
class TrackedBeats:
    times_sec: RealArray
    """At least two times, from the beat of the first note to the end of the last note."""
    position_probabilities: RealArray
    """Shape (beat, position in the measure)."""
    downbeat_probabilities: RealArray
    beat_probabilities: RealArray


def track_beats(
    notes: NoteArray, block_periods_sec: RealArray, time_signature: TimeSignature | None, is_tempo_given: bool
) -> TrackedBeats:
    """Track the beats of at least one note in seconds."""
    normalization = build_normalization(block_periods_sec)
    normalized_notes = map_note_times(notes, normalization.performed_times_sec, normalization.normalized_times_sec)
    activations = compute_beat_activations(normalized_notes, normalization.time_scale)
    onset_frames = find_onset_frames(normalized_notes)
    timing = activations.timing[onset_frames].mean(axis=0)

    beat_counts = list_beat_counts(activations.position[onset_frames].mean(axis=0), time_signature)
    frames = search_beats(activations, timing, beat_counts)
    if is_tempo_given:
        frames = enforce_normalized_tempo(frames, activations, onset_frames[0])
    first_index = np.searchsorted(frames, onset_frames[0] + ANTICIPATION_FRAMES, side="right") - 1
    frames = frames[first_index:]

    normalized_times_sec = (frames - LEADING_FRAME_COUNT) / FRAME_RATE
    times_sec = map_times(normalized_times_sec, normalization.normalized_times_sec, normalization.performed_times_sec)
    times_sec = align_to_onsets(times_sec, notes["start"])
    if timing[labels.METRONOMIC] + timing[labels.STEADY] > 0.5:
        times_sec = smooth_steady_beats(times_sec)
    return TrackedBeats(times_sec, *sample_measure_evidence(activations, frames))


def list_beat_counts(position_probabilities: RealArray, time_signature: TimeSignature | None) -> list[int]:
    """Return the measure lengths that are worth a search, or 1 for a length that the network has no classes for."""
    if time_signature:
        return [time_signature.beat_count if time_signature.beat_count in KNOWN_BEAT_COUNTS else 1]
    return [
        beat_count
        for beat_count in KNOWN_BEAT_COUNTS
        if (position_probabilities @ labels.select_positions(beat_count)).sum() > MIN_BEAT_COUNT_PROBABILITY
    ]


def enforce_normalized_tempo(frames: IndexArray, activations: BeatActivations, first_onset_frame: int) -> IndexArray:
    """Keep beats that are near the tempo that the user gave; replace others with a metronome from the first note."""
    period = labels.NORMALIZED_PERIOD_FRAMES
    if 1 / MAX_GIVEN_TEMPO_RATIO <= np.median(np.diff(frames)) / period <= MAX_GIVEN_TEMPO_RATIO:
        return frames
    return np.arange(first_onset_frame, len(activations.event) + period, period)


def sample_measure_evidence(activations: BeatActivations, frames: IndexArray) -> tuple[RealArray, RealArray, RealArray]:
    """Return each beat's position probabilities, and its probabilities of being a downbeat and of being a beat."""
    inner_frames = frames + np.diff(frames, append=frames[-1]) // 3
    events = activations.event.take(frames, axis=0, mode="clip") + 1e-6
    downbeat_probabilities = events[:, labels.DOWNBEAT] / (events[:, labels.DOWNBEAT] + events[:, labels.WEAK_BEAT])
    position_probabilities = activations.position.take(inner_frames, axis=0, mode="clip")
    return position_probabilities, downbeat_probabilities, 1 - events[:, labels.NO_BEAT]
