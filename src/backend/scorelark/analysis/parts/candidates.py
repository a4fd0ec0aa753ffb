"""The notes among which the players choose: the confident ones, and weak ones that may fill a gap in a line."""

import numpy as np

from scorelark.analysis.notes.decoding import MIN_CONFIDENCE, decode_notes
from scorelark.analysis.notes.detection import NoteDetection
from scorelark.analysis.parts.note_table import NoteTable, build_note_table
from scorelark.analysis.spectrogram import FRAME_RATE, LOWEST_PITCH, Spectrogram

MIN_CANDIDATE_CONFIDENCE = 0.1
MIN_CANDIDATE_DURATION_SEC = 0.09


def collect_candidate_notes(detection: NoteDetection, spectrogram: Spectrogram) -> NoteTable:
    """Add to the detected notes the weak onsets that start a sustained pitch which no detected note covers."""
    is_covered = np.zeros(detection.activations.onsets.shape, bool)
    for note in detection.notes:
        frames = slice(int(note.start_sec * FRAME_RATE), int(note.end_sec * FRAME_RATE))
        is_covered[frames, note.pitch_midi - LOWEST_PITCH] = True
    weak_notes = [
        note
        for note in decode_notes(detection.activations, spectrogram, MIN_CANDIDATE_CONFIDENCE)
        if note.confidence < MIN_CONFIDENCE
        and note.duration_sec >= MIN_CANDIDATE_DURATION_SEC
        and not is_covered[int((note.start_sec + note.end_sec) / 2 * FRAME_RATE), note.pitch_midi - LOWEST_PITCH]
    ]
    return build_note_table([*detection.notes, *weak_notes])
