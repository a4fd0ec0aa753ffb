"""Patches from the sample libraries in `repositories/`, whose files give only a note name."""

import re
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import BinaryIO, TypeVar

import numpy as np
from scipy import fft

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.vocals.contour import convert_pitch_to_hz
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.pitch import get_pitch_class
from training.data.audio_files import MAX_SAMPLE_SEC, read_audio_file, store_sample
from training.data.bank import RENDER_SAMPLE_RATE, DrumKey, Patch, Sample
from training.data.repositories import PatchEntry, Repository
from training.data.splits import get_source_split

NOTE_NAME_PATTERN = re.compile(r"(?<![a-z])([a-g])([#bs]?)(-?\d)(?!\d)")
ACCIDENTAL_SEMITONES = {"": 0, "#": 1, "s": 1, "b": -1}
RANGE_MARGIN_SEMITONES = 2
MAX_LAYER_NOTE_COUNT = 28
MAX_STROKE_COUNT = 5
MAX_CANDIDATE_STROKE_COUNT = 8
DYNAMIC_RANGE = (0.1, 1)
TUNING_OFFSETS_SEMITONES = np.linspace(-0.7, 0.7, 71)
TUNING_HARMONICS = np.arange(1, 5)
TUNING_FFT_SIZE = 4 * RENDER_SAMPLE_RATE

Item = TypeVar("Item")


def load_repository_patches(repository: Repository, material_directory: Path, output: BinaryIO) -> Iterator[Patch]:
    split = get_source_split(repository.name)
    for entry in repository.patches:
        layers = [repository.find_files(material_directory, pattern) for pattern in entry.patterns]
        samples = tuple(load_notes(entry, layers, output))
        yield Patch(entry.instrument, repository.name, split, samples, entry.is_decaying, repository.weight)
    for drum_name, patterns in repository.drums.items():
        for pattern in patterns:
            strokes = load_strokes(DrumKey[drum_name], repository.find_files(material_directory, pattern), output)
            yield Patch("drums", repository.name, split, tuple(strokes))


def load_notes(entry: PatchEntry, layers: Sequence[Sequence[Path]], output: BinaryIO) -> Iterator[Sample]:
    lowest, highest = INSTRUMENTS[entry.instrument].pitch_range
    playable_pitches = range(lowest - RANGE_MARGIN_SEMITONES, highest + RANGE_MARGIN_SEMITONES)
    for audio_files, dynamic in zip(layers, list_dynamics(len(layers)), strict=True):
        files_by_pitch = {parse_pitch(file.stem) + entry.transposition: file for file in audio_files}
        for pitch in select_evenly(sorted(files_by_pitch.keys() & playable_pitches), MAX_LAYER_NOTE_COUNT):
            audio = read_audio_file(files_by_pitch[pitch], MAX_SAMPLE_SEC)
            if audio.any():
                yield store_sample(output, audio, measure_pitch(audio, pitch), dynamic)


def load_strokes(drum: DrumKey, audio_files: Sequence[Path], output: BinaryIO) -> Iterator[Sample]:
    candidate_files = select_evenly(audio_files, MAX_CANDIDATE_STROKE_COUNT)
    candidates = [read_audio_file(file, MAX_SAMPLE_SEC) for file in candidate_files]
    strokes = select_evenly(sorted(candidates, key=lambda audio: float(np.abs(audio).max())), MAX_STROKE_COUNT)
    for audio, dynamic in zip(strokes, list_dynamics(len(strokes)), strict=True):
        yield store_sample(output, audio, drum, dynamic)


def parse_pitch(file_stem: str) -> int:
    """Return the MIDI pitch of the first note name in `file_stem`, where C4 is 60."""
    match = NOTE_NAME_PATTERN.search(file_stem.lower())
    if match is None:
        raise ValueError(f"file_stem must contain a note name, got {file_stem!r}")
    letter, accidental, octave = match.groups()
    return 12 * (int(octave) + 1) + get_pitch_class(letter.upper()) + ACCIDENTAL_SEMITONES[accidental]


def measure_pitch(audio: FloatArray, nominal_pitch: int) -> float:
    """Return the fractional pitch near `nominal_pitch` whose harmonics are strongest in the first second."""
    excerpt = audio[:RENDER_SAMPLE_RATE]
    magnitudes = np.abs(fft.rfft(excerpt * np.hanning(len(excerpt)), TUNING_FFT_SIZE))
    pitches = nominal_pitch + TUNING_OFFSETS_SEMITONES
    bins = np.outer(convert_pitch_to_hz(pitches), TUNING_HARMONICS) * TUNING_FFT_SIZE / RENDER_SAMPLE_RATE
    saliences = magnitudes.take(bins.round().astype(int), mode="clip").sum(axis=1)
    # The weighted mean finds the centre of a vibrato, whose spectrum peaks at its extremes.
    return float(np.average(pitches, weights=(saliences / saliences.max()) ** 3))


def list_dynamics(layer_count: int) -> list[float]:
    """Return the centres of `layer_count` equal divisions of `DYNAMIC_RANGE`."""
    return list(np.linspace(*DYNAMIC_RANGE, 2 * layer_count + 1)[1::2].tolist())


def select_evenly(items: Sequence[Item], max_count: int) -> list[Item]:
    return [items[round(index)] for index in np.linspace(0, len(items) - 1, min(len(items), max_count))]
