"""The final choice of each note's player: a beam search in which a melodic instrument plays one note at a time."""

from collections.abc import Sequence

import numpy as np

from scorelark.analysis.parts.classes import is_melodic
from scorelark.analysis.parts.clustering import compute_note_affinities
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.evidence import NoteEvidence
from scorelark.analysis.parts.note_table import (
    LEGATO_OVERLAP_SEC,
    IndexArray,
    NoteTable,
    RealArray,
    get_durations_sec,
)
from scorelark.analysis.parts.playability import CHORD_SPREAD_SEC, find_octave_shift
from scorelark.analysis.parts.players import Player
from scorelark.domain.instruments import INSTRUMENTS

UNASSIGNED = -1
BEAM_WIDTH = 16
MIN_REPETITION_LOGIT = 0.0
MAX_TIE_GAP_SEC = 0.01

# Scores are log odds against leaving the note out.
MELODIC_NOTE_BONUS = 1.2
FREE_LINE_BONUS = 0.8
"""A note is missed more in a melody than in a chord, so a line that is free to play it wins a close decision."""
DURATION_WEIGHT = 0.5
REFERENCE_DURATION_SEC = 0.25
AFFINITY_WEIGHT = 0.6
OUT_OF_RANGE_COST = 3.0
DOUBLE_STOP_COST = 4.0
OVERLAP_COST = 3.0
FULL_OVERLAP_SEC = 0.3
LEAP_COST_PER_SEMITONE = 0.1
FREE_LEAP_SEMITONES = 4
MAX_LEAP_REST_SEC = 1.0


def assign_notes(evidence: NoteEvidence, players: Sequence[Player], constraints: PlayerConstraints) -> list[NoteTable]:
    """Return the notes of each player. A note that is doubtful, or that no player is free to play, is left out."""
    if not players:
        return []
    scores = score_assignments(evidence, players, constraints)
    is_line = np.array([is_melodic(player.instrument) for player in players])
    # Polyphonic instruments put no constraint on a note, so each note's best one is its alternative to the lines.
    polyphonic_scores = np.where(is_line, -np.inf, scores)
    labels = np.where(polyphonic_scores.max(axis=1) >= 0, polyphonic_scores.argmax(axis=1), UNASSIGNED)
    gains = scores[:, is_line] - (polyphonic_scores.max(axis=1, keepdims=True) - FREE_LINE_BONUS).clip(min=0)
    contested = np.flatnonzero((gains > 0).any(axis=1))
    can_double_stop = np.array([INSTRUMENTS[player.instrument].max_polyphony > 1 for player in players])
    chord_costs = np.where(can_double_stop, DOUBLE_STOP_COST, np.inf)[is_line]
    line_labels = search_lines(evidence.notes[contested], gains[contested], chord_costs)
    is_in_line = line_labels != UNASSIGNED
    labels[contested[is_in_line]] = np.flatnonzero(is_line)[line_labels[is_in_line]]
    return [
        join_fragments(evidence, labels, index) if is_line[index] else evidence.notes[labels == index]
        for index in range(len(players))
    ]


def join_fragments(evidence: NoteEvidence, labels: IndexArray, player_index: int) -> NoteTable:
    """Return a line's notes, each extended over its doubtful repetitions, which other players' attacks cause."""
    notes = evidence.notes.copy()
    is_kept = labels == player_index
    is_doubtful = (labels == UNASSIGNED) | (is_kept & (evidence.validity_logits < MIN_REPETITION_LOGIT))
    previous_index = None
    for index in np.flatnonzero(is_kept | is_doubtful).tolist():
        if previous_index is not None and is_doubtful[index] and is_continuation(notes[previous_index], notes[index]):
            notes["end_sec"][previous_index] = notes["end_sec"][index]
            is_kept[index] = False
        elif is_kept[index]:
            previous_index = index
    return np.asarray(notes[is_kept])


def is_continuation(previous_note: np.void, note: np.void) -> bool:
    return bool(
        note["pitch"] == previous_note["pitch"] and note["start_sec"] - previous_note["end_sec"] < MAX_TIE_GAP_SEC
    )


def score_assignments(evidence: NoteEvidence, players: Sequence[Player], constraints: PlayerConstraints) -> RealArray:
    """Return shape (note, player): the score of each assignment, whatever else the player plays."""
    notes = evidence.notes
    affinities = compute_note_affinities(evidence, [player.note_indices for player in players])
    scores = AFFINITY_WEIGHT * (affinities - affinities.max(axis=1, keepdims=True))
    note_scores = MELODIC_NOTE_BONUS + evidence.validity_logits
    note_scores += DURATION_WEIGHT * np.log(get_durations_sec(notes) / REFERENCE_DURATION_SEC)
    # No line supports or contradicts a polyphonic instrument's note, so its validity alone decides.
    polyphonic_note_scores = np.where(evidence.validity_logits >= 0, note_scores.clip(min=0), -np.inf)
    for player_scores, player in zip(scores.T, players, strict=True):
        pitch_range = constraints.get_pitch_range(player.instrument)
        pitches = notes["pitch"] + find_octave_shift(notes[player.note_indices], pitch_range)
        player_scores[:] += note_scores if is_melodic(player.instrument) else polyphonic_note_scores
        player_scores[pitches != pitches.clip(*pitch_range)] -= OUT_OF_RANGE_COST
    return np.asarray(scores)


def search_lines(notes: NoteTable, gains: RealArray, chord_costs: RealArray) -> IndexArray:
    """Return the line of each note, or `UNASSIGNED`, that maximizes the `gains` less the transition costs."""
    line_count = len(chord_costs)
    last_notes = np.full((1, line_count), UNASSIGNED)
    beam_scores = np.zeros(1)
    steps = []
    for note_index, note_gains in enumerate(gains):
        # Column 0 leaves the note out, so that a column's index less 1 is its label.
        scores = np.repeat(beam_scores[:, None], line_count + 1, axis=1)
        scores[:, 1:] += note_gains - compute_transition_costs(notes, last_notes, note_index, chord_costs)
        hypotheses = select_hypotheses(scores, last_notes, note_index)
        steps.append(list(hypotheses.values()))
        last_notes = np.array(list(hypotheses))
        beam_scores = np.array([scores[parent, label + 1] for parent, label in steps[-1]])
    labels = np.empty(len(notes), np.intp)
    hypothesis_index = 0
    for note_index in reversed(range(len(notes))):
        hypothesis_index, labels[note_index] = steps[note_index][hypothesis_index]
    return labels


def select_hypotheses(
    scores: RealArray, last_notes: IndexArray, note_index: int
) -> dict[tuple[int, ...], tuple[int, int]]:
    """Map the best distinct states, each the last note of every line, to their parent and label, best first."""
    hypotheses: dict[tuple[int, ...], tuple[int, int]] = {}
    parent_states = last_notes.tolist()
    for flat_index in np.argsort(-scores, axis=None).tolist():
        parent, column = divmod(flat_index, scores.shape[1])
        state = parent_states[parent].copy()
        if column:
            state[column - 1] = note_index
        hypotheses.setdefault(tuple(state), (parent, column - 1))
        if len(hypotheses) == BEAM_WIDTH:
            break
    return hypotheses


def compute_transition_costs(
    notes: NoteTable, last_notes: IndexArray, note_index: int, chord_costs: RealArray
) -> RealArray:
    """Return the cost of playing the note after each of `last_notes`, which has shape (hypothesis, line)."""
    start_sec = notes["start_sec"][note_index]
    overlaps_sec = notes["end_sec"][last_notes] - start_sec
    leaps = np.abs(notes["pitch"][last_notes] - notes["pitch"][note_index])
    costs = OVERLAP_COST * ((overlaps_sec - LEGATO_OVERLAP_SEC) / FULL_OVERLAP_SEC).clip(0, 1)
    costs = np.where(start_sec - notes["start_sec"][last_notes] < CHORD_SPREAD_SEC, chord_costs, costs)
    costs += LEAP_COST_PER_SEMITONE * np.maximum(leaps - FREE_LEAP_SEMITONES, 0) * (overlaps_sec > -MAX_LEAP_REST_SEC)
    return np.where(last_notes == UNASSIGNED, 0, costs)
