"""Chord progressions on the tonic C."""

from dataclasses import dataclass, replace
from enum import Enum, auto

import numpy as np

from scorelark.analysis.harmony.labels import QUALITIES
from scorelark.domain.chord_symbols import QUALITY_INTERVALS
from training.rhythm.sampling import choose_option, choose_weighted


class Tonality(Enum):
    MAJOR = auto()
    MINOR = auto()
    BLUES = auto()


@dataclass(frozen=True)
class Chord:
    root: int
    quality: str
    extended_quality: str
    """The quality in a style that plays sevenths."""

    @property
    def intervals(self) -> tuple[int, ...]:
        return QUALITY_INTERVALS[self.quality]

    @property
    def pitch_classes(self) -> list[int]:
        return [(self.root + interval) % 12 for interval in self.intervals]

    @property
    def class_index(self) -> int:
        return 12 * QUALITIES.index(self.quality) + self.root


# The tonic comes first, then the dominant.
CHORD_WEIGHTS = {
    Tonality.MAJOR: {
        Chord(0, "", "maj7"): 26,
        Chord(7, "", "7"): 17,
        Chord(5, "", "maj7"): 20,
        Chord(9, "m", "m7"): 12,
        Chord(2, "m", "m7"): 9,
        Chord(4, "m", "m7"): 6,
        Chord(7, "7", "7"): 4,
        Chord(10, "", "7"): 2.5,
        Chord(2, "", "7"): 1.5,
        Chord(4, "7", "7"): 1.5,
        Chord(9, "7", "7"): 1,
        Chord(5, "m", "m7"): 1,
        Chord(7, "sus4", "sus4"): 1.2,
        Chord(5, "sus2", "maj7"): 0.8,
        Chord(0, "sus4", "7"): 0.5,
        Chord(11, "dim", "m7b5"): 0.8,
        Chord(8, "", "maj7"): 0.7,
        Chord(3, "", "maj7"): 0.6,
        Chord(6, "dim", "dim7"): 0.4,
        Chord(1, "dim7", "dim7"): 0.4,
        Chord(0, "aug", "aug"): 0.3,
    },
    Tonality.MINOR: {
        Chord(0, "m", "m7"): 28,
        Chord(7, "7", "7"): 8,
        Chord(8, "", "maj7"): 14,
        Chord(10, "", "7"): 13,
        Chord(5, "m", "m7"): 13,
        Chord(3, "", "maj7"): 10,
        Chord(7, "", "7"): 6,
        Chord(7, "m", "m7"): 4,
        Chord(2, "dim", "m7b5"): 4,
        Chord(5, "", "7"): 2.5,
        Chord(7, "sus4", "sus4"): 1,
        Chord(0, "sus2", "m7"): 0.7,
        Chord(11, "dim7", "dim7"): 0.7,
        Chord(1, "", "7"): 0.6,
    },
}

# Indexed by the ascending interval between consecutive roots.
POP_MOTION_WEIGHTS = (0.15, 0.7, 1.3, 0.6, 0.6, 1.6, 0.2, 1.5, 0.9, 1.1, 1, 0.6)
JAZZ_MOTION_WEIGHTS = (0.15, 1, 1, 0.3, 0.4, 9, 3, 0.4, 0.5, 1, 0.5, 1.5)

BLUES_ROOTS = (
    (0, 0, 0, 0, 5, 5, 0, 0, 7, 5, 0, 0),
    (0, 5, 0, 0, 5, 5, 0, 0, 7, 5, 0, 7),
    (0, 0, 0, 0, 5, 5, 0, 0, 7, 7, 0, 0),
    (0, 7, 5, 5, 0, 7, 0, 7),
)


def compose_progression(
    rng: np.random.Generator, tonality: Tonality, measure_count: int, beat_count: int, has_sevenths: bool
) -> list[Chord]:
    """Return the chord of each beat, for measures of `beat_count` beats."""
    chords: list[Chord] = []
    while len(chords) < measure_count * beat_count:
        if tonality is Tonality.BLUES:
            section = [Chord(root, "", "7") for root in choose_option(rng, BLUES_ROOTS) for _ in range(beat_count)]
        else:
            section = compose_section(rng, tonality, beat_count, has_sevenths)
        chords += section * int(rng.integers(1, 4))
    chords = chords[: measure_count * beat_count]
    return [replace(chord, quality=chord.extended_quality) for chord in chords] if has_sevenths else chords


def compose_section(rng: np.random.Generator, tonality: Tonality, beat_count: int, has_sevenths: bool) -> list[Chord]:
    """Return the chord of each beat of four or eight measures that start or end on the tonic."""
    chord_weights = CHORD_WEIGHTS[tonality]
    is_functional = rng.random() < (0.7 if has_sevenths else 0.25)
    motion_weights = JAZZ_MOTION_WEIGHTS if is_functional else POP_MOTION_WEIGHTS
    durations = compose_harmonic_rhythm(rng, beat_count)
    # A section that ends on the tonic is composed backwards from it.
    direction = choose_weighted(rng, {1: 0.62, -1: 0.38})
    chords = [next(iter(chord_weights))]
    while len(chords) < len(durations):
        weights = {
            chord: weight * motion_weights[direction * (chord.root - chords[-1].root) % 12]
            for chord, weight in chord_weights.items()
        }
        chords.append(choose_weighted(rng, weights))
    return [chord for chord, duration in zip(chords[::direction], durations, strict=True) for _ in range(duration)]


def compose_harmonic_rhythm(rng: np.random.Generator, beat_count: int) -> list[int]:
    """Return chord durations in beats, two measures at a time."""
    halves = ((beat_count + 1) // 2, beat_count // 2)
    patterns = [(beat_count, beat_count), (2 * beat_count,), (beat_count, *halves), (*halves, beat_count), 2 * halves]
    weights = dict(zip(patterns, rng.dirichlet([1.6, 0.5, 0.25, 0.15, 0.2]), strict=True))
    return [duration for _ in range(choose_option(rng, (2, 4))) for duration in choose_weighted(rng, weights)]
