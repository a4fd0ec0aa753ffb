"""What a user does to a transcription."""

from uuid import UUID

import sqlalchemy as sa

from scorelark.audio.decoding import MIN_DURATION_SEC
from scorelark.domain.instruments import SINGLE_PART_MODES, Mode
from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.accounts.models import Plan
from scorelark.server.billing.usage import check_usage_limit
from scorelark.server.database import db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.sources.models import SourceStatus
from scorelark.server.sources.service import check_not_rejected, get_owned_source
from scorelark.server.transcriptions import lifecycle
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from scorelark.server.transcriptions.queries import get_owned_transcription
from scorelark.server.transcriptions.schemas import CreateTranscriptionRequest, RerunTranscriptionRequest

MODE_SPECIFIC_FIELDS = {"requested_instruments", "auto_detect"}
INSTRUMENT_SPECIFIC_FIELDS = {"tuning", "capo"}


def create_transcription(user_id: UUID, request: CreateTranscriptionRequest) -> Transcription:
    transcription = Transcription(**request.model_dump(by_alias=False), parts=[])
    transcription.build_options()  # Raises if the options are invalid.
    with begin_user_write(user_id) as user:
        if existing_transcription := find_by_idempotency_key(user_id, request.idempotency_key):
            return existing_transcription
        transcription.source = get_owned_source(user_id, request.source_id)
        transcription.user = user
        transcription.is_demo = user.plan is Plan.FREE
        db.session.add(transcription)
        db.session.flush()
        start_transcription(transcription)
        storage.create_directory(transcription.directory_key)
    return transcription


def find_by_idempotency_key(user_id: UUID, idempotency_key: str | None) -> Transcription | None:
    if idempotency_key is None:
        return None
    return db.session.scalar(sa.select(Transcription).filter_by(user_id=user_id, idempotency_key=idempotency_key))


def start_transcription(transcription: Transcription) -> None:
    """Queue the job, or leave that to the last chunk of the upload."""
    check_not_rejected(transcription.source)
    if transcription.source.status is SourceStatus.READY:
        lifecycle.mark_queued(transcription)
        return
    if not transcription.is_demo:
        check_usage_limit(transcription.user_id, MIN_DURATION_SEC)
    lifecycle.update_uploading_transcriptions(transcription.source)


def rerun_transcription(user_id: UUID, transcription_id: UUID, request: RerunTranscriptionRequest) -> Transcription:
    original = get_owned_transcription(user_id, transcription_id)
    mode = request.mode or original.mode
    original_request = CreateTranscriptionRequest.model_validate(original, from_attributes=True)
    fields = original_request.model_dump(exclude=select_reset_fields(original, mode, request))
    fields |= request.model_dump(exclude_unset=True)
    fields |= {"mode": mode, "title": request.title or original.title, "idempotencyKey": request.idempotency_key}
    return create_transcription(user_id, CreateTranscriptionRequest.model_validate(fields))


def select_reset_fields(original: Transcription, mode: Mode, request: RerunTranscriptionRequest) -> set[str]:
    """Return the fields of `original` that a re-run in `mode` does not inherit."""
    reset_fields = set() if mode is original.mode else MODE_SPECIFIC_FIELDS
    keeps_instruments = request.requested_instruments in ([], original.requested_instruments)
    # In a band, a tuning applies only to the parts whose register it suits. A single part would get any.
    if mode in SINGLE_PART_MODES and not keeps_instruments:
        return reset_fields | INSTRUMENT_SPECIFIC_FIELDS
    return reset_fields


def retry_transcription(user_id: UUID, transcription_id: UUID) -> Transcription:
    with begin_user_write(user_id):
        transcription = get_owned_transcription(user_id, transcription_id)
        if transcription.status is not TranscriptionStatus.FAILED:
            raise ApiError(ErrorCode.INVALID_STATE, f"retry requires status=failed, got {transcription.status}")
        start_transcription(transcription)
    return transcription


def rename_transcription(user_id: UUID, transcription_id: UUID, title: str) -> Transcription:
    with begin_user_write(user_id):
        transcription = get_owned_transcription(user_id, transcription_id)
        transcription.title = title
        lifecycle.publish_change(transcription)
    return transcription


def delete_transcription(user_id: UUID, transcription_id: UUID) -> None:
    with begin_user_write(user_id):
        lifecycle.mark_deleted(get_owned_transcription(user_id, transcription_id))
