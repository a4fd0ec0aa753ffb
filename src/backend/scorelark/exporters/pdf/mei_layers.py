"""A voice as an MEI `<layer>`, in which beams and tuplets are containers of their notes."""

from collections.abc import Sequence
from dataclasses import dataclass

from scorelark.exporters.layout.drum_kit import get_drum
from scorelark.exporters.layout.events import Event, Notehead, Tuplet, Voice
from scorelark.exporters.layout.model import Measure, PartLayout
from scorelark.exporters.layout.note_marks import Syllable
from scorelark.exporters.layout.octave_lines import OctaveLine
from scorelark.exporters.layout.systems import WrittenStaff
from scorelark.exporters.layout.transposition import WrittenPitch
from scorelark.exporters.xml_elements import Element, add_element

XML_ID = "{http://www.w3.org/XML/1998/namespace}id"
ACCIDENTALS = {-2: "ff", -1: "f", 0: "n", 1: "s", 2: "x"}
SYLLABLE_ATTRIBUTES = {
    "single": {},
    "begin": {"wordpos": "i", "con": "d"},
    "middle": {"wordpos": "m", "con": "d"},
    "end": {"wordpos": "t"},
}
NOTEHEAD_ATTRIBUTES = {
    "normal": {},
    "x": {"head.shape": "x"},
    "diamond": {"head.shape": "diamond"},
    "triangle": {"glyph.auth": "smufl", "glyph.name": "noteheadTriangleUpBlack"},
}
TIED_FRET_COLOR = "#999999"
BOTTOM_LINE_POSITION = WrittenPitch("E", 4)


@dataclass(frozen=True, slots=True)
class Container:
    tag: str
    start_offset: int
    end_offset: int
    attributes: dict[str, str | int | None]


def add_layer(
    parent: Element, layout: PartLayout, measure: Measure, staff: WrittenStaff, voice: Voice, *, shows_rhythm: bool
) -> None:
    layer = add_element(parent, "layer", attributes={"n": voice.number})
    if measure.multi_rest_count:
        add_element(layer, "multiRest", attributes={"num": measure.multi_rest_count})
        return
    containers = list_containers(voice.events, "above" if staff.is_tab else None) if shows_rhythm else []
    open_elements = [(layer, measure.end_offset)]
    for event in voice.events:
        open_elements = [(element, end_offset) for element, end_offset in open_elements if end_offset > event.offset]
        while containers and containers[0].start_offset <= event.offset:
            container = containers.pop(0)
            element = add_element(open_elements[-1][0], container.tag, attributes=container.attributes)
            open_elements.append((element, container.end_offset))
        if staff.is_tab:
            add_tab_event(open_elements[-1][0], staff, event, shows_rhythm=shows_rhythm)
        elif event.noteheads:
            add_notes(open_elements[-1][0], layout, measure, staff, voice, event)
        else:
            add_rest(open_elements[-1][0], event, is_hidden=event.is_hidden)


def list_containers(events: Sequence[Event], tuplet_side: str | None) -> list[Container]:
    """Return the beams and tuplets in the order in which they open."""
    containers = []
    beam_start = events[0]
    for event in events:
        if event.tuplet and event.starts_tuplet:
            containers.append(build_tuplet(event.tuplet, tuplet_side))
        if event.beams and event.beams[0] == "begin":
            beam_start = event
        elif event.beams and event.beams[0] == "end":
            containers.append(build_beam(beam_start, event))
    return sorted(containers, key=lambda container: (container.start_offset, -container.end_offset))


def build_tuplet(tuplet: Tuplet, side: str | None) -> Container:
    ratio = {"num": tuplet.actual_count, "numbase": tuplet.normal_count}
    return Container(
        "tuplet", tuplet.start_offset, tuplet.end_offset, {**ratio, "num.place": side, "bracket.place": side}
    )


def build_beam(first: Event, last: Event) -> Container:
    """A beam that reaches out of a tuplet takes in all of it, because containers cannot overlap."""
    if first.tuplet is last.tuplet:
        return Container("beam", first.offset, last.end_offset, {})
    start_offset = first.tuplet.start_offset if first.tuplet else first.offset
    return Container("beam", start_offset, (last.tuplet or last).end_offset, {})


def get_value_attributes(event: Event) -> dict[str, str | int | None]:
    return {"dur": event.value.denominator, "dots": 1 if event.value.is_dotted else None}


def add_rest(parent: Element, event: Event, *, is_hidden: bool) -> None:
    if event.is_measure_rest:
        add_element(parent, "mSpace" if is_hidden else "mRest")
    else:
        add_element(parent, "space" if is_hidden else "rest", attributes=get_value_attributes(event))


def add_tab_event(parent: Element, staff: WrittenStaff, event: Event, *, shows_rhythm: bool) -> None:
    """Add fret numbers. A tied note is not plucked again, so its number is grey, or absent without a stem."""
    if not event.noteheads:
        add_rest(parent, event, is_hidden=event.is_hidden or event.is_measure_rest or not shows_rhythm)
        return
    group = add_element(parent, "tabGrp", attributes=get_value_attributes(event))
    if shows_rhythm:
        add_element(group, "tabDurSym")
    for notehead in event.noteheads:
        position = notehead.note.string_fret
        if position and (shows_rhythm or not notehead.stops_tie or notehead.marks.outgoing_link):
            note = add_element(group, "note", attributes={"tab.course": position.string, "tab.fret": position.fret})
            note.set(XML_ID, staff.format_id(notehead.id))
            if notehead.stops_tie:
                note.set("color", TIED_FRET_COLOR)


def add_notes(
    parent: Element, layout: PartLayout, measure: Measure, staff: WrittenStaff, voice: Voice, event: Event
) -> None:
    is_chord = len(event.noteheads) > 1
    attributes = {**get_value_attributes(event), "stem.dir": voice.stem_direction}
    element = add_element(parent, "chord" if is_chord else "note", attributes=attributes)
    for notehead in event.noteheads:
        note = add_element(element, "note") if is_chord else element
        note.set(XML_ID, notehead.id)
        if layout.instrument.is_drums:
            set_drum(note, element, notehead)
        else:
            set_pitch(note, notehead, measure.staves[staff.source_index].octave_lines)
    if syllable := event.syllable:
        add_syllable(element, syllable, voice.number)


def set_pitch(note: Element, notehead: Notehead, octave_lines: Sequence[OctaveLine]) -> None:
    octave_shift = sum(line.octave_shift for line in octave_lines if line.covers_note(notehead.note))
    note.set("pname", notehead.pitch.step.lower())
    note.set("oct", str(notehead.pitch.octave - octave_shift))
    if notehead.shows_accidental:
        note.set("accid", ACCIDENTALS[notehead.pitch.alteration])


def set_drum(note: Element, stemmed_element: Element, notehead: Notehead) -> None:
    drum = get_drum(notehead.note.pitch_midi)
    note.set("loc", str(drum.position.diatonic_index - BOTTOM_LINE_POSITION.diatonic_index))
    note.attrib.update(NOTEHEAD_ATTRIBUTES[drum.notehead])
    if drum.is_open:
        add_element(stemmed_element, "artic", attributes={"artic": "open", "place": "above"})


def add_syllable(parent: Element, syllable: Syllable, verse_number: int) -> None:
    verse = add_element(parent, "verse", attributes={"n": verse_number})
    add_element(verse, "syl", syllable.text, SYLLABLE_ATTRIBUTES[syllable.word_position])
