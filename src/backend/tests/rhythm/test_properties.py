from itertools import pairwise

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.clips.tunes import LEADING_SILENCE_SEC
from scorelark.analysis.rhythm.analysis import analyze_rhythm
from scorelark.domain.chord_symbols import normalize_chord_symbol
from scorelark.domain.instruments import Mode
from scorelark.domain.options import MAX_TEMPO_BPM, MIN_TEMPO_BPM, TranscriptionOptions
from scorelark.domain.performance import PerformedNote, PerformedPart
from tests.rhythm.support import analyze_parts, build_rock_beat, warp_part
from tests.support.factories import build_performed_part

NOTES = st.builds(PerformedNote, st.integers(0, 127), st.floats(0, 20), st.floats(0, 6), st.integers(1, 127))
PARTS = st.builds(
    PerformedPart,
    st.just("p1"),
    st.sampled_from(["piano", "drums", "flute"]),
    st.lists(NOTES, min_size=1, max_size=40).map(lambda notes: tuple(sorted(notes, key=lambda note: note.start_sec))),
)
METERS = st.builds("{}/{}".format, st.integers(1, 16), st.sampled_from([2, 4, 8]))


def assert_is_valid(analysis, parts):
    times_sec, downbeat_indices = analysis.beat_grid.beat_times_sec, analysis.beat_grid.downbeat_indices
    onsets_sec = [note.start_sec for part in parts for note in part.notes]
    assert len(times_sec) >= 2
    assert np.diff(times_sec).min() > 0.05
    assert times_sec[0] - (times_sec[1] - times_sec[0]) / 2 < min(onsets_sec) < times_sec[1] + 0.1
    assert max(onsets_sec) < times_sec[-1]
    assert downbeat_indices
    assert list(downbeat_indices) == sorted(set(downbeat_indices) & set(range(len(times_sec))))
    for chord in analysis.chords:
        assert chord.time_sec in times_sec
        assert chord.symbol == normalize_chord_symbol(chord.symbol)
    for chord, next_chord in pairwise(analysis.chords):
        assert chord.time_sec < next_chord.time_sec
        assert chord.symbol != next_chord.symbol


@settings(max_examples=40)
@given(st.lists(PARTS, min_size=1, max_size=3), st.none() | st.floats(MIN_TEMPO_BPM, MAX_TEMPO_BPM), st.none() | METERS)
def test_any_notes_and_options_give_a_valid_analysis(parts, tempo_bpm, meter):
    assert_is_valid(analyze_parts(*parts, tempo_bpm=tempo_bpm, meter=meter), parts)


@pytest.mark.parametrize(
    ("instrument", "line"),
    [
        pytest.param("piano", "C4:0.1", id="one short note"),
        pytest.param("organ", "C4:120", id="one long note"),
        pytest.param("drums", "C2:1", id="one drum hit"),
        pytest.param("flute", "C5:1 D5 E5 F5 G5", id="three seconds"),
        pytest.param("piano", "C4:1 r:9 " * 120, id="a note every five seconds for ten minutes"),
        pytest.param("piano", "C4:1*16 r:240 G4:1*16", id="two minutes of silence"),
    ],
)
def test_sparse_music_gives_a_valid_analysis(instrument, line):
    part = build_performed_part(instrument, line)

    assert_is_valid(analyze_parts(part), [part])


@pytest.mark.parametrize("first_onset_sec", [-0.03, 0, 0.02, 0.25])
def test_a_loop_from_the_start_of_the_audio_gives_a_valid_analysis(first_onset_sec):
    part = warp_part(build_rock_beat(8), lambda time_sec: time_sec - LEADING_SILENCE_SEC + first_onset_sec)

    assert_is_valid(analyze_parts(part), [part])


def test_parts_without_notes_are_rejected():
    with pytest.raises(ValueError, match="at least 1 note"):
        analyze_rhythm(np.zeros((100, 2), np.float32), [], TranscriptionOptions(Mode.MULTI))
