"""The `<score-partwise>` document: title, page layout, part list and parts."""

from collections.abc import Sequence

from lxml import etree

from scorelark.domain.options import ExportOptions
from scorelark.domain.revision import Revision
from scorelark.exporters.chord_diagrams import ChordDiagram, build_chord_diagrams
from scorelark.exporters.layout.model import PartLayout, ScoreLayout
from scorelark.exporters.layout.multi_rests import add_multi_rests
from scorelark.exporters.layout.page import PAGE_MARGIN_MM, PageLayout, lay_out_page
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.layout.systems import find_chord_part, group_parts, list_written_staves
from scorelark.exporters.musicxml.measures import add_measure
from scorelark.exporters.musicxml.part_list import add_part_list
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element

DOCTYPE = (
    '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN"'
    ' "http://www.musicxml.org/dtds/partwise.dtd">'
)
TENTHS_PER_STAFF = 40


def write_music_xml(revision: Revision, options: ExportOptions) -> bytes:
    score = add_multi_rests(lay_out_score(revision), revision.mode)
    root = create_root()
    add_element(add_element(root, "work"), "work-title", options.title)
    add_identification(root, revision.composer)
    add_defaults(root, lay_out_page(score, options.paper_size))
    groups = [[build_written_part(score, layout) for layout in group] for group in group_parts(score)]
    add_parts(root, groups, range(len(score.parts[0].measures)))
    return etree.tostring(root, encoding="UTF-8", xml_declaration=True, doctype=DOCTYPE, pretty_print=True)


def create_root() -> Element:
    return etree.Element("score-partwise", version="4.0")


def add_parts(root: Element, groups: Sequence[Sequence[WrittenPart]], measure_indices: range) -> None:
    """Add the part list, with a bracket around each group of several parts, and the measures of each part."""
    add_part_list(root, groups, measure_indices)
    for part in (part for group in groups for part in group):
        part_element = add_element(root, "part", attributes={"id": part.id})
        for index in measure_indices:
            add_measure(part_element, part, index, is_first=index == measure_indices.start)


def build_written_part(score: ScoreLayout, layout: PartLayout) -> WrittenPart:
    shows_chords = layout is find_chord_part(score)
    return WrittenPart(
        id=layout.part.id,
        layout=layout,
        staves=list_written_staves(layout),
        tempo_mark=score.tempo_mark if layout is score.parts[0] else None,
        shows_chords=shows_chords,
        chord_diagrams=position_chord_diagrams(score, layout) if shows_chords else {},
    )


def position_chord_diagrams(score: ScoreLayout, layout: PartLayout) -> dict[tuple[int, int], ChordDiagram]:
    """Put each diagram at the first occurrence of its symbol."""
    remaining_diagrams = build_chord_diagrams(score)
    return {
        (measure.span.index, chord.offset): remaining_diagrams.pop(chord.symbol)
        for measure in layout.measures
        for chord in measure.chords
        if chord.symbol in remaining_diagrams
    }


def add_identification(root: Element, composer: str) -> None:
    identification = add_element(root, "identification")
    if composer:
        add_element(identification, "creator", composer, {"type": "composer"})
    encoding = add_element(identification, "encoding")
    add_element(encoding, "software", "Scorelark")
    for element_name in ("accidental", "beam"):
        add_element(encoding, "supports", attributes={"element": element_name, "type": "yes"})


def add_defaults(root: Element, page: PageLayout) -> None:
    tenths_per_mm = TENTHS_PER_STAFF / page.staff_height_mm
    defaults = add_element(root, "defaults")
    scaling = add_element(defaults, "scaling")
    add_element(scaling, "millimeters", f"{page.staff_height_mm:g}")
    add_element(scaling, "tenths", TENTHS_PER_STAFF)
    page_layout = add_element(defaults, "page-layout")
    add_element(page_layout, "page-height", round(page.height_mm * tenths_per_mm))
    add_element(page_layout, "page-width", round(page.width_mm * tenths_per_mm))
    margins = add_element(page_layout, "page-margins", attributes={"type": "both"})
    for side in ("left", "right", "top", "bottom"):
        add_element(margins, f"{side}-margin", round(PAGE_MARGIN_MM * tenths_per_mm))
