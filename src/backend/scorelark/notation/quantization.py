"""Quantization of one part's onsets, weighing timing error against rhythmic complexity.

Each onset has two candidates in every subdivision of the beat: the slots before and after it. The result is the
cheapest sequence of candidates in which a beat has one subdivision. Costs are negative log-likelihoods. The search
is repeated with the subdivisions and the timing that the part has shown, so that repeated figures are written alike.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

import numpy as np
from numpy.typing import NDArray

from scorelark.domain.instruments import Family, Mode
from scorelark.domain.revision import Note, Revision
from scorelark.domain.timeline import TempoMap
from scorelark.domain.viterbi import FloatArray, find_cheapest_path
from scorelark.notation.grouping import list_performed_chords
from scorelark.notation.subdivisions import (
    SIXTEENTH_TICKS,
    SWING_DELAY_BEATS,
    Subdivision,
    get_beat_ticks,
    list_subdivisions,
)

IntArray = NDArray[np.integer]

ADAPTATION_COUNT = 2
PRIOR_BEAT_COUNT = 8
"""The weight of the prior probabilities, in observed beats."""
PRIOR_ONSET_COUNT = 10
"""The weight of the prior timing deviation and of a zero lag, in observed onsets."""
TIMING_DEVIATION_SEC = 0.022
SUNG_TIMING_DEVIATION_SEC = 0.1
"""Consonants blur a singer's attacks, and singers phrase around the beat."""
TIMING_DEVIATION_BEATS = 0.02
DEVIATION_GAIN = 1.2
"""The timing deviation of a part, relative to its mean absolute timing error."""
MIN_DEVIATION_SCALE = 0.6
ERROR_CORRELATION = 0.3
"""The fraction of an onset's timing error that carries over to the next onset within a beat's distance."""
DEGREES_OF_FREEDOM = 6
"""Timing errors follow Student's t-distribution, so one late note does not force a finer subdivision."""
SYNCOPATION_COST = 1.3
HELD_SYNCOPATION_COST = 1.5
"""Added when such an onset lasts over a beat: a long note just before the beat is usually an early entry."""
LATE_ENTRY_COST = 1.5
"""For a beat whose first onset is just after it, which takes a short rest or tie to write."""
TUPLET_CHANGE_COST = 1.0
CHORD_MERGE_COST = 2.0
NOTE_LOSS_COST = 7.0
EDITED_ONSET_COST_PER_SEC = 2000.0
"""For the timing error of an onset that the user has set. It outweighs all other costs."""


@dataclass(frozen=True)
class Candidates:
    """Arrays of shape (onset, candidate)."""

    subdivision_indices: IntArray
    slot_counts: IntArray
    ticks: IntArray
    errors_sec: FloatArray
    """Performed time minus the candidate's time."""
    deviations_sec: FloatArray
    is_edited: NDArray[np.bool_]
    beat_ticks: int


@dataclass(frozen=True)
class PlayingStyle:
    subdivision_probabilities: FloatArray
    lag_sec: float = 0
    deviation_scale: float = 1


def quantize_onsets(notes: Sequence[Note], revision: Revision, family: Family, max_polyphony: int) -> list[Note]:
    """Set `start_tick` on the notes of one part, within the measures of `revision`."""
    if max_polyphony == 1:
        chords = [[note] for note in sorted(notes, key=lambda note: note.start_sec)]
    else:
        chords = list_performed_chords(notes)
    subdivisions = list_subdivisions(revision)
    candidates = list_candidates(chords, subdivisions, revision, get_timing_deviation(family, revision.mode))
    merge_costs = np.array([compute_merge_cost(*pair, max_polyphony) for pair in pairwise(chords)])
    style = PlayingStyle(np.array([subdivision.probability for subdivision in subdivisions]))
    path = choose_candidates(candidates, subdivisions, merge_costs, style)
    for _ in range(ADAPTATION_COUNT):
        style = estimate_style(candidates, subdivisions, path)
        path = choose_candidates(candidates, subdivisions, merge_costs, style)
    ticks = candidates.ticks[np.arange(len(path)), path].tolist()
    return [replace(note, start_tick=tick) for chord, tick in zip(chords, ticks, strict=True) for note in chord]


def get_timing_deviation(family: Family, mode: Mode) -> float:
    """Return the expected timing error in seconds. An arrangement is written on the grid for any instrument."""
    is_sung = family is Family.VOICE and mode is not Mode.ARRANGEMENT
    return SUNG_TIMING_DEVIATION_SEC if is_sung else TIMING_DEVIATION_SEC


def compute_merge_cost(first_chord: list[Note], second_chord: list[Note], max_polyphony: int) -> float:
    """Return the cost of writing two consecutive onsets at the same tick. On a violin that invents a double stop."""
    if get_written_ticks(first_chord) & get_written_ticks(second_chord):
        return 0
    has_common_pitch = {note.pitch_midi for note in first_chord} & {note.pitch_midi for note in second_chord}
    return NOTE_LOSS_COST if max_polyphony <= 2 or has_common_pitch else CHORD_MERGE_COST


def get_written_ticks(notes: list[Note]) -> set[int]:
    """Return the start ticks of those `notes` that a correction notates again."""
    return {note.start_tick for note in notes if note.duration_ticks}


def list_candidates(
    chords: list[list[Note]], subdivisions: list[Subdivision], revision: Revision, deviation_sec: float
) -> Candidates:
    tempo_map, beat_ticks = TempoMap(revision.beats), get_beat_ticks(revision)
    edited_onsets_sec = [[note.start_sec for note in chord if note.has_edited_start] for chord in chords]
    onsets_sec = [
        median(edited_times_sec or [note.start_sec for note in chord])
        for chord, edited_times_sec in zip(chords, edited_onsets_sec, strict=True)
    ]
    exact_ticks = np.array([tempo_map.convert_to_ticks(onset_sec) for onset_sec in onsets_sec])[:, None]
    subdivision_indices = np.tile(np.arange(len(subdivisions)).repeat(2), (len(onsets_sec), 1))
    slot_counts = np.array([subdivision.slot_count for subdivision in subdivisions])[subdivision_indices]
    slot_ticks = beat_ticks // slot_counts
    slots = (exact_ticks // slot_ticks).astype(int) + np.tile([0, 1], len(subdivisions))
    first_slots = np.ceil(revision.start_tick / slot_ticks).astype(int)
    ticks = slot_ticks * slots.clip(first_slots, revision.end_tick // slot_ticks - 1)

    is_swung = revision.is_swing & (slot_counts == 2) & (ticks % beat_ticks > 0)
    errors_beats = (exact_ticks - ticks) / beat_ticks - SWING_DELAY_BEATS * is_swung
    beat_lengths_sec = np.diff(tempo_map.times_sec).take((exact_ticks // beat_ticks).astype(int), mode="clip")
    deviations_sec = np.hypot(deviation_sec, TIMING_DEVIATION_BEATS * beat_lengths_sec)
    return Candidates(
        subdivision_indices,
        slot_counts,
        ticks,
        errors_beats * beat_lengths_sec,
        np.broadcast_to(deviations_sec, ticks.shape),
        np.broadcast_to([[bool(times_sec)] for times_sec in edited_onsets_sec], ticks.shape),
        beat_ticks,
    )


def choose_candidates(
    candidates: Candidates, subdivisions: list[Subdivision], merge_costs: FloatArray, style: PlayingStyle
) -> list[int]:
    """Return a candidate index per onset. Transition arrays have shape (onset - 1, previous candidate, candidate)."""
    empty_slot_costs = np.array([item.empty_slot_cost for item in subdivisions])[candidates.subdivision_indices]
    # The first onset of a beat pays for all of its other slots, and each further onset is refunded one.
    beat_costs = -np.log(style.subdivision_probabilities)[candidates.subdivision_indices]
    beat_costs += empty_slot_costs * (candidates.slot_counts - 1)
    offsets_ticks = candidates.ticks % candidates.beat_ticks
    beat_costs += LATE_ENTRY_COST * ((offsets_ticks > 0) & (offsets_ticks <= SIXTEENTH_TICKS))

    intervals_ticks = compute_pairwise_differences(candidates.ticks)
    is_same_beat = compute_pairwise_differences(candidates.ticks // candidates.beat_ticks) == 0
    is_same_subdivision = compute_pairwise_differences(candidates.slot_counts) == 0
    transition_costs = np.where(is_same_beat, -empty_slot_costs[1:, None, :], beat_costs[1:, None, :])
    transition_costs += compute_irregularity_costs(candidates, intervals_ticks)
    transition_costs = np.where(intervals_ticks == 0, merge_costs[:, None, None], transition_costs)
    transition_costs[(intervals_ticks < 0) | (is_same_beat & ~is_same_subdivision)] = np.inf

    errors = (candidates.errors_sec - style.lag_sec) / (style.deviation_scale * candidates.deviations_sec)
    carried_errors = ERROR_CORRELATION * errors[:-1, :, None] * (intervals_ticks <= candidates.beat_ticks)
    transition_costs += compute_timing_costs(errors[1:, None, :] - carried_errors)
    state_costs = EDITED_ONSET_COST_PER_SEC * np.abs(candidates.errors_sec) * candidates.is_edited
    state_costs[0] += beat_costs[0] + compute_timing_costs(errors[0])
    return find_cheapest_path(state_costs, transition_costs)


def compute_pairwise_differences(values: IntArray) -> IntArray:
    return values[1:, None, :] - values[:-1, :, None]


def compute_timing_costs(standardized_errors: FloatArray) -> FloatArray:
    return (DEGREES_OF_FREEDOM + 1) / 2 * np.log1p(np.square(standardized_errors) / DEGREES_OF_FREEDOM)


def compute_irregularity_costs(candidates: Candidates, intervals_ticks: IntArray) -> FloatArray:
    """Charge a weak onset that does not lead into the next slot, and a change between duple and triple division."""
    metrical_units_ticks = np.gcd(candidates.ticks, candidates.beat_ticks)[:-1, :, None]
    is_syncopated = (3 * metrical_units_ticks <= candidates.beat_ticks) & (intervals_ticks > metrical_units_ticks)
    is_held_syncopation = is_syncopated & (intervals_ticks > candidates.beat_ticks)
    syncopation_costs = SYNCOPATION_COST * is_syncopated + HELD_SYNCOPATION_COST * is_held_syncopation
    is_divided = candidates.slot_counts > 1
    changes_division = compute_pairwise_differences((candidates.slot_counts % 3 == 0).astype(int)) != 0
    changes_division &= is_divided[:-1, :, None] & is_divided[1:, None, :]
    return np.asarray(syncopation_costs + TUPLET_CHANGE_COST * changes_division)


def estimate_style(candidates: Candidates, subdivisions: list[Subdivision], path: list[int]) -> PlayingStyle:
    chosen = np.arange(len(path)), np.array(path)
    _, first_onset_indices = np.unique(candidates.ticks[chosen] // candidates.beat_ticks, return_index=True)
    beat_counts = np.bincount(candidates.subdivision_indices[chosen][first_onset_indices], minlength=len(subdivisions))
    weights = beat_counts + PRIOR_BEAT_COUNT * np.array([subdivision.probability for subdivision in subdivisions])

    errors_sec = candidates.errors_sec[chosen]
    onset_count = len(path) + PRIOR_ONSET_COUNT
    lag_sec = errors_sec.sum() / onset_count
    absolute_errors = np.abs(errors_sec - lag_sec) / candidates.deviations_sec[chosen]
    deviation_scale = (absolute_errors.sum() + PRIOR_ONSET_COUNT) / onset_count
    return PlayingStyle(weights / weights.sum(), lag_sec, max(MIN_DEVIATION_SCALE, DEVIATION_GAIN * deviation_scale))
