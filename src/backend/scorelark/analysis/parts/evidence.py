"""Inference of the part network, in overlapping windows of notes."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy import sparse

from scorelark.analysis.inference import FloatArray, run_network
from scorelark.analysis.parts.classes import INSTRUMENT_CODES, IS_SAME_TIMBRE_CLASS
from scorelark.analysis.parts.features import compute_note_features
from scorelark.analysis.parts.note_table import IndexArray, NoteTable, RealArray

NETWORK_NAME = "parts"
WINDOW_SEC = 8
MIN_WINDOW_NOTES, MAX_WINDOW_NOTES = 12, 96
WINDOWS_PER_NOTE = 4
MAX_AFFINITY = 4

PairMatrix = sparse.csr_array


@dataclass(frozen=True)
class NoteEvidence:
    notes: NoteTable
    log_probabilities: RealArray
    """Shape (note, instrument), in the order of `INSTRUMENT_CODES`."""
    validity_logits: RealArray
    """The log odds that each note was really played."""
    affinity_sums: "PairMatrix"
    """Shape (note, note): the log odds that two notes have one player, times their `affinity_weights`."""
    affinity_weights: "PairMatrix"
    """About 1 for neighbouring notes, falling to 0 for notes that share no window."""

    @cached_property
    def timbres(self) -> RealArray:
        """Unit vectors whose dot product is the Bhattacharyya coefficient of two notes' timbre classes."""
        class_probabilities = np.exp(self.log_probabilities) @ IS_SAME_TIMBRE_CLASS / IS_SAME_TIMBRE_CLASS.sum(axis=0)
        return np.asarray(np.sqrt(class_probabilities / class_probabilities.sum(axis=1, keepdims=True)))

    def get_probabilities(self, instrument_code: str) -> RealArray:
        return np.exp(self.log_probabilities[:, INSTRUMENT_CODES.index(instrument_code)])

    def select_notes(self, indices: IndexArray) -> "NoteEvidence":
        return NoteEvidence(
            self.notes[indices],
            self.log_probabilities[indices],
            self.validity_logits[indices],
            self.affinity_sums[indices][:, indices],
            self.affinity_weights[indices][:, indices],
        )


def predict_note_evidence(log_magnitudes: FloatArray, notes: NoteTable) -> NoteEvidence:
    """Run the network on `notes`, which must not be empty. Time and memory are linear in their number."""
    features = compute_note_features(log_magnitudes, notes)
    log_probabilities = np.zeros((len(notes), len(INSTRUMENT_CODES)))
    validity_logits, window_counts = np.zeros((2, len(notes)))
    windows = list(split_windows(notes))
    affinities = []
    for window in windows:
        outputs = run_network(NETWORK_NAME, features=features[window], notes=build_note_input(notes[window]))
        log_probabilities[window] += outputs[0]
        validity_logits[window] += outputs[1]
        affinities.append(outputs[2].clip(-MAX_AFFINITY, MAX_AFFINITY))
        window_counts[window] += 1
    return NoteEvidence(
        notes,
        log_probabilities / window_counts[:, None],
        validity_logits / window_counts,
        sum_pair_values(windows, affinities, window_counts),
        sum_pair_values(windows, [np.ones_like(values) for values in affinities], window_counts),
    )


def split_windows(notes: NoteTable) -> Iterator[slice]:
    """Yield ranges of notes that resemble the training clips in duration and note count."""
    last_indices = np.searchsorted(notes["start_sec"], notes["start_sec"] + WINDOW_SEC)
    start, end = 0, 0
    while end < len(notes):
        note_count = int(np.clip(last_indices[start] - start, MIN_WINDOW_NOTES, MAX_WINDOW_NOTES))
        end = min(len(notes), start + note_count)
        yield slice(max(0, end - note_count), end)
        start += note_count // WINDOWS_PER_NOTE


def build_note_input(notes: NoteTable) -> FloatArray:
    """Return rows of start, end and pitch, with the times relative to the first note."""
    origin_sec = notes["start_sec"][0]
    return np.stack([notes["start_sec"] - origin_sec, notes["end_sec"] - origin_sec, notes["pitch"]], 1, dtype="f4")


def sum_pair_values(windows: Sequence[slice], blocks: Sequence[FloatArray], window_counts: RealArray) -> "PairMatrix":
    """Add the windows' square `blocks` into one banded matrix with an empty diagonal."""
    note_count = len(window_counts)
    diagonals = np.zeros((2 * MAX_WINDOW_NOTES + 1, note_count), np.float32)
    for window, block in zip(windows, blocks, strict=True):
        rows, columns = np.indices(block.shape)
        scales = window_counts[window] ** -0.5
        diagonals[MAX_WINDOW_NOTES + columns - rows, window.start + columns] += block * np.outer(scales, scales)
    diagonals[MAX_WINDOW_NOTES] = 0
    offsets = np.arange(-MAX_WINDOW_NOTES, MAX_WINDOW_NOTES + 1)
    return sparse.dia_array((diagonals, offsets), shape=(note_count, note_count)).tocsr()
