"""The sung line of a recording, and the calibrated probability that a voice sings it."""

from dataclasses import dataclass

import numpy as np
import soxr
from numpy.typing import NDArray
from scipy.special import expit, logit
from swift_f0 import PitchResult

from scorelark.analysis.inference import FloatArray, run_network
from scorelark.analysis.parts.evidence import NoteEvidence
from scorelark.analysis.parts.note_table import NoteTable, get_durations_sec
from scorelark.analysis.stems.filtering import filter_mid_channel
from scorelark.analysis.stems.groups import StemGroup
from scorelark.analysis.stems.masks import GroupMasks
from scorelark.analysis.vocals.contour import CONTOUR_SAMPLE_RATE, convert_hz_to_pitch, find_frames, track_pitch
from scorelark.audio.samples import SAMPLE_RATE, StereoSamples

NETWORK_NAME = "singer_confidence"
VOCALS = "vocals"
MIN_VOICED_CONFIDENCE = 0.5
MAX_SUNG_DEVIATION_SEMITONES = 1.0
MIN_SUNG_FRACTION = 0.5
FEATURE_FLOOR = 0.01


@dataclass(frozen=True)
class SungLine:
    stem: FloatArray
    """Mono, at `CONTOUR_SAMPLE_RATE`."""
    contour: PitchResult
    is_sung: NDArray[np.bool_]
    """For each note of the evidence, whether it follows the contour."""
    features: FloatArray
    """The input of `predict_singer_confidence`."""


def read_sung_line(samples: StereoSamples, group_masks: GroupMasks, evidence: NoteEvidence) -> SungLine:
    mask = group_masks.sum_masks([StemGroup.VOCALS])
    stem = soxr.resample(filter_mid_channel(samples, group_masks, mask), SAMPLE_RATE, CONTOUR_SAMPLE_RATE)
    contour = track_pitch(stem)
    pitches = np.where(contour.confidence >= MIN_VOICED_CONFIDENCE, convert_hz_to_pitch(contour.pitch_hz), np.nan)
    is_sung = find_sung_notes(evidence.notes, pitches)
    sung_durations_sec = get_durations_sec(evidence.notes) * is_sung
    vocal_probabilities = evidence.get_probabilities(VOCALS)
    vocal_probability = vocal_probabilities @ sung_durations_sec / (sung_durations_sec.sum() + FEATURE_FLOOR)
    features = [
        np.log(measure_vocal_share(group_masks.magnitudes, mask[:, 0]) + FEATURE_FLOOR),
        np.log(np.isfinite(pitches).mean() + FEATURE_FLOOR),
        logit(np.clip(vocal_probability, FEATURE_FLOOR, 1 - FEATURE_FLOOR)),
    ]
    return SungLine(stem, contour, is_sung, np.array(features, np.float32))


def predict_singer_confidence(sung_line: SungLine) -> float:
    [logits] = run_network(NETWORK_NAME, features=sung_line.features[None])
    return float(expit(logits[0]))


def measure_vocal_share(magnitudes: FloatArray, center_mask: FloatArray) -> float:
    """Return the vocal stem's share of the power of the mix, in the frames where the stem sounds."""
    mix_powers = np.square(magnitudes).sum(axis=1)
    vocal_powers = np.square(magnitudes * center_mask).sum(axis=1)
    return float(vocal_powers @ (vocal_powers / mix_powers) / (vocal_powers.sum() + FEATURE_FLOOR))


def find_sung_notes(notes: NoteTable, contour_pitches: NDArray[np.floating]) -> NDArray[np.bool_]:
    is_sung = np.zeros(len(notes), bool)
    for index, (start_sec, end_sec, pitch) in enumerate(notes[["start_sec", "end_sec", "pitch"]].tolist()):
        is_near = np.abs(contour_pitches[find_frames(start_sec, end_sec)] - pitch) <= MAX_SUNG_DEVIATION_SEMITONES
        is_sung[index] = np.count_nonzero(is_near) > MIN_SUNG_FRACTION * len(is_near)
    return is_sung
