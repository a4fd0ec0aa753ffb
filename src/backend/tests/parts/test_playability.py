from hypothesis import given
from hypothesis import strategies as st

from scorelark.analysis.parts.building import build_playable_part
from scorelark.analysis.parts.classes import INSTRUMENT_CODES
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.note_table import build_note_table
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.performance import PerformedNote
from tests.parts.support import count_max_polyphony

NOTE_LISTS = st.lists(
    st.builds(PerformedNote, st.integers(21, 108), st.floats(0, 4), st.floats(0.05, 3), st.just(80), st.floats(0.1, 1)),
    min_size=1,
    max_size=30,
)


def make_playable(instrument, *notes, tuning=()):
    return build_playable_part(instrument, build_note_table(notes), 1, PlayerConstraints(tuning=tuning)).notes


@given(st.sampled_from(INSTRUMENT_CODES), NOTE_LISTS)
def test_any_notes_become_playable(instrument, notes):
    lowest, highest = PlayerConstraints().get_pitch_range(instrument)

    playable_notes = make_playable(instrument, *notes)

    assert all(lowest <= note.pitch_midi <= highest and note.duration_sec > 0 for note in playable_notes)
    assert count_max_polyphony(playable_notes) <= INSTRUMENTS[instrument].max_polyphony


def test_violin_keeps_a_double_stop():
    notes = make_playable("violin", PerformedNote(62, 0, 1), PerformedNote(69, 0, 1))

    assert count_max_polyphony(notes) == 2


def test_violin_note_ends_where_the_next_legato_note_starts():
    first, second = make_playable("violin", PerformedNote(62, 0, 1.1), PerformedNote(64, 1, 1))

    assert first.end_sec == second.start_sec


def test_flute_keeps_the_most_confident_note_of_a_chord():
    notes = make_playable("flute", PerformedNote(72, 0, 1, confidence=0.5), PerformedNote(76, 0, 1, confidence=0.9))

    assert [note.pitch_midi for note in notes] == [76]


def test_guitar_keeps_the_low_string_of_drop_d():
    [note] = make_playable("acoustic_guitar", PerformedNote(38, 0, 1))

    assert note.pitch_midi == 38


def test_guitar_keeps_the_low_string_of_a_chosen_seven_string_tuning():
    [note] = make_playable("electric_guitar", PerformedNote(35, 0, 1), tuning=(64, 59, 55, 50, 45, 40, 35))

    assert note.pitch_midi == 35
