"""The errors of note detection, applied to performed notes in seconds."""

import numpy as np

from scorelark.analysis.rhythm.note_array import DRUM_CLASS_BASIS, PITCH_COUNT, NoteArray, RealArray, sort_notes
from training.rhythm.sampling import choose_option

FALSE_NOTE_INTERVALS = (-12, 12, 12, 12, 19, 7, 1, -1, 2, -2)
FALSE_DRUM_PITCHES = (36, 38, 42, 45, 51)
FALSE_NOTE_ATTENUATION = 15
MIN_DURATION_SEC = 0.06


def add_transcription_errors(rng: np.random.Generator, notes: NoteArray) -> NoteArray:
    severity = choose_option(rng, (0.2, 0.6, 1, 1))
    notes = perturb_measurements(rng, notes, severity)
    detected_notes = notes.compress(rng.random(len(notes)) > severity * compute_miss_rates(rng, notes))
    return sort_notes(np.concatenate([detected_notes, *generate_false_notes(rng, notes, severity)], dtype=notes.dtype))


def perturb_measurements(rng: np.random.Generator, notes: NoteArray, severity: float) -> NoteArray:
    """Add noise to starts and velocities, and let reverberation, pedal and decay change the durations."""
    count, parts = len(notes), notes["part"] - notes["part"].min()
    durations_sec = notes["end"] - notes["start"] + choose_option(rng, (0, 0, 0.2, 0.6)) * rng.random(count)
    durations_sec *= rng.lognormal(-0.1, severity * rng.uniform(0.15, 0.6), count)
    durations_sec = np.minimum(durations_sec, rng.uniform(0.4, 3.5) * rng.lognormal(0, 0.4, count))
    part_deviations_sec = rng.exponential(0.008, parts.max() + 1)[parts] * ~notes["is_drum"]
    perturbed = notes.copy()
    perturbed["start"] += rng.normal(0, 1, count) * (0.003 + part_deviations_sec)
    perturbed["end"] = perturbed["start"] + durations_sec.clip(MIN_DURATION_SEC)
    perturbed["velocity"] = 80 + rng.uniform(0, 1.2) * (notes["velocity"] - notes["velocity"].mean())
    perturbed["velocity"] += rng.normal(0, rng.uniform(2, 11), count) + rng.normal(0, 3, PITCH_COUNT)[notes["pitch"]]
    return perturbed


def compute_miss_rates(rng: np.random.Generator, notes: NoteArray) -> RealArray:
    """Return each note's probability of being missed, which is highest for soft notes among many parts."""
    part_ids, parts = np.unique(notes["part"], return_inverse=True)
    part_rates = rng.uniform(0, min(0.6, 0.1 + 0.07 * len(part_ids)), len(part_ids))
    drum_rates = DRUM_CLASS_BASIS @ rng.random(DRUM_CLASS_BASIS.shape[1]) ** 3
    rates = np.where(notes["is_drum"], drum_rates[notes["pitch"]], part_rates[parts])
    return np.asarray(rates * 80 / notes["velocity"].clip(20))


def generate_false_notes(rng: np.random.Generator, notes: NoteArray, severity: float) -> list[NoteArray]:
    """Return wrong pitches, repeated onsets within long notes, and wrong drum hits."""
    is_pitched = ~notes["is_drum"]
    max_rates = (
        0.25 * is_pitched,
        0.6 * is_pitched * (notes["end"] - notes["start"]),
        np.where(is_pitched, 0.05 * notes["is_drum"].any(), 0.4),
    )
    wrong_pitches, repeats, wrong_hits = (
        notes.compress(rng.random(len(notes)) < severity * rates * rng.random() ** 2) for rates in max_rates
    )
    wrong_pitches["pitch"] += rng.choice(FALSE_NOTE_INTERVALS, len(wrong_pitches))
    wrong_pitches["pitch"] = wrong_pitches["pitch"].clip(0, PITCH_COUNT - 1)
    wrong_pitches["end"] -= rng.uniform(0, 0.7, len(wrong_pitches)) * (wrong_pitches["end"] - wrong_pitches["start"])
    repeats["start"] += rng.random(len(repeats)) * (repeats["end"] - repeats["start"])
    wrong_hits["pitch"], wrong_hits["is_drum"] = rng.choice(FALSE_DRUM_PITCHES, len(wrong_hits)), True
    for false_notes in wrong_pitches, repeats, wrong_hits:
        false_notes["velocity"] -= FALSE_NOTE_ATTENUATION * rng.random()
    return [wrong_pitches, repeats, wrong_hits]
