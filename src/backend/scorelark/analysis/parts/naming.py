"""The choice of an instrument for each cluster of notes."""

from collections.abc import Sequence

import numpy as np
from scipy.optimize import linear_sum_assignment
from scipy.special import softmax

from scorelark.analysis.parts.classes import INSTRUMENT_CODES, IS_MELODIC, IS_SAME_TIMBRE_CLASS
from scorelark.analysis.parts.clustering import Cluster
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.evidence import NoteEvidence
from scorelark.analysis.parts.note_table import RealArray, get_durations_sec, measure_polyphonic_fraction
from scorelark.analysis.parts.registers import compute_register_penalties

MAX_WEIGHTED_DURATION_SEC = 0.6
OUT_OF_RANGE_PENALTY = 12
POLYPHONY_PENALTY = 1.0
COMMON_INSTRUMENTS = ("piano", "acoustic_guitar", "bass_guitar")
COMMON_INSTRUMENT_BONUS = 0.7
"""They are more frequent in users' recordings than in the training data, where every instrument needs examples."""
NAMED_INSTRUMENT_BONUS = 3.0
MIN_PROBABILITY = 1e-9
MIN_MATCH_SCORE = -7.0


def compute_instrument_probabilities(
    evidence: NoteEvidence, clusters: Sequence[Cluster], constraints: PlayerConstraints
) -> RealArray:
    """Return shape (cluster, instrument), from the timbre, range and polyphony of each whole cluster."""
    lowest, highest = np.array([constraints.get_pitch_range(code) for code in INSTRUMENT_CODES]).T
    scores = np.zeros((len(clusters), len(INSTRUMENT_CODES)))
    for cluster_scores, cluster in zip(scores, clusters, strict=True):
        notes = evidence.notes[cluster]
        pitches = notes["pitch"][:, None]
        is_out_of_range = (pitches < lowest) | (pitches > highest)
        weights = notes["confidence"] * get_durations_sec(notes).clip(max=MAX_WEIGHTED_DURATION_SEC)
        note_scores = evidence.log_probabilities[cluster] - OUT_OF_RANGE_PENALTY * is_out_of_range
        cluster_scores[:] = np.average(note_scores, axis=0, weights=weights)
        cluster_scores[:] -= compute_register_penalties(float(np.median(pitches)))
        cluster_scores[IS_MELODIC] -= POLYPHONY_PENALTY * measure_polyphonic_fraction(notes)
    scores[:, np.isin(INSTRUMENT_CODES, COMMON_INSTRUMENTS)] += COMMON_INSTRUMENT_BONUS
    scores[:, np.isin(INSTRUMENT_CODES, constraints.named_instruments)] += NAMED_INSTRUMENT_BONUS
    scores[:, ~np.isin(INSTRUMENT_CODES, list(constraints.allowed_instruments))] = -np.inf
    return np.asarray(softmax(scores, axis=1))


def choose_instrument(probabilities: RealArray) -> str:
    """Return the likeliest instrument of the likeliest timbre class."""
    is_in_best_class = IS_SAME_TIMBRE_CLASS[(probabilities @ IS_SAME_TIMBRE_CLASS).argmax()]
    return INSTRUMENT_CODES[int((probabilities * is_in_best_class).argmax())]


def match_named_players(
    probabilities: RealArray, cluster_weights: RealArray, constraints: PlayerConstraints
) -> dict[int, str]:
    """Return the instrument of each cluster index that stands for a named player.

    A named player who sounds like no cluster gets none, unless the result would then be empty.
    """
    codes = [code for code in constraints.named_instruments if code in INSTRUMENT_CODES]
    columns = [INSTRUMENT_CODES.index(code) for code in codes]
    likelihoods = (probabilities + probabilities @ IS_SAME_TIMBRE_CLASS)[:, columns] / 2
    scores = np.log(likelihoods * cluster_weights[:, None] + MIN_PROBABILITY)
    is_match_required = len(codes) == len(constraints.named_instruments) and not constraints.selects_unnamed_players
    rows, matched_columns = linear_sum_assignment(scores, maximize=True)
    match_scores = scores[rows, matched_columns]
    min_score = min(MIN_MATCH_SCORE, match_scores.max()) if codes and is_match_required else MIN_MATCH_SCORE
    is_kept = match_scores >= min_score
    return {int(row): codes[column] for row, column in zip(rows[is_kept], matched_columns[is_kept], strict=True)}
