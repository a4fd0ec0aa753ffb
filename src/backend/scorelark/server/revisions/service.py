"""Look-up, saving and restoring of revisions."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid4

import sqlalchemy as sa

from scorelark.domain.revision import Revision
from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.database import db, release_connection
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.revisions.edits import apply_edit
from scorelark.server.revisions.files import StagedRevision, load_revision, stage_revision
from scorelark.server.revisions.models import RevisionAuthor, ScoreRevision
from scorelark.server.revisions.schemas import SaveRevisionRequest
from scorelark.server.transcriptions.lifecycle import publish_change, set_status
from scorelark.server.transcriptions.models import Part, Transcription, TranscriptionStatus
from scorelark.server.transcriptions.queries import get_owned_transcription


def get_current_number(transcription: Transcription) -> int:
    if transcription.current_revision_number is None:
        raise ApiError(ErrorCode.INVALID_STATE, f"a transcription with status={transcription.status} has no revision")
    return transcription.current_revision_number


def get_revision(transcription: Transcription, number: int) -> ScoreRevision:
    if not 1 <= number <= get_current_number(transcription):
        raise ApiError(ErrorCode.NOT_FOUND, f"revision number={number} does not exist")
    return db.session.scalars(select_revisions(transcription.id).filter_by(number=number)).one()


def get_current_revision(transcription: Transcription) -> ScoreRevision:
    return get_revision(transcription, get_current_number(transcription))


def list_revisions(transcription: Transcription) -> Sequence[ScoreRevision]:
    return db.session.scalars(select_revisions(transcription.id).order_by(ScoreRevision.number.desc())).all()


def select_revisions(transcription_id: UUID) -> sa.Select[ScoreRevision]:
    return sa.select(ScoreRevision).filter_by(transcription_id=transcription_id)


def find_saved_revision(transcription: Transcription, idempotency_key: str | None) -> ScoreRevision | None:
    if idempotency_key is None:
        return None
    return db.session.scalar(select_revisions(transcription.id).filter_by(idempotency_key=idempotency_key))


def add_first_revision(transcription: Transcription, staged_revision: StagedRevision) -> None:
    """Store the engine's result, which makes the transcription ready."""
    append_revision(transcription, staged_revision, ScoreRevision(created_by=RevisionAuthor.AI))
    transcription.parts = build_part_rows(staged_revision.document)
    set_status(transcription, TranscriptionStatus.READY)


def build_part_rows(revision: Revision) -> list[Part]:
    return [
        Part(id=part.id, instrument=part.instrument, display_name=part.display_name, has_tab=part.has_tab, order=index)
        for index, part in enumerate(revision.parts)
    ]


def save_edit(transcription: Transcription, request: SaveRevisionRequest) -> ScoreRevision:
    if saved_revision := find_saved_revision(transcription, request.idempotency_key):
        return saved_revision
    check_base_is_current(transcription, request.base_revision_number)
    base = get_current_revision(transcription)
    release_connection()
    revision = replace(apply_edit(base.score_file_key, request.operations), number=base.number + 1)
    row = ScoreRevision(created_by=RevisionAuthor.USER, idempotency_key=request.idempotency_key)
    return commit_revision(transcription, revision, row)


def restore_revision(transcription: Transcription, number: int) -> ScoreRevision:
    restored = get_revision(transcription, number)
    release_connection()
    revision = replace(load_revision(restored.score_file_key), number=get_current_number(transcription) + 1)
    row = ScoreRevision(created_by=RevisionAuthor.USER, restored_from_number=number)
    return commit_revision(transcription, revision, row)


def check_base_is_current(transcription: Transcription, base_number: int) -> None:
    current_number = get_current_number(transcription)
    if base_number != current_number:
        message = f"baseRevisionNumber={base_number} is not currentRevisionNumber={current_number}"
        raise ApiError(ErrorCode.REVISION_CONFLICT, message)


def commit_revision(transcription: Transcription, revision: Revision, row: ScoreRevision) -> ScoreRevision:
    """Save `revision`, unless a concurrent save has taken its number."""
    with stage_revision(revision) as staged_revision, begin_user_write(transcription.user_id):
        transcription = get_owned_transcription(transcription.user_id, transcription.id)
        if saved_revision := find_saved_revision(transcription, row.idempotency_key):
            return saved_revision
        check_base_is_current(transcription, revision.number - 1)
        append_revision(transcription, staged_revision, row)
        publish_change(transcription)
    return row


def append_revision(transcription: Transcription, staged_revision: StagedRevision, row: ScoreRevision) -> None:
    """Complete `row` from the staged document, and make it the current revision."""
    document = staged_revision.document
    row.id = uuid4()
    row.transcription_id = transcription.id
    row.number = document.number
    row.tempo_bpm = document.tempo_bpm
    row.time_signature = document.time_signature
    row.key_signature = document.key_signature
    row.score_file_key = f"{transcription.directory_key}/revision-{row.number}.json.gz"
    storage.store_file(staged_revision.scratch_file, row.score_file_key)
    db.session.add(row)
    transcription.current_revision_id = row.id
    transcription.current_revision_number = row.number
