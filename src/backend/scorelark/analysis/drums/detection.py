"""The hits of a drum kit in a recording."""

import numpy as np

from scorelark.analysis.fourier import normalize_level
from scorelark.analysis.inference import run_in_windows
from scorelark.analysis.onsets import find_onset_peaks
from scorelark.analysis.spectrogram import FRAME_RATE, SPECTROGRAM_SAMPLE_RATE, compute_log_magnitudes
from scorelark.audio.samples import StereoSamples, downmix_to_mono
from scorelark.domain.performance import PerformedNote

CLASS_PITCHES = (36, 38, 42, 47, 49)
WINDOW_FRAMES = 1024
MARGIN_FRAMES = 32
MIN_CONFIDENCE = 0.4
PEAK_RADIUS_FRAMES = 2
HIT_DURATION_SEC = 0.1
MIN_KIT_CONFIDENCE = 0.8
MIN_KIT_HIT_COUNT = 8


def detect_drums(samples: StereoSamples) -> tuple[PerformedNote, ...]:
    """Return the hits sorted by start, or none if too few of them are confident."""
    features = compute_log_magnitudes(normalize_level(downmix_to_mono(samples, SPECTROGRAM_SAMPLE_RATE)))
    features = np.pad(features, ((MARGIN_FRAMES, 0), (0, 0), (0, 0)))
    [probabilities] = run_in_windows("drums", features, WINDOW_FRAMES, MARGIN_FRAMES)
    peaks = find_onset_peaks(probabilities[MARGIN_FRAMES:], FRAME_RATE, MIN_CONFIDENCE, PEAK_RADIUS_FRAMES)
    if np.sum(peaks.confidences >= MIN_KIT_CONFIDENCE) < MIN_KIT_HIT_COUNT:
        return ()
    return tuple(
        PerformedNote(
            CLASS_PITCHES[peaks.columns[index]],
            float(peaks.times_sec[index]),
            HIT_DURATION_SEC,
            confidence=float(peaks.confidences[index]),
        )
        for index in np.argsort(peaks.times_sec)
    )
