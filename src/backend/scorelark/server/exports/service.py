"""Requests for exports, and access to their files."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from scorelark.domain.options import ExportFormat
from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write, lock_user
from scorelark.server.accounts.models import Plan
from scorelark.server.database import begin_write, db, get_current_time
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.exports.models import Export
from scorelark.server.exports.schemas import CreateExportRequest
from scorelark.server.jobs.models import Job, JobKind
from scorelark.server.jobs.service import add_job
from scorelark.server.revisions.files import load_revision
from scorelark.server.revisions.models import ScoreRevision
from scorelark.server.revisions.service import get_current_revision, get_revision
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.models import Transcription
from scorelark.server.transcriptions.queries import get_owned_transcription, is_accessible

EXPORT_LIFETIME = timedelta(days=7)


def get_owned_export(user_id: UUID, export_id: UUID) -> Export:
    export = db.session.get(Export, export_id)
    if export is None or not is_accessible(user_id, export.transcription):
        raise ApiError(ErrorCode.NOT_FOUND, f"exportId={export_id} does not exist")
    return export


def get_ready_export(user_id: UUID, export_id: UUID) -> Export:
    export = get_owned_export(user_id, export_id)
    if export.status is not FileStatus.READY:
        raise ApiError(ErrorCode.FILE_NOT_READY, f"exportId={export_id} has status={export.status}")
    return export


def get_preview_file_key(user_id: UUID, export_id: UUID) -> str:
    export = get_owned_export(user_id, export_id)
    if export.preview_status is not FileStatus.READY:
        raise ApiError(ErrorCode.FILE_NOT_READY, f"exportId={export_id} has previewStatus={export.preview_status}")
    return export.preview_file_key


def create_export(user_id: UUID, request: CreateExportRequest) -> Export:
    transcription = get_owned_transcription(user_id, request.transcription_id)
    check_exportable(transcription)
    score_revision = get_current_revision(transcription)
    validate_part_ids(score_revision, request.part_ids)
    with begin_user_write(user_id):
        export = Export(
            **request.model_dump(by_alias=False),
            title=transcription.title,
            transcription=get_owned_transcription(user_id, transcription.id),
            revision=get_revision(transcription, score_revision.number),
        )
        db.session.add(export)
        db.session.flush()
        add_job(JobKind.EXPORT, export.id, transcription)
    return export


def check_exportable(transcription: Transcription) -> None:
    if transcription.user.plan is Plan.FREE:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "plan=free cannot export")
    if transcription.is_demo:
        raise ApiError(ErrorCode.DEMO_NOT_EXPORTABLE, f"transcriptionId={transcription.id} is a demo; re-run it first")


def validate_part_ids(score_revision: ScoreRevision, part_ids: list[str]) -> None:
    if not part_ids:
        return
    known_ids = {part.id for part in load_revision(score_revision.score_file_key).parts}
    if unknown_ids := sorted(set(part_ids) - known_ids):
        message = f"partIds={unknown_ids} are not in revision number={score_revision.number}"
        raise ApiError(ErrorCode.INVALID_OPTIONS, message)


def request_midi_preview(user_id: UUID, export_id: UUID) -> Export:
    with begin_user_write(user_id):
        export = get_owned_export(user_id, export_id)
        if export.format is not ExportFormat.MIDI:
            raise ApiError(ErrorCode.INVALID_STATE, f"a preview requires format=midi, got {export.format}")
        if export.preview_status in (None, FileStatus.FAILED):
            export.preview_status = FileStatus.PENDING
            add_job(JobKind.MIDI_PREVIEW, export.id, export.transcription)
    return export


def purge_expired_exports() -> None:
    query = sa.select(Export).where(Export.created_at < get_current_time() - EXPORT_LIFETIME)
    for export in db.session.scalars(query).all():
        with begin_write():
            lock_user(export.transcription.user_id)
            storage.remove_file(export.file_key)
            storage.remove_file(export.preview_file_key)
            db.session.execute(sa.delete(Job).where(Job.subject_id == export.id))
            db.session.execute(sa.delete(Export).where(Export.id == export.id))
