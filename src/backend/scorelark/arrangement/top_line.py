"""The melodic line of one part."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.performance import PerformedNote, PerformedPart

MAX_CHORD_SPREAD_SEC = 0.06
REGISTER_WINDOW_SEC = 1.0
MAX_SKIPPED_NOTE_COUNT = 32

# A note at the top of its surroundings gains 1.
DEPTH_COST_PER_SEMITONE = 1 / 11
SOFTNESS_COST = 0.025
MIN_NOTE_GAIN = -0.45
STEP_GAIN = 0.5
FREE_LEAP_SEMITONES = 5
LEAP_COST_PER_SEMITONE = 0.09
INTERRUPTION_COST = 1.5
"""For a lower note that is struck while the previous note of the line is still held."""
MIN_HELD_OVERLAP_SEC = 0.15


def extract_top_line(part: PerformedPart) -> list[PerformedNote]:
    """Return notes that never overlap: all those of a melody instrument, or the tune on top of an accompaniment."""
    top_notes = select_top_notes(part.notes)
    if INSTRUMENTS[part.instrument].max_polyphony > 2 and top_notes:
        top_notes = remove_accompaniment(top_notes)
    return remove_overlaps(top_notes)


def select_top_notes(notes: Sequence[PerformedNote]) -> list[PerformedNote]:
    """Return the highest note of each chord."""
    top_notes: list[PerformedNote] = []
    for note in notes:
        if not top_notes or note.start_sec - top_notes[-1].start_sec > MAX_CHORD_SPREAD_SEC:
            top_notes.append(note)
        elif note.pitch_midi > top_notes[-1].pitch_midi:
            top_notes[-1] = note
    return top_notes


def remove_overlaps(notes: Sequence[PerformedNote]) -> list[PerformedNote]:
    shortened_notes = [
        replace(note, duration_sec=min(note.duration_sec, following.start_sec - note.start_sec))
        for note, following in pairwise(notes)
    ]
    return [*shortened_notes, *notes[-1:]]


def remove_accompaniment(notes: Sequence[PerformedNote]) -> list[PerformedNote]:
    """Return the subsequence of `notes` with the highest total gain: high, connected, and not under a held note."""
    totals: list[float] = []
    predecessors: list[int] = []
    for index, gain in enumerate(compute_note_gains(notes)):
        earlier_indices = range(max(0, index - MAX_SKIPPED_NOTE_COUNT), index)
        options = [(totals[other] + compute_link_gain(notes[other], notes[index]), other) for other in earlier_indices]
        total, predecessor = max([(0.0, -1), *options])
        totals.append(total + gain)
        predecessors.append(predecessor)
    line = []
    index = totals.index(max(totals))
    while index >= 0:
        line.append(notes[index])
        index = predecessors[index]
    return line[::-1]


def compute_note_gains(notes: Sequence[PerformedNote]) -> list[float]:
    """Rate each note by its loudness, and by its depth below the line on both sides, which spares a descending run."""
    starts_sec = [note.start_sec for note in notes]
    pitches = [note.pitch_midi for note in notes]
    gains = []
    for index, note in enumerate(notes):
        first_index = bisect_left(starts_sec, note.start_sec - REGISTER_WINDOW_SEC)
        end_index = bisect_right(starts_sec, note.start_sec + REGISTER_WINDOW_SEC)
        depth = (max(pitches[first_index : index + 1]) + max(pitches[index:end_index])) / 2 - note.pitch_midi
        softness = max(other.velocity for other in notes[first_index:end_index]) - note.velocity
        cost = DEPTH_COST_PER_SEMITONE * depth + SOFTNESS_COST * softness * (depth > 0)
        gains.append(max(MIN_NOTE_GAIN, note.confidence - cost))
    return gains


def compute_link_gain(previous: PerformedNote, note: PerformedNote) -> float:
    interval = note.pitch_midi - previous.pitch_midi
    if 0 < abs(interval) <= 2:
        return STEP_GAIN
    is_interruption = interval < 0 and previous.end_sec - note.start_sec > MIN_HELD_OVERLAP_SEC
    return -LEAP_COST_PER_SEMITONE * max(0, abs(interval) - FREE_LEAP_SEMITONES) - INTERRUPTION_COST * is_interruption
