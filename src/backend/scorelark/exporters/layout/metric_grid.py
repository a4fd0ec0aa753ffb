"""The beats that a reader expects to see in a measure."""

from bisect import bisect_right
from dataclasses import dataclass
from functools import cache
from itertools import accumulate

from scorelark.domain.meter import TimeSignature
from scorelark.notation.subdivisions import EIGHTH_TICKS


@dataclass(frozen=True, slots=True)
class MetricGrid:
    time_signature: TimeSignature
    beat_offsets: tuple[int, ...]
    """From 0 to the measure's length inclusive. Meters over 8 have beats of two or three eighths."""
    group_offsets: tuple[int, ...]
    """The strong beats, such as 1 and 3 in 4/4, and the measure's length."""

    def find_beat(self, offset: int) -> tuple[int, int]:
        """Return the start and the end of the beat that contains `offset`."""
        index = bisect_right(self.beat_offsets, offset)
        return self.beat_offsets[index - 1], self.beat_offsets[index]


@cache
def build_metric_grid(time_signature: TimeSignature) -> MetricGrid:
    if time_signature.denominator == 8:
        beat_lengths = [size * EIGHTH_TICKS for size in list_group_sizes(time_signature.numerator)]
    else:
        beat_lengths = [time_signature.beat_ticks] * time_signature.numerator
    beat_offsets = tuple(accumulate(beat_lengths, initial=0))
    strong_beat_indices = accumulate(list_group_sizes(len(beat_lengths)), initial=0)
    return MetricGrid(time_signature, beat_offsets, tuple(beat_offsets[index] for index in strong_beat_indices))


def list_group_sizes(count: int) -> list[int]:
    """Divide `count` into the customary twos and threes: 4 is 2+2, 5 is 3+2, 6 is 3+3 and 7 is 2+2+3."""
    if count <= 3:
        return [count]
    if count == 5:
        return [3, 2]
    if count % 3 == 0:
        return [3] * (count // 3)
    return [2] * (count // 2 - 1) + [2 + count % 2]
