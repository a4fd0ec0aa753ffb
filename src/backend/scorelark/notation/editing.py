"""Application of a user's operations, each a pure function from `Revision` to `Revision`."""

from collections.abc import Callable, Iterable
from dataclasses import replace
from typing import Any

from scorelark.domain import operations
from scorelark.domain.revision import Revision
from scorelark.notation import chord_edits, note_edits, part_corrections, pitch_corrections, rhythm_corrections

PartSetting = operations.SetTuning | operations.SetInstrument


def set_composer(revision: Revision, operation: operations.SetComposer) -> Revision:
    return replace(revision, composer=" ".join(operation.composer.split()))


def set_chord_visibility(revision: Revision, operation: operations.SetChordVisibility) -> Revision:
    return replace(revision, shows_chords=operation.shows_chords)


OPERATION_HANDLERS: dict[type, Callable[[Revision, Any], Revision]] = {
    operations.PutNote: note_edits.put_note,
    operations.DeleteNote: note_edits.delete_note,
    operations.PutChord: chord_edits.put_chord,
    operations.DeleteChord: chord_edits.delete_chord,
    operations.SetTimeSignature: rhythm_corrections.set_time_signature,
    operations.MoveDownbeat: rhythm_corrections.move_downbeat,
    operations.ScaleTempo: rhythm_corrections.scale_tempo,
    operations.SetGrid: rhythm_corrections.set_grid,
    operations.SetSwing: rhythm_corrections.set_swing,
    operations.SetKey: pitch_corrections.set_key,
    operations.Transpose: pitch_corrections.transpose_score,
    operations.SetTuning: part_corrections.set_tuning,
    operations.SetInstrument: part_corrections.set_instrument,
    operations.MergeParts: part_corrections.merge_parts,
    operations.RemovePart: part_corrections.remove_part,
    operations.SetComposer: set_composer,
    operations.SetChordVisibility: set_chord_visibility,
}


def apply_operations(revision: Revision, edit_operations: Iterable[operations.Operation]) -> Revision:
    """Apply `edit_operations` in order, keeping `revision.number`. Raises `EngineError` with `INVALID_EDIT`."""
    for operation in combine_corrections(edit_operations):
        revision = OPERATION_HANDLERS[type(operation)](revision, operation)
    return revision


def combine_corrections(edit_operations: Iterable[operations.Operation]) -> list[operations.Operation]:
    """Reduce consecutive changes of one setting to one, so that a value that was only tried moves no note."""
    combined_operations: list[operations.Operation] = []
    for operation in edit_operations:
        previous = combined_operations[-1] if combined_operations else None
        if isinstance(previous, operations.Transpose) and isinstance(operation, operations.Transpose):
            combined_operations[-1] = operations.Transpose(semitones=previous.semitones + operation.semitones)
        elif is_same_part_setting(previous, operation):
            combined_operations[-1] = operation
        else:
            combined_operations.append(operation)
    return combined_operations


def is_same_part_setting(first: operations.Operation | None, second: operations.Operation) -> bool:
    if isinstance(first, PartSetting) and isinstance(second, PartSetting):
        return (first.type, first.part_id) == (second.type, second.part_id)
    return False
