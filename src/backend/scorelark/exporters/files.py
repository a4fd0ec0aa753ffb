"""Names and media types of exported files. Importing this module loads no exporter."""

import re

from scorelark.domain.options import ExportFormat
from scorelark.exporters.text import normalize_text

FILE_EXTENSIONS = {
    ExportFormat.PDF: ".pdf",
    ExportFormat.MIDI: ".mid",
    ExportFormat.MUSICXML: ".musicxml",
    ExportFormat.GUITAR_PRO: ".gp5",
}
MEDIA_TYPES = {
    ExportFormat.PDF: "application/pdf",
    ExportFormat.MIDI: "audio/midi",
    ExportFormat.MUSICXML: "application/vnd.recordare.musicxml+xml",
    ExportFormat.GUITAR_PRO: "application/x-guitar-pro",
}
PATH_SEPARATOR_PATTERN = re.compile(r"[/\\:]")
DEFAULT_FILE_STEM = "Score"
MAX_FILE_STEM_BYTES = 240  # File systems allow 255 bytes, extension included.


def build_file_name(title: str, export_format: ExportFormat) -> str:
    """Return `title` as a single, visible path component with the extension of `export_format`."""
    stem = PATH_SEPARATOR_PATTERN.sub("-", normalize_text(title))
    stem = stem.encode()[:MAX_FILE_STEM_BYTES].decode(errors="ignore").strip(". ")
    return (stem or DEFAULT_FILE_STEM) + FILE_EXTENSIONS[export_format]
