"""Rendering and comparison of parts, for the tests of parts, vocals and stems."""

from functools import cache

import numpy as np

from dev.clips.tunes import load_tunes
from scorelark.analysis.transcription import transcribe_parts
from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions

EXCERPT_SEC = 10
ONSET_TOLERANCE_SEC = 0.1


def transcribe_samples(samples, mode=Mode.MULTI, *instruments, auto_detect=True):
    return transcribe_parts(samples, TranscriptionOptions(mode, instruments, auto_detect))


def list_instruments(parts):
    return [part.instrument for part in parts]


@cache
def load_excerpt(tune_name):
    """Return the first seconds of a seed clip, and the notes that each instrument plays in them."""
    tune = load_tunes()[tune_name]
    notes = {part.instrument: [note for note in part.notes if note.start_sec < EXCERPT_SEC] for part in tune.parts}
    return decode_audio(tune.audio_file, end_sec=EXCERPT_SEC), notes


def compute_onset_f1(expected_notes, actual_notes):
    match_count = sum(
        any(
            actual.pitch_midi == expected.pitch_midi
            and abs(actual.start_sec - expected.start_sec) <= ONSET_TOLERANCE_SEC
            for actual in actual_notes
        )
        for expected in expected_notes
    )
    return 2 * match_count / (len(expected_notes) + len(actual_notes))


def count_max_polyphony(notes):
    return max(sum(other.start_sec <= note.start_sec < other.end_sec - 1e-9 for other in notes) for note in notes)


def build_stereo(mono):
    return np.stack([mono, mono], axis=1, dtype=np.float32)


def build_times_sec(duration_sec, rate=SAMPLE_RATE):
    return np.arange(round(duration_sec * rate)) / rate
