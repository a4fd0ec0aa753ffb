"""The choice between beat grids at different tempi. The harmony network judges how the music reads on each."""

from dataclasses import dataclass

import numpy as np

from scorelark.analysis.harmony.activations import HarmonyActivations, compute_harmony_activations
from scorelark.analysis.harmony.labels import ON_BEAT
from scorelark.analysis.rhythm.note_array import IndexArray, NoteArray, map_note_times
from scorelark.analysis.rhythm.tempo import TempoProposal, propose_tempi
from scorelark.analysis.rhythm.tracking import TrackedBeats, track_beats
from scorelark.domain.meter import TimeSignature

TEMPO_WEIGHT, FIT_WEIGHT, BEAT_WEIGHT = 1.0, 1.5, 3.0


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
        beats = track_beats(notes, proposal.block_periods_sec, time_signature, is_tempo_given=bool(tempo_bpm))
        beat_notes = map_note_times(notes, beats.times_sec, np.arange(len(beats.times_sec), dtype=float))
        periods_sec = np.diff(beats.times_sec)
        harmony = compute_harmony_activations(beat_notes, np.append(periods_sec, periods_sec[-1]))
        interpretations.append(Interpretation(proposal.probability, beats, beat_notes, harmony))
    return interpretations


def score_interpretation(interpretation: Interpretation) -> float:
    played_beats = interpretation.played_beats
    fit = interpretation.harmony.fit[played_beats, ON_BEAT].mean()
    beat_probability = interpretation.beats.beat_probabilities[played_beats].mean()
    evidence = np.log(np.array([interpretation.tempo_probability, fit, beat_probability]) + 1e-3)
    return float(evidence @ [TEMPO_WEIGHT, FIT_WEIGHT, BEAT_WEIGHT])
