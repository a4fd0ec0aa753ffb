"""Written note lengths: the simplest end near the performed release."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import median_high

from scorelark.domain.revision import Note, PedalMark, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.notation.grouping import group_notes, list_written_chords
from scorelark.notation.measure_layout import list_barline_ticks
from scorelark.notation.subdivisions import EIGHTH_TICKS, get_beat_ticks, is_tuplet_tick

# Players release notes early, so lengthening a note by a beat costs less than shortening it by one.
LENGTHENING_COST = 0.75
SHORTENING_COST = 1.3
REST_COST = 0.25
OFFBEAT_REST_COST = 0.42
TIE_COST = 0.4
FRAGMENT_COST = 0.5
"""The cost of a rest or a tied note that is shorter than an eighth."""


@dataclass(frozen=True, slots=True)
class ChordSpan:
    start_tick: int
    release_tick: float
    limit_tick: int
    """The latest possible end."""
    barline_tick: int
    """The first barline after `start_tick`."""


def assign_durations(notes: Sequence[Note], revision: Revision) -> list[Note]:
    """Give each chord of one pitched part a length that ends by the next chord of its voice."""
    tempo_map, barline_ticks = TempoMap(revision.beats), list_barline_ticks(revision)
    pedal_marks = [mark for mark in revision.pedal_marks if mark.part_id == notes[0].part_id]
    next_tick_by_voice: dict[tuple[int, int], int] = {}
    next_tick_by_pitch: dict[int, int] = {}
    notated_notes = []
    for simultaneous_notes in reversed(list_written_chords(notes)):
        start_tick = simultaneous_notes[0].start_tick
        barline_tick = barline_ticks[bisect_right(barline_ticks, start_tick)]
        for (staff, voice), chord in group_notes(simultaneous_notes, lambda note: (note.staff, note.voice)).items():
            # A second voice is chosen per measure, so it ends with its measure.
            last_tick = revision.end_tick if voice == 1 else barline_tick
            repeat_ticks = [next_tick_by_pitch.get(note.pitch_midi, last_tick) for note in chord]
            limit_tick = min(last_tick, next_tick_by_voice.get((staff, voice), last_tick), *repeat_ticks)
            release_sec = median_high(note.end_sec for note in chord)
            damper_tick = tempo_map.convert_to_ticks(find_damper_time(release_sec, pedal_marks))
            release_tick = max(tempo_map.convert_to_ticks(release_sec), min(damper_tick, barline_tick))
            span = ChordSpan(start_tick, min(release_tick, limit_tick), limit_tick, barline_tick)
            duration_ticks = choose_end_tick(span, get_beat_ticks(revision)) - start_tick
            notated_notes += [replace(note, duration_ticks=duration_ticks) for note in chord]
            next_tick_by_voice[staff, voice] = start_tick
        next_tick_by_pitch |= {note.pitch_midi: start_tick for note in simultaneous_notes}
    return notated_notes[::-1]


def find_damper_time(release_sec: float, pedal_marks: list[PedalMark]) -> float:
    """Return when a key that is released at `release_sec` stops sounding."""
    index = bisect_right(pedal_marks, release_sec, key=lambda mark: mark.start_sec)
    return max(release_sec, pedal_marks[index - 1].end_sec) if index else release_sec


def choose_end_tick(span: ChordSpan, beat_ticks: int) -> int:
    release_beat_tick = int(max(span.release_tick, span.start_tick)) // beat_ticks * beat_ticks
    is_tuplet_beat = any(
        is_tuplet_tick(tick) and 0 < tick - release_beat_tick < beat_ticks
        for tick in (span.start_tick, span.limit_tick)
    )
    step_ticks = beat_ticks if is_tuplet_beat else EIGHTH_TICKS
    ticks = [
        span.limit_tick,
        span.barline_tick,
        *range(release_beat_tick, release_beat_tick + beat_ticks + 1, step_ticks),
    ]
    end_ticks = [tick for tick in ticks if span.start_tick < tick <= span.limit_tick]
    return min(end_ticks, key=lambda end_tick: compute_end_cost(span, end_tick, beat_ticks))


def compute_end_cost(span: ChordSpan, end_tick: int, beat_ticks: int) -> float:
    error_beats = (end_tick - span.release_tick) / beat_ticks
    cost = LENGTHENING_COST * error_beats if error_beats > 0 else -SHORTENING_COST * error_beats
    if end_tick < span.limit_tick:
        cost += REST_COST * (end_tick != span.barline_tick) + OFFBEAT_REST_COST * (end_tick % beat_ticks > 0)
        cost += FRAGMENT_COST * (span.limit_tick % EIGHTH_TICKS > 0)
    crosses_beat = span.start_tick // beat_ticks < (end_tick - 1) // beat_ticks
    if crosses_beat:
        is_dotted_beat = 2 * (end_tick - span.start_tick) == 3 * beat_ticks
        is_whole_beats = end_tick % beat_ticks == 0
        is_single_value = span.start_tick % beat_ticks == 0 and (is_whole_beats or is_dotted_beat)
        cost += TIE_COST * (end_tick > span.barline_tick or not is_single_value)
        cost += FRAGMENT_COST * (end_tick % EIGHTH_TICKS > 0)
    return cost
