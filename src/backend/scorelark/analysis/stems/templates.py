"""Where the transcribed notes lie in the frames and bands of the stem transform."""

from collections.abc import Sequence
from functools import cache

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.spectrogram import A4_PITCH
from scorelark.analysis.stems.groups import PITCHED_GROUP_COUNT, StemGroup, get_stem_group
from scorelark.analysis.stems.transform import BAND_CENTERS_HZ, BAND_COUNT, find_frame_index
from scorelark.analysis.tuning import A4_HZ
from scorelark.domain.performance import PerformedPart

MIDI_PITCH_COUNT = 128
HARMONIC_COUNT = 24
MIN_PARTIAL_WIDTH_HZ = 14
RELATIVE_PARTIAL_WIDTH = 0.02
KICK_KEYS = (35, 36)
SNARE_AND_TOM_KEYS = (37, 38, 39, 40, 41, 43, 45, 47, 48, 50)
CYMBAL_KEYS = (42, 44, 46, 49, 51, 52, 53, 55, 57, 59)
DRUM_KEY_CLASSES = (KICK_KEYS, SNARE_AND_TOM_KEYS, CYMBAL_KEYS)
NOTE_CHANNEL_COUNT = 2 * PITCHED_GROUP_COUNT + len(DRUM_KEY_CLASSES)
NOTE_CHANNEL_GAIN = 2

PianoRoll = NDArray[np.bool_]
"""Shape (2, group, frame, MIDI pitch): whether a note sounds, then whether one starts."""


@cache
def build_harmonic_templates() -> FloatArray:
    """Return a typical magnitude spectrum for each MIDI pitch, with shape (pitch, band)."""
    harmonics = np.arange(1, HARMONIC_COUNT + 1)[:, None, None]
    partials_hz = harmonics * A4_HZ * 2 ** ((np.arange(MIDI_PITCH_COUNT)[:, None] - A4_PITCH) / 12)
    distances = (BAND_CENTERS_HZ - partials_hz) / (MIN_PARTIAL_WIDTH_HZ + RELATIVE_PARTIAL_WIDTH * partials_hz)
    templates = (np.exp(-np.square(distances)) / np.sqrt(harmonics)).max(axis=0)
    # Rounding removes the subnormal numbers, which slow down matrix products.
    return np.asarray(templates.round(4), np.float32)


def build_piano_roll(parts: Sequence[PerformedPart], frame_count: int) -> PianoRoll:
    is_sounding, is_starting = piano_roll = np.zeros((2, len(StemGroup), frame_count, MIDI_PITCH_COUNT), bool)
    for part in parts:
        group = get_stem_group(part.instrument)
        for note in part.notes:
            start, end = find_frame_index(note.start_sec), find_frame_index(note.end_sec)
            is_sounding[group, start : end + 1, note.pitch_midi] = True
            is_starting[group, start : start + 1, note.pitch_midi] = note.start_sec >= 0
    return piano_roll


def compute_note_channels(piano_roll: PianoRoll) -> FloatArray:
    """Return the network's note input, of shape (`NOTE_CHANNEL_COUNT`, frame, band)."""
    pitched_rolls = piano_roll[:, :PITCHED_GROUP_COUNT].reshape(2 * PITCHED_GROUP_COUNT, -1, MIDI_PITCH_COUNT)
    pitched_channels = np.sqrt(pitched_rolls.astype(np.float32) @ np.square(build_harmonic_templates()))
    drum_hits = np.stack([piano_roll[1, StemGroup.DRUMS][:, keys].any(axis=1) for keys in DRUM_KEY_CLASSES])
    drum_channels = np.repeat(drum_hits[:, :, None], BAND_COUNT, axis=2)
    return NOTE_CHANNEL_GAIN * np.concatenate([pitched_channels, drum_channels], dtype=np.float32)
