"""Invariants of any revision that transcription and editing can produce."""

from contextlib import suppress
from itertools import pairwise

from hypothesis import assume, given
from hypothesis import strategies as st

from scorelark.domain.document import parse_revision, serialize_revision
from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.operations import MergeParts, RemovePart
from scorelark.domain.pitch import get_pitch_class
from scorelark.domain.timeline import list_measures
from scorelark.notation.editing import apply_operations
from scorelark.notation.grouping import group_notes, list_written_chords
from scorelark.notation.parts import get_part, get_pitch_range
from scorelark.notation.subdivisions import get_beat_ticks
from tests.support.strategies import draw_correction, draw_revision


def list_ids_and_lyrics(revision):
    return sorted((note.id, note.lyric) for holder in revision.notes for note in (holder, *holder.omitted_notes))


@given(draw_revision())
def test_notes_and_chords_lie_within_the_measures(revision):
    measures = list_measures(revision)

    assert measures[0].start_tick < measures[0].end_tick
    assert measures[-1].end_tick == revision.end_tick == revision.beats[-1].tick
    assert all(revision.start_tick <= note.start_tick < note.end_tick <= revision.end_tick for note in revision.notes)
    assert all(revision.start_tick <= chord.tick < revision.end_tick for chord in revision.chords)


@given(draw_revision())
def test_a_beat_of_a_part_is_either_duple_or_triplet(revision):
    ticks_by_beat = {}
    for note in revision.notes:
        for tick in (note.start_tick, note.end_tick):
            ticks_by_beat.setdefault((note.part_id, tick // get_beat_ticks(revision)), []).append(tick)

    for ticks in ticks_by_beat.values():
        assert all(tick % 60 == 0 for tick in ticks) or all(tick % 80 == 0 for tick in ticks)


@given(draw_revision())
def test_spelling_names_the_pitch(revision):
    assert all(get_pitch_class(note.spelling) == note.pitch_midi % 12 for note in revision.notes)


@given(draw_revision())
def test_tuning_plus_capo_plus_fret_equals_pitch(revision):
    for note in revision.notes:
        part = get_part(revision, note.part_id)
        assert part.has_tab == (note.string_fret is not None)
        if part.has_tab:
            assert part.tuning[note.string_fret.string - 1] + part.capo + note.string_fret.fret == note.pitch_midi


@given(draw_revision())
def test_a_chord_has_one_note_per_string(revision):
    positions = [
        (note.part_id, note.start_tick, note.string_fret.string) for note in revision.notes if note.string_fret
    ]

    assert len(positions) == len(set(positions))


@given(draw_revision(max_operation_count=0))
def test_chords_of_a_transcribed_voice_do_not_overlap(revision):
    for notes in group_notes(revision.notes, lambda note: (note.part_id, note.staff, note.voice)).values():
        for chord, next_chord in pairwise(list_written_chords(notes)):
            assert all(note.end_tick <= next_chord[0].start_tick for note in chord)


@given(draw_revision(max_operation_count=0))
def test_transcribed_parts_respect_range_and_polyphony(revision):
    for part_id, notes in group_notes(revision.notes, lambda note: note.part_id).items():
        part = get_part(revision, part_id)
        lowest_pitch, highest_pitch = get_pitch_range(part)
        assert all(lowest_pitch <= note.pitch_midi <= highest_pitch for note in notes)
        assert max(map(len, list_written_chords(notes))) <= INSTRUMENTS[part.instrument].max_polyphony


@given(draw_revision())
def test_json_round_trip_keeps_the_revision(revision):
    assert parse_revision(serialize_revision(revision)) == revision


@given(draw_revision(), st.data())
def test_a_correction_keeps_every_note_and_lyric_either_written_or_omitted(revision, data):
    correction = data.draw(draw_correction(revision))
    assume(not isinstance(correction, RemovePart | MergeParts))

    with suppress(EngineError):
        assert list_ids_and_lyrics(apply_operations(revision, [correction])) == list_ids_and_lyrics(revision)


@given(draw_revision())
def test_note_ids_are_unique(revision):
    assert len({note.id for note in revision.notes}) == len(revision.notes)
