from scorelark.arrangement.breathing import MAX_PHRASE_SEC
from scorelark.domain.options import Difficulty
from scorelark.domain.ranges import split_into_phrases
from tests.arrangement.songs import (
    arrange_song,
    build_song,
    build_sung_tune,
    parse_pitches,
    select_measure,
)
from tests.support.readers import list_pitches

ENDLESS_EIGHTHS = "C4:0.5 D4 E4 F4 G4 F4 E4 D4 " * 16


def test_a_wind_player_breathes_even_in_a_line_without_rests():
    revision = arrange_song(build_song({"violin": ENDLESS_EIGHTHS}), "trumpet")

    phrase_lengths_sec = [phrase[-1].end_sec - phrase[0].start_sec for phrase in split_into_phrases(revision.notes)]

    assert max(phrase_lengths_sec) <= MAX_PHRASE_SEC[Difficulty.MEDIUM]


def test_a_breath_is_a_written_rest_after_the_long_note_of_a_phrase():
    revision = arrange_song(build_sung_tune(), "alto_saxophone")

    assert [note.duration_ticks for note in select_measure(revision, 3)] == [720, 240, 480]


def test_a_string_player_keeps_every_note():
    assert len(arrange_song(build_song({"flute": ENDLESS_EIGHTHS}), "cello").notes) == 128


def test_a_tuba_plays_the_melody_octaves_lower_with_its_contour():
    assert list_pitches(arrange_song(build_song({"flute": "C5:1 G5 E5 C6"}), "tuba").notes) == parse_pitches(
        "C2 G2 E2 C3"
    )


def test_easy_has_eighths_where_full_has_sixteenths():
    song = build_song({"flute": "C5:0.25 D5 E5 F5 G5:3"}, tempo_bpm=100)

    easy, full = (arrange_song(song, "violin", difficulty) for difficulty in (Difficulty.EASY, Difficulty.FULL))

    assert [[note.start_tick for note in revision.notes] for revision in (easy, full)] == [
        [0, 240, 480],
        [0, 120, 240, 360, 480],
    ]


def test_a_triplet_stays_a_triplet():
    revision = arrange_song(build_song({"flute": "C5:0.3333 D5 E5 F5:3"}), "violin")

    assert [note.start_tick for note in revision.notes] == [0, 160, 320, 480]


def test_swung_eighths_stay_eighths():
    song = build_song({"flute": "C5:0.667 D5:0.333 E5:0.667 F5:0.333 G5:2"}, is_swing=True)

    assert [note.start_tick for note in arrange_song(song, "violin").notes] == [0, 240, 480, 720, 960]
