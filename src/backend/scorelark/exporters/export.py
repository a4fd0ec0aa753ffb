"""A revision as a file in any of the export formats."""

from dataclasses import replace

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.options import ExportFormat, ExportOptions
from scorelark.domain.revision import Revision
from scorelark.exporters.guitar_pro.song import write_guitar_pro
from scorelark.exporters.midi.file import write_midi
from scorelark.exporters.musicxml.document import write_music_xml
from scorelark.exporters.pdf.document import write_pdf
from scorelark.exporters.text import normalize_text

WRITERS = {
    ExportFormat.PDF: write_pdf,
    ExportFormat.MIDI: write_midi,
    ExportFormat.MUSICXML: write_music_xml,
    ExportFormat.GUITAR_PRO: write_guitar_pro,
}


def export_revision(revision: Revision, export_format: ExportFormat, export_options: ExportOptions) -> bytes:
    """Raises `EngineError` with `INVALID_OPTIONS` when `export_options` names a part that `revision` lacks."""
    if export_options.part_ids:
        revision = select_parts(revision, set(export_options.part_ids))
    return WRITERS[export_format](
        replace(revision, composer=normalize_text(revision.composer)),
        replace(export_options, title=normalize_text(export_options.title)),
    )


def select_parts(revision: Revision, part_ids: set[str]) -> Revision:
    if unknown_ids := part_ids - {part.id for part in revision.parts}:
        raise EngineError(EngineErrorCode.INVALID_OPTIONS, f"part_ids={sorted(unknown_ids)} are not in the revision")
    return replace(
        revision,
        parts=tuple(part for part in revision.parts if part.id in part_ids),
        notes=tuple(note for note in revision.notes if note.part_id in part_ids),
        pedal_marks=tuple(mark for mark in revision.pedal_marks if mark.part_id in part_ids),
    )
