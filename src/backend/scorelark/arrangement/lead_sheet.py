"""Lead Sheet mode: one melody and chord symbols."""

from dataclasses import replace

from scorelark.arrangement.melody import extract_melody, transpose_notes
from scorelark.arrangement.registers import get_melody_range, move_into_register
from scorelark.arrangement.song_grid import SongGrid
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import Performance, PerformedPart
from scorelark.domain.ranges import choose_octave_shift, fit_to_range

CONCERT_MELODY_CODE = "vocals"
CONCERT_MELODY_RANGE = (43, 86)
"""What a treble staff shows with few ledger lines. A low voice gets the clef with an 8 below it."""


def build_lead_sheet(performance: Performance, options: TranscriptionOptions) -> Performance:
    """Return the melody as performed: for the instrument in `options`, or else at the pitch at which it sounds."""
    grid = SongGrid(performance)
    melody = extract_melody(performance, grid)
    # Keyboard players read the concert melody on one staff.
    code = next((code for code in options.instruments if INSTRUMENTS[code].staff_count == 1), CONCERT_MELODY_CODE)
    if code == CONCERT_MELODY_CODE:
        shift = choose_octave_shift([note.pitch_midi for note in melody.notes], CONCERT_MELODY_RANGE)
        notes = fit_to_range(transpose_notes(melody.notes, shift), CONCERT_MELODY_RANGE)
    else:
        notes = move_into_register(melody.notes, get_melody_range(INSTRUMENTS[code], options))
    part = PerformedPart(melody.id, code, tuple(notes), melody.confidence)
    return replace(performance, parts=(part,))
