"""The beats and barlines of a revision."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from dataclasses import replace
from itertools import pairwise, takewhile
from math import ceil, floor

from scorelark.domain.chord_symbols import NO_CHORD
from scorelark.domain.instruments import Mode
from scorelark.domain.meter import TimeSignature
from scorelark.domain.performance import BeatGrid
from scorelark.domain.revision import Beat, Chord, MeterChange, Note, Revision
from scorelark.domain.timeline import TempoMap, get_time_signature, interpolate_linearly
from scorelark.notation.subdivisions import EIGHTH_TICKS, get_beat_ticks, is_tuplet_tick


def list_barline_ticks(revision: Revision) -> list[int]:
    """Return every downbeat from tick 0, and the final barline."""
    ticks = [0]
    while ticks[-1] < revision.end_tick:
        ticks.append(ticks[-1] + get_time_signature(revision, ticks[-1]).measure_ticks)
    return ticks


def list_essential_chords(revision: Revision) -> list[Chord]:
    """Return the chords that need a measure even without notes: a lead sheet's intro and ending are only chords."""
    return [chord for chord in revision.chords if revision.mode is Mode.LEAD_SHEET and chord.symbol != NO_CHORD]


def lay_out_measures(revision: Revision, beat_grid: BeatGrid) -> Revision:
    """Replace the beats and meters of `revision` by `beat_grid`, extended to whole measures around the notes."""
    times_sec, beat_indices = beat_grid.beat_times_sec, range(len(beat_grid.beat_times_sec))
    chord_times_sec = [chord.time_sec for chord in list_essential_chords(revision)]
    start_sec = min([note.start_sec for note in revision.notes] + chord_times_sec, default=0)
    end_sec = max([note.end_sec for note in revision.notes] + chord_times_sec, default=revision.duration_sec)
    barline_indices = list_barline_indices(
        beat_grid,
        floor(interpolate_linearly(start_sec, times_sec, beat_indices)),
        ceil(interpolate_linearly(end_sec, times_sec, beat_indices)),
    )
    first_index, last_index = barline_indices[0], barline_indices[-1]
    meter = beat_grid.time_signature
    beats = tuple(
        Beat((index - first_index) * meter.beat_ticks, round(interpolate_linearly(index, beat_indices, times_sec), 4))
        for index in range(first_index, last_index + 1)
    )
    meter_changes: list[MeterChange] = []
    for index, next_index in pairwise(barline_indices):
        time_signature = TimeSignature((next_index - index) * meter.numerator // meter.beat_count, meter.denominator)
        if not meter_changes or time_signature != meter_changes[-1].time_signature:
            meter_changes.append(MeterChange(beats[index - first_index].tick, time_signature))
    return replace(
        revision,
        beats=beats,
        meter_changes=tuple(meter_changes),
        start_tick=0,
        end_tick=beats[-1].tick,
        is_swing=beat_grid.is_swing and meter.denominator == 4,
    )


def list_barline_indices(beat_grid: BeatGrid, first_beat_index: int, last_beat_index: int) -> list[int]:
    """Return the beat indices of barlines that enclose both beats. The opening measures have the grid's meter."""
    beat_count = beat_grid.time_signature.beat_count
    regular_indices = [
        index
        for index, next_index in pairwise(beat_grid.downbeat_indices)
        if index >= first_beat_index and next_index - index == beat_count
    ]
    anchor_index = regular_indices[0] if regular_indices else beat_grid.downbeat_indices[-1]
    later_indices = {index for index in beat_grid.downbeat_indices if index > anchor_index}
    indices = [first_beat_index - (first_beat_index - anchor_index) % beat_count]
    while indices[-1] <= last_beat_index:
        regular_index = indices[-1] + beat_count
        indices.append(
            min(later_indices.intersection(range(indices[-1] + 1, regular_index + 2)), default=regular_index)
        )
    return indices


def remove_empty_end_measures(revision: Revision) -> Revision:
    """Remove the measures at both ends that have no note and no essential chord. Only the notes are moved."""
    if not revision.notes:
        return revision
    barline_ticks = list_barline_ticks(revision)
    first_tick = barline_ticks[bisect_right(barline_ticks, min(note.start_tick for note in revision.notes)) - 1]
    last_tick = barline_ticks[bisect_left(barline_ticks, max(note.end_tick for note in revision.notes))]
    has_intro = False
    if chords := list_essential_chords(revision):
        intro_tick = barline_ticks[bisect_left(barline_ticks, chords[0].tick)]
        has_intro = intro_tick < first_tick
        first_tick = min(first_tick, intro_tick)
        last_tick = max(last_tick, barline_ticks[bisect_right(barline_ticks, chords[-1].tick)])
    beats = [beat for beat in revision.beats if first_tick <= beat.tick <= last_tick]
    meter_changes = [MeterChange(first_tick, get_time_signature(revision, first_tick))]
    meter_changes += [change for change in revision.meter_changes if first_tick < change.tick < last_tick]
    notes = sort_notes(replace(note, start_tick=note.start_tick - first_tick) for note in revision.notes)
    return replace(
        revision,
        notes=notes,
        beats=tuple(replace(beat, tick=beat.tick - first_tick) for beat in beats),
        meter_changes=tuple(replace(change, tick=change.tick - first_tick) for change in meter_changes),
        start_tick=0 if has_intro else find_pickup_tick(notes, get_beat_ticks(revision)),
        end_tick=last_tick - first_tick,
    )


def sort_notes(notes: Iterable[Note]) -> tuple[Note, ...]:
    return tuple(sorted(notes, key=lambda note: (note.start_tick, note.part_id, note.pitch_midi)))


def find_pickup_tick(sorted_notes: tuple[Note, ...], beat_ticks: int) -> int:
    """Return where the written score starts: at the first note's beat, or at its eighth within a later beat."""
    first_tick = sorted_notes[0].start_tick
    beat_tick = first_tick - first_tick % beat_ticks
    beat_notes = takewhile(lambda note: note.start_tick < beat_tick + beat_ticks, sorted_notes)
    if beat_tick == 0 or any(is_tuplet_tick(note.start_tick) or is_tuplet_tick(note.end_tick) for note in beat_notes):
        return beat_tick
    return first_tick - first_tick % EIGHTH_TICKS


def replace_notes(revision: Revision, notes: Iterable[Note]) -> Revision:
    """Set the notes of `revision`, lengthening the pickup and appending measures where they need it."""
    sorted_notes = sort_notes(notes)
    if not sorted_notes:
        return replace(revision, notes=())
    beat_ticks, tempo_map = get_beat_ticks(revision), TempoMap(revision.beats)
    measure_ticks = revision.meter_changes[-1].time_signature.measure_ticks
    overflow_ticks = max(0, max(note.end_tick for note in sorted_notes) - revision.end_tick)
    end_tick = revision.end_tick + measure_ticks * ceil(overflow_ticks / measure_ticks)
    added_ticks = range(revision.end_tick + beat_ticks, end_tick + 1, beat_ticks)
    return replace(
        revision,
        notes=sorted_notes,
        beats=(*revision.beats, *(Beat(tick, tempo_map.convert_to_seconds(tick)) for tick in added_ticks)),
        start_tick=min(revision.start_tick, find_pickup_tick(sorted_notes, beat_ticks)),
        end_tick=end_tick,
    )
