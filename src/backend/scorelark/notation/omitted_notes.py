"""Notes that are left out of the written score. Each is held by a written note, and moves or is deleted with it."""

from collections.abc import Sequence
from dataclasses import fields, replace
from typing import Any

from scorelark.domain.revision import Note, OmittedNote

COPIED_FIELD_NAMES = tuple(field.name for field in fields(OmittedNote) if field.name != "interval_semitones")


def omit_other_notes(written_notes: list[Note], chord: Sequence[Note]) -> list[Note]:
    """Return `written_notes`, with each other note of `chord` held by the one that is nearest in pitch."""
    if len(written_notes) in (0, len(chord)):
        return written_notes
    notes_by_id = {note.id: note for note in written_notes}
    for note in chord:
        if note.id not in notes_by_id:
            holder = min(notes_by_id.values(), key=lambda other: abs(other.pitch_midi - note.pitch_midi))
            notes_by_id[holder.id] = set_omitted_notes(
                holder, [*list_omitted_notes(holder), note, *list_omitted_notes(note)]
            )
    return list(notes_by_id.values())


def set_omitted_notes(holder: Note, notes: Sequence[Note]) -> Note:
    omitted_notes = tuple(
        OmittedNote(interval_semitones=note.pitch_midi - holder.pitch_midi, **get_copied_fields(note)) for note in notes
    )
    return replace(holder, omitted_notes=omitted_notes)


def list_omitted_notes(holder: Note) -> list[Note]:
    """Return the notes that `holder` holds, on its staff and without a length in ticks, a spelling or a string."""
    return [
        Note(
            part_id=holder.part_id,
            pitch_midi=holder.pitch_midi + note.interval_semitones,
            start_tick=holder.start_tick,
            duration_ticks=0,
            spelling="",
            staff=holder.staff,
            voice=holder.voice,
            **get_copied_fields(note),
        )
        for note in holder.omitted_notes
    ]


def get_copied_fields(note: Note | OmittedNote) -> dict[str, Any]:
    return {name: getattr(note, name) for name in COPIED_FIELD_NAMES}
