import numpy as np
import pytest

from scorelark.audio.samples import SAMPLE_RATE
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.performance import PerformedNote, PerformedPart


def test_a4_sounds_at_440_hz():
    samples = synthesize_parts([PerformedPart("p1", "recorder", (PerformedNote(69, 0, 1),))])

    assert np.abs(np.fft.rfft(samples[:SAMPLE_RATE, 0])).argmax() == pytest.approx(440, abs=3)


def test_the_pedal_sustains_a_released_key():
    part = PerformedPart("p1", "piano", (PerformedNote(48, 0, 0.2),), pedal_intervals_sec=((0.1, 2),))

    assert synthesize_parts([part])[int(1.5 * SAMPLE_RATE) : 2 * SAMPLE_RATE].std() > 0.01


def test_a_rendering_has_no_sound_from_the_previous_one():
    synthesize_parts([PerformedPart("p1", "harp", (PerformedNote(40, 0, 0.1),))])

    samples = synthesize_parts([PerformedPart("p1", "flute", (PerformedNote(72, 1, 0.5),))])

    assert not samples[: SAMPLE_RATE // 2].any()
