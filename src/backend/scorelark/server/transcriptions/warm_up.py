"""Loading of the engine's models when a worker starts, so that its first job is as fast as the others."""

from contextlib import suppress

import numpy as np
import structlog

from scorelark.audio.samples import SAMPLE_RATE, StereoSamples
from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.pipeline import transcribe_audio

logger = structlog.get_logger(__name__)

ARPEGGIO_FREQUENCIES_HZ = (220, 277.2, 329.6, 440, 329.6, 277.2, 220, 164.8)
NOTE_DURATION_SEC = 0.4
DECAY_PER_SEC = 5
HARMONIC_COUNT = 6
AMPLITUDE = 0.2


def warm_up_engine(**_signal_arguments: object) -> None:
    with suppress(EngineError):
        transcribe_audio(synthesize_arpeggio(), TranscriptionOptions(Mode.MULTI))
    logger.info("engine_ready")


def synthesize_arpeggio() -> StereoSamples:
    """Return audio that passes the music detector, because the later models load only for music."""
    times_sec = np.arange(round(NOTE_DURATION_SEC * SAMPLE_RATE)) / SAMPLE_RATE
    envelope = AMPLITUDE * np.exp(-DECAY_PER_SEC * times_sec)
    harmonics = np.arange(1, HARMONIC_COUNT + 1)[:, None]
    notes = [
        envelope * (np.sin(2 * np.pi * frequency_hz * harmonics * times_sec) / harmonics).sum(axis=0)
        for frequency_hz in ARPEGGIO_FREQUENCIES_HZ
    ]
    mono = np.concatenate(notes).astype(np.float32)
    return np.column_stack([mono, mono])
