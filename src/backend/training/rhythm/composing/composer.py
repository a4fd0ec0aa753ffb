"""Assembly of generated pieces."""

import numpy as np

from scorelark.analysis.rhythm.labels import find_meter_index
from scorelark.analysis.rhythm.note_array import NOTE_DTYPE, sort_notes
from scorelark.domain.meter import parse_time_signature
from training.rhythm.composing.accompaniment import compose_accompaniment
from training.rhythm.composing.progressions import Tonality, compose_progression
from training.rhythm.composing.solos import choose_soloist, compose_solo
from training.rhythm.composing.styles import STYLES
from training.rhythm.expression import apply_swing
from training.rhythm.piece import BEAT_DTYPE, Piece
from training.rhythm.sampling import choose_weighted

MIN_BEAT_COUNT = 96
TONALITY_WEIGHTS = {Tonality.MAJOR: 0.55, Tonality.MINOR: 0.32, Tonality.BLUES: 0.13}


def compose_piece(rng: np.random.Generator) -> Piece:
    """Return an accompaniment and a solo line in a random style."""
    style = choose_weighted(rng, {style: style.weight for style in STYLES.values()})
    meter = parse_time_signature(style.time_signature)
    slowest_bpm, fastest_bpm = style.tempo_bpm
    period_sec = 60 / (slowest_bpm * (fastest_bpm / slowest_bpm) ** rng.beta(1.6, 1.6))
    tonality = choose_weighted(rng, TONALITY_WEIGHTS)
    measure_count = -(-MIN_BEAT_COUNT // meter.beat_count)
    has_sevenths = rng.random() < style.seventh_probability
    chords = compose_progression(rng, tonality, measure_count, meter.beat_count, has_sevenths)
    soloist = choose_soloist(rng, tonality, style, period_sec)
    parts = [
        compose_accompaniment(rng, style, chords, period_sec),
        compose_solo(rng, soloist, chords, meter, period_sec),
    ]
    notes = np.array([(*note, index, False) for index, part in enumerate(parts) for note in part], NOTE_DTYPE)
    if rng.random() < style.swing_probability:
        notes = apply_swing(rng, notes)
    beats = np.zeros(len(chords), BEAT_DTYPE)
    beats["period_sec"] = period_sec
    beats["meter"] = find_meter_index(meter)
    beats["index_in_measure"] = np.arange(len(chords)) % meter.beat_count
    beats["chord"] = [chord.class_index for chord in chords]
    beats["key"] = 12 * (tonality is Tonality.MINOR)
    return Piece(sort_notes(notes), beats, style.is_classical)
