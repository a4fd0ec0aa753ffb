"""Samples to parts: who plays which notes."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import fmean

from scorelark.analysis.drums.detection import detect_drums
from scorelark.analysis.inference import ProgressCallback, ignore_progress
from scorelark.analysis.music_detection.detection import predict_music_probability
from scorelark.analysis.notes.activations import NoteActivations
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.parts.building import build_drum_parts, build_player_parts
from scorelark.analysis.parts.candidates import collect_candidate_notes
from scorelark.analysis.parts.constraints import PlayerConstraints, build_constraints
from scorelark.analysis.parts.evidence import NoteEvidence, predict_note_evidence
from scorelark.analysis.parts.players import find_players
from scorelark.analysis.spectrogram import SPECTROGRAM_SAMPLE_RATE, compute_spectrogram
from scorelark.analysis.stems.masks import GroupMasks
from scorelark.analysis.vocals.extraction import extract_lead_vocal
from scorelark.audio.samples import StereoSamples, downmix_to_mono
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import PerformedPart

MIN_MUSIC_PROBABILITY = 0.5
NOTE_TIME_FRACTION = 0.5
DRUM_TIME_FRACTION = 0.1


@dataclass(frozen=True)
class PartTranscription:
    all_parts: tuple[PerformedPart, ...]
    """Every part of the recording."""
    selected_parts: tuple[PerformedPart, ...]
    """The parts that the mode and the named instruments ask for, in score order."""
    group_masks: GroupMasks | None = None
    """The masks, if the search for a singer needed them, so that the stems do not compute them again."""


def transcribe_parts(
    samples: StereoSamples, options: TranscriptionOptions, report_progress: ProgressCallback = ignore_progress
) -> PartTranscription:
    """Raises `EngineError` with `NO_MUSIC_DETECTED` if there is no music, or none by the named instruments."""
    spectrogram = compute_spectrogram(downmix_to_mono(samples, SPECTROGRAM_SAMPLE_RATE))
    detection = detect_notes(spectrogram, lambda fraction: report_progress(NOTE_TIME_FRACTION * fraction))
    drum_hits = detect_drums(samples)
    if (probability := predict_music_probability(spectrogram, detection.notes, drum_hits)) < MIN_MUSIC_PROBABILITY:
        message = f"musicProbability={probability:.2f} is below minimum={MIN_MUSIC_PROBABILITY}"
        raise EngineError(EngineErrorCode.NO_MUSIC_DETECTED, message)
    parts, group_masks = build_drum_parts(drum_hits), None
    report_progress(NOTE_TIME_FRACTION + DRUM_TIME_FRACTION)
    constraints = build_constraints(options)
    candidate_notes = collect_candidate_notes(detection, spectrogram)
    if len(candidate_notes):
        evidence = predict_note_evidence(spectrogram.log_magnitudes, candidate_notes)
        parts, group_masks = add_pitched_parts(
            parts, samples, evidence, detection.activations, spectrogram.tuning_semitones, constraints
        )
    report_progress(1)
    selected_parts = select_parts(parts, constraints)
    if not selected_parts:
        message = f"no notes were detected for instruments={','.join(constraints.named_instruments) or 'any'}"
        raise EngineError(EngineErrorCode.NO_MUSIC_DETECTED, message)
    all_parts = number_parts(selected_parts, [part for part in parts if part not in selected_parts])
    return PartTranscription(all_parts, all_parts[: len(selected_parts)], group_masks)


def add_pitched_parts(
    drum_parts: Sequence[PerformedPart],
    samples: StereoSamples,
    evidence: NoteEvidence,
    activations: NoteActivations,
    tuning_semitones: float,
    constraints: PlayerConstraints,
) -> tuple[list[PerformedPart], GroupMasks | None]:
    players = find_players(evidence, constraints, has_other_parts=bool(drum_parts))
    extraction = extract_lead_vocal(samples, evidence, players, drum_parts, tuning_semitones, constraints)
    player_parts = build_player_parts(extraction.evidence, extraction.players, activations, constraints)
    return [*extraction.vocal_parts, *player_parts, *drum_parts], extraction.group_masks


def select_parts(parts: Sequence[PerformedPart], constraints: PlayerConstraints) -> list[PerformedPart]:
    if constraints.selects_unnamed_players:
        return list(parts)
    # A named player's part has a confidence of 1, so it precedes the others of its instrument.
    parts_by_confidence = sorted(parts, key=lambda part: -part.confidence)
    selected_parts = []
    for instrument_code, player_count in Counter(constraints.named_instruments).items():
        selected_parts += [part for part in parts_by_confidence if part.instrument == instrument_code][:player_count]
    return selected_parts


def number_parts(
    selected_parts: Sequence[PerformedPart], other_parts: Sequence[PerformedPart]
) -> tuple[PerformedPart, ...]:
    parts = [*sorted(selected_parts, key=get_score_position), *sorted(other_parts, key=get_score_position)]
    return tuple(replace(part, id=f"p{number}") for number, part in enumerate(parts, 1))


def get_score_position(part: PerformedPart) -> tuple[int, float]:
    """Sort by the catalogue's score order, and the players of one instrument from the highest."""
    return list(INSTRUMENTS).index(part.instrument), -fmean(note.pitch_midi for note in part.notes)
