"""The index of a transcription's revisions. Their content is in files."""

from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from scorelark.server.database import Entity
from scorelark.server.transcriptions.models import Transcription


class RevisionAuthor(StrEnum):
    AI = "ai"
    USER = "user"


class ScoreRevision(Entity):
    __tablename__ = "score_revisions"
    __table_args__ = (sa.UniqueConstraint("transcription_id", "number"),)

    transcription_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Transcription.id, ondelete="CASCADE"))
    number: Mapped[int]
    tempo_bpm: Mapped[int]
    time_signature: Mapped[str]
    key_signature: Mapped[str]
    created_by: Mapped[RevisionAuthor]
    restored_from_number: Mapped[int | None]
    idempotency_key: Mapped[str | None]
    score_file_key: Mapped[str]
