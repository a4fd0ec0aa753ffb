from dataclasses import replace

from tests.support.factories import build_performed_part, build_revision, notate_parts
from tests.support.readers import format_lengths, format_onsets, select_notes

ARPEGGIO = "C4:0.5 E4 G4 C5 E5 C5 G4 E4 " * 2


def set_durations(part, duration_sec):
    return replace(part, notes=tuple(replace(note, duration_sec=duration_sec) for note in part.notes))


def test_detached_quarters_are_written_without_rests():
    part = set_durations(build_performed_part("trumpet", "C5:1 D5 E5 F5"), 0.25)

    assert format_lengths(notate_parts(part).notes) == "1 1 1 1"


def test_a_short_note_before_a_silence_fills_its_beat():
    assert format_lengths(build_revision({"violin": "C5:0.5 r:1 E5:0.5 G5:2"}).notes) == "1 1/2 2"


def test_a_real_silence_is_written_as_a_rest():
    assert format_lengths(build_revision({"trumpet": "C5:1 r:1 E5:2"}).notes) == "1 2"


def test_a_legato_scale_with_overlaps_has_one_voice_and_no_chords():
    part = set_durations(build_performed_part("alto_saxophone", "C4:0.5 D4 E4 F4 G4 A4 B4 C5"), 0.28)

    notes = notate_parts(part).notes

    assert [(note.start_tick, note.duration_ticks, note.voice) for note in notes] == [
        (240 * i, 240, 1) for i in range(8)
    ]


def test_a_ringing_arpeggio_is_written_as_eighths():
    part = set_durations(build_performed_part("piano", ARPEGGIO), 1.2)

    assert {note.duration_ticks for note in notate_parts(part).notes[:-1]} == {240}


def test_short_key_presses_under_the_pedal_leave_no_gaps():
    part = build_performed_part("piano", "C5:2 E5 G5 C6", pedal_intervals_sec=((0.45, 2.38), (2.45, 4.38)))

    assert format_lengths(notate_parts(set_durations(part, 0.15)).notes) == "2 2 2 2"


def test_pedal_changes_are_written_on_the_beat_that_they_follow():
    part = build_performed_part("piano", ARPEGGIO, pedal_intervals_sec=((0.6, 2.45), (2.7, 4.4)))

    marks = notate_parts(part).pedal_marks

    assert [(mark.start_tick, mark.end_tick) for mark in marks] == [(0, 1920), (1920, 3840)]


def test_a_held_bass_under_a_melody_is_a_second_voice():
    revision = build_revision({"acoustic_guitar": ["C4:1 D4 E4 D4", "A2:4"]})

    assert [(note.pitch_midi, note.duration_ticks) for note in select_notes(revision, voice=2)] == [(45, 1920)]


def test_a_held_melody_over_a_moving_line_is_the_first_voice():
    revision = build_revision({"acoustic_guitar": ["E4:4", "A2:1 B2 C3 D3"]})

    assert [note.pitch_midi for note in select_notes(revision, voice=1)] == [64]


def test_the_held_first_note_of_an_alberti_bass_is_no_second_voice():
    revision = build_revision({"piano": ["C3:2 C3", "r:0.5 G3 E3 G3 r G3 E3 G3", "E5:4"]})

    assert {note.voice for note in revision.notes} == {1}


def test_block_chords_have_one_voice():
    revision = build_revision({"piano": "C4+E4+G4:2 D4+F4+A4"})

    assert {note.voice for note in revision.notes} == {1}


def test_the_kick_is_in_the_lower_drum_voice():
    revision = build_revision({"drums": ["C2:1 D2 C2 D2", "F#2:0.5*8"]})

    assert format_onsets(select_notes(revision, voice=2)) == "0 2"


def test_a_drum_hit_ends_with_its_beat():
    assert format_lengths(build_revision({"drums": "C2:1.5 C2:2.5"}).notes) == "1 1/2"
