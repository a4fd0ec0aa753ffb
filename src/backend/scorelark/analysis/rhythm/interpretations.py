"""The choice between beat grids at different tempi. The harmony network judges how the music reads on each."""

from dataclasses import dataclass

import numpy as np
from scipy.special import logit

from scorelark.analysis.harmony.activations import HarmonyActivations, compute_harmony_activations
from scorelark.analysis.harmony.labels import ON_BEAT
from scorelark.analysis.rhythm.measures import combine_positions
from scorelark.analysis.rhythm.note_array import IndexArray, NoteArray, RealArray, map_note_times
from scorelark.analysis.rhythm.tempo import TempoProposal, propose_tempi
from scorelark.analysis.rhythm.tracking import TrackedBeats, track_beats
from scorelark.domain.meter import TimeSignature

TEMPO_WEIGHT, FIT_WEIGHT, METER_CLARITY_WEIGHT = 0.45, 0.55, 0.5
MIN_USUAL_TEMPO_BPM, MAX_USUAL_TEMPO_BPM = 50, 180
UNUSUAL_TEMPO_PENALTY = 5
PROBABILITY_FLOOR = 0.01


@dataclass(frozen=True)
class Interpretation:
    tempo_probability: float
    beats: TrackedBeats
    notes: NoteArray
    """Times are in `beats`."""
    harmony: HarmonyActivations

    @property
    def played_beats(self) -> IndexArray:
        """The beats near an onset. The networks only guess about the others."""
        return np.unique(self.notes["start"].round().astype(int).clip(0, len(self.beats.times_sec) - 1))

    @property
    def position_probabilities(self) -> RealArray:
        return combine_positions(self.beats.position_probabilities, self.harmony.position)


def choose_interpretation(
    notes: NoteArray, tempo_bpm: float | None, time_signature: TimeSignature | None
) -> Interpretation:
    return max(list_interpretations(notes, tempo_bpm, time_signature), key=score_interpretation)


def list_interpretations(
    notes: NoteArray, tempo_bpm: float | None, time_signature: TimeSignature | None
) -> list[Interpretation]:
    proposals = [TempoProposal(np.array([60 / tempo_bpm]))] if tempo_bpm else propose_tempi(notes, time_signature)
    interpretations = []
    for proposal in proposals:
        beats = track_beats(notes, proposal.block_periods_sec, is_tempo_given=bool(tempo_bpm))
        beat_notes = map_note_times(notes, beats.times_sec, np.arange(len(beats.times_sec), dtype=float))
        periods_sec = np.diff(beats.times_sec)
        harmony = compute_harmony_activations(beat_notes, np.append(periods_sec, periods_sec[-1]))
        interpretations.append(Interpretation(proposal.probability, beats, beat_notes, harmony))
    return interpretations


def score_interpretation(interpretation: Interpretation) -> float:
    played_beats = interpretation.played_beats
    fits = interpretation.harmony.fit[played_beats, ON_BEAT].clip(PROBABILITY_FLOOR, 1 - PROBABILITY_FLOOR)
    meter_clarity = interpretation.position_probabilities[played_beats].max(axis=1).mean()
    tempo_bpm = 60 / np.median(np.diff(interpretation.beats.times_sec))
    return float(
        TEMPO_WEIGHT * np.log(interpretation.tempo_probability)
        + FIT_WEIGHT * logit(fits).mean()
        + METER_CLARITY_WEIGHT * np.log(meter_clarity)
        - UNUSUAL_TEMPO_PENALTY * abs(np.log(tempo_bpm / np.clip(tempo_bpm, MIN_USUAL_TEMPO_BPM, MAX_USUAL_TEMPO_BPM)))
    )
