"""The chords that an accompaniment follows, as spans that never cross a barline."""

from bisect import bisect_right
from dataclasses import dataclass
from itertools import pairwise

from scorelark.arrangement.song_grid import STEPS_PER_BEAT, SongGrid, round_to_beat
from scorelark.domain.chord_symbols import ChordSymbol, parse_chord_symbol
from scorelark.domain.performance import Performance
from scorelark.domain.pitch import Key, get_pitch_class


@dataclass(frozen=True, slots=True)
class ChordSpan:
    chord: ChordSymbol
    start_step: int
    end_step: int
    measure: range

    @property
    def steps(self) -> range:
        return range(self.start_step, self.end_step)

    @property
    def bass_pitch_class(self) -> int:
        return get_pitch_class(self.chord.bass or self.chord.root)

    @property
    def strong_steps(self) -> list[int]:
        """The span's start, and the middle of a measure of four or more beats if the span covers it."""
        beat_count = len(self.measure) // STEPS_PER_BEAT
        middle_step = self.measure.start + (beat_count + 1) // 2 * STEPS_PER_BEAT
        covers_middle = beat_count >= 4 and self.start_step < middle_step < self.end_step
        return [self.start_step, middle_step] if covers_middle else [self.start_step]

    def find_tone_from(self, lowest_pitch: int) -> int:
        """Return the first chord tone at or above `lowest_pitch`."""
        return lowest_pitch + min((pitch_class - lowest_pitch) % 12 for pitch_class in self.chord.pitch_classes)


def list_chord_spans(performance: Performance, grid: SongGrid) -> list[ChordSpan]:
    """Return the spans from the first full measure of the music to its last attack. A pickup has no accompaniment."""
    chords_by_step = {
        round_to_beat(grid.convert_to_steps(chord.time_sec)): parse_chord_symbol(chord.symbol)
        for chord in performance.chords
    }
    change_steps = sorted(chords_by_step)
    spans = []
    for measure in list_played_measures(performance, grid):
        borders = [measure.start, *(step for step in change_steps if step in measure[1:]), measure.stop]
        for start_step, end_step in pairwise(borders):
            change_count = bisect_right(change_steps, start_step)
            if change_count and (chord := chords_by_step[change_steps[change_count - 1]]):
                spans.append(ChordSpan(chord, start_step, end_step, measure))
    return spans


def list_scale_pitch_classes(key: Key) -> set[int]:
    return {7 * fifths % 12 for fifths in range(key.fifths - 1, key.fifths + 6)}


def list_played_measures(performance: Performance, grid: SongGrid) -> list[range]:
    """Return the measures from the first downbeat of the music to the measure of its last attack."""
    starts_sec = [note.start_sec for part in performance.parts for note in part.notes] or [0]
    first_step = round_to_beat(grid.convert_to_steps(min(starts_sec)))
    last_step = grid.convert_to_steps(max(starts_sec)) + STEPS_PER_BEAT / 6
    return [measure for measure in grid.measures if first_step <= measure.start <= last_step]
