"""Bodies and queries of the revision routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field, RootModel

from scorelark.domain.document import RevisionDocument
from scorelark.domain.operations import Operation
from scorelark.domain.revision import Chord, Note
from scorelark.server.revisions.models import RevisionAuthor
from scorelark.server.schemas import ApiModel, IdempotencyKey, ResponseModel

DEFAULT_CHUNK_COUNT, MAX_CHUNK_COUNT = 8, 16
MAX_OPERATION_COUNT = 5000


class ChunkRange(ApiModel):
    start: int = Field(default=0, ge=0, le=100_000)
    count: int = Field(default=DEFAULT_CHUNK_COUNT, ge=0, le=MAX_CHUNK_COUNT)

    def list_indices(self, chunk_count: int) -> range:
        return range(self.start, min(self.start + self.count, chunk_count))


class EditRequest(ApiModel):
    base_revision_number: int = Field(ge=1)
    operations: tuple[Operation, ...] = Field(min_length=1, max_length=MAX_OPERATION_COUNT)


class SaveRevisionRequest(EditRequest):
    idempotency_key: IdempotencyKey | None = None


class PreviewRevisionRequest(EditRequest):
    chunk_range: ChunkRange | None = Field(
        default=None, description=f"The chunks to return. The default is the first {DEFAULT_CHUNK_COUNT} changed ones."
    )


class RevisionResponse(ResponseModel, RootModel[RevisionDocument]):
    pass


class RevisionSummaryResponse(ResponseModel):
    id: UUID
    number: int
    tempo_bpm: int
    time_signature: str
    key_signature: str
    created_by: RevisionAuthor
    restored_from_number: int | None
    created_at: datetime


class ChunkResponse(ResponseModel):
    index: int
    first_measure_index: int
    measure_count: int
    music_xml: str


class ChunkPageResponse(ResponseModel):
    chunk_count: int = Field(description="The number of chunks in the whole score.")
    chunks: list[ChunkResponse]


class RevisionPreviewResponse(ChunkPageResponse):
    """The edited score, as its difference from the base revision."""

    revision: RevisionDocument | None = Field(
        description="The whole document, if more than single notes and chords changed. The note lists are then empty."
    )
    changed_notes: list[Note]
    deleted_note_ids: list[str]
    chords: tuple[Chord, ...] = Field(description="All chords of the edited score.")
    changed_chunk_indices: list[int]
