"""The `<attributes>` of a measure: key, meter, clefs, tuning and transposition."""

from scorelark.domain.instruments import Clef
from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.revision import Part
from scorelark.exporters.layout.clefs import CLEF_SIGNS, TAB_CLEF_SIGN
from scorelark.exporters.layout.model import Measure
from scorelark.exporters.layout.systems import WrittenStaff
from scorelark.exporters.layout.transposition import name_open_strings, spell_pitch
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element


def add_attributes(parent: Element, part: WrittenPart, index: int, *, is_first: bool) -> None:
    """Add everything in the document's first measure, and afterwards only what changes."""
    measure = part.layout.measures[index]
    previous = part.layout.measures[max(0, index - 1)]
    is_new_meter = index == 0 or measure.span.time_signature != previous.span.time_signature
    attributes = add_element(parent, "attributes")
    if is_first:
        add_element(attributes, "divisions", TICKS_PER_QUARTER)
    if is_first or measure.written_key != previous.written_key:
        key = add_element(attributes, "key")
        add_element(key, "fifths", measure.written_key.fifths)
        add_element(key, "mode", measure.written_key.mode)
    if is_first or is_new_meter:
        time = add_element(attributes, "time", attributes={"print-object": None if is_new_meter else "no"})
        add_element(time, "beats", measure.span.time_signature.numerator)
        add_element(time, "beat-type", measure.span.time_signature.denominator)
    if is_first:
        add_staff_definitions(attributes, part, measure)
    else:
        for staff in part.staves:
            if staff.get_clef(measure) != staff.get_clef(previous):
                add_clef(attributes, part, measure, staff)
    if measure.multi_rest_count:
        add_element(add_element(attributes, "measure-style"), "multiple-rest", measure.multi_rest_count)
    if len(attributes) == 0:
        parent.remove(attributes)


def add_staff_definitions(attributes: Element, part: WrittenPart, measure: Measure) -> None:
    if len(part.staves) > 1:
        add_element(attributes, "staves", len(part.staves))
        add_element(attributes, "part-symbol", "bracket" if part.staves[-1].is_tab else "brace")
    for staff in part.staves:
        add_clef(attributes, part, measure, staff)
    if part.staves[-1].is_tab:
        add_tuning(attributes, part.layout.part, part.staves[-1])
    if part.transposition_semitones:
        add_transposition(attributes, -part.transposition_semitones)


def add_clef(attributes: Element, part: WrittenPart, measure: Measure, staff: WrittenStaff) -> None:
    clef = staff.get_clef(measure)
    sign = CLEF_SIGNS[clef] if clef else TAB_CLEF_SIGN
    element = add_element(attributes, "clef", attributes={"number": staff.number})
    add_element(element, "sign", sign.shape)
    if clef is not Clef.PERCUSSION:
        add_element(element, "line", sign.line)
    if sign.is_octave_lower or (clef and part.has_octave_clef):
        add_element(element, "clef-octave-change", -1)


def add_tuning(attributes: Element, part: Part, staff: WrittenStaff) -> None:
    details = add_element(attributes, "staff-details", attributes={"number": staff.number})
    add_element(details, "staff-lines", len(part.tuning))
    pitches = list(map(spell_pitch, part.tuning, name_open_strings(part.tuning)))
    for line, pitch in enumerate(reversed(pitches), 1):
        tuning = add_element(details, "staff-tuning", attributes={"line": line})
        add_element(tuning, "tuning-step", pitch.step)
        if pitch.alteration:
            add_element(tuning, "tuning-alter", pitch.alteration)
        add_element(tuning, "tuning-octave", pitch.octave)
    if part.capo:
        add_element(details, "capo", part.capo)


def add_transposition(attributes: Element, sounding_minus_written_semitones: int) -> None:
    octave_count = int(sounding_minus_written_semitones / 12)
    semitones = sounding_minus_written_semitones - 12 * octave_count
    transpose = add_element(attributes, "transpose")
    add_element(transpose, "diatonic", round(semitones * 7 / 12))
    add_element(transpose, "chromatic", semitones)
    if octave_count:
        add_element(transpose, "octave-change", octave_count)
