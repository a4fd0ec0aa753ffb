"""Hypothesis strategies for performances, operations and the revisions that they lead to."""

from contextlib import suppress
from itertools import accumulate, pairwise

from hypothesis import strategies as st

from scorelark.domain import operations
from scorelark.domain.chord_symbols import NO_CHORD, QUALITY_INTERVALS, ChordSymbol
from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import BeatGrid, Performance, PerformedChord, PerformedNote, PerformedPart
from scorelark.domain.pitch import Key
from scorelark.domain.revision import Grid, Technique
from scorelark.notation.editing import apply_operations
from scorelark.notation.notating import notate_performance

DURATION_SEC = 12
METERS = st.sampled_from(["4/4", "3/4", "2/4", "6/8", "9/8", "12/8", "5/4", "7/8", "3/8", "2/2"])
INSTRUMENT_CODES = st.sampled_from(["piano", "electric_guitar", "bass_guitar", "drums"]) | st.sampled_from(
    list(INSTRUMENTS)
)
KEYS = st.builds(Key, st.integers(-7, 7), st.sampled_from(["major", "minor"]))
ROOTS = st.sampled_from(["C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"])
CHORD_SYMBOLS = st.builds(ChordSymbol, ROOTS, st.sampled_from(list(QUALITY_INTERVALS)), st.none() | ROOTS).map(str)
TUNINGS = st.sampled_from([(64, 59, 55, 50, 45, 38), (62, 57, 55, 50, 45, 38), (43, 38, 33, 28, 23)])


def draw_seconds(minimum, maximum):
    return st.integers(round(100 * minimum), round(100 * maximum)).map(lambda centiseconds: centiseconds / 100)


@st.composite
def draw_performed_part(draw, part_id):
    code = draw(INSTRUMENT_CODES)
    gaps_sec = draw(st.lists(st.just(0) | draw_seconds(0.05, 0.4) | draw_seconds(0, 2), min_size=1, max_size=30))
    notes = [
        PerformedNote(
            draw(st.integers(*INSTRUMENTS[code].pitch_range)),
            start_sec,
            draw(draw_seconds(0.03, 2.5)),
            draw(st.integers(1, 127)),
        )
        for start_sec in accumulate(gaps_sec)
        if start_sec < DURATION_SEC
    ]
    pedal_times_sec = sorted(draw(st.sets(draw_seconds(0, DURATION_SEC), max_size=4))) if code == "piano" else []
    return PerformedPart(part_id, code, tuple(notes), pedal_intervals_sec=tuple(pairwise(pedal_times_sec)))


@st.composite
def draw_beat_grid(draw):
    time_signature = parse_time_signature(draw(METERS))
    period_sec = draw(draw_seconds(0.3, 1.2))
    rubato_factors = draw(st.lists(st.sampled_from([1, 0.9, 1.15]), min_size=12, max_size=24))
    times_sec = tuple(accumulate((period_sec * factor for factor in rubato_factors), initial=draw(draw_seconds(0, 1))))
    spacings = draw(st.lists(st.sampled_from([time_signature.beat_count] * 4 + [1, 2, 3]), max_size=6))
    downbeat_indices = [
        index for index in accumulate(spacings, initial=draw(st.integers(0, 3))) if index < len(times_sec)
    ]
    return BeatGrid(times_sec, tuple(downbeat_indices), time_signature, draw(st.booleans()))


@st.composite
def draw_performance(draw):
    parts = tuple(draw(draw_performed_part(f"p{index + 1}")) for index in range(draw(st.integers(1, 3))))
    chord_times_sec = sorted(draw(st.sets(draw_seconds(0, DURATION_SEC), max_size=5)))
    chords = tuple(PerformedChord(time_sec, draw(CHORD_SYMBOLS | st.just(NO_CHORD))) for time_sec in chord_times_sec)
    return Performance(DURATION_SEC + 2.5, parts, draw(draw_beat_grid()), draw(KEYS), chords)


@st.composite
def draw_put_note(draw, revision):
    part = draw(st.sampled_from(revision.parts))
    return operations.PutNote(
        id=draw(st.sampled_from(["added1", "added2", *(note.id for note in revision.notes)])),
        part_id=part.id,
        pitch_midi=draw(st.integers(*INSTRUMENTS[part.instrument].pitch_range)),
        start_tick=draw(st.integers(0, revision.end_tick)),
        duration_ticks=draw(st.integers(1, 2400)),
        staff=draw(st.none() | st.integers(1, 2)),
        string=draw(st.none() | st.integers(1, 6)),
        lyric=draw(st.none() | st.text(max_size=6)),
        finger=draw(st.none() | st.integers(0, 5)),
        technique=draw(st.none() | st.sampled_from(Technique)),
    )


def draw_correction(revision):
    part_ids = st.sampled_from([part.id for part in revision.parts])
    return st.one_of(
        st.builds(operations.SetTimeSignature, time_signature=METERS),
        st.builds(operations.MoveDownbeat, beat_offset=st.sampled_from([-1, -0.5, 0.5, 1, 2])),
        st.builds(operations.ScaleTempo, scale=st.sampled_from(["half", "double"])),
        st.builds(operations.SetKey, key=KEYS),
        st.builds(operations.Transpose, semitones=st.integers(-24, 24)),
        st.builds(operations.SetGrid, grid=st.sampled_from(Grid)),
        st.builds(operations.SetSwing, is_swing=st.booleans()),
        st.builds(operations.SetTuning, part_id=part_ids, tuning=TUNINGS, capo=st.integers(0, 12)),
        st.builds(operations.SetInstrument, part_id=part_ids, instrument=INSTRUMENT_CODES),
        st.builds(operations.MergeParts, source_part_id=part_ids, target_part_id=part_ids),
        st.builds(operations.RemovePart, part_id=part_ids),
        st.builds(operations.SetComposer, composer=st.text(max_size=12)),
        st.builds(operations.SetChordVisibility, shows_chords=st.booleans()),
    )


@st.composite
def draw_operation(draw, revision):
    note_ids = st.sampled_from(["absent", *(note.id for note in revision.notes)])
    ticks = st.integers(0, revision.end_tick)
    strategies = [
        draw_put_note(revision),
        draw_put_note(revision),
        draw_correction(revision),
        st.builds(operations.DeleteNote, id=note_ids),
        st.builds(operations.PutChord, id=st.just("addedChord"), tick=ticks, symbol=CHORD_SYMBOLS),
    ]
    return draw(draw(st.sampled_from(strategies)))


@st.composite
def draw_revision(draw, max_operation_count=5):
    """Notate a random performance and apply random operations, skipping those that the engine refuses."""
    mode = draw(st.sampled_from([Mode.MULTI, Mode.LEAD_SHEET]))
    revision = notate_performance(draw(draw_performance()), TranscriptionOptions(mode))
    for _ in range(draw(st.integers(0, max_operation_count))):
        with suppress(EngineError):
            revision = apply_operations(revision, [draw(draw_operation(revision))])
    return revision
