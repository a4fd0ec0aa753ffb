"""Compact views of a revision for assertions."""

from fractions import Fraction

from scorelark.domain.meter import TICKS_PER_QUARTER


def select_notes(revision, **expected_fields):
    return [
        note for note in revision.notes if all(getattr(note, name) == value for name, value in expected_fields.items())
    ]


def format_quarters(ticks):
    return " ".join(str(Fraction(tick, TICKS_PER_QUARTER)) for tick in ticks)


def format_onsets(notes):
    """Return the start ticks in quarter notes, such as `"0 1 3/2"`."""
    return format_quarters(note.start_tick for note in notes)


def format_lengths(notes):
    return format_quarters(note.duration_ticks for note in notes)


def format_spellings(notes):
    return " ".join(note.spelling for note in notes)


def list_string_frets(notes):
    return [(note.string_fret.string, note.string_fret.fret) for note in notes]


def list_pitches(notes):
    return [note.pitch_midi for note in notes]
