"""`<note>` elements. The schema fixes the order of their children."""

from scorelark.exporters.layout.drum_kit import Drum, get_drum
from scorelark.exporters.layout.events import Event, Notehead, Voice
from scorelark.exporters.layout.note_marks import BEND_SEMITONES, LINK_LABELS, NO_MARKS, Link, NoteMarks
from scorelark.exporters.layout.systems import WrittenStaff
from scorelark.exporters.musicxml.part_list import format_instrument_id
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element

NOTE_TYPES = {1: "whole", 2: "half", 4: "quarter", 8: "eighth", 16: "16th", 32: "32nd", 64: "64th"}
ACCIDENTALS = {-2: "flat-flat", -1: "flat", 0: "natural", 1: "sharp", 2: "double-sharp"}
VOICE_NUMBERS_PER_STAFF = 4
MAX_SPANNER_NUMBER = 6


def add_event(parent: Element, part: WrittenPart, staff: WrittenStaff, voice: Voice, event: Event) -> None:
    if not event.noteheads:
        add_rest(parent, staff, voice, event)
    for notehead in event.noteheads:
        add_notehead(parent, part, staff, voice, event, notehead)


def add_rest(parent: Element, staff: WrittenStaff, voice: Voice, event: Event) -> None:
    note = add_element(parent, "note", attributes={"print-object": "no" if event.is_hidden else None})
    add_element(note, "rest", attributes={"measure": "yes" if event.is_measure_rest else None})
    add_element(note, "duration", event.duration_ticks)
    add_voice_and_value(note, staff, voice, event)
    add_time_modification(note, event)
    add_element(note, "staff", staff.number)
    add_tuplet_notations(note, event)


def add_notehead(
    parent: Element, part: WrittenPart, staff: WrittenStaff, voice: Voice, event: Event, notehead: Notehead
) -> None:
    is_first = notehead is event.noteheads[0]
    drum = get_drum(notehead.note.pitch_midi) if part.layout.instrument.is_drums else None
    tie_types = ["stop"] * notehead.stops_tie + ["start"] * notehead.starts_tie
    note = add_element(parent, "note", attributes={"id": staff.format_id(notehead.id)})
    if not is_first:
        add_element(note, "chord")
    add_pitch(note, part, notehead, drum)
    add_element(note, "duration", event.duration_ticks)
    for tie_type in tie_types:
        add_element(note, "tie", attributes={"type": tie_type})
    if drum:
        add_element(note, "instrument", attributes={"id": format_instrument_id(part, notehead.note.pitch_midi)})
    add_voice_and_value(note, staff, voice, event)
    if notehead.shows_accidental and not staff.is_tab:
        add_element(note, "accidental", ACCIDENTALS[notehead.pitch.alteration])
    add_time_modification(note, event)
    if voice.stem_direction:
        add_element(note, "stem", voice.stem_direction)
    if drum and drum.notehead != "normal":
        add_element(note, "notehead", drum.notehead)
    add_element(note, "staff", staff.number)
    if is_first:
        for level, state in enumerate(event.beams, 1):
            add_element(note, "beam", state, {"number": level})
        add_tuplet_notations(note, event)
    for tie_type in tie_types:
        add_element(get_notations(note), "tied", None, {"type": tie_type, "number": get_tie_number(part, notehead)})
    add_techniques(note, staff, notehead, drum)
    if is_first and not staff.is_tab and (syllable := event.syllable):
        lyric = add_element(note, "lyric", attributes={"number": voice.number})
        add_element(lyric, "syllabic", syllable.word_position)
        add_element(lyric, "text", syllable.text)


def get_tie_number(part: WrittenPart, notehead: Notehead) -> int | None:
    """Number the ties of a transposing part, where alphaTab fails to pair them by pitch."""
    return notehead.note.pitch_midi % MAX_SPANNER_NUMBER + 1 if part.transposition_semitones else None


def add_pitch(note: Element, part: WrittenPart, notehead: Notehead, drum: Drum | None) -> None:
    if drum:
        unpitched = add_element(note, "unpitched")
        add_element(unpitched, "display-step", drum.position.step)
        add_element(unpitched, "display-octave", drum.position.octave)
        return
    pitch = add_element(note, "pitch")
    add_element(pitch, "step", notehead.pitch.step)
    if notehead.pitch.alteration:
        add_element(pitch, "alter", notehead.pitch.alteration)
    add_element(pitch, "octave", notehead.pitch.octave - 1 if part.has_octave_clef else notehead.pitch.octave)


def add_voice_and_value(note: Element, staff: WrittenStaff, voice: Voice, event: Event) -> None:
    add_element(note, "voice", VOICE_NUMBERS_PER_STAFF * (staff.number - 1) + voice.number)
    if not event.is_measure_rest:
        add_element(note, "type", NOTE_TYPES[event.value.denominator])
    if event.value.is_dotted:
        add_element(note, "dot")


def add_time_modification(note: Element, event: Event) -> None:
    if event.tuplet:
        modification = add_element(note, "time-modification")
        add_element(modification, "actual-notes", event.tuplet.actual_count)
        add_element(modification, "normal-notes", event.tuplet.normal_count)
        add_element(modification, "normal-type", NOTE_TYPES[event.tuplet.unit_value.denominator])


def get_or_add_child(parent: Element, tag: str) -> Element:
    child = next(parent.iterchildren(tag), None)
    return add_element(parent, tag) if child is None else child


def get_notations(note: Element) -> Element:
    return get_or_add_child(note, "notations")


def get_technical(note: Element) -> Element:
    return get_or_add_child(get_notations(note), "technical")


def add_tuplet_notations(note: Element, event: Event) -> None:
    if event.starts_tuplet:
        add_element(get_notations(note), "tuplet", attributes={"type": "start"})
    if event.stops_tuplet:
        add_element(get_notations(note), "tuplet", attributes={"type": "stop"})


def add_techniques(note: Element, staff: WrittenStaff, notehead: Notehead, drum: Drum | None) -> None:
    if drum and drum.is_open:
        add_element(get_technical(note), "open-string")
    if staff.is_tab and notehead.note.string_fret:
        technical = get_technical(note)
        add_element(technical, "string", notehead.note.string_fret.string)
        add_element(technical, "fret", notehead.note.string_fret.fret)
    if notehead.marks is not NO_MARKS:
        add_marks(note, staff, notehead.marks)


def add_marks(note: Element, staff: WrittenStaff, marks: NoteMarks) -> None:
    if marks.finger is not None and not staff.is_tab:
        placement = "below" if staff.source_index else "above"
        add_element(get_technical(note), "fingering", marks.finger, {"placement": placement})
    if marks.has_bend:
        add_element(add_element(get_technical(note), "bend"), "bend-alter", BEND_SEMITONES)
    if marks.incoming_link:
        add_link(note, staff, marks.incoming_link, "stop")
    if marks.outgoing_link:
        add_link(note, staff, marks.outgoing_link, "start")


def add_link(note: Element, staff: WrittenStaff, link: Link, link_type: str) -> None:
    # Links that overlap within a part need different numbers from 1 to 6, so each staff takes three of them.
    attributes = {"type": link_type, "number": str(3 * (staff.number - 1) + link.string % 3 + 1)}
    if link.kind == "slide":
        add_element(get_notations(note), "slide", attributes=attributes)
        return
    add_element(get_technical(note), link.kind, LINK_LABELS[link.kind] if link_type == "start" else None, attributes)
    if not staff.is_tab:  # On TAB, the technique draws its own arc.
        add_element(get_notations(note), "slur", attributes=attributes)
