"""Chord symbols: where the harmony changes, and which chord tone is in the bass."""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import binary_opening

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
from scorelark.domain.chord_spelling import spell_chord
from scorelark.domain.chord_symbols import NO_CHORD, QUALITY_INTERVALS
from scorelark.domain.meter import TimeSignature
from scorelark.domain.pitch import Key

SILENCE = -1
TRIADS = [(root, QUALITY_INTERVALS[quality][:3]) for quality in QUALITIES for root in range(12)]
HAS_SAME_TRIAD = np.array([[triad == other for other in TRIADS] for triad in TRIADS], np.float32)
CHARACTERISTIC_TONES = CHORD_TONES & (np.arange(12) != (np.arange(len(CHORD_TONES))[:, None] + 7) % 12)
"""All but a perfect fifth, which players often omit."""
MISSING_TONE_PENALTY = 2
SEVENTH_WEIGHT = 0.4
PROBABILITY_FLOOR = 0.005
DOWNBEAT_CHANGE_PENALTY, MID_MEASURE_CHANGE_PENALTY, WEAK_BEAT_CHANGE_PENALTY = 0.6, 1.3, 2.0
MIN_SILENT_BEAT_COUNT = 4
MIN_HARMONY_VOICE_COUNT = 1.8
BASS_REGISTER_SEMITONES = 7
MIN_BASS_FRACTION = 0.25


def find_chords(
    chord_probabilities: RealArray, notes: NoteArray, indices_in_measure: IndexArray, meter: TimeSignature, key: Key
) -> dict[int, str]:
    """Return the symbol at each beat where it changes, for notes in beats."""
    beat_count = len(chord_probabilities)
    slot_notes = convert_beats_to_slots(select_pitched_notes(notes), beat_count)
    roll = build_piano_roll(slot_notes, beat_count * SLOTS_PER_BEAT).reshape(beat_count, SLOTS_PER_BEAT, -1)
    is_sounding = np.asarray(roll.any(axis=(1, 2)))
    if not is_sounding.any():
        return {}
    scores = score_chords(chord_probabilities * is_sounding[:, None])
    chords = find_stable_path(scores, list_change_penalties(indices_in_measure, meter))
    for start, end in list_spans(chords):
        chords[start:end] = choose_played_chord(scores[start:end], roll[start:end])
    chords[binary_opening(~is_sounding, np.ones(max(MIN_SILENT_BEAT_COUNT, meter.beat_count), bool))] = SILENCE
    first_beat, end_beat = find_first_chord_beat(roll, indices_in_measure), np.flatnonzero(is_sounding)[-1] + 1
    spans = [(first_beat + start, first_beat + end) for start, end in list_spans(chords[first_beat:end_beat])]
    return {start: name_chord(int(chords[start]), roll[start:end], key) for start, end in spans}


def list_spans(chords: IndexArray) -> list[tuple[int, int]]:
    """Return the start and the end of each run of one class."""
    return list(pairwise([0, *(np.flatnonzero(np.diff(chords)) + 1).tolist(), len(chords)]))


def score_chords(probabilities: RealArray) -> RealArray:
    """Return log probabilities in which the triad matters more than the seventh."""
    scores = SEVENTH_WEIGHT * np.log(probabilities + PROBABILITY_FLOOR)
    return np.asarray(scores + (1 - SEVENTH_WEIGHT) * np.log(probabilities @ HAS_SAME_TRIAD + PROBABILITY_FLOOR))


def list_change_penalties(indices_in_measure: IndexArray, meter: TimeSignature) -> RealArray:
    return np.select(
        [indices_in_measure == 0, 2 * indices_in_measure == meter.beat_count],
        [DOWNBEAT_CHANGE_PENALTY, MID_MEASURE_CHANGE_PENALTY],
        WEAK_BEAT_CHANGE_PENALTY,
    )


def choose_played_chord(scores: RealArray, roll: NDArray[np.bool_]) -> int:
    """Return the class of a span. The network also infers tones from the style, so prefer those that are played."""
    is_missing = roll.any(axis=(0, 1)) @ PITCH_CLASS_BASIS == 0
    missing_counts = (CHARACTERISTIC_TONES & is_missing).sum(axis=1)
    penalty = MISSING_TONE_PENALTY if has_harmony(roll) else 0
    return int((scores.mean(axis=0) - penalty * missing_counts).argmax())


def find_stable_path(scores: RealArray, change_penalties: RealArray) -> IndexArray:
    """Return the classes that maximize `scores` of shape (beat, class), less the penalty of each beat that changes."""
    totals = scores.copy()
    for beat in range(1, len(totals)):
        totals[beat] += np.maximum(totals[beat - 1] - totals[beat - 1].max(), -change_penalties[beat])
    path: IndexArray = totals.argmax(axis=1)
    for beat in reversed(range(len(totals) - 1)):
        if totals[beat, path[beat + 1]] >= totals[beat, path[beat]] - change_penalties[beat + 1]:
            path[beat] = path[beat + 1]
    return path


def find_first_chord_beat(roll: NDArray[np.bool_], indices_in_measure: IndexArray) -> int:
    """Return the first beat that sounds, or the following downbeat if the music starts with an unaccompanied pickup."""
    sounding_beats = np.flatnonzero(roll.any(axis=(1, 2)))
    first_beat = int(sounding_beats[0])
    downbeat = first_beat + int((indices_in_measure[first_beat : sounding_beats[-1] + 1] == 0).argmax())
    return first_beat if has_harmony(roll[first_beat:downbeat]) else downbeat


def has_harmony(roll: NDArray[np.bool_]) -> bool:
    return bool(roll.sum() > MIN_HARMONY_VOICE_COUNT * roll.any(axis=2).sum())


def name_chord(chord: int, roll: NDArray[np.bool_], key: Key) -> str:
    if chord == SILENCE:
        return NO_CHORD
    quality_index, root = divmod(chord, 12)
    return spell_chord(root, QUALITIES[quality_index], find_bass(chord, roll), key)


def find_bass(chord: int, roll: NDArray[np.bool_]) -> int:
    """Return the pitch class under a chord's roll of shape (beat, slot, pitch).

    It is the root unless the bass starts on another chord tone, stays there, and never plays the root.
    """
    root, durations = chord % 12, roll.mean(axis=(0, 1))
    if not roll[0].any() or not has_harmony(roll):
        return root
    # The previous chord can ring into the first slot.
    bass_pitch = int((roll[0, 1:] if roll[0, 1:].any() else roll[0]).any(axis=0).argmax())
    plays_root = durations[root : bass_pitch + BASS_REGISTER_SEMITONES + 1 : 12].sum() > 0
    lowest_pitches = roll.argmax(axis=2)[roll.any(axis=2)]
    is_held = np.mean(lowest_pitches % 12 == bass_pitch % 12) > (0.8 if plays_root else MIN_BASS_FRACTION)
    return bass_pitch % 12 if CHORD_TONES[chord, bass_pitch % 12] and is_held else root
