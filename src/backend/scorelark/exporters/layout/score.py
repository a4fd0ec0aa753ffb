"""Distribution of a revision's notes, chords and pedal marks over the measures of each part."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from itertools import pairwise

from scorelark.domain.chord_symbols import transpose_chord_symbol
from scorelark.domain.instruments import Instrument
from scorelark.domain.pitch import Key, transpose_key
from scorelark.domain.revision import Chord, Note, Part, PedalMark, Revision
from scorelark.domain.timeline import MeasureSpan, compute_tempo_bpm, list_measures
from scorelark.exporters.layout.accidentals import find_chromatic_spellings
from scorelark.exporters.layout.clefs import choose_clefs
from scorelark.exporters.layout.model import (
    Barline,
    ChordSign,
    Measure,
    PartLayout,
    PedalSign,
    ScoreLayout,
    Staff,
    TempoMark,
)
from scorelark.exporters.layout.note_marks import collect_note_marks
from scorelark.exporters.layout.octave_lines import find_octave_lines
from scorelark.exporters.layout.transposition import get_written_instrument
from scorelark.exporters.overlaps import get_written_resource, shorten_overlapping_notes
from scorelark.notation.grouping import group_notes
from scorelark.notation.subdivisions import get_beat_ticks


def lay_out_score(revision: Revision) -> ScoreLayout:
    spans = list_measures(revision)
    notes_by_part_id = group_notes(revision.notes, lambda note: note.part_id)
    parts = tuple(lay_out_part(revision, part, notes_by_part_id[part.id], spans) for part in revision.parts)
    return ScoreLayout(parts, build_tempo_mark(revision))


def build_tempo_mark(revision: Revision) -> TempoMark:
    return TempoMark(get_beat_ticks(revision), compute_tempo_bpm(revision), revision.is_swing)


def lay_out_part(revision: Revision, part: Part, notes: Sequence[Note], spans: Sequence[MeasureSpan]) -> PartLayout:
    instrument = get_written_instrument(part.instrument, revision.mode)
    staves = [
        lay_out_staff(instrument, index, [note for note in notes if note.staff == index + 1], spans)
        for index in range(instrument.staff_count)
    ]
    chords = distribute_chords(revision.chords if revision.shows_chords else (), spans)
    pedal_signs = distribute_pedal_marks([mark for mark in revision.pedal_marks if mark.part_id == part.id], spans)
    barlines = [Barline.REGULAR if span.key == following.key else Barline.DOUBLE for span, following in pairwise(spans)]
    barlines.append(Barline.FINAL)
    measures = []
    for span, measure_staves in zip(spans, zip(*staves, strict=True), strict=True):
        key = transpose_key(span.key, instrument.transposition_semitones)
        measures.append(
            Measure(
                span=span,
                written_key=Key() if instrument.is_drums else key,
                staves=measure_staves,
                chords=transpose_chords(chords[span.index], key.fifths - span.key.fifths),
                pedal_signs=pedal_signs[span.index],
                barline=barlines[span.index],
            )
        )
    return PartLayout(part, instrument, measures)


def lay_out_staff(
    instrument: Instrument, staff_index: int, notes: Sequence[Note], spans: Sequence[MeasureSpan]
) -> list[Staff]:
    if not instrument.is_drums:
        notes = shorten_overlapping_notes(notes, get_written_resource)
    notes_by_measure = distribute_notes(notes, spans, has_ties=not instrument.is_drums)
    clefs = choose_clefs(instrument, staff_index, spans, notes_by_measure)
    octave_lines = find_octave_lines(instrument, staff_index, notes)
    marks = collect_note_marks(notes)
    staves = []
    chromatic_spellings: frozenset[str] = frozenset()
    for span, measure_notes, clef in zip(spans, notes_by_measure, clefs, strict=True):
        lines = [line for line in octave_lines if line.start_tick < span.end_tick and line.end_tick > span.start_tick]
        measure_marks = {note.id: marks[note.id] for note in measure_notes if note.id in marks} if marks else {}
        staves.append(Staff(measure_notes, clef, lines, chromatic_spellings, measure_marks))
        if not instrument.is_drums:
            chromatic_spellings = find_chromatic_spellings(measure_notes, span.key)
    return staves


def distribute_notes(notes: Sequence[Note], spans: Sequence[MeasureSpan], *, has_ties: bool) -> list[list[Note]]:
    """Return the notes of each measure: those tied into it, then those that start in it."""
    start_ticks = [note.start_tick for note in notes]
    notes_by_measure = []
    tied_notes: list[Note] = []
    for span in spans:
        first_index, end_index = bisect_left(start_ticks, span.start_tick), bisect_left(start_ticks, span.end_tick)
        measure_notes = [*tied_notes, *notes[first_index:end_index]]
        notes_by_measure.append(measure_notes)
        if has_ties:
            tied_notes = [note for note in measure_notes if note.end_tick > span.end_tick]
    return notes_by_measure


def distribute_chords(chords: Sequence[Chord], spans: Sequence[MeasureSpan]) -> list[list[ChordSign]]:
    """Return the chords of each measure. A chord in the unwritten part of a pickup moves to the first written tick."""
    start_ticks = [span.start_tick for span in spans]
    symbols_by_tick = {max(chord.tick, start_ticks[0]): chord.symbol for chord in chords}
    signs_by_measure: list[list[ChordSign]] = [[] for _ in spans]
    for tick, symbol in sorted(symbols_by_tick.items()):
        span = spans[bisect_right(start_ticks, tick) - 1]
        signs_by_measure[span.index].append(ChordSign(tick - span.downbeat_tick, symbol))
    return signs_by_measure


def transpose_chords(chords: list[ChordSign], fifths_offset: int) -> list[ChordSign]:
    if fifths_offset == 0:
        return chords
    return [ChordSign(chord.offset, transpose_chord_symbol(chord.symbol, fifths_offset)) for chord in chords]


def distribute_pedal_marks(marks: Sequence[PedalMark], spans: Sequence[MeasureSpan]) -> list[list[PedalSign]]:
    """Return the pedal signs of each measure. A release on a barline belongs to the measure before it."""
    start_ticks = [span.start_tick for span in spans]
    movements = [(mark.start_tick, True) for mark in marks] + [(mark.end_tick, False) for mark in marks]
    signs_by_measure: list[list[PedalSign]] = [[] for _ in spans]
    for tick, is_down in sorted(movements):
        find_index = bisect_right if is_down else bisect_left
        span = spans[find_index(start_ticks, tick, 1) - 1]
        signs_by_measure[span.index].append(PedalSign(max(tick, span.start_tick) - span.downbeat_tick, is_down))
    return signs_by_measure
