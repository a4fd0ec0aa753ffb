"""Exports."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scorelark.domain.options import ExportFormat, ExportOptions, MidiTiming, PaperSize
from scorelark.exporters.files import FILE_EXTENSIONS, MEDIA_TYPES, build_file_name
from scorelark.server.database import Entity
from scorelark.server.errors import ErrorCode
from scorelark.server.revisions.models import ScoreRevision
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.models import Transcription


class Export(Entity):
    """The revision and the title are those at the time of the request."""

    __tablename__ = "exports"

    transcription_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Transcription.id, ondelete="CASCADE"), index=True)
    revision_id: Mapped[UUID] = mapped_column(sa.ForeignKey(ScoreRevision.id, ondelete="CASCADE"), index=True)
    title: Mapped[str]
    format: Mapped[ExportFormat]
    part_ids: Mapped[list[str]] = mapped_column(sa.JSON)
    paper_size: Mapped[PaperSize]
    midi_timing: Mapped[MidiTiming]
    status: Mapped[FileStatus] = mapped_column(default=FileStatus.PENDING)
    error_code: Mapped[ErrorCode | None]
    preview_status: Mapped[FileStatus | None]

    transcription: Mapped[Transcription] = relationship(lazy="joined", innerjoin=True)
    revision: Mapped[ScoreRevision] = relationship(lazy="joined", innerjoin=True)

    @property
    def revision_number(self) -> int:
        return self.revision.number

    @property
    def options(self) -> ExportOptions:
        return ExportOptions(self.title, tuple(self.part_ids), self.paper_size, self.midi_timing)

    @property
    def file_name(self) -> str:
        return build_file_name(self.title, self.format)

    @property
    def media_type(self) -> str:
        return MEDIA_TYPES[self.format]

    @property
    def file_key(self) -> str:
        return f"{self.transcription.directory_key}/export-{self.id}{FILE_EXTENSIONS[self.format]}"

    @property
    def preview_file_key(self) -> str:
        return f"{self.file_key}.mp3"
