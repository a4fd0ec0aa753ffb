import pytest

from scorelark.domain.pitch import Key
from scorelark.domain.revision import KeyChange
from tests.exporters.builders import build_exact_revision, export_music_xml, parse_notes


def list_accidentals(line, fifths=0):
    root = export_music_xml(build_exact_revision({"vibraphone": line}, fifths=fifths))
    return [note.findtext("accidental") for note in root.iterfind(".//note[pitch]")]


def list_clefs(notes_by_instrument, staff_number=1):
    clefs = export_music_xml(build_exact_revision(notes_by_instrument)).iterfind(f".//clef[@number='{staff_number}']")
    return ["".join(child.text for child in clef) for clef in clefs]


def test_an_accidental_lasts_until_it_is_cancelled():
    assert list_accidentals("F#4 F#4 F4 F4") == ["sharp", None, "natural", None]


def test_the_key_signature_replaces_accidentals():
    assert list_accidentals("F#4 C5 F4", fifths=1) == [None, None, "natural"]


def test_the_next_measure_has_one_courtesy_accidental():
    assert list_accidentals("F#4:4 | F4:2 F4 | F4") == ["sharp", "natural", None, None]


def test_an_accidental_is_restated_after_a_tie_over_the_barline():
    assert list_accidentals("r:3 F#4:2 F#4:1") == ["sharp", None, "sharp"]


def test_two_alterations_of_one_line_in_a_chord_both_have_a_sign():
    assert list_accidentals("F4+F#4 F#4") == ["natural", "sharp", "sharp"]


@pytest.mark.parametrize(
    ("instrument", "sounding", "expected_written", "expected_fifths"),
    [
        ("clarinet", "C4", "D4", "2"),
        ("french_horn", "C4", "G4", "1"),
        ("alto_saxophone", "C4", "A4", "3"),
        ("tenor_saxophone", "C4", "D5", "2"),
        ("baritone_saxophone", "C3", "A4", "3"),
        ("double_bass", "C2", "C3", "0"),
        ("piccolo", "C6", "C5", "0"),
    ],
)
def test_a_transposing_instrument_is_written_in_its_key(instrument, sounding, expected_written, expected_fifths):
    root = export_music_xml(build_exact_revision({instrument: sounding}))

    assert root.findtext(".//step") + root.findtext(".//octave") == expected_written
    assert root.findtext(".//fifths") == expected_fifths


def test_a_transposed_key_with_too_many_sharps_is_written_with_flats():
    root = export_music_xml(build_exact_revision({"alto_saxophone": "B3"}, fifths=5))

    assert [root.findtext(f".//{tag}") for tag in ("fifths", "step", "alter")] == ["-4", "A", "-1"]


def test_chord_symbols_move_with_a_transposing_instrument():
    root = export_music_xml(build_exact_revision({"alto_saxophone": "C4"}, chords={0: "Eb7/G"}))

    assert [root.findtext(f".//{tag}") for tag in ("root-step", "root-alter", "bass-step")] == ["C", None, "E"]


def test_a_key_change_reaches_each_part_in_its_own_key_and_not_the_drums():
    key_changes = (KeyChange(0, Key(0)), KeyChange(1920, Key(-3)))
    revision = build_exact_revision({"flute": "C5:8", "trumpet": "C5:8", "drums": "C2"}, key_changes=key_changes)

    parts = export_music_xml(revision).iterfind("part")

    assert [part.xpath(".//fifths/text()") for part in parts] == [["0", "-3"], ["2", "-1"], ["0"]]


def test_a_high_cello_phrase_changes_clef_and_changes_back():
    assert list_clefs({"cello": "C2:1 G2 C3 G2 | E4 F4 G4 A4 | G4 A4 G4 C4 | C2 G2 C3 G2"}) == ["F4", "C4", "F4"]


def test_one_high_note_changes_no_clef():
    assert list_clefs({"cello": "C3:1*4 | C3 E3 A4 E3 | C3*4"}) == ["F4"]


def test_a_high_left_hand_starts_in_the_treble_clef():
    assert list_clefs({"piano": parse_notes("F4:1 A4 C5 A4", staff=2)}, staff_number=2) == ["G2"]


@pytest.mark.parametrize(("line", "expected"), [("C3 E3 G3 C4", ["G2-1"]), ("A3 C4 E4 C5", ["G2"])])
def test_a_singer_reads_the_treble_clef_of_their_octave(line, expected):
    assert list_clefs({"vocals": line}) == expected


def test_an_octave_line_stops_at_a_long_rest():
    root = export_music_xml(build_exact_revision({"piano": "C7:2 E7 r:4 C7:2 E7"}))

    assert root.xpath(".//octave-shift/@type") == ["down", "stop", "down", "stop"]


def test_an_octave_line_covers_only_the_high_passage():
    root = export_music_xml(build_exact_revision({"piano": "C5:1 C7 E7 C5"}))

    elements = root.xpath(".//octave-shift | .//note[pitch]")

    assert [element.get("type") or element.get("id") for element in elements] == [
        "n1",
        "down",
        "n2",
        "n3",
        "stop",
        "n4",
    ]


@pytest.mark.parametrize(
    ("key_name", "expected"),
    [
        ("C2", ("F", "4", None, "down")),
        ("D2", ("C", "5", None, "up")),
        ("F#2", ("G", "5", "x", "up")),
        ("D#3", ("F", "5", "x", "up")),
        ("C#3", ("A", "5", "x", "up")),
    ],
)
def test_a_drum_has_its_customary_position_notehead_and_stem(key_name, expected):
    note = export_music_xml(build_exact_revision({"drums": key_name})).find(".//note[unpitched]")

    assert (
        tuple(note.findtext(f".//{tag}") for tag in ("display-step", "display-octave", "notehead", "stem")) == expected
    )
