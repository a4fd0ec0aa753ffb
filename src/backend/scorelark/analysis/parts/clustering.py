"""Grouping of notes into clusters that each have one player, by average linkage on the network's affinities."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from scipy import sparse

from scorelark.analysis.parts.evidence import MAX_AFFINITY, NoteEvidence, PairMatrix
from scorelark.analysis.parts.note_table import IndexArray, RealArray

SEGMENT_NOTE_COUNT = 256
SEGMENTS_PER_LEVEL = 4
MIN_SEGMENT_AFFINITY = 1.5
"""Only clear merges are made within a segment, where most of the recording is out of view."""
MIN_AFFINITY = -0.4
TIMBRE_WEIGHT = 1.0
"""The number of note pairs that a note's timbre is worth. Timbre alone links the notes on either side of a rest."""
MAX_CLUSTER_COUNT = 16
MIN_CLUSTER_FRACTION = 0.01
REFINEMENT_COUNT = 2

Cluster = IndexArray
"""Sorted note indices."""


@dataclass
class Linkage:
    """Totals over the notes of each cluster, and over the note pairs of each two clusters."""

    affinity_sums: RealArray
    affinity_weights: RealArray
    timbre_sums: RealArray
    sizes: RealArray

    def compute_timbre_similarities(self, rows: IndexArray | slice = slice(None)) -> RealArray:
        timbres = self.timbre_sums / np.linalg.norm(self.timbre_sums, axis=1, keepdims=True)
        return np.asarray(timbres[rows] @ timbres.T)

    def compute_affinities(self, rows: IndexArray | slice = slice(None)) -> RealArray:
        """Return the mean affinity of the clusters in `rows` to every cluster."""
        return average_affinities(
            self.affinity_sums[rows],
            self.affinity_weights[rows],
            self.compute_timbre_similarities(rows),
            np.minimum.outer(self.sizes[rows], self.sizes),
        )

    def add_cluster(self, source: int, target: int) -> None:
        for totals in (self.affinity_sums, self.affinity_weights, self.timbre_sums, self.sizes):
            totals[target] += totals[source]
        for totals in (self.affinity_sums, self.affinity_weights):
            totals[:, target] += totals[:, source]


def average_affinities(
    sums: RealArray, weights: RealArray, timbre_similarities: RealArray, note_counts: RealArray | float
) -> RealArray:
    timbre_affinities = MAX_AFFINITY * (2 * timbre_similarities - 1)
    timbre_weights = TIMBRE_WEIGHT * note_counts
    return (sums + timbre_weights * timbre_affinities) / (weights + timbre_weights)


def build_membership(clusters: Sequence[Cluster], note_count: int) -> "PairMatrix":
    """Return the indicator matrix of shape (cluster, note)."""
    rows = np.repeat(np.arange(len(clusters)), [len(cluster) for cluster in clusters])
    indicators = np.ones(len(rows), np.float32)
    return sparse.csr_array((indicators, (rows, np.concatenate(clusters))), shape=(len(clusters), note_count))


def build_linkage(evidence: NoteEvidence, clusters: Sequence[Cluster]) -> Linkage:
    membership = build_membership(clusters, len(evidence.notes))
    return Linkage(
        (membership @ evidence.affinity_sums @ membership.T).toarray(),
        (membership @ evidence.affinity_weights @ membership.T).toarray(),
        membership @ evidence.timbres,
        membership.sum(axis=1),
    )


def compute_note_affinities(evidence: NoteEvidence, clusters: Sequence[Cluster]) -> RealArray:
    """Return the mean affinity of every note to each cluster, with shape (note, cluster)."""
    membership = build_membership(clusters, len(evidence.notes))
    timbre_sums = membership @ evidence.timbres
    similarities = timbre_sums / np.linalg.norm(timbre_sums, axis=1, keepdims=True) @ evidence.timbres.T
    sums, weights = (membership @ evidence.affinity_sums).toarray(), (membership @ evidence.affinity_weights).toarray()
    return average_affinities(sums, weights, similarities, 1).T


def cluster_notes(evidence: NoteEvidence, note_indices: IndexArray) -> list[Cluster]:
    """Divide the notes into clusters. There are usually more clusters than players."""
    clusters = sorted(cluster_segment(evidence, note_indices, MIN_AFFINITY), key=len, reverse=True)
    min_size = min(len(clusters[0]), max(2, MIN_CLUSTER_FRACTION * len(note_indices)))
    clusters = [cluster for cluster in clusters[:MAX_CLUSTER_COUNT] if len(cluster) >= min_size]
    return reassign_notes(evidence, note_indices, clusters)


def reassign_notes(evidence: NoteEvidence, note_indices: IndexArray, clusters: Sequence[Cluster]) -> list[Cluster]:
    """Move each note to the cluster to which it has the greatest affinity."""
    for _ in range(REFINEMENT_COUNT):
        labels = compute_note_affinities(evidence, clusters)[note_indices].argmax(axis=1)
        clusters = [note_indices[labels == label] for label in np.unique(labels)]
    return list(clusters)


def cluster_segment(evidence: NoteEvidence, note_indices: IndexArray, min_affinity: float) -> list[Cluster]:
    """Cluster short runs of notes and then their clusters, which avoids a matrix of all note pairs."""
    if len(note_indices) <= SEGMENT_NOTE_COUNT:
        return merge_clusters(evidence, list(note_indices[:, None]), min_affinity)
    segments = np.array_split(note_indices, SEGMENTS_PER_LEVEL)
    clusters = [cluster for segment in segments for cluster in cluster_segment(evidence, segment, MIN_SEGMENT_AFFINITY)]
    return merge_clusters(evidence, sorted(clusters, key=len)[-SEGMENT_NOTE_COUNT:], min_affinity)


def merge_clusters(evidence: NoteEvidence, clusters: Sequence[Cluster], min_affinity: float) -> list[Cluster]:
    linkage = build_linkage(evidence, clusters)
    remaining_clusters = dict(enumerate(clusters))
    affinities = linkage.compute_affinities()
    np.fill_diagonal(affinities, -np.inf)
    while True:
        target, source = divmod(int(affinities.argmax()), len(clusters))
        if affinities[target, source] < min_affinity:
            return [np.sort(cluster) for cluster in remaining_clusters.values()]
        remaining_clusters[target] = np.concatenate([remaining_clusters[target], remaining_clusters.pop(source)])
        linkage.add_cluster(source, target)
        affinities[source] = affinities[:, source] = -np.inf
        [merged_affinities] = linkage.compute_affinities(np.array([target]))
        merged_affinities[np.isinf(affinities[target])] = -np.inf
        affinities[target] = affinities[:, target] = merged_affinities
