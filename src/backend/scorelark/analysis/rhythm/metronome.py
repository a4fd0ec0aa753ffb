"""Evidence for beats under the hypothesis of a constant tempo, which carries the pulse through syncopated passages."""

import numpy as np
from scipy import fft

from scorelark.analysis.rhythm.labels import NORMALIZED_PERIOD_FRAMES
from scorelark.analysis.rhythm.note_array import RealArray

WINDOW_FRAMES = 96 * NORMALIZED_PERIOD_FRAMES
FFT_SIZE = 1 << 16
HARMONICS = np.arange(1, 9)
MAX_TEMPO_RATIO = 1.12
FUNDAMENTAL_BIN = FFT_SIZE / NORMALIZED_PERIOD_FRAMES
CANDIDATE_BINS = np.arange(round(FUNDAMENTAL_BIN / MAX_TEMPO_RATIO), round(FUNDAMENTAL_BIN * MAX_TEMPO_RATIO))
DENSITY_FLOOR = 0.3


def compute_metronome_scores(beat_probabilities: RealArray) -> RealArray:
    """Return, for each frame, the log density of beats at the same phase of the locally best constant tempo."""
    padded = np.pad(beat_probabilities, WINDOW_FRAMES)
    taper = np.hanning(WINDOW_FRAMES)
    pulses, masses = np.zeros(len(padded)), np.full(len(padded), 1e-9)
    for start in range(WINDOW_FRAMES // 2, len(beat_probabilities) + 3 * WINDOW_FRAMES // 4, WINDOW_FRAMES // 4):
        window = slice(start, start + WINDOW_FRAMES)
        spectrum = fft.rfft(padded[window] * taper, FFT_SIZE)
        harmonic_bins = np.outer(CANDIDATE_BINS, HARMONICS)
        best_bins = harmonic_bins[(abs(spectrum[harmonic_bins]) ** 2).sum(axis=1).argmax()]
        sinusoids = np.exp(2j * np.pi * np.outer(np.arange(WINDOW_FRAMES), best_bins) / FFT_SIZE)
        pulses[window] += 2 * taper * (sinusoids @ spectrum[best_bins]).real
        masses[window] += taper * spectrum[0].real
    densities = 1 + (pulses / masses)[WINDOW_FRAMES:-WINDOW_FRAMES]
    return np.asarray(np.log((densities.clip(0) + DENSITY_FLOOR) / (1 + DENSITY_FLOOR)))
