"""The hits of a drum kit in a recording."""

from collections.abc import Sequence

import numpy as np

from scorelark.analysis.drums.decoding import decode_hits
from scorelark.analysis.drums.features import DRUM_SAMPLE_RATE, compute_drum_magnitudes
from scorelark.analysis.fourier import normalize_level
from scorelark.analysis.inference import FloatArray, run_in_windows
from scorelark.analysis.spectrogram import compress_magnitudes
from scorelark.audio.samples import StereoSamples, downmix_to_mono
from scorelark.domain.performance import PerformedNote

WINDOW_FRAMES = 352
MARGIN_FRAMES = 48
MIN_KIT_CONFIDENCE = 0.8
MIN_KIT_HIT_COUNT = 8
KIT_SPAN_SEC = 8


def detect_drums(samples: StereoSamples) -> tuple[PerformedNote, ...]:
    """Return the hits sorted by start, or none if the recording has no drum kit."""
    magnitudes = compute_drum_magnitudes(normalize_level(downmix_to_mono(samples, DRUM_SAMPLE_RATE)))
    hits = decode_hits(compute_onset_probabilities(magnitudes), magnitudes)
    return hits if has_drum_kit(hits) else ()


def compute_onset_probabilities(magnitudes: FloatArray) -> FloatArray:
    """Return shape (frame, `DrumClass`)."""
    # A hit in the first frame needs silence before it.
    features = np.pad(compress_magnitudes(magnitudes), ((MARGIN_FRAMES, 0), (0, 0), (0, 0)))
    [probabilities] = run_in_windows("drums", features, WINDOW_FRAMES, MARGIN_FRAMES)
    return probabilities[MARGIN_FRAMES:]


def has_drum_kit(hits: Sequence[PerformedNote]) -> bool:
    """A drummer plays many confident hits in a row, whereas those of strums, consonants and knocks are scattered."""
    times_sec = np.array([hit.start_sec for hit in hits if hit.confidence >= MIN_KIT_CONFIDENCE])
    hit_counts = np.searchsorted(times_sec, times_sec + KIT_SPAN_SEC) - np.arange(len(times_sec))
    return bool(hit_counts.max(initial=0) >= MIN_KIT_HIT_COUNT)
