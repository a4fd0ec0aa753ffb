"""Placement of complete tuplet groups over the beats that a binary subdivision cannot write."""

from collections.abc import Collection

from scorelark.domain.meter import TICKS_PER_QUARTER, TimeSignature
from scorelark.exporters.layout.events import WHOLE_NOTE_TICKS, Tuplet
from scorelark.notation.subdivisions import is_tuplet_tick


def find_tuplets(boundaries: Collection[int], time_signature: TimeSignature) -> list[Tuplet]:
    """Return the tuplets of a voice whose notes start and end at the offsets `boundaries`.

    Any multiple of 20 ticks can be written, because that is the length of a 64th inside a triplet.
    """
    if is_binary(boundaries):
        return []
    unit_ticks = WHOLE_NOTE_TICKS // time_signature.denominator
    tuplets: list[Tuplet] = []
    for start in range(0, time_signature.measure_ticks, unit_ticks):
        if tuplets and start < tuplets[-1].end_offset:
            continue
        if time_signature.denominator == 4 and is_quarter_triplet(boundaries, start, time_signature):
            tuplets.append(Tuplet(start, start + 2 * unit_ticks))
        else:
            tuplets += divide_span(boundaries, start, start + unit_ticks)
    return tuplets


def is_binary(offsets: Collection[int]) -> bool:
    return not any(map(is_tuplet_tick, offsets))


def select_inside(boundaries: Collection[int], start: int, end: int) -> set[int]:
    return {offset for offset in boundaries if start < offset < end}


def is_divided_evenly(boundaries: Collection[int], start: int, end: int, division_count: int) -> bool:
    step = (end - start) // division_count
    return select_inside(boundaries, start, end) == set(range(start + step, end, step))


def is_quarter_triplet(boundaries: Collection[int], start: int, time_signature: TimeSignature) -> bool:
    length = 2 * TICKS_PER_QUARTER
    is_aligned = start % length == 0 or time_signature.numerator == 3
    is_inside_measure = start + length <= time_signature.measure_ticks
    return is_aligned and is_inside_measure and is_divided_evenly(boundaries, start, start + length, 3)


def divide_span(boundaries: Collection[int], start: int, end: int) -> list[Tuplet]:
    """Return no tuplet, one over the span, or one over the half of it that needs a tuplet."""
    if is_binary(select_inside(boundaries, start, end)):
        return []
    middle = (start + end) // 2
    if middle in boundaries:
        halves = divide_span(boundaries, start, middle) + divide_span(boundaries, middle, end)
        if len(halves) == 1 or end - start > TICKS_PER_QUARTER:
            return halves
    if is_divided_evenly(boundaries, start, end, 6):
        return [Tuplet(start, end, actual_count=6, normal_count=4)]
    return [Tuplet(start, end)]
