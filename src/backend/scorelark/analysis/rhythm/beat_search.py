"""The second pass: the most probable sequence of beats on the normalized time axis.

The search is over segments. A segment is one beat: its start frame, its period and its index in the measure.
"""

import numpy as np
from scipy.special import log_softmax

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.activations import BeatActivations
from scorelark.analysis.rhythm.metronome import compute_metronome_scores
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray

MIN_PERIOD, MAX_PERIOD = 14, 60
PERIODS = np.arange(MIN_PERIOD, MAX_PERIOD + 1)
PERIOD_INDICES = np.arange(len(PERIODS))

BEAT_PRIOR = 3 / labels.NORMALIZED_PERIOD_FRAMES
PROBABILITY_FLOOR = 1e-3
PHASE_WEIGHT = 0.08
POSITION_WEIGHT = 0.03
METRONOME_WEIGHT = 1.0
TEMPO_DEVIATION_PENALTY = 2.0
IRREGULAR_MEASURE_PENALTY = 8.0
TEMPO_CHANGE_SCALES = np.array([0.02, 0.025, 0.06, 0.12])
"""The typical logarithm of the ratio of consecutive periods, by timing class."""
TEMPO_CHANGE_DEGREES_OF_FREEDOM = 4


def search_beats(activations: BeatActivations, timing: RealArray, beat_counts: list[int]) -> IndexArray:
    """Return beat frames from before the first frame to after the last, for the best of the measure lengths.

    `timing` holds the probabilities of the timing classes.
    """
    beat_scores = score_beats(activations, timing)
    change_scores = score_tempo_changes(timing)
    paths = [search_segments(beat_scores, score_positions(activations, count), change_scores) for count in beat_counts]
    return max(paths, key=lambda path: path[0])[1]


def sum_over_periods(frame_scores: RealArray, start_fraction: float = 0, end_fraction: float = 1) -> RealArray:
    """Sum `frame_scores` over a fraction of every segment, giving shape (start frame + MAX_PERIOD, period)."""
    totals = np.pad(frame_scores, (MAX_PERIOD + 1, MAX_PERIOD - 1)).cumsum(dtype=float)
    windows = np.lib.stride_tricks.sliding_window_view(totals, MAX_PERIOD + 1)
    start_offsets, end_offsets = np.ceil(np.outer([start_fraction, end_fraction], PERIODS) - 1e-6).astype(int)
    return np.asarray(windows[:, end_offsets] - windows[:, start_offsets], np.float32)


def score_beats(activations: BeatActivations, timing: RealArray) -> RealArray:
    """Return the log-likelihood ratio of each segment, with shape (start frame + MAX_PERIOD, period)."""
    no_beat = activations.event[:, labels.NO_BEAT].clip(PROBABILITY_FLOOR, 1 - PROBABILITY_FLOOR)
    start_scores = np.log((1 - no_beat) / no_beat / BEAT_PRIOR)
    steadiness = timing[labels.METRONOMIC] + timing[labels.STEADY]
    start_scores += METRONOME_WEIGHT * steadiness * compute_metronome_scores(1 - no_beat)
    scores = np.pad(start_scores, (MAX_PERIOD, 0))[:, None]
    scores = scores - TEMPO_DEVIATION_PENALTY * np.log(PERIODS / labels.NORMALIZED_PERIOD_FRAMES) ** 2
    phase_scores = PHASE_WEIGHT * np.log(labels.PHASE_COUNT * (activations.phase + PROBABILITY_FLOOR))
    for phase, frame_scores in enumerate(phase_scores.T):
        scores += sum_over_periods(frame_scores, phase / labels.PHASE_COUNT, (phase + 1) / labels.PHASE_COUNT)
    return np.asarray(scores, np.float32)


def score_positions(activations: BeatActivations, beat_count: int) -> RealArray:
    """Return shape (start frame + MAX_PERIOD, index in the measure, period). A count of 1 ignores the measures."""
    probabilities = activations.position @ labels.select_positions(beat_count)
    frame_scores = POSITION_WEIGHT * np.log(probabilities + 10 * PROBABILITY_FLOOR)
    return np.stack([sum_over_periods(index_scores) for index_scores in frame_scores.T], axis=1)


def score_tempo_changes(timing: RealArray) -> RealArray:
    """Return log probabilities of shape (previous period, period), with heavy tails for fermatas."""
    deviations = np.log(PERIODS / PERIODS[:, None]) / np.exp(timing @ np.log(TEMPO_CHANGE_SCALES))
    freedom = TEMPO_CHANGE_DEGREES_OF_FREEDOM
    return log_softmax(-(freedom + 1) / 2 * np.log1p(deviations**2 / freedom), axis=1).astype(np.float32)


def search_segments(
    beat_scores: RealArray, position_scores: RealArray, change_scores: RealArray
) -> tuple[float, IndexArray]:
    """Return the score and the beat frames of the best chain of segments."""
    start_count, beat_count, _ = position_scores.shape
    # The best score of a chain, by the end frame, the index in the measure and the period of its last segment.
    totals = np.full((start_count + MAX_PERIOD, beat_count, len(PERIODS)), -np.inf, np.float32)
    totals[:MAX_PERIOD] = 0
    # Segments that start within MIN_PERIOD frames cannot follow each other, so they are extended together.
    for first_start in range(0, start_count, MIN_PERIOD):
        starts = np.arange(first_start, min(first_start + MIN_PERIOD, start_count))
        predecessor_scores = advance_in_measure(totals[starts]).transpose(2, 0, 1)
        entry_scores = (predecessor_scores[..., None] + change_scores[:, None, None]).max(axis=0)
        scores = entry_scores + beat_scores[starts, None] + position_scores[starts]
        totals[starts[:, None] + PERIODS, :, PERIOD_INDICES] = scores.transpose(0, 2, 1)
    return float(totals[start_count:].max()), trace_back(totals, change_scores) - MAX_PERIOD


def advance_in_measure(totals: RealArray) -> RealArray:
    """Map scores by a beat's index in the measure, on axis -2, to scores by the index of the next beat."""
    advanced = np.roll(totals, 1, axis=-2)
    return np.asarray(np.maximum(advanced, totals.max(axis=-2, keepdims=True) - IRREGULAR_MEASURE_PENALTY))


def trace_back(totals: RealArray, change_scores: RealArray) -> IndexArray:
    final_totals = totals[-MAX_PERIOD:]
    end_offset, index_in_measure, period_index = np.unravel_index(final_totals.argmax(), final_totals.shape)
    frames = [len(totals) - MAX_PERIOD + end_offset]
    while True:
        frames.append(frames[-1] - PERIODS[period_index])
        if frames[-1] < MAX_PERIOD:
            return np.array(frames[::-1])
        scores = totals[frames[-1]] + change_scores[:, period_index]
        scores[index_in_measure - 1] += IRREGULAR_MEASURE_PENALTY
        index_in_measure, period_index = np.unravel_index(scores.argmax(), scores.shape)
