"""Conversion of a MIDI file to a `Piece`."""

from itertools import pairwise
from typing import Any

import numpy as np

from scorelark.analysis.harmony.labels import QUALITIES
from scorelark.analysis.rhythm.labels import find_meter_index
from scorelark.analysis.rhythm.note_array import (
    DRUM_CLASS_BASIS,
    NOTE_DTYPE,
    NoteArray,
    RealArray,
    map_note_times,
    sort_notes,
)
from scorelark.domain.meter import TimeSignature
from scorelark.domain.pitch import get_pitch_class
from training.rhythm.labelling import compute_beat_chroma, estimate_chords, estimate_key
from training.rhythm.piece import BEAT_DTYPE, UNLABELLED, BeatArray, Piece

MidiScore = Any
"""A `symusic.Score` in ticks; the library exposes a factory of that name and no class."""

DEFAULT_QUARTER_SEC = 0.5
MAX_BEAT_COUNT = 2400

# The first prefix of a MusicXML chord kind that matches applies.
QUALITIES_BY_KIND_PREFIX = {
    "major-seventh": "maj7",
    "minor-seventh": "m7",
    "minor-ninth": "m7",
    "diminished-seventh": "dim7",
    "major": "",
    "minor": "m",
    "dominant": "7",
    "diminished": "dim",
    "half-diminished": "m7b5",
    "augmented": "aug",
    "suspended-fourth": "sus4",
}


def convert_score_to_piece(score: MidiScore, is_classical: bool) -> Piece:
    beat_ticks, beats = read_beats(score)
    notes = map_note_times(read_notes(score), beat_ticks, np.arange(len(beats), dtype=float))
    chroma, basses = compute_beat_chroma(notes, len(beats))
    marked_chords = {marker.time: parse_chord_marker(marker.text) for marker in score.markers}
    beats["chord"] = sample_changes({0: UNLABELLED} | marked_chords, beat_ticks)
    if chroma.any() and (beats["chord"] == UNLABELLED).all():
        beats["chord"] = estimate_chords(chroma, basses, beats)
    fifths = sample_changes({0: 0} | {signature.time: signature.key for signature in score.key_signatures}, beat_ticks)
    for start, end in pairwise([0, *np.flatnonzero(np.diff(fifths)) + 1, len(beats)]):
        beats["key"][start:end] = estimate_key(chroma[start:end], basses[start:end], int(fifths[start]))
    return Piece(notes.compress(notes["start"] < len(beats)), beats, is_classical)


def read_notes(score: MidiScore) -> NoteArray:
    """Return the pitched notes and the hits of the drum kit, with times in ticks."""
    parts = []
    for part_index, track in enumerate(score.tracks):
        columns = track.notes.numpy()
        notes = np.zeros(len(track.notes), NOTE_DTYPE)
        notes["start"], notes["end"] = columns["time"], columns["time"] + columns["duration"]
        notes["pitch"], notes["velocity"] = columns["pitch"], columns["velocity"]
        notes["part"], notes["is_drum"] = (-1 if track.is_drum else part_index), track.is_drum
        parts.append(notes.compress(DRUM_CLASS_BASIS[notes["pitch"]].any(axis=1)) if track.is_drum else notes)
    return sort_notes(np.concatenate(parts))


def read_beats(score: MidiScore) -> tuple[RealArray, BeatArray]:
    """Return the tick of each beat, and its period and position in the measure."""
    meters = {0: (4, 4)} | {meter.time: (meter.numerator, meter.denominator) for meter in score.time_signatures}
    ticks, rows = [], []
    for start_tick, end_tick in pairwise([*sorted(meters), score.end() + 1]):
        numerator, denominator = meters[start_tick]
        # Over 8, a numerator of 6, 9 or 12 is compound, which is also how 6/4 and 6/16 are felt.
        meter = TimeSignature(numerator, 8)
        beat_quarters = 4 * numerator / denominator / meter.beat_count
        meter_index = find_meter_index(meter)
        for index, tick in enumerate(np.arange(start_tick, end_tick, beat_quarters * score.ticks_per_quarter)):
            ticks.append(tick)
            rows.append((beat_quarters, meter_index, index % meter.beat_count, UNLABELLED, UNLABELLED))
    beat_ticks, beats = np.array(ticks[:MAX_BEAT_COUNT]), np.array(rows[:MAX_BEAT_COUNT], BEAT_DTYPE)
    quarters_sec = {0: DEFAULT_QUARTER_SEC} | {tempo.time: 60 / tempo.qpm for tempo in score.tempos}
    beats["period_sec"] *= sample_changes(quarters_sec, beat_ticks)
    return beat_ticks, beats


def sample_changes(values_by_tick: dict[int, Any], ticks: RealArray) -> RealArray:
    """Return the value in force at each of `ticks`."""
    change_ticks, values = np.array(sorted(values_by_tick.items())).T
    return np.asarray(values[np.searchsorted(change_ticks, ticks, side="right") - 1])


def parse_chord_marker(text: str) -> int:
    """Return the class of a marker such as `Bb:dominant/D`, or `UNLABELLED` for any other text."""
    root, _, kind = text.partition(":")
    for prefix, quality in QUALITIES_BY_KIND_PREFIX.items():
        if kind.startswith(prefix):
            return 12 * QUALITIES.index(quality) + get_pitch_class(root)
    return UNLABELLED
