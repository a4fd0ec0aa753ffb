"""One `<measure>` of one part."""

from collections.abc import Sequence

from scorelark.exporters.layout.events import Voice
from scorelark.exporters.layout.model import Barline, Measure
from scorelark.exporters.layout.systems import WrittenStaff, format_tuning
from scorelark.exporters.layout.voices import lay_out_voices
from scorelark.exporters.musicxml.attributes import add_attributes
from scorelark.exporters.musicxml.directions import add_octave_shift, add_pedal, add_tempo_mark, add_words
from scorelark.exporters.musicxml.harmony import add_chord_symbol
from scorelark.exporters.musicxml.notes import add_event
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element

BAR_STYLES = {Barline.DOUBLE: "light-light", Barline.FINAL: "light-heavy"}


def add_measure(parent: Element, part: WrittenPart, index: int, *, is_first: bool) -> None:
    measure = part.layout.measures[index]
    attributes = {"number": str(measure.span.number), "implicit": "yes" if measure.is_pickup else None}
    element = add_element(parent, "measure", attributes=attributes)
    add_attributes(element, part, index, is_first=is_first)
    if index == 0 and part.tempo_mark:
        add_tempo_mark(element, part.tempo_mark)
    if index == 0 and part.staves[-1].is_tab:
        add_words(element, format_tuning(part.layout.part), "below", part.staves[-1].number)
    voices_by_staff = [lay_out_voices(part.layout.instrument, measure, staff) for staff in measure.staves]
    for staff in part.staves:
        if staff.number > 1:
            add_backup(element, measure)
        add_staff(element, part, measure, staff, voices_by_staff[staff.source_index])
    if measure.barline in BAR_STYLES:
        barline = add_element(element, "barline", attributes={"location": "right"})
        add_element(barline, "bar-style", BAR_STYLES[measure.barline])


def add_backup(parent: Element, measure: Measure) -> None:
    add_element(add_element(parent, "backup"), "duration", measure.end_offset - measure.start_offset)


def add_staff(
    parent: Element, part: WrittenPart, measure: Measure, staff: WrittenStaff, voices: Sequence[Voice]
) -> None:
    for voice in voices:
        if voice.number > 1:
            add_backup(parent, measure)
        for event in voice.events:
            if voice.number == 1:
                add_signs(parent, part, measure, staff, range(event.offset, event.end_offset))
            add_event(parent, part, staff, voice, event)
    add_signs(parent, part, measure, staff, range(measure.end_offset, measure.end_offset + 1))


def add_signs(parent: Element, part: WrittenPart, measure: Measure, staff: WrittenStaff, offsets: range) -> None:
    """Add the chord symbols, pedal signs and octave lines within `offsets`, whose start is the current position."""
    if staff is part.staves[0] and part.shows_chords:
        for chord in measure.chords:
            if chord.offset in offsets:
                diagram = part.chord_diagrams.get((measure.span.index, chord.offset))
                add_chord_symbol(parent, part, chord.symbol, diagram, chord.offset - offsets.start)
    if staff is part.staves[-1]:
        for sign in measure.pedal_signs:
            if sign.offset in offsets:
                add_pedal(parent, sign, staff.number, sign.offset - offsets.start)
    if staff.is_tab or part.is_for_viewer:  # The viewer cannot continue an octave line across chunks.
        return
    for line in measure.staves[staff.source_index].octave_lines:
        for tick in (line.start_tick, line.end_tick):
            if (offset := tick - measure.span.downbeat_tick) in offsets:
                add_octave_shift(parent, line, staff.number, offset - offsets.start, is_start=tick == line.start_tick)
