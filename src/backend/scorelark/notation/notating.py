"""`Performance` to the first `Revision`."""

from dataclasses import replace
from itertools import dropwhile
from statistics import mean

from scorelark.domain.chord_symbols import NO_CHORD
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.fretboard import build_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Family, Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import Performance, PerformedPart
from scorelark.domain.revision import Chord, Note, Part, PedalMark, Revision
from scorelark.notation.key_changes import find_key_changes
from scorelark.notation.measure_layout import sort_notes
from scorelark.notation.note_placement import MIN_DURATION_SEC
from scorelark.notation.parts import fit_to_instrument, infer_tuning, order_and_name_parts
from scorelark.notation.rhythm import notate_rhythm
from scorelark.notation.spelling import spell_chords, spell_notes


def notate_performance(performance: Performance, options: TranscriptionOptions) -> Revision:
    performed_parts = sorted((part for part in performance.parts if part.notes), key=compute_mean_pitch, reverse=True)
    if not performed_parts:
        raise EngineError(EngineErrorCode.NO_MUSIC_DETECTED, f"note_count=0 in mode={options.mode}")
    parts = [build_part(performed_part, options) for performed_part in performed_parts]
    notes = []
    for part, performed_part in zip(parts, performed_parts, strict=True):
        part_notes = build_unquantized_notes(performed_part)
        notes += part_notes if options.mode is Mode.ARRANGEMENT else fit_to_instrument(part, part_notes)
    unquantized_revision = Revision(
        mode=options.mode,
        duration_sec=performance.duration_sec,
        end_tick=0,
        beats=(),
        meter_changes=(),
        key_changes=(),
        parts=order_and_name_parts(parts, options.mode),
        notes=tuple(notes),
        chords=build_unquantized_chords(performance),
        pedal_marks=tuple(mark for part in performed_parts for mark in build_unquantized_pedal_marks(part)),
        shows_chords=is_played_from_chords(parts, options.mode),
    )
    revision = notate_rhythm(unquantized_revision, performance.beat_grid)
    revision = replace(revision, key_changes=find_key_changes(revision, performance.key))
    revision = replace(revision, chords=spell_chords(revision))
    spelled_notes = sort_notes(spell_notes(revision.notes, revision))
    return replace(
        revision, notes=tuple(replace(note, id=f"n{number}") for number, note in enumerate(spelled_notes, 1))
    )


def compute_mean_pitch(part: PerformedPart) -> float:
    return mean(note.pitch_midi for note in part.notes)


def is_played_from_chords(parts: list[Part], mode: Mode) -> bool:
    families = {INSTRUMENTS[part.instrument].family for part in parts}
    if mode in (Mode.LEAD_SHEET, Mode.ARRANGEMENT):
        return families != {Family.DRUMS}
    return Family.GUITAR in families or (Family.BASS in families and len(parts) > 1)


def build_part(performed_part: PerformedPart, options: TranscriptionOptions) -> Part:
    instrument = INSTRUMENTS[performed_part.instrument]
    part = Part(
        id=performed_part.id,
        instrument=instrument.code,
        display_name=instrument.name,
        source_part_ids=(performed_part.id,),
        confidence=round(float(performed_part.confidence), 3),
    )
    if not instrument.is_tab_capable:
        return part
    fretboard = build_fretboard(instrument, options)
    pitches = [note.pitch_midi - fretboard.capo for note in performed_part.notes]
    tuning = fretboard.tuning if fretboard.tuning == options.tuning else infer_tuning(instrument, pitches)
    return replace(part, has_tab=True, tuning=tuning, capo=fretboard.capo)


def build_unquantized_notes(part: PerformedPart) -> list[Note]:
    return [
        Note(
            id=f"{part.id}n{index}",
            part_id=part.id,
            pitch_midi=int(note.pitch_midi),
            start_sec=round(max(0.0, float(note.start_sec)), 3),
            duration_sec=round(max(MIN_DURATION_SEC, float(note.duration_sec)), 3),
            velocity=int(note.velocity),
            confidence=round(float(note.confidence), 3),
            staff=note.staff,
            voice=note.voice,
            start_tick=0,
            duration_ticks=0,
            spelling="",
        )
        for index, note in enumerate(part.notes)
    ]


def build_unquantized_chords(performance: Performance) -> tuple[Chord, ...]:
    chords = dropwhile(lambda chord: chord.symbol == NO_CHORD, performance.chords)
    return tuple(
        Chord(id=f"c{number}", tick=0, time_sec=round(float(chord.time_sec), 3), symbol=chord.symbol)
        for number, chord in enumerate(chords, 1)
    )


def build_unquantized_pedal_marks(part: PerformedPart) -> list[PedalMark]:
    return [
        PedalMark(part_id=part.id, start_sec=round(start_sec, 3), end_sec=round(end_sec, 3), start_tick=0, end_tick=0)
        for start_sec, end_sec in part.pedal_intervals_sec
    ]
