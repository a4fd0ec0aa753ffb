"""Corrections of one part. They leave the other parts and the measures alone."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.fretboard import get_part_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Family, Instrument
from scorelark.domain.operations import MergeParts, RemovePart, SetInstrument, SetTuning
from scorelark.domain.revision import Note, Part, Revision
from scorelark.notation.grouping import group_notes
from scorelark.notation.measure_layout import replace_notes
from scorelark.notation.parts import fit_pitches, fit_to_instrument, get_part, get_pitch_range, order_and_name_parts
from scorelark.notation.rhythm import notate_part_rhythm
from scorelark.notation.voices import is_multi_voice


def set_tuning(revision: Revision, operation: SetTuning) -> Revision:
    part = get_part(revision, operation.part_id)
    if not part.has_tab:
        raise EngineError(
            EngineErrorCode.INVALID_EDIT, f"instrument={part.instrument} of partId={part.id} has no frets"
        )
    if (operation.tuning, operation.capo) == (part.tuning, part.capo):
        return revision
    part = replace(part, tuning=operation.tuning, capo=operation.capo)
    return replace_part(revision, part, fit_pitches(part, list_part_notes(revision, part.id), get_pitch_range(part)))


def set_instrument(revision: Revision, operation: SetInstrument) -> Revision:
    if operation.instrument not in INSTRUMENTS:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"instrument={operation.instrument!r} is not in the catalogue")
    part = get_part(revision, operation.part_id)
    old_instrument, instrument = INSTRUMENTS[part.instrument], INSTRUMENTS[operation.instrument]
    validate_compatibility(old_instrument, instrument)
    part, notes = replace(part, instrument=instrument.code, confidence=1.0), list_part_notes(revision, part.id)
    if instrument.family is not Family.KEYS:
        revision = remove_pedal_marks(revision, part.id)
    if instrument is old_instrument:
        return replace_part(revision, part, notes)
    if instrument.is_tab_capable and instrument.tuning == old_instrument.tuning:
        # The same guitar with another sound keeps its tuning and capo, and its strings unless it has too few frets.
        highest_fret = get_part_fretboard(part).highest_fret
        if any(note.string_fret and note.string_fret.fret > highest_fret for note in notes):
            notes = fit_pitches(part, notes, get_pitch_range(part))
        return replace_part(revision, part, notes)
    part = replace(part, has_tab=instrument.is_tab_capable, tuning=instrument.tuning, capo=0)
    if has_same_staves_and_voices(old_instrument, instrument):
        notes = notes if part.has_tab else [replace(note, technique=None) for note in notes]
        return replace_part(revision, part, fit_pitches(part, notes, get_pitch_range(part)))
    notes = fit_to_instrument(part, [replace(note, voice=1) for note in notes])
    return replace_part(revision, part, notate_part_rhythm(part, notes, revision))


def has_same_staves_and_voices(first: Instrument, second: Instrument) -> bool:
    return first.staff_count == second.staff_count and is_multi_voice(first) == is_multi_voice(second)


def merge_parts(revision: Revision, operation: MergeParts) -> Revision:
    source, target = get_part(revision, operation.source_part_id), get_part(revision, operation.target_part_id)
    if source is target:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"sourcePartId and targetPartId are both {source.id!r}")
    validate_compatibility(INSTRUMENTS[source.instrument], INSTRUMENTS[target.instrument])
    part = replace(target, source_part_ids=target.source_part_ids + source.source_part_ids)
    notes = merge_unisons(fit_to_instrument(part, list_part_notes(revision, source.id, target.id)))
    revision = remove_part(transfer_pedal_marks(revision, source, target), RemovePart(part_id=source.id))
    return replace_part(revision, part, notate_part_rhythm(part, notes, revision))


def merge_unisons(notes: Sequence[Note]) -> list[Note]:
    """Reduce the notes that share a tick and a pitch to the longest, with the lyric of any of them."""
    merged_notes = []
    for unison in group_notes(notes, lambda note: (note.start_tick, note.pitch_midi)).values():
        longest_note = max(unison, key=lambda note: note.duration_ticks)
        lyric = next((note.lyric for note in (longest_note, *unison) if note.lyric), None)
        omitted_notes = tuple(omitted_note for note in unison for omitted_note in note.omitted_notes)
        merged_notes.append(replace(longest_note, lyric=lyric, omitted_notes=omitted_notes))
    return merged_notes


def remove_part(revision: Revision, operation: RemovePart) -> Revision:
    removed_part = get_part(revision, operation.part_id)
    if len(revision.parts) == 1:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"partId={removed_part.id!r} is the only part")
    return replace(
        remove_pedal_marks(revision, removed_part.id),
        parts=order_and_name_parts([part for part in revision.parts if part is not removed_part], revision.mode),
        notes=tuple(note for note in revision.notes if note.part_id != removed_part.id),
    )


def validate_compatibility(source: Instrument, target: Instrument) -> None:
    if source.is_drums != target.is_drums:
        message = f"notes of instrument={source.code} cannot move to instrument={target.code}: only one is pitched"
        raise EngineError(EngineErrorCode.INVALID_EDIT, message)


def list_part_notes(revision: Revision, *part_ids: str) -> list[Note]:
    return [note for note in revision.notes if note.part_id in part_ids]


def transfer_pedal_marks(revision: Revision, source: Part, target: Part) -> Revision:
    """Give the marks of `source` to `target`, if that is a keyboard without marks of its own."""
    has_own_marks = any(mark.part_id == target.id for mark in revision.pedal_marks)
    if has_own_marks or INSTRUMENTS[target.instrument].family is not Family.KEYS:
        return revision
    marks = [replace(mark, part_id=target.id) if mark.part_id == source.id else mark for mark in revision.pedal_marks]
    return replace(revision, pedal_marks=tuple(marks))


def remove_pedal_marks(revision: Revision, part_id: str) -> Revision:
    return replace(revision, pedal_marks=tuple(mark for mark in revision.pedal_marks if mark.part_id != part_id))


def replace_part(revision: Revision, new_part: Part, part_notes: Sequence[Note]) -> Revision:
    parts = order_and_name_parts(
        [new_part if part.id == new_part.id else part for part in revision.parts], revision.mode
    )
    other_notes = [note for note in revision.notes if note.part_id != new_part.id]
    return replace_notes(replace(revision, parts=parts), [*other_notes, *part_notes])
