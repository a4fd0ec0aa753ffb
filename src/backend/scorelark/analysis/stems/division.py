"""Division of one stem group between its parts, by non-negative matrix factorization constrained to their notes."""

from collections.abc import Iterator, Sequence

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.templates import build_harmonic_templates
from scorelark.analysis.stems.transform import find_frame_index
from scorelark.domain.performance import PerformedPart

ITERATION_COUNT = 6
ATTACK_SEC = 0.03
RELEASE_SEC = 0.5
RELEASE_ACTIVATION = 0.1
TEMPLATE_FLOOR = 0.003
"""It lets a note explain the noise between its partials."""
MAGNITUDE_FLOOR = 1e-6


def divide_group(magnitudes: FloatArray, parts: Sequence[PerformedPart]) -> Iterator[FloatArray]:
    """Return each part's share of `magnitudes`, which have shape (frame, band). The shares sum to 1."""
    if len(parts) == 1:
        return iter([np.ones_like(magnitudes)])
    pitches_by_part = [sorted({note.pitch_midi for note in part.notes}) for part in parts]
    part_indices = np.repeat(np.arange(len(parts)), [len(pitches) for pitches in pitches_by_part])
    activations = np.hstack(
        [build_activations(*pair, len(magnitudes)) for pair in zip(parts, pitches_by_part, strict=True)]
    )
    templates = build_harmonic_templates()[np.concatenate(pitches_by_part)] + np.float32(TEMPLATE_FLOOR)
    fit_factors(magnitudes / (magnitudes.mean() + MAGNITUDE_FLOOR), activations, templates)

    def estimate_power(part_index: int) -> FloatArray:
        is_selected = part_indices == part_index
        return np.asarray(np.square(activations[:, is_selected] @ templates[is_selected] + MAGNITUDE_FLOOR))

    total_power = sum(map(estimate_power, range(len(parts))))
    return (estimate_power(part_index) / total_power for part_index in range(len(parts)))


def build_activations(part: PerformedPart, pitches: list[int], frame_count: int) -> FloatArray:
    """Return shape (frame, pitch). The multiplicative updates keep the zeros, where the part cannot sound."""
    activations = np.zeros((frame_count, len(pitches)), np.float32)
    for note in part.notes:
        column = activations[:, pitches.index(note.pitch_midi)]
        start, end = find_frame_index(note.start_sec - ATTACK_SEC), find_frame_index(note.end_sec) + 1
        column[end : find_frame_index(note.end_sec + RELEASE_SEC)] = RELEASE_ACTIVATION
        column[start:end] = 1
    return activations


def fit_factors(magnitudes: FloatArray, activations: FloatArray, templates: FloatArray) -> None:
    """Update `activations` and `templates` in place, to reduce the Kullback-Leibler divergence of their product."""
    for _ in range(ITERATION_COUNT):
        ratios = (magnitudes + MAGNITUDE_FLOOR) / (activations @ templates + MAGNITUDE_FLOOR)
        activations *= ratios @ templates.T / (templates.sum(axis=1) + MAGNITUDE_FLOOR)
        ratios = (magnitudes + MAGNITUDE_FLOOR) / (activations @ templates + MAGNITUDE_FLOOR)
        templates *= activations.T @ ratios / (activations.sum(axis=0)[:, None] + MAGNITUDE_FLOOR)
