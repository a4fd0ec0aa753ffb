"""The `scorelark` command. The engine is imported only when a command runs, which keeps `--help` fast."""

import sys
from pathlib import Path
from typing import Any

import click

from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import Difficulty, ExportFormat, MidiTiming, PaperSize, TranscriptionOptions
from scorelark.domain.pitch import parse_pitch

JSON_FORMAT = "json"


class ValueChoice(click.Choice[Any]):
    """A choice among string values that ignores case and treats `-`, `_` and spaces alike."""

    def normalize_choice(self, choice: Any, ctx: click.Context | None) -> str:
        return next((str(value) for value in self.choices if fold_text(value) == fold_text(choice)), str(choice))


def fold_text(text: str) -> str:
    return "".join(filter(str.isalnum, text)).casefold()


def parse_tuning(text: str) -> tuple[int, ...]:
    """Parse open strings as players list them, from the lowest: `D2 A2 D3 G3 B3 E4`."""
    return tuple(parse_pitch(name) for name in reversed(text.replace(",", " ").split()))


@click.group()
@click.version_option(package_name="scorelark")
def main() -> None:
    """Turn audio into sheet music."""


@main.command("instruments")
def list_instruments() -> None:
    """List the instrument codes."""
    for instrument in INSTRUMENTS.values():
        click.echo(f"{instrument.code:20}{instrument.name}")


@main.command("transcribe")
@click.argument(
    "audio_files", metavar="FILE...", nargs=-1, required=True, type=click.Path(readable=False, path_type=Path)
)
@click.option("--mode", required=True, type=ValueChoice(Mode))
@click.option(
    "--instrument",
    "instruments",
    metavar="CODE",
    multiple=True,
    type=ValueChoice(INSTRUMENTS),
    help="The instrument of Single, Arrangement or Lead Sheet mode. In other modes, repeat it for each player.",
)
@click.option("--auto-detect", is_flag=True, help="Also detect players that --instrument does not name.")
@click.option("--output-directory", required=True, type=click.Path(file_okay=False, writable=True, path_type=Path))
@click.option(
    "--format",
    "formats",
    multiple=True,
    default=[JSON_FORMAT],
    show_default=True,
    type=ValueChoice([JSON_FORMAT, *ExportFormat]),
    help="Repeat for several formats.",
)
@click.option("--write-stems", is_flag=True, help="Write the separated audio of each part.")
@click.option("--title", help="The title of the score.  [default: the file's name]")
@click.option(
    "--difficulty", default="medium", show_default=True, type=ValueChoice(Difficulty), help="For Arrangement."
)
@click.option("--tempo-bpm", type=float, help="Use this tempo instead of detecting one.")
@click.option("--time-signature", metavar="N/D", type=parse_time_signature, help="Use this meter, such as 6/8.")
@click.option("--tuning", metavar="PITCHES", default="", type=parse_tuning, help='Such as "D2 A2 D3 G3 B3 E4".')
@click.option("--capo", default=0, help="The capo's fret.")
@click.option("--paper-size", default="a4", show_default=True, type=ValueChoice(PaperSize))
@click.option("--midi-timing", default="quantized", show_default=True, type=ValueChoice(MidiTiming))
def transcribe_files(audio_files: tuple[Path, ...], **flags: Any) -> None:
    """Transcribe each FILE. A failed file does not stop the others, and makes the exit status 1."""
    from scorelark.batch import OutputSettings, transcribe_batch

    try:
        options = TranscriptionOptions(
            mode=flags["mode"],
            instruments=flags["instruments"],
            auto_detect=flags["auto_detect"] or not flags["instruments"],
            difficulty=flags["difficulty"],
            tempo_bpm=flags["tempo_bpm"],
            time_signature=flags["time_signature"],
            tuning=flags["tuning"],
            capo=flags["capo"],
        )
    except EngineError as error:
        raise click.UsageError(f"{error.code}: {error}") from error
    settings = OutputSettings(
        output_directory=flags["output_directory"],
        writes_json=JSON_FORMAT in flags["formats"],
        export_formats=tuple(export_format for export_format in ExportFormat if export_format in flags["formats"]),
        writes_stems=flags["write_stems"],
        title=flags["title"],
        paper_size=flags["paper_size"],
        midi_timing=flags["midi_timing"],
    )
    failure_count = transcribe_batch(audio_files, options, settings)
    sys.exit(1 if failure_count else 0)
