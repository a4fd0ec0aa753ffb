import numpy as np
import pytest

from tests.rhythm.support import COMMON_TIME_LINES, analyze_parts, build_rock_beat, measure_tempo_bpm
from tests.support.factories import build_performed_part


@pytest.mark.parametrize("tempo_bpm", [30, 60, 120, 240])
def test_a_given_tempo_selects_the_metrical_level(tempo_bpm):
    beat_grid = analyze_parts(build_rock_beat(12, tempo_bpm=120), tempo_bpm=tempo_bpm).beat_grid

    assert measure_tempo_bpm(beat_grid) == pytest.approx(tempo_bpm, rel=0.02)


def test_an_approximate_tempo_is_refined_to_the_played_tempo():
    beat_grid = analyze_parts(build_rock_beat(12, tempo_bpm=104), tempo_bpm=100).beat_grid

    assert measure_tempo_bpm(beat_grid) == pytest.approx(104, abs=1)


def test_a_given_tempo_that_the_music_does_not_have_is_obeyed():
    part = build_performed_part("piano", "C3+G3+E4:1*48", tempo_bpm=120)

    assert measure_tempo_bpm(analyze_parts(part, tempo_bpm=97).beat_grid) == pytest.approx(97, abs=1)


@pytest.mark.parametrize("meter", ["2/4", "3/4", "5/4", "6/4", "2/2", "3/8", "6/8", "7/8", "15/8", "1/4", "16/4"])
def test_a_given_meter_sets_the_length_of_every_measure(meter):
    beat_grid = analyze_parts(build_performed_part("piano", *COMMON_TIME_LINES), meter=meter).beat_grid

    assert str(beat_grid.time_signature) == meter
    assert set(np.diff(beat_grid.downbeat_indices)) == {beat_grid.time_signature.beat_count}


def test_a_given_five_four_finds_the_downbeats_after_a_pickup():
    line = "G4:1 " + "C2:1 E3+G3*4 F2:1 F3+A3*4 G2:1 D3+B3*4 A2:1 E3+C4*4 " * 2

    beat_grid = analyze_parts(build_performed_part("piano", line), meter="5/4").beat_grid

    assert beat_grid.downbeat_indices[:8] == tuple(range(1, 41, 5))


def test_a_given_seven_eight_has_eighth_note_beats():
    line = "C2:1 E3 G3 E3 G3 E3 G3 F2 F3 A3 F3 A3 F3 A3 G2 D3 B3 D3 B3 D3 B3 " * 4

    beat_grid = analyze_parts(build_performed_part("piano", line, tempo_bpm=230), meter="7/8").beat_grid

    assert measure_tempo_bpm(beat_grid) == pytest.approx(230, rel=0.02)
    assert beat_grid.downbeat_indices[:12] == tuple(range(0, 84, 7))
