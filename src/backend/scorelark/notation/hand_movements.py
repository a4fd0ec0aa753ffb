"""The effort of going from one grip of a fretted instrument to the next."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from scorelark.domain.fretboard import ChordShape
from scorelark.domain.revision import Note
from scorelark.domain.viterbi import FloatArray

SHIFT_COST = 0.9
SHIFT_COST_PER_FRET = 0.15
SHIFT_REFERENCE_SEC = 0.3
"""A shift is easier when there is more time than this between two attacks, and harder when there is less."""
SHIFT_URGENCY_RANGE = (0.4, 1.3)
STRING_JUMP_COST = 0.2
"""Per string between the nearest strings of two consecutive grips."""
DAMPING_COST = 1.5
"""For stopping a note that was heard to ring on, by using its string or by moving the hand off its fret."""
MIN_RINGING_SEC = 0.08


@dataclass(frozen=True)
class Grips:
    """The ways to hold one chord. The arrays are parallel to `shapes`."""

    shapes: list[ChordShape]
    hand_positions: FloatArray
    costs: FloatArray
    strings: NDArray[np.integer]
    """Of shape (grip, note), like `frets`."""
    frets: NDArray[np.integer]


def compute_movement_costs(chords: Sequence[Sequence[Note]], grips_by_chord: Sequence[Grips]) -> FloatArray:
    """Return costs of shape (chord - 1, previous grip, grip). Narrow types keep a long part within a few MB."""
    hand_positions = np.array([grips.hand_positions for grips in grips_by_chord], np.int8)
    distances = np.abs(hand_positions[1:, None, :] - hand_positions[:-1, :, None])
    intervals_sec = np.diff([chord[0].start_sec for chord in chords]).clip(MIN_RINGING_SEC)
    urgencies = np.sqrt(SHIFT_REFERENCE_SEC / intervals_sec).clip(*SHIFT_URGENCY_RANGE)
    costs = np.float32(SHIFT_COST_PER_FRET) * distances
    costs += np.float32(SHIFT_COST) * (distances > 0)
    costs *= urgencies[:, None, None]
    costs += np.float32(STRING_JUMP_COST) * count_jumped_strings(grips_by_chord)
    costs += np.float32(DAMPING_COST) * find_damped_notes(chords, grips_by_chord, distances > 0)
    return np.asarray(costs)


def count_jumped_strings(grips_by_chord: Sequence[Grips]) -> NDArray[np.integer]:
    first_strings = np.array([grips.strings.min(axis=1) for grips in grips_by_chord], np.int8)
    last_strings = np.array([grips.strings.max(axis=1) for grips in grips_by_chord], np.int8)
    downward_distances = first_strings[1:, None, :] - last_strings[:-1, :, None]
    upward_distances = first_strings[:-1, :, None] - last_strings[1:, None, :]
    return np.asarray(np.maximum(downward_distances, upward_distances) - 1).clip(0)


def find_damped_notes(
    chords: Sequence[Sequence[Note]], grips_by_chord: Sequence[Grips], is_shift: NDArray[np.bool_]
) -> NDArray[np.bool_]:
    """Return whether each movement stops a note of the previous chord that is still sounding."""
    is_damped = np.zeros_like(is_shift)
    for index, (chord, next_chord) in enumerate(pairwise(chords)):
        next_pitches = {note.pitch_midi for note in next_chord}
        grips, next_grips = grips_by_chord[index : index + 2]
        for note_index, note in enumerate(chord):
            if note.end_sec > next_chord[0].start_sec + MIN_RINGING_SEC and note.pitch_midi not in next_pitches:
                takes_string = (grips.strings[:, note_index, None, None] == next_grips.strings).any(axis=2)
                leaves_fret = is_shift[index] & (grips.frets[:, note_index, None] > 0)
                is_damped[index] |= takes_string | leaves_fret
    return is_damped
