"""The two timings of a MIDI export: on the grid with a tempo map, or as performed at one tempo."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from scorelark.domain.meter import TICKS_PER_QUARTER
from scorelark.domain.revision import Beat, Note, PedalMark, Revision
from scorelark.exporters.layout.score import build_tempo_mark

TEMPO_TOLERANCE_SEC = 0.04
"""How far the tempo map may stray from a detected beat. It absorbs the jitter of a steady performance."""


@dataclass(frozen=True, slots=True)
class TimedEvents:
    """Notes and pedal marks whose ticks are those of the file."""

    notes: Sequence[Note]
    pedal_marks: Sequence[PedalMark]
    quarters_per_minute_by_tick: dict[int, float]


def apply_quantized_timing(revision: Revision) -> TimedEvents:
    notes = apply_swing(revision) if revision.is_swing else revision.notes
    return TimedEvents(notes, revision.pedal_marks, build_tempo_map(revision.beats))


def apply_performed_timing(revision: Revision) -> TimedEvents:
    """Keep each event's time in seconds, so that the file lines up with the audio."""
    quarters_per_minute = build_tempo_mark(revision).quarters_per_minute

    def convert_to_ticks(time_sec: float) -> int:
        return max(0, round(time_sec * quarters_per_minute / 60 * TICKS_PER_QUARTER))

    notes = [
        replace(
            note, start_tick=convert_to_ticks(note.start_sec), duration_ticks=convert_to_ticks(note.duration_sec) or 1
        )
        for note in sorted(revision.notes, key=lambda note: note.start_sec)
    ]
    pedal_marks = [
        replace(mark, start_tick=convert_to_ticks(mark.start_sec), end_tick=convert_to_ticks(mark.end_sec))
        for mark in revision.pedal_marks
    ]
    return TimedEvents(notes, pedal_marks, {0: quarters_per_minute})


def build_tempo_map(beats: Sequence[Beat]) -> dict[int, float]:
    """Approximate `beats` with few constant tempos, by the Ramer-Douglas-Peucker algorithm."""
    tempos_by_tick = {}
    pending_segments = [beats]
    while pending_segments:
        segment = pending_segments.pop()
        quarter_count = (segment[-1].tick - segment[0].tick) / TICKS_PER_QUARTER
        tempo = 60 * quarter_count / (segment[-1].time_sec - segment[0].time_sec)
        errors_sec = compute_timing_errors(segment, tempo)
        if max(errors_sec) <= TEMPO_TOLERANCE_SEC:
            tempos_by_tick[segment[0].tick] = tempo
        else:
            split_index = errors_sec.index(max(errors_sec))
            pending_segments += [segment[split_index:], segment[: split_index + 1]]
    whole_tempo = round(tempos_by_tick[0])
    if len(tempos_by_tick) == 1 and compute_timing_errors(beats, whole_tempo)[-1] <= TEMPO_TOLERANCE_SEC:
        return {0: whole_tempo}
    return tempos_by_tick


def compute_timing_errors(beats: Sequence[Beat], quarters_per_minute: float) -> list[float]:
    tick_sec = 60 / quarters_per_minute / TICKS_PER_QUARTER
    return [abs(beat.time_sec - beats[0].time_sec - (beat.tick - beats[0].tick) * tick_sec) for beat in beats]


def apply_swing(revision: Revision) -> list[Note]:
    """Delay each off-beat eighth to the last third of its beat, unless its part subdivides that beat further."""
    beat_ticks = TICKS_PER_QUARTER
    subdivided_beats = {
        (note.part_id, tick // beat_ticks)
        for note in revision.notes
        for tick in (note.start_tick, note.end_tick)
        if tick % (beat_ticks // 2)
    }

    def swing_tick(part_id: str, tick: int) -> int:
        is_swung = tick % beat_ticks != 0 and (part_id, tick // beat_ticks) not in subdivided_beats
        return tick + beat_ticks // 6 if is_swung else tick

    swung_notes = []
    for note in revision.notes:
        start_tick, end_tick = swing_tick(note.part_id, note.start_tick), swing_tick(note.part_id, note.end_tick)
        swung_notes.append(replace(note, start_tick=start_tick, duration_ticks=end_tick - start_tick))
    return swung_notes
