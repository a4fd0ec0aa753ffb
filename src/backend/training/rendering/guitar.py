"""Generated guitar parts: strummed or picked chord shapes, and improvised lines."""

from collections.abc import Iterator
from enum import Enum, auto

import numpy as np

from scorelark.domain.instruments import INSTRUMENTS
from training.rendering.excerpts import BEATS_PER_MEASURE, Grid
from training.rendering.expression import VELOCITY_RANGE
from training.rendering.parts import Notes, Part, create_notes, remove_overlaps
from training.rendering.randomness import Curve, Rng, choose_item, choose_key, draw_log_uniform


class Stroke(Enum):
    REST = auto()
    DOWN = auto()
    UP = auto()
    BASS = auto()
    TREBLE = auto()
    """All strings but the bass, plucked together."""
    SINGLE = auto()
    MUTED = auto()


STYLES: tuple[tuple[dict[Stroke, float], dict[Stroke, float]], ...] = (
    ({Stroke.DOWN: 8, Stroke.REST: 1.5, Stroke.MUTED: 0.5}, {Stroke.UP: 5, Stroke.REST: 4, Stroke.DOWN: 1}),
    ({Stroke.DOWN: 5, Stroke.BASS: 4, Stroke.REST: 1}, {Stroke.UP: 3, Stroke.SINGLE: 2, Stroke.REST: 5}),
    ({Stroke.DOWN: 5, Stroke.MUTED: 3, Stroke.REST: 2}, {Stroke.UP: 3, Stroke.MUTED: 3, Stroke.REST: 4}),
    ({Stroke.BASS: 4, Stroke.TREBLE: 3, Stroke.DOWN: 2, Stroke.REST: 1}, {Stroke.TREBLE: 4, Stroke.REST: 6}),
    ({Stroke.BASS: 4, Stroke.SINGLE: 6, Stroke.TREBLE: 1}, {Stroke.SINGLE: 8, Stroke.REST: 2}),
)
"""Stroke weights on even and on odd steps, for strumming, country, funk, bossa nova and fingerpicking."""
STYLE_WEIGHTS = (4, 1.5, 1.5, 1.5, 1.5)
ADDED_INTERVALS = (2, 5, 9, 10, 10, 11)
HAND_SPAN_FRETS = 4
MUTED_NOTE_SEC = 0.012

Chord = list[int]
"""Pitch classes, starting with the bass."""


def generate_accompaniment(rng: Rng, instrument: str, harmony: Notes, grid: Grid) -> Part:
    """Play the chords that `harmony` outlines, in a random pattern that repeats each measure."""
    chord_beats = choose_item(rng, (2, 4, 4))
    has_power_chords = instrument == "electric_guitar" and rng.random() < 0.35
    position = choose_item(rng, (0, 0, int(rng.integers(1, 9))))
    string_interval_sec = draw_log_uniform(rng, 0.002, 0.016)
    ring_sec = rng.uniform(0.08, 0.35) if rng.random() < 0.3 else 3
    log_gain_deviation = rng.uniform(0.1, 0.24)
    strokes = list(generate_strokes(rng, grid))
    rows = []
    for first_beat in range(0, grid.beat_count, chord_beats):
        chord_end_sec = grid.get_time_sec(first_beat + chord_beats)
        chord = estimate_chord(rng, harmony, grid.get_time_sec(first_beat), chord_end_sec)
        shape = build_power_chord(rng, chord) if has_power_chords else build_shape(rng, instrument, chord, position)
        release_sec = chord_end_sec - rng.uniform(0, 0.12)
        for beat, stroke in strokes:
            if first_beat <= beat < first_beat + chord_beats:
                pitches = select_strings(rng, shape, stroke)
                delays_sec = np.cumsum(string_interval_sec * rng.lognormal(0, 0.5, len(pitches)))
                starts_sec = grid.get_time_sec(beat) + rng.normal(0, 0.01) + delays_sec - delays_sec.mean()
                velocities = generate_velocities(rng, stroke, len(pitches), log_gain_deviation)
                for start_sec, pitch, velocity in zip(starts_sec, pitches, velocities, strict=True):
                    held_sec = max(0.07, min(ring_sec * rng.lognormal(0, 0.15), release_sec - start_sec))
                    duration_sec = MUTED_NOTE_SEC if stroke is Stroke.MUTED else held_sec
                    rows.append((start_sec, start_sec + duration_sec, pitch, velocity))
    return Part(instrument, remove_overlaps(create_notes(rows), False, rng.uniform(0, 0.035)), has_expression=True)


def generate_velocities(rng: Rng, stroke: Stroke, string_count: int, log_gain_deviation: float) -> Curve:
    """Vary the whole stroke and each string, some of which the pick barely touches."""
    log_gains = log_gain_deviation * (rng.normal() + rng.normal(size=string_count))
    return np.asarray(((66 if stroke is Stroke.UP else 86) * np.exp(log_gains)).clip(*VELOCITY_RANGE))


def generate_strokes(rng: Rng, grid: Grid) -> Iterator[tuple[float, Stroke]]:
    """Yield (beat, stroke), without rests."""
    steps_per_beat = 4 if grid.beat_sec > 0.48 and rng.random() < 0.45 else 2
    style = choose_item(rng, STYLES, STYLE_WEIGHTS)
    pattern = [choose_key(rng, style[step % 2]) for step in range(BEATS_PER_MEASURE * steps_per_beat)]
    for step in range(grid.beat_count * steps_per_beat):
        stroke = pattern[step % len(pattern)] if rng.random() < 0.8 else choose_key(rng, style[step % 2])
        if stroke is not Stroke.REST:
            yield step / steps_per_beat, stroke


def estimate_chord(rng: Rng, harmony: Notes, start_sec: float, end_sec: float) -> Chord:
    """Return the bass and the longest pitch classes between `start_sec` and `end_sec`, or a random triad."""
    overlaps_sec = (harmony["end_sec"].clip(max=end_sec) - harmony["start_sec"].clip(start_sec)).clip(0)
    sounding_pitches = harmony["pitch"][overlaps_sec > 0]
    bass = int(sounding_pitches.min() if len(sounding_pitches) else rng.integers(12)) % 12
    durations_sec = np.bincount(harmony["pitch"] % 12, overlaps_sec, 12)
    durations_sec[bass] = 0
    chord = [bass, *(int(index) for index in np.argsort(-durations_sec)[: rng.integers(2, 4)] if durations_sec[index])]
    if len(chord) < 3:
        chord = [bass, (bass + choose_item(rng, (3, 4))) % 12, (bass + 7) % 12]
    if rng.random() < 0.15:
        chord.append((bass + choose_item(rng, ADDED_INTERVALS)) % 12)
    return chord


def build_shape(rng: Rng, instrument: str, chord: Chord, position: int) -> list[int]:
    """Return pitches of `chord` that a hand at fret `position` reaches, in the order of a downstroke."""
    open_pitches = INSTRUMENTS[instrument].tuning[::-1]
    shape: list[int] = []
    for string_index, open_pitch in enumerate(open_pitches):
        reachable = range(open_pitch + position, open_pitch + position + HAND_SPAN_FRETS + (not shape))
        is_bass_needed = not shape and len(open_pitches) - string_index > 4
        pitches = [pitch for pitch in reachable if pitch % 12 in (chord[:1] if is_bass_needed else chord)]
        new_pitches = [pitch for pitch in pitches if all((pitch - used) % 12 for used in shape)]
        if candidates := new_pitches or [pitch for pitch in pitches if pitch not in shape]:
            shape.append(choose_item(rng, candidates))
    if len(shape) > 4 and rng.random() < 0.35:
        return choose_item(rng, (shape[-3:], shape[-4:], shape[:4], [shape[0], *shape[2:5]]))
    return shape or list(open_pitches)


def build_power_chord(rng: Rng, chord: Chord) -> list[int]:
    lowest = INSTRUMENTS["electric_guitar"].pitch_range[0]
    root = lowest + (chord[0] - lowest) % 12
    return [root, root + 7, root + 12][: rng.integers(2, 4)]


def select_strings(rng: Rng, shape: list[int], stroke: Stroke) -> list[int]:
    match stroke:
        case Stroke.BASS:
            return shape[:1]
        case Stroke.SINGLE:
            return [choose_item(rng, shape[1:] or shape)]
        case Stroke.TREBLE:
            return shape[1:][-3:] or shape
        case Stroke.UP:
            return shape[::-1][: rng.integers(2, 6)]
        case _:
            return shape if rng.random() < 0.65 else shape[: rng.integers(2, 6)]
