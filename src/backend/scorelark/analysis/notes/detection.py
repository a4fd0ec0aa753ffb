"""The notes of all pitched instruments in a recording, not yet assigned to parts."""

from dataclasses import dataclass

from scorelark.analysis.inference import ProgressCallback, ignore_progress
from scorelark.analysis.notes.activations import NoteActivations, compute_activations
from scorelark.analysis.notes.decoding import decode_notes
from scorelark.analysis.spectrogram import Spectrogram
from scorelark.domain.performance import PerformedNote


@dataclass(frozen=True)
class NoteDetection:
    notes: tuple[PerformedNote, ...]
    """Sorted by start. Each lasts while it sounds; `piano.apply_key_releases` shortens pedalled notes."""
    activations: NoteActivations


def detect_notes(spectrogram: Spectrogram, report_progress: ProgressCallback = ignore_progress) -> NoteDetection:
    activations = compute_activations(spectrogram, report_progress)
    return NoteDetection(decode_notes(activations, spectrogram), activations)
