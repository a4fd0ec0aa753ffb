"""Division of notes and rests into the values that keep the beat visible."""

from collections.abc import Collection
from itertools import pairwise

from scorelark.exporters.layout.events import NOTE_VALUES, Event, Tuplet
from scorelark.exporters.layout.metric_grid import MetricGrid
from scorelark.exporters.layout.tuplets import find_tuplets, select_inside


class DurationSplitter:
    """Splits the spans of one voice in one measure, given every offset at which its notes start or end."""

    def __init__(self, grid: MetricGrid, boundaries: Collection[int]) -> None:
        self.grid = grid
        self.boundaries = boundaries
        self.tuplets = find_tuplets(boundaries, grid.time_signature)
        self.tuplet_borders = {offset for tuplet in self.tuplets for offset in (tuplet.start_offset, tuplet.end_offset)}

    def build_events(self, start: int, end: int, *, is_rest: bool) -> list[Event]:
        """Return events without noteheads that fill the offsets from `start` to `end`."""
        events = []
        offset = start
        for piece_start, piece_end in pairwise([start, *sorted(select_inside(self.tuplet_borders, start, end)), end]):
            tuplet = self.find_tuplet(piece_start)
            if tuplet:
                written_lengths = split_within_tuplet(piece_start, piece_end, tuplet, is_rest)
            else:
                written_lengths = self.split_span(piece_start, piece_end, is_rest)
            for written_length in written_lengths:
                duration_ticks = written_length * 2 // 3 if tuplet else written_length
                events.append(Event(offset, duration_ticks, NOTE_VALUES[written_length], tuplet))
                offset += duration_ticks
        return events

    def find_tuplet(self, offset: int) -> Tuplet | None:
        return next((tuplet for tuplet in self.tuplets if tuplet.start_offset <= offset < tuplet.end_offset), None)

    def split_span(self, start: int, end: int, is_rest: bool) -> list[int]:
        """Return the lengths of the values of a span outside tuplets, splitting it at its strongest beat."""
        beat_start, beat_end = self.grid.find_beat(start)
        if end <= beat_end:
            return split_within_beat(start - beat_start, end - beat_start, beat_end - beat_start, is_rest)
        if end - start in NOTE_VALUES and self.can_cross_beats(start, end, is_rest):
            return [end - start]
        beats = select_inside(self.grid.group_offsets, start, end) or select_inside(self.grid.beat_offsets, start, end)
        split_offset = max(beats) if start == beat_start else min(beats)
        return self.split_span(start, split_offset, is_rest) + self.split_span(split_offset, end, is_rest)

    def can_cross_beats(self, start: int, end: int, is_rest: bool) -> bool:
        beat_offsets, group_offsets = self.grid.beat_offsets, self.grid.group_offsets
        if is_rest:
            return start in group_offsets and end in group_offsets
        hides_strong_beat = bool(select_inside(group_offsets, start, end))
        if start in beat_offsets and end in beat_offsets:
            is_quadruple_meter = self.grid.time_signature.beat_count == 4
            return not hides_strong_beat or start in group_offsets or is_quadruple_meter
        return not hides_strong_beat and self.is_familiar_figure(start, end)

    def is_familiar_figure(self, start: int, end: int) -> bool:
        """Whether the span is, in terms of 4/4, a dotted quarter or the quarter of eighth-quarter-eighth."""
        beat_ticks = self.grid.time_signature.beat_ticks
        half_beat = beat_ticks // 2
        is_on_half_beats = start % half_beat == 0 and end % half_beat == 0
        if self.grid.time_signature.denominator == 8 or not is_on_half_beats or end - start > 3 * half_beat:
            return False
        if start % beat_ticks == 0:
            return True
        figure_start = start - half_beat
        if any(
            offset % half_beat for offset in select_inside(self.boundaries, figure_start, figure_start + 2 * beat_ticks)
        ):
            return False
        # A dotted quarter that ends a measure of 3/4 would read as 6/8.
        return end - start == beat_ticks or figure_start in self.grid.group_offsets


def split_within_tuplet(start: int, end: int, tuplet: Tuplet, is_rest: bool) -> list[int]:
    """Return written lengths. A triplet is written like a dotted beat that is half as long again."""
    written_start, written_end, written_length = (
        (offset - tuplet.start_offset) * 3 // 2 for offset in (start, end, tuplet.end_offset)
    )
    return split_within_beat(written_start, written_end, written_length, is_rest)


def split_within_beat(start: int, end: int, beat_length: int, is_rest: bool) -> list[int]:
    """Return the lengths of the values from `start` to `end`, both counted from the start of the beat."""
    step = beat_length // (3 if NOTE_VALUES[beat_length].is_dotted else 2)
    if end - start in NOTE_VALUES:
        is_aligned = is_rest_aligned(start, end, beat_length) if is_rest else is_note_aligned(start, end, step)
        if is_aligned:
            return [end - start]
    while not (subdivisions := select_inside(range(0, beat_length, step), start, end)):
        step //= 2
    split_offset = max(subdivisions) if start % step == 0 else min(subdivisions)
    return [
        *split_within_beat(start, split_offset, beat_length, is_rest),
        *split_within_beat(split_offset, end, beat_length, is_rest),
    ]


def is_rest_aligned(start: int, end: int, beat_length: int) -> bool:
    if NOTE_VALUES[end - start].is_dotted:
        return start == 0 or end == beat_length
    return start % (end - start) == 0


def is_note_aligned(start: int, end: int, subdivision_ticks: int) -> bool:
    """Whether a note is written whole: in a quarter beat, sixteenths may syncopate an eighth but 32nds may not."""
    is_within_subdivision = start // subdivision_ticks == (end - 1) // subdivision_ticks
    half_subdivision = subdivision_ticks // 2
    return is_within_subdivision or (start % half_subdivision == 0 and end % half_subdivision == 0)
