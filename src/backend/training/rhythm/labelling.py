"""Chord and key labels for scores that have none, estimated from their exact notes and beats."""

import numpy as np

from scorelark.analysis.harmony.chords import find_stable_path
from scorelark.analysis.harmony.features import SLOTS_PER_BEAT, convert_beats_to_slots
from scorelark.analysis.harmony.labels import CHORD_TONES, QUALITIES
from scorelark.analysis.rhythm.note_array import (
    PITCH_CLASS_BASIS,
    IndexArray,
    NoteArray,
    RealArray,
    build_piano_roll,
    select_pitched_notes,
)
from training.rhythm.piece import UNLABELLED, BeatArray

QUALITY_PENALTIES = {"": 0, "m": 0.01, "7": 0.03, "dim7": 0.06, "dim": 0.1, "m7b5": 0.12, "m7": 0.16, "aug": 0.18}
RARE_QUALITY_PENALTY = 0.26
BASS_ROOT_BONUS = 0.14
DOWNBEAT_CHANGE_PENALTY, WEAK_BEAT_CHANGE_PENALTY = 0.1, 0.26
MIN_CHORD_TONE_FRACTION = 0.75

# Krumhansl and Kessler's probe-tone ratings.
MAJOR_PROFILE = (6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88)
MINOR_PROFILE = (6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17)
KEY_PROFILES = np.array([np.roll(profile, tonic) for profile in (MAJOR_PROFILE, MINOR_PROFILE) for tonic in range(12)])
FINAL_BASS_BONUS = 0.15
MAX_KEY_SCORE_DEFICIT = 0.1


def compute_beat_chroma(notes: NoteArray, beat_count: int) -> tuple[RealArray, RealArray]:
    """Return the weight of each pitch class and a one-hot lowest pitch class, both of shape (beat, pitch class)."""
    slot_notes = convert_beats_to_slots(select_pitched_notes(notes), beat_count)
    roll = build_piano_roll(slot_notes, beat_count * SLOTS_PER_BEAT).reshape(beat_count, SLOTS_PER_BEAT, -1)
    durations = roll.sum(axis=1, dtype=np.float32)
    basses = PITCH_CLASS_BASIS[(durations > 0).argmax(axis=1)] * durations.any(axis=1, keepdims=True)
    return (durations @ PITCH_CLASS_BASIS) ** 0.7, basses


def estimate_chords(chroma: RealArray, basses: RealArray, beats: BeatArray) -> IndexArray:
    """Match chord templates, and leave a span unlabelled where its notes do not establish the chord."""
    templates = CHORD_TONES / np.sqrt(CHORD_TONES.sum(axis=1, keepdims=True) + 2)
    penalties = np.repeat([QUALITY_PENALTIES.get(quality, RARE_QUALITY_PENALTY) for quality in QUALITIES], 12)
    similarities = chroma / (np.linalg.norm(chroma, axis=1, keepdims=True) + 1) @ templates.T
    scores = 2.5 * similarities + BASS_ROOT_BONUS * np.tile(basses, len(QUALITIES)) - penalties
    change_penalties = np.where(beats["index_in_measure"] == 0, DOWNBEAT_CHANGE_PENALTY, WEAK_BEAT_CHANGE_PENALTY)
    chords = find_stable_path(scores, change_penalties)
    span_starts = np.flatnonzero(np.diff(chords, prepend=UNLABELLED))
    span_chroma = np.add.reduceat(chroma, span_starts)
    tone_weights = span_chroma * CHORD_TONES[chords[span_starts]]
    is_established = tone_weights.sum(axis=1) > MIN_CHORD_TONE_FRACTION * span_chroma.sum(axis=1)
    is_established &= np.count_nonzero(tone_weights, axis=1) >= 3
    return np.where(is_established.repeat(np.diff(span_starts, append=len(chords))), chords, UNLABELLED)


def estimate_key(chroma: RealArray, basses: RealArray, signature_fifths: int) -> int:
    """Choose between the two keys of a signature. Return `UNLABELLED` if a third key fits clearly better."""
    if not chroma.any():
        return UNLABELLED
    final_bass = basses[basses.any(axis=1)][-1]
    profile = (chroma + 2 * basses).sum(axis=0)
    scores = np.corrcoef(profile, KEY_PROFILES)[0, 1:] + FINAL_BASS_BONUS * np.tile(final_bass, 2)
    major_tonic = 7 * signature_fifths % 12
    key = max(major_tonic, 12 + (major_tonic + 9) % 12, key=lambda candidate: scores[candidate])
    return key if scores[key] > scores.max() - MAX_KEY_SCORE_DEFICIT else UNLABELLED
