"""The pitch contour of one voice, from swift-f0."""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from swift_f0 import PitchResult, SwiftF0

from scorelark.analysis.fourier import normalize_level
from scorelark.analysis.inference import FloatArray, map_windows
from scorelark.analysis.spectrogram import A4_PITCH
from scorelark.analysis.tuning import A4_HZ
from scorelark.audio.samples import compute_power

CONTOUR_SAMPLE_RATE = 16_000
HOP_SIZE = 256
FRAME_RATE = CONTOUR_SAMPLE_RATE / HOP_SIZE
MIN_VOICE_HZ, MAX_VOICE_HZ = 65, 1250
INPUT_DEVIATION = 0.1
WINDOW_FRAMES = 320
MARGIN_FRAMES = 11
"""The receptive field of swift-f0 on each side."""
SILENT_POWER_RATIO = 1e-3
SILENT_LOUDNESS_DB = -80


@cache
def load_detector() -> SwiftF0:
    return SwiftF0(threads=1, spin=False)


def track_pitch(samples: FloatArray) -> PitchResult:
    """Track mono `samples` at `CONTOUR_SAMPLE_RATE`, skipping the windows in which the voice rests."""
    samples = normalize_level(samples) * np.float32(INPUT_DEVIATION)

    def track_window(frames: slice) -> list[FloatArray]:
        window = samples[frames.start * HOP_SIZE : frames.stop * HOP_SIZE]
        if compute_power(window) < SILENT_POWER_RATIO * INPUT_DEVIATION**2:
            return [np.full(frames.stop - frames.start, value, np.float32) for value in (A4_HZ, 0, SILENT_LOUDNESS_DB)]
        result = load_detector().detect(window, CONTOUR_SAMPLE_RATE, MIN_VOICE_HZ, MAX_VOICE_HZ)
        return [result.pitch_hz, result.confidence, result.loudness_db]

    frame_count = len(samples) // HOP_SIZE
    pitch_hz, confidence, loudness_db = map_windows(track_window, frame_count, WINDOW_FRAMES, MARGIN_FRAMES)
    return PitchResult(np.arange(frame_count) / FRAME_RATE, pitch_hz, confidence, loudness_db)


def convert_hz_to_pitch(frequencies_hz: NDArray[np.floating] | float) -> NDArray[np.floating]:
    return np.asarray(A4_PITCH + 12 * np.log2(frequencies_hz / A4_HZ))


def convert_pitch_to_hz(pitches: NDArray[np.floating]) -> NDArray[np.floating]:
    return A4_HZ * np.exp2((pitches - A4_PITCH) / 12)


def find_frames(start_sec: float, end_sec: float) -> slice:
    return slice(round(start_sec * FRAME_RATE), round(end_sec * FRAME_RATE))
