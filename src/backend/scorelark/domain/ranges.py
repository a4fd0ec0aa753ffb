"""Octave shifts that bring a line into an instrument's range."""

from collections.abc import Sequence
from dataclasses import replace
from typing import TypeVar

from scorelark.domain.performance import PerformedNote
from scorelark.domain.revision import Note

PHRASE_GAP_SEC = 0.3
OCTAVE_SHIFT_COST = 0.1
"""A phrase moves when that brings more than this fraction of its notes into range, per octave."""

TimedNote = TypeVar("TimedNote", PerformedNote, Note)


def split_into_phrases(notes: Sequence[TimedNote]) -> list[list[TimedNote]]:
    """Split `notes`, sorted by start, at each silence of at least `PHRASE_GAP_SEC`."""
    phrases: list[list[TimedNote]] = []
    sounding_until_sec = float("-inf")
    for note in notes:
        if note.start_sec - sounding_until_sec >= PHRASE_GAP_SEC:
            phrases.append([])
        phrases[-1].append(note)
        sounding_until_sec = max(sounding_until_sec, note.end_sec)
    return phrases


def fold_into_range(pitch_midi: int, pitch_range: tuple[int, int]) -> int:
    """Move `pitch_midi` by the fewest octaves into `pitch_range`, which spans at least an octave."""
    lowest_pitch, highest_pitch = pitch_range
    if pitch_midi < lowest_pitch:
        return lowest_pitch + (pitch_midi - lowest_pitch) % 12
    if pitch_midi > highest_pitch:
        return highest_pitch - (highest_pitch - pitch_midi) % 12
    return pitch_midi


def choose_octave_shift(pitches: Sequence[int], pitch_range: tuple[int, int]) -> int:
    """Return the shift in semitones that leaves the fewest `pitches` outside `pitch_range`."""

    def compute_cost(shift: int) -> float:
        outside_count = sum(not pitch_range[0] <= pitch + shift <= pitch_range[1] for pitch in pitches)
        return outside_count / len(pitches) + OCTAVE_SHIFT_COST * abs(shift) / 12

    return min(range(-48, 49, 12), key=compute_cost)


def fit_to_range(notes: Sequence[TimedNote], pitch_range: tuple[int, int]) -> list[TimedNote]:
    """Move whole phrases by octaves, and then any single note that is still outside `pitch_range`."""
    fitted_notes: list[TimedNote] = []
    for phrase in split_into_phrases(notes):
        shift = choose_octave_shift([note.pitch_midi for note in phrase], pitch_range)
        fitted_notes += [
            replace(note, pitch_midi=fold_into_range(note.pitch_midi + shift, pitch_range)) for note in phrase
        ]
    return fitted_notes
