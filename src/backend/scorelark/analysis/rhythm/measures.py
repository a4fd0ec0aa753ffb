"""The meter and the downbeats of tracked beats."""

import numpy as np
from scipy.special import logit, softmax

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray
from scorelark.domain.meter import TimeSignature
from scorelark.domain.viterbi import find_cheapest_path

HARMONY_NETWORK_WEIGHT = 0.3
PROBABILITY_FLOOR = 0.02
DOWNBEAT_WEIGHT = 0.5
IRREGULAR_MEASURE_PENALTY = 20.0


def combine_positions(beat_network_positions: RealArray, harmony_network_positions: RealArray) -> RealArray:
    """Return the weighted geometric mean of two networks' probabilities of shape (beat, position)."""
    scores = (1 - HARMONY_NETWORK_WEIGHT) * np.log(beat_network_positions + 1e-6)
    scores += HARMONY_NETWORK_WEIGHT * np.log(harmony_network_positions + 1e-6)
    return np.asarray(softmax(scores, axis=1))


def choose_meter(position_probabilities: RealArray) -> TimeSignature:
    totals = position_probabilities.sum(axis=0)
    return max(labels.METERS, key=lambda meter: totals[[other == meter for other, _ in labels.MEASURE_POSITIONS]].sum())


def find_indices_in_measure(
    position_probabilities: RealArray, downbeat_probabilities: RealArray, beat_count: int
) -> IndexArray:
    """Return each beat's index in its measure. Persistent evidence for other barlines shortens one measure."""
    index_probabilities = position_probabilities @ labels.select_positions(beat_count) + 1e-9
    scores = np.log(index_probabilities / index_probabilities.sum(axis=1, keepdims=True) + PROBABILITY_FLOOR)
    scores[:, 0] += DOWNBEAT_WEIGHT * logit(downbeat_probabilities.clip(PROBABILITY_FLOOR, 1 - PROBABILITY_FLOOR))
    indices = np.arange(beat_count)
    transition_costs = np.full((beat_count, beat_count), np.inf)
    transition_costs[:, 0] = IRREGULAR_MEASURE_PENALTY
    transition_costs[indices, (indices + 1) % beat_count] = 0
    return np.array(find_cheapest_path(-scores, transition_costs))
