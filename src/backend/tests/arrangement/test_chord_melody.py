import pytest

from scorelark.arrangement.fretting_hand import is_playable
from scorelark.domain.fretboard import MAX_FRET_SPAN, compute_fret_span
from scorelark.domain.options import Difficulty
from scorelark.notation.grouping import list_written_chords
from tests.arrangement.songs import arrange_song, build_sung_tune, parse_pitches, select_measure
from tests.support.readers import list_pitches

SETUPS = [
    ("acoustic_guitar", {}),
    ("acoustic_guitar", {"tuning": (62, 57, 55, 50, 45, 38), "capo": 3}),
    ("ukulele", {}),
    ("mandolin", {}),
]


@pytest.mark.parametrize("difficulty", Difficulty)
@pytest.mark.parametrize(("instrument", "setup"), SETUPS)
def test_one_hand_can_hold_every_chord(instrument, setup, difficulty):
    revision = arrange_song(build_sung_tune(), instrument, difficulty, **setup)

    shapes = [tuple(note.string_fret for note in chord) for chord in list_written_chords(revision.notes)]

    assert [shape for shape in shapes if not is_playable(shape) or compute_fret_span(shape) > MAX_FRET_SPAN] == []


@pytest.mark.parametrize("difficulty", Difficulty)
@pytest.mark.parametrize(("instrument", "setup"), SETUPS)
def test_the_melody_is_the_top_of_every_chord(instrument, setup, difficulty):
    song = build_sung_tune()

    chords = list_written_chords(arrange_song(song, instrument, difficulty, **setup).notes)

    assert [chord[-1].pitch_midi % 12 for chord in chords] == [note.pitch_midi % 12 for note in song.parts[0].notes]


@pytest.mark.parametrize("difficulty", Difficulty)
def test_each_measure_starts_with_the_root_in_the_bass(difficulty):
    revision = arrange_song(build_sung_tune(), "acoustic_guitar", difficulty)

    assert [min(list_pitches(select_measure(revision, index))) for index in range(4)] == parse_pitches("C3 G2 A2 G2")


def test_chords_grow_with_the_difficulty():
    revisions = [arrange_song(build_sung_tune(), "acoustic_guitar", difficulty) for difficulty in Difficulty]

    assert [max(map(len, list_written_chords(revision.notes))) for revision in revisions] == [2, 3, 4]
