"""Corrections of one part. They leave the other parts and the measures alone."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.fretboard import get_part_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Family, Instrument
from scorelark.domain.operations import MergeParts, RemovePart, SetInstrument, SetTuning
from scorelark.domain.ranges import fit_to_range
from scorelark.domain.revision import Note, Part, Revision
from scorelark.notation.fingering import assign_strings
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
    part = replace(part, tuning=operation.tuning, capo=operation.capo)
    return replace_part(revision, part, fit_pitches(part, list_part_notes(revision, part.id)))


def set_instrument(revision: Revision, operation: SetInstrument) -> Revision:
    if operation.instrument not in INSTRUMENTS:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"instrument={operation.instrument!r} is not in the catalogue")
    part = get_part(revision, operation.part_id)
    old_instrument, instrument = INSTRUMENTS[part.instrument], INSTRUMENTS[operation.instrument]
    validate_compatibility(old_instrument, instrument)
    part, notes = replace(part, instrument=instrument.code, confidence=1.0), list_part_notes(revision, part.id)
    if instrument.family is not Family.KEYS:
        revision = remove_pedal_marks(revision, part.id)
    if instrument.is_tab_capable and instrument.tuning == old_instrument.tuning:
        # The same guitar with another sound keeps its tuning, capo and strings.
        notes = fit_to_range(notes, get_pitch_range(part))
        return replace_part(revision, part, assign_strings(notes, get_part_fretboard(part)))
    part = replace(part, has_tab=instrument.is_tab_capable, tuning=instrument.tuning, capo=0)
    if (instrument.staff_count, is_multi_voice(instrument)) == (
        old_instrument.staff_count,
        is_multi_voice(old_instrument),
    ):
        return replace_part(revision, part, fit_pitches(part, [replace(note, technique=None) for note in notes]))
    notes = fit_to_instrument(part, [replace(note, voice=1) for note in notes])
    return replace_part(revision, part, notate_part_rhythm(part, notes, revision))


def merge_parts(revision: Revision, operation: MergeParts) -> Revision:
    source, target = get_part(revision, operation.source_part_id), get_part(revision, operation.target_part_id)
    if source is target:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"sourcePartId and targetPartId are both {source.id!r}")
    validate_compatibility(INSTRUMENTS[source.instrument], INSTRUMENTS[target.instrument])
    part = replace(target, source_part_ids=target.source_part_ids + source.source_part_ids)
    notes = fit_to_instrument(part, list_part_notes(revision, source.id, target.id))
    revision = remove_part(revision, RemovePart(part_id=source.id))
    return replace_part(revision, part, notate_part_rhythm(part, notes, revision))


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


def remove_pedal_marks(revision: Revision, part_id: str) -> Revision:
    return replace(revision, pedal_marks=tuple(mark for mark in revision.pedal_marks if mark.part_id != part_id))


def replace_part(revision: Revision, new_part: Part, part_notes: Sequence[Note]) -> Revision:
    parts = order_and_name_parts(
        [new_part if part.id == new_part.id else part for part in revision.parts], revision.mode
    )
    other_notes = [note for note in revision.notes if note.part_id != new_part.id]
    return replace_notes(replace(revision, parts=parts), [*other_notes, *part_notes])
