"""Training examples: windows of labelled notes. Rendering them costs more than an epoch, so they are stored."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.parts.candidates import collect_candidate_notes
from scorelark.analysis.parts.classes import INSTRUMENT_CODES
from scorelark.analysis.parts.evidence import MAX_WINDOW_NOTES, WINDOW_SEC, build_note_input
from scorelark.analysis.parts.features import FEATURE_COUNT, compute_note_features
from scorelark.analysis.parts.note_table import NoteTable
from scorelark.analysis.spectrogram import BIN_COUNT, compress_magnitudes, expand_magnitudes
from training.data.bank import RENDER_SAMPLE_RATE
from training.parts.clips import SCENARIO_WEIGHTS, PartScenario, arrange_parts, compute_clip_spectrogram
from training.parts.labelling import NO_PLAYER, label_notes
from training.rendering.mixing import mix_parts
from training.rendering.parts import RenderedPart
from training.rendering.phrases import GUITARS, render_phrase
from training.rendering.randomness import Rng, choose_key, generate_curve
from training.rendering.renderer import Renderer
from training.rendering.scenarios import BASSES, Scenario

EXAMPLE_DTYPE = np.dtype(
    [
        ("features", "f2", FEATURE_COUNT),
        ("notes", "f4", 3),
        ("instrument", "i8"),
        ("player_bits", "i8"),
        ("is_played", "?"),
    ]
)
"""`player_bits` has a bit for each part that played or caused the note."""
MIN_NOTE_COUNT = 3
VARIANT_COUNT = 3
REAL_GUITAR_PROBABILITY = 0.3
REAL_BASS_PROBABILITY = 0.12

Example = NDArray[np.void]
"""One row of `EXAMPLE_DTYPE` for each note."""


def render_examples(rng: Rng, renderer: Renderer) -> Iterator[Example]:
    """Render one clip and detect its notes, and yield variants with different equalizers."""
    clip = mix_parts(rng, renderer.bank, render_players(rng, renderer, choose_key(rng, SCENARIO_WEIGHTS)))
    spectrogram = compute_clip_spectrogram(clip)
    magnitudes = expand_magnitudes(spectrogram.log_magnitudes)
    notes = collect_candidate_notes(detect_notes(spectrogram), spectrogram)
    for _ in range(VARIANT_COUNT if len(notes) >= MIN_NOTE_COUNT else 0):
        example = build_example(equalize_spectrogram(rng, magnitudes), notes, clip.parts)
        start = rng.integers(max(0, len(example) - MAX_WINDOW_NOTES) + 1)
        yield example[start : start + MAX_WINDOW_NOTES].copy()


def render_players(rng: Rng, renderer: Renderer, scenario: Scenario | PartScenario) -> list[RenderedPart]:
    """Render the scenario's parts. A real performance may replace a guitar or the bass of a band."""
    parts = arrange_parts(rng, renderer.bank, WINDOW_SEC, scenario)
    real_parts = []
    if scenario in (Scenario.BAND, Scenario.GUITAR, PartScenario.JAZZ_COMBO):
        for instruments, probability in ((GUITARS, REAL_GUITAR_PROBABILITY), (BASSES, REAL_BASS_PROBABILITY)):
            indices = [index for index, part in enumerate(parts) if part.instrument in instruments]
            if indices and rng.random() < probability:
                del parts[indices[0]]
                real_parts.append(render_phrase(rng, renderer.bank, instruments, WINDOW_SEC * RENDER_SAMPLE_RATE).part)
    return [*real_parts, *renderer.render_dry_parts(rng, WINDOW_SEC, parts)]


def equalize_spectrogram(rng: Rng, magnitudes: FloatArray) -> FloatArray:
    gains_db = rng.normal(-1, 3.5) + 2 * generate_curve(rng, BIN_COUNT, 5) + generate_curve(rng, BIN_COUNT, 30)
    return compress_magnitudes(magnitudes * (10 ** (gains_db / 20)).astype(np.float32)[:, None])


def build_example(log_magnitudes: FloatArray, notes: NoteTable, parts: Sequence[RenderedPart]) -> Example:
    players, is_played = label_notes(notes, parts)
    part_indices = np.arange(len(parts))
    example = np.zeros(len(notes), EXAMPLE_DTYPE)
    example["features"] = compute_note_features(log_magnitudes, notes)
    example["notes"] = build_note_input(notes)
    example["player_bits"] = (is_played | (players[:, None] == part_indices)) @ (1 << part_indices)
    example["is_played"] = is_played.any(axis=1)
    example["instrument"] = [
        NO_PLAYER if player == NO_PLAYER else INSTRUMENT_CODES.index(parts[player].instrument) for player in players
    ]
    return example


def write_examples(examples: Sequence[Example], example_file: Path) -> None:
    np.savez(example_file, rows=np.concatenate(examples), ends=np.cumsum([len(example) for example in examples]))


def read_examples(example_directory: Path) -> list[Example]:
    examples = []
    for example_file in sorted(example_directory.glob("*.npz")):
        with np.load(example_file) as arrays:
            examples += np.split(arrays["rows"], arrays["ends"][:-1])
    return examples
