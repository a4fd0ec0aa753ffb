"""Beams: one group per beat, and longer groups for even eighths."""

from collections.abc import Sequence
from itertools import groupby, pairwise

from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.exporters.layout.events import BeamState, Event
from scorelark.exporters.layout.metric_grid import MetricGrid
from scorelark.notation.subdivisions import EIGHTH_TICKS


def assign_beams(events: Sequence[Event], grid: MetricGrid) -> None:
    """Set `beams` on the events of one voice. A beam passes over a short rest between two of its notes."""
    eighth_runs = find_even_eighth_runs(events, grid)

    def get_group_offset(event: Event) -> int | None:
        if event.value.beam_count == 0:
            return None
        if grid.time_signature.denominator == 8:
            return grid.find_beat(event.offset)[0]
        offset = event.tuplet.start_offset if event.tuplet else event.offset
        return next((run.start for run in eighth_runs if offset in run), offset - offset % TICKS_PER_QUARTER)

    for group_offset, group in groupby(events, get_group_offset):
        stemmed_events = [event for event in group if event.noteheads]
        if group_offset is not None and len(stemmed_events) > 1:
            for index, event in enumerate(stemmed_events):
                levels = range(1, event.value.beam_count + 1)
                event.beams = tuple(get_beam_state(stemmed_events, index, level) for level in levels)


def find_even_eighth_runs(events: Sequence[Event], grid: MetricGrid) -> list[range]:
    """Return the half measures of 4/4, and the like in other meters, that hold nothing but eighth notes."""
    borders = grid.beat_offsets if grid.time_signature.denominator == 2 else grid.group_offsets
    eighth_offsets = {event.offset for event in events if event.noteheads and event.duration_ticks == EIGHTH_TICKS}
    runs = [range(start, end, EIGHTH_TICKS) for start, end in pairwise(borders)]
    return [run for run in runs if eighth_offsets.issuperset(run)]


def get_beam_state(group: Sequence[Event], index: int, level: int) -> BeamState:
    is_first, is_last = index == 0, index == len(group) - 1
    joins_previous = not is_first and group[index - 1].value.beam_count >= level
    joins_next = not is_last and group[index + 1].value.beam_count >= level
    if joins_previous:
        return "continue" if joins_next else "end"
    if joins_next:
        return "begin"
    completes_previous = not is_first and group[index - 1].value.is_dotted
    return "backward hook" if is_last or completes_previous else "forward hook"
