"""Division of parts into tracks. A track has one staff, and each of its notes needs a string of its own."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import count, groupby

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.revision import Note, Part, Revision, StringFret
from scorelark.exporters.overlaps import get_written_resource, shorten_overlapping_notes
from scorelark.notation.grouping import group_notes

MAX_STRING_COUNT = 7
DRUM_TUNING = (0,) * 6
"""With it, the fret of a drum note is its General MIDI key, as the format requires."""
MIN_STRING_INTERVAL = 5
HIGHEST_OPEN_STRING_PITCH = 96
MIDDLE_C = 60
HAND_NAMES = ("right hand", "left hand")


@dataclass(frozen=True, slots=True)
class TrackSource:
    original_part: Part
    staff_index: int
    part: Part
    """Stands for the track in the layout, and always has a tuning."""
    notes: Sequence[Note]


def split_into_tracks(revision: Revision) -> list[TrackSource]:
    """Return a track per staff, and further tracks for any notes that find no free string."""
    notes_by_part_id = group_notes(revision.notes, lambda note: note.part_id)
    sources: list[TrackSource] = []
    for part in revision.parts:
        instrument = INSTRUMENTS[part.instrument]
        for staff_index in range(instrument.staff_count):
            notes = [note for note in notes_by_part_id[part.id] if note.staff == staff_index + 1]
            notes = shorten_overlapping_notes(notes, get_written_resource)
            tuning = part.tuning if part.has_tab else DRUM_TUNING if instrument.is_drums else invent_tuning(notes)
            name = part.display_name + (f" ({HAND_NAMES[staff_index]})" if instrument.staff_count > 1 else "")
            for track_notes in assign_strings(notes, tuning, holds_strings=not instrument.is_drums):
                track_part = replace(part, id=f"t{len(sources)}", display_name=name, tuning=tuning)
                moved_notes = [
                    replace(note, part_id=track_part.id, string_fret=position) for note, position in track_notes
                ]
                sources.append(TrackSource(part, staff_index, track_part, moved_notes))
    return sources


def invent_tuning(notes: Sequence[Note]) -> tuple[int, ...]:
    """Return strings spread over the range of `notes`, and low enough to give each note of a chord its own."""
    pitches = [note.pitch_midi for note in notes] or [MIDDLE_C]
    lowest_pitch = min(pitches)
    interval = max(MIN_STRING_INTERVAL, (max(pitches) - lowest_pitch) // MAX_STRING_COUNT)
    open_pitches = [
        min(lowest_pitch + index * interval, HIGHEST_OPEN_STRING_PITCH) for index in range(MAX_STRING_COUNT)
    ]
    sounding_notes: list[Note] = []
    for start_tick, chord in groupby(notes, lambda note: note.start_tick):
        sounding_notes = [*(note for note in sounding_notes if note.end_tick > start_tick), *chord]
        for index, pitch in enumerate(sorted(note.pitch_midi for note in sounding_notes)[:MAX_STRING_COUNT]):
            open_pitches[index] = min(open_pitches[index], pitch)
    return tuple(sorted(open_pitches, reverse=True))


def assign_strings(
    notes: Sequence[Note], tuning: tuple[int, ...], *, holds_strings: bool
) -> list[list[tuple[Note, StringFret]]]:
    """Put each note on the highest free string that can play it, in the first track that has one."""
    notes_by_track_index: dict[int, list[tuple[Note, StringFret]]] = {0: []}
    release_ticks: dict[tuple[int, int], int] = {}
    for note in sorted(notes, key=lambda note: (note.start_tick, -note.pitch_midi)):
        track_index, position = next(
            (track_index, position)
            for track_index in count()
            for position in list_positions(note, tuning)
            if release_ticks.get((track_index, position.string), 0) <= note.start_tick
        )
        release_ticks[track_index, position.string] = note.end_tick if holds_strings else note.start_tick + 1
        notes_by_track_index.setdefault(track_index, []).append((note, position))
    return list(notes_by_track_index.values())


def list_positions(note: Note, tuning: tuple[int, ...]) -> list[StringFret]:
    if note.string_fret:
        return [note.string_fret]
    frets = [note.pitch_midi - open_pitch for open_pitch in tuning]
    return [StringFret(string, fret) for string, fret in enumerate(frets, 1) if fret >= 0]
