"""A performed line in the rhythms that a difficulty allows. Ornaments that are too quick for them are left out."""

from collections.abc import Sequence
from itertools import groupby

import numpy as np

from scorelark.arrangement.song_grid import STEPS_PER_BEAT, GridNote, SongGrid, round_to_beat
from scorelark.domain.options import Difficulty
from scorelark.domain.performance import PerformedNote
from scorelark.domain.viterbi import find_cheapest_path

SHORTEST_NOTE_SEC = {Difficulty.EASY: 0.17, Difficulty.MEDIUM: 0.155, Difficulty.FULL: 0.085}
MAX_EASY_BEAT_SEC = 0.9
"""In a slower song even an easy arrangement has sixteenths, because the tune moves in them."""
TRIPLET_STEPS = STEPS_PER_BEAT // 3
TRIPLET_TOLERANCE_BEATS = 0.07
CANDIDATE_SLOT_OFFSETS = (-1, 0, 1, 2)
TIMING_DEVIATION_SEC = 0.065
TYPICAL_NOTE_SEC = 0.3
MAX_NOTE_WEIGHT = 2
"""A long note resists displacement up to this many times more than a short one."""
WEAK_SLOT_COST = 1.2
"""For an onset between the eighths."""
SYNCOPATION_COST = 2.5
"""For such an onset that does not lead straight into another, or that comes just after an empty beat."""
OMISSION_COST_PER_SEC = 30.0
MIN_LINE_VELOCITY = 84


def choose_slot_steps(grid: SongGrid, difficulty: Difficulty) -> int:
    """Return the length of the shortest note that `difficulty` allows at the song's tempo."""
    slot_counts = [1, 3, 6] if grid.time_signature.is_compound else [1, 2, 4]
    if grid.is_swing or (difficulty is Difficulty.EASY and grid.beat_sec < MAX_EASY_BEAT_SEC):
        slot_counts.pop()
    playable_counts = [count for count in slot_counts if grid.beat_sec / count >= SHORTEST_NOTE_SEC[difficulty]]
    return STEPS_PER_BEAT // max(playable_counts, default=1)


def simplify_line(notes: Sequence[PerformedNote], grid: SongGrid, difficulty: Difficulty) -> list[GridNote]:
    """Put the non-overlapping `notes` on the grid, keeping the longest of those that land on one step."""
    slot_steps = choose_slot_steps(grid, difficulty)
    start_steps = choose_start_steps(notes, grid, slot_steps)
    if difficulty is not Difficulty.EASY and not grid.time_signature.is_compound:
        start_steps = restore_triplets(notes, start_steps, grid)
    groups = groupby(sorted(zip(start_steps, notes, strict=True), key=lambda pair: pair[0]), lambda pair: pair[0])
    notes_by_step = {
        step: max((note for _, note in group), key=lambda note: note.duration_sec) for step, group in groups
    }
    line: list[GridNote] = []
    for start_step, note in reversed(notes_by_step.items()):
        end_step = choose_end_step(
            start_step, grid.convert_to_steps(note.end_sec), line[-1].start_step if line else None
        )
        line.append(
            GridNote(note.pitch_midi, start_step, end_step, max(note.velocity, MIN_LINE_VELOCITY), note.confidence)
        )
    return line[::-1]


def choose_start_steps(notes: Sequence[PerformedNote], grid: SongGrid, slot_steps: int) -> list[int]:
    """Weigh each onset's displacement against losing a note and against a weak position in the beat."""
    exact_steps = np.array([grid.convert_to_steps(note.start_sec) for note in notes])[:, None]
    steps = slot_steps * (exact_steps // slot_steps + CANDIDATE_SLOT_OFFSETS).astype(int)
    errors_sec = (steps - exact_steps) / STEPS_PER_BEAT * grid.beat_sec
    is_weak = steps % grid.eighth_steps > 0
    weights = np.sqrt([[note.duration_sec / TYPICAL_NOTE_SEC] for note in notes]).clip(1, MAX_NOTE_WEIGHT)
    state_costs = weights * np.abs(errors_sec) / TIMING_DEVIATION_SEC + WEAK_SLOT_COST * is_weak
    intervals = steps[1:, None, :] - steps[:-1, :, None]
    omission_costs = OMISSION_COST_PER_SEC * np.diff([note.start_sec for note in notes])[:, None, None]
    transition_costs = np.where(intervals < 0, np.inf, omission_costs * (intervals == 0))
    follows_beat = is_weak & (steps % STEPS_PER_BEAT == slot_steps)
    is_syncopated = (is_weak[:-1, :, None] | follows_beat[1:, None, :]) & (intervals > slot_steps)
    transition_costs += SYNCOPATION_COST * is_syncopated
    return [
        int(row[index]) for row, index in zip(steps, find_cheapest_path(state_costs, transition_costs), strict=True)
    ]


def restore_triplets(notes: Sequence[PerformedNote], start_steps: list[int], grid: SongGrid) -> list[int]:
    """Return `start_steps` with a triplet in each beat that holds exactly three evenly spaced notes."""
    restored_steps = list(start_steps)
    tolerance_sec = TRIPLET_TOLERANCE_BEATS * grid.beat_sec
    beat_indices = [int(grid.convert_to_steps(note.start_sec + 2 * tolerance_sec) // STEPS_PER_BEAT) for note in notes]
    for beat_index, group in groupby(range(len(notes)), lambda index: beat_indices[index]):
        indices = list(group)
        steps = range(beat_index * STEPS_PER_BEAT, (beat_index + 1) * STEPS_PER_BEAT, TRIPLET_STEPS)
        if len(indices) != len(steps):
            continue
        errors_sec = [
            notes[index].start_sec - grid.convert_to_seconds(step) for index, step in zip(indices, steps, strict=True)
        ]
        if max(map(abs, errors_sec)) <= tolerance_sec:
            restored_steps[indices[0] : indices[-1] + 1] = steps
    return restored_steps


def choose_end_step(start_step: int, release_step: float, next_start_step: int | None) -> int:
    """Hold a note up to the next one, unless there is room for a rest that starts on a beat."""
    next_beat_step = (start_step // STEPS_PER_BEAT + 1) * STEPS_PER_BEAT
    # Players release early, so a release rounds up sooner than down.
    end_step = max(next_beat_step, round_to_beat(release_step + STEPS_PER_BEAT / 6))
    if next_start_step is not None and next_start_step - end_step < STEPS_PER_BEAT:
        return next_start_step
    return end_step
