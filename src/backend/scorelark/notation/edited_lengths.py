"""The lengths that a user has set, which take precedence over those that notation chooses."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.instruments import Instrument
from scorelark.domain.revision import Note, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.notation.note_placement import (
    choose_free_voice,
    convert_to_performed_time,
    list_overlapping_notes,
    snap_tick,
)
from scorelark.notation.subdivisions import get_beat_ticks, list_subdivisions
from scorelark.notation.voices import is_multi_voice


def restore_edited_lengths(notes: Sequence[Note], instrument: Instrument, revision: Revision) -> list[Note]:
    """End each note of one part that has an edited end at that time, or as near to it as the grid allows."""
    notes = list(notes)
    for index, note in enumerate(notes):
        if note.has_edited_end:
            notes[index] = restore_length(note, notes[:index] + notes[index + 1 :], instrument, revision)
    return notes


def restore_length(note: Note, other_notes: list[Note], instrument: Instrument, revision: Revision) -> Note:
    end_tick = min(find_nearest_slot_tick(note.end_sec, revision), revision.end_tick)
    if end_tick <= note.start_tick:
        return note
    end_tick = snap_tick(end_tick, note.start_tick + 1, [*other_notes, replace(note, duration_ticks=0)], revision)
    if not is_multi_voice(instrument):
        end_tick = min([end_tick, *(other.start_tick for other in other_notes if other.start_tick > note.start_tick)])
        return replace(note, duration_ticks=end_tick - note.start_tick)
    note = replace(note, duration_ticks=end_tick - note.start_tick)
    return replace(note, voice=choose_free_voice(note, list_overlapping_notes(note, other_notes)))


def find_nearest_slot_tick(time_sec: float, revision: Revision) -> int:
    beat_ticks = get_beat_ticks(revision)
    beat_start = int(TempoMap(revision.beats).convert_to_ticks(time_sec) // beat_ticks) * beat_ticks
    slot_ticks = {
        tick
        for subdivision in list_subdivisions(revision)
        for tick in range(beat_start, beat_start + beat_ticks + 1, beat_ticks // subdivision.slot_count)
    }
    return min(sorted(slot_ticks), key=lambda tick: abs(convert_to_performed_time(tick, revision) - time_sec))
