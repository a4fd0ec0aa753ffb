"""Builders of performances and revisions. Lines use the syntax of dev/clips/tunes.toml."""

from dataclasses import replace

import numpy as np

from dev.clips.tunes import LEADING_SILENCE_SEC, parse_line
from scorelark.domain.instruments import Mode
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import BeatGrid, Performance, PerformedChord, PerformedPart
from scorelark.domain.pitch import Key
from scorelark.notation.notating import notate_performance

C_MAJOR = Key()


def build_performed_part(instrument, *lines, tempo_bpm=120, **fields):
    rng = np.random.default_rng(0)
    notes = sorted(
        (note for line in lines for note in parse_line(line, tempo_bpm, rng)), key=lambda note: note.start_sec
    )
    return PerformedPart("p1", instrument, tuple(notes), **fields)


def build_performance(*parts, tempo_bpm=120, meter="4/4", pickup_beats=0, key=C_MAJOR, chords=None, is_swing=False):
    """Number `parts` from p1 and put them on a steady grid. `chords` maps beat indices to symbols."""
    beat_sec, time_signature = 60 / tempo_bpm, parse_time_signature(meter)
    duration_sec = max(note.end_sec for part in parts for note in part.notes) + beat_sec
    beat_count = round(duration_sec / beat_sec) + pickup_beats + 1
    beat_grid = BeatGrid(
        tuple(LEADING_SILENCE_SEC + index * beat_sec for index in range(beat_count)),
        tuple(range(pickup_beats, beat_count, time_signature.beat_count)),
        time_signature,
        is_swing,
    )
    return Performance(
        duration_sec,
        tuple(replace(part, id=f"p{number}") for number, part in enumerate(parts, 1)),
        beat_grid,
        key,
        tuple(PerformedChord(LEADING_SILENCE_SEC + beat * beat_sec, symbol) for beat, symbol in (chords or {}).items()),
    )


def notate_parts(*parts, mode=Mode.MULTI, **performance_fields):
    instruments = (parts[0].instrument,) if mode in (Mode.SINGLE, Mode.ARRANGEMENT) else ()
    return notate_performance(build_performance(*parts, **performance_fields), TranscriptionOptions(mode, instruments))


def build_revision(lines_by_instrument, tempo_bpm=120, **performance_fields):
    """Notate, for example, `{"flute": "C5:1 D5 E5:2", "piano": ["E4+G4:4", "C3:2 G2"]}`."""
    parts = [
        build_performed_part(instrument, *([lines] if isinstance(lines, str) else lines), tempo_bpm=tempo_bpm)
        for instrument, lines in lines_by_instrument.items()
    ]
    return notate_parts(*parts, tempo_bpm=tempo_bpm, **performance_fields)
