"""A bass part: the song's own bass line, or one derived from its chords."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from scorelark.arrangement.harmony import ChordSpan, list_scale_pitch_classes
from scorelark.arrangement.melody import BASS_INSTRUMENT_CODES
from scorelark.arrangement.simplification import MIN_LINE_VELOCITY, simplify_line
from scorelark.arrangement.song_grid import STEPS_PER_BEAT, GridNote, SongGrid
from scorelark.arrangement.top_line import extract_top_line
from scorelark.domain.options import Difficulty
from scorelark.domain.performance import Performance, PerformedPart
from scorelark.domain.pitch import Key
from scorelark.domain.ranges import fit_to_range, fold_into_range

BASS_LINE_CODES = BASS_INSTRUMENT_CODES | {"tuba"}
MIN_BASS_NOTES_PER_MEASURE = 0.5


def find_bass_part(performance: Performance, grid: SongGrid) -> PerformedPart | None:
    min_note_count = MIN_BASS_NOTES_PER_MEASURE * len(grid.measures)
    parts = [
        part for part in performance.parts if part.instrument in BASS_LINE_CODES and len(part.notes) >= min_note_count
    ]
    return max(parts, key=lambda part: len(part.notes), default=None)


def adapt_bass_line(
    part: PerformedPart, pitch_range: tuple[int, int], grid: SongGrid, difficulty: Difficulty
) -> list[GridNote]:
    line = simplify_line(fit_to_range(extract_top_line(part), pitch_range), grid, difficulty)
    return keep_one_note_per_beat(line) if difficulty is Difficulty.EASY else line


def keep_one_note_per_beat(line: Sequence[GridNote]) -> list[GridNote]:
    """An anticipation moves to the next beat. Any other off-beat note moves back to its beat, if that is silent."""
    notes: list[GridNote] = []
    for note in line:
        start_step, end_step = (step + -step % STEPS_PER_BEAT for step in (note.start_step, note.end_step))
        start_step = min(start_step, end_step - STEPS_PER_BEAT)
        if not notes or notes[-1].end_step <= start_step:
            notes.append(replace(note, start_step=start_step, end_step=end_step))
    return notes


def derive_bass_line(
    spans: Sequence[ChordSpan], key: Key, pitch_range: tuple[int, int], grid: SongGrid, difficulty: Difficulty
) -> list[GridNote]:
    """Play roots when easy, add fifths when medium, and lead into each new chord when full. Swing walks."""
    roots = [fold_into_range(span.bass_pitch_class, pitch_range) for span in spans]
    notes = []
    for index, span in enumerate(spans):
        root = roots[index]
        if difficulty is Difficulty.EASY or span is spans[-1]:
            pitches_by_step = {span.start_step: root}
        elif difficulty is Difficulty.MEDIUM:
            pitches_by_step = alternate_root_and_fifth(span, root)
        else:
            pitches_by_step = build_moving_line(span, root, roots[index + 1], key, grid)
        for start_step, end_step in pairwise([*sorted(pitches_by_step), span.end_step]):
            pitch = fold_into_range(pitches_by_step[start_step], pitch_range)
            notes.append(GridNote(pitch, start_step, end_step, MIN_LINE_VELOCITY))
    return notes


def alternate_root_and_fifth(span: ChordSpan, root: int) -> dict[int, int]:
    return dict(zip(span.strong_steps, (root, span.find_tone_from(root + 6)), strict=False))


def build_moving_line(span: ChordSpan, root: int, next_root: int, key: Key, grid: SongGrid) -> dict[int, int]:
    """Return the pitch at each attack: a walking line in swing, and otherwise the root and fifth with pickups."""
    if grid.is_swing:
        arpeggio = [root, span.find_tone_from(root + 2), span.find_tone_from(root + 6), span.find_tone_from(root + 2)]
        steps = span.steps[::STEPS_PER_BEAT]
        pitches_by_step = {step: arpeggio[index % len(arpeggio)] for index, step in enumerate(steps)}
    else:
        pitches_by_step = alternate_root_and_fifth(span, root)
        for start_step, end_step in pairwise([*span.strong_steps, span.end_step]):
            if end_step - start_step > STEPS_PER_BEAT:
                pitches_by_step[end_step - grid.eighth_steps] = pitches_by_step[start_step]
    if next_root != root and len(pitches_by_step) > 1:
        *_, previous_step, last_step = sorted(pitches_by_step)
        pitches_by_step[last_step] = choose_approach_pitch(pitches_by_step[previous_step], next_root, key)
    return pitches_by_step


def choose_approach_pitch(previous_pitch: int, target_pitch: int, key: Key) -> int:
    """Return the neighbour of `target_pitch` in the key, on the side from which the line comes."""
    direction = 1 if previous_pitch > target_pitch else -1
    is_semitone_in_key = (target_pitch + direction) % 12 in list_scale_pitch_classes(key)
    return target_pitch + direction * (1 if is_semitone_in_key else 2)
