"""What one `<part>` element shows of a part."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from scorelark.exporters.chord_diagrams import ChordDiagram
from scorelark.exporters.layout.model import PartLayout, TempoMark
from scorelark.exporters.layout.systems import WrittenStaff


@dataclass(frozen=True, kw_only=True)
class WrittenPart:
    id: str
    layout: PartLayout
    staves: tuple[WrittenStaff, ...]
    tempo_mark: TempoMark | None
    shows_chords: bool = True
    chord_diagrams: Mapping[tuple[int, int], ChordDiagram] = field(default_factory=dict)
    """By the measure index and the offset of the chord symbol that they stand under."""
    is_for_viewer: bool = False

    @property
    def has_octave_clef(self) -> bool:
        """Whether a clef with an 8 replaces the transposition. Readers disagree on whether a tuning transposes."""
        return (
            self.layout.part.has_tab and self.layout.instrument.transposition_semitones == 12 and not self.is_for_viewer
        )

    @property
    def transposition_semitones(self) -> int:
        return 0 if self.has_octave_clef else self.layout.instrument.transposition_semitones
