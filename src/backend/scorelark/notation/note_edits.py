"""Edits of single notes. They change nothing beyond the note and those that it touches."""

from dataclasses import replace
from statistics import mean

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.fretboard import ChordShape, get_part_fretboard
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.operations import DeleteNote, PutNote
from scorelark.domain.pitch import get_pitch_class
from scorelark.domain.revision import Note, Part, Revision
from scorelark.notation.measure_layout import replace_notes
from scorelark.notation.note_placement import list_overlapping_notes, place_note
from scorelark.notation.omitted_notes import list_omitted_notes, set_omitted_notes
from scorelark.notation.parts import get_part, get_writable_range
from scorelark.notation.spelling import choose_spelling

MIDDLE_C_PITCH = 60


def delete_note(revision: Revision, operation: DeleteNote) -> Revision:
    """Delete a note. One that is already absent is no error, so that concurrent deletions agree."""
    return replace(revision, notes=tuple(note for note in revision.notes if note.id != operation.id))


def put_note(revision: Revision, operation: PutNote) -> Revision:
    part = get_part(revision, operation.part_id)
    validate_pitch(operation.pitch_midi, part)
    validate_note_id(operation.id, revision)
    notes_by_id = {note.id: note for note in revision.notes}
    previous_note = notes_by_id.pop(operation.id, None)
    part_notes = [note for note in notes_by_id.values() if note.part_id == part.id]

    note = replace(
        previous_note or build_empty_note(operation),
        part_id=part.id,
        pitch_midi=operation.pitch_midi,
        velocity=operation.velocity,
        confidence=1.0,
        staff=choose_staff(operation, part, previous_note),
        lyric=" ".join((operation.lyric or "").split()) or None,
        finger=operation.finger,
        technique=operation.technique if part.has_tab else None,
    )
    if previous_note is not None:
        note = set_omitted_notes(note, list_omitted_notes(previous_note) if previous_note.part_id == part.id else [])
    note, *trimmed_notes = place_note(note, previous_note, operation, part_notes, revision)
    note = replace(note, spelling=choose_edited_spelling(note, operation, revision))
    notes_by_id |= {changed_note.id: changed_note for changed_note in trimmed_notes}
    if part.has_tab:
        overlapping_notes = list_overlapping_notes(note, [notes_by_id[other.id] for other in part_notes])
        notes_by_id |= {member.id: member for member in choose_strings(note, overlapping_notes, operation.string, part)}
    else:
        notes_by_id[note.id] = replace(note, string_fret=None)
    return replace_notes(revision, notes_by_id.values())


def validate_pitch(pitch_midi: int, part: Part) -> None:
    lowest_pitch, highest_pitch = get_writable_range(part)
    if not lowest_pitch <= pitch_midi <= highest_pitch:
        message = f"pitchMidi={pitch_midi} is outside the range {lowest_pitch} to {highest_pitch} of partId={part.id}"
        raise EngineError(EngineErrorCode.INVALID_EDIT, message)


def validate_note_id(note_id: str, revision: Revision) -> None:
    if any(note.id == note_id for holder in revision.notes for note in holder.omitted_notes):
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"id={note_id!r} is a note that the score omits")


def build_empty_note(operation: PutNote) -> Note:
    return Note(
        id=operation.id,
        part_id=operation.part_id,
        pitch_midi=operation.pitch_midi,
        start_sec=0,
        duration_sec=0,
        start_tick=-1,
        duration_ticks=0,
        spelling="",
    )


def choose_staff(operation: PutNote, part: Part, previous_note: Note | None) -> int:
    if INSTRUMENTS[part.instrument].staff_count == 1:
        return 1
    if operation.staff is not None:
        return operation.staff
    if previous_note is not None and previous_note.part_id == part.id:
        return previous_note.staff
    return 1 if operation.pitch_midi >= MIDDLE_C_PITCH else 2


def choose_edited_spelling(note: Note, operation: PutNote, revision: Revision) -> str:
    for spelling in (operation.spelling, note.spelling):
        if spelling and get_pitch_class(spelling) == note.pitch_midi % 12:
            return spelling
    return choose_spelling(note, revision)


def choose_strings(note: Note, overlapping_notes: list[Note], requested_string: int | None, part: Part) -> list[Note]:
    """Finger the chord of `note`, moving its other notes only to free a string, and avoiding strings that sound."""
    other_notes = [other for other in overlapping_notes if other.start_tick == note.start_tick]
    sounding_strings = {other.string_fret.string for other in overlapping_notes if other.string_fret}
    fretboard, chord = get_part_fretboard(part), [note, *other_notes]
    shapes = fretboard.list_shapes([member.pitch_midi for member in chord], fretboard.fret_count)
    if not shapes:
        message = f"pitchMidi={note.pitch_midi} has no free string at startTick={note.start_tick}"
        raise EngineError(EngineErrorCode.INVALID_EDIT, message)
    current_frets = [member.string_fret.fret for member in chord if member.string_fret]
    hand_fret = mean(current_frets or [0])

    def rank_shape(shape: ChordShape) -> tuple[bool, int, bool, float]:
        moved_count = sum(other.string_fret != position for other, position in zip(other_notes, shape[1:], strict=True))
        string, fret = shape[0].string, shape[0].fret
        return string != requested_string, moved_count, string in sounding_strings, abs(fret - hand_fret)

    best_shape = min(shapes, key=rank_shape)
    return [replace(member, string_fret=position) for member, position in zip(chord, best_shape, strict=True)]
