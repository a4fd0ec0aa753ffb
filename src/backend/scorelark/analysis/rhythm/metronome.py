"""Evidence for beats under the hypothesis of a constant tempo, which carries the pulse through syncopated passages."""

from dataclasses import dataclass

import numpy as np
from scipy import fft
from scipy.ndimage import gaussian_filter1d, minimum_filter1d

from scorelark.analysis.rhythm.labels import NORMALIZED_PERIOD_FRAMES
from scorelark.analysis.rhythm.note_array import RealArray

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
SIGNIFICANT_ONSET_COUNT_RANGE = (32, 64)
"""Fewer onsets fit some constant tempo by chance."""


@dataclass(frozen=True)
class MetronomeFit:
    beat_scores: RealArray
    """For each frame, the log density of beats at the same phase."""
    exactness: float
    """How exactly the onsets keep the tempo, from 0 to 1."""
    adherence: RealArray
    """For each frame, from 0 to 1. It falls where the onsets leave the tempo, as in a ritardando."""


def fit_metronome(beat_probabilities: RealArray, onsets: RealArray) -> MetronomeFit:
    """`onsets` is 1 in each frame that has an onset, and 0 in the others."""
    beat_scores, onset_scores = score_phases(np.array([beat_probabilities, onsets]))
    typical_score = np.median(onset_scores[onsets > 0])
    deficits, counts = gaussian_filter1d([onsets * (typical_score - onset_scores), onsets], DEFICIT_SPREAD_FRAMES)
    adherence = np.interp(deficits / (counts + 1e-9), DEFICIT_RANGE, [1, 0])
    significance = np.interp(np.count_nonzero(np.diff(onsets) > 0), SIGNIFICANT_ONSET_COUNT_RANGE, [0, 1])
    exactness = float(significance * np.interp(typical_score, METRONOMIC_SCORE_RANGE, [0, 1]))
    return MetronomeFit(beat_scores, exactness, minimum_filter1d(adherence, 2 * DEFICIT_SPREAD_FRAMES))


def score_phases(signals: RealArray) -> RealArray:
    """Return each signal's log density at each frame's phase, in the constant tempo that locally fits all signals."""
    padded = np.pad(signals, ((0, 0), (WINDOW_FRAMES, WINDOW_FRAMES)))
    taper = np.hanning(WINDOW_FRAMES)
    pulses, means = np.zeros(padded.shape), np.full(padded.shape, 1e-9)
    for start in range(WINDOW_FRAMES // 2, signals.shape[1] + 3 * WINDOW_FRAMES // 4, WINDOW_FRAMES // 4):
        window = slice(start, start + WINDOW_FRAMES)
        spectra = fft.rfft(padded[:, window] * taper, FFT_SIZE)
        totals = spectra[:, :1].real
        coherences = (abs(spectra[:, CANDIDATE_BINS]) ** 2).sum(axis=2) / (totals**2 + 1e-9)
        bins = CANDIDATE_BINS[coherences.sum(axis=0).argmax()]
        sinusoids = np.exp(2j * np.pi * np.outer(bins, np.arange(WINDOW_FRAMES)) / FFT_SIZE)
        pulses[:, window] += 2 * taper * (spectra[:, bins] @ sinusoids).real
        means[:, window] += taper * totals
    densities = 1 + (pulses / means)[:, WINDOW_FRAMES:-WINDOW_FRAMES]
    return np.asarray(np.log((densities.clip(0) + DENSITY_FLOOR) / (1 + DENSITY_FLOOR)))
