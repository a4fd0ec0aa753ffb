"""Network inputs and class targets for simulated transcriptions."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.harmony.features import compute_harmony_features
from scorelark.analysis.rhythm import labels
from scorelark.analysis.rhythm.features import FRAME_RATE, LEADING_FRAME_COUNT, compute_beat_features
from scorelark.analysis.rhythm.note_array import IndexArray, map_note_times, map_times, scale_note_times
from training.rhythm.piece import UNLABELLED, BeatArray, Piece
from training.rhythm.simulation import Simulation, simulate_transcription

Example = dict[str, NDArray[Any]]

FRAME_COUNT = 1152
NORMALIZED_FRACTION = 0.62
TEMPO_ESTIMATE_LOG_DEVIATIONS = (0.015, 0.02, 0.05, 0.08)
"""By timing class."""
EVENT_RADIUS_FRAMES = 1.5
HARMONY_BEAT_COUNT = 48

FIRST_POSITIONS = np.array([labels.MEASURE_POSITIONS.index((meter, 0)) for meter in labels.METERS])


def build_beat_example(rng: np.random.Generator, piece: Piece) -> Example | None:
    """Return an example for either pass of the beat network: as performed, or with a normalized tempo."""
    is_normalized = rng.random() < NORMALIZED_FRACTION
    if is_normalized:
        simulation = simulate_transcription(rng, piece, beat_count=FRAME_COUNT // labels.NORMALIZED_PERIOD_FRAMES + 2)
    else:
        simulation = simulate_transcription(rng, piece, duration_sec=FRAME_COUNT / FRAME_RATE + 1.5)
    if simulation is None or not len(simulation.notes):
        return None
    time_scale = None
    if is_normalized:
        period_sec = np.median(np.diff(simulation.beat_times_sec))
        period_sec *= rng.lognormal(0, TEMPO_ESTIMATE_LOG_DEVIATIONS[simulation.timing])
        time_scale = float(labels.NORMALIZED_PERIOD_FRAMES / FRAME_RATE / period_sec)
    notes = scale_note_times(simulation.notes.compress(simulation.notes["start"] > -0.04), time_scale or 1)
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
    period_classes = abs(np.log(np.diff(beat_frames)[:, None] / FRAME_RATE / labels.PERIODS_SEC)).argmin(axis=1)
    tempo_classes = beats["meter"] * len(labels.PERIODS_SEC) + period_classes
    return {
        "event": np.where(is_labelled, events, UNLABELLED),
        "phase": np.where(is_labelled, phases, UNLABELLED),
        "tempo": np.where(is_step_labelled, tempo_classes[step_beats], UNLABELLED),
        "position": np.where(is_step_labelled, list_position_classes(beats)[step_beats], UNLABELLED),
        "timing": np.where(is_step_labelled, simulation.timing, UNLABELLED),
    }


def build_harmony_example(rng: np.random.Generator, piece: Piece) -> Example | None:
    """Return an example on beats as a tracker finds them: slightly off, and starting anywhere in the measure."""
    simulation = simulate_transcription(rng, piece, beat_count=HARMONY_BEAT_COUNT + 4)
    if simulation is None or not len(simulation.notes):
        return None
    period_sec = float(np.median(np.diff(simulation.beat_times_sec)))
    first_note_sec = max(0, simulation.notes["start"][0])
    first_beat = max(0, int(np.searchsorted(simulation.beat_times_sec, first_note_sec + 0.1 * period_sec)) - 1)
    beats = simulation.beats[first_beat:][:HARMONY_BEAT_COUNT]
    if len(beats) < 8:
        return None
    beat_times_sec = simulation.beat_times_sec[first_beat:]
    tracked_positions = np.arange(len(beat_times_sec)) + rng.normal(0, rng.uniform(0, 0.05), len(beat_times_sec))
    notes = map_note_times(simulation.notes, beat_times_sec, tracked_positions)
    targets = {"chord": beats["chord"], "key": beats["key"], "position": list_position_classes(beats)}
    padding = np.full(HARMONY_BEAT_COUNT - len(beats), UNLABELLED)
    example: Example = {name: np.append(classes, padding) for name, classes in targets.items()}
    return example | {"features": compute_harmony_features(notes, HARMONY_BEAT_COUNT, period_sec)}


def list_position_classes(beats: BeatArray) -> IndexArray:
    classes = FIRST_POSITIONS.take(beats["meter"], mode="clip") + beats["index_in_measure"]
    return np.where(beats["meter"] == labels.OTHER_METER_INDEX, UNLABELLED, classes)
