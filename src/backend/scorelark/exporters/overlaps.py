"""Notes that cannot sound together: a key or a string that is struck again stops its previous note."""

from collections.abc import Callable, Hashable, Sequence
from dataclasses import replace

from scorelark.domain.revision import Note


def shorten_overlapping_notes(notes: Sequence[Note], get_resource: Callable[[Note], Hashable]) -> list[Note]:
    """End each of the sorted `notes` no later than the start of the next note with the same resource."""
    shortened_notes = list(notes)
    # By resource: the earliest start seen so far, and the start that follows it.
    later_starts: dict[Hashable, tuple[int, int | None]] = {}
    for index in reversed(range(len(notes))):
        note = notes[index]
        resource = get_resource(note)
        start_tick, limit_tick = later_starts.get(resource, (note.start_tick, None))
        if start_tick > note.start_tick:
            limit_tick = start_tick
        later_starts[resource] = note.start_tick, limit_tick
        if limit_tick is not None and note.start_tick + note.duration_ticks > limit_tick:
            shortened_notes[index] = replace(note, duration_ticks=limit_tick - note.start_tick)
    return shortened_notes


def get_written_resource(note: Note) -> Hashable:
    """Return the string of a fretted note, and otherwise its pitch within its voice."""
    return note.string_fret.string if note.string_fret else (note.staff, note.voice, note.pitch_midi)
