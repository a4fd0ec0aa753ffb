"""`<direction>` elements: tempo, words, pedal and octave lines."""

from typing import Literal

from scorelark.exporters.layout.events import NOTE_VALUES
from scorelark.exporters.layout.model import PedalSign, TempoMark
from scorelark.exporters.layout.octave_lines import OctaveLine
from scorelark.exporters.musicxml.notes import NOTE_TYPES
from scorelark.exporters.xml_elements import Element, add_element

Placement = Literal["above", "below"]


def add_direction(parent: Element, placement: Placement, staff_number: int, delay_ticks: int = 0) -> Element:
    """Add a direction `delay_ticks` after the current position, and return its empty `<direction-type>`."""
    direction = add_element(parent, "direction", attributes={"placement": placement})
    direction_type = add_element(direction, "direction-type")
    if delay_ticks:
        add_element(direction, "offset", delay_ticks, {"sound": "yes"})
    add_element(direction, "staff", staff_number)
    return direction_type


def add_words(parent: Element, text: str, placement: Placement, staff_number: int, delay_ticks: int = 0) -> Element:
    return add_element(add_direction(parent, placement, staff_number, delay_ticks), "words", text)


def add_tempo_mark(parent: Element, tempo_mark: TempoMark) -> None:
    beat_value = NOTE_VALUES[tempo_mark.beat_ticks]
    metronome = add_element(add_direction(parent, "above", 1), "metronome")
    add_element(metronome, "beat-unit", NOTE_TYPES[beat_value.denominator])
    if beat_value.is_dotted:
        add_element(metronome, "beat-unit-dot")
    add_element(metronome, "per-minute", tempo_mark.beats_per_minute)
    add_element(parent[-1], "sound", attributes={"tempo": f"{tempo_mark.quarters_per_minute:g}"})
    if tempo_mark.is_swing:
        add_words(parent, "Swing", "above", 1).set("font-weight", "bold")


def add_pedal(parent: Element, sign: PedalSign, staff_number: int, delay_ticks: int) -> None:
    direction_type = add_direction(parent, "below", staff_number, delay_ticks)
    add_element(direction_type, "pedal", attributes={"type": "start" if sign.is_down else "stop", "line": "yes"})


def add_octave_shift(parent: Element, line: OctaveLine, staff_number: int, delay_ticks: int, *, is_start: bool) -> None:
    # The type is the direction in which the printed notes move: down for 8va.
    start_type = "down" if line.octave_shift > 0 else "up"
    direction_type = add_direction(parent, "above" if line.octave_shift > 0 else "below", staff_number, delay_ticks)
    add_element(direction_type, "octave-shift", attributes={"type": start_type if is_start else "stop", "size": 8})
