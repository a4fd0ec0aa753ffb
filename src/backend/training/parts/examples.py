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
from training.parts.clips import SCENARIO_WEIGHTS, arrange_parts, compute_clip_spectrogram
from training.parts.labelling import NO_PLAYER, label_notes, simulate_detection
from training.rendering.mixing import mix_parts
from training.rendering.parts import RenderedPart
from training.rendering.randomness import Rng, choose_key, generate_curve
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario
from training.stems.clips import choose_real_guitar

EXAMPLE_DTYPE = np.dtype(
    [("features", "f2", FEATURE_COUNT), ("notes", "f4", 3), ("instrument", "i8"), ("player", "i8"), ("is_played", "?")]
)
MIN_NOTE_COUNT = 3
VARIANT_COUNT = 3
NOTE_NETWORK_PROBABILITY = 0.7
"""The other clips get simulated errors, which cost less and do not depend on the note network's version."""
REAL_GUITAR_PROBABILITY = 0.25

Example = NDArray[np.void]
"""One row of `EXAMPLE_DTYPE` for each note."""


def render_examples(rng: Rng, renderer: Renderer) -> Iterator[Example]:
    """Render one clip, and yield variants with different equalizers and detection errors."""
    scenario = choose_key(rng, SCENARIO_WEIGHTS)
    uses_note_network = rng.random() < NOTE_NETWORK_PROBABILITY
    has_real_guitar = scenario is Scenario.BAND and uses_note_network and rng.random() < REAL_GUITAR_PROBABILITY
    parts = arrange_parts(rng, renderer.bank, WINDOW_SEC, scenario)
    if has_real_guitar:
        parts = [part for part in parts if part.instrument in ("vocals", "bass_guitar", "drums")]
    dry_parts = renderer.render_dry_parts(rng, WINDOW_SEC, parts)
    if has_real_guitar:
        dry_parts.append(choose_real_guitar(rng, renderer.bank, WINDOW_SEC))
    clip = mix_parts(rng, renderer.bank, dry_parts)
    spectrogram = compute_clip_spectrogram(clip)
    magnitudes = expand_magnitudes(spectrogram.log_magnitudes)
    if uses_note_network:
        note_tables = [collect_candidate_notes(detect_notes(spectrogram), spectrogram)] * VARIANT_COUNT
    else:
        note_tables = [simulate_detection(rng, clip.parts, WINDOW_SEC) for _ in range(VARIANT_COUNT)]
    for notes in note_tables:
        if len(notes) >= MIN_NOTE_COUNT:
            example = build_example(equalize_spectrogram(rng, magnitudes), notes, clip.parts, has_real_guitar)
            start = rng.integers(max(0, len(example) - MAX_WINDOW_NOTES) + 1)
            yield example[start : start + MAX_WINDOW_NOTES].copy()


def equalize_spectrogram(rng: Rng, magnitudes: FloatArray) -> FloatArray:
    gains_db = rng.normal(-1, 3.5) + 2 * generate_curve(rng, BIN_COUNT, 5) + generate_curve(rng, BIN_COUNT, 30)
    return compress_magnitudes(magnitudes * (10 ** (gains_db / 20)).astype(np.float32)[:, None])


def build_example(
    log_magnitudes: FloatArray, notes: NoteTable, parts: Sequence[RenderedPart], is_last_part_unlabelled: bool
) -> Example:
    example = np.zeros(len(notes), EXAMPLE_DTYPE)
    example["features"] = compute_note_features(log_magnitudes, notes)
    example["notes"] = build_note_input(notes)
    example["player"], example["is_played"] = label_notes(notes, parts)
    if is_last_part_unlabelled:
        example["player"][~example["is_played"]] = len(parts) - 1
        example["is_played"] = True
    example["instrument"] = [
        NO_PLAYER if player == NO_PLAYER else INSTRUMENT_CODES.index(parts[player].instrument)
        for player in example["player"]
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
