"""Resumable uploads. `Source.received_bytes` counts only bytes that are flushed to the disk."""

import os
import re
import shutil
import tempfile
from typing import IO
from uuid import UUID

import sqlalchemy as sa

from scorelark.domain.errors import EngineError
from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write, lock_user
from scorelark.server.audio_streams import measure_audio
from scorelark.server.database import begin_write, db, get_current_time, release_connection
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.sources.models import Source, SourceStatus
from scorelark.server.sources.service import IDLE_SOURCE_LIFETIME, MEGABYTE, check_not_rejected, get_owned_source
from scorelark.server.transcriptions.lifecycle import update_uploading_transcriptions

MAX_CHUNK_BYTES = 8 * MEGABYTE
CONTENT_RANGE_PATTERN = re.compile(r"bytes (\d+)-(\d+)/(\d+|\*)", re.ASCII)


def receive_chunk(user_id: UUID, source_id: UUID, content_range: str, body: IO[bytes]) -> Source:
    # The body is read before any check, because a client that is still sending cannot receive an error.
    with tempfile.TemporaryFile(dir=storage.get_path(storage.SCRATCH_KEY)) as chunk_file:
        shutil.copyfileobj(body, chunk_file)
        source = get_owned_source(user_id, source_id)
        release_connection()
        check_not_rejected(source)
        byte_range = parse_content_range(content_range, source)
        validate_chunk(source, byte_range, body_bytes=chunk_file.tell())
        if byte_range.stop <= source.received_bytes:
            return source
        chunk_file.seek(source.received_bytes - byte_range.start)
        append_bytes(source, chunk_file)
    if byte_range.stop == source.size_bytes:
        return complete_upload(source)
    return acknowledge_bytes(source, byte_range.stop)


def parse_content_range(header: str, source: Source) -> range:
    if source.size_bytes is None:
        raise ApiError(ErrorCode.INVALID_STATE, f"kind={source.kind} takes no upload")
    match = CONTENT_RANGE_PATTERN.fullmatch(header)
    if match is None or match[3] not in ("*", str(source.size_bytes)):
        message = f"Content-Range={header!r} does not have the form 'bytes FIRST-LAST/{source.size_bytes}'"
        raise ApiError(ErrorCode.INVALID_UPLOAD_CHUNK, message)
    byte_range = range(int(match[1]), int(match[2]) + 1)
    if not byte_range.start < byte_range.stop <= source.size_bytes:
        message = f"Content-Range={header!r} is not within sizeBytes={source.size_bytes}"
        raise ApiError(ErrorCode.INVALID_UPLOAD_CHUNK, message)
    return byte_range


def validate_chunk(source: Source, byte_range: range, body_bytes: int) -> None:
    if body_bytes != len(byte_range):
        message = f"body has {body_bytes} bytes, but Content-Range declares {len(byte_range)}"
        raise ApiError(ErrorCode.INVALID_UPLOAD_CHUNK, message)
    if byte_range.start > source.received_bytes:
        message = f"chunk starts at byte {byte_range.start}, after receivedBytes={source.received_bytes}"
        raise ApiError(ErrorCode.UPLOAD_GAP, message)


def append_bytes(source: Source, chunk_file: IO[bytes]) -> None:
    """Write at the acknowledged offset, over anything that an interrupted request left there."""
    path = storage.get_path(source.file_key)
    path.touch()
    with path.open("r+b") as audio_file:
        audio_file.seek(source.received_bytes)
        shutil.copyfileobj(chunk_file, audio_file)
        audio_file.flush()
        os.fsync(audio_file)


def acknowledge_bytes(source: Source, received_bytes: int) -> Source:
    with begin_user_write(source.user_id):
        source = get_owned_source(source.user_id, source.id)
        source.received_bytes = max(source.received_bytes, received_bytes)
        update_uploading_transcriptions(source)
    return source


def complete_upload(source: Source) -> Source:
    """Acknowledge the last chunk together with the file's validation, so that a crash repeats both."""
    try:
        properties = measure_audio(source.build_span(storage.get_path(source.file_key)))
    except EngineError as error:
        with begin_user_write(source.user_id):
            reject_source(get_owned_source(source.user_id, source.id), ErrorCode(error.code))
        raise
    with begin_user_write(source.user_id):
        source = get_owned_source(source.user_id, source.id)
        check_not_rejected(source)
        source.status = SourceStatus.READY
        source.received_bytes = storage.get_path(source.file_key).stat().st_size
        source.duration_sec, source.sample_rate = properties.duration_sec, properties.sample_rate
        update_uploading_transcriptions(source)
    return source


def reject_source(source: Source, error_code: ErrorCode) -> None:
    source.status = SourceStatus.REJECTED
    source.error_code = source.error_code or error_code
    update_uploading_transcriptions(source)
    storage.remove_file(source.file_key)


def expire_abandoned_uploads() -> None:
    cutoff_time = get_current_time() - IDLE_SOURCE_LIFETIME
    query = sa.select(Source).where(Source.status == SourceStatus.UPLOADING, Source.updated_at < cutoff_time)
    for candidate in db.session.scalars(query).all():
        with begin_write():
            lock_user(candidate.user_id)
            if source := db.session.scalar(query.where(Source.id == candidate.id)):
                reject_source(source, ErrorCode.UPLOAD_EXPIRED)
