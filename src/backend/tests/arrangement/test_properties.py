"""Invariants of the arrangement of any performance."""

from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from scorelark.arrangement.arranger import arrange_performance
from scorelark.arrangement.lead_sheet import build_lead_sheet
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.options import Difficulty, TranscriptionOptions
from tests.arrangement.songs import build_band_song
from tests.support.strategies import INSTRUMENT_CODES, draw_performance

PITCHED_PERFORMANCES = draw_performance().filter(lambda song: any(part.instrument != "drums" for part in song.parts))


def assert_one_part_in_range(performance, code, difficulty):
    (part,) = arrange_performance(
        performance, TranscriptionOptions(Mode.ARRANGEMENT, (code,), difficulty=difficulty)
    ).parts
    lowest_pitch, highest_pitch = INSTRUMENTS[code].pitch_range

    assert part.instrument == code
    assert part.notes
    assert [note for note in part.notes if not lowest_pitch <= note.pitch_midi <= highest_pitch] == []


@pytest.mark.parametrize("code", INSTRUMENTS)
def test_every_instrument_gets_an_arrangement_in_its_range(code):
    for difficulty in Difficulty:
        assert_one_part_in_range(build_band_song(), code, difficulty)


@given(PITCHED_PERFORMANCES, INSTRUMENT_CODES, st.sampled_from(Difficulty))
def test_any_performance_can_be_arranged(performance, code, difficulty):
    assert_one_part_in_range(performance, code, difficulty)


@given(PITCHED_PERFORMANCES)
def test_the_melody_of_a_lead_sheet_never_overlaps(performance):
    notes = build_lead_sheet(performance, TranscriptionOptions(Mode.LEAD_SHEET)).parts[0].notes

    assert all(note.end_sec <= following.start_sec + 1e-9 for note, following in pairwise(notes))
