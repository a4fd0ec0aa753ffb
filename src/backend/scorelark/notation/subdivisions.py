"""The ways to divide a beat, and how usual each is in written music."""

from dataclasses import dataclass

from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.revision import Grid, Revision

EIGHTH_TICKS = TICKS_PER_QUARTER // 2
SIXTEENTH_TICKS = TICKS_PER_QUARTER // 4
THIRTY_SECOND_TICKS = TICKS_PER_QUARTER // 8
COMPOUND_BEAT_TICKS = 3 * EIGHTH_TICKS
SWING_DELAY_BEATS = 0.14
"""How much later than the middle of the beat a swung eighth sounds."""


@dataclass(frozen=True, slots=True)
class Subdivision:
    slot_count: int
    probability: float
    """Prior probability that a beat with an onset uses this subdivision."""
    empty_slot_cost: float
    """Negative log-likelihood of a slot without an onset. It is high for tuplets, which are usually complete."""


SIMPLE_SUBDIVISIONS = (
    Subdivision(1, 0.36, 0),
    Subdivision(2, 0.4, 0.8),
    Subdivision(3, 0.03, 1.6),
    Subdivision(4, 0.2, 0.6),
    Subdivision(6, 0.006, 1.3),
    Subdivision(8, 0.004, 0.7),
)
SWING_SUBDIVISIONS = (
    Subdivision(1, 0.4, 0),
    Subdivision(2, 0.5, 0.5),
    Subdivision(3, 0.07, 2),
    Subdivision(4, 0.025, 1.3),
    Subdivision(6, 0.005, 1.3),
)
COMPOUND_SUBDIVISIONS = (
    Subdivision(1, 0.25, 0),
    Subdivision(3, 0.6, 0.5),
    Subdivision(6, 0.145, 0.6),
    Subdivision(12, 0.005, 0.6),
)
GRID_UNIT_TICKS = {
    Grid.AUTO: (THIRTY_SECOND_TICKS, TICKS_PER_QUARTER // 6),
    Grid.SIXTEENTH: (SIXTEENTH_TICKS,),
    Grid.TRIPLET: (EIGHTH_TICKS, TICKS_PER_QUARTER // 3),
    Grid.EIGHTH: (EIGHTH_TICKS,),
    Grid.QUARTER: (TICKS_PER_QUARTER,),
}
"""A slot's length is a multiple of one of these."""


def get_beat_ticks(revision: Revision) -> int:
    """Return the length of a beat, which is the same throughout a revision."""
    return revision.beats[1].tick


def list_subdivisions(revision: Revision) -> list[Subdivision]:
    beat_ticks = get_beat_ticks(revision)
    subdivisions: tuple[Subdivision, ...] = SWING_SUBDIVISIONS if revision.is_swing else SIMPLE_SUBDIVISIONS
    if beat_ticks == COMPOUND_BEAT_TICKS:
        subdivisions = COMPOUND_SUBDIVISIONS
    units_ticks = (beat_ticks, *GRID_UNIT_TICKS[revision.grid])
    return [
        subdivision
        for subdivision in subdivisions
        if any(beat_ticks // subdivision.slot_count % unit_ticks == 0 for unit_ticks in units_ticks)
    ]


def is_tuplet_tick(tick: int) -> bool:
    return tick % THIRTY_SECOND_TICKS != 0
