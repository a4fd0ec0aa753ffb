"""The `<part-list>`: names, brackets and playback sounds."""

from collections.abc import Sequence

from scorelark.exporters.channels import Channel, assign_channels
from scorelark.exporters.layout.drum_kit import get_drum
from scorelark.exporters.layout.systems import format_abbreviation
from scorelark.exporters.musicxml.written_part import WrittenPart
from scorelark.exporters.xml_elements import Element, add_element

SNARE_KEY = 38


def add_part_list(root: Element, groups: Sequence[Sequence[WrittenPart]], measure_indices: range) -> None:
    part_list = add_element(root, "part-list")
    channels = assign_channels(dict.fromkeys(part.layout.part for group in groups for part in group))
    for group in groups:
        if len(group) > 1:
            group_start = add_element(part_list, "part-group", attributes={"type": "start", "number": 1})
            add_element(group_start, "group-symbol", "bracket")
            add_element(group_start, "group-barline", "yes")
        for part in group:
            add_score_part(part_list, part, channels[part.layout.part.id], measure_indices)
        if len(group) > 1:
            add_element(part_list, "part-group", attributes={"type": "stop", "number": 1})


def format_instrument_id(part: WrittenPart, drum_key: int | None) -> str:
    return f"{part.id}-I{1 if drum_key is None else drum_key + 1}"


def add_score_part(part_list: Element, part: WrittenPart, channel: Channel, measure_indices: range) -> None:
    instrument = part.layout.instrument
    score_part = add_element(part_list, "score-part", attributes={"id": part.id})
    add_element(score_part, "part-name", part.layout.part.display_name)
    add_element(score_part, "part-abbreviation", format_abbreviation(part.layout))
    drum_keys: Sequence[int | None] = list_drum_keys(part, measure_indices) if instrument.is_drums else [None]
    for key in drum_keys:
        score_instrument = add_element(score_part, "score-instrument", None, {"id": format_instrument_id(part, key)})
        add_element(score_instrument, "instrument-name", instrument.name if key is None else get_drum(key).name)
    if channel.port_index:
        add_element(score_part, "midi-device", attributes={"port": channel.port_index + 1})
    for key in drum_keys:
        midi_instrument = add_element(score_part, "midi-instrument", None, {"id": format_instrument_id(part, key)})
        add_element(midi_instrument, "midi-channel", channel.channel_index + 1)
        add_element(midi_instrument, "midi-program", instrument.midi_program + 1)
        if key is not None:
            add_element(midi_instrument, "midi-unpitched", key + 1)


def list_drum_keys(part: WrittenPart, measure_indices: range) -> list[int]:
    """Return the keys in use. The snare is always among them, so that a silent part is still a drum kit."""
    notes = (note for index in measure_indices for note in part.layout.measures[index].staves[0].notes)
    return sorted({SNARE_KEY, *(note.pitch_midi for note in notes)})
