"""Multi-measure rests, for a part that is printed on its own."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.instruments import Family, Mode
from scorelark.exporters.layout.model import ChordSign, Measure, ScoreLayout


def add_multi_rests(score: ScoreLayout, mode: Mode) -> ScoreLayout:
    """Mark each run of two or more empty measures in a score of one part.

    A lead sheet and a vocal part keep the measures that have chord symbols, because an accompanist reads them.
    """
    if len(score.parts) > 1:
        return score
    part = score.parts[0]
    keeps_chords = mode is Mode.LEAD_SHEET or part.instrument.family is Family.VOICE
    measures = list(part.measures)
    for run in find_empty_runs(measures, keeps_chords):
        skipped_chords = [chord for index in run for chord in measures[index].chords]
        for index in run:
            measures[index] = replace(measures[index], chords=[], multi_rest_count=len(run) if index == run[0] else 0)
        if skipped_chords and run[-1] + 1 < len(measures):
            measures[run[-1] + 1] = restate_chord(measures[run[-1] + 1], skipped_chords[-1].symbol)
    return replace(score, parts=(replace(part, measures=measures),))


def find_empty_runs(measures: Sequence[Measure], keeps_chords: bool) -> list[list[int]]:
    """Return the measure indices of each run. A change of key, meter or clef starts a new run."""
    runs: list[list[int]] = []
    for index, measure in enumerate(measures):
        has_notes = any(staff.notes for staff in measure.staves)
        if has_notes or measure.is_pickup or measure.pedal_signs or (keeps_chords and measure.chords):
            continue
        if runs and runs[-1][-1] == index - 1 and get_signatures(measures[index - 1]) == get_signatures(measure):
            runs[-1].append(index)
        else:
            runs.append([index])
    return [run for run in runs if len(run) > 1]


def get_signatures(measure: Measure) -> tuple[object, ...]:
    return measure.span.key, measure.span.time_signature, [staff.clef for staff in measure.staves]


def restate_chord(measure: Measure, symbol: str) -> Measure:
    if measure.chords and measure.chords[0].offset == 0:
        return measure
    return replace(measure, chords=[ChordSign(0, symbol), *measure.chords])
