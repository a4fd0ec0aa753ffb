"""Corrections of key and transposition. They leave the rhythm alone."""

from dataclasses import replace

from scorelark.domain.chord_symbols import transpose_chord_symbol
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.operations import SetKey, Transpose
from scorelark.domain.pitch import transpose_key, transpose_name
from scorelark.domain.revision import KeyChange, Note, Revision
from scorelark.domain.timeline import get_key
from scorelark.notation.grouping import group_notes
from scorelark.notation.measure_layout import sort_notes
from scorelark.notation.parts import fit_pitches, get_writable_range
from scorelark.notation.spelling import spell_chords, spell_notes


def set_key(revision: Revision, operation: SetKey) -> Revision:
    revision = replace(revision, key_changes=(KeyChange(0, operation.key),))
    revision = replace(revision, chords=spell_chords(revision))
    return replace(revision, notes=sort_notes(spell_notes(revision.notes, revision)))


def transpose_score(revision: Revision, operation: Transpose) -> Revision:
    if operation.semitones == 0:
        return revision

    def get_fifths_offset(tick: int) -> int:
        key = get_key(revision, tick)
        return transpose_key(key, operation.semitones).fifths - key.fifths

    def transpose_note(note: Note) -> Note:
        spelling = transpose_name(note.spelling, get_fifths_offset(note.start_tick))
        return replace(note, pitch_midi=note.pitch_midi + operation.semitones, spelling=spelling)

    notes_by_part = group_notes(revision.notes, lambda note: note.part_id)
    for part in revision.parts:
        if not INSTRUMENTS[part.instrument].is_drums:
            transposed_notes = [transpose_note(note) for note in notes_by_part[part.id]]
            notes_by_part[part.id] = fit_pitches(part, transposed_notes, get_writable_range(part))
    return replace(
        revision,
        notes=sort_notes(note for notes in notes_by_part.values() for note in notes),
        key_changes=tuple(
            replace(change, key=transpose_key(change.key, operation.semitones)) for change in revision.key_changes
        ),
        chords=tuple(
            replace(chord, symbol=transpose_chord_symbol(chord.symbol, get_fifths_offset(chord.tick)))
            for chord in revision.chords
        ),
    )
