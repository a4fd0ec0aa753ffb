"""Bodies of the export routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from scorelark.domain.operations import Identifier
from scorelark.domain.options import ExportFormat, MidiTiming, PaperSize
from scorelark.server.errors import ErrorCode
from scorelark.server.schemas import ApiModel, ResponseModel
from scorelark.server.storage import FileStatus


class CreateExportRequest(ApiModel):
    transcription_id: UUID
    format: ExportFormat
    part_ids: list[Identifier] = Field(default=[], max_length=100, description="An empty list selects all parts.")
    paper_size: PaperSize = PaperSize.A4
    midi_timing: MidiTiming = MidiTiming.QUANTIZED


class ExportResponse(ResponseModel, CreateExportRequest):
    id: UUID
    revision_id: UUID
    revision_number: int
    status: FileStatus
    error_code: ErrorCode | None
    file_name: str
    media_type: str
    preview_status: FileStatus | None = Field(description="Null until the preview of a MIDI export is requested.")
    created_at: datetime
