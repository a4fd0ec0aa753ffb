"""Choice of clefs: few ledger lines, with changes only where a phrase gains from them."""

from collections.abc import Sequence
from functools import cache
from math import sqrt
from typing import NamedTuple

import numpy as np

from scorelark.domain.instruments import Clef, Family, Instrument
from scorelark.domain.pitch import convert_fifths_to_name, find_nearest_fifths
from scorelark.domain.revision import Note
from scorelark.domain.timeline import MeasureSpan
from scorelark.domain.viterbi import find_cheapest_path
from scorelark.exporters.layout.transposition import WrittenPitch, spell_pitch


class ClefSign(NamedTuple):
    shape: str
    line: int
    middle_line_pitch: WrittenPitch = WrittenPitch("B", 4)
    is_octave_lower: bool = False


CLEF_SIGNS = {
    Clef.TREBLE: ClefSign("G", 2),
    Clef.TREBLE_8VB: ClefSign("G", 2, WrittenPitch("B", 3), is_octave_lower=True),
    Clef.ALTO: ClefSign("C", 3, WrittenPitch("C", 4)),
    Clef.TENOR: ClefSign("C", 4, WrittenPitch("A", 3)),
    Clef.BASS: ClefSign("F", 4, WrittenPitch("D", 3)),
    Clef.PERCUSSION: ClefSign("percussion", 3),
}
TAB_CLEF_SIGN = ClefSign("TAB", 5)

# Distances from the middle line, in steps.
LAST_STAFF_SPACE_STEPS = 5
FOURTH_LEDGER_LINE_STEPS = 12

LEDGER_COST = 0.25
"""Per squared step beyond the last space that needs no ledger line."""
FOURTH_LEDGER_LINE_COST = 8.0
ALTERNATE_CLEF_COST = 1.0
"""Per measure, times the rank of the clef among those that the instrument reads."""
CLEF_CHANGE_COST = 3.5
TIED_CHANGE_FACTOR = 2.0
EMPTY_MEASURE_CHANGE_FACTOR = 1.1
TYPICAL_MEASURE_NOTE_COUNT = 4


def choose_clefs(
    instrument: Instrument, staff_index: int, spans: Sequence[MeasureSpan], notes_by_measure: Sequence[Sequence[Note]]
) -> list[Clef]:
    """Return the clef of each measure of one staff."""
    clefs = list(dict.fromkeys((instrument.clefs[staff_index], *instrument.clefs, *instrument.alternate_clefs)))
    if len(clefs) == 1:
        return clefs * len(spans)
    reading_costs = np.transpose(
        [
            compute_reading_costs(notes_by_measure, instrument, clef, rank * ALTERNATE_CLEF_COST)
            for rank, clef in enumerate(clefs)
        ]
    )
    if instrument.family is Family.VOICE:  # Singers read one clef throughout.
        return [clefs[reading_costs.sum(axis=0).argmin()]] * len(spans)
    change_costs = CLEF_CHANGE_COST * (1 - np.identity(len(clefs)))
    change_factors = list(map(get_change_factor, spans[1:], notes_by_measure[1:]))
    path = find_cheapest_path(reading_costs, np.multiply.outer(change_factors, change_costs))
    return [clefs[index] for index in path]


def compute_reading_costs(
    notes_by_measure: Sequence[Sequence[Note]], instrument: Instrument, clef: Clef, base_cost: float
) -> list[float]:
    """Return a cost per measure. It grows with the square root of the note count, because runs are read by shape."""
    positions = tabulate_staff_positions(clef, instrument.transposition_semitones)
    costs_by_pitch = [compute_ledger_cost(abs(steps)) for steps in positions]
    costs = []
    for notes in notes_by_measure:
        ledger_cost = sum([costs_by_pitch[note.pitch_midi] for note in notes])
        costs.append(base_cost + ledger_cost / sqrt(TYPICAL_MEASURE_NOTE_COUNT * len(notes)) if notes else 0)
    return costs


@cache
def tabulate_staff_positions(clef: Clef, transposition_semitones: int) -> tuple[int, ...]:
    """Return the steps above the middle line of each sounding MIDI pitch, in its most common spelling."""
    middle_line_index = CLEF_SIGNS[clef].middle_line_pitch.diatonic_index
    return tuple(
        spell_pitch(pitch, convert_fifths_to_name(find_nearest_fifths(pitch, 2))).diatonic_index - middle_line_index
        for pitch in range(transposition_semitones, 128 + transposition_semitones)
    )


def compute_ledger_cost(step_distance: int) -> float:
    cost = LEDGER_COST * max(0, step_distance - LAST_STAFF_SPACE_STEPS) ** 2
    return cost + FOURTH_LEDGER_LINE_COST * (step_distance >= FOURTH_LEDGER_LINE_STEPS)


def get_change_factor(span: MeasureSpan, notes: Sequence[Note]) -> float:
    """Weigh a change at the measure's start: it belongs just before an entry, and not inside a tie."""
    if not notes:
        return EMPTY_MEASURE_CHANGE_FACTOR
    return TIED_CHANGE_FACTOR if notes[0].start_tick < span.start_tick else 1
