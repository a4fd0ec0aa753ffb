"""The melody of a song: the singer or the lead instrument, with another instrument taking over in long breaks."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from math import sqrt
from statistics import fmean, median

from scorelark.arrangement.song_grid import SongGrid
from scorelark.arrangement.sung_line import clean_sung_line
from scorelark.arrangement.top_line import extract_top_line, remove_overlaps
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import INSTRUMENTS, Family
from scorelark.domain.performance import Performance, PerformedNote, PerformedPart
from scorelark.domain.pitch import Key

BASS_INSTRUMENT_CODES = frozenset({"bass_guitar", "double_bass"})
MIN_SUNG_FRACTION = 0.08
MIN_BREAK_MEASURES = 2
MIN_BREAK_SEC = 3.5
MIN_INTERLUDE_NOTES_PER_SEC = 0.6
MIN_INTERLUDE_MELODIC_FRACTION = 0.35
MAX_MELODIC_INTERVAL = 4

# The unit of a line's rating is one octave of height.
SINGLE_LINE_RATING = 1.0
MELODIC_MOTION_RATING = 1.5
PRESENCE_RATING = 3.0
SINGER_RATING = 10.0
BASS_RATING = -10.0


def extract_melody(performance: Performance, grid: SongGrid) -> PerformedPart:
    """Return the part that carries most of the melody, with the whole melody as its notes."""
    pitched_parts = [part for part in performance.parts if part.notes and not INSTRUMENTS[part.instrument].is_drums]
    if not pitched_parts:
        raise EngineError(EngineErrorCode.NO_MUSIC_DETECTED, "pitched_part_count=0, so the audio has no melody")
    lines = [reduce_to_line(part, performance.key) for part in pitched_parts]
    lead = max(lines, key=lambda line: rate_line(line, performance.duration_sec))
    other_lines = [line for line in lines if line is not lead and line.instrument not in BASS_INSTRUMENT_CODES]
    notes = list(lead.notes)
    pending_breaks = find_breaks(notes, (-grid.beat_sec, performance.duration_sec + grid.beat_sec), grid)
    while pending_breaks:
        interval_sec = pending_breaks.pop()
        if interlude := choose_interlude(other_lines, interval_sec, grid):
            notes += shift_to_register(interlude, compute_median_pitch(lead.notes))
            pending_breaks += find_breaks(interlude, interval_sec, grid)
    return replace(lead, notes=tuple(remove_overlaps(sorted(notes, key=lambda note: note.start_sec))))


def reduce_to_line(part: PerformedPart, key: Key) -> PerformedPart:
    notes = extract_top_line(part)
    is_sung = INSTRUMENTS[part.instrument].family is Family.VOICE
    return replace(part, notes=tuple(clean_sung_line(notes, key) if is_sung else notes))


def rate_line(line: PerformedPart, duration_sec: float) -> float:
    """Return how much `line` sounds like the tune of a passage that lasts `duration_sec`."""
    instrument = INSTRUMENTS[line.instrument]
    presence = min(1, sum(note.duration_sec for note in line.notes) / duration_sec)
    return (
        compute_median_pitch(line.notes) / 12
        + PRESENCE_RATING * sqrt(presence)
        + MELODIC_MOTION_RATING * compute_melodic_fraction(line.notes)
        + SINGLE_LINE_RATING * (instrument.max_polyphony <= 2)
        + SINGER_RATING * (instrument.family is Family.VOICE and presence >= MIN_SUNG_FRACTION)
        + BASS_RATING * (instrument.code in BASS_INSTRUMENT_CODES)
    )


def compute_median_pitch(notes: Sequence[PerformedNote]) -> float:
    return median(note.pitch_midi for note in notes)


def compute_melodic_fraction(notes: Sequence[PerformedNote]) -> float:
    """Return the share of steps and thirds. An accompaniment mostly repeats a note or leaps."""
    intervals = [abs(second.pitch_midi - first.pitch_midi) for first, second in pairwise(notes)]
    return fmean([0 < interval <= MAX_MELODIC_INTERVAL for interval in intervals] or [False])


def find_breaks(
    notes: Sequence[PerformedNote], interval_sec: tuple[float, float], grid: SongGrid
) -> list[tuple[float, float]]:
    """Return the long silences of `notes` within `interval_sec`."""
    min_break_sec = max(MIN_BREAK_SEC, MIN_BREAK_MEASURES * grid.time_signature.beat_count * grid.beat_sec)
    starts_sec = [interval_sec[0], *(note.end_sec for note in notes)]
    ends_sec = [*(note.start_sec for note in notes), interval_sec[1]]
    return [(start, end) for start, end in zip(starts_sec, ends_sec, strict=True) if end - start >= min_break_sec]


def choose_interlude(
    lines: Sequence[PerformedPart], interval_sec: tuple[float, float], grid: SongGrid
) -> Sequence[PerformedNote]:
    """Return the most tuneful line within a break, or nothing when the others only accompany."""
    start_sec, end_sec = interval_sec[0], interval_sec[1] - grid.beat_sec / 2
    candidates = []
    for line in lines:
        notes = tuple(note for note in line.notes if start_sec <= note.start_sec < end_sec)
        is_active = len(notes) >= MIN_INTERLUDE_NOTES_PER_SEC * min(end_sec - start_sec, 3 * MIN_BREAK_SEC)
        if is_active and compute_melodic_fraction(notes) >= MIN_INTERLUDE_MELODIC_FRACTION:
            candidates.append(replace(line, notes=notes))
    return max(candidates, key=lambda line: rate_line(line, end_sec - start_sec)).notes if candidates else ()


def shift_to_register(notes: Sequence[PerformedNote], center_pitch: float) -> list[PerformedNote]:
    """Move all `notes` by the whole octaves that bring their median nearest to `center_pitch`."""
    return transpose_notes(notes, 12 * round((center_pitch - compute_median_pitch(notes)) / 12))


def transpose_notes(notes: Sequence[PerformedNote], semitones: int) -> list[PerformedNote]:
    return [replace(note, pitch_midi=note.pitch_midi + semitones) for note in notes]
