"""Ticks for the chord symbols and pedal marks of a revision, from their performed times."""

from dataclasses import replace

from scorelark.domain.revision import Chord, PedalMark, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.notation.subdivisions import EIGHTH_TICKS, get_beat_ticks

PEDAL_DELAY_BEATS = 0.25
"""Pianists press the pedal after the notes that it sustains, but it is written with them."""


def quantize_chords(revision: Revision) -> tuple[Chord, ...]:
    """Put each chord on the nearest eighth; of several chords on one tick, the last stays."""
    tempo_map = TempoMap(revision.beats)
    chords_by_tick = {}
    for chord in revision.chords:
        tick = max(revision.start_tick, EIGHTH_TICKS * round(tempo_map.convert_to_ticks(chord.time_sec) / EIGHTH_TICKS))
        if tick < revision.end_tick:
            chords_by_tick[tick] = replace(chord, tick=tick)
    return tuple(chords_by_tick.values())


def quantize_pedal_marks(revision: Revision) -> tuple[PedalMark, ...]:
    """Put pedal changes on beats, and omit a pedalling that is shorter than a beat."""
    tempo_map, beat_ticks = TempoMap(revision.beats), get_beat_ticks(revision)
    end_tick_by_part: dict[str, int] = {}
    marks = []
    for mark in revision.pedal_marks:
        start_beat = round(tempo_map.convert_to_ticks(mark.start_sec) / beat_ticks - PEDAL_DELAY_BEATS)
        end_beat = round(tempo_map.convert_to_ticks(mark.end_sec) / beat_ticks)
        start_tick = max(start_beat * beat_ticks, end_tick_by_part.get(mark.part_id, revision.start_tick))
        end_tick = min(end_beat * beat_ticks, revision.end_tick)
        if start_tick < end_tick:
            marks.append(replace(mark, start_tick=start_tick, end_tick=end_tick))
            end_tick_by_part[mark.part_id] = end_tick
    return tuple(marks)
