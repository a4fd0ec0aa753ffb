"""The status flow of a transcription, with its effects on usage, jobs and events.

Each function runs in a write transaction that holds the user's lock.
"""

import sqlalchemy as sa

from scorelark.audio.decoding import MIN_DURATION_SEC
from scorelark.server.accounts.models import Plan
from scorelark.server.billing.usage import charge_usage, refund_usage
from scorelark.server.database import db, get_current_time
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.jobs.models import JobKind
from scorelark.server.jobs.service import add_job, cancel_jobs
from scorelark.server.sockets import emit_after_commit
from scorelark.server.sources.models import Source, SourceStatus
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from scorelark.server.transcriptions.schemas import TranscriptionResponse


def publish_change(transcription: Transcription) -> None:
    """Advance `updated_at`, by which clients order events, and emit the new state."""
    transcription.updated_at = get_current_time()
    db.session.flush()
    emit_after_commit(transcription.user_id, "transcription", TranscriptionResponse.model_validate(transcription))


def set_status(transcription: Transcription, status: TranscriptionStatus, error_code: ErrorCode | None = None) -> None:
    transcription.status = status
    transcription.error_code = error_code
    transcription.progress = 100 if status is TranscriptionStatus.READY else 0
    transcription.estimated_finish_at = None
    publish_change(transcription)


def mark_queued(transcription: Transcription) -> None:
    """Queue the job under the user's current plan, or raise `ApiError` with `USAGE_LIMIT_REACHED`."""
    transcription.is_demo = transcription.user.plan is Plan.FREE
    charge_transcription(transcription)
    set_status(transcription, TranscriptionStatus.QUEUED)
    add_job(JobKind.TRANSCRIPTION, transcription.id, transcription)


def charge_transcription(transcription: Transcription) -> None:
    """An untrimmed video is charged the minimum until its download shows the real duration."""
    if not transcription.is_demo:
        charge_usage(transcription.user_id, transcription.id, round(transcription.duration_sec or MIN_DURATION_SEC))


def mark_failed(transcription: Transcription, error_code: ErrorCode) -> None:
    refund_usage(transcription.id)
    set_status(transcription, TranscriptionStatus.FAILED, error_code)


def mark_deleted(transcription: Transcription) -> None:
    if transcription.status is not TranscriptionStatus.READY:
        refund_usage(transcription.id)
    cancel_jobs(transcription)
    transcription.idempotency_key = None
    set_status(transcription, TranscriptionStatus.DELETED)


def update_uploading_transcriptions(source: Source) -> None:
    """Apply the state of the upload to the transcriptions that wait for it."""
    query = sa.select(Transcription).filter_by(source_id=source.id, status=TranscriptionStatus.UPLOADING)
    for transcription in db.session.scalars(query.order_by(Transcription.created_at)).all():
        if source.error_code:
            mark_failed(transcription, source.error_code)
        elif source.status is SourceStatus.READY:
            try:
                mark_queued(transcription)
            except ApiError as error:
                mark_failed(transcription, error.code)
        elif source.size_bytes:
            transcription.progress = 100 * source.received_bytes // source.size_bytes
            publish_change(transcription)
