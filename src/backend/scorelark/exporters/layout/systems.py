"""The staves of a system: their labels and brackets, and which of them carries the chord symbols."""

from dataclasses import dataclass
from itertools import groupby

from scorelark.domain.instruments import Clef, Family
from scorelark.domain.pitch import convert_fifths_to_name, find_nearest_fifths
from scorelark.domain.revision import Part
from scorelark.exporters.layout.model import Measure, PartLayout, ScoreLayout
from scorelark.exporters.layout.transposition import name_open_strings
from scorelark.exporters.text import format_accidentals

SECTION_FAMILIES = frozenset({Family.WOODWIND, Family.BRASS, Family.VOICE, Family.STRINGS})
CHORD_READING_FAMILIES = frozenset({Family.VOICE, Family.GUITAR, Family.KEYS})
MAX_CHAMBER_PART_COUNT = 5
TAB_ID_SUFFIX = "_tab"


@dataclass(frozen=True, slots=True)
class WrittenStaff:
    number: int
    source_index: int
    """Index into `Measure.staves`. A TAB staff shows the same notes as the staff above it."""
    is_tab: bool = False

    def format_id(self, notehead_id: str) -> str:
        return notehead_id + TAB_ID_SUFFIX if self.is_tab else notehead_id

    def get_clef(self, measure: Measure) -> Clef | None:
        """Return the clef in `measure`, or None on a TAB staff."""
        return None if self.is_tab else measure.staves[self.source_index].clef


def list_written_staves(layout: PartLayout, first_number: int = 1) -> tuple[WrittenStaff, ...]:
    staves = [WrittenStaff(first_number + index, index) for index in range(layout.instrument.staff_count)]
    if layout.part.has_tab:
        staves.append(WrittenStaff(first_number + len(staves), 0, is_tab=True))
    return tuple(staves)


def format_full_name(layout: PartLayout) -> str:
    """Return the part's name with the key of a transposing instrument, such as `Trumpet in B♭`."""
    semitones = layout.instrument.transposition_semitones
    if semitones % 12 == 0:
        return layout.part.display_name
    key_name = convert_fifths_to_name(find_nearest_fifths(-semitones, 0))
    return f"{layout.part.display_name} in {format_accidentals(key_name)}"


def format_abbreviation(layout: PartLayout) -> str:
    """Return the short label, with the number that tells two parts of one instrument apart."""
    last_word = layout.part.display_name.rpartition(" ")[2]
    return f"{layout.instrument.abbreviation} {last_word}" if last_word.isdigit() else layout.instrument.abbreviation


def format_tuning(part: Part) -> str:
    names = " ".join(format_accidentals(name) for name in reversed(name_open_strings(part.tuning)))
    return f"Tuning: {names}, capo {part.capo}" if part.capo else f"Tuning: {names}"


def find_chord_part(score: ScoreLayout) -> PartLayout | None:
    """Return the part above which chord symbols stand: the top one that reads them, at concert pitch if possible."""
    return min(
        (layout for layout in score.parts if not layout.instrument.is_drums),
        key=lambda layout: (
            layout.instrument.family not in CHORD_READING_FAMILIES,
            layout.instrument.transposition_semitones % 12 != 0,
        ),
        default=None,
    )


def group_parts(score: ScoreLayout) -> list[list[PartLayout]]:
    """Divide the parts into consecutive groups. A group of two or more has a bracket.

    A chamber group shares one bracket, and a larger ensemble has one for each family.
    """
    is_chamber_group = len(score.parts) <= MAX_CHAMBER_PART_COUNT

    def get_group_key(layout: PartLayout) -> object:
        family = layout.instrument.family
        if family not in SECTION_FAMILIES or layout.instrument.staff_count > 1:
            return layout.part
        return None if is_chamber_group and family is not Family.VOICE else family

    return [list(group) for _, group in groupby(score.parts, get_group_key)]
