"""The written voices of one measure of one staff."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise, zip_longest

from scorelark.domain.instruments import Instrument
from scorelark.domain.pitch import transpose_name
from scorelark.domain.revision import Note
from scorelark.exporters.layout.accidentals import assign_accidentals
from scorelark.exporters.layout.beams import assign_beams
from scorelark.exporters.layout.drum_kit import get_drum
from scorelark.exporters.layout.durations import DurationSplitter
from scorelark.exporters.layout.events import Event, Notehead, NoteValue, StemDirection, Voice
from scorelark.exporters.layout.metric_grid import MetricGrid, build_metric_grid
from scorelark.exporters.layout.model import Measure, Staff
from scorelark.exporters.layout.note_marks import NO_MARKS, select_notehead_marks
from scorelark.exporters.layout.transposition import spell_pitch
from scorelark.notation.grouping import group_notes, list_written_chords

STEM_DIRECTIONS: dict[int, StemDirection] = {1: "up", 2: "down"}


def lay_out_voices(instrument: Instrument, measure: Measure, staff: Staff) -> list[Voice]:
    """Return voice 1, and voice 2 if it has notes. Voice 1 is a hidden rest when only voice 2 has notes."""
    grid = build_metric_grid(measure.span.time_signature)
    notes_by_voice = group_notes(sorted(staff.notes, key=lambda note: note.pitch_midi), lambda note: note.voice)
    has_fixed_stems = instrument.is_drums or len(notes_by_voice) > 1
    voices = [] if 1 in notes_by_voice else [Voice(1, build_silence(measure, is_hidden=bool(notes_by_voice)))]
    for number, notes in sorted(notes_by_voice.items()):
        if instrument.is_drums:
            events = build_drum_events(notes, measure, staff, grid)
        else:
            events = build_pitched_events(notes, instrument, measure, staff, grid)
        assign_beams(events, grid)
        voices.append(Voice(number, events, STEM_DIRECTIONS[number] if has_fixed_stems else None))
    for voice in voices:
        mark_tuplet_starts(voice.events)
    if not instrument.is_drums:
        if len(notes_by_voice) > 1:
            hide_redundant_rests(voices[1].events, grid)
        fifths_offset = measure.written_key.fifths - measure.span.key.fifths
        altered_steps = [transpose_name(name, fifths_offset)[0] for name in staff.previous_chromatic_spellings]
        assign_accidentals(voices, measure.written_key, altered_steps)
    return voices


def merge_voices(staff: Staff) -> Staff:
    """Return `staff` as one voice in the rhythm of its attacks, which is how TAB is read."""
    chords = list_written_chords(staff.notes)
    notes: list[Note] = []
    sounding_until_tick = 0
    for chord, next_chord in zip_longest(chords, chords[1:]):
        sounding_until_tick = max(sounding_until_tick, *(note.end_tick for note in chord))
        end_tick = min(sounding_until_tick, next_chord[0].start_tick) if next_chord else sounding_until_tick
        notes += [replace(note, voice=1, duration_ticks=end_tick - note.start_tick) for note in chord]
    return replace(staff, notes=notes)


def build_silence(measure: Measure, *, is_hidden: bool) -> list[Event]:
    """Return a measure rest, or the exact rests of a pickup."""
    if not measure.is_pickup:
        return [Event(0, measure.end_offset, NoteValue(1), is_hidden=is_hidden, is_measure_rest=True)]
    return [replace(event, is_hidden=is_hidden) for event in build_exact_rests(measure)]


def build_exact_rests(measure: Measure) -> list[Event]:
    boundaries = measure.start_offset, measure.end_offset
    splitter = DurationSplitter(build_metric_grid(measure.span.time_signature), boundaries)
    return splitter.build_events(*boundaries, is_rest=True)


def build_pitched_events(
    notes: Sequence[Note], instrument: Instrument, measure: Measure, staff: Staff, grid: MetricGrid
) -> list[Event]:
    """Slice `notes` wherever one of them starts or ends, and tie the slices of each note together."""
    downbeat_tick = measure.span.downbeat_tick
    fifths_offset = measure.written_key.fifths - measure.span.key.fifths
    intervals = [(note.start_tick - downbeat_tick, note.end_tick - downbeat_tick) for note in notes]

    def build_notehead(note: Note, event: Event) -> Notehead:
        elapsed_ticks = downbeat_tick + event.offset - note.start_tick
        next_elapsed_ticks = elapsed_ticks + event.duration_ticks
        stops_tie, starts_tie = elapsed_ticks > 0, next_elapsed_ticks < note.duration_ticks
        marks = staff.marks_by_note_id.get(note.id, NO_MARKS)
        return Notehead(
            id=f"{note.id}_{elapsed_ticks}" if stops_tie else note.id,
            note=note,
            pitch=spell_pitch(note.pitch_midi + instrument.transposition_semitones, note.spelling, fifths_offset),
            marks=select_notehead_marks(marks, stops_tie=stops_tie, starts_tie=starts_tie),
            stops_tie=stops_tie,
            tied_to_id=f"{note.id}_{next_elapsed_ticks}" if starts_tie else None,
        )

    boundaries = list_boundaries([offset for interval in intervals for offset in interval], measure)
    splitter = DurationSplitter(grid, boundaries)
    events = []
    for start, end in pairwise(boundaries):
        sounding_notes = [note for note, (first, last) in zip(notes, intervals, strict=True) if first <= start < last]
        for event in splitter.build_events(start, end, is_rest=not sounding_notes):
            event.noteheads = [build_notehead(note, event) for note in sounding_notes]
            events.append(event)
    return events


def build_drum_events(notes: Sequence[Note], measure: Measure, staff: Staff, grid: MetricGrid) -> list[Event]:
    """Write each hit up to the next hit or the end of its beat, without ties."""
    noteheads_by_offset: dict[int, list[Notehead]] = {}
    for note in sorted(notes, key=lambda note: get_drum(note.pitch_midi).position.diatonic_index):
        marks = staff.marks_by_note_id.get(note.id, NO_MARKS)
        notehead = Notehead(note.id, note, get_drum(note.pitch_midi).position, marks)
        noteheads_by_offset.setdefault(note.start_tick - measure.span.downbeat_tick, []).append(notehead)
    boundaries = list_boundaries(list(noteheads_by_offset), measure)
    splitter = DurationSplitter(grid, boundaries)
    events = []
    for start, end in pairwise(boundaries):
        rest_start = start
        if start in noteheads_by_offset:
            hit = splitter.build_events(start, min(end, grid.find_beat(start)[1]), is_rest=False)[0]
            hit.noteheads = noteheads_by_offset[start]
            events.append(hit)
            rest_start = hit.end_offset
        if rest_start < end:
            events += splitter.build_events(rest_start, end, is_rest=True)
    return events


def list_boundaries(offsets: Sequence[int], measure: Measure) -> list[int]:
    start, end = measure.start_offset, measure.end_offset
    return [start, *sorted({offset for offset in offsets if start < offset < end}), end]


def mark_tuplet_starts(events: Sequence[Event]) -> None:
    previous_tuplet = None
    for event in events:
        event.starts_tuplet = event.tuplet is not None and event.tuplet is not previous_tuplet
        previous_tuplet = event.tuplet


def hide_redundant_rests(events: Sequence[Event], grid: MetricGrid) -> None:
    """Hide a second voice's rests, except those that complete a tuplet or lead to an entry within their beat."""
    last_offset_by_beat = {grid.find_beat(event.offset): event.offset for event in events if event.noteheads}
    for event in events:
        leads_to_entry = event.offset < last_offset_by_beat.get(grid.find_beat(event.offset), 0)
        event.is_hidden = not (event.noteheads or event.tuplet or leads_to_entry)
