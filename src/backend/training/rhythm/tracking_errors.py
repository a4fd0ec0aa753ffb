"""Beat grids as a tracker proposes them: mostly right, but also off the beat or at another metrical level."""

import numpy as np

from scorelark.analysis.rhythm.labels import METERS, OTHER_METER_INDEX
from scorelark.analysis.rhythm.note_array import RealArray, map_times
from scorelark.analysis.rhythm.tracking import track_beats
from training.rhythm.piece import BeatArray
from training.rhythm.sampling import choose_option, choose_weighted
from training.rhythm.simulation import Simulation

WRONG_PERIOD_PROBABILITY = 0.33
OFF_BEAT_PROBABILITY = 0.12
SIMPLE_RATIO_WEIGHTS = {2: 3, 1 / 2: 3, 3 / 2: 1, 3 / 4: 0.8, 4 / 3: 0.2, 2 / 3: 0.3, 1 / 4: 0.5}
COMPOUND_RATIO_WEIGHTS = {2: 2, 1 / 3: 4, 2 / 3: 3, 1 / 2: 0.7, 4 / 3: 1}
TRIPLE_METER_RATIO_WEIGHTS = {3.0: 5}
TYPICAL_PERIOD_SEC, PERIOD_LOG_DEVIATION = 0.68, 0.55


def has_compound_beats(beats: BeatArray) -> bool:
    return bool(beats["meter"][0] != OTHER_METER_INDEX and METERS[beats["meter"][0]].is_compound)


def choose_period_ratio(rng: np.random.Generator, beats: BeatArray) -> float:
    """Return the tracked period in true beats. A wrong one tends to give a plausible tempo."""
    if rng.random() > WRONG_PERIOD_PROBABILITY:
        return 1
    weights = COMPOUND_RATIO_WEIGHTS if has_compound_beats(beats) else SIMPLE_RATIO_WEIGHTS
    if beats["index_in_measure"].max() == 2:
        weights = weights | TRIPLE_METER_RATIO_WEIGHTS
    deviations = np.log(np.array(list(weights)) * beats["period_sec"][0] / TYPICAL_PERIOD_SEC) / PERIOD_LOG_DEVIATION
    return choose_weighted(rng, dict(zip(weights, list(weights.values()) * np.exp(-(deviations**2) / 2), strict=True)))


def simulate_tracked_positions(rng: np.random.Generator, beats: BeatArray, period_ratio: float) -> RealArray:
    """Return the position of each tracked beat in true beats, on sixteenth notes."""
    is_compound = has_compound_beats(beats)
    off_beats = (1 / 3, 2 / 3) if is_compound else (1 / 2, 1 / 2, 1 / 2, 1 / 4, 3 / 4, 2 / 3)
    first_position = -choose_option(rng, off_beats) * period_ratio * (rng.random() < OFF_BEAT_PROBABILITY)
    periods = np.full(int(len(beats) / period_ratio), float(period_ratio))
    # A tracker at a wrong tempo often slips, to reach the next accent.
    slip_probability = choose_option(rng, (0, 0, 0, 0, 0, 0.02) if period_ratio == 1 else (0, 0, 0.1, 0.3))
    is_slip = rng.random(len(periods)) < slip_probability
    periods[is_slip] *= rng.choice((0.5, 2) if period_ratio == 1 else (2 / 3, 4 / 3, 3 / 2), is_slip.sum())
    sixteenth_count = 6 if is_compound else 4
    positions = first_position + np.unique(np.round(np.append(0, periods.cumsum()) * sixteenth_count)) / sixteenth_count
    return np.asarray(positions[positions <= len(beats)])


def run_tracker(simulation: Simulation, period_ratio: float) -> RealArray:
    """Return the positions in true beats that the bundled beat network finds at a proposed tempo."""
    true_times_sec = simulation.beat_times_sec
    periods_sec = period_ratio * np.median(np.diff(true_times_sec), keepdims=True)
    beats = track_beats(simulation.notes, periods_sec, is_tempo_given=False)
    return map_times(beats.times_sec, true_times_sec, np.arange(len(true_times_sec), dtype=float))
