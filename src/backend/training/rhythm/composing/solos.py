"""Improvised single-note lines: phrases of repeated motifs, with pickups, syncopations and rests."""

from dataclasses import dataclass

import numpy as np

from scorelark.domain.meter import TimeSignature, parse_time_signature
from training.rhythm.composing.progressions import Chord, Tonality
from training.rhythm.composing.styles import ComposedNote, Style
from training.rhythm.sampling import choose_option, choose_weighted

# A cell is the rhythm of one beat: "x" is an onset and "." is none.
EIGHTH_CELLS = {"xx": 10, "x.": 6, ".x": 3.5, "..": 2, "xxx": 0.8, "x.xx": 0.5, "xxx.": 0.3, "xxxx": 0.3}
SIXTEENTH_CELLS = {
    **{"xx": 7, "x.": 4, ".x": 2, "..": 1.5, "xxxx": 3, "x.xx": 2.5, "xxx.": 1.5, "x..x": 2, "xx.x": 1.5},
    **{"..xx": 1.5, ".xxx": 1, ".xx.": 0.8, ".x.x": 0.6, "...x": 0.6, "xx..": 0.6, "xxx": 0.5},
}
COMPOUND_CELLS = {"xxx": 6, "x.x": 6, "x..": 4, "..x": 1, ".xx": 1, "x..xx.": 0.7, "x.xxx.": 0.7, "xx.": 0.4}
DANCE_CELLS = {"x.": 8, "..": 3, "xx": 4, ".x": 0.6, "x..x": 0.6, "xxx": 0.3}
FAST_CELLS = {"x.": 8, "..": 3, "xx": 5, ".x": 1.5}

SCALES = {
    Tonality.MAJOR: ((0, 2, 4, 5, 7, 9, 11), (0, 2, 4, 5, 7, 9, 11), (0, 2, 4, 7, 9)),
    Tonality.MINOR: ((0, 2, 3, 5, 7, 8, 10), (0, 2, 3, 5, 7, 8, 10), (0, 3, 5, 7, 10), (0, 2, 3, 5, 7, 10)),
    Tonality.BLUES: ((0, 3, 5, 6, 7, 10), (0, 2, 3, 4, 7, 9), (0, 2, 4, 5, 7, 9, 10), (0, 3, 4, 5, 7, 9, 10)),
}
# Indexed by the size of a melodic interval in semitones.
INTERVAL_WEIGHTS = (1.3, 3, 4, 2.2, 1.1, 0.8, 0.1, 0.3, 0.12, 0.12)
PITCH_SPREAD_SEMITONES = 7
GRACE_NOTE_SEC = 0.07


@dataclass(frozen=True)
class Soloist:
    cell_weights: dict[str, float]
    scale: tuple[int, ...]
    center_pitch: int
    chord_tone_weight: float
    anticipation_probability: float


def compose_solo(
    rng: np.random.Generator, soloist: Soloist, chords: list[Chord], meter: TimeSignature, period_sec: float
) -> list[ComposedNote]:
    """Improvise over `chords`, which has one entry per beat."""
    notes: list[ComposedNote] = []
    phrase_start, pitch = 0, soloist.center_pitch
    while phrase_start < len(chords):
        phrase_length = meter.beat_count * choose_weighted(rng, {1: 0.25, 2: 0.55, 4: 0.2})
        onsets = compose_phrase_rhythm(rng, soloist, phrase_length, meter)
        # Reusing the seed of the pitch choices repeats a motif's contour over new chords.
        motif_seed = rng.integers(1 << 32)
        for _ in range(choose_weighted(rng, {1: 0.65, 2: 0.3, 3: 0.05})):
            earliest_start = notes[-1][0] + 0.4 if notes else 0
            starts = [start for onset in onsets if earliest_start <= (start := phrase_start + onset) < len(chords)]
            notes += compose_phrase(np.random.default_rng(motif_seed), soloist, starts, chords, pitch)
            phrase_start += phrase_length
        pitch = (notes[-1][2] if notes else pitch) + int(rng.integers(-3, 6))
    return add_ornaments(rng, notes, period_sec)


def choose_soloist(rng: np.random.Generator, tonality: Tonality, style: Style, period_sec: float) -> Soloist:
    if parse_time_signature(style.time_signature).is_compound:
        cells = COMPOUND_CELLS
    elif style.is_classical:
        cells = DANCE_CELLS
    elif period_sec < 0.3:
        cells = FAST_CELLS
    else:
        cells = SIXTEENTH_CELLS if period_sec > rng.uniform(0.46, 0.75) else EIGHTH_CELLS
    syncopation = 1 if style.is_classical else choose_option(rng, (0.7, 1, 1.5, 3))
    concentrations = [0.7 * weight * syncopation ** cell.startswith(".x") for cell, weight in cells.items()]
    return Soloist(
        cell_weights=dict(zip(cells, rng.dirichlet(concentrations), strict=True)),
        scale=choose_option(rng, SCALES[tonality]),
        center_pitch=int(rng.integers(56, 72)),
        chord_tone_weight=rng.uniform(1.5, 7),
        anticipation_probability=0 if style.is_classical else rng.uniform(0, 0.6),
    )


def compose_phrase_rhythm(rng: np.random.Generator, soloist: Soloist, length: int, meter: TimeSignature) -> list[float]:
    """Return onsets in beats from the first downbeat of a phrase of `length` beats; those of a pickup are negative."""
    first_beat = choose_weighted(rng, {0: 0.45, 1: 0.2, -1: 0.22, -2: 0.13})
    final_beat_weights = {
        beat: 4 if beat % meter.beat_count == 0 else 2 - beat % 2
        for beat in range(max(1, length - meter.beat_count - 2), max(2, length + min(first_beat, 0)))
    }
    final_beat = choose_weighted(rng, final_beat_weights)
    onsets, cell = [], choose_weighted(rng, soloist.cell_weights)
    for beat in range(first_beat, final_beat):
        onsets += [beat + index / len(cell) for index, symbol in enumerate(cell) if symbol == "x"]
        cell = cell if rng.random() < 0.2 else choose_weighted(rng, soloist.cell_weights)
    is_final_note_anticipated = onsets and onsets[-1] % 1 >= 0.5 and rng.random() < soloist.anticipation_probability
    skipped_count = int(rng.random() < 0.35)
    return onsets[skipped_count:] + ([] if is_final_note_anticipated else [final_beat])


def compose_phrase(
    rng: np.random.Generator, soloist: Soloist, starts: list[float], chords: list[Chord], pitch: int
) -> list[ComposedNote]:
    """Walk from `pitch` through the scale, preferring chord tones on long notes and on beats."""
    notes = []
    for index, start in enumerate(starts):
        end = starts[index + 1] if index + 1 < len(starts) else start + rng.uniform(0.4, 2)
        emphasis = min(1, 0.15 + 0.35 * (start % 1 == 0) + 0.7 * (end - start > 0.7))
        chord_tones = chords[min(int(start + 0.5 * (end - start > 0.5)), len(chords) - 1)].pitch_classes
        weights = {}
        for candidate in range(pitch - len(INTERVAL_WEIGHTS) + 1, pitch + len(INTERVAL_WEIGHTS)):
            is_chord_tone = candidate % 12 in chord_tones
            scale_weight = 1 if candidate % 12 in soloist.scale else 0.02 + 0.2 * is_chord_tone
            range_weight = 0.6 ** (((candidate - soloist.center_pitch) / PITCH_SPREAD_SEMITONES) ** 2)
            harmony_weight = soloist.chord_tone_weight ** (emphasis * is_chord_tone)
            weights[candidate] = INTERVAL_WEIGHTS[abs(candidate - pitch)] * scale_weight * range_weight * harmony_weight
        pitch = choose_weighted(rng, weights)
        notes.append((start, end, pitch, 78 + 10 * emphasis))
    return notes


def add_ornaments(rng: np.random.Generator, notes: list[ComposedNote], period_sec: float) -> list[ComposedNote]:
    """Add slides into longer notes, and double stops."""
    slide_probability, double_stop_probability = 0.3 * rng.random(2) ** [1.5, 4]
    grace_beats = GRACE_NOTE_SEC / period_sec
    ornamented = []
    for start, end, pitch, velocity in notes:
        delay = 0.0
        if end - start > 3 * grace_beats and rng.random() < slide_probability:
            delay = rng.uniform(0.3, 1.2) * grace_beats
            ornamented.append((start + delay - grace_beats, start + delay, pitch - int(rng.integers(1, 3)), velocity))
        elif rng.random() < double_stop_probability:
            ornamented.append((start, end, pitch - choose_option(rng, (5, 12)), velocity))
        ornamented.append((start + delay, end, pitch, velocity))
    return ornamented
