"""The most probable sequence of beats on the normalized time axis.

The search is over segments. A segment is one beat: its start frame and its period.
"""

from functools import cache

import numpy as np
from scipy.ndimage import maximum_filter1d
from scipy.special import expit, log_softmax, logit

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.activations import BeatActivations
from scorelark.analysis.rhythm.metronome import MetronomeFit, fit_metronome
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray

MIN_PERIOD, MAX_PERIOD = 14, 60
PERIODS = np.arange(MIN_PERIOD, MAX_PERIOD + 1)
PERIOD_INDICES = np.arange(len(PERIODS))

BEAT_PRIOR = 3 / labels.NORMALIZED_PERIOD_FRAMES
PROBABILITY_FLOOR = 1e-3
SILENT_BEAT_PENALTY = 1.5
ONSET_TOLERANCE_FRAMES = 2
PHASE_WEIGHT = 0.05
STEADY_METRONOME_WEIGHT, EXACT_METRONOME_WEIGHT = 5, 10
TEMPO_DEVIATION_PENALTY = 2.0
TEMPO_CHANGE_SCALES = np.array([0.02, 0.025, 0.08, 0.2])
"""The typical logarithm of the ratio of consecutive periods, by timing class."""
SCALE_LEVELS = np.geomspace(TEMPO_CHANGE_SCALES[0], TEMPO_CHANGE_SCALES[-1], 8)
TEMPO_CHANGE_DEGREES_OF_FREEDOM = 4


def search_beats(activations: BeatActivations, onset_frames: IndexArray) -> IndexArray:
    """Return beat frames from before the first frame to after the last."""
    onsets = np.bincount(onset_frames, minlength=len(activations.event)).astype(float)
    # Of two readings, the one with notes on the beats is easier to read.
    is_silent = maximum_filter1d(onsets, 2 * ONSET_TOLERANCE_FRAMES + 1) == 0
    log_odds = logit(activations.beat.clip(PROBABILITY_FLOOR, 1 - PROBABILITY_FLOOR)) - SILENT_BEAT_PENALTY * is_silent
    metronome = fit_metronome(expit(log_odds), onsets)
    weights = np.maximum(STEADY_METRONOME_WEIGHT * activations.steadiness, EXACT_METRONOME_WEIGHT * metronome.exactness)
    start_scores = log_odds - np.log(BEAT_PRIOR) + weights * metronome.adherence * metronome.beat_scores
    change_scores = list_change_scores(activations, metronome)
    totals = accumulate_scores(score_segments(activations, start_scores), change_scores)
    return trace_best_chain(totals, change_scores) - MAX_PERIOD


def list_change_scores(activations: BeatActivations, metronome: MetronomeFit) -> list[RealArray]:
    """Return the tempo change scores by frame + MAX_PERIOD. They vary, because a steady song can end freely."""
    log_scales = activations.timing @ np.log(TEMPO_CHANGE_SCALES / SCALE_LEVELS[0])
    log_scales *= 1 - metronome.exactness * metronome.adherence
    levels = abs(log_scales[:, None] - np.log(SCALE_LEVELS / SCALE_LEVELS[0])).argmin(axis=1)
    return [score_tempo_changes(level) for level in np.pad(levels, MAX_PERIOD, mode="edge").tolist()]


def score_segments(activations: BeatActivations, start_scores: RealArray) -> RealArray:
    """Return the log-likelihood ratio of each segment, with shape (start frame + MAX_PERIOD, period)."""
    scores = np.pad(start_scores, (MAX_PERIOD, 0))[:, None]
    scores = scores - TEMPO_DEVIATION_PENALTY * np.log(PERIODS / labels.NORMALIZED_PERIOD_FRAMES) ** 2
    phase_scores = PHASE_WEIGHT * np.log(labels.PHASE_COUNT * (activations.phase + PROBABILITY_FLOOR))
    for phase, frame_scores in enumerate(phase_scores.T):
        scores += sum_over_periods(frame_scores, phase / labels.PHASE_COUNT, (phase + 1) / labels.PHASE_COUNT)
    return np.asarray(scores, np.float32)


def sum_over_periods(frame_scores: RealArray, start_fraction: float, end_fraction: float) -> RealArray:
    """Sum `frame_scores` over a fraction of every segment, giving shape (start frame + MAX_PERIOD, period)."""
    totals = np.pad(frame_scores, (MAX_PERIOD + 1, MAX_PERIOD - 1)).cumsum(dtype=float)
    windows = np.lib.stride_tricks.sliding_window_view(totals, MAX_PERIOD + 1)
    start_offsets, end_offsets = np.ceil(np.outer([start_fraction, end_fraction], PERIODS) - 1e-6).astype(int)
    return np.asarray(windows[:, end_offsets] - windows[:, start_offsets])


@cache
def score_tempo_changes(scale_level: int) -> RealArray:
    """Return log probabilities of shape (previous period, period), with heavy tails for fermatas."""
    deviations = np.log(PERIODS / PERIODS[:, None]) / SCALE_LEVELS[scale_level]
    freedom = TEMPO_CHANGE_DEGREES_OF_FREEDOM
    return np.asarray(log_softmax(-(freedom + 1) / 2 * np.log1p(deviations**2 / freedom), axis=1), np.float32)


def accumulate_scores(segment_scores: RealArray, change_scores: list[RealArray]) -> RealArray:
    """Return the best score of a chain of segments, by its end frame + MAX_PERIOD and its last period."""
    totals = np.full((len(segment_scores) + MAX_PERIOD, len(PERIODS)), -np.inf, np.float32)
    totals[:MAX_PERIOD] = 0
    # Segments that start within MIN_PERIOD frames cannot follow each other, so they are appended together.
    for first_start in range(0, len(segment_scores), MIN_PERIOD):
        starts = np.arange(first_start, min(first_start + MIN_PERIOD, len(segment_scores)))
        entry_scores = (totals[starts, :, None] + change_scores[first_start]).max(axis=1)
        totals[starts[:, None] + PERIODS, PERIOD_INDICES] = entry_scores + segment_scores[starts]
    return totals


def trace_best_chain(totals: RealArray, change_scores: list[RealArray]) -> IndexArray:
    final_totals = totals[-MAX_PERIOD:]
    end_offset, period_index = np.unravel_index(final_totals.argmax(), final_totals.shape)
    frames = [len(totals) - MAX_PERIOD + end_offset]
    while frames[-1] >= MAX_PERIOD:
        frames.append(frames[-1] - PERIODS[period_index])
        period_index = (totals[frames[-1]] + change_scores[frames[-1]][:, period_index]).argmax()
    return np.array(frames[::-1])
