import pytest

from tests.rhythm.support import analyze_parts
from tests.support.factories import build_performed_part

WALKING_BASS = "C2:1 E2 G2 A2 | F2 A2 C3 A2 | G2 B2 D3 B2 | C3 G2 E2 D2 " * 3


def analyze_over_bass(beat_line):
    melody = build_performed_part("trumpet", f"{beat_line} " * 48)
    return analyze_parts(melody, build_performed_part("double_bass", WALKING_BASS), tempo_bpm=120, meter="4/4")


@pytest.mark.parametrize("beat_line", ["E5:0.667 G5:0.333", "E5:0.61 G5:0.39"], ids=["triplet feel", "light"])
def test_long_short_eighths_are_swing(beat_line):
    assert analyze_over_bass(beat_line).beat_grid.is_swing


@pytest.mark.parametrize(
    "beat_line",
    ["E5:0.5 G5", "E5:0.75 G5:0.25", "E5:0.333 G5 C5:0.334", "E5:0.25 G5 C5 G5", "E5:1"],
    ids=["eighths", "dotted", "triplets", "sixteenths", "quarters"],
)
def test_other_divisions_of_the_beat_are_not_swing(beat_line):
    assert not analyze_over_bass(beat_line).beat_grid.is_swing


def test_a_jazz_ride_pattern_is_swing_in_common_time():
    drums = build_performed_part("drums", "D#3:1 D#3+G#2:0.667 D#3:0.333 " * 24, tempo_bpm=140)

    beat_grid = analyze_parts(drums, build_performed_part("double_bass", WALKING_BASS, tempo_bpm=140)).beat_grid

    assert (str(beat_grid.time_signature), beat_grid.is_swing) == ("4/4", True)


def test_compound_meter_is_never_swing():
    melody = build_performed_part("flute", "E5:0.667 G5:0.333 " * 48)

    assert not analyze_parts(melody, tempo_bpm=120, meter="12/8").beat_grid.is_swing
