"""Transcriptions and their parts."""

import unicodedata
from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from anyascii import anyascii
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from scorelark.domain.instruments import Mode
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import Difficulty, TranscriptionOptions
from scorelark.server import storage
from scorelark.server.accounts.models import User
from scorelark.server.audio_streams import AudioSpan
from scorelark.server.database import Base, Entity, get_current_time
from scorelark.server.errors import ErrorCode
from scorelark.server.sources.models import Source, SourceKind, SourceStatus
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.eta import compute_remaining_sec, estimate_processing_sec

DEMO_DURATION_SEC = 30
MIN_FULL_QUALITY_SAMPLE_RATE = 16_000


class TranscriptionStatus(StrEnum):
    UPLOADING = "uploading"
    QUEUED = "queued"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"
    DELETED = "deleted"


IN_PROGRESS_STATUSES = (TranscriptionStatus.UPLOADING, TranscriptionStatus.QUEUED, TranscriptionStatus.PROCESSING)


def normalize_search_text(text: str) -> str:
    """Make a search ignore case, accents and typographic punctuation, on both databases."""
    return anyascii(unicodedata.normalize("NFKC", text)).lower()


class Part(Base):
    """A part as it was transcribed. Edits never change these rows, so its stem survives a merge and a restore."""

    __tablename__ = "parts"

    transcription_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("transcriptions.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    instrument: Mapped[str]
    display_name: Mapped[str]
    has_tab: Mapped[bool]
    order: Mapped[int]
    stem_status: Mapped[FileStatus] = mapped_column(default=FileStatus.PENDING)


class Transcription(Entity):
    __tablename__ = "transcriptions"
    __table_args__ = (sa.Index(None, "user_id", "created_at", "id"), sa.UniqueConstraint("user_id", "idempotency_key"))

    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"))
    source_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Source.id, ondelete="CASCADE"), index=True)
    idempotency_key: Mapped[str | None]
    title: Mapped[str]
    search_text: Mapped[str]

    mode: Mapped[Mode]
    requested_instruments: Mapped[list[str]] = mapped_column(sa.JSON)
    auto_detect: Mapped[bool]
    difficulty: Mapped[Difficulty]
    tempo_bpm: Mapped[float | None]
    time_signature: Mapped[str | None]
    tuning: Mapped[list[int]] = mapped_column(sa.JSON)
    capo: Mapped[int]

    is_demo: Mapped[bool]
    status: Mapped[TranscriptionStatus] = mapped_column(index=True, default=TranscriptionStatus.UPLOADING)
    progress: Mapped[int] = mapped_column(default=0)
    estimated_finish_at: Mapped[datetime | None]
    error_code: Mapped[ErrorCode | None]
    current_revision_id: Mapped[UUID | None]
    current_revision_number: Mapped[int | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()
    source: Mapped[Source] = relationship(lazy="joined", innerjoin=True)
    parts: Mapped[list[Part]] = relationship(lazy="selectin", order_by=Part.order)

    @validates("title")
    def update_search_text(self, _name: str, title: str) -> str:
        self.search_text = normalize_search_text(title)
        return title

    @property
    def directory_key(self) -> str:
        return f"{storage.build_user_key(self.user_id)}/transcriptions/{self.id}"

    @property
    def source_kind(self) -> SourceKind:
        return self.source.kind

    @property
    def source_duration_sec(self) -> float | None:
        return self.source.duration_sec

    @property
    def duration_sec(self) -> float | None:
        if self.is_demo and self.source.duration_sec is not None:
            return min(self.source.duration_sec, DEMO_DURATION_SEC)
        return self.source.duration_sec

    @property
    def audio_span(self) -> AudioSpan:
        """The audio that is analysed and served."""
        return self.source.build_span(storage.get_path(self.source.file_key), self.duration_sec)

    @property
    def has_low_sample_rate(self) -> bool:
        return self.source.sample_rate is not None and self.source.sample_rate < MIN_FULL_QUALITY_SAMPLE_RATE

    @property
    def is_retryable(self) -> bool:
        return self.status is TranscriptionStatus.FAILED and self.source.status is SourceStatus.READY

    @property
    def eta_sec(self) -> int | None:
        if self.status not in IN_PROGRESS_STATUSES:
            return None
        if self.estimated_finish_at:
            return compute_remaining_sec(self.estimated_finish_at)
        duration_sec = self.duration_sec or (DEMO_DURATION_SEC if self.is_demo else None)
        return estimate_processing_sec(duration_sec, self.build_options())

    def build_stem_key(self, part_id: str) -> str:
        return f"{self.directory_key}/stem-{part_id}.mp3"

    def build_options(self) -> TranscriptionOptions:
        """Raises `EngineError` if the columns break a rule of the mode."""
        return TranscriptionOptions(
            mode=self.mode,
            instruments=tuple(self.requested_instruments),
            auto_detect=self.auto_detect,
            difficulty=self.difficulty,
            tempo_bpm=self.tempo_bpm,
            time_signature=parse_time_signature(self.time_signature) if self.time_signature else None,
            tuning=tuple(self.tuning),
            capo=self.capo,
        )
