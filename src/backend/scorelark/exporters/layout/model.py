"""A score as parts, measures and staves. An offset is a number of ticks after the measure's downbeat."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from scorelark.domain.instruments import Clef, Instrument
from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.pitch import Key
from scorelark.domain.revision import Note, Part
from scorelark.domain.timeline import MeasureSpan
from scorelark.exporters.layout.note_marks import NoteMarks
from scorelark.exporters.layout.octave_lines import OctaveLine


class Barline(Enum):
    REGULAR = auto()
    DOUBLE = auto()
    FINAL = auto()


@dataclass(frozen=True, slots=True)
class PedalSign:
    offset: int
    is_down: bool


@dataclass(frozen=True, slots=True)
class ChordSign:
    offset: int
    symbol: str
    """At the written pitch of the part."""


@dataclass(frozen=True, slots=True)
class Staff:
    """One measure of one staff."""

    notes: Sequence[Note]
    """Every note that sounds in the measure, sorted by `start_tick`."""
    clef: Clef
    octave_lines: Sequence[OctaveLine]
    """Every line that reaches into the measure."""
    previous_chromatic_spellings: frozenset[str]
    """The concert spellings outside the key that were still in force at the end of the previous measure."""
    marks_by_note_id: Mapping[str, NoteMarks]


@dataclass(frozen=True, slots=True)
class Measure:
    """One measure of one part. Equal measures are engraved alike."""

    span: MeasureSpan
    written_key: Key
    staves: tuple[Staff, ...]
    chords: Sequence[ChordSign]
    pedal_signs: Sequence[PedalSign]
    barline: Barline
    multi_rest_count: int = 0
    """The length in measures of the multi-measure rest that starts here."""

    @property
    def start_offset(self) -> int:
        return self.span.start_tick - self.span.downbeat_tick

    @property
    def end_offset(self) -> int:
        return self.span.end_tick - self.span.downbeat_tick

    @property
    def is_pickup(self) -> bool:
        return self.start_offset > 0


@dataclass(frozen=True, slots=True)
class PartLayout:
    part: Part
    instrument: Instrument
    """With the clefs and the transposition in which the part is written."""
    measures: Sequence[Measure]


@dataclass(frozen=True, slots=True)
class TempoMark:
    beat_ticks: int
    beats_per_minute: int
    is_swing: bool

    @property
    def quarters_per_minute(self) -> float:
        return self.beats_per_minute * self.beat_ticks / TICKS_PER_QUARTER


@dataclass(frozen=True, slots=True)
class ScoreLayout:
    parts: tuple[PartLayout, ...]
    tempo_mark: TempoMark
