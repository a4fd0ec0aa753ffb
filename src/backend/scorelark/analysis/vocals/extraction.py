"""Extraction of the lead singer from the players.

The note network misses and fragments sung notes, and the part network may take them for an instrument's. So the
singer is looked for in the vocal stem, and the notes that follow the sung contour are taken from the other players.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from scorelark.analysis.parts.building import UNNUMBERED_PART_ID, build_playable_part
from scorelark.analysis.parts.confidence import MIN_PART_CONFIDENCE
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.evidence import NoteEvidence
from scorelark.analysis.parts.note_table import build_note_table, build_performed_notes, measure_polyphonic_fraction
from scorelark.analysis.parts.players import MAX_LINE_POLYPHONIC_FRACTION, Player, find_players
from scorelark.analysis.stems.masks import GroupMasks, predict_group_masks
from scorelark.analysis.vocals.activations import compute_vocal_activations
from scorelark.analysis.vocals.contour import CONTOUR_SAMPLE_RATE, track_pitch
from scorelark.analysis.vocals.segmentation import segment_solo, segment_stem
from scorelark.analysis.vocals.singer import (
    VOCALS,
    SungLine,
    predict_singer_confidence,
    read_sung_line,
)
from scorelark.audio.samples import StereoSamples, downmix_to_mono
from scorelark.domain.performance import PerformedNote, PerformedPart

MIN_NAMED_SINGER_CONFIDENCE = 0.02
MIN_PHRASE_VOCAL_PROBABILITY = 0.05
PHRASE_NOTE_COUNT = 48
MAX_ACCOMPANIMENT_VOCAL_PROBABILITY = 0.5


@dataclass(frozen=True)
class VocalExtraction:
    evidence: NoteEvidence
    """The notes that remain for `players`."""
    players: Sequence[Player]
    vocal_parts: Sequence[PerformedPart] = ()
    """The lead singer's part, if there is one."""
    group_masks: GroupMasks | None = None


def extract_lead_vocal(
    samples: StereoSamples,
    evidence: NoteEvidence,
    players: Sequence[Player],
    drum_parts: Sequence[PerformedPart],
    tuning_semitones: float,
    constraints: PlayerConstraints,
) -> VocalExtraction:
    is_named = VOCALS in constraints.named_instruments
    if is_vocal_ensemble(players, drum_parts, constraints) or not (is_named or has_vocal_phrase(evidence)):
        return VocalExtraction(evidence, players)
    if is_named and not drum_parts and is_single_line(evidence, players):
        contour = track_pitch(downmix_to_mono(samples, CONTOUR_SAMPLE_RATE))
        vocal_parts = build_vocal_parts(segment_solo(contour), confidence=1)
        return VocalExtraction(evidence, () if vocal_parts else players, vocal_parts)
    group_masks = predict_group_masks(samples, [*build_provisional_parts(evidence, players), *drum_parts])
    sung_line = read_sung_line(samples, group_masks, evidence)
    confidence = predict_singer_confidence(sung_line)
    if is_named and confidence >= MIN_NAMED_SINGER_CONFIDENCE:
        confidence = 1
    if confidence >= MIN_PART_CONFIDENCE:
        unsung_evidence, accompanists = find_accompaniment(evidence, sung_line, constraints)
        if accompanists or drum_parts:
            activations = compute_vocal_activations(sung_line.stem, sung_line.contour)
            notes = segment_stem(sung_line.contour, activations, tuning_semitones)
        else:
            notes = segment_solo(sung_line.contour)
        if vocal_parts := build_vocal_parts(notes, confidence):
            return VocalExtraction(unsung_evidence, accompanists, vocal_parts, group_masks)
    if not is_named and any(player.instrument == VOCALS for player in players):
        players = find_players(evidence, constraints.forbid_instrument(VOCALS), has_other_parts=bool(drum_parts))
    return VocalExtraction(evidence, players, (), group_masks)


def is_vocal_ensemble(
    players: Sequence[Player], drum_parts: Sequence[PerformedPart], constraints: PlayerConstraints
) -> bool:
    """Return whether there are several equal voices, between which a monophonic pitch tracker would jump."""
    is_a_cappella = len(players) > 1 and not drum_parts and all(player.instrument == VOCALS for player in players)
    return is_a_cappella or constraints.named_instruments.count(VOCALS) > 1


def is_single_line(evidence: NoteEvidence, players: Sequence[Player]) -> bool:
    return len(players) <= 1 and all(
        measure_polyphonic_fraction(evidence.notes[player.note_indices]) <= MAX_LINE_POLYPHONIC_FRACTION
        for player in players
    )


def has_vocal_phrase(evidence: NoteEvidence) -> bool:
    """Return whether any run of notes sounds enough like a voice to be worth the separation."""
    phrase_sums = np.convolve(evidence.get_probabilities(VOCALS), np.ones(PHRASE_NOTE_COUNT))
    return bool(phrase_sums.max() / min(PHRASE_NOTE_COUNT, len(evidence.notes)) >= MIN_PHRASE_VOCAL_PROBABILITY)


def build_provisional_parts(evidence: NoteEvidence, players: Sequence[Player]) -> list[PerformedPart]:
    return [
        PerformedPart(UNNUMBERED_PART_ID, player.instrument, build_performed_notes(evidence.notes[player.note_indices]))
        for player in players
    ]


def build_vocal_parts(notes: Sequence[PerformedNote], confidence: float) -> list[PerformedPart]:
    return [build_playable_part(VOCALS, build_note_table(notes), confidence, PlayerConstraints())] if notes else []


def find_accompaniment(
    evidence: NoteEvidence, sung_line: SungLine, constraints: PlayerConstraints
) -> tuple[NoteEvidence, list[Player]]:
    """Return the unsung notes and their players. What still sounds like a voice is the singer's residue."""
    is_residue = evidence.get_probabilities(VOCALS) > MAX_ACCOMPANIMENT_VOCAL_PROBABILITY
    evidence = evidence.select_notes(np.flatnonzero(~(sung_line.is_sung | is_residue)))
    players = find_players(evidence, constraints.remove_named_players(VOCALS), has_other_parts=True)
    return evidence, [player for player in players if player.instrument != VOCALS]
