"""Division of a keyboard part between the hands, by a split pitch that moves with the music."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

import numpy as np

from scorelark.domain.revision import Note
from scorelark.domain.viterbi import FloatArray, find_cheapest_path
from scorelark.notation.grouping import list_performed_chords

SPLIT_PITCHES = np.arange(39.5, 85)
CENTRAL_SPLIT_PITCH = 56.5
COMFORTABLE_SPAN_SEMITONES = 12
MAX_SPAN_SEMITONES = 14
MAX_HAND_NOTE_COUNT = 5
LEGATO_OVERLAP_SEC = 0.12
MAX_HELD_CHORD_COUNT = 2
"""When more earlier onsets still sound, the pedal or the strings sustain them, not the fingers."""
CLEARANCE_SEMITONES = 2
"""The split prefers the gap between the hands: a note nearer to it than this adds to its cost."""
REACH_SEMITONES = 14
"""A note farther from the split than this draws the split towards it."""

OFF_CENTER_COST = 0.045
CROWDING_COST = 0.2
REACH_COST = 0.05
SPAN_COST = 0.01
STRETCH_COST = 2.0
UNPLAYABLE_COST = 6.0
SPLIT_MOVE_COST = 0.3


def assign_hands(notes: Sequence[Note]) -> list[Note]:
    """Put each note on staff 1, the right hand, or on staff 2."""
    chords = list_performed_chords(notes)
    state_costs = np.array([compute_split_costs(pitches) for pitches in list_depressed_keys(chords)])
    path = find_cheapest_path(state_costs, SPLIT_MOVE_COST * np.abs(SPLIT_PITCHES - SPLIT_PITCHES[:, None]))
    return [
        replace(note, staff=1 if note.pitch_midi > SPLIT_PITCHES[split_index] else 2)
        for chord, split_index in zip(chords, path, strict=True)
        for note in chord
    ]


def list_depressed_keys(chords: list[list[Note]]) -> list[tuple[int, ...]]:
    """Return for each chord its pitches and those that are still held, in ascending order."""
    depressed_keys = []
    held_chords: list[list[Note]] = []
    for chord in chords:
        release_sec = chord[0].start_sec + LEGATO_OVERLAP_SEC
        held_chords = [
            notes for held in held_chords if (notes := [note for note in held if note.end_sec > release_sec])
        ]
        fingered_chords = [*held_chords, chord] if len(held_chords) <= MAX_HELD_CHORD_COUNT else [chord]
        depressed_keys.append(tuple(sorted({note.pitch_midi for notes in fingered_chords for note in notes})))
        held_chords.append(chord)
    return depressed_keys


@lru_cache(maxsize=4096)
def compute_split_costs(pitches: tuple[int, ...]) -> FloatArray:
    """Return the cost of each of `SPLIT_PITCHES` for a chord with the ascending `pitches`."""
    distances = np.abs(SPLIT_PITCHES - np.array(pitches)[:, None])
    costs = OFF_CENTER_COST * np.abs(SPLIT_PITCHES - CENTRAL_SPLIT_PITCH)
    costs += CROWDING_COST * (CLEARANCE_SEMITONES - distances).clip(0).sum(axis=0)
    costs += REACH_COST * (distances - REACH_SEMITONES).clip(0).sum(axis=0)
    costs_by_left_count = [
        compute_hand_cost(pitches[:left_count]) + compute_hand_cost(pitches[left_count:])
        for left_count in range(len(pitches) + 1)
    ]
    return np.asarray(costs + np.take(costs_by_left_count, np.searchsorted(pitches, SPLIT_PITCHES)))


def compute_hand_cost(pitches: tuple[int, ...]) -> float:
    span = pitches[-1] - pitches[0] if pitches else 0
    is_unplayable = span > MAX_SPAN_SEMITONES or len(pitches) > MAX_HAND_NOTE_COUNT
    cost = SPAN_COST * span * len(pitches) + STRETCH_COST * (span > COMFORTABLE_SPAN_SEMITONES)
    return cost + UNPLAYABLE_COST * is_unplayable
