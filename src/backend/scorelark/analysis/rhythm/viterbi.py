"""Viterbi decoding, for the tempo curve, the measures and the chords."""

from collections.abc import Callable

import numpy as np

from scorelark.analysis.rhythm.note_array import IndexArray, RealArray


def find_best_path(state_scores: RealArray, get_transition_scores: Callable[[int], RealArray]) -> IndexArray:
    """Return the states that maximize the sum of the scores.

    `state_scores` has shape (step, state). `get_transition_scores(step)` has shape (state, previous state).
    """
    totals = state_scores.astype(np.float32)
    for step in range(1, len(totals)):
        totals[step] += (totals[step - 1] + get_transition_scores(step)).max(axis=1)
    path = np.full(len(totals), totals[-1].argmax())
    for step in range(len(totals) - 1, 0, -1):
        path[step - 1] = (totals[step - 1] + get_transition_scores(step)[path[step]]).argmax()
    return path
