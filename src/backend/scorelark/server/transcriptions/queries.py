"""Look-up and search of a user's transcriptions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import sqlalchemy as sa

from scorelark.server.database import db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.transcriptions.models import (
    IN_PROGRESS_STATUSES,
    Transcription,
    TranscriptionStatus,
    normalize_search_text,
)
from scorelark.server.transcriptions.schemas import TranscriptionQuery

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"


@dataclass(frozen=True)
class TranscriptionPage:
    items: Sequence[Transcription]
    next_cursor: str | None


def get_owned_transcription(user_id: UUID, transcription_id: UUID) -> Transcription:
    transcription = db.session.get(Transcription, transcription_id)
    if transcription is None or not is_accessible(user_id, transcription):
        raise ApiError(ErrorCode.NOT_FOUND, f"transcriptionId={transcription_id} does not exist")
    return transcription


def is_accessible(user_id: UUID, transcription: Transcription) -> bool:
    return transcription.user_id == user_id and transcription.status is not TranscriptionStatus.DELETED


def search_transcriptions(user_id: UUID, query: TranscriptionQuery) -> TranscriptionPage:
    """Return one page, newest first. Unlike an offset, the cursor is not shifted by insertions and deletions."""
    statement = (
        sa.select(Transcription)
        .where(Transcription.user_id == user_id, *build_conditions(query))
        .order_by(Transcription.created_at.desc(), Transcription.id.desc())
    )
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    items = rows[: query.limit]
    return TranscriptionPage(items, build_cursor(items[-1]) if len(rows) > query.limit else None)


def build_conditions(query: TranscriptionQuery) -> list[sa.ColumnElement[bool]]:
    conditions = [Transcription.status != TranscriptionStatus.DELETED]
    for word in normalize_search_text(query.search).split():
        conditions.append(Transcription.search_text.contains(word, autoescape=True))
    if query.status == "inProgress":
        conditions.append(Transcription.status.in_(IN_PROGRESS_STATUSES))
    elif query.status:
        conditions.append(Transcription.status == TranscriptionStatus(query.status))
    if query.cursor:
        conditions.append(sa.tuple_(Transcription.created_at, Transcription.id) < parse_cursor(query.cursor))
    return conditions


def build_cursor(transcription: Transcription) -> str:
    return f"{transcription.created_at:{CURSOR_TIME_FORMAT}}_{transcription.id}"


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    time_text, _, id_text = cursor.partition("_")
    try:
        return datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(id_text)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"cursor={cursor!r} is not the nextCursor of a page") from error
