import numpy as np
import pytest

from scorelark.analysis.harmony.chords import find_stable_path
from tests.rhythm.support import WALTZ_LINES, analyze_parts, build_rock_beat
from tests.support.factories import build_performed_part

VOICINGS = {
    "C": "C3+G3+C4+E4",
    "F": "F2+A3+C4+F4",
    "G": "G2+G3+B3+D4",
    "Am": "A2+A3+C4+E4",
    "Dm": "D3+A3+D4+F4",
    "Dm7": "D3+A3+C4+F4",
    "G7": "G2+F3+B3+D4",
    "E7": "E2+G#3+B3+D4",
    "Cmaj7": "C3+G3+B3+E4",
    "Gsus4": "G2+G3+C4+D4",
    "Csus2": "C3+G3+C4+D4",
    "Bdim": "B2+B3+D4+F4",
    "Bm7b5": "B2+A3+D4+F4",
    "C#dim7": "C#3+G3+Bb3+E4",
    "G/B": "B2+G3+D4+G4",
    "C/E": "E2+G3+C4+G4",
    "N.C.": "r",
}


def build_comping(symbols):
    return build_performed_part("piano", " ".join(f"{VOICINGS[symbol]}:1*4" for symbol in symbols), tempo_bpm=100)


def list_symbols_by_beat(analysis):
    return {analysis.beat_grid.beat_times_sec.index(chord.time_sec): chord.symbol for chord in analysis.chords}


@pytest.mark.parametrize(
    "progression",
    [
        "C Am F G C F G C",
        "Cmaj7 Dm7 G7 Cmaj7 Bm7b5 E7 Am G7 C",
        "C F Gsus4 G Csus2 F Gsus4 G C",
        "C C#dim7 Dm G C F Bdim C",
        "C G/B Am F C/E F G C",
    ],
    ids=["triads", "sevenths", "suspended", "diminished", "slash bass"],
)
def test_each_measure_gets_the_chord_that_is_played(progression):
    symbols = progression.split()

    analysis = analyze_parts(build_comping(symbols))

    assert list_symbols_by_beat(analysis) == {4 * index: symbol for index, symbol in enumerate(symbols)}


def test_a_chord_that_continues_is_written_once():
    analysis = analyze_parts(build_comping(["C", "C", "C", "C", "F", "G", "C", "C"]))

    assert list_symbols_by_beat(analysis) == {0: "C", 16: "F", 20: "G", 24: "C"}


def test_a_drum_break_has_no_chord():
    comping = build_comping(["C", "F", "G", "C", "N.C.", "N.C.", "G", "C"])

    assert list_symbols_by_beat(analyze_parts(comping, build_rock_beat(8, tempo_bpm=100)))[16] == "N.C."


def test_drums_alone_have_no_chords():
    assert analyze_parts(build_rock_beat(8)).chords == ()


def test_passing_notes_change_no_chord():
    scales = "C5:0.5 D5 E5 F5 G5 F5 E5 D5 | C5 D5 F5 G5 A5 G5 F5 E5 | D5 C5 B4 C5 D5 E5 D5 B4 | C5 D5 E5 D5 C5:2 "
    melody = build_performed_part("flute", 2 * scales, tempo_bpm=100)

    analysis = analyze_parts(melody, build_comping(["C", "F", "G", "C"] * 2))

    assert [chord.symbol for chord in analysis.chords] == ["C", "F", "G", "C", "F", "G", "C"]


def test_an_alternating_bass_is_no_slash_chord():
    line = "C3:1 E3+G3+C4 G2 E3+G3+C4 | F2 F3+A3+C4 C2 F3+A3+C4 | G2 D3+G3+B3 D2 D3+G3+B3 | C3 E3+G3+C4 G2 E3+G3+C4 "

    analysis = analyze_parts(build_performed_part("piano", 2 * line))

    assert {chord.symbol for chord in analysis.chords} == {"C", "F", "G"}


def test_an_unaccompanied_pickup_has_no_chord():
    melody, accompaniment = WALTZ_LINES

    analysis = analyze_parts(build_performed_part("piano", f"D4:1 {melody}", f"r:1 {accompaniment}"))

    assert min(list_symbols_by_beat(analysis)) == 1


def test_a_change_needs_more_evidence_than_its_penalty():
    scores = np.array([[3.0, 0], [0, 1], [3, 0], [0, 3], [0, 3]])

    assert find_stable_path(scores, change_penalties=np.ones(5)).tolist() == [0, 0, 0, 1, 1]
