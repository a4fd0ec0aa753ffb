"""Drum parts: recorded or generated grooves, with added cymbals, fills and hand percussion."""

import numpy as np

from training.data.bank import Bank, DrumKey
from training.rendering.excerpts import BEATS_PER_MEASURE, Grid, cut_measures, place_on_grid
from training.rendering.parts import Notes, Part, create_notes, sort_notes
from training.rendering.randomness import Rng, choose_item, choose_key

STEPS_PER_BEAT = 4
STEPS_PER_MEASURE = BEATS_PER_MEASURE * STEPS_PER_BEAT
HIT_SEC = 0.1
MIN_VELOCITY = 26
MIN_MASKED_VELOCITY = 52
ACCENT_VELOCITY = 100
MAX_BALANCE_GAIN = 1.8
TOMS = (DrumKey.HIGH_TOM, DrumKey.MID_TOM, DrumKey.LOW_TOM)
STRUCK_HI_HATS = (DrumKey.CLOSED_HI_HAT, DrumKey.OPEN_HI_HAT)
TIMEKEEPING_CYMBALS = (*STRUCK_HI_HATS, DrumKey.RIDE, DrumKey.RIDE_BELL)
TIMEKEEPER_WEIGHTS = {
    DrumKey.CLOSED_HI_HAT: 10,
    DrumKey.OPEN_HI_HAT: 3,
    DrumKey.RIDE: 4,
    DrumKey.RIDE_BELL: 0.5,
    DrumKey.LOW_TOM: 1,
    DrumKey.HAND_PERCUSSION: 2,
}
TIMEKEEPING_STEPS = (range(0, 16, 2), range(16), range(0, 16, 4), range(2, 16, 4), (0, 4, 6, 8, 12, 14))
TIMEKEEPING_STEP_WEIGHTS = (8, 2, 3, 1, 3)
BACKBEAT_STEPS = (4, 12)

Hit = tuple[float, DrumKey, float]
"""Beat, drum and velocity."""


def generate_drum_part(rng: Rng, bank: Bank, grid: Grid, written_notes: Notes | None = None) -> Part:
    """Vary `written_notes`, or else a drummer's or a generated groove."""
    if written_notes is not None:
        notes = written_notes.copy()
    elif rng.random() < 0.55:
        notes = choose_recorded_groove(rng, bank, grid)
    else:
        notes = repeat_measure(rng, generate_measure(rng), grid)
    balance_velocities(notes)
    if rng.random() < 0.12:
        notes["pitch"][np.isin(notes["pitch"], STRUCK_HI_HATS)] = DrumKey.RIDE
    fill_probability, crash_probability = choose_item(rng, ((0, 0), (0, 0), (0.15, 0.3), (0.5, 0.5)))
    for downbeat in range(BEATS_PER_MEASURE, grid.beat_count + 1, BEATS_PER_MEASURE):
        if has_fill := rng.random() < fill_probability:
            notes = add_fill(rng, notes, grid, downbeat)
        if rng.random() < crash_probability + 0.3 * has_fill:
            notes = add_crash(rng, notes, grid, downbeat)
    if rng.random() < 0.18:
        steps = choose_item(rng, (*TIMEKEEPING_STEPS, BACKBEAT_STEPS))
        hits = [(step / STEPS_PER_BEAT, DrumKey.HAND_PERCUSSION, rng.uniform(70, 127)) for step in steps]
        notes = np.concatenate([notes, repeat_measure(rng, hits, grid)])
    if rng.random() < 0.08:
        notes = notes[np.isin(notes["pitch"], [drum for drum in DrumKey if rng.random() < 0.5])]
    notes["start_sec"] += rng.normal(0, rng.uniform(0, 0.008), len(notes))
    notes["end_sec"] = notes["sound_end_sec"] = notes["start_sec"] + HIT_SEC
    return Part("drums", sort_notes(remove_masked_strokes(notes)), has_expression=True)


def balance_velocities(notes: Notes) -> None:
    """Raise a drum that is soft throughout, as a mix does, in place. Its ghost strokes stay softer than its accents."""
    for key in np.unique(notes["pitch"]):
        is_drum = notes["pitch"] == key
        notes["velocity"][is_drum] *= np.clip(ACCENT_VELOCITY / notes["velocity"][is_drum].max(), 1, MAX_BALANCE_GAIN)


def remove_masked_strokes(notes: Notes) -> Notes:
    """Remove the faintest strokes, and soft ones under a loud drum, whose labels would teach a network to guess."""
    is_loud_drum = np.isin(notes["pitch"], (DrumKey.KICK, DrumKey.SNARE, *TOMS)) & (notes["velocity"] > 80)
    is_masked = (np.abs(notes["start_sec"][:, None] - notes["start_sec"][is_loud_drum]) < 0.04).any(axis=1)
    return np.compress(notes["velocity"] >= np.where(is_masked, MIN_MASKED_VELOCITY, MIN_VELOCITY), notes)


def choose_recorded_groove(rng: Rng, bank: Bank, grid: Grid) -> Notes:
    """Prefer long performances near the tempo of `grid`."""
    pieces = bank.pieces_by_corpus["groove_midi"]
    note_counts = np.array([piece.span[1] - piece.span[0] for piece in pieces])
    tempo_ratios = np.array([piece.tempo_bpm for piece in pieces]) * grid.beat_sec / 60
    weights = note_counts.clip(max=500) * np.exp(-np.square(np.log(tempo_ratios) / 0.25))
    return place_on_grid(
        cut_measures(rng, bank.get_score_notes(choose_item(rng, pieces, weights)), grid.beat_count), grid
    )


def generate_measure(rng: Rng) -> list[Hit]:
    timekeeper = choose_key(rng, TIMEKEEPER_WEIGHTS)
    off_beat_velocity = rng.uniform(50, 100)
    open_steps = choose_item(rng, ((), (), (), (14,), (6, 14), (2, 6, 10, 14)))
    hits = []
    for step in choose_item(rng, TIMEKEEPING_STEPS, TIMEKEEPING_STEP_WEIGHTS):
        is_open = timekeeper is DrumKey.CLOSED_HI_HAT and step in open_steps
        velocity = off_beat_velocity if step % STEPS_PER_BEAT and not is_open else 100
        hits.append((step, DrumKey.OPEN_HI_HAT if is_open else timekeeper, velocity))
    if rng.random() < 0.3:  # The timekeeping hand also plays the backbeat.
        hits = [hit for hit in hits if hit[0] not in BACKBEAT_STEPS]
    if timekeeper not in STRUCK_HI_HATS and rng.random() < 0.5:
        hits += [(step, DrumKey.PEDAL_HI_HAT, 90) for step in BACKBEAT_STEPS]
    extra_kick_steps = rng.choice([2, 3, 6, 7, 10, 10, 11, 14, 15], rng.integers(4)).tolist()
    kick_steps = {*range(0, STEPS_PER_MEASURE, choose_item(rng, (4, 8, 8, 16))), *extra_kick_steps}
    hits += [(step, DrumKey.KICK, rng.uniform(80, 115)) for step in kick_steps]
    backbeat_drum = choose_key(rng, {DrumKey.SNARE: 10, DrumKey.SIDE_STICK: 1.5, DrumKey.CLAP: 1})
    hits += [(step, backbeat_drum, 105) for step in choose_item(rng, (BACKBEAT_STEPS, (8,), (2, 6, 10, 14)), (8, 1, 1))]
    ghost_probability = choose_item(rng, (0, 0, 0.1, 0.3, 0.8))
    ghost_steps = [step for step in range(STEPS_PER_MEASURE) if step % 4 and rng.random() < ghost_probability]
    hits += [(step, DrumKey.SNARE, rng.uniform(28, 65)) for step in ghost_steps]
    return [(step / STEPS_PER_BEAT, drum, velocity) for step, drum, velocity in hits]


def repeat_measure(rng: Rng, hits: list[Hit], grid: Grid) -> Notes:
    repeated_hits = [
        (downbeat + beat, drum, rng.normal(velocity, 6))
        for downbeat in range(0, grid.beat_count, BEATS_PER_MEASURE)
        for beat, drum, velocity in hits
        if downbeat + beat < grid.beat_count and rng.random() < 0.97
    ]
    return place_hits(repeated_hits, grid)


def add_fill(rng: Rng, notes: Notes, grid: Grid, end_beat: int) -> Notes:
    """Replace what the hands play before `end_beat` with a run over the snare and the toms."""
    start_beat = end_beat - choose_item(rng, (1, 2, 2, 3))
    beats = np.arange(start_beat, end_beat - 0.01, choose_item(rng, (1 / 4, 1 / 4, 1 / 3, 1 / 2)))
    drums = (DrumKey.SNARE, *TOMS)
    drum_indices = rng.integers(len(drums), size=len(beats))
    if rng.random() < 0.7:
        drum_indices.sort()
    hits = [
        (beat, drums[index], rng.normal(92, 14))
        for beat, index in zip(beats.tolist(), drum_indices, strict=True)
        if rng.random() < 0.88
    ]
    is_replaced = is_between_beats(notes, grid, start_beat, end_beat) & (notes["pitch"] != DrumKey.KICK)
    return np.concatenate([notes[~is_replaced], place_hits(hits, grid)])


def add_crash(rng: Rng, notes: Notes, grid: Grid, downbeat: int) -> Notes:
    beat = downbeat + choose_item(rng, (0, 0, 0, 1, 1.5, 2))
    hits = [(beat, DrumKey.CRASH, rng.normal(100, 12))]
    if rng.random() < 0.8:
        hits.append((beat, DrumKey.KICK, rng.normal(100, 10)))
    is_occupied = np.isin(notes["pitch"], (*TIMEKEEPING_CYMBALS, DrumKey.KICK, DrumKey.CRASH))
    is_replaced = is_occupied & is_between_beats(notes, grid, beat, beat + 1 / STEPS_PER_BEAT)
    return np.concatenate([notes[~is_replaced], place_hits(hits, grid)])


def is_between_beats(notes: Notes, grid: Grid, start_beat: float, end_beat: float) -> np.typing.NDArray[np.bool_]:
    """Test the step that is nearest to each note, because a drummer plays early or late."""
    beats = (STEPS_PER_BEAT * (notes["start_sec"] - grid.start_sec) / grid.beat_sec).round() / STEPS_PER_BEAT
    return np.asarray((beats >= start_beat) & (beats < end_beat))


def place_hits(hits: list[Hit], grid: Grid) -> Notes:
    return create_notes([(grid.get_time_sec(beat), 0, drum, velocity) for beat, drum, velocity in hits])
