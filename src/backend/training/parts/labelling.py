"""Labels for the notes that were detected in a rendered clip, and a simulation of that detection."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.parts.note_table import NOTE_DTYPE, IndexArray, NoteTable, get_durations_sec
from scorelark.analysis.spectrogram import LOWEST_PITCH, PITCH_COUNT
from training.rendering.parts import RenderedPart
from training.rendering.randomness import Rng

NO_PLAYER = -1
ONSET_TOLERANCE_SEC = 0.09
GHOST_INTERVALS = (12, 12, 12, 19, 19, 24, -12, -12, 1, -1)
"""From a played note to the false notes that it causes, each as often as it is listed."""
GHOST_OVERLAP_WEIGHT = 0.4
MIN_OVERLAP_FRACTION = 0.2
MIN_DURATION_SEC = 0.05
MIN_SPLIT_DURATION_SEC = 0.4


def label_notes(notes: NoteTable, parts: Sequence[RenderedPart]) -> tuple[IndexArray, NDArray[np.bool_]]:
    """Return the index of the part that caused each note, or `NO_PLAYER`, and whether the note was really played."""
    starts_sec, ends_sec, pitches = (notes[field][:, None] for field in ("start_sec", "end_sec", "pitch"))
    scores = np.zeros((len(parts), len(notes)))
    is_played = np.zeros(len(notes), bool)
    for part_scores, part in zip(scores, parts, strict=True):
        if part.instrument == "drums":
            continue
        intervals = pitches - part.notes["pitch"]
        is_match = (intervals == 0) & (np.abs(starts_sec - part.notes["start_sec"]) <= ONSET_TOLERANCE_SEC)
        overlaps_sec = np.minimum(ends_sec, part.notes["sound_end_sec"]) - np.maximum(
            starts_sec, part.notes["start_sec"]
        )
        weights = (intervals == 0) + GHOST_OVERLAP_WEIGHT * np.isin(intervals, GHOST_INTERVALS)
        part_scores[:] = (is_match + weights * overlaps_sec / (ends_sec - starts_sec)).max(axis=1, initial=0)
        is_played |= is_match.any(axis=1)
    return np.where(scores.max(axis=0) >= MIN_OVERLAP_FRACTION, scores.argmax(axis=0), NO_PLAYER), is_played


def simulate_detection(rng: Rng, parts: Sequence[RenderedPart], duration_sec: float) -> NoteTable:
    """Return the clip's pitched notes with a note network's kinds of error, at a fraction of its cost."""
    played = np.concatenate([part.notes for part in parts if part.instrument != "drums"] or [parts[0].notes[:0]])
    notes = np.zeros(len(played), NOTE_DTYPE)
    notes["pitch"] = played["pitch"]
    notes["start_sec"] = played["start_sec"] + rng.normal(rng.normal(0, 0.01), 0.012, len(notes))
    stretches = rng.lognormal(-0.03, rng.uniform(0.03, 0.2), len(notes))
    notes["end_sec"] = notes["start_sec"] + (played["sound_end_sec"] - played["start_sec"]) * stretches
    notes = notes[rng.random(len(notes)) > rng.uniform(0, 0.2)]
    notes = np.concatenate([split_notes(rng, notes), generate_ghost_notes(rng, notes)])
    notes["end_sec"] = notes["end_sec"].clip(notes["start_sec"] + MIN_DURATION_SEC, duration_sec)
    is_in_clip = (notes["start_sec"] >= 0) & (notes["start_sec"] < duration_sec - 2 * MIN_DURATION_SEC)
    is_in_range = (notes["pitch"] >= LOWEST_PITCH) & (notes["pitch"] < LOWEST_PITCH + PITCH_COUNT)
    return merge_unisons(notes[is_in_clip & is_in_range])


def split_notes(rng: Rng, notes: NoteTable) -> NoteTable:
    """Divide some long notes in two, as vibrato or another player's attack does."""
    is_split = (get_durations_sec(notes) > MIN_SPLIT_DURATION_SEC) & (rng.random(len(notes)) < rng.uniform(0, 0.2))
    heads, tails = notes.copy(), notes[is_split]
    tails["start_sec"] += rng.uniform(0.25, 0.8, len(tails)) * get_durations_sec(tails)
    heads["end_sec"][is_split] = tails["start_sec"]
    return np.concatenate([heads, tails])


def generate_ghost_notes(rng: Rng, notes: NoteTable) -> NoteTable:
    ghosts = notes[rng.random(len(notes)) < rng.uniform(0, 0.14)]
    ghosts["pitch"] += rng.choice(GHOST_INTERVALS, len(ghosts))
    ghosts["start_sec"] += rng.normal(0, 0.015, len(ghosts))
    ghosts["end_sec"] = ghosts["start_sec"] + rng.uniform(0.1, 1, len(ghosts)) * get_durations_sec(ghosts)
    return ghosts


def merge_unisons(notes: NoteTable) -> NoteTable:
    """Let each pitch sound once at a time, and sort by start."""
    notes = np.sort(notes, order=["pitch", "start_sec"])
    is_repeated = np.diff(notes["pitch"], prepend=0) == 0
    notes = notes[~is_repeated | (np.diff(notes["start_sec"], prepend=0) > ONSET_TOLERANCE_SEC)]
    next_starts_sec = np.where(np.diff(notes["pitch"]) == 0, notes["start_sec"][1:], np.inf)
    notes["end_sec"][:-1] = np.minimum(notes["end_sec"][:-1], next_starts_sec)
    return np.sort(notes, order="start_sec")
