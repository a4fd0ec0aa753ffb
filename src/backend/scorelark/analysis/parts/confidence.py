"""The calibrated probability that a cluster of notes is a player of its own."""

from collections.abc import Sequence

import numpy as np
from scipy.special import expit

from scorelark.analysis.inference import FloatArray, run_network
from scorelark.analysis.parts.classes import IS_MELODIC, IS_SAME_TIMBRE_CLASS
from scorelark.analysis.parts.clustering import Cluster, build_linkage
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.evidence import MAX_AFFINITY, NoteEvidence
from scorelark.analysis.parts.naming import compute_instrument_probabilities
from scorelark.analysis.parts.note_table import get_durations_sec, measure_concurrency

NETWORK_NAME = "part_confidence"
MIN_PART_CONFIDENCE = 0.5
SUFFICIENT_NOTE_COUNT = 60


def predict_confidences(evidence: NoteEvidence, clusters: Sequence[Cluster]) -> FloatArray:
    [logits] = run_network(NETWORK_NAME, features=compute_cluster_features(evidence, clusters))
    return np.asarray(expit(logits))


def compute_cluster_features(evidence: NoteEvidence, clusters: Sequence[Cluster]) -> FloatArray:
    """Describe each cluster's size and coherence, and how it differs from the cluster that would take its notes."""
    linkage = build_linkage(evidence, clusters)
    note_groups = [evidence.notes[cluster] for cluster in clusters]
    durations_sec = np.array([get_durations_sec(notes).sum() for notes in note_groups])
    probabilities = compute_instrument_probabilities(evidence, clusters, PlayerConstraints())
    melodic_probabilities = probabilities @ IS_MELODIC
    affinities = linkage.compute_affinities()
    is_longer = durations_sec > durations_sec[:, None]
    nearest = np.arange(len(clusters)), np.where(is_longer, affinities, -np.inf).argmax(axis=1)
    concurrency = np.where(is_longer, measure_concurrency(note_groups), 1)[nearest]
    timbre_similarities = (is_longer * linkage.compute_timbre_similarities())[nearest]
    is_nearest_polyphonic = (is_longer * (1 - melodic_probabilities))[nearest]
    columns = [
        np.log(linkage.sizes.clip(max=SUFFICIENT_NOTE_COUNT)),
        np.log(linkage.sizes / linkage.sizes.max()),
        np.log((durations_sec / evidence.notes["end_sec"].max()).clip(max=1)),
        [notes["confidence"].mean() for notes in note_groups],
        [expit(evidence.validity_logits[cluster]).mean() for cluster in clusters],
        (probabilities @ IS_SAME_TIMBRE_CLASS).max(axis=1),
        melodic_probabilities,
        affinities.diagonal(),
        np.where(is_longer, affinities, -MAX_AFFINITY)[nearest],
        timbre_similarities,
        concurrency,
        is_nearest_polyphonic,
        is_nearest_polyphonic * concurrency,
        is_nearest_polyphonic * timbre_similarities,
    ]
    return np.column_stack(columns).astype(np.float32)
