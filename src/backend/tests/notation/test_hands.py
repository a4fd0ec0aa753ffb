from tests.support.factories import build_revision
from tests.support.readers import format_spellings, select_notes


def test_a_left_hand_arpeggio_keeps_its_notes_above_middle_c():
    revision = build_revision({"piano": ["B5:2 A5 G5 B5", "G3:0.5 B3 D4 B3 " * 4]})

    assert format_spellings(select_notes(revision, staff=1)) == "B A G B"


def test_a_right_hand_melody_keeps_its_notes_below_middle_c():
    revision = build_revision({"piano": ["E4:1 D4 C4 B3 A3 B3 C4 E4", "A2:2 E2 A2 E2"]})

    assert format_spellings(select_notes(revision, staff=2)) == "A E A E"


def test_a_wide_chord_is_split_so_that_each_hand_reaches_its_notes():
    revision = build_revision({"piano": "C2+C3+G3+C4+E4+G4:4"})

    assert [note.pitch_midi for note in select_notes(revision, staff=2)] == [36, 48]
