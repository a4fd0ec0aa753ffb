"""Transcription of local files into an output directory."""

import re
import traceback
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from rich.console import Console
from rich.markup import escape
from rich.progress import Progress, TaskID

from scorelark.audio.decoding import decode_audio
from scorelark.domain.document import serialize_revision
from scorelark.domain.errors import EngineError
from scorelark.domain.options import ExportFormat, ExportOptions, MidiTiming, PaperSize, TranscriptionOptions
from scorelark.exporters.export import export_revision
from scorelark.exporters.files import FILE_EXTENSIONS
from scorelark.pipeline import transcribe_audio, write_stems

STEM_FILE_PATTERN = re.compile(r"p\d+\.mp3")


@dataclass(frozen=True)
class OutputSettings:
    output_directory: Path
    writes_json: bool
    export_formats: tuple[ExportFormat, ...]
    writes_stems: bool
    title: str | None
    paper_size: PaperSize
    midi_timing: MidiTiming


def transcribe_batch(audio_files: Sequence[Path], options: TranscriptionOptions, settings: OutputSettings) -> int:
    """Transcribe every file, report failures on standard error, and return their count."""
    console = Console(stderr=True)
    files_by_output_name: dict[str, Path] = {}
    failure_count = 0
    for audio_file in dict.fromkeys(audio_files):
        try:
            first_file = files_by_output_name.setdefault(audio_file.stem.casefold(), audio_file)
            if first_file != audio_file:
                raise FileExistsError(f"its output would overwrite that of file={first_file}")
            with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
                task_id = progress.add_task(escape(audio_file.name), total=1)
                transcribe_file(audio_file, options, settings, partial(update_progress, progress, task_id))
        except Exception as error:  # noqa: BLE001
            console.out(f"{audio_file}: {describe_error(error)}", highlight=False)
            failure_count += 1
    return failure_count


def describe_error(error: Exception) -> str:
    if isinstance(error, EngineError):
        return f"{error.code}: {error}"
    if isinstance(error, OSError):
        return f"FILE_ERROR: {error}"
    return f"INTERNAL_ERROR: {''.join(traceback.format_exception(error))}"


def update_progress(progress: Progress, task_id: TaskID, fraction: float) -> None:
    progress.update(task_id, completed=fraction)


def transcribe_file(
    audio_file: Path, options: TranscriptionOptions, settings: OutputSettings, report_progress: Callable[[float], None]
) -> None:
    samples = decode_audio(audio_file.resolve(strict=True))
    settings.output_directory.mkdir(parents=True, exist_ok=True)
    result = transcribe_audio(samples, options, report_progress)

    def get_output_path(extension: str) -> Path:
        return settings.output_directory / (audio_file.stem + extension)

    if settings.writes_json:
        get_output_path(".json").write_bytes(serialize_revision(result.revision))
    export_options = ExportOptions(settings.title or audio_file.stem, (), settings.paper_size, settings.midi_timing)
    for export_format in settings.export_formats:
        content = export_revision(result.revision, export_format, export_options)
        get_output_path(FILE_EXTENSIONS[export_format]).write_bytes(content)
    if settings.writes_stems:
        remove_previous_stems(get_output_path(".stems"))
        list(write_stems(samples, result, get_output_path(".stems")))


def remove_previous_stems(stem_directory: Path) -> None:
    """An earlier run may have found more parts."""
    for path in stem_directory.glob("*.mp3"):
        if STEM_FILE_PATTERN.fullmatch(path.name):
            path.unlink()
