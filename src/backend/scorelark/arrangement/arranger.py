"""Arrangement mode: any song as a piece for one instrument."""

from dataclasses import replace

from scorelark.arrangement.bass_line import adapt_bass_line, derive_bass_line, find_bass_part
from scorelark.arrangement.breathing import add_breaths
from scorelark.arrangement.chord_melody import arrange_chord_melody
from scorelark.arrangement.groove import derive_groove, regularize_groove
from scorelark.arrangement.harmony import list_chord_spans, list_played_measures
from scorelark.arrangement.keyboard import arrange_for_keyboard
from scorelark.arrangement.melody import BASS_INSTRUMENT_CODES, extract_melody
from scorelark.arrangement.registers import get_melody_range, move_into_register
from scorelark.arrangement.simplification import simplify_line
from scorelark.arrangement.song_grid import SongGrid
from scorelark.domain.fretboard import build_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Family
from scorelark.domain.options import Difficulty, TranscriptionOptions
from scorelark.domain.performance import Performance, PerformedPart

DERIVED_PART_ID = "p0"
"""For a bass line or a groove that the song does not have. Its stem is silent, and its backing track is the song."""
BREATHING_FAMILIES = frozenset({Family.WOODWIND, Family.BRASS, Family.VOICE})
PEDALLED_CODES = frozenset({"piano", "electric_piano"})


def arrange_performance(performance: Performance, options: TranscriptionOptions) -> Performance:
    """Return one part for `options.instruments[0]`, with the id of the source part that it stands for."""
    grid = SongGrid(performance)
    instrument = INSTRUMENTS[options.instruments[0]]
    if instrument.is_drums:
        part = arrange_drums(performance, grid, options)
    elif instrument.code in BASS_INSTRUMENT_CODES:
        part = arrange_bass(performance, grid, options)
    else:
        part = arrange_melody(performance, grid, options)
    return replace(performance, parts=(part,))


def arrange_melody(performance: Performance, grid: SongGrid, options: TranscriptionOptions) -> PerformedPart:
    melody = extract_melody(performance, grid)
    instrument, difficulty = INSTRUMENTS[options.instruments[0]], options.difficulty
    notes = simplify_line(move_into_register(melody.notes, get_melody_range(instrument, options)), grid, difficulty)
    spans = list_chord_spans(performance, grid)
    if instrument.is_tab_capable:
        notes = arrange_chord_melody(notes, spans, build_fretboard(instrument, options), difficulty)
    elif instrument.max_polyphony > 2:
        notes = arrange_for_keyboard(notes, spans, instrument, grid, difficulty)
    elif instrument.family in BREATHING_FAMILIES:
        notes = add_breaths(notes, grid, difficulty)
    part = PerformedPart(melody.id, instrument.code, grid.perform_notes(notes))
    if instrument.code not in PEDALLED_CODES or difficulty is Difficulty.EASY or grid.is_swing:
        return part
    intervals_sec = [
        (grid.convert_to_seconds(span.start_step), grid.convert_to_seconds(span.end_step)) for span in spans
    ]
    return replace(part, pedal_intervals_sec=tuple(intervals_sec))


def arrange_bass(performance: Performance, grid: SongGrid, options: TranscriptionOptions) -> PerformedPart:
    instrument = INSTRUMENTS[options.instruments[0]]
    pitch_range = get_melody_range(instrument, options)
    source, spans = find_bass_part(performance, grid), list_chord_spans(performance, grid)
    if source is None and spans:
        notes = derive_bass_line(spans, performance.key, pitch_range, grid, options.difficulty)
        return PerformedPart(DERIVED_PART_ID, instrument.code, grid.perform_notes(notes))
    source = source or extract_melody(performance, grid)
    notes = adapt_bass_line(source, pitch_range, grid, options.difficulty)
    return PerformedPart(source.id, instrument.code, grid.perform_notes(notes))


def arrange_drums(performance: Performance, grid: SongGrid, options: TranscriptionOptions) -> PerformedPart:
    code = options.instruments[0]
    source = next((part for part in performance.parts if part.instrument == code and part.notes), None)
    if source and options.difficulty is Difficulty.FULL:
        return source
    if source and (notes := regularize_groove(source.notes, grid, options.difficulty)):
        return replace(source, notes=grid.perform_notes(notes))
    measures = list_played_measures(performance, grid) or grid.measures[-1:]
    return PerformedPart(DERIVED_PART_ID, code, grid.perform_notes(derive_groove(measures, grid, options.difficulty)))
