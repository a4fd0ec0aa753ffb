"""Sources."""

from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from scorelark.audio.decoding import MAX_DURATION_SEC
from scorelark.server import storage
from scorelark.server.accounts.models import User
from scorelark.server.audio_streams import AudioSpan
from scorelark.server.database import Entity, get_current_time
from scorelark.server.errors import ErrorCode


class SourceKind(StrEnum):
    RECORDING = "recording"
    UPLOAD = "upload"
    VIDEO_LINK = "videoLink"


class SourceStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    REJECTED = "rejected"


DEMUXER_BY_KIND = {SourceKind.RECORDING: "wav", SourceKind.UPLOAD: "mp3", SourceKind.VIDEO_LINK: "flac"}


class Source(Entity):
    __tablename__ = "sources"

    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[SourceKind]
    status: Mapped[SourceStatus]
    error_code: Mapped[ErrorCode | None]
    """Why the source was rejected."""
    video_url: Mapped[str | None]
    trim_start_sec: Mapped[float] = mapped_column(default=0)
    trim_end_sec: Mapped[float | None]
    duration_sec: Mapped[float | None]
    """Length of the trimmed audio. It is the client's estimate until `sample_rate` is set."""
    sample_rate: Mapped[int | None]
    """Set when the whole file is stored and measured."""
    size_bytes: Mapped[int | None]
    received_bytes: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)

    @property
    def directory_key(self) -> str:
        return f"{storage.build_user_key(self.user_id)}/sources/{self.id}"

    @property
    def file_key(self) -> str:
        return f"{self.directory_key}/audio.{DEMUXER_BY_KIND[self.kind]}"

    @property
    def requested_duration_sec(self) -> float:
        """How much audio to read. Without a trim, one second over the limit shows that the audio is too long."""
        return MAX_DURATION_SEC + 1 if self.trim_end_sec is None else self.trim_end_sec - self.trim_start_sec

    def build_span(self, audio_file: Path, duration_sec: float | None = None) -> AudioSpan:
        """Locate the trimmed audio, or its first `duration_sec`. A video's file contains nothing else."""
        start_sec = 0 if self.kind is SourceKind.VIDEO_LINK else self.trim_start_sec
        end_sec = start_sec + (duration_sec or self.requested_duration_sec)
        return AudioSpan(audio_file, (DEMUXER_BY_KIND[self.kind],), start_sec, end_sec)
