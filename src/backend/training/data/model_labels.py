"""Notes for recordings that have no labels, from the engine's bundled networks and swift-f0."""

from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.drums.detection import detect_drums
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.spectrogram import compute_spectrogram
from scorelark.analysis.vocals.contour import convert_hz_to_pitch, find_frames, track_pitch
from scorelark.analysis.vocals.segmentation import find_solo_syllables
from scorelark.domain.performance import PerformedNote
from training.data.bank import Labels
from training.engine_input import convert_to_stereo, resample_for_contour, resample_for_spectrogram


def label_sung_notes(audio: FloatArray) -> Labels:
    syllables = find_solo_syllables(track_pitch(resample_for_contour(audio)))
    return tuple((note.start, note.end, float(convert_hz_to_pitch(note.pitch_hz))) for note in syllables)


def measure_note_pitches(audio: FloatArray, notes: Labels) -> NDArray[np.floating]:
    """Return the median MIDI pitch that is sung during each of `notes`."""
    pitches = convert_hz_to_pitch(track_pitch(resample_for_contour(audio)).pitch_hz)
    return np.array([np.median(pitches[find_frames(start_sec, end_sec)]) for start_sec, end_sec, _ in notes])


def label_pitched_notes(audio: FloatArray) -> Labels:
    spectrogram = compute_spectrogram(resample_for_spectrogram(audio))
    return convert_to_labels(detect_notes(spectrogram).notes)


def label_drum_hits(audio: FloatArray) -> Labels:
    return convert_to_labels(detect_drums(convert_to_stereo(audio)))


def convert_to_labels(notes: Iterable[PerformedNote]) -> Labels:
    return tuple((note.start_sec, note.end_sec, note.pitch_midi) for note in notes)
