import pytest

from scorelark.domain.options import Difficulty
from scorelark.notation.grouping import list_written_chords
from tests.arrangement.songs import (
    arrange_song,
    build_song,
    build_sung_tune,
    parse_pitches,
    select_measure,
)
from tests.support.readers import list_pitches


def list_hand_chords(notes, staff):
    return [list_pitches(chord) for chord in list_written_chords(note for note in notes if note.staff == staff)]


@pytest.mark.parametrize("difficulty", Difficulty)
def test_the_melody_is_the_top_of_the_right_hand(difficulty):
    song = build_sung_tune()

    right_hand = list_hand_chords(arrange_song(song, "piano", difficulty).notes, staff=1)

    assert [chord[-1] - 12 for chord in right_hand] == list_pitches(song.parts[0].notes)


@pytest.mark.parametrize("difficulty", Difficulty)
@pytest.mark.parametrize("tempo_bpm", [70, 170])
def test_no_hand_stretches_beyond_an_octave(difficulty, tempo_bpm):
    notes = arrange_song(build_sung_tune(tempo_bpm=tempo_bpm), "piano", difficulty).notes

    assert max(chord[-1] - chord[0] for staff in (1, 2) for chord in list_hand_chords(notes, staff)) <= 12


def test_each_difficulty_has_more_notes_than_the_one_before():
    easy, medium, full = (len(arrange_song(build_sung_tune(), "piano", difficulty).notes) for difficulty in Difficulty)

    assert easy < medium < full


def test_an_easy_left_hand_holds_one_fifth_for_each_chord():
    revision = arrange_song(build_sung_tune(), "piano", Difficulty.EASY)

    assert list_hand_chords(select_measure(revision, 0), staff=2) == [parse_pitches("C3 G3")]


def test_a_ballad_has_broken_chords_in_eighths():
    revision = arrange_song(build_sung_tune(tempo_bpm=70), "piano")

    assert sum(list_hand_chords(select_measure(revision, 1), staff=2), []) == parse_pitches("G2 D3 G3 D3") * 2


def test_a_waltz_has_a_bass_note_and_two_chords():
    song = build_song({"vocals": "D5:3 | B4 | G4"}, tempo_bpm=150, meter="3/4", chords={0: "G"})

    left_hand = list_hand_chords(select_measure(arrange_song(song, "piano"), 0), staff=2)

    assert left_hand == [parse_pitches("G2"), parse_pitches("D3 G3 B3"), parse_pitches("D3 G3 B3")]


def test_a_slash_chord_has_its_bass_note_lowest():
    revision = arrange_song(build_song({"vocals": "D5:4 | C5"}, chords={0: "G/B", 4: "C"}), "piano")

    assert [min(list_pitches(select_measure(revision, 0)))] == parse_pitches("B2")


def test_a_pickup_and_a_measure_without_chord_have_no_accompaniment():
    song = build_song({"vocals": "G4:1 | C5:4 | D5 | E5"}, pickup_beats=1, chords={0: "C", 5: "N.C.", 9: "C"})

    revision = arrange_song(song, "piano")

    assert [len(select_measure(revision, index)) > 1 for index in range(4)] == [False, True, False, True]


def test_the_pedal_changes_with_every_chord():
    revision = arrange_song(build_sung_tune(), "piano")

    assert [mark.start_tick for mark in revision.pedal_marks] == [chord.tick for chord in revision.chords]
