"""A random melody for given syllables, and the pitch curve of an untrained singer who sings it."""

from itertools import pairwise

import numpy as np

from training.data.bank import Labels
from training.rendering.lines import SCALES
from training.rendering.randomness import Curve, Rng, choose_item, choose_key, generate_curve

RANGE_SEMITONES = 7
SCALE_STEP_WEIGHTS = {0: 6, 1: 5, -1: 6, 2: 2, -2: 2, 3: 0.7, -3: 0.6, 4: 0.4, -4: 0.3}
MELISMA_STEP_WEIGHTS = {1: 4, -1: 6, 2: 0.7, -2: 1}
MIN_MELISMA_NOTE_SEC = 0.09
MAX_LEGATO_GAP_SEC = 0.15


def generate_melody(rng: Rng, starts_sec: Curve, ends_sec: Curve, median_pitch: int) -> Labels:
    """Return a random walk on a scale, with one note for each syllable or several for a melisma."""
    scale, tonic = choose_item(rng, SCALES, (2, 0.5, 4)), rng.integers(12)
    pitch_range = range(median_pitch - RANGE_SEMITONES, median_pitch + RANGE_SEMITONES)
    pitches = [pitch for pitch in pitch_range if (pitch - tonic) % 12 in scale]
    intonation_semitones, melisma_probability = rng.uniform(0.08, 0.3), rng.uniform(0.05, 0.5)
    index, notes = len(pitches) // 2, []
    for start_sec, end_sec in zip(starts_sec.tolist(), ends_sec.tolist(), strict=True):
        bounds_sec = [start_sec]
        while end_sec - bounds_sec[-1] > 2 * MIN_MELISMA_NOTE_SEC and rng.random() < melisma_probability:
            bounds_sec.append(rng.uniform(bounds_sec[-1] + MIN_MELISMA_NOTE_SEC, end_sec - MIN_MELISMA_NOTE_SEC))
        for note_start_sec, note_end_sec in pairwise([*bounds_sec, end_sec]):
            step = choose_key(rng, SCALE_STEP_WEIGHTS if note_start_sec == start_sec else MELISMA_STEP_WEIGHTS)
            index = int(np.clip(index + (step if 0 <= index + step < len(pitches) else -step), 0, len(pitches) - 1))
            notes.append((note_start_sec, note_end_sec, rng.normal(pitches[index], intonation_semitones)))
    return tuple(notes)


def generate_pitch_curve(rng: Rng, notes: Labels, times_sec: Curve) -> Curve:
    """Return MIDI pitches with glides that overshoot, scoops, falls, drift and vibrato."""
    curve = notes[0][2] + rng.uniform(0.04, 0.2) * generate_curve(rng, len(times_sec), 2 + int(9 * times_sec[-1]))
    vibrato_semitones, vibrato_hz = max(0, rng.uniform(-0.3, 0.9)), rng.uniform(4.5, 6.8)
    scoop_semitones = rng.uniform(0.2, 1.5)
    for (_, previous_end_sec, previous_pitch), (start_sec, end_sec, pitch) in pairwise([notes[0], *notes]):
        elapsed_sec, duration_sec = times_sec - start_sec, end_sec - start_sec
        gap_sec = max(0, start_sec - previous_end_sec)
        glide = (elapsed_sec + gap_sec / 2) / min(rng.uniform(0.02, 0.055), duration_sec / 3)
        overshoot = rng.uniform(0, 0.3) * glide * np.exp(-np.square(glide / 2.2))
        curve += (pitch - previous_pitch) * (1 + np.tanh(glide) + overshoot) / 2
        if gap_sec:
            scoop_sec = min(rng.uniform(0.03, 0.09), duration_sec / 3)
            curve -= scoop_semitones * rng.normal(0.8, 0.8) * np.exp(-np.square((elapsed_sec + 0.01) / scoop_sec))
        if gap_sec > MAX_LEGATO_GAP_SEC:
            curve -= scoop_semitones * rng.normal(0.7, 1) * np.exp(-np.square((times_sec - previous_end_sec) / 0.05))
        depths = (elapsed_sec / rng.uniform(0.15, 0.4) - 0.5).clip(0, 1) * ((end_sec - times_sec) / 0.04).clip(0, 1)
        curve += vibrato_semitones * depths * np.sin(2 * np.pi * (vibrato_hz * elapsed_sec + rng.random()))
    return curve
