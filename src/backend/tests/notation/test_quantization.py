from dataclasses import replace

import numpy as np
import pytest

from tests.support.factories import build_performed_part, build_revision, notate_parts
from tests.support.readers import format_lengths, format_onsets


def delay_notes(part, delays_sec):
    notes = [
        replace(note, start_sec=note.start_sec + delay) for note, delay in zip(part.notes, delays_sec, strict=True)
    ]
    return replace(part, notes=tuple(notes))


def add_jitter(part, deviation_sec):
    return delay_notes(part, np.random.default_rng(1).normal(0, deviation_sec, len(part.notes)))


@pytest.mark.parametrize(
    ("line", "expected_onsets"),
    [
        ("C5:1.5 D5:0.5 E5:2", "0 3/2 2"),
        ("C5:0.75 D5:0.25 E5:0.25 F5:0.5 G5:0.25 A5:2", "0 3/4 1 5/4 7/4 2"),
        ("C5:1 D5:0.3333 E5 F5 G5:0.5 A5 B5:1", "0 1 4/3 5/3 2 5/2 3"),
        ("C5:0.5 D5:1 E5 F5 G5:0.5", "0 1/2 3/2 5/2 7/2"),
    ],
)
def test_common_rhythms_are_written_as_played(line, expected_onsets):
    assert format_onsets(build_revision({"flute": line}, tempo_bpm=90).notes) == expected_onsets


def test_uneven_eighths_are_written_as_eighths():
    part = add_jitter(build_performed_part("flute", "C5:0.5 D5 E5 F5 " * 8), 0.03)

    assert [note.start_tick for note in notate_parts(part).notes] == list(range(0, 32 * 240, 240))


def test_a_singer_who_lags_behind_the_beat_is_written_on_it():
    part = delay_notes(build_performed_part("vocals", "C4:1 D4:0.5 E4 F4:2 " * 4), [0.075] * 16)

    assert {note.start_tick % 240 for note in notate_parts(part).notes} == {0}


def test_the_loose_timing_of_a_singer_gives_no_sixteenths():
    part = delay_notes(build_performed_part("vocals", "C4:1 D4 E4 F4 " * 4), [0.09, 0, -0.08, 0.02] * 4)

    assert {note.start_tick % 480 for note in notate_parts(part).notes} == {0}


def test_a_quick_violin_ornament_is_not_written_as_a_double_stop():
    notes = build_revision({"violin": "G4:1 D5:0.14 C5:2.86"}).notes

    assert len({note.start_tick for note in notes}) == 3


def test_identical_bars_of_sixteenth_triplets_are_written_identically():
    part = build_performed_part("piano", "C4:0.166667 E4 G4 C5 G4 E4 " * 12, tempo_bpm=72)

    revision = notate_parts(add_jitter(part, 0.012), tempo_bpm=72, meter="3/4")

    assert [(note.start_tick, note.duration_ticks) for note in revision.notes] == [(80 * i, 80) for i in range(72)]


def test_thirty_seconds_are_written_where_the_onsets_need_them():
    revision = build_revision({"flute": "C5:1 D5:0.125 E5 F5 G5 A5 G5 F5 E5 D5:2"}, tempo_bpm=60)

    assert format_lengths(revision.notes[1:-1]) == " ".join(["1/8"] * 8)


def test_swung_eighths_are_written_straight():
    revision = build_revision({"trumpet": "C5:0.6667 D5:0.3333 E5:0.6667 F5:0.3333 G5:2"}, is_swing=True)

    assert format_onsets(revision.notes) == "0 1/2 1 3/2 2"


def test_a_compound_beat_has_three_eighths():
    revision = build_revision({"flute": "C5:0.6667 D5:0.3333 E5 F5 G5 A5:2"}, tempo_bpm=70, meter="6/8")

    assert format_onsets(revision.notes) == "0 1 3/2 2 5/2 3"


def test_a_strum_is_one_chord():
    part = build_performed_part("acoustic_guitar", "E2+B2+E3+G#3+B3+E4:4")

    revision = notate_parts(delay_notes(part, np.linspace(-0.04, 0.05, 6)))

    assert format_onsets(revision.notes) == "0 0 0 0 0 0"


def test_a_fast_uneven_run_keeps_every_note():
    part = add_jitter(build_performed_part("flute", "C5:0.25 D5 E5 F5 " * 25), 0.02)

    assert len(notate_parts(part).notes) == 100
