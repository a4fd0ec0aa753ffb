"""Conversion of the note network's activations to notes."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.notes.activations import NoteActivations
from scorelark.analysis.onsets import OnsetPeaks, convert_to_velocities, find_onset_peaks
from scorelark.analysis.spectrogram import (
    BIN_COUNT,
    BINS_PER_SEMITONE,
    FRAME_RATE,
    LOWEST_PITCH,
    Spectrogram,
    expand_magnitudes,
)
from scorelark.domain.performance import PerformedNote

MIN_CONFIDENCE = 0.45
REPETITION_MARGIN = 0.12
"""Extra confidence that an onset needs to split a held note, because other instruments' attacks suggest false ones."""
CONTINUITY_FRAME_COUNT = 4
PEAK_RADIUS_FRAMES = 2
MIN_SOUNDING_PROBABILITY = 0.4
MIN_DURATION_SEC = 0.05
VELOCITY_PARTIALS = np.arange(1, 6)
VELOCITY_FRAME_COUNT = 4
VELOCITY_FFT_INDEX = 1


def decode_notes(
    activations: NoteActivations, spectrogram: Spectrogram, min_confidence: float = MIN_CONFIDENCE
) -> tuple[PerformedNote, ...]:
    """Return a note for each onset peak, sorted by start. It lasts while it sounds, or until its pitch is repeated."""
    thresholds = min_confidence + REPETITION_MARGIN * measure_continuity(activations.sounding)
    peaks = find_onset_peaks(activations.onsets, FRAME_RATE, thresholds.astype(np.float32), PEAK_RADIUS_FRAMES)
    if not len(peaks.frames):
        return ()
    is_repeated = np.append(np.diff(peaks.columns) == 0, False)
    limits_sec = np.where(is_repeated, np.roll(peaks.times_sec, -1), len(activations.onsets) / FRAME_RATE)
    velocities = convert_to_velocities(measure_attack_amplitudes(peaks, spectrogram))
    notes = []
    for index in np.argsort(peaks.times_sec, kind="stable"):
        column, start_sec = int(peaks.columns[index]), float(peaks.times_sec[index])
        sounding = activations.sounding[:, column]
        duration_sec = measure_duration(sounding, start_sec, float(limits_sec[index]))
        velocity, confidence = int(velocities[index]), float(peaks.confidences[index])
        notes.append(PerformedNote(LOWEST_PITCH + column, start_sec, duration_sec, velocity, confidence))
    return tuple(notes)


def measure_continuity(sounding: FloatArray) -> FloatArray:
    """Return the minimum of `sounding` over each frame and those just before it."""
    padded = np.pad(sounding, ((CONTINUITY_FRAME_COUNT - 1, 0), (0, 0)))
    return np.asarray(sliding_window_view(padded, CONTINUITY_FRAME_COUNT, axis=0).min(axis=2))


def measure_duration(probabilities: FloatArray, start_sec: float, limit_sec: float) -> float:
    """Return the time from `start_sec` until `probabilities` fall below `MIN_SOUNDING_PROBABILITY`, or `limit_sec`."""
    first_frame = round((start_sec + MIN_DURATION_SEC) * FRAME_RATE)
    frames_below = first_frame + np.flatnonzero(
        probabilities[first_frame : int(limit_sec * FRAME_RATE) + 1] < MIN_SOUNDING_PROBABILITY
    )
    if not len(frames_below):
        return limit_sec - start_sec
    frame = int(frames_below[0])
    before, after = probabilities[frame - 1 : frame + 1].tolist()
    crossing_frame = frame - (MIN_SOUNDING_PROBABILITY - after) / (max(before, MIN_SOUNDING_PROBABILITY) - after)
    return min(max(crossing_frame / FRAME_RATE - start_sec, MIN_DURATION_SEC), limit_sec - start_sec)


def measure_attack_amplitudes(peaks: OnsetPeaks, spectrogram: Spectrogram) -> FloatArray:
    """Return the greatest combined amplitude of each note's lowest partials just after its onset."""
    frames = (peaks.frames[:, None] + np.arange(VELOCITY_FRAME_COUNT)).clip(max=len(spectrogram.log_magnitudes) - 1)
    semitones = peaks.columns[:, None] + 12 * np.log2(VELOCITY_PARTIALS)
    bins = (BINS_PER_SEMITONE * semitones + 1).round().astype(int).clip(max=BIN_COUNT - 1)
    partials = expand_magnitudes(spectrogram.log_magnitudes[frames[:, :, None], bins[:, None], VELOCITY_FFT_INDEX])
    return np.asarray(np.linalg.norm(partials, axis=2).max(axis=1), np.float32)
