"""Note names from the key, the chord and the direction of the line."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import zip_longest

from scorelark.domain.chord_spelling import FIFTHS_BY_INTERVAL, find_root_fifths
from scorelark.domain.chord_symbols import QUALITY_INTERVALS, parse_chord_symbol, transpose_chord_symbol
from scorelark.domain.pitch import (
    Key,
    convert_fifths_to_name,
    convert_name_to_fifths,
    find_nearest_fifths,
    get_pitch_class,
)
from scorelark.domain.revision import Chord, Note, Revision
from scorelark.domain.timeline import get_key
from scorelark.notation.grouping import group_notes, list_written_chords

# Positions on the line of fifths, relative to the key signature.
SCALE_OFFSETS = {"major": range(-1, 6), "minor": (*range(-1, 7), 8)}
"""Minor includes the raised sixth and the leading note."""
CENTER_OFFSETS = {"major": 2.4, "minor": 3.4}
CHROMATIC_OFFSETS = range(-5, 11)
CHORD_ROOT_OFFSETS = range(-5, 10)

SINGLE_ACCIDENTAL_FIFTHS = range(-8, 13)
MINOR_SECOND_FIFTHS = -5


def spell_notes(notes: Sequence[Note], revision: Revision) -> list[Note]:
    spelled_notes = []
    for staff_notes in group_notes(notes, lambda note: (note.part_id, note.staff)).values():
        chords = list_written_chords(staff_notes)
        for chord, next_chord in zip_longest(chords, chords[1:], fillvalue=()):
            next_pitches = [note.pitch_midi for note in next_chord]
            spelled_notes += [replace(note, spelling=choose_spelling(note, revision, next_pitches)) for note in chord]
    return spelled_notes


def choose_spelling(note: Note, revision: Revision, next_pitches: Sequence[int] = ()) -> str:
    key = get_key(revision, note.start_tick)
    default_fifths = find_fifths_in_key(note.pitch_midi, key)
    if default_fifths - key.fifths in SCALE_OFFSETS[key.mode]:
        return convert_fifths_to_name(default_fifths)
    chord_index = bisect_right(revision.chords, note.start_tick, key=lambda chord: chord.tick)
    chord_tone_fifths = list_chord_tone_fifths(revision.chords[chord_index - 1].symbol) if chord_index else ()
    # A chromatic note takes another letter than the note that it resolves to: sharps rise and flats fall.
    resolving_fifths = [
        find_fifths_in_key(pitch, key) - MINOR_SECOND_FIFTHS * (pitch - note.pitch_midi)
        for pitch in next_pitches
        if abs(pitch - note.pitch_midi) == 1
    ]
    if default_fifths in resolving_fifths:  # The key and the line outvote the chord, as in an augmented sixth.
        chord_tone_fifths = ()
    for fifths in (*chord_tone_fifths, *resolving_fifths, default_fifths):
        is_enharmonic = (fifths - default_fifths) % 12 == 0
        if is_enharmonic and fifths - key.fifths in CHROMATIC_OFFSETS and fifths in SINGLE_ACCIDENTAL_FIFTHS:
            return convert_fifths_to_name(fifths)
    return convert_fifths_to_name(find_fifths_in_key(note.pitch_midi, Key()))


def find_fifths_in_key(pitch_midi: int, key: Key) -> int:
    return find_nearest_fifths(pitch_midi, key.fifths + CENTER_OFFSETS[key.mode])


@lru_cache(maxsize=1024)
def list_chord_tone_fifths(symbol: str) -> tuple[int, ...]:
    chord = parse_chord_symbol(symbol)
    if chord is None or chord.quality == "dim7":  # Any of its four tones can be named as the root.
        return ()
    intervals = [interval for interval in QUALITY_INTERVALS[chord.quality] if interval in FIFTHS_BY_INTERVAL]
    return tuple(convert_name_to_fifths(chord.root) + FIFTHS_BY_INTERVAL[interval] for interval in intervals)


def spell_chords(revision: Revision) -> tuple[Chord, ...]:
    return tuple(
        replace(chord, symbol=spell_chord_symbol(chord.symbol, get_key(revision, chord.tick)))
        for chord in revision.chords
    )


def spell_chord_symbol(symbol: str, key: Key) -> str:
    """Respell `symbol` enharmonically if its root is foreign to `key`."""
    chord = parse_chord_symbol(symbol)
    if chord is None or convert_name_to_fifths(chord.root) - key.fifths in CHORD_ROOT_OFFSETS:
        return symbol
    root_fifths = find_root_fifths(get_pitch_class(chord.root), chord.quality, key)
    return transpose_chord_symbol(symbol, root_fifths - convert_name_to_fifths(chord.root))
