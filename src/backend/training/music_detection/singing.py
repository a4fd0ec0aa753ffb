"""Singing that is hard to tell from speech: fast, syllabic, and not quite in tune."""

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.vocals.contour import FRAME_RATE, convert_hz_to_pitch, track_pitch
from scorelark.analysis.vocals.singer import MIN_VOICED_CONFIDENCE
from training.data.bank import RENDER_SAMPLE_RATE
from training.engine_input import resample_for_contour
from training.rendering.randomness import Rng, draw_log_uniform

NOTE_RANGE_SEC = (0.2, 0.5)
INTONATION_RANGE_SEMITONES = (0.05, 0.35)
FLATTENING_RANGE = (0.75, 0.98)
MAX_SHIFT_SEMITONES = 7


def retune_speech(rng: Rng, speech: FloatArray) -> FloatArray:
    """Vary the playback rate so that `speech` follows a random melody.

    The same voices then occur in both classes, and the detector must listen to the pitch instead of the speaker.
    """
    contour = track_pitch(resample_for_contour(speech))
    is_voiced = contour.confidence >= min(MIN_VOICED_CONFIDENCE, contour.confidence.max())
    times_sec = contour.timestamps
    spoken_pitches = np.interp(times_sec, times_sec[is_voiced], convert_hz_to_pitch(contour.pitch_hz[is_voiced]))
    note_indices = (times_sec / draw_log_uniform(rng, *NOTE_RANGE_SEC)).astype(int)
    melody = np.round(np.median(spoken_pitches) + rng.normal(-1, 2.2, note_indices[-1] + 1))
    melody += rng.normal(0, rng.uniform(*INTONATION_RANGE_SEMITONES), len(melody))
    shifts = rng.uniform(*FLATTENING_RANGE) * (melody[note_indices] - spoken_pitches)
    sung_times_sec = np.cumsum(np.exp2(-shifts.clip(-MAX_SHIFT_SEMITONES, MAX_SHIFT_SEMITONES) / 12)) / FRAME_RATE
    sample_times_sec = np.arange(len(speech)) / RENDER_SAMPLE_RATE
    source_times_sec = np.interp(sample_times_sec, sung_times_sec, times_sec)
    return np.asarray(np.interp(source_times_sec, sample_times_sec, speech), np.float32)
