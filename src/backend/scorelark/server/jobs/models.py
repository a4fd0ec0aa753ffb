"""The table of outstanding work."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from scorelark.server.database import Entity, get_current_time


class JobKind(StrEnum):
    """Each value is also the name of the Celery task that runs the next job of the kind."""

    TRANSCRIPTION = "transcription"
    EXPORT = "export"
    MIDI_PREVIEW = "midi_preview"


class Job(Entity):
    """The row is deleted when the job ends, and deleting it cancels the job."""

    __tablename__ = "jobs"

    user_id: Mapped[UUID]
    transcription_id: Mapped[UUID] = mapped_column(sa.ForeignKey("transcriptions.id", ondelete="CASCADE"), index=True)
    kind: Mapped[JobKind]
    subject_id: Mapped[UUID]
    """The id of the transcription or the export to work on."""
    is_low_priority: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    available_at: Mapped[datetime] = mapped_column(default=get_current_time)
    """When a worker may claim the job. While one works on it, this is the expiry of its lease."""
