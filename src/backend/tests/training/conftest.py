"""A tiny data directory of synthetic sounds, with the layout that `training.data.prepare` writes."""

import shutil

import numpy as np
import pytest

from scorelark.analysis import inference
from scorelark.domain.instruments import INSTRUMENTS
from training.data.audio_files import store_audio, store_sample
from training.data.bank import (
    AUDIO_FILE_NAME,
    BAND,
    INDEX_ADAPTER,
    INDEX_FILE_NAME,
    RENDER_SAMPLE_RATE,
    SCORE_FILE_NAME,
    SCORE_NOTE_DTYPE,
    BankIndex,
    DrumKey,
    Patch,
    Piece,
    Recording,
    Split,
    append_array,
)

PITCHED_CORPORA = (
    "band_arrangements",
    "game",
    "lead_sheets",
    "openscore_lieder",
    "openscore_orchestra",
    "openscore_string_quartets",
)
TIMES_SEC = np.arange(2 * RENDER_SAMPLE_RATE, dtype=np.float32) / RENDER_SAMPLE_RATE
BEAT_COUNT = 64


def synthesize_tone(pitch):
    phases = 2 * np.pi * 440 * 2 ** ((pitch - 69) / 12) * TIMES_SEC
    return (np.sin(phases) + 0.3 * np.sin(2 * phases)) * np.exp(-TIMES_SEC)


def write_pieces(output):
    rows = [
        (beat, beat + 1, lowest_pitch + (0, 4, 7, 5, 2)[beat % 5], 80, track_index)
        for beat in range(BEAT_COUNT)
        for track_index, lowest_pitch in enumerate((67, 55, 36))
    ]
    span = append_array(output, np.array(rows, SCORE_NOTE_DTYPE))
    drum_rows = [(beat, beat, (DrumKey.KICK, DrumKey.SNARE)[beat % 2], 90, 0) for beat in range(BEAT_COUNT)]
    drum_span = append_array(output, np.array(drum_rows, SCORE_NOTE_DTYPE))
    pieces = [Piece("groove_midi", split, drum_span, 110, ("drums",)) for split in Split]
    for split in Split:
        pieces += [Piece(corpus, split, span, 110, ("vocals", "piano", "bass_guitar")) for corpus in PITCHED_CORPORA]
    return pieces


def write_patches(output, noise):
    samples = tuple(store_sample(output, synthesize_tone(pitch), pitch, 0.5) for pitch in range(21, 109, 6))
    hits = [store_sample(output, noise * np.exp(-20 * TIMES_SEC), drum, 0.5) for drum in DrumKey]
    patches = [Patch("drums", "test", split, (hit,)) for hit in hits for split in Split]
    for code, instrument in INSTRUMENTS.items():
        if not instrument.is_drums:
            patches += [Patch(code, "test", split, samples, instrument.max_polyphony > 2) for split in Split]
    return patches


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("data")
    noise = np.random.default_rng(0).standard_normal(len(TIMES_SEC), np.float32)
    with (directory / SCORE_FILE_NAME).open("wb") as output:
        pieces = write_pieces(output)
    with (directory / AUDIO_FILE_NAME).open("wb") as output:
        patches = write_patches(output, noise)
        noise_span = store_audio(output, noise)
        singing_span = store_audio(output, np.concatenate([synthesize_tone(57.3), synthesize_tone(60.8)]))
        phrase_span = store_audio(output, np.concatenate([synthesize_tone(57), synthesize_tone(64)]))
    singing = [Recording(singing_span, split, "pjs", "vocals", ((0, 2, 57.3), (2, 4, 60.8))) for split in Split]
    phrases = [
        Recording(phrase_span, split, "test", instrument, ((0, 2, 57), (2, 4, 64)))
        for split in Split
        for instrument in ("electric_guitar", "bass_guitar", BAND)
    ]
    noises = [Recording(noise_span, split, "test") for split in Split]
    index = BankIndex(patches, pieces, singing, phrases, noises)
    (directory / INDEX_FILE_NAME).write_bytes(INDEX_ADAPTER.dump_json(index))
    return directory


@pytest.fixture
def weights_directory(tmp_path, monkeypatch):
    """A copy of the bundled networks, from which the engine loads and over which a test may export."""
    shutil.copytree(inference.WEIGHTS_DIRECTORY, tmp_path, dirs_exist_ok=True)
    monkeypatch.setattr(inference, "WEIGHTS_DIRECTORY", tmp_path)
    inference.load_session.cache_clear()
    yield tmp_path
    inference.load_session.cache_clear()
