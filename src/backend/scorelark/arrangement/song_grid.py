"""Musical time for arranging: whole steps counted from the first detected beat."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from math import ceil, floor
from statistics import median

from scorelark.domain.performance import Performance, PerformedNote
from scorelark.domain.timeline import interpolate_linearly

STEPS_PER_BEAT = 12
HALF_BEAT_STEPS = STEPS_PER_BEAT // 2
STRAIGHT_BEAT_FRACTIONS = (0, 0.5, 1)
SWUNG_BEAT_FRACTIONS = (0, 0.64, 1)
ACCOMPANIMENT_VELOCITY = 62


@dataclass(frozen=True, slots=True)
class GridNote:
    pitch_midi: int
    start_step: int
    end_step: int
    velocity: int = ACCOMPANIMENT_VELOCITY
    confidence: float = 1.0
    staff: int = 1
    voice: int = 1

    @property
    def step_count(self) -> int:
        return self.end_step - self.start_step


class SongGrid:
    """In swing, steps count straight eighths, and the conversion from and to seconds applies the swing."""

    def __init__(self, performance: Performance) -> None:
        beat_grid = performance.beat_grid
        self.time_signature = beat_grid.time_signature
        self.is_swing = beat_grid.is_swing and not self.time_signature.is_compound
        self.eighth_steps = STEPS_PER_BEAT // 3 if self.time_signature.is_compound else HALF_BEAT_STEPS
        self.beat_times_sec = beat_grid.beat_times_sec
        self.beat_sec = median(second - first for first, second in pairwise(self.beat_times_sec))
        self.eighth_sec = self.beat_sec * self.eighth_steps / STEPS_PER_BEAT
        self.performed_fractions = SWUNG_BEAT_FRACTIONS if self.is_swing else STRAIGHT_BEAT_FRACTIONS
        self.measures = list_measures(
            [index * STEPS_PER_BEAT for index in beat_grid.downbeat_indices],
            self.time_signature.beat_count * STEPS_PER_BEAT,
            range(
                floor(self.convert_to_steps(0)) - STEPS_PER_BEAT, ceil(self.convert_to_steps(performance.duration_sec))
            ),
        )

    def convert_to_steps(self, time_sec: float) -> float:
        beats = interpolate_linearly(time_sec, self.beat_times_sec, range(len(self.beat_times_sec)))
        fraction = interpolate_linearly(beats % 1, self.performed_fractions, STRAIGHT_BEAT_FRACTIONS)
        return (beats // 1 + fraction) * STEPS_PER_BEAT

    def convert_to_seconds(self, step: int) -> float:
        beat_index, remainder = divmod(step, STEPS_PER_BEAT)
        fraction = self.performed_fractions[1] if remainder == HALF_BEAT_STEPS else remainder / STEPS_PER_BEAT
        return interpolate_linearly(beat_index + fraction, range(len(self.beat_times_sec)), self.beat_times_sec)

    def perform_notes(self, notes: Iterable[GridNote]) -> tuple[PerformedNote, ...]:
        """Return `notes` in seconds and in order of time, without any that end before the audio starts."""
        performed_notes = map(self.perform_note, sorted(notes, key=lambda note: (note.start_step, note.pitch_midi)))
        return tuple(note for note in performed_notes if note.duration_sec > 0)

    def perform_note(self, note: GridNote) -> PerformedNote:
        start_sec = max(0, self.convert_to_seconds(note.start_step))
        return PerformedNote(
            pitch_midi=note.pitch_midi,
            start_sec=start_sec,
            duration_sec=self.convert_to_seconds(note.end_step) - start_sec,
            velocity=note.velocity,
            confidence=note.confidence,
            staff=note.staff,
            voice=note.voice,
        )


def list_measures(downbeat_steps: list[int], regular_step_count: int, covered_steps: range) -> list[range]:
    """Return the steps of each measure, adding regular measures at both ends until they span `covered_steps`."""
    barlines = list(downbeat_steps)
    while barlines[0] > covered_steps.start:
        barlines.insert(0, barlines[0] - regular_step_count)
    while barlines[-1] <= covered_steps.stop:
        barlines.append(barlines[-1] + regular_step_count)
    # A long distance between two detected downbeats holds several measures.
    starts = [
        step
        for start, end in pairwise(barlines)
        for step in range(start, max(start + 1, end - regular_step_count + 1), regular_step_count)
    ]
    return [range(start, end) for start, end in pairwise([*starts, barlines[-1]])]


def select_sounding(notes: Iterable[GridNote], steps: range) -> list[GridNote]:
    return [note for note in notes if note.start_step < steps.stop and note.end_step > steps.start]


def round_to_beat(steps: float) -> int:
    return STEPS_PER_BEAT * round(steps / STEPS_PER_BEAT)
