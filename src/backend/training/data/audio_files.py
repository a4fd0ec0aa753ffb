"""Decoding, measurement and storage of source audio."""

import math
from pathlib import Path
from typing import BinaryIO

import numpy as np
import soundfile
import soxr

from scorelark.analysis.inference import FloatArray
from training.data.bank import FULL_SCALE, RENDER_SAMPLE_RATE, Sample, Span, append_array

MAX_SAMPLE_SEC = 3.5
FADE_OUT_SEC = 0.05
ENVELOPE_HOP_SIZE = 160
LOUDNESS_FRAME_COUNT = 20
LEADING_SILENCE_RATIO = 0.01
ATTACK_FRAME_COUNT = 80
ATTACK_RATIO = 0.3
DECAYED_RATIO = 0.01
LOOP_FRACTIONS = (0.25, 0.75)
LOOP_SEARCH_SIZE = 800


def read_audio_file(audio_file: Path, max_duration_sec: float = math.inf) -> FloatArray:
    with soundfile.SoundFile(audio_file) as file:
        samples = file.read(int(min(file.frames, max_duration_sec * file.samplerate)), "float32", always_2d=True)
        return np.asarray(soxr.resample(samples.mean(axis=1), file.samplerate, RENDER_SAMPLE_RATE))


def store_audio(output: BinaryIO, audio: FloatArray) -> Span:
    return append_array(output, (audio * (FULL_SCALE / np.abs(audio).max())).round().astype(np.int16))


def store_sample(output: BinaryIO, audio: FloatArray, pitch: float, dynamic: float) -> Sample:
    """Trim, measure and store one note or drum hit."""
    audio = trim_sample(audio)
    powers = np.square(audio).reshape(-1, ENVELOPE_HOP_SIZE).mean(axis=1)
    loudness = np.sqrt(np.convolve(powers, np.ones(LOUDNESS_FRAME_COUNT)).max() / LOUDNESS_FRAME_COUNT)
    attack_frame = np.argmax(powers >= ATTACK_RATIO**2 * powers[:ATTACK_FRAME_COUNT].max())
    last_audible_frame = np.flatnonzero(powers >= (DECAYED_RATIO * loudness) ** 2)[-1]
    loop_start, loop_stop = (find_waveform_peak(audio, int(fraction * len(audio))) for fraction in LOOP_FRACTIONS)
    return Sample(
        span=store_audio(output, audio),
        pitch=pitch,
        dynamic=dynamic,
        gain=float(np.abs(audio).max() / loudness),
        attack_sec=float(attack_frame * ENVELOPE_HOP_SIZE / RENDER_SAMPLE_RATE),
        audible_sec=float(last_audible_frame * ENVELOPE_HOP_SIZE / RENDER_SAMPLE_RATE),
        loop=(loop_start, loop_stop),
    )


def trim_sample(audio: FloatArray) -> FloatArray:
    """Remove leading silence, fade out the end, and pad to at least `LOUDNESS_FRAME_COUNT` whole envelope frames."""
    start = np.argmax(np.abs(audio) >= LEADING_SILENCE_RATIO * np.abs(audio).max())
    audio = audio[start:][: int(MAX_SAMPLE_SEC * RENDER_SAMPLE_RATE)].copy()
    fade_size = min(int(FADE_OUT_SEC * RENDER_SAMPLE_RATE), len(audio) // 4)
    audio[len(audio) - fade_size :] *= np.linspace(1, 0, fade_size)
    padding = max(-len(audio) % ENVELOPE_HOP_SIZE, LOUDNESS_FRAME_COUNT * ENVELOPE_HOP_SIZE - len(audio))
    return np.pad(audio, (0, padding))


def find_waveform_peak(audio: FloatArray, start: int) -> int:
    """Return an index just after `start` at which playback can reverse without a corner in the waveform."""
    return start + int(np.abs(audio[start : start + LOOP_SEARCH_SIZE]).argmax())
