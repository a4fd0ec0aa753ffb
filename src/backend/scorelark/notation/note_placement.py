"""The ticks, performed times and voice of an edited note."""

from dataclasses import replace

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.operations import PutNote
from scorelark.domain.revision import Note, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.notation.drums import get_drum_voice
from scorelark.notation.parts import get_part
from scorelark.notation.subdivisions import COMPOUND_BEAT_TICKS, SWING_DELAY_BEATS, THIRTY_SECOND_TICKS, get_beat_ticks
from scorelark.notation.voices import is_multi_voice

MIN_DURATION_SEC = 0.01
MAX_OVERRUN_SEC = 30
"""How far an edit can extend the score beyond the audio."""


def place_note(
    note: Note, previous_note: Note | None, operation: PutNote, part_notes: list[Note], revision: Revision
) -> list[Note]:
    """Return `note` at the ticks of `operation`, followed by the notes of `part_notes` that made room for it."""
    instrument = INSTRUMENTS[get_part(revision, note.part_id).instrument]
    start_tick = snap_tick(operation.start_tick, 0, part_notes, revision)
    note = replace(note, voice=get_drum_voice(note.pitch_midi)) if instrument.is_drums else note
    onset_note = replace(note, start_tick=start_tick, duration_ticks=0)
    end_tick = snap_tick(start_tick + operation.duration_ticks, start_tick + 1, [*part_notes, onset_note], revision)
    validate_end_tick(end_tick, revision)
    note = move_note(note, start_tick, end_tick, revision)

    if previous_note is not None and (previous_note.part_id, previous_note.staff) != (note.part_id, note.staff):
        previous_note = None
    is_moved = previous_note is not None and previous_note.start_tick != start_tick
    is_resized = previous_note is not None and not is_moved and previous_note.end_tick != end_tick
    if instrument.is_drums or (previous_note is not None and not is_moved and not is_resized):
        return [note]
    overlapping_notes = list_overlapping_notes(note, part_notes)
    if not is_multi_voice(instrument):
        return trim_overlaps(replace(note, voice=1), overlapping_notes, revision, can_delay_next=is_resized)
    if is_moved:
        return trim_overlaps(note, overlapping_notes, revision, can_delay_next=False)
    return [replace(note, voice=choose_free_voice(note, overlapping_notes))]


def list_overlapping_notes(note: Note, part_notes: list[Note]) -> list[Note]:
    return [
        other
        for other in part_notes
        if other.staff == note.staff and other.start_tick < note.end_tick and note.start_tick < other.end_tick
    ]


def snap_tick(tick: int, min_tick: int, part_notes: list[Note], revision: Revision) -> int:
    """Return the nearest tick from `min_tick` on that keeps its beat either all duple or all triplet."""
    beat_ticks = get_beat_ticks(revision)
    beat_start = tick - tick % beat_ticks
    beat_end = beat_start + beat_ticks
    boundary_ticks = [
        boundary_tick
        for note in part_notes
        for boundary_tick in (note.start_tick, note.end_tick)
        if beat_start < boundary_tick < beat_end
    ]
    steps_ticks = [THIRTY_SECOND_TICKS]
    if beat_ticks != COMPOUND_BEAT_TICKS:
        steps_ticks.append(max(beat_ticks, TICKS_PER_QUARTER) // 6)
    grid_ticks = [
        grid_tick
        for step_ticks in steps_ticks
        if all(boundary_tick % step_ticks == 0 for boundary_tick in boundary_ticks)
        for grid_tick in range(beat_start, beat_end, step_ticks)
        if grid_tick >= min_tick
    ]
    return min([*grid_ticks, beat_end], key=lambda grid_tick: abs(grid_tick - tick))


def validate_end_tick(end_tick: int, revision: Revision) -> None:
    overrun_tick = int(TempoMap(revision.beats).convert_to_ticks(revision.duration_sec + MAX_OVERRUN_SEC))
    limit_tick = max(revision.end_tick, overrun_tick)
    if end_tick > limit_tick:
        raise EngineError(EngineErrorCode.INVALID_EDIT, f"endTick={end_tick} exceeds limit={limit_tick}")


def convert_to_performed_time(tick: int, revision: Revision) -> float:
    beat_ticks = get_beat_ticks(revision)
    is_swung = revision.is_swing and 2 * (tick % beat_ticks) == beat_ticks
    time_sec = TempoMap(revision.beats).convert_to_seconds(tick + is_swung * SWING_DELAY_BEATS * beat_ticks)
    return round(max(0.0, time_sec), 3)


def move_note(note: Note, start_tick: int, end_tick: int, revision: Revision) -> Note:
    """Set the ticks of `note`. An onset that keeps its tick keeps its performed time."""
    if (start_tick, end_tick) == (note.start_tick, note.end_tick):
        return note
    start_sec = note.start_sec if start_tick == note.start_tick else convert_to_performed_time(start_tick, revision)
    duration_sec = round(max(MIN_DURATION_SEC, convert_to_performed_time(end_tick, revision) - start_sec), 3)
    return replace(
        note,
        start_tick=start_tick,
        duration_ticks=end_tick - start_tick,
        start_sec=start_sec,
        duration_sec=duration_sec,
        has_edited_start=note.has_edited_start or start_tick != note.start_tick,
        has_edited_end=True,
    )


def trim_overlaps(note: Note, overlapping_notes: list[Note], revision: Revision, can_delay_next: bool) -> list[Note]:
    """Keep the voice of `note` a single line without deleting a note.

    An earlier note is shortened. A later note starts later if `can_delay_next` and some of it remains;
    otherwise `note` ends where it starts.
    """
    voice_notes = [other for other in overlapping_notes if other.voice == note.voice]
    earlier_notes = [other for other in voice_notes if other.start_tick < note.start_tick]
    later_notes = [other for other in voice_notes if other.start_tick > note.start_tick]
    trimmed_notes = [move_note(other, other.start_tick, note.start_tick, revision) for other in earlier_notes]
    if can_delay_next and all(other.end_tick > note.end_tick for other in later_notes):
        trimmed_notes += [move_note(other, note.end_tick, other.end_tick, revision) for other in later_notes]
    elif later_notes:
        note = move_note(note, note.start_tick, later_notes[0].start_tick, revision)
    return [note, *trimmed_notes]


def choose_free_voice(note: Note, overlapping_notes: list[Note]) -> int:
    """Return a voice that rests during `note` or has a chord of the same length; failing that, its current voice."""
    occupied_voices = {
        other.voice
        for other in overlapping_notes
        if (other.start_tick, other.end_tick) != (note.start_tick, note.end_tick)
    }
    return next((voice for voice in (note.voice, 1, 2) if voice not in occupied_voices), note.voice)
