"""A drum part: the song's own groove, made regular, or a standard one for its meter."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from scorelark.arrangement.simplification import choose_slot_steps
from scorelark.arrangement.song_grid import STEPS_PER_BEAT, GridNote, SongGrid
from scorelark.domain.options import Difficulty
from scorelark.domain.performance import PerformedNote
from scorelark.domain.viterbi import find_cheapest_path

KICK, SNARE, CLOSED_HI_HAT, PEDAL_HI_HAT, CRASH, RIDE = 36, 38, 42, 44, 49, 51
FILL_KEYS = (SNARE, 50, 47, 43)
"""The snare, then the toms from the highest."""
TOM_KEYS = frozenset({41, 43, 45, 47, 48, 50})
EASY_KIT_KEYS = {35: KICK, 37: SNARE, 40: SNARE, 46: CLOSED_HI_HAT, RIDE: CLOSED_HI_HAT, 59: CLOSED_HI_HAT}
GHOST_NOTE_VELOCITY_FRACTION = 0.55
NEIGHBOR_MEASURE_COUNT = 2
UNHEARD_HIT_COST = 0.6
GROOVE_CHANGE_COST = 8.0
"""The unit of both costs is a heard hit that the groove leaves out."""
PHRASE_MEASURE_COUNT = 8
MIN_HI_HAT_INTERVAL_SEC = {Difficulty.EASY: 0.28, Difficulty.MEDIUM: 0.18, Difficulty.FULL: 0.14}
HIT_STEP_COUNT = 2
HIT_VELOCITY = 88


class Hit(NamedTuple):
    offset_steps: int
    key: int


def regularize_groove(notes: Sequence[PerformedNote], grid: SongGrid, difficulty: Difficulty) -> list[GridNote]:
    """Play one groove through each section. Medium also keeps the crashes and the fills."""
    patterns = collect_patterns(notes, grid, difficulty)
    arranged_notes = []
    for measure, pattern, groove in zip(grid.measures, patterns, choose_grooves(patterns), strict=True):
        hits = groove
        is_break = 2 * len(pattern) < len(hits) or not hits
        has_fill = any(hit.key in TOM_KEYS for hit in pattern - hits)
        if is_break or (has_fill and difficulty is not Difficulty.EASY):
            hits = pattern
        elif difficulty is not Difficulty.EASY and Hit(0, CRASH) in pattern:
            hits = add_crash(hits)
        arranged_notes += place_hits(hits, measure)
    return arranged_notes


def collect_patterns(notes: Sequence[PerformedNote], grid: SongGrid, difficulty: Difficulty) -> list[set[Hit]]:
    """Return the hits of each measure, without ghost notes and without those between the slots of `difficulty`."""
    performed_slot_steps, slot_steps = choose_slot_steps(grid, Difficulty.FULL), choose_slot_steps(grid, difficulty)
    loudest_snare_velocity = max((note.velocity for note in notes if note.pitch_midi == SNARE), default=0)
    keys_by_step: dict[int, set[int]] = {}
    for note in notes:
        step = performed_slot_steps * round(grid.convert_to_steps(note.start_sec) / performed_slot_steps)
        is_soft = note.velocity < GHOST_NOTE_VELOCITY_FRACTION * loudest_snare_velocity
        if note.pitch_midi == SNARE and is_soft and step % STEPS_PER_BEAT:
            continue
        key = EASY_KIT_KEYS.get(note.pitch_midi, note.pitch_midi) if difficulty is Difficulty.EASY else note.pitch_midi
        keys_by_step.setdefault(step, set()).add(key)
    return [
        {Hit(step - measure.start, key) for step in measure[::slot_steps] for key in keys_by_step.get(step, ())}
        for measure in grid.measures
    ]


def choose_grooves(patterns: Sequence[set[Hit]]) -> list[set[Hit]]:
    """Return the groove of each measure: the hits that recur somewhere, changing only when the drummer does."""
    windows = [
        patterns[max(0, index - NEIGHBOR_MEASURE_COUNT) : index + NEIGHBOR_MEASURE_COUNT + 1]
        for index in range(len(patterns))
    ]
    grooves = [find_recurring_hits([pattern for pattern in window if pattern]) for window in windows]
    grooves = list({frozenset(groove): groove for groove in grooves}.values())
    misfits = [
        [len(pattern - groove) + UNHEARD_HIT_COST * len(groove - pattern) for groove in grooves] for pattern in patterns
    ]
    path = find_cheapest_path(np.array(misfits), GROOVE_CHANGE_COST * (1 - np.identity(len(grooves))))
    return [grooves[index] for index in path]


def find_recurring_hits(patterns: Sequence[set[Hit]]) -> set[Hit]:
    hit_counts = Counter(hit for pattern in patterns for hit in pattern)
    return {hit for hit, count in hit_counts.items() if 2 * count > len(patterns)}


def add_crash(hits: set[Hit]) -> set[Hit]:
    return hits - {Hit(0, CLOSED_HI_HAT), Hit(0, RIDE)} | {Hit(0, CRASH)}


def place_hits(hits: set[Hit], measure: range) -> list[GridNote]:
    steps_and_keys = [(measure.start + offset_steps, key) for offset_steps, key in hits]
    return [GridNote(key, step, step + HIT_STEP_COUNT, HIT_VELOCITY) for step, key in steps_and_keys if step in measure]


def derive_groove(measures: Sequence[range], grid: SongGrid, difficulty: Difficulty) -> list[GridNote]:
    """Keep time, with a crash at each phrase above easy, a fill before it when full, and a final hit."""
    notes = []
    for index, measure in enumerate(measures):
        hits = build_cymbal_hits(len(measure), grid, difficulty) | build_drum_hits(len(measure), grid, difficulty)
        if index > 0 and measure is measures[-1]:
            hits = {Hit(0, KICK), Hit(0, CRASH)}
        elif difficulty is not Difficulty.EASY and index % PHRASE_MEASURE_COUNT == 0:
            hits = add_crash(hits)
        elif difficulty is Difficulty.FULL and (index + 1) % PHRASE_MEASURE_COUNT == 0:
            hits = add_fill(hits, len(measure), choose_slot_steps(grid, difficulty))
        notes += place_hits(hits, measure)
    return notes


def build_cymbal_hits(step_count: int, grid: SongGrid, difficulty: Difficulty) -> set[Hit]:
    beats = range(0, step_count, STEPS_PER_BEAT)
    if grid.is_swing and difficulty is not Difficulty.EASY:
        skip_beats = [step + grid.eighth_steps for step in beats[1::2]]
        return {Hit(step, RIDE) for step in [*beats, *skip_beats]} | {Hit(step, PEDAL_HI_HAT) for step in beats[1::2]}
    has_eighths = grid.eighth_sec >= MIN_HI_HAT_INTERVAL_SEC[difficulty] and not grid.is_swing
    return {Hit(step, CLOSED_HI_HAT) for step in (range(0, step_count, grid.eighth_steps) if has_eighths else beats)}


def build_drum_hits(step_count: int, grid: SongGrid, difficulty: Difficulty) -> set[Hit]:
    """Alternate kick and snare, or play a waltz. Above easy, the kick also leads into the strong beats."""
    beats = range(0, step_count, STEPS_PER_BEAT)
    kick_steps = beats[:: 3 if len(beats) % 3 == 0 else 2]
    hits = {Hit(step, KICK if step in kick_steps else SNARE) for step in beats}
    if difficulty is Difficulty.EASY or grid.is_swing:
        return hits
    anticipated_steps = [*kick_steps[1:], step_count] if difficulty is Difficulty.FULL else kick_steps[1:]
    return hits | {Hit(step - grid.eighth_steps, KICK) for step in anticipated_steps}


def add_fill(hits: set[Hit], step_count: int, slot_steps: int) -> set[Hit]:
    """Replace the last beat with a run down the drums."""
    steps = range(step_count - STEPS_PER_BEAT, step_count, slot_steps)
    fill = {Hit(step, FILL_KEYS[index * len(FILL_KEYS) // len(steps)]) for index, step in enumerate(steps)}
    return {hit for hit in hits if hit.offset_steps < steps.start} | fill
