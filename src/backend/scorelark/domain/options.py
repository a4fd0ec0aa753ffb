"""What a user chooses for a transcription and for an export."""

from dataclasses import dataclass
from enum import StrEnum

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.meter import TimeSignature

MIN_TEMPO_BPM, MAX_TEMPO_BPM = 30, 300
MIN_STRING_COUNT, MAX_STRING_COUNT = 4, 7
MIN_STRING_PITCH, MAX_STRING_PITCH = 21, 84
MAX_CAPO = 12
MAX_PLAYER_COUNT = 16


class Difficulty(StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    FULL = "full"


class ExportFormat(StrEnum):
    PDF = "pdf"
    MIDI = "midi"
    MUSICXML = "musicxml"
    GUITAR_PRO = "guitarpro"


class PaperSize(StrEnum):
    A4 = "a4"
    LETTER = "letter"


class MidiTiming(StrEnum):
    QUANTIZED = "quantized"
    PERFORMED = "performed"


@dataclass(frozen=True, slots=True)
class TranscriptionOptions:
    """Raises `EngineError` with `INVALID_OPTIONS` when the values break a rule of the mode."""

    mode: Mode
    instruments: tuple[str, ...] = ()
    """One code per player; in Arrangement mode, the target instrument."""
    auto_detect: bool = True
    """Whether a mode with several parts may add parts that `instruments` does not name."""
    difficulty: Difficulty = Difficulty.MEDIUM
    tempo_bpm: float | None = None
    time_signature: TimeSignature | None = None
    tuning: tuple[int, ...] = ()
    """Open-string pitches from string 1, for the fretted parts whose register they suit."""
    capo: int = 0

    def __post_init__(self) -> None:
        if message := find_instrument_violation(self) or find_range_violation(self):
            raise EngineError(EngineErrorCode.INVALID_OPTIONS, message)


def find_instrument_violation(options: TranscriptionOptions) -> str | None:
    mode, instrument_count = options.mode, len(options.instruments)
    for code in options.instruments:
        if code not in INSTRUMENTS or mode not in INSTRUMENTS[code].allowed_modes:
            return f"instrument={code!r} is not in the catalogue for mode={mode}"
    if mode in (Mode.SINGLE, Mode.ARRANGEMENT):
        min_count, max_count = 1, 1
    elif mode is Mode.LEAD_SHEET:
        min_count, max_count = 0, 1
    else:
        min_count, max_count = (0 if options.auto_detect else 1), MAX_PLAYER_COUNT
    if instrument_count < min_count:
        return f"mode={mode} requires at least {min_count} instrument, got {instrument_count}"
    if instrument_count > max_count:
        return f"instrument_count={instrument_count} exceeds limit={max_count} of mode={mode}"
    return None


def find_range_violation(options: TranscriptionOptions) -> str | None:
    ranges: list[tuple[str, float, int, int]] = [("capo", options.capo, 0, MAX_CAPO)]
    if options.tempo_bpm is not None:
        ranges.append(("tempo_bpm", options.tempo_bpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM))
    if options.tuning:
        ranges.append(("string_count", len(options.tuning), MIN_STRING_COUNT, MAX_STRING_COUNT))
    ranges += [("string_pitch", pitch, MIN_STRING_PITCH, MAX_STRING_PITCH) for pitch in options.tuning]
    for name, value, minimum, maximum in ranges:
        if not minimum <= value <= maximum:
            return f"{name}={value} is outside the range {minimum} to {maximum}"
    return None


@dataclass(frozen=True, slots=True)
class ExportOptions:
    title: str
    part_ids: tuple[str, ...] = ()
    """The parts to export; empty selects all."""
    paper_size: PaperSize = PaperSize.A4
    midi_timing: MidiTiming = MidiTiming.QUANTIZED
