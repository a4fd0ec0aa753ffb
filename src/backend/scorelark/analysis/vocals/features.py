"""The input of the vocal network: the movement of the pitch, and a coarse spectrum that shows the consonants."""

import numpy as np
from scipy.ndimage import maximum_filter1d, median_filter, uniform_filter1d
from swift_f0 import PitchResult

from scorelark.analysis.fourier import build_filter_bank, compute_band_magnitudes, normalize_level
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.vocals.contour import CONTOUR_SAMPLE_RATE, FRAME_RATE, HOP_SIZE, convert_hz_to_pitch

BAND_COUNT = 20
FEATURE_COUNT = 2 * BAND_COUNT + 11
FFT_SIZE = 512
CORNER_HZ = 700
BAND_CENTERS_HZ = np.geomspace(180 + CORNER_HZ, 6800 + CORNER_HZ, BAND_COUNT) - CORNER_HZ
FILTER_BANK = build_filter_bank(BAND_CENTERS_HZ, 1.5 * np.gradient(BAND_CENTERS_HZ), FFT_SIZE, CONTOUR_SAMPLE_RATE)
MAGNITUDE_FLOOR = 0.003
PASSAGE_FRAMES = round(12 * FRAME_RATE)
PHRASE_FRAMES = round(2 * FRAME_RATE)
MEDIAN_FRAME_COUNTS = (11, 31)
MAX_LOUDNESS_DROP_DB = 60


def compute_vocal_features(samples: FloatArray, contour: PitchResult) -> FloatArray:
    """Return shape (frame, `FEATURE_COUNT`) for mono `samples` at `CONTOUR_SAMPLE_RATE` and their `contour`."""
    loudness_columns = [
        1 + (contour.loudness_db - maximum_filter1d(contour.loudness_db, size)).clip(-MAX_LOUDNESS_DROP_DB) / 15
        for size in (2 * PASSAGE_FRAMES, PHRASE_FRAMES)
    ]
    weights = contour.confidence * 10 ** (contour.loudness_db / 20) + 1e-6
    columns = [
        *loudness_columns,
        *compute_pitch_features(contour, weights),
        *compute_spectrum_features(samples, weights),
    ]
    return np.column_stack(columns).astype(np.float32)


def compute_pitch_features(contour: PitchResult, weights: FloatArray) -> list[FloatArray]:
    """Return columns that do not depend on the key or the tuning."""
    pitches, confidences = convert_hz_to_pitch(contour.pitch_hz), contour.confidence
    steps = np.diff(pitches, prepend=pitches[0])
    deviations = [pitches - median_filter(pitches, frame_count) for frame_count in MEDIAN_FRAME_COUNTS]
    return [
        2 * confidences - 1,
        np.log(1.01 - confidences) / 2 + 1,
        3 * confidences * np.tanh(steps) * (np.abs(steps) < 4),
        2 * np.tanh(steps / 5),
        confidences * np.log(np.abs(steps).clip(0.01, 2) / 0.1),
        *(2 * confidences * np.tanh(deviation / 2) for deviation in deviations),
        2 * np.tanh(subtract_passage_mean(pitches[:, None], weights) / 12),
    ]


def compute_spectrum_features(samples: FloatArray, weights: FloatArray) -> list[FloatArray]:
    """Return each band's level against the voice's average, its change, and the change of all bands."""
    magnitudes = compute_band_magnitudes(normalize_level(samples), HOP_SIZE, {FFT_SIZE: FILTER_BANK})[..., 0]
    levels = np.log(magnitudes + MAGNITUDE_FLOOR)
    changes = 2 * np.diff(levels, axis=0, prepend=np.log(MAGNITUDE_FLOOR))
    return [subtract_passage_mean(levels / 2, weights), changes, np.abs(changes).mean(axis=1)]


def subtract_passage_mean(values: np.typing.NDArray[np.floating], weights: FloatArray) -> FloatArray:
    totals = uniform_filter1d(values * weights[:, None], PASSAGE_FRAMES, axis=0)
    return np.asarray(values - totals / uniform_filter1d(weights, PASSAGE_FRAMES)[:, None], np.float32)
