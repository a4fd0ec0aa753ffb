"""The first pass of the beat network: the plausible tempi, each as a slowly varying curve."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter1d, maximum_filter1d, shift

from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.activations import compute_beat_activations, find_onset_frames
from scorelark.analysis.rhythm.features import FRAME_RATE
from scorelark.analysis.rhythm.note_array import NoteArray, RealArray
from scorelark.domain.meter import TimeSignature
from scorelark.domain.viterbi import find_cheapest_path

NORMALIZED_PERIOD_SEC = labels.NORMALIZED_PERIOD_FRAMES / FRAME_RATE
LOG_PERIODS = np.log(labels.PERIODS_SEC)
BINS_PER_OCTAVE = round(np.log(2) / (LOG_PERIODS[1] - LOG_PERIODS[0]))

MAX_PROPOSAL_COUNT = 4
MIN_PROPOSAL_RATIO = 0.08
SMOOTHING_BINS = 0.8

STEPS_PER_BLOCK = 25
BLOCK_SEC = STEPS_PER_BLOCK * labels.FRAMES_PER_STEP / FRAME_RATE
MAX_BIN_DEVIATION = 5
"""The tempo stays within a factor of 1.5 of the main tempo, so a piece keeps one metrical level."""
DEVIATION_PENALTY_PER_BIN = 0.35
OTHER_LEVEL_WEIGHT = 0.5
PROBABILITY_FLOOR = 0.01
TEMPO_CHANGE_PENALTY, PENALTY_PER_BIN = 3, 1
REFINEMENT_RADIUS_BINS = 2
MAX_ADDITIVE_EIGHTH_SEC = 0.43


@dataclass(frozen=True)
class TempoNormalization:
    """A piecewise linear map after which a beat lasts about `NORMALIZED_PERIOD_SEC`."""

    performed_times_sec: RealArray
    normalized_times_sec: RealArray

    @property
    def time_scale(self) -> float:
        return float(self.normalized_times_sec[-1] / self.performed_times_sec[-1])


def build_normalization(block_periods_sec: RealArray) -> TempoNormalization:
    normalized_times_sec = np.append(0, np.cumsum(BLOCK_SEC * NORMALIZED_PERIOD_SEC / block_periods_sec))
    return TempoNormalization(BLOCK_SEC * np.arange(len(normalized_times_sec)), normalized_times_sec)


@dataclass(frozen=True)
class TempoProposal:
    block_periods_sec: RealArray
    """The beat period in each `BLOCK_SEC`. The last one applies to the end."""
    probability: float = 1


def propose_tempi(notes: NoteArray, time_signature: TimeSignature | None) -> list[TempoProposal]:
    """Return the most probable tempi of notes in seconds."""
    probabilities = compute_period_probabilities(notes, time_signature)
    probabilities = gaussian_filter1d(probabilities, SMOOTHING_BINS, axis=1, mode="constant")
    totals = probabilities.sum(axis=0) / probabilities.sum()
    is_peak = (totals == maximum_filter1d(totals, 3)) & (totals >= MIN_PROPOSAL_RATIO * totals.max())
    main_bins = sorted(np.flatnonzero(is_peak).tolist(), key=lambda index: -totals[index])[:MAX_PROPOSAL_COUNT]
    return [TempoProposal(follow_tempo(probabilities, main_bin), totals[main_bin]) for main_bin in main_bins]


def follow_tempo(probabilities: RealArray, main_bin: int) -> RealArray:
    """Return each block's period near that of `main_bin`, from `probabilities` of shape (block, period)."""
    # A passage that sounds like half or double time is evidence for the same tempo.
    other_levels = sum(shift(probabilities, (0, octaves * BINS_PER_OCTAVE), order=0) for octaves in (-1, 1))
    scores = np.log(probabilities + OTHER_LEVEL_WEIGHT * other_levels + PROBABILITY_FLOOR)
    bins = np.arange(len(LOG_PERIODS))
    scores[:, abs(bins - main_bin) > MAX_BIN_DEVIATION] = -np.inf
    scores -= DEVIATION_PENALTY_PER_BIN * abs(bins - main_bin)
    distances = abs(bins - bins[:, None])
    path = np.array(find_cheapest_path(-scores, TEMPO_CHANGE_PENALTY * (distances > 0) + PENALTY_PER_BIN * distances))
    periods_sec = np.zeros(len(path))
    for period_bin in np.unique(path):
        weights = probabilities[path == period_bin].sum(axis=0) + 1e-9
        weights[abs(bins - period_bin) > REFINEMENT_RADIUS_BINS] = 0
        periods_sec[path == period_bin] = np.exp(np.average(LOG_PERIODS, weights=weights**2))
    return periods_sec


def compute_period_probabilities(notes: NoteArray, time_signature: TimeSignature | None) -> RealArray:
    """Return shape (block, period), given the meter if it is known. Blocks without onsets are zero."""
    joint_probabilities = compute_beat_activations(notes, time_scale=None).tempo
    if time_signature is None:
        probabilities = joint_probabilities.sum(axis=1)
    else:
        probabilities = select_meter(joint_probabilities, time_signature)
    has_onset = np.zeros(len(probabilities))
    has_onset[find_onset_frames(notes) // labels.FRAMES_PER_STEP] = 1
    weights = maximum_filter1d(has_onset, STEPS_PER_BLOCK) / (probabilities.sum(axis=1) + 1e-20) / STEPS_PER_BLOCK
    return np.add.reduceat(probabilities * weights[:, None], np.arange(0, len(weights), STEPS_PER_BLOCK))


def select_meter(joint_probabilities: RealArray, time_signature: TimeSignature) -> RealArray:
    """Reduce shape (step, meter, period) to (step, period). In 5/8 or 7/8, a slow pulse is that of two eighths."""
    meter_index = labels.find_meter_index(time_signature)
    probabilities = joint_probabilities[:, meter_index].copy()
    if meter_index == labels.OTHER_METER_INDEX and time_signature.denominator == 8 and not time_signature.is_compound:
        for slow_bin in np.flatnonzero(labels.PERIODS_SEC > MAX_ADDITIVE_EIGHTH_SEC)[::-1]:
            probabilities[:, slow_bin - BINS_PER_OCTAVE] += probabilities[:, slow_bin]
            probabilities[:, slow_bin] = 0
    return probabilities
