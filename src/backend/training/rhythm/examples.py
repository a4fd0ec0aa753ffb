"""Network inputs and class targets for simulated transcriptions."""

from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import median_filter

from scorelark.analysis.harmony.features import compute_pitch_class_features
from scorelark.analysis.harmony.labels import OFF_BEAT, ON_BEAT, WRONG_PERIOD
from scorelark.analysis.harmony.rhythm_features import compute_rhythm_features
from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.features import FRAME_RATE, LEADING_FRAME_COUNT, compute_beat_features
from scorelark.analysis.rhythm.note_array import IndexArray, RealArray, map_note_times, map_times, scale_note_times
from training.rhythm.piece import UNLABELLED, BeatArray, Piece
from training.rhythm.simulation import Simulation, simulate_transcription
from training.rhythm.tracking_errors import choose_period_ratio, run_tracker, simulate_tracked_positions

Example = dict[str, NDArray[Any]]

FRAME_COUNT = 1152
NORMALIZED_FRACTION = 0.68
TEMPO_ESTIMATE_LOG_DEVIATIONS = (0.015, 0.02, 0.05, 0.08)
"""By timing class."""
EVENT_RADIUS_FRAMES = 1.5
TEMPO_SMOOTHING_BEAT_COUNT = 11
HARMONY_BEAT_COUNT = 48
TRACKER_FRACTION = 0.2
"""The engine's own wrong grids are harder to recognize than simulated ones, but cost ten times as much."""
PERIOD_TOLERANCE_BEATS, PHASE_TOLERANCE_BEATS = 0.2, 0.15

FIRST_POSITIONS = np.array([labels.MEASURE_POSITIONS.index((meter, 0)) for meter in labels.METERS])


def build_beat_example(rng: np.random.Generator, piece: Piece) -> Example | None:
    """Return an example for either pass of the beat network: as performed, or with a normalized tempo."""
    is_normalized = rng.random() < NORMALIZED_FRACTION
    if is_normalized:
        simulation = simulate_transcription(rng, piece, beat_count=FRAME_COUNT // labels.NORMALIZED_PERIOD_FRAMES + 2)
    else:
        simulation = simulate_transcription(rng, piece, duration_sec=FRAME_COUNT / FRAME_RATE + 1.5)
    if simulation is None:
        return None
    time_scale = None
    if is_normalized:
        period_sec = np.median(np.diff(simulation.beat_times_sec))
        period_sec *= rng.lognormal(0, TEMPO_ESTIMATE_LOG_DEVIATIONS[simulation.timing])
        time_scale = float(labels.NORMALIZED_PERIOD_FRAMES / FRAME_RATE / period_sec)
    notes = scale_note_times(simulation.notes, time_scale or 1)
    features = compute_beat_features(notes, FRAME_COUNT, time_scale)
    step_features = features.reshape(FRAME_COUNT // labels.FRAMES_PER_STEP, -1)
    return {"features": step_features, **build_beat_targets(simulation, time_scale or 1)}


def build_beat_targets(simulation: Simulation, time_scale: float) -> Example:
    beats, frames = simulation.beats, np.arange(FRAME_COUNT)
    beat_frames = simulation.beat_times_sec * time_scale * FRAME_RATE + LEADING_FRAME_COUNT
    positions = map_times(frames, beat_frames, np.arange(len(beat_frames), dtype=float))
    is_labelled = (positions > -0.25) & (positions < len(beats) - 0.5)
    nearest_beats = positions.round().astype(int).clip(0, len(beats) - 1)
    events = np.where(beats["index_in_measure"] == 0, labels.DOWNBEAT, labels.WEAK_BEAT)[nearest_beats]
    events[abs(frames - beat_frames[nearest_beats]) >= EVENT_RADIUS_FRAMES] = labels.NO_BEAT
    phases = np.floor(positions * labels.PHASE_COUNT).astype(int) % labels.PHASE_COUNT

    step_positions = positions[labels.FRAMES_PER_STEP // 2 :: labels.FRAMES_PER_STEP]
    is_step_labelled = (step_positions >= 0) & (step_positions < len(beats))
    step_beats = step_positions.astype(int).clip(0, len(beats) - 1)
    periods_sec = median_filter(np.diff(beat_frames), TEMPO_SMOOTHING_BEAT_COUNT) / FRAME_RATE
    period_classes = abs(np.log(periods_sec[:, None] / labels.PERIODS_SEC)).argmin(axis=1)
    tempo_classes = beats["meter"] * len(labels.PERIODS_SEC) + period_classes
    return {
        "event": np.where(is_labelled, events, UNLABELLED),
        "phase": np.where(is_labelled, phases, UNLABELLED),
        "tempo": np.where(is_step_labelled, tempo_classes[step_beats], UNLABELLED),
        "position": np.where(is_step_labelled, list_position_classes(beats)[step_beats], UNLABELLED),
        "timing": np.where(is_step_labelled, simulation.timing, UNLABELLED),
    }


def build_harmony_example(rng: np.random.Generator, piece: Piece) -> Example | None:
    period_ratio = choose_period_ratio(rng, piece.beats)
    simulation = simulate_transcription(rng, piece, beat_count=round(HARMONY_BEAT_COUNT * period_ratio) + 4)
    if simulation is None:
        return None
    if rng.random() < TRACKER_FRACTION:
        positions = run_tracker(simulation, period_ratio)
    else:
        positions = simulate_tracked_positions(rng, simulation.beats, period_ratio)
    deviations = rng.normal(0, rng.uniform(0, 0.04), len(positions)) * min(1, period_ratio) * (simulation.timing > 0)
    true_positions = np.arange(len(simulation.beat_times_sec), dtype=float)
    times_sec = map_times(positions + deviations + rng.normal(0, 0.015), true_positions, simulation.beat_times_sec)
    first_index = max(0, int(np.searchsorted(times_sec, max(0, simulation.notes["start"][0]) + 0.06)) - 1)
    beat_count = HARMONY_BEAT_COUNT if rng.random() < 0.85 else rng.integers(12, HARMONY_BEAT_COUNT)
    positions, times_sec = (values[first_index:][: beat_count + 1] for values in (positions, times_sec))
    if len(positions) < 8:
        return None
    notes = map_note_times(simulation.notes, times_sec, np.arange(len(times_sec), dtype=float))
    inputs = {
        "pitch_features": compute_pitch_class_features(notes, len(times_sec) - 1),
        "rhythm_features": compute_rhythm_features(notes, np.diff(times_sec)),
    }
    return pad_beats(inputs, 0) | pad_beats(build_harmony_targets(simulation.beats, positions), UNLABELLED)


def build_harmony_targets(true_beats: BeatArray, positions: RealArray) -> Example:
    """Label the tracked beats between consecutive `positions`, which are in true beats."""
    beats = true_beats.take((positions[:-1] + 0.45 * np.diff(positions)).astype(int), mode="clip")
    has_wrong_period = abs(np.diff(positions) - 1) > PERIOD_TOLERANCE_BEATS
    is_off_beat = abs(positions - positions.round())[:-1] > PHASE_TOLERANCE_BEATS
    fits = np.select([has_wrong_period, is_off_beat], [WRONG_PERIOD, OFF_BEAT], ON_BEAT)
    position_classes = np.where(fits == ON_BEAT, list_position_classes(beats), UNLABELLED)
    return {"chord": beats["chord"], "key": beats["key"], "position": position_classes, "fit": fits}


def pad_beats(arrays: Example, value: int) -> Example:
    padded = {}
    for name, array in arrays.items():
        padded[name] = np.full((HARMONY_BEAT_COUNT, *array.shape[1:]), value, array.dtype)
        padded[name][: len(array)] = array
    return padded


def list_position_classes(beats: BeatArray) -> IndexArray:
    classes = FIRST_POSITIONS.take(beats["meter"], mode="clip") + beats["index_in_measure"]
    return np.where(beats["meter"] == labels.OTHER_METER_INDEX, UNLABELLED, classes)
