"""8va and 8vb lines, over the passages of a keyboard or a fretted instrument that lie far outside the staff."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from scorelark.domain.instruments import Instrument
from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.revision import Note
from scorelark.exporters.layout.clefs import FOURTH_LEDGER_LINE_STEPS, tabulate_staff_positions

# Positions are counted in steps from the middle line, outwards on the side of the octave line.
FIRST_LEDGER_LINE_STEPS = 6
MIN_INNER_NOTE_STEPS = 0
"""A chord with a note further inwards would need ledger lines on the other side of the staff."""
MIN_SINGLE_CHORD_STEPS = 14
MAX_SPANNED_REST_TICKS = 4 * TICKS_PER_QUARTER


@dataclass(frozen=True, slots=True)
class OctaveLine:
    start_tick: int
    end_tick: int
    octave_shift: int
    """1 for 8va, under which notes are printed an octave lower; -1 for 8vb."""

    def covers_note(self, note: Note) -> bool:
        return self.start_tick <= note.start_tick < self.end_tick


def find_octave_lines(instrument: Instrument, staff_index: int, notes: Sequence[Note]) -> list[OctaveLine]:
    """Return a line over each passage that stays outside the staff and reaches the fourth ledger line."""
    if instrument.staff_count == 1 and not instrument.is_tab_capable:
        return []
    clef = instrument.clefs[staff_index]
    octave_shift = -1 if staff_index == 1 else 1
    positions = [octave_shift * steps for steps in tabulate_staff_positions(clef, instrument.transposition_semitones)]
    if all(positions[pitch] < FOURTH_LEDGER_LINE_STEPS for pitch in {note.pitch_midi for note in notes}):
        return []

    def is_outside_staff(cluster: list[Note]) -> bool:
        steps = [positions[note.pitch_midi] for note in cluster]
        return max(steps) >= FIRST_LEDGER_LINE_STEPS and min(steps) >= MIN_INNER_NOTE_STEPS

    lines = []
    for phrase in split_at_gaps(notes, MAX_SPANNED_REST_TICKS):
        for is_outside, clusters in groupby(split_at_gaps(phrase, 0), is_outside_staff):
            passage = [note for cluster in clusters for note in cluster]
            if is_outside and needs_octave_line(passage, positions):
                lines.append(OctaveLine(passage[0].start_tick, max(note.end_tick for note in passage), octave_shift))
    return lines


def needs_octave_line(passage: Sequence[Note], positions: Sequence[int]) -> bool:
    """One far note is quicker to read from its ledger lines, unless it is very far out."""
    far_ticks = {note.start_tick for note in passage if positions[note.pitch_midi] >= FOURTH_LEDGER_LINE_STEPS}
    return len(far_ticks) > 1 or any(positions[note.pitch_midi] >= MIN_SINGLE_CHORD_STEPS for note in passage)


def split_at_gaps(notes: Sequence[Note], min_gap_ticks: int) -> list[list[Note]]:
    """Split `notes` wherever none sounds for `min_gap_ticks`. With 0, each group is a run of overlapping notes."""
    groups: list[list[Note]] = []
    sounding_until_tick = -min_gap_ticks
    for note in notes:
        if note.start_tick - sounding_until_tick >= min_gap_ticks:
            groups.append([])
        groups[-1].append(note)
        sounding_until_tick = max(sounding_until_tick, note.end_tick)
    return groups
