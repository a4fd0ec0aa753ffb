"""MEI control events: the marks that a measure lists after its staves and attaches by note id or by beat."""

from collections.abc import Sequence

from scorelark.exporters.layout.events import NOTE_VALUES, WHOLE_NOTE_TICKS, Notehead, Voice
from scorelark.exporters.layout.model import Measure, PartLayout, TempoMark
from scorelark.exporters.layout.note_marks import LINK_LABELS, Link
from scorelark.exporters.layout.octave_lines import OctaveLine
from scorelark.exporters.layout.systems import WrittenStaff
from scorelark.exporters.layout.voices import lay_out_voices
from scorelark.exporters.text import format_accidentals
from scorelark.exporters.xml_elements import Element, add_element

# SMuFL code points: metNoteHalfUp, metNoteQuarterUp, metNote8thUp and metAugmentationDot.
METRONOME_NOTE_GLYPHS = {2: "\ueca3", 4: "\ueca5", 8: "\ueca7"}
METRONOME_DOT_GLYPH = "\uecb7"
PEDAL_RELEASE_ADVANCE_TICKS = 2
"""A release is drawn just before its tick, so that it precedes a depression at the same tick."""
PADDED_ACCIDENTALS = {ord(sign): f"\N{HAIR SPACE}{sign}\N{HAIR SPACE}" for sign in "♭♯"}
BEND_LABEL = "↑ full"


def format_timestamp(measure: Measure, offset: int) -> str:
    """Return the position in units of the meter's denominator, counted from 1 at the first written tick."""
    unit_ticks = WHOLE_NOTE_TICKS / measure.span.time_signature.denominator
    return f"{1 + (offset - measure.start_offset) / unit_ticks:.6f}"


def add_tempo_mark(parent: Element, tempo_mark: TempoMark) -> None:
    beat_value = NOTE_VALUES[tempo_mark.beat_ticks]
    glyphs = METRONOME_NOTE_GLYPHS[beat_value.denominator] + METRONOME_DOT_GLYPH * beat_value.is_dotted
    feel = "Swing\u00a0\u00a0" if tempo_mark.is_swing else None
    # Verovio stacks a <tempo> under the chord symbols, and only a rehearsal mark above them.
    rehearsal_mark = add_element(parent, "reh", attributes={"staff": 1, "tstamp": 0})
    tempo = add_element(rehearsal_mark, "rend", feel, {"halign": "left", "fontweight": "bold"})
    add_element(
        tempo, "rend", glyphs, {"glyph.auth": "smufl", "fontsize": "75%"}
    ).tail = f"\u00a0= {tempo_mark.beats_per_minute}"


def add_chord_symbols(parent: Element, measure: Measure, staff: WrittenStaff) -> None:
    for chord in measure.chords:
        timestamp = format_timestamp(measure, chord.offset)
        text = format_accidentals(chord.symbol).translate(PADDED_ACCIDENTALS)
        add_element(parent, "harm", text, {"staff": staff.number, "tstamp": timestamp})


def add_pedal_signs(parent: Element, measure: Measure, staff: WrittenStaff) -> None:
    for sign in measure.pedal_signs:
        offset = sign.offset if sign.is_down else sign.offset - PEDAL_RELEASE_ADVANCE_TICKS
        pedal = add_element(parent, "pedal", attributes={"staff": staff.number, "form": "line", "vgrp": 1})
        pedal.attrib.update({"tstamp": format_timestamp(measure, offset), "dir": "down" if sign.is_down else "up"})


def add_staff_marks(
    parent: Element, layout: PartLayout, measure: Measure, staff: WrittenStaff, voices: Sequence[Voice]
) -> None:
    if not staff.is_tab:
        for line in measure.staves[staff.source_index].octave_lines:
            if line.start_tick >= measure.span.start_tick:
                add_octave_line(parent, layout, staff, line, voices)
    for notehead in list_noteheads(voices):
        marks = notehead.marks
        anchor = {"staff": str(staff.number), "startid": f"#{staff.format_id(notehead.id)}"}
        if notehead.tied_to_id and not staff.is_tab:
            add_element(parent, "tie", attributes={**anchor, "endid": f"#{notehead.tied_to_id}"})
        if marks.finger is not None and not staff.is_tab:
            add_element(parent, "fing", marks.finger, {**anchor, "place": "below" if staff.source_index else "above"})
        if marks.has_bend and staff.is_tab:
            add_technique_label(parent, BEND_LABEL, anchor)
        if marks.outgoing_link:
            add_link(parent, staff, marks.outgoing_link, anchor)


def list_noteheads(voices: Sequence[Voice]) -> list[Notehead]:
    """Return the noteheads of all `voices` in order of time."""
    events = sorted((event for voice in voices for event in voice.events), key=lambda event: event.offset)
    return [notehead for event in events for notehead in event.noteheads]


def add_link(parent: Element, staff: WrittenStaff, link: Link, anchor: dict[str, str]) -> None:
    attributes = {**anchor, "endid": f"#{staff.format_id(link.target_note_id)}"}
    add_element(parent, "gliss" if link.kind == "slide" else "slur", attributes=attributes)
    if staff.is_tab:
        add_technique_label(parent, LINK_LABELS[link.kind], anchor)


def add_technique_label(parent: Element, text: str, anchor: dict[str, str]) -> None:
    direction = add_element(parent, "dir", attributes={**anchor, "place": "above"})
    add_element(direction, "rend", text, {"fontsize": "65%"})


def add_octave_line(
    parent: Element, layout: PartLayout, staff: WrittenStaff, line: OctaveLine, first_voices: Sequence[Voice]
) -> None:
    last_measure = next(measure for measure in layout.measures if measure.span.end_tick >= line.end_tick)
    last_voices = lay_out_voices(layout.instrument, last_measure, last_measure.staves[staff.source_index])
    noteheads = [*list_noteheads(first_voices), *list_noteheads(last_voices)]
    covered_ids = [notehead.id for notehead in noteheads if line.covers_note(notehead.note)]
    element = add_element(parent, "octave", attributes={"staff": staff.number, "dis": 8})
    element.set("dis.place", "above" if line.octave_shift > 0 else "below")
    element.attrib.update({"startid": f"#{covered_ids[0]}", "endid": f"#{covered_ids[-1]}"})
