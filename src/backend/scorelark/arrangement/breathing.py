"""Rests in which a wind player or a singer can breathe."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.arrangement.song_grid import STEPS_PER_BEAT, GridNote, SongGrid
from scorelark.domain.options import Difficulty

MAX_PHRASE_SEC = {Difficulty.EASY: 8, Difficulty.MEDIUM: 10, Difficulty.FULL: 12}
BREATH_STEPS = STEPS_PER_BEAT
OMITTED_NOTE_COST = 3.0
MID_MEASURE_COST = 1.0
OFF_BEAT_COST = 1.0
EARLY_BREATH_COST = 2.0
"""For a breath at the very start of the phrase; it falls to zero at the phrase's limit."""


def add_breaths(melody: Sequence[GridNote], grid: SongGrid, difficulty: Difficulty) -> list[GridNote]:
    """Open a rest of one beat in each phrase that is too long, if possible at the end of a long note."""
    max_phrase_steps = max(round(MAX_PHRASE_SEC[difficulty] / grid.beat_sec), 4) * STEPS_PER_BEAT
    downbeat_steps = {measure.start for measure in grid.measures}
    notes: list[GridNote] = []
    phrase: list[GridNote] = []
    for note in melody:
        if phrase and note.start_step > phrase[-1].end_step:
            notes += phrase
            phrase = []
        phrase.append(note)
        while len(phrase) > 1 and note.end_step - phrase[0].start_step > max_phrase_steps:
            entry_step = choose_entry_step(phrase, downbeat_steps)
            notes += cut_before_breath(phrase, entry_step)
            phrase = [later_note for later_note in phrase if later_note.start_step >= entry_step]
    return notes + phrase


def choose_entry_step(phrase: Sequence[GridNote], downbeat_steps: set[int]) -> int:
    """Return the start of the note before which the player breathes."""

    def compute_cost(index: int) -> float:
        step = phrase[index].start_step
        omitted_count = index - len(cut_before_breath(phrase, step))
        remaining_fraction = (phrase[-1].end_step - step) / (phrase[-1].end_step - phrase[0].start_step)
        return (
            OMITTED_NOTE_COST * omitted_count
            + MID_MEASURE_COST * (step not in downbeat_steps)
            + OFF_BEAT_COST * (step % STEPS_PER_BEAT > 0)
            + EARLY_BREATH_COST * remaining_fraction
        )

    return phrase[min(range(1, len(phrase)), key=compute_cost)].start_step


def cut_before_breath(phrase: Sequence[GridNote], entry_step: int) -> list[GridNote]:
    """Return the part of `phrase` before a rest that starts on a beat and lasts until `entry_step`."""
    end_step = entry_step - BREATH_STEPS
    end_step -= end_step % STEPS_PER_BEAT
    return [replace(note, end_step=min(note.end_step, end_step)) for note in phrase if note.start_step < end_step]
