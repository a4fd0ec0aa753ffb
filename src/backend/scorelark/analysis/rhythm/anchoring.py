"""Recognition of audio that starts exactly on a barline, as a loop or a stem from a sequencer does.

An unaccompanied syncopated line often leaves open which eighth notes are the beats. If its onsets lie on a metronome
that passes through time 0, the start of the audio decides.
"""

import numpy as np
from scipy import fft
from scipy.ndimage import maximum_filter1d

from scorelark.analysis.rhythm.features import LEADING_FRAME_COUNT
from scorelark.analysis.rhythm.labels import NORMALIZED_PERIOD_FRAMES
from scorelark.analysis.rhythm.metronome import MAX_TEMPO_RATIO
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray

MIN_BEAT_COUNT = 16
LATEST_FIRST_ONSET_FRAME = LEADING_FRAME_COUNT + 9 * NORMALIZED_PERIOD_FRAMES
"""After a longer silence, some period would fit by chance."""
OVERSAMPLING_FACTOR = 16
MIN_COHERENCE = 0.85
MIN_PROBABILITY_RATIO = 0.25
TOLERANCE_FRAMES = 2


def find_anchored_beats(
    frames: IndexArray, onset_frames: IndexArray, beat_probabilities: RealArray
) -> IndexArray | None:
    """Return the beats from time 0 on, or None unless the tracked `frames` are on a constant grid of eighths from 0."""
    frame_count = len(beat_probabilities)
    played_frames = frames[(frames >= max(LEADING_FRAME_COUNT, onset_frames[0])) & (frames <= onset_frames[-1])]
    if len(played_frames) < MIN_BEAT_COUNT or onset_frames[0] > LATEST_FIRST_ONSET_FRAME:
        return None
    fft_size = fft.next_fast_len(OVERSAMPLING_FACTOR * frame_count, real=True)
    # The real part is the mean cosine of the beats' phases, which is 1 only if all are multiples of the period.
    coherences = fft.rfft(np.bincount(played_frames - LEADING_FRAME_COUNT), fft_size).real / len(played_frames)
    eighth_bin = 2 * fft_size / NORMALIZED_PERIOD_FRAMES
    bins = np.arange(round(eighth_bin / MAX_TEMPO_RATIO), round(eighth_bin * MAX_TEMPO_RATIO))
    if coherences[bins].max() < MIN_COHERENCE:
        return None
    period = 2 * fft_size / bins[coherences[bins].argmax()]
    anchored_frames: IndexArray = np.arange(LEADING_FRAME_COUNT, frame_count + period, period).round().astype(int)
    if np.cos(2 * np.pi * (played_frames - LEADING_FRAME_COUNT) / period).mean() > MIN_COHERENCE:
        # The tracked beats already have this phase, and they also follow a final ritardando.
        return np.append(
            anchored_frames[anchored_frames < played_frames[0] - period / 2], frames[frames >= played_frames[0]]
        )
    onset_probabilities = np.bincount(onset_frames, beat_probabilities[onset_frames], frame_count)
    probabilities = maximum_filter1d(onset_probabilities, 2 * TOLERANCE_FRAMES + 1)
    anchored_total = probabilities[anchored_frames[anchored_frames < frame_count]].sum()
    return anchored_frames if anchored_total > MIN_PROBABILITY_RATIO * probabilities[played_frames].sum() else None
