"""The meter and the downbeats of tracked beats."""

import numpy as np
from scipy.special import logit

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray
from scorelark.analysis.rhythm.tracking import TrackedBeats
from scorelark.domain.meter import TimeSignature
from scorelark.domain.viterbi import find_cheapest_path

PROBABILITY_FLOOR = 0.02
DOWNBEAT_WEIGHT, CHORD_CHANGE_WEIGHT = 0.2, 1.5
"""These cues alone place the barlines of a meter without position classes, such as 5/4."""
FIRST_BEAT_BONUS, ANCHOR_BONUS = 0.4, 0.8
"""Per beat, for the barlines that make a downbeat of the first beat, or of an exact start of the audio."""
STEADY_IRREGULARITY_PENALTY, RUBATO_IRREGULARITY_PENALTY = 45, 14
"""For a measure of another length. In rubato it usually absorbs a wrongly inserted beat."""


def combine_positions(beat_network_positions: RealArray, harmony_network_positions: RealArray) -> RealArray:
    """Return the normalized geometric mean of two networks' probabilities of shape (beat, position)."""
    means = np.sqrt((beat_network_positions + 1e-6) * (harmony_network_positions + 1e-6))
    return np.asarray(means / means.sum(axis=1, keepdims=True))


def choose_meter(position_probabilities: RealArray) -> TimeSignature:
    totals = position_probabilities.sum(axis=0)
    return max(labels.METERS, key=lambda meter: totals[[other == meter for other, _ in labels.MEASURE_POSITIONS]].sum())


def find_indices_in_measure(
    beats: TrackedBeats, position_probabilities: RealArray, chord_probabilities: RealArray, beat_count: int
) -> IndexArray:
    """Return each beat's index in its measure. Persistent evidence for other barlines shortens one measure."""
    positions = labels.select_positions(beat_count)
    index_probabilities = position_probabilities @ positions + 1e-9
    scores = np.log(index_probabilities / index_probabilities.sum(axis=1, keepdims=True) + PROBABILITY_FLOOR)
    scores[:, 0] += DOWNBEAT_WEIGHT * logit(beats.downbeat_probabilities.clip(PROBABILITY_FLOOR, 1 - PROBABILITY_FLOOR))
    scores[1:, 0] += CHORD_CHANGE_WEIGHT * abs(np.diff(chord_probabilities, axis=0)).sum(axis=1) / 2
    rows = np.arange(len(scores))
    if beats.anchor_distance_beats is None:
        scores[rows, rows % beat_count] += FIRST_BEAT_BONUS / (1 if positions.any() else beat_count)
    else:
        scores[rows, (rows + beats.anchor_distance_beats) % beat_count] += ANCHOR_BONUS
    indices = np.arange(beat_count)
    transition_costs = np.full((beat_count, beat_count), np.inf)
    transition_costs[:, 0] = STEADY_IRREGULARITY_PENALTY if beats.is_steady else RUBATO_IRREGULARITY_PENALTY
    transition_costs[indices, (indices + 1) % beat_count] = 0
    return np.array(find_cheapest_path(-scores, transition_costs))
