"""The jobs that write export files and MIDI previews."""

from uuid import UUID

from celery import shared_task

from scorelark.audio.encoding import encode_mp3
from scorelark.audio.synthesis import synthesize_midi
from scorelark.exporters.export import export_revision
from scorelark.server import storage
from scorelark.server.database import db, release_connection
from scorelark.server.errors import ErrorCode
from scorelark.server.exports.models import Export
from scorelark.server.exports.schemas import ExportResponse
from scorelark.server.jobs.leases import Lease, begin_leased_write
from scorelark.server.jobs.models import JobKind
from scorelark.server.jobs.runner import run_next_job
from scorelark.server.revisions.files import load_revision
from scorelark.server.sockets import emit_after_commit
from scorelark.server.storage import FileStatus


@shared_task(name=JobKind.EXPORT.value)
def run_next_export() -> None:
    run_next_job(JobKind.EXPORT, write_export_file, record_export_result)


@shared_task(name=JobKind.MIDI_PREVIEW.value)
def run_next_midi_preview() -> None:
    run_next_job(JobKind.MIDI_PREVIEW, write_preview_file, record_preview_result)


def write_export_file(lease: Lease) -> None:
    export = db.session.get_one(Export, lease.subject_id)
    with storage.stage_file(export.file_key) as scratch_file:
        scratch_file.write_bytes(render_export(export))
    with begin_leased_write(lease):
        record_export_result(export.id)


def write_preview_file(lease: Lease) -> None:
    """Render the MIDI data anew, so that this job does not depend on the export's own."""
    export = db.session.get_one(Export, lease.subject_id)
    with storage.stage_file(export.preview_file_key) as scratch_file:
        encode_mp3(synthesize_midi(render_export(export)), scratch_file)
    with begin_leased_write(lease):
        record_preview_result(export.id)


def render_export(export: Export) -> bytes:
    release_connection()
    return export_revision(load_revision(export.revision.score_file_key), export.format, export.options)


def record_export_result(export_id: UUID, error_code: ErrorCode | None = None) -> None:
    export = db.session.get_one(Export, export_id)
    export.status = FileStatus.FAILED if error_code else FileStatus.READY
    export.error_code = error_code
    publish_export(export)


def record_preview_result(export_id: UUID, error_code: ErrorCode | None = None) -> None:
    export = db.session.get_one(Export, export_id)
    export.preview_status = FileStatus.FAILED if error_code else FileStatus.READY
    publish_export(export)


def publish_export(export: Export) -> None:
    emit_after_commit(export.transcription.user_id, "export", ExportResponse.model_validate(export))
