"""Edits of a revision, as the editor makes them."""

from scorelark.domain.document import parse_revision, serialize_revision
from scorelark.domain.operations import PutNote
from scorelark.notation.editing import apply_operations


def edit_note(revision, note_index, **changes):
    note = revision.notes[note_index]
    fields = {name: getattr(note, name) for name in ("id", "part_id", "pitch_midi", "start_tick", "duration_ticks")}
    return apply_operations(revision, [PutNote(**(fields | changes))])


def save_each_operation(revision, *operations):
    """Apply each operation as an edit of its own, and store its result as JSON."""
    for operation in operations:
        revision = parse_revision(serialize_revision(apply_operations(revision, [operation])))
    return revision
