from pathlib import Path

import numpy as np
import pytest
from scipy import signal

from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.errors import EngineError, EngineErrorCode
from tests.parts.support import build_stereo, build_times_sec, load_excerpt, transcribe_samples
from tests.support.factories import build_performed_part

SAMPLE_COUNT = 6 * SAMPLE_RATE
SPEECH_FILE = Path(__file__).with_name("speech.mp3")
"""Three sentences from FFmpeg's `flite` speech synthesizer."""


def generate_silence():
    return np.zeros((SAMPLE_COUNT, 2), np.float32)


def generate_white_noise():
    return build_stereo(np.random.default_rng(0).normal(0, 0.1, SAMPLE_COUNT))


def generate_rumble():
    return signal.lfilter([0.1], [1, -0.99], generate_white_noise(), axis=0).astype(np.float32)


def generate_motor_hum():
    phases = 2 * np.pi * 100 * build_times_sec(SAMPLE_COUNT / SAMPLE_RATE)
    return generate_rumble() + build_stereo(0.1 * np.sin(phases) + 0.05 * np.sin(2 * phases))


def generate_applause():
    rng = np.random.default_rng(0)
    clap = rng.normal(0, 0.05, 2000) * np.exp(-np.arange(2000) / 250)
    impulses = (rng.random(SAMPLE_COUNT) < 40 / SAMPLE_RATE) * rng.lognormal(0, 0.5, SAMPLE_COUNT)
    return build_stereo(signal.lfilter(*signal.iirpeak(1500, 1, fs=SAMPLE_RATE), signal.oaconvolve(impulses, clap)))


def load_speech():
    return decode_audio(SPEECH_FILE)


def is_music(samples):
    return any(part.notes for part in transcribe_samples(samples).selected_parts)


@pytest.mark.parametrize(
    "get_samples",
    [generate_silence, generate_white_noise, generate_rumble, generate_motor_hum, generate_applause, load_speech],
)
def test_recording_without_music_is_rejected(get_samples):
    with pytest.raises(EngineError) as error:
        transcribe_samples(get_samples())

    assert error.value.code is EngineErrorCode.NO_MUSIC_DETECTED


@pytest.mark.parametrize(
    ("instrument", "line"),
    [
        pytest.param("piano", "C4:1 r:9 E4:1 r:9 G4:1 r:9 C5:1", id="a note every 5 s"),
        pytest.param("acoustic_guitar", "E2:6", id="one held note"),
        pytest.param("organ", "C3+G3+E4:12 F3+A3+F4", id="slow chords"),
        pytest.param("bass_guitar", "E1:0.5*4 G1*4 A1*4", id="low notes"),
        pytest.param("piccolo", "D7:0.25 E7 F#7 G7 A7 G7 F#7 E7 " * 3, id="fast high notes"),
        pytest.param("vocals", "G3:1 A3 B3 D4 C4 B3", id="unaccompanied voice"),
        pytest.param("drums", "C2:1*8", id="kick drum alone"),
    ],
)
def test_sparse_music_is_accepted(instrument, line):
    assert is_music(synthesize_parts([build_performed_part(instrument, line)]))


def test_melody_of_pure_tones_is_accepted():
    tones = [np.sin(2 * np.pi * frequency_hz * build_times_sec(0.75)) for frequency_hz in (262, 330, 392, 523)]

    assert is_music(build_stereo(0.3 * np.concatenate(tones)))


def test_music_at_minus_60_db_is_accepted():
    samples, _ = load_excerpt("greensleeves")

    assert is_music(samples / 1000)


def test_music_after_a_long_spoken_introduction_is_accepted():
    samples, _ = load_excerpt("greensleeves")

    assert is_music(np.concatenate([*[load_speech()] * 3, samples]))
