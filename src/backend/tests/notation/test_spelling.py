import pytest

from scorelark.domain.pitch import Key
from scorelark.domain.revision import KeyChange
from tests.support.factories import build_revision
from tests.support.readers import format_spellings

C_MAJOR_SCALE = "C4:1 D4 E4 F4 G4 A4 B4 C5 "
D_FLAT_MAJOR_SCALE = "Db4:1 Eb4 F4 Gb4 Ab4 Bb4 C5 Db5 "


@pytest.mark.parametrize(
    ("key", "line", "expected_spellings"),
    [
        (Key(4), "E5:1 F#5 G#5 D#5", "E F# G# D#"),
        (Key(-4), "Ab5:1 Bb5 Db5 Eb5", "Ab Bb Db Eb"),
        (Key(-1, "minor"), "A4:1 C#5 E5 Bb4", "A C# E Bb"),
        (Key(3, "minor"), "F#5:1 F5 G#5", "F# E# G#"),
        (Key(), "G5:1 G#5 A5 A#5 B5", "G G# A A# B"),
        (Key(), "A5:1 Ab5 G5 E5 Eb5 D5 Db5 C5", "A Ab G E Eb D Db C"),
    ],
)
def test_spelling_follows_the_key_and_the_direction_of_the_line(key, line, expected_spellings):
    assert format_spellings(build_revision({"flute": line}, key=key).notes) == expected_spellings


@pytest.mark.parametrize(("symbol", "expected_spelling"), [("E7", "G#"), ("Fm", "Ab")])
def test_a_chord_tone_is_spelled_as_in_its_chord(symbol, expected_spelling):
    assert build_revision({"flute": "G#5:4"}, chords={0: symbol}).notes[0].spelling == expected_spelling


def test_a_chord_root_that_is_foreign_to_the_key_is_respelled():
    revision = build_revision({"flute": "Eb5:4"}, key=Key(-3), chords={0: "G#maj7/D#"})

    assert revision.chords[0].symbol == "Abmaj7/Eb"


def test_a_diminished_chord_on_a_raised_degree_keeps_its_sharp():
    assert build_revision({"flute": "C5:4"}, key=Key(-3, "minor"), chords={0: "F#dim7"}).chords[0].symbol == "F#dim7"


def test_a_lasting_modulation_changes_the_key_signature():
    revision = build_revision({"violin": C_MAJOR_SCALE * 6 + D_FLAT_MAJOR_SCALE * 4})

    assert revision.key_changes == (KeyChange(0, Key()), KeyChange(12 * 1920, Key(-5)))


def test_a_passing_modulation_keeps_the_key_signature():
    revision = build_revision({"violin": C_MAJOR_SCALE * 2 + D_FLAT_MAJOR_SCALE + C_MAJOR_SCALE * 2})

    assert revision.key_changes == (KeyChange(0, Key()),)


def test_the_name_of_a_diminished_seventh_chord_does_not_respell_a_leading_note():
    revision = build_revision({"flute": "B4:2 F5"}, key=Key(-3), chords={0: "Fdim7"})

    assert revision.notes[0].spelling == "B"
