"""What players add to written notes: swing, anticipations, accents, and asynchrony."""

import numpy as np
from scipy.signal import lfilter

from scorelark.analysis.rhythm.note_array import NoteArray
from training.rhythm.piece import BeatArray
from training.rhythm.sampling import choose_option

CHORD_SPREAD_SEC = 0.03
ROLL_SEC_PER_SEMITONE = 0.004


def apply_swing(rng: np.random.Generator, notes: NoteArray) -> NoteArray:
    """Delay the off-beat eighths of notes in beats, or the off-beat sixteenths where those are common."""
    has_sixteenths = np.mean(abs(notes["start"] % 0.5 - 0.25) < 0.05) > 0.1
    unit, ratio = (0.5 if has_sixteenths else 1), rng.uniform(0.56, 0.7)
    swung = notes.copy()
    for field in "start", "end":
        unit_counts, phases = np.divmod(notes[field] / unit, 1)
        swung[field] = unit * (unit_counts + np.interp(phases, [0, 0.5, 1], [0, ratio, 1]))
    return swung


def anticipate_beats(rng: np.random.Generator, notes: NoteArray) -> NoteArray:
    """Play the pitched notes of some beats an eighth or a sixteenth early. Times are in beats."""
    advances = (rng.random(choose_option(rng, (4, 8, 128))) < 0.3) * choose_option(rng, (0.5, 0.5, 0.25))
    anticipated = notes.copy()
    for field in "start", "end":
        nearest_beats = notes[field].round().astype(int)
        is_moved = (abs(notes[field] - nearest_beats) < 0.12) & ~notes["is_drum"]
        anticipated[field] -= is_moved * advances[nearest_beats % len(advances)]
    return anticipated


def add_accents(rng: np.random.Generator, notes: NoteArray, beats: BeatArray) -> NoteArray:
    """Play long, high and metrically strong notes louder. Times are in beats."""
    nearest_beats = notes["start"].round().astype(int).clip(0, len(beats) - 1)
    is_on_beat = abs(notes["start"] - nearest_beats) < 0.1
    metrical_levels = is_on_beat * (1 + (beats["index_in_measure"][nearest_beats] == 0))
    accents = rng.uniform(-0.5, 4) * metrical_levels + rng.uniform(-0.1, 0.5) * (notes["pitch"] - 60)
    accents += rng.uniform(0, 4) * np.log2((notes["end"] - notes["start"]).clip(0.25, 2))
    accented = notes.copy()
    accented["velocity"] = (notes["velocity"] + accents * ~notes["is_drum"]).clip(10)
    return accented


def add_timing_noise(rng: np.random.Generator, notes: NoteArray, deviation_sec: float) -> NoteArray:
    """Shift each chord of notes in seconds by noise that is correlated in time, as when a player rushes or drags."""
    chord_indices = np.cumsum(np.diff(notes["start"], prepend=notes["start"][0]) > CHORD_SPREAD_SEC)
    correlation = rng.uniform(0, 0.85)
    noise = rng.normal(0, deviation_sec * np.sqrt(1 - correlation**2), chord_indices[-1] + 1)
    offsets_sec = lfilter([1], [1, -correlation], noise)[chord_indices]
    shifted = notes.copy()
    shifted["start"] += offsets_sec
    shifted["end"] += offsets_sec
    return shifted


def spread_chords(rng: np.random.Generator, notes: NoteArray) -> NoteArray:
    """Let the melody or the bass lead in every chord, and roll a few chords from the bass. Times are in seconds."""
    is_chord_start = np.diff(notes["start"], prepend=-np.inf) > CHORD_SPREAD_SEC
    chord_indices = np.cumsum(is_chord_start) - 1
    top_pitches = np.maximum.reduceat(notes["pitch"], np.flatnonzero(is_chord_start))
    is_rolled = rng.random(len(top_pitches)) < 0.25 * rng.random() ** 3
    slopes = rng.normal(-0.0003, 0.0005) + is_rolled * ROLL_SEC_PER_SEMITONE * rng.random(len(top_pitches))
    spread = notes.copy()
    spread["start"] -= slopes[chord_indices] * (top_pitches[chord_indices] - notes["pitch"])
    return spread
