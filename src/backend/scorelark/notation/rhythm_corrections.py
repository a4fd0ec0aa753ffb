"""Corrections that change the beat grid, and notate the performed times again on it."""

from dataclasses import replace

from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.meter import TimeSignature, parse_time_signature
from scorelark.domain.operations import MoveDownbeat, ScaleTempo, SetGrid, SetSwing, SetTimeSignature
from scorelark.domain.performance import BeatGrid
from scorelark.domain.revision import KeyChange, Revision
from scorelark.domain.timeline import TempoMap, compute_tempo_bpm
from scorelark.notation.measure_layout import list_barline_ticks
from scorelark.notation.rhythm import notate_rhythm
from scorelark.notation.subdivisions import get_beat_ticks, is_tuplet_tick

MIN_CORRECTED_TEMPO_BPM, MAX_CORRECTED_TEMPO_BPM = 15, 600
MIN_TRIPLET_NOTE_FRACTION = 0.2


def set_time_signature(revision: Revision, operation: SetTimeSignature) -> Revision:
    time_signature = parse_time_signature(operation.time_signature)
    step_ticks = get_beat_ticks(revision) if is_same_pulse(revision, time_signature) else time_signature.beat_ticks
    return resample_beats(revision, get_first_downbeat_tick(revision), step_ticks, time_signature)


def move_downbeat(revision: Revision, operation: MoveDownbeat) -> Revision:
    beat_ticks = get_beat_ticks(revision)
    downbeat_tick = get_first_downbeat_tick(revision) + round(operation.beat_offset * beat_ticks)
    return resample_beats(revision, downbeat_tick, beat_ticks, get_main_time_signature(revision))


def scale_tempo(revision: Revision, operation: ScaleTempo) -> Revision:
    beat_ticks = get_beat_ticks(revision)
    step_ticks = 2 * beat_ticks if operation.scale == "half" else beat_ticks // 2
    return resample_beats(revision, get_first_downbeat_tick(revision), step_ticks, get_main_time_signature(revision))


def set_grid(revision: Revision, operation: SetGrid) -> Revision:
    return apply_beat_grid(replace(revision, grid=operation.grid), extract_beat_grid(revision))


def set_swing(revision: Revision, operation: SetSwing) -> Revision:
    # The times of edited eighths were derived with the previous swing, so they are no longer exact.
    notes = tuple(replace(note, has_edited_start=False, has_edited_end=False) for note in revision.notes)
    beat_grid = replace(extract_beat_grid(revision), is_swing=operation.is_swing)
    return apply_beat_grid(replace(revision, notes=notes), beat_grid)


def get_main_time_signature(revision: Revision) -> TimeSignature:
    return revision.meter_changes[0].time_signature


def get_first_downbeat_tick(revision: Revision) -> int:
    return get_main_time_signature(revision).measure_ticks if revision.start_tick else 0


def is_same_pulse(revision: Revision, time_signature: TimeSignature) -> bool:
    """Whether the change keeps the beats, as from 4/4 to 12/8, rather than the note values, as from 3/4 to 6/8."""
    current = get_main_time_signature(revision)
    if time_signature.beat_count == current.beat_count:
        return True
    if time_signature.is_compound:
        triplet_count = sum(is_tuplet_tick(note.start_tick) for note in revision.notes)
        return revision.is_swing or triplet_count > MIN_TRIPLET_NOTE_FRACTION * len(revision.notes)
    return current.is_compound and time_signature.denominator == 4 and time_signature.numerator % 3 != 0


def extract_beat_grid(revision: Revision) -> BeatGrid:
    return BeatGrid(
        tuple(beat.time_sec for beat in revision.beats),
        tuple(tick // get_beat_ticks(revision) for tick in list_barline_ticks(revision)),
        get_main_time_signature(revision),
        revision.is_swing,
    )


def resample_beats(revision: Revision, downbeat_tick: int, step_ticks: int, time_signature: TimeSignature) -> Revision:
    """Notate in regular measures, with a beat every `step_ticks` and a barline at `downbeat_tick`."""
    tempo_bpm = compute_tempo_bpm(revision) * get_beat_ticks(revision) / step_ticks
    if not MIN_CORRECTED_TEMPO_BPM <= tempo_bpm <= MAX_CORRECTED_TEMPO_BPM:
        message = (
            f"tempoBpm={tempo_bpm:.0f} is outside the range {MIN_CORRECTED_TEMPO_BPM} to {MAX_CORRECTED_TEMPO_BPM}"
        )
        raise EngineError(EngineErrorCode.INVALID_EDIT, message)
    measure_ticks = step_ticks * time_signature.beat_count
    first_tick = downbeat_tick % measure_ticks - measure_ticks
    tempo_map = TempoMap(revision.beats)
    times_sec = map(tempo_map.convert_to_seconds, range(first_tick, revision.end_tick + step_ticks, step_ticks))
    return apply_beat_grid(revision, BeatGrid(tuple(times_sec), (0,), time_signature, revision.is_swing))


def apply_beat_grid(revision: Revision, beat_grid: BeatGrid) -> Revision:
    """Notate `revision` on `beat_grid`, and move each key change to the barline nearest to its time."""
    corrected_revision = notate_rhythm(revision, beat_grid)
    old_tempo_map, new_tempo_map = TempoMap(revision.beats), TempoMap(corrected_revision.beats)
    downbeat_ticks = list_barline_ticks(corrected_revision)[:-1]

    def find_nearest_downbeat(old_tick: int) -> int:
        new_tick = new_tempo_map.convert_to_ticks(old_tempo_map.convert_to_seconds(old_tick))
        return min(downbeat_ticks, key=lambda tick: abs(tick - new_tick))

    first_change, *later_changes = revision.key_changes
    keys_by_tick = {0: first_change.key} | {find_nearest_downbeat(change.tick): change.key for change in later_changes}
    return replace(corrected_revision, key_changes=tuple(KeyChange(tick, key) for tick, key in keys_by_tick.items()))
