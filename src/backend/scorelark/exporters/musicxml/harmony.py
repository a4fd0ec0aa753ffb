"""Chord symbols and their diagrams."""

from scorelark.domain.chord_symbols import parse_chord_symbol
from scorelark.domain.pitch import get_alteration
from scorelark.exporters.chord_diagrams import DIAGRAM_FRET_COUNT, ChordDiagram
from scorelark.exporters.musicxml.directions import add_words
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element

KINDS = {
    "": "major",
    "m": "minor",
    "5": "power",
    "dim": "diminished",
    "aug": "augmented",
    "sus2": "suspended-second",
    "sus4": "suspended-fourth",
    "6": "major-sixth",
    "m6": "minor-sixth",
    "7": "dominant",
    "maj7": "major-seventh",
    "m7": "minor-seventh",
    "mmaj7": "major-minor",
    "m7b5": "half-diminished",
    "dim7": "diminished-seventh",
    "7#5": "augmented-seventh",
    "9": "dominant-ninth",
    "maj9": "major-ninth",
    "m9": "minor-ninth",
    "11": "dominant-11th",
    "m11": "minor-11th",
    "13": "dominant-13th",
    "maj13": "major-13th",
    "m13": "minor-13th",
}
DERIVED_QUALITIES = {
    "69": ("6", [(9, 0, "add")]),
    "add9": ("", [(9, 0, "add")]),
    "madd9": ("m", [(9, 0, "add")]),
    "7sus4": ("7", [(4, 0, "add"), (3, 0, "subtract")]),
    "9sus4": ("9", [(4, 0, "add"), (3, 0, "subtract")]),
    "7b5": ("7", [(5, -1, "alter")]),
    "7b9": ("7", [(9, -1, "add")]),
    "7#9": ("7", [(9, 1, "add")]),
    "7#11": ("7", [(11, 1, "add")]),
    "7b13": ("7", [(13, -1, "add")]),
    "maj7#11": ("maj7", [(11, 1, "add")]),
}
"""The qualities without a `<kind>`: a base quality, and the value, alteration and type of each `<degree>`."""


def add_chord_symbol(
    parent: Element, part: WrittenPart, symbol: str, diagram: ChordDiagram | None, delay_ticks: int
) -> None:
    chord = parse_chord_symbol(symbol)
    if chord is None and not part.is_for_viewer:
        # MuseScore 3 prints the mandatory root of the kind "none", which gives "CN.C.".
        add_words(parent, symbol, "above", 1, delay_ticks)
        return
    harmony = add_element(parent, "harmony")
    if chord is None:
        add_tone(harmony, "root", "C")
        add_element(harmony, "kind", "none", {"text": symbol})
    else:
        base_quality, degrees = DERIVED_QUALITIES.get(chord.quality, (chord.quality, []))
        add_tone(harmony, "root", chord.root)
        add_element(harmony, "kind", KINDS[base_quality], {"text": chord.quality})
        if chord.bass:
            add_tone(harmony, "bass", chord.bass)
        for degree in degrees:
            add_degree(harmony, *degree)
    if diagram:
        add_frame(harmony, diagram)
    if delay_ticks:
        add_element(harmony, "offset", delay_ticks)


def add_tone(harmony: Element, tag: str, note_name: str) -> None:
    tone = add_element(harmony, tag)
    add_element(tone, f"{tag}-step", note_name[0])
    if alteration := get_alteration(note_name):
        add_element(tone, f"{tag}-alter", alteration)


def add_degree(harmony: Element, value: int, alteration: int, degree_type: str) -> None:
    # The text of the kind already spells the degree out.
    degree = add_element(harmony, "degree", attributes={"print-object": "no"})
    add_element(degree, "degree-value", value)
    add_element(degree, "degree-alter", alteration)
    add_element(degree, "degree-type", degree_type)


def add_frame(harmony: Element, diagram: ChordDiagram) -> None:
    frame = add_element(harmony, "frame")
    add_element(frame, "frame-strings", len(diagram.frets))
    add_element(frame, "frame-frets", DIAGRAM_FRET_COUNT)
    if diagram.first_fret > 1:
        add_element(frame, "first-fret", diagram.first_fret)
    for string, fret in reversed(list(enumerate(diagram.frets, 1))):
        if fret is not None:
            frame_note = add_element(frame, "frame-note")
            add_element(frame_note, "string", string)
            add_element(frame_note, "fret", fret)
