import numpy as np

from scorelark.analysis.rhythm.anchoring import find_anchored_beats
from scorelark.analysis.rhythm.features import LEADING_FRAME_COUNT
from scorelark.analysis.rhythm.labels import NORMALIZED_PERIOD_FRAMES

BEATS_FROM_START = LEADING_FRAME_COUNT + NORMALIZED_PERIOD_FRAMES * np.arange(40)
HALF_BEAT = NORMALIZED_PERIOD_FRAMES // 2


def anchor_beats(tracked_frames, off_beat_probability):
    probabilities = np.zeros(tracked_frames[-1] + HALF_BEAT)
    probabilities[tracked_frames] = 1 - off_beat_probability
    probabilities[tracked_frames - HALF_BEAT] = off_beat_probability
    return find_anchored_beats(tracked_frames, np.flatnonzero(probabilities), probabilities)


def test_the_start_of_the_audio_decides_between_ambiguous_eighths():
    frames = anchor_beats(BEATS_FROM_START + HALF_BEAT, off_beat_probability=0.4)

    np.testing.assert_allclose(frames[:40], BEATS_FROM_START, atol=1)


def test_clear_beats_stay_when_the_audio_starts_on_an_off_beat():
    assert anchor_beats(BEATS_FROM_START + HALF_BEAT, off_beat_probability=0.05) is None


def test_a_start_between_the_eighths_decides_nothing():
    assert anchor_beats(BEATS_FROM_START + 7, off_beat_probability=0.4) is None
