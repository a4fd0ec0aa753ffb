"""Examples for the two logistic regressions that give the confidence of a part and of a singer."""

from collections.abc import Iterator, Sequence

import numpy as np
from scipy.optimize import linear_sum_assignment

from scorelark.analysis.drums.detection import detect_drums
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.notes.decoding import MIN_CONFIDENCE
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.parts.building import build_drum_parts
from scorelark.analysis.parts.candidates import collect_candidate_notes
from scorelark.analysis.parts.clustering import Cluster, cluster_notes
from scorelark.analysis.parts.confidence import compute_cluster_features
from scorelark.analysis.parts.constraints import PlayerConstraints
from scorelark.analysis.parts.evidence import NoteEvidence, predict_note_evidence
from scorelark.analysis.parts.note_table import IndexArray
from scorelark.analysis.parts.players import MIN_CERTAIN_NOTE_COUNT, dissolve_cluster, find_players, propose_clusters
from scorelark.analysis.stems.masks import predict_group_masks
from scorelark.analysis.vocals.extraction import build_provisional_parts
from scorelark.analysis.vocals.singer import VOCALS, read_sung_line
from scorelark.audio.samples import StereoSamples
from training.data.bank import BAND, RENDER_SAMPLE_RATE
from training.parts.clips import SCENARIO_WEIGHTS, arrange_parts, compute_clip_spectrogram
from training.parts.labelling import NO_PLAYER, label_notes
from training.rendering.mixing import RenderedClip, mix_parts
from training.rendering.parts import RenderedPart
from training.rendering.phrases import render_phrase
from training.rendering.randomness import Rng, choose_key
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.rendering.singing import render_band_singer

CALIBRATION_SCENARIO_WEIGHTS = SCENARIO_WEIGHTS | {Scenario.BAND: 0.35, Scenario.DRUMS: 0.05}
DURATION_RANGE_SEC = (8, 36)
REAL_BAND_PROBABILITY = 0.22
SINGER_PROBABILITY = 0.4
FEATURE_NOISE = 0.2
MIN_PLAYER_PRECISION = 0.35
"""A cluster stands for a player if no other has more of the player's notes, and this fraction of its own are theirs."""

LabelledFeatures = tuple[FloatArray, bool]


def render_calibration_clip(rng: Rng, renderer: Renderer) -> RenderedClip:
    duration_sec = rng.uniform(*DURATION_RANGE_SEC)
    if rng.random() < REAL_BAND_PROBABILITY:
        band = render_phrase(rng, renderer.bank, [BAND], round(duration_sec * RENDER_SAMPLE_RATE)).part
        singers = [render_band_singer(rng, renderer.bank, band)] if rng.random() < SINGER_PROBABILITY else []
        return mix_parts(rng, renderer.bank, [band, *singers])
    parts = arrange_parts(rng, renderer.bank, duration_sec, choose_key(rng, CALIBRATION_SCENARIO_WEIGHTS))
    return renderer.render_parts(rng, duration_sec, parts)


def predict_clip_evidence(clip: RenderedClip) -> NoteEvidence | None:
    spectrogram = compute_clip_spectrogram(clip)
    notes = collect_candidate_notes(detect_notes(spectrogram), spectrogram)
    return predict_note_evidence(spectrogram.log_magnitudes, notes) if len(notes) else None


def collect_cluster_examples(evidence: NoteEvidence, parts: Sequence[RenderedPart]) -> Iterator[LabelledFeatures]:
    """Dissolve the false clusters from the smallest, yielding each as it goes, and then yield the true ones."""
    players, is_played = label_notes(evidence.notes, parts)
    is_false = ~is_played.any(axis=1)
    players[is_false] = NO_PLAYER
    clusters = propose_clusters(evidence, PlayerConstraints())
    # False notes on their own are what remains of a drum solo, or of a song after its singer is extracted.
    false_notes = np.flatnonzero(is_false & (evidence.notes["confidence"] >= MIN_CONFIDENCE))
    if 0 < len(false_notes) < MIN_CERTAIN_NOTE_COUNT / 2:
        yield compute_cluster_features(evidence, [max(cluster_notes(evidence, false_notes), key=len)])[0], False
    while clusters:
        features = compute_cluster_features(evidence, clusters)
        false_indices = set(range(len(clusters))) - find_true_clusters(clusters, players, len(parts))
        if not false_indices:
            yield from ((row, True) for row in features)
            return
        smallest_index = min(false_indices, key=[len(cluster) for cluster in clusters].__getitem__)
        yield features[smallest_index], False
        clusters = dissolve_cluster(evidence, clusters, smallest_index)


def find_true_clusters(clusters: Sequence[Cluster], players: IndexArray, player_count: int) -> set[int]:
    counts = np.array([(players[cluster, None] == np.arange(player_count)).sum(axis=0) for cluster in clusters])
    indices, matched_players = linear_sum_assignment(counts, maximize=True)
    precisions = counts[indices, matched_players] / np.array([len(cluster) for cluster in clusters])[indices]
    return set(indices[precisions >= MIN_PLAYER_PRECISION].tolist())


def build_singer_example(
    samples: StereoSamples, evidence: NoteEvidence, parts: Sequence[RenderedPart]
) -> LabelledFeatures:
    drum_parts = build_drum_parts(detect_drums(samples))
    players = find_players(evidence, PlayerConstraints(), has_other_parts=bool(drum_parts))
    group_masks = predict_group_masks(samples, [*build_provisional_parts(evidence, players), *drum_parts])
    return read_sung_line(samples, group_masks, evidence).features, any(part.instrument == VOCALS for part in parts)
