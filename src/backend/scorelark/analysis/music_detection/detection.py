"""Classification of a whole recording as music or not."""

from collections import deque
from collections.abc import Sequence
from statistics import fmean

import numpy as np
from scipy.special import expit

from scorelark.analysis.inference import FloatArray, run_network
from scorelark.analysis.music_detection.features import EPSILON, compute_window_features
from scorelark.analysis.spectrogram import BINS_PER_SEMITONE, FRAME_RATE, LOWEST_PITCH, Spectrogram, expand_magnitudes
from scorelark.domain.performance import PerformedNote

NETWORK_NAME = "music_detection"
WINDOW_SEC = 6
WINDOW_FRAMES = round(WINDOW_SEC * FRAME_RATE)
PASSAGE_WINDOW_COUNT = 4
"""A long speech has single windows that sound like music, but not this many in a row."""
MAX_WINDOW_LOGIT = 10
MIN_WINDOW_LOGIT = -4
CLEAR_PASSAGE_LOGIT = 5
SILENT_LEVEL_DROP = 1.0
"""In log magnitude, about 26 dB."""
MUSIC_PRIOR_LOGIT = 2.0
"""Most recordings that users send are music, but only half of the training examples are."""
MIN_TRANSCRIBED_FRACTION = 0.4
UNTRANSCRIBED_PENALTY = 8.0
"""A machine may have a pitch and a pulse, but the note and drum networks find little in it."""
RELEASE_SEC = 0.1
BACKGROUND_QUANTILE = 0.1
MIN_NOTE_RISE = 0.2
"""In log magnitude, about 5 dB."""


def predict_music_probability(
    spectrogram: Spectrogram, notes: Sequence[PerformedNote], drum_hits: Sequence[PerformedNote]
) -> float:
    """Return the probability that the most musical passage is music. The first clear passage ends the search."""
    log_magnitudes = spectrogram.log_magnitudes
    levels = log_magnitudes.max(axis=(1, 2))
    windows = split_windows(levels)
    events = [*remove_hum_notes(log_magnitudes, notes), *drum_hits]
    passage_logits: deque[float] = deque(maxlen=min(PASSAGE_WINDOW_COUNT, len(windows)))
    best_logit: float = MIN_WINDOW_LOGIT
    for window, transcribed_fraction in zip(
        windows, measure_transcribed_fractions(levels, events, windows), strict=True
    ):
        passage_logits.append(predict_window_logit(log_magnitudes[window], transcribed_fraction))
        if len(passage_logits) == passage_logits.maxlen:
            best_logit = max(best_logit, fmean(passage_logits))
        if best_logit >= CLEAR_PASSAGE_LOGIT:
            break
    return float(expit(best_logit))


def predict_window_logit(log_magnitudes: FloatArray, transcribed_fraction: float) -> float:
    [logits] = run_network(NETWORK_NAME, features=compute_window_features(log_magnitudes)[None])
    penalty = UNTRANSCRIBED_PENALTY * max(0, 1 - transcribed_fraction / MIN_TRANSCRIBED_FRACTION)
    return float(np.clip(logits[0] + MUSIC_PRIOR_LOGIT - penalty, MIN_WINDOW_LOGIT, MAX_WINDOW_LOGIT))


def split_windows(levels: FloatArray) -> list[slice]:
    """Cover the frames with windows that overlap by about half, and leave out the silent ones."""
    last_start = max(0, len(levels) - WINDOW_FRAMES)
    starts = np.linspace(0, last_start, 1 + int(np.ceil(2 * last_start / WINDOW_FRAMES))).astype(int)
    windows = [slice(start, start + WINDOW_FRAMES) for start in starts]
    min_level = levels.max() - SILENT_LEVEL_DROP
    return [window for window in windows if levels[window].max() >= min_level]


def remove_hum_notes(log_magnitudes: FloatArray, notes: Sequence[PerformedNote]) -> list[PerformedNote]:
    """Leave out the notes whose pitch is about as loud throughout the recording."""
    pitch_levels = log_magnitudes[:, 1::BINS_PER_SEMITONE, -1]
    rises = pitch_levels - np.quantile(pitch_levels, BACKGROUND_QUANTILE, axis=0)
    return [note for note in notes if rises[find_frames(note), note.pitch_midi - LOWEST_PITCH].mean() >= MIN_NOTE_RISE]


def find_frames(note: PerformedNote) -> slice:
    return slice(int(note.start_sec * FRAME_RATE), int((note.end_sec + RELEASE_SEC) * FRAME_RATE))


def measure_transcribed_fractions(
    levels: FloatArray, notes: Sequence[PerformedNote], windows: Sequence[slice]
) -> FloatArray:
    """Return the fraction of each window's sound that coincides with a note."""
    is_transcribed = np.zeros(len(levels), bool)
    for note in notes:
        is_transcribed[find_frames(note)] = True
    weights = expand_magnitudes(levels) + EPSILON
    return np.array([np.average(is_transcribed[window], weights=weights[window]) for window in windows], np.float32)
