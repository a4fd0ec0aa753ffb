"""Evidence for beats under the hypothesis of a constant tempo, which carries the pulse through syncopated passages."""

import numpy as np
from scipy import fft
from scipy.ndimage import gaussian_filter1d, minimum_filter1d

from scorelark.analysis.rhythm.labels import NORMALIZED_PERIOD_FRAMES
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray

WINDOW_FRAMES = 96 * NORMALIZED_PERIOD_FRAMES
FFT_SIZE = 1 << 16
HARMONICS = np.arange(1, 9)
MAX_TEMPO_RATIO = 1.12
NOMINAL_BIN = FFT_SIZE / NORMALIZED_PERIOD_FRAMES
FUNDAMENTAL_BINS = np.arange(round(NOMINAL_BIN / MAX_TEMPO_RATIO), round(NOMINAL_BIN * MAX_TEMPO_RATIO))
CANDIDATE_BINS = np.outer(FUNDAMENTAL_BINS, HARMONICS)
DENSITY_FLOOR = 0.3
DEFICIT_SPREAD_FRAMES = 2 * NORMALIZED_PERIOD_FRAMES
DEFICIT_RANGE = (0.5, 1.0)
METRONOMIC_SCORE_RANGE = (0.5, 0.8)
"""Onsets that fit a constant tempo this well are steady, whatever the network's timing class."""


def compute_metronome_scores(
    beat_probabilities: RealArray, steadiness: RealArray, onset_frames: IndexArray
) -> RealArray:
    """Return a score for a beat in each frame. It fades where the onsets leave the pulse, as in a ritardando."""
    onsets = np.bincount(onset_frames, minlength=len(beat_probabilities)).astype(float)
    onset_scores = score_phases(onsets)
    typical_score = np.median(onset_scores[onset_frames])
    deficits = onsets * (typical_score - onset_scores)
    local_deficits, local_counts = gaussian_filter1d([deficits, onsets], DEFICIT_SPREAD_FRAMES)
    fades = np.interp(local_deficits / (local_counts + 1e-9), DEFICIT_RANGE, [1, 0])
    weights = np.maximum(steadiness, np.interp(typical_score, METRONOMIC_SCORE_RANGE, [0, 1]))
    return np.asarray(weights * minimum_filter1d(fades, 2 * DEFICIT_SPREAD_FRAMES) * score_phases(beat_probabilities))


def score_phases(strengths: RealArray) -> RealArray:
    """Return, for each frame, the log density of `strengths` at the same phase of the locally best constant tempo."""
    padded = np.pad(strengths, WINDOW_FRAMES)
    taper = np.hanning(WINDOW_FRAMES)
    pulses, means = np.zeros(len(padded)), np.full(len(padded), 1e-9)
    for start in range(WINDOW_FRAMES // 2, len(strengths) + 3 * WINDOW_FRAMES // 4, WINDOW_FRAMES // 4):
        window = slice(start, start + WINDOW_FRAMES)
        spectrum = fft.rfft(padded[window] * taper, FFT_SIZE)
        bins = CANDIDATE_BINS[(abs(spectrum[CANDIDATE_BINS]) ** 2).sum(axis=1).argmax()]
        sinusoids = np.exp(2j * np.pi * np.outer(np.arange(WINDOW_FRAMES), bins) / FFT_SIZE)
        pulses[window] += 2 * taper * (sinusoids @ spectrum[bins]).real
        means[window] += taper * spectrum[0].real
    densities = 1 + (pulses / means)[WINDOW_FRAMES:-WINDOW_FRAMES]
    return np.asarray(np.log((densities.clip(0) + DENSITY_FLOOR) / (1 + DENSITY_FLOOR)))
