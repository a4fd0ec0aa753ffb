"""Conversion of the drum network's onset probabilities to hits."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.drums.classes import GENERAL_MIDI_KEYS, DrumClass
from scorelark.analysis.drums.features import BAND_CENTERS_HZ, DRUM_FRAME_RATE
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.onsets import convert_to_velocities, find_onset_peaks
from scorelark.domain.performance import PerformedNote

MIN_CONFIDENCE = 0.4
PEAK_RADIUS_FRAMES = 3
HIT_DURATION_SEC = 0.1
BEFORE_OFFSET_FRAMES = -3
ATTACK_OFFSET_FRAMES = 2
RING_OFFSET_FRAMES = 5
POWER_CHANNEL = 1
TYPICAL_MID_TOM_HZ = 110
TOM_INTERVAL_SEMITONES = 3.5


@dataclass(frozen=True)
class DrumGroup:
    """Classes whose probabilities are added, so that doubt between them does not lose the hit."""

    classes: tuple[DrumClass, ...]
    range_hz: tuple[int, int]


DRUM_GROUPS = (
    DrumGroup((DrumClass.KICK,), (30, 130)),
    DrumGroup((DrumClass.SNARE,), (150, 8000)),
    DrumGroup((DrumClass.CLOSED_HI_HAT, DrumClass.OPEN_HI_HAT), (3500, 16_000)),
    DrumGroup((DrumClass.TOM,), (45, 300)),
    DrumGroup((DrumClass.RIDE, DrumClass.CRASH), (2500, 16_000)),
)


def decode_hits(
    probabilities: FloatArray, magnitudes: FloatArray, min_confidence: float = MIN_CONFIDENCE
) -> tuple[PerformedNote, ...]:
    hits = [hit for group in DRUM_GROUPS for hit in decode_group(group, probabilities, magnitudes, min_confidence)]
    return tuple(sorted(hits, key=lambda hit: hit.start_sec))


def decode_group(
    group: DrumGroup, probabilities: FloatArray, magnitudes: FloatArray, min_confidence: float
) -> list[PerformedNote]:
    class_probabilities = probabilities[:, group.classes]
    group_probabilities = class_probabilities.sum(axis=1, keepdims=True)
    peaks = find_onset_peaks(group_probabilities, DRUM_FRAME_RATE, min_confidence, PEAK_RADIUS_FRAMES)
    if not len(peaks.frames):
        return []
    before, attacks, rings = (
        read_bands(magnitudes, peaks.frames + offset, group.range_hz)
        for offset in (BEFORE_OFFSET_FRAMES, ATTACK_OFFSET_FRAMES, RING_OFFSET_FRAMES)
    )
    velocities = convert_to_velocities(np.linalg.norm((attacks - before).clip(0), axis=1))
    if DrumClass.TOM in group.classes:
        # A repeated tom already rings before its hit, so only half of the earlier sound counts as background.
        keys = choose_tom_keys((rings - before / 2).clip(0))
    else:
        keys = [
            GENERAL_MIDI_KEYS[group.classes[index]][0] for index in class_probabilities[peaks.frames].argmax(axis=1)
        ]
    rows = zip(keys, peaks.times_sec.tolist(), velocities.tolist(), peaks.confidences.clip(max=1).tolist(), strict=True)
    return [
        PerformedNote(key, start_sec, HIT_DURATION_SEC, velocity, confidence)
        for key, start_sec, velocity, confidence in rows
    ]


def read_bands(magnitudes: FloatArray, frames: NDArray[np.intp], range_hz: tuple[int, int]) -> FloatArray:
    """Return shape (hit, band), with 0 outside `range_hz` and before the recording."""
    is_in_range = (range_hz[0] <= BAND_CENTERS_HZ) & (range_hz[1] >= BAND_CENTERS_HZ) & (frames >= 0)[:, None]
    return np.asarray(magnitudes[frames.clip(0, len(magnitudes) - 1), :, POWER_CHANNEL] * is_in_range, np.float32)


def choose_tom_keys(spectra: FloatArray) -> list[int]:
    """Name each hit low, mid or high: against the other hits, or against a typical kit if all are alike."""
    weights = spectra.astype(np.float64) ** 4 + 1e-30
    semitones = 12 * np.log2(weights @ BAND_CENTERS_HZ / weights.sum(axis=1) / TYPICAL_MID_TOM_HZ)
    lowest, highest = np.quantile(semitones, [0.1, 0.9])
    if highest - lowest >= TOM_INTERVAL_SEMITONES:
        boundaries = np.linspace(lowest, highest, 5)[1::2]
    else:
        boundaries = np.array([-TOM_INTERVAL_SEMITONES, TOM_INTERVAL_SEMITONES])
    return [GENERAL_MIDI_KEYS[DrumClass.TOM][index] for index in np.searchsorted(boundaries, semitones)]
