import pytest

from scorelark.arrangement.lead_sheet import build_lead_sheet
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from tests.arrangement.songs import ROCK_BEAT, build_band_song, build_song, parse_pitches
from tests.support.readers import list_pitches


def build_sheet(performance, *instruments):
    return build_lead_sheet(performance, TranscriptionOptions(Mode.LEAD_SHEET, instruments))


def list_melody_pitches(lines_by_instrument, *instruments):
    return list_pitches(build_sheet(build_song(lines_by_instrument), *instruments).parts[0].notes)


def test_a_lead_sheet_is_the_sung_part_with_the_chords():
    song = build_band_song()

    sheet = build_sheet(song)

    assert (sheet.parts, sheet.chords) == (song.parts[:1], song.chords)


def test_a_lead_sheet_for_piano_is_the_concert_melody():
    assert build_sheet(build_band_song(), "piano") == build_sheet(build_band_song())


def test_the_singer_has_the_melody_under_a_higher_instrument():
    assert list_melody_pitches({"violin": "G5:1 A5 B5 C6", "vocals": "C3:1 D3 E3 F3"}) == parse_pitches("C3 D3 E3 F3")


def test_the_highest_line_of_an_ensemble_has_the_melody():
    lines = {"cello": "C3:1 D3 E3 F3", "violin": "E5:1 F5 G5 A5", "viola": "G4:1 A4 B4 C5"}

    assert list_melody_pitches(lines) == parse_pitches("E5 F5 G5 A5")


def test_a_solo_fills_a_long_break_in_the_register_of_the_singer():
    lines = {"vocals": "C4:2 D4 r:12 E4:4", "flute": "G5:4 | E5:1 F5 E5 D5 C5 D5 E5 F5 E5:4 | G5:4"}

    assert list_melody_pitches(lines) == parse_pitches("C4 D4 E4 F4 E4 D4 C4 D4 E4 F4 E4 E4")


def test_a_fill_between_two_sung_phrases_is_left_out():
    lines = {"vocals": "C4:2 D4 r:4 E4:4", "flute": "r:4 E5:1 F5 E5 D5"}

    assert list_melody_pitches(lines) == parse_pitches("C4 D4 E4")


def test_strumming_in_a_long_break_is_not_a_melody():
    lines = {"vocals": "C4:2 D4 r:12 E4:4", "acoustic_guitar": "C3+E3+G3+C4:1*20"}

    assert list_melody_pitches(lines) == parse_pitches("C4 D4 E4")


def test_the_accompaniment_under_a_piano_melody_is_left_out():
    lines = {"piano": ["E5:2 D5:1 C5 | G5:3 r:1 | F5:2 E5", "C3:0.5 G3 E4 G3 " * 6]}

    assert list_melody_pitches(lines) == parse_pitches("E5 D5 C5 G5 F5 E5")


def test_a_descending_piano_scale_is_kept_whole():
    scale = "C6 B5 A5 G5 F5 E5 D5 C5 B4 A4 G4 F4 E4 D4 C4"

    assert list_melody_pitches({"piano": f"r:0.25 {scale}"}) == parse_pitches(scale)


def test_a_sung_note_far_from_its_neighbours_returns_to_their_octave():
    assert list_melody_pitches({"vocals": "C3:1 D3 E3 G4 F3 E3"}) == parse_pitches("C3 D3 E3 G3 F3 E3")


def test_a_scoop_into_a_sung_note_is_part_of_that_note():
    assert list_melody_pitches({"vocals": "C4:1 Eb4:0.25 E4:1.75 G4:1"}) == parse_pitches("C4 E4 G4")


def test_a_sung_chromatic_run_keeps_its_notes():
    assert list_melody_pitches({"vocals": "C4:0.5 C#4 D4 D#4 E4:2"}) == parse_pitches("C4 C#4 D4 D#4 E4")


def test_a_chosen_instrument_gets_the_whole_melody_in_its_own_octave():
    assert list_melody_pitches({"vocals": "C3:1 E3 r G3 C4"}, "flute") == parse_pitches("C5 E5 G5 C6")


def test_drums_alone_have_no_melody():
    with pytest.raises(EngineError) as error:
        build_sheet(build_song({"drums": ROCK_BEAT}))

    assert error.value.code is EngineErrorCode.NO_MUSIC_DETECTED
