import pytest

from scorelark.domain.errors import EngineError
from scorelark.domain.operations import DeleteChord, DeleteNote, PutChord
from scorelark.notation.editing import apply_operations
from tests.support.edits import edit_note
from tests.support.factories import build_revision
from tests.support.readers import format_lengths, format_onsets, list_string_frets, select_notes

FLUTE_SCORE = build_revision({"flute": "C5:1 D5 E5 F5 G5:4"}, chords={0: "C"})
PIANO_SCORE = build_revision({"piano": ["E5:2 G5", "C3:4"]})
GUITAR_SCORE = build_revision({"acoustic_guitar": "E2+B2+E3:4"})


def test_a_pitch_edit_respells_the_note():
    note = edit_note(FLUTE_SCORE, 3, pitch_midi=78).notes[3]

    assert (note.pitch_midi, note.spelling) == (78, "F#")


def test_a_pitch_edit_keeps_the_performed_times():
    note, original_note = edit_note(FLUTE_SCORE, 3, pitch_midi=78).notes[3], FLUTE_SCORE.notes[3]

    assert (note.start_sec, note.duration_sec) == (original_note.start_sec, original_note.duration_sec)


def test_a_pitch_edit_changes_no_other_note():
    assert edit_note(FLUTE_SCORE, 0, pitch_midi=73).notes[1:] == FLUTE_SCORE.notes[1:]


def test_an_explicit_spelling_is_kept():
    assert edit_note(FLUTE_SCORE, 3, pitch_midi=78, spelling="Gb").notes[3].spelling == "Gb"


def test_a_moved_note_plays_at_its_new_tick():
    assert edit_note(FLUTE_SCORE, 1, start_tick=720).notes[1].start_sec == pytest.approx(1.15)


def test_moving_a_note_earlier_shortens_the_previous_note():
    assert format_lengths(edit_note(FLUTE_SCORE, 1, start_tick=240).notes[:2]) == "1/2 1"


def test_lengthening_a_melody_note_delays_the_next_note():
    assert format_lengths(edit_note(FLUTE_SCORE, 0, duration_ticks=720).notes[:3]) == "3/2 1/2 1"


def test_lengthening_a_melody_note_deletes_no_note():
    assert format_onsets(edit_note(FLUTE_SCORE, 0, duration_ticks=1920).notes) == "0 1 2 3 4"


def test_a_note_added_under_a_held_note_goes_to_the_second_voice():
    revision = edit_note(PIANO_SCORE, 1, id="added", pitch_midi=72, start_tick=480, duration_ticks=480)

    assert [note.id for note in select_notes(revision, voice=2)] == ["added"]


def test_a_note_moves_to_the_other_hand():
    assert edit_note(PIANO_SCORE, 1, staff=2).notes[1].staff == 2


def test_a_note_after_the_final_barline_appends_a_measure():
    assert edit_note(FLUTE_SCORE, 0, id="added", start_tick=3840).end_tick == 5760


def test_a_note_far_beyond_the_audio_is_refused():
    with pytest.raises(EngineError, match="endTick=960480 exceeds limit"):
        edit_note(FLUTE_SCORE, 0, start_tick=960_000)


def test_a_note_before_the_pickup_lengthens_the_pickup():
    revision = build_revision({"flute": "G4:1 C5:4"}, pickup_beats=1)

    assert edit_note(revision, 0, id="added", start_tick=960).start_tick == 960


def test_a_raised_guitar_note_stays_on_its_string():
    assert list_string_frets(edit_note(GUITAR_SCORE, 2, pitch_midi=53).notes) == [(6, 0), (5, 2), (4, 3)]


def test_an_added_guitar_note_avoids_the_string_of_a_held_note():
    held_revision = edit_note(build_revision({"acoustic_guitar": "G3:4"}), 0, string=3)

    revision = edit_note(held_revision, 0, id="added", pitch_midi=57, start_tick=960, duration_ticks=480)

    assert list_string_frets(revision.notes) == [(3, 0), (4, 7)]


def test_a_requested_string_changes_the_fret():
    revision = build_revision({"acoustic_guitar": "E4:4"})

    assert list_string_frets(edit_note(revision, 0, string=3).notes) == [(3, 9)]


def test_a_pitch_below_the_lowest_string_is_refused():
    with pytest.raises(EngineError, match="pitchMidi=39 is outside the range 40 to 84"):
        edit_note(GUITAR_SCORE, 0, pitch_midi=39)


def test_a_note_in_an_unknown_part_is_refused():
    with pytest.raises(EngineError, match="partId='p9'"):
        edit_note(FLUTE_SCORE, 0, part_id="p9")


def test_deleting_a_note_keeps_the_others():
    assert apply_operations(FLUTE_SCORE, [DeleteNote(id="n1")]).notes == FLUTE_SCORE.notes[1:]


def test_a_typed_chord_replaces_the_chord_at_its_tick():
    revision = apply_operations(FLUTE_SCORE, [PutChord(id="added", tick=0, symbol=" f♯-7 ")])

    assert [chord.symbol for chord in revision.chords] == ["F#m7"]


def test_an_unreadable_chord_is_refused():
    with pytest.raises(EngineError, match="symbol='H7'"):
        apply_operations(FLUTE_SCORE, [PutChord(id="added", tick=0, symbol="H7")])


def test_a_chord_can_be_deleted():
    assert apply_operations(FLUTE_SCORE, [DeleteChord(id="c1")]).chords == ()
