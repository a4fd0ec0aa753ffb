"""Grouping of notes."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

from scorelark.domain.revision import Note

MAX_CHORD_GAP_SEC = 0.04
MAX_CHORD_SPREAD_SEC = 0.12

GroupKey = TypeVar("GroupKey", bound=Hashable)


def group_notes(notes: Iterable[Note], get_key: Callable[[Note], GroupKey]) -> dict[GroupKey, list[Note]]:
    groups = defaultdict(list)
    for note in notes:
        groups[get_key(note)].append(note)
    return groups


def list_written_chords(notes: Iterable[Note]) -> list[list[Note]]:
    """Group `notes` by `start_tick`, in time order, each group from its lowest pitch."""
    sorted_notes = sorted(notes, key=lambda note: (note.start_tick, note.pitch_midi))
    return list(group_notes(sorted_notes, lambda note: note.start_tick).values())


def list_performed_chords(notes: Iterable[Note]) -> list[list[Note]]:
    """Group the notes that were struck or strummed together, in time order."""
    chords: list[list[Note]] = []
    for note in sorted(notes, key=lambda note: note.start_sec):
        if chords and is_chord_member(note, chords[-1]):
            chords[-1].append(note)
        else:
            chords.append([note])
    return chords


def is_chord_member(note: Note, chord: list[Note]) -> bool:
    return (
        note.start_sec - chord[-1].start_sec <= MAX_CHORD_GAP_SEC
        and note.start_sec - chord[0].start_sec <= MAX_CHORD_SPREAD_SEC
        and all(note.pitch_midi != member.pitch_midi for member in chord)
    )
