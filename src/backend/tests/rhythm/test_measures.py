import numpy as np
import pytest

from dev.clips.tunes import load_tunes
from scorelark.analysis.rhythm.labels import MEASURE_POSITIONS
from scorelark.analysis.rhythm.measures import find_indices_in_measure
from scorelark.analysis.rhythm.tracking import TrackedBeats
from scorelark.domain.meter import TimeSignature
from tests.rhythm.support import COMMON_TIME_LINES, JIG_LINES, WALTZ_LINES, analyze_parts, measure_tempo_bpm
from tests.support.factories import build_performed_part


def decode_common_time(indices_in_measure):
    """Decode network outputs that give each of `indices_in_measure` a probability of about 0.9."""
    classes = [MEASURE_POSITIONS.index((TimeSignature(4, 4), index)) for index in indices_in_measure]
    probabilities = 0.9 * np.eye(len(MEASURE_POSITIONS))[classes] + 0.1 / len(MEASURE_POSITIONS)
    downbeat_probabilities = np.where(np.equal(indices_in_measure, 0), 0.9, 0.03)
    times_sec = np.arange(len(classes)) / 2
    beats = TrackedBeats(times_sec, probabilities, downbeat_probabilities, is_steady=True, anchor_distance_beats=None)
    return find_indices_in_measure(
        beats, probabilities, chord_probabilities=np.ones((len(classes), 1)), beat_count=4
    ).tolist()


@pytest.mark.parametrize(
    ("name", "meter", "pickup_beat_count", "key"),
    [
        ("ode_to_joy", "4/4", 0, "C major"),
        ("greensleeves", "3/4", 1, "A minor"),
        ("when_the_saints", "4/4", 0, "G major"),
        ("amazing_grace", "3/4", 1, "F major"),
    ],
)
def test_a_seed_tune_gets_its_tempo_meter_pickup_and_key(name, meter, pickup_beat_count, key):
    tune = load_tunes()[name]

    analysis = analyze_parts(*tune.parts)

    assert measure_tempo_bpm(analysis.beat_grid) == pytest.approx(tune.tempo_bpm, abs=1)
    assert str(analysis.beat_grid.time_signature) == meter
    assert analysis.beat_grid.downbeat_indices[0] == pickup_beat_count
    assert str(analysis.key) == key


def test_six_eight_has_two_dotted_quarter_beats_in_a_measure():
    beat_grid = analyze_parts(build_performed_part("piano", *JIG_LINES, tempo_bpm=3 * 72)).beat_grid

    assert str(beat_grid.time_signature) == "6/8"
    assert measure_tempo_bpm(beat_grid) == pytest.approx(72, abs=1)
    assert beat_grid.downbeat_indices[:8] == tuple(range(0, 16, 2))


@pytest.mark.parametrize("lines", [COMMON_TIME_LINES, WALTZ_LINES], ids=["4/4", "3/4"])
def test_a_pickup_precedes_the_first_downbeat(lines):
    melody, accompaniment = lines

    beat_grid = analyze_parts(build_performed_part("piano", f"G4:1 {melody}", f"r:1 {accompaniment}")).beat_grid

    assert beat_grid.downbeat_indices[0] == 1


def test_a_lasting_shift_of_the_barlines_gives_one_short_measure():
    indices_in_measure = [0, 1, 2, 3] * 8 + [0, 1] + [0, 1, 2, 3] * 8

    assert decode_common_time(indices_in_measure) == indices_in_measure


def test_one_measure_with_displaced_accents_moves_no_barline():
    assert decode_common_time([0, 1, 2, 3] * 4 + [2, 3, 0, 1] + [0, 1, 2, 3] * 4) == [0, 1, 2, 3] * 9
