"""Key signature changes, where a long section saves many accidentals."""

from bisect import bisect_right

import numpy as np

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.pitch import Key, transpose_key
from scorelark.domain.revision import KeyChange, Revision
from scorelark.domain.viterbi import find_cheapest_path
from scorelark.notation.measure_layout import list_barline_ticks

MAJOR_SCALE_INTERVALS = np.array([0, 2, 4, 5, 7, 9, 11])
# The unit of cost is a measure in which every note has an accidental.
KEY_CHANGE_COST = 1.5
FOREIGN_KEY_COST = 0.1
MIN_MEASURE_NOTE_COUNT = 4
"""A measure with fewer notes counts in proportion."""


def find_key_changes(revision: Revision, main_key: Key) -> tuple[KeyChange, ...]:
    barline_ticks = list_barline_ticks(revision)
    pitched_part_ids = {part.id for part in revision.parts if not INSTRUMENTS[part.instrument].is_drums}
    note_counts = np.zeros((len(barline_ticks) - 1, 12))
    for note in revision.notes:
        if note.part_id in pitched_part_ids:
            note_counts[bisect_right(barline_ticks, note.start_tick) - 1, note.pitch_midi % 12] += 1
    note_fractions = note_counts / note_counts.sum(axis=1, keepdims=True).clip(MIN_MEASURE_NOTE_COUNT)

    keys = [transpose_key(main_key, semitones) for semitones in range(12)]
    is_accidental = np.array([~np.isin(np.arange(12), (7 * key.fifths + MAJOR_SCALE_INTERVALS) % 12) for key in keys])
    state_costs = note_fractions @ is_accidental.T
    state_costs[:, 1:] += FOREIGN_KEY_COST
    path = find_cheapest_path(state_costs, KEY_CHANGE_COST * (1 - np.eye(len(keys))))
    if 0 not in path:
        return (KeyChange(0, main_key),)
    return tuple(
        KeyChange(barline_ticks[measure_index], keys[key_index])
        for measure_index, key_index in enumerate(path)
        if measure_index == 0 or key_index != path[measure_index - 1]
    )
