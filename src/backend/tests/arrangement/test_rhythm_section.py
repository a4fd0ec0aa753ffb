from scorelark.arrangement.arranger import DERIVED_PART_ID
from scorelark.arrangement.groove import CLOSED_HI_HAT, KICK, SNARE
from scorelark.domain.options import Difficulty
from tests.arrangement.songs import (
    ROCK_BEAT,
    arrange_song,
    build_band_song,
    build_song,
    build_sung_tune,
    parse_pitches,
    select_measure,
)
from tests.support.readers import list_pitches

TOM_FILL = "C2+F#2:0.5 F#2 D2+F#2 F#2 D3 D3 B2 G2 "


def list_hit_offsets(revision, key, measure_index=1):
    measure_ticks = revision.meter_changes[0].time_signature.measure_ticks
    return [
        note.start_tick % measure_ticks for note in select_measure(revision, measure_index) if note.pitch_midi == key
    ]


def test_a_bass_plays_the_bass_line_of_the_song_under_its_part_id():
    song = build_band_song()

    revision = arrange_song(song, "double_bass")

    assert (revision.parts[0].id, list_pitches(revision.notes)) == ("p2", list_pitches(song.parts[1].notes))


def test_an_easy_bass_line_has_no_off_beats():
    revision = arrange_song(build_band_song(), "bass_guitar", Difficulty.EASY)

    assert {note.start_tick % 480 for note in revision.notes} == {0}


def test_an_easy_bass_line_keeps_an_off_beat_note_between_rests():
    song = build_song({"bass_guitar": "C2:1 r:1.5 G2:0.25 r:1.25 " * 4})

    assert list_pitches(arrange_song(song, "bass_guitar", Difficulty.EASY).notes) == parse_pitches("C2 G2") * 4


def test_a_song_without_a_bass_gets_the_roots_of_its_chords():
    revision = arrange_song(build_sung_tune(), "bass_guitar", Difficulty.EASY)

    assert list_pitches(revision.notes) == parse_pitches("C2 G1 A1 G1 C2 G1 F1 G1 C2")


def test_a_derived_part_stands_for_no_part_of_the_song():
    assert {arrange_song(build_sung_tune(), code).parts[0].id for code in ("bass_guitar", "drums")} == {DERIVED_PART_ID}


def test_a_full_bass_line_in_swing_walks_to_the_next_root():
    revision = arrange_song(build_sung_tune(is_swing=True), "double_bass", Difficulty.FULL)

    assert list_pitches(select_measure(revision, 1)) == parse_pitches("G1 B1 D2 B1")


def test_a_missed_hit_and_a_stray_hit_do_not_disturb_the_groove():
    flawed_measure = "C2+F#2:0.5 r D2+F#2 F#2 C2+F#2 C2+F#2 D2+F#2 D2+F#2 "

    revision = arrange_song(build_song({"drums": ROCK_BEAT + flawed_measure + ROCK_BEAT * 3}), "drums")

    assert list_hit_offsets(revision, CLOSED_HI_HAT) == list(range(0, 1920, 240))
    assert list_hit_offsets(revision, SNARE) == [480, 1440]


def test_a_fill_is_kept_at_medium_and_replaced_by_the_groove_at_easy():
    song = build_song({"drums": ROCK_BEAT * 3 + TOM_FILL + ROCK_BEAT * 2})

    easy, medium = (arrange_song(song, "drums", difficulty) for difficulty in (Difficulty.EASY, Difficulty.MEDIUM))

    assert set(list_pitches(medium.notes)) - set(list_pitches(easy.notes)) == set(parse_pitches("D3 B2 G2"))


def test_a_song_without_drums_gets_a_backbeat():
    revision = arrange_song(build_sung_tune(), "drums", Difficulty.EASY)

    assert (list_hit_offsets(revision, KICK), list_hit_offsets(revision, SNARE)) == ([0, 960], [480, 1440])


def test_a_waltz_without_drums_gets_the_snare_on_two_and_three():
    revision = arrange_song(build_song({"vocals": "C4:3*4"}, meter="3/4"), "drums")

    assert (list_hit_offsets(revision, KICK), list_hit_offsets(revision, SNARE)) == ([0], [480, 960])
