from dataclasses import replace

import numpy as np
import pytest

from tests.rhythm.support import (
    COMMON_TIME_LINES,
    WALTZ_LINES,
    analyze_parts,
    build_rock_beat,
    list_steady_beats,
    warp_part,
)
from tests.support.factories import build_performed_part


def assert_starts_with_beats(beat_grid, expected_times_sec, tolerance_sec=0.03):
    actual_times_sec = beat_grid.beat_times_sec[: len(expected_times_sec)]
    np.testing.assert_allclose(actual_times_sec, expected_times_sec, atol=tolerance_sec)


@pytest.mark.parametrize("tempo_bpm", [72, 101, 132, 160])
def test_a_drum_beat_gives_its_quarter_notes(tempo_bpm):
    beat_grid = analyze_parts(build_rock_beat(12, tempo_bpm)).beat_grid

    assert_starts_with_beats(beat_grid, list_steady_beats(48, tempo_bpm))


@pytest.mark.parametrize("tempo_bpm", [80, 100])
def test_repeated_chords_are_on_the_beats(tempo_bpm):
    line = "C3+G3+C4+E4:1*16 F2+A3+C4+F4*4 G2+G3+B3+D4*4 C3+G3+C4+E4*8"

    beat_grid = analyze_parts(build_performed_part("piano", line, tempo_bpm=tempo_bpm)).beat_grid

    assert_starts_with_beats(beat_grid, list_steady_beats(32, tempo_bpm))


def test_beats_follow_rubato():
    def sway_time(time_sec):
        return time_sec + 0.22 * np.sin(2 * np.pi * time_sec / 6)

    part = warp_part(build_performed_part("piano", *WALTZ_LINES), sway_time)

    assert_starts_with_beats(analyze_parts(part).beat_grid, sway_time(list_steady_beats(22, 120)))


def test_a_final_ritardando_inserts_no_beat():
    def slow_down(time_sec):
        return time_sec + 0.09 * np.maximum(time_sec - 13.5, 0) ** 2

    part = warp_part(build_performed_part("piano", *COMMON_TIME_LINES, tempo_bpm=100), slow_down)

    assert_starts_with_beats(analyze_parts(part).beat_grid, slow_down(list_steady_beats(29, 100)), tolerance_sec=0.04)


def test_beats_follow_a_sudden_change_of_tempo():
    def speed_up(time_sec):
        return time_sec - 0.25 * np.maximum(time_sec - 29.2, 0)

    part = warp_part(build_rock_beat(24, tempo_bpm=100), speed_up)

    assert_starts_with_beats(analyze_parts(part).beat_grid, speed_up(list_steady_beats(96, 100)), tolerance_sec=0.04)


def test_a_half_time_passage_keeps_the_metrical_level():
    regular, half_time = "C2:1 D2 C2:0.5 C2 D2:1 " * 8, "C2:2 D2 " * 8
    part = build_performed_part("drums", regular + half_time + regular, "F#2:0.5*64 F#2:1*32 F#2:0.5*64")

    assert_starts_with_beats(analyze_parts(part).beat_grid, list_steady_beats(96, 120))


def test_the_pulse_continues_through_two_silent_measures():
    groove = "C2:1 D2 C2:0.5 C2 D2:1 " * 6
    part = build_performed_part("drums", f"{groove} r:8 {groove}", "F#2:0.5*48 r:8 F#2:0.5*48")

    assert_starts_with_beats(analyze_parts(part).beat_grid, list_steady_beats(56, 120))


def test_syncopated_strumming_keeps_the_beats_on_the_pulse():
    chords = ["G2+D3+G3+B3+G4", "D3+A3+D4+F#4", "E2+B2+E3+G3+B3", "C3+E3+G3+C4+E4"] * 3
    line = " ".join(f"{chord}:1 {chord}:0.5 {chord}:1 {chord}:0.5*3" for chord in chords)

    beat_grid = analyze_parts(build_performed_part("acoustic_guitar", line, tempo_bpm=116)).beat_grid

    assert_starts_with_beats(beat_grid, list_steady_beats(48, 116))


@pytest.mark.parametrize(
    ("bass_line", "options"), [("C2:18*4", {}), ("", {"tempo_bpm": 70, "meter": "3/4"})], ids=["bass", "given meter"]
)
def test_identical_measures_of_sixteenth_triplets_get_identical_beats(bass_line, options):
    line = "C3:1 E3 G3 C4 G3 E3 F3 A3 C4 F4 C4 A3 G3 B3 D4 G4 D4 B3 " * 4

    beat_grid = analyze_parts(build_performed_part("piano", line, bass_line, tempo_bpm=6 * 70), **options).beat_grid

    assert_starts_with_beats(beat_grid, list_steady_beats(12, 70))
    assert beat_grid.downbeat_indices[:4] == (0, 3, 6, 9)


def test_leading_silence_only_delays_the_beats():
    part = build_performed_part("piano", *COMMON_TIME_LINES, tempo_bpm=100)
    delayed_part = replace(part, notes=tuple(replace(note, start_sec=note.start_sec + 20) for note in part.notes))

    beat_grid = analyze_parts(delayed_part).beat_grid

    assert_starts_with_beats(beat_grid, 20 + list_steady_beats(29, 100))
    assert beat_grid.downbeat_indices[0] == 0
