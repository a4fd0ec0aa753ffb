"""The notes and rests of one measure of one staff, as they are written."""

from dataclasses import dataclass, field
from typing import Literal

from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.revision import Note
from scorelark.exporters.layout.note_marks import NoteMarks, Syllable
from scorelark.exporters.layout.transposition import WrittenPitch

WHOLE_NOTE_TICKS = 4 * TICKS_PER_QUARTER

BeamState = Literal["begin", "continue", "end", "forward hook", "backward hook"]
StemDirection = Literal["up", "down"]


@dataclass(frozen=True, slots=True)
class NoteValue:
    denominator: int
    """1 for a whole note, 4 for a quarter."""
    is_dotted: bool = False

    @property
    def ticks(self) -> int:
        plain_ticks = WHOLE_NOTE_TICKS // self.denominator
        return plain_ticks * 3 // 2 if self.is_dotted else plain_ticks

    @property
    def beam_count(self) -> int:
        return max(0, self.denominator.bit_length() - 3)


NOTE_VALUES = {
    value.ticks: value
    for denominator in (1, 2, 4, 8, 16, 32, 64)
    for value in (NoteValue(denominator), NoteValue(denominator, is_dotted=True))
}
"""Every value that is written, by its length in ticks outside a tuplet."""


@dataclass(frozen=True, slots=True)
class Tuplet:
    start_offset: int
    end_offset: int
    actual_count: int = 3
    normal_count: int = 2

    @property
    def unit_value(self) -> NoteValue:
        return NOTE_VALUES[(self.end_offset - self.start_offset) // self.normal_count]


@dataclass(slots=True)
class Notehead:
    id: str
    """The note's id, with a suffix on a tie continuation."""
    note: Note
    pitch: WrittenPitch
    marks: NoteMarks
    stops_tie: bool = False
    tied_to_id: str | None = None
    """The id of the notehead at which the tie that starts here stops."""
    shows_accidental: bool = False

    @property
    def starts_tie(self) -> bool:
        return self.tied_to_id is not None


@dataclass(slots=True)
class Event:
    """A note or a chord with its noteheads from the lowest up, or a rest."""

    offset: int
    duration_ticks: int
    value: NoteValue
    tuplet: Tuplet | None = None
    noteheads: list[Notehead] = field(default_factory=list)
    beams: tuple[BeamState, ...] = ()
    """The state of each beam at this stem, starting with the eighth-note beam."""
    starts_tuplet: bool = False
    is_hidden: bool = False
    is_measure_rest: bool = False

    @property
    def end_offset(self) -> int:
        return self.offset + self.duration_ticks

    @property
    def stops_tuplet(self) -> bool:
        return self.tuplet is not None and self.end_offset == self.tuplet.end_offset

    @property
    def syllable(self) -> Syllable | None:
        """The lyric of the highest notehead that has one."""
        return next((head.marks.syllable for head in reversed(self.noteheads) if head.marks.syllable), None)


@dataclass(frozen=True, slots=True)
class Voice:
    """Events that fill the measure exactly."""

    number: int
    events: list[Event]
    stem_direction: StemDirection | None = None
    """None when the pitches decide."""

    @property
    def is_hidden(self) -> bool:
        return all(event.is_hidden for event in self.events)
