import pytest

from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.notation.notating import notate_performance
from tests.support.factories import build_performance, build_performed_part, build_revision
from tests.support.readers import list_string_frets

DROP_D_TUNING = (64, 59, 55, 50, 45, 38)


@pytest.mark.parametrize(
    ("chord", "expected_frets"),
    [
        ("C3+E3+G3+C4+E4", [3, 2, 0, 1, 0]),
        ("D3+A3+D4+F#4", [0, 2, 3, 2]),
        ("F2+C3+F3+A3+C4+F4", [1, 3, 3, 2, 1, 1]),
        ("Bb2+F3+Bb3", [1, 3, 3]),
    ],
)
def test_common_chords_get_their_usual_shapes(chord, expected_frets):
    revision = build_revision({"acoustic_guitar": f"{chord}:4"})

    assert [fret for _, fret in list_string_frets(revision.notes)] == expected_frets


def test_a_pentatonic_run_stays_in_one_position():
    revision = build_revision({"electric_guitar": "C5:0.5 A4 G4 E4 D4 C4 A3 C4 D4 E4 G4 A4"})

    assert {fret for _, fret in list_string_frets(revision.notes)} == {5, 7, 8}


def test_the_notes_of_a_ringing_arpeggio_get_a_string_each():
    revision = build_revision({"acoustic_guitar": ["A3:4", "r:1 B3:3", "r:2 E4:2"]})

    assert len({string for string, _ in list_string_frets(revision.notes)}) == 3


def test_a_melody_stays_within_reach_of_a_held_bass_note():
    revision = build_revision({"acoustic_guitar": ["G2:2", "r:1 G4 B4 D5"]})

    assert list_string_frets(revision.notes)[:2] == [(6, 3), (1, 3)]


def test_a_melody_over_its_own_bass_is_in_the_open_position():
    revision = build_revision({"acoustic_guitar": "A2+C4:2 D4:1 G2+D4:2 B3:1 E2+G3:1.5 A3:0.5 B3:1"})

    assert max(fret for _, fret in list_string_frets(revision.notes)) == 3


def test_of_two_notes_that_need_the_same_string_one_stays():
    assert len(build_revision({"acoustic_guitar": "E2+F2:4"}).notes) == 1


def test_repeated_low_d_selects_drop_d_tuning():
    revision = build_revision({"electric_guitar": "D2:1 D2 F2 D2 G2 D2"})

    assert revision.parts[0].tuning == DROP_D_TUNING


def test_a_guitar_tuning_and_capo_leave_the_bass_of_a_band_alone():
    parts = build_performed_part("electric_guitar", "G3:4"), build_performed_part("bass_guitar", "G1:4")

    revision = notate_performance(
        build_performance(*parts), TranscriptionOptions(Mode.ROCK, tuning=DROP_D_TUNING, capo=2)
    )

    assert [(part.tuning, part.capo) for part in revision.parts] == [(DROP_D_TUNING, 2), ((43, 38, 33, 28), 0)]
