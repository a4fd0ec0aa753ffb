"""A second voice, in the measures where a held outer line has a rhythm of its own."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from scorelark.domain.instruments import Instrument
from scorelark.domain.revision import Note, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.notation.grouping import group_notes, list_written_chords
from scorelark.notation.measure_layout import list_barline_ticks
from scorelark.notation.subdivisions import get_beat_ticks

UPPER_LINE, LOWER_LINE = 1, -1
MIN_OVERLAP_BEATS = 0.6
"""A shorter overlap with the next note is legato playing."""
MIN_HELD_MEASURE_FRACTION = 0.6
MAX_BROKEN_CHORD_INTERVAL = 9
LINE_RANGE_SEMITONES = 2
"""A short note joins the held line when it is at most this far inside the line's innermost held note."""


def is_multi_voice(instrument: Instrument) -> bool:
    return instrument.max_polyphony > 2


def assign_voices(notes: Sequence[Note], revision: Revision) -> list[Note]:
    """Set `voice` on the quantized notes of one part."""
    barline_ticks, tempo_map, beat_ticks = (
        list_barline_ticks(revision),
        TempoMap(revision.beats),
        get_beat_ticks(revision),
    )
    notes_by_measure = group_notes(notes, lambda note: (note.staff, bisect_right(barline_ticks, note.start_tick)))
    voiced_notes = []
    for (_, barline_index), measure_notes in notes_by_measure.items():
        start_tick, end_tick = barline_ticks[barline_index - 1 : barline_index + 1]
        # Until `assign_durations` runs, a note's written length is its performed length within the measure.
        chords = list_written_chords(
            replace(
                note,
                voice=1,
                duration_ticks=round(min(tempo_map.convert_to_ticks(note.end_sec), end_tick)) - note.start_tick,
            )
            for note in measure_notes
        )
        voiced_notes += split_measure(chords, end_tick - start_tick, beat_ticks)
    return voiced_notes


def split_measure(chords: list[list[Note]], measure_ticks: int, beat_ticks: int) -> list[Note]:
    notes = [note for chord in chords for note in chord]
    for direction, line_voice, other_voice in ((LOWER_LINE, 2, 1), (UPPER_LINE, 1, 2)):
        held_notes = list_held_notes(chords, direction, beat_ticks)
        if sum(note.duration_ticks for note in held_notes) >= MIN_HELD_MEASURE_FRACTION * measure_ticks:
            line_ids = {note.id for note in complete_line(chords, held_notes, direction)}
            return [replace(note, voice=line_voice if note.id in line_ids else other_voice) for note in notes]
    return notes


def get_outer_note(chord: list[Note], direction: int) -> Note:
    return chord[-1] if direction == UPPER_LINE else chord[0]


def is_held_over(note: Note, later_note: Note, beat_ticks: int) -> bool:
    return note.end_tick - later_note.start_tick >= MIN_OVERLAP_BEATS * beat_ticks


def list_held_notes(chords: list[list[Note]], direction: int, beat_ticks: int) -> list[Note]:
    """Return the on-beat outer notes that are held while another line moves inside them."""
    held_notes: list[Note] = []
    outer_notes = [get_outer_note(chord, direction) for chord in chords]
    for index, note in enumerate(outer_notes):
        inner_notes = [later for later in outer_notes[index + 1 :] if is_held_over(note, later, beat_ticks)]
        if note.start_tick % beat_ticks or not inner_notes:
            continue
        stays_outside = all(
            direction * (note.pitch_midi - inner.pitch_midi) > LINE_RANGE_SEMITONES for inner in inner_notes
        )
        ringing_count = sum(is_held_over(*pair, beat_ticks) for pair in pairwise(inner_notes))
        is_arpeggio = 3 * ringing_count >= len(inner_notes) or starts_broken_chord(
            chords[index], inner_notes[0], beat_ticks
        )
        is_inside_held_note = any(is_held_over(earlier, note, beat_ticks) for earlier in outer_notes[:index])
        if stays_outside and not is_arpeggio and not is_inside_held_note:
            held_notes.append(note)
    return held_notes


def starts_broken_chord(chord: list[Note], next_note: Note, beat_ticks: int) -> bool:
    """Whether a single note leads straight into a near one, as in an Alberti bass, which is held but written short."""
    is_immediate = 2 * (next_note.start_tick - chord[0].start_tick) <= beat_ticks
    is_near = abs(next_note.pitch_midi - chord[0].pitch_midi) <= MAX_BROKEN_CHORD_INTERVAL
    return len(chord) == 1 and is_immediate and is_near


def complete_line(chords: list[list[Note]], held_notes: list[Note], direction: int) -> list[Note]:
    """Return `held_notes` and the other outer notes in their register."""
    boundary = min(direction * note.pitch_midi for note in held_notes) - LINE_RANGE_SEMITONES
    outer_notes = [get_outer_note(chord, direction) for chord in chords]
    return [note for note in outer_notes if direction * note.pitch_midi >= boundary]
