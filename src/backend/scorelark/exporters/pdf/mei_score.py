"""The MEI document: staff definitions, changes of key and meter, and measures."""

from collections.abc import Sequence

from lxml import etree

from scorelark.domain.instruments import Clef, Family
from scorelark.domain.pitch import Key
from scorelark.exporters.layout.clefs import CLEF_SIGNS, TAB_CLEF_SIGN
from scorelark.exporters.layout.model import Barline, Measure, PartLayout, ScoreLayout
from scorelark.exporters.layout.systems import (
    WrittenStaff,
    find_chord_part,
    format_abbreviation,
    format_full_name,
    group_parts,
    list_written_staves,
)
from scorelark.exporters.layout.voices import lay_out_voices, merge_voices
from scorelark.exporters.pdf.mei_layers import add_layer
from scorelark.exporters.pdf.mei_marks import add_chord_symbols, add_pedal_signs, add_staff_marks, add_tempo_mark
from scorelark.exporters.xml_elements import Element, add_element

MEI_NAMESPACE = "http://www.music-encoding.org/ns/mei"
TAB_SPACING = "5vu"
"""Keeps a TAB staff nearer to its own notation staff than to the next part."""
STEMMED_TAB_SPACING = "18vu"
BARLINES = {Barline.REGULAR: None, Barline.DOUBLE: "dbl", Barline.FINAL: "end"}

StavesByPartId = dict[str, tuple[WrittenStaff, ...]]


def write_mei(score: ScoreLayout) -> str:
    root = etree.Element("mei", xmlns=MEI_NAMESPACE, meiversion="5.1")
    add_element(root, "meiHead")
    score_element = root
    for tag in ("music", "body", "mdiv", "score"):
        score_element = add_element(score_element, tag)
    staves_by_part_id = number_staves(score)
    add_score_definition(score_element, score, staves_by_part_id)
    section = add_element(score_element, "section")
    index = 0
    while index < len(score.parts[0].measures):
        if index > 0:
            add_signature_changes(section, score, staves_by_part_id, index)
        add_measure(section, score, staves_by_part_id, index)
        index = get_next_index(score.parts[0].measures[index])
    return etree.tostring(root, encoding="unicode")


def get_next_index(measure: Measure) -> int:
    return measure.span.index + max(1, measure.multi_rest_count)


def number_staves(score: ScoreLayout) -> StavesByPartId:
    staves_by_part_id = {}
    first_number = 1
    for layout in score.parts:
        staves_by_part_id[layout.part.id] = list_written_staves(layout, first_number)
        first_number += len(staves_by_part_id[layout.part.id])
    return staves_by_part_id


def add_score_definition(parent: Element, score: ScoreLayout, staves_by_part_id: StavesByPartId) -> None:
    definition = add_element(parent, "scoreDef")
    system = add_element(definition, "staffGrp")
    for group in group_parts(score):
        has_lyrics_between_staves = group[0].instrument.family is Family.VOICE
        container = add_staff_group(system, "bracket", not has_lyrics_between_staves) if len(group) > 1 else system
        for layout in group:
            add_part_definition(
                container, layout, staves_by_part_id[layout.part.id], is_full_score=len(score.parts) > 1
            )


def add_staff_group(parent: Element, symbol: str, joins_barlines: bool = True) -> Element:
    return add_element(parent, "staffGrp", attributes={"symbol": symbol, "bar.thru": str(joins_barlines).lower()})


def add_part_definition(
    parent: Element, layout: PartLayout, staves: Sequence[WrittenStaff], *, is_full_score: bool
) -> None:
    if len(staves) == 1:
        part_element = add_staff_definition(parent, layout, staves[0], is_full_score=is_full_score)
    else:
        part_element = add_staff_group(parent, "bracket" if layout.part.has_tab else "brace")
        for staff in staves:
            add_staff_definition(part_element, layout, staff, is_full_score=is_full_score)
    if is_full_score:
        add_element(part_element, "label", format_full_name(layout))
        add_element(part_element, "labelAbbr", format_abbreviation(layout))


def add_staff_definition(parent: Element, layout: PartLayout, staff: WrittenStaff, *, is_full_score: bool) -> Element:
    measure = layout.measures[0]
    line_count = len(layout.part.tuning) if staff.is_tab else 5
    definition = add_element(parent, "staffDef", attributes={"n": staff.number, "lines": line_count})
    clef = add_clef(definition, staff.get_clef(measure))
    if staff.is_tab:
        clef.attrib.update(
            {"glyph.auth": "smufl", "glyph.name": "6stringTabClef" if line_count > 4 else "4stringTabClef"}
        )
        definition.attrib.update(
            {"notationtype": "tab.guitar", "spacing": TAB_SPACING if is_full_score else STEMMED_TAB_SPACING}
        )
    else:
        add_key_signature(definition, measure.written_key)
        add_time_signature(definition, measure)
    return definition


def add_clef(parent: Element, clef: Clef | None) -> Element:
    sign = CLEF_SIGNS[clef] if clef else TAB_CLEF_SIGN
    shape = "perc" if clef is Clef.PERCUSSION else sign.shape
    element = add_element(parent, "clef", attributes={"shape": shape, "line": sign.line})
    if sign.is_octave_lower:
        element.attrib.update({"dis": "8", "dis.place": "below"})
    return element


def add_key_signature(parent: Element, key: Key) -> None:
    signature = f"{abs(key.fifths)}{'s' if key.fifths > 0 else 'f'}" if key.fifths else "0"
    add_element(parent, "keySig", attributes={"sig": signature})


def add_time_signature(parent: Element, measure: Measure) -> None:
    meter = measure.span.time_signature
    add_element(parent, "meterSig", attributes={"count": meter.numerator, "unit": meter.denominator})


def add_signature_changes(section: Element, score: ScoreLayout, staves_by_part_id: StavesByPartId, index: int) -> None:
    previous_span, span = (measure.span for measure in score.parts[0].measures[index - 1 : index + 1])
    is_new_key, is_new_meter = (
        span.key.fifths != previous_span.key.fifths,
        span.time_signature != previous_span.time_signature,
    )
    if not (is_new_key or is_new_meter):
        return
    group = add_element(add_element(section, "scoreDef"), "staffGrp")
    for layout in score.parts:
        for staff in staves_by_part_id[layout.part.id]:
            if staff.is_tab:
                continue
            definition = add_element(group, "staffDef", attributes={"n": staff.number})
            if is_new_key:
                add_key_signature(definition, layout.measures[index].written_key)
            if is_new_meter:
                add_time_signature(definition, layout.measures[index])


def add_measure(section: Element, score: ScoreLayout, staves_by_part_id: StavesByPartId, index: int) -> None:
    top_measure = score.parts[0].measures[index]
    barline = score.parts[0].measures[get_next_index(top_measure) - 1].barline
    element = add_element(section, "measure", None, {"n": top_measure.span.number, "right": BARLINES[barline]})
    if top_measure.is_pickup:
        element.set("metcon", "false")
    chord_part = find_chord_part(score)
    for layout in score.parts:
        measure, staves = layout.measures[index], staves_by_part_id[layout.part.id]
        add_part_staves(element, layout, measure, staves, is_full_score=len(score.parts) > 1)
        add_pedal_signs(element, measure, staves[-1])
        if layout is chord_part:
            add_chord_symbols(element, measure, staves[0])
    if index == 0:
        add_tempo_mark(element, score.tempo_mark)


def add_part_staves(
    parent: Element, layout: PartLayout, measure: Measure, staves: Sequence[WrittenStaff], *, is_full_score: bool
) -> None:
    """To save height, the TAB of a full score leaves the rhythm to the staff above it."""
    next_measure = layout.measures[min(get_next_index(measure), len(layout.measures) - 1)]
    for staff in staves:
        source = measure.staves[staff.source_index]
        voices = lay_out_voices(layout.instrument, measure, merge_voices(source) if staff.is_tab else source)
        # A hidden first voice would force the stems of the second one down.
        voices = [voice for voice in voices if not voice.is_hidden]
        staff_element = add_element(parent, "staff", attributes={"n": staff.number})
        for voice in voices:
            add_layer(staff_element, layout, measure, staff, voice, shows_rhythm=not (staff.is_tab and is_full_score))
        if staff.get_clef(next_measure) != staff.get_clef(measure):  # A new clef stands before the barline.
            add_clef(staff_element[0], staff.get_clef(next_measure))
        add_staff_marks(parent, layout, measure, staff, voices)
