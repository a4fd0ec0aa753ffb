"""What the viewer and the editor draw: MusicXML chunks, and previews of unsaved edits."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.document import build_revision_document
from scorelark.domain.operations import LocalEdit
from scorelark.domain.revision import Note, Revision
from scorelark.exporters.chunks import count_chunks, find_changed_chunks, write_chunks
from scorelark.server.database import release_connection
from scorelark.server.revisions.edits import apply_edit
from scorelark.server.revisions.files import load_revision
from scorelark.server.revisions.models import ScoreRevision
from scorelark.server.revisions.schemas import (
    DEFAULT_CHUNK_COUNT,
    ChunkPageResponse,
    ChunkRange,
    ChunkResponse,
    PreviewRevisionRequest,
    RevisionPreviewResponse,
)


def build_chunk_page(score_revision: ScoreRevision, chunk_range: ChunkRange) -> ChunkPageResponse:
    release_connection()
    revision = load_revision(score_revision.score_file_key)
    chunk_count = count_chunks(revision)
    chunks = build_chunks(revision, chunk_range.list_indices(chunk_count))
    return ChunkPageResponse(chunk_count=chunk_count, chunks=chunks)


def build_chunks(revision: Revision, chunk_indices: Sequence[int]) -> list[ChunkResponse]:
    return [ChunkResponse.model_validate(chunk) for chunk in write_chunks(revision, chunk_indices)]


def build_preview(score_revision: ScoreRevision, request: PreviewRevisionRequest) -> RevisionPreviewResponse:
    release_connection()
    base = load_revision(score_revision.score_file_key)
    edited = apply_edit(score_revision.score_file_key, request.operations)
    chunk_count = count_chunks(edited)
    changed_indices = sorted(find_changed_chunks(base, edited))
    chunk_indices: Sequence[int] = changed_indices[:DEFAULT_CHUNK_COUNT]
    if request.chunk_range:
        chunk_indices = request.chunk_range.list_indices(chunk_count)

    has_only_local_edits = all(isinstance(operation, LocalEdit) for operation in request.operations)
    is_local = has_only_local_edits and replace(edited, notes=base.notes, chords=base.chords) == base
    return RevisionPreviewResponse(
        revision=None if is_local else build_revision_document(edited),
        changed_notes=find_changed_notes(base, edited) if is_local else [],
        deleted_note_ids=find_deleted_note_ids(base, edited) if is_local else [],
        chords=edited.chords,
        changed_chunk_indices=changed_indices,
        chunk_count=chunk_count,
        chunks=build_chunks(edited, chunk_indices),
    )


def find_changed_notes(base: Revision, edited: Revision) -> list[Note]:
    base_notes = {note.id: note for note in base.notes}
    # An untouched note is the same object, which is much faster to test than equality.
    replaced_notes = [note for note in edited.notes if note is not base_notes.get(note.id)]
    return [note for note in replaced_notes if note != base_notes.get(note.id)]


def find_deleted_note_ids(base: Revision, edited: Revision) -> list[str]:
    remaining_ids = {note.id for note in edited.notes}
    return [note.id for note in base.notes if note.id not in remaining_ids]
