"""Storage of prepared corpora, and random draws from them."""

from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path

import numpy as np

from scorelark.analysis.rhythm.note_array import NOTE_DTYPE
from training.data.bank import Split
from training.rhythm.piece import Piece
from training.rhythm.sampling import choose_option, choose_weighted


def get_corpus_file(data_directory: Path, corpus: str, split: Split) -> Path:
    return data_directory / f"{corpus}.{split.value}.npz"


def save_pieces(pieces: Sequence[Piece], corpus_file: Path) -> None:
    np.savez(
        corpus_file,
        notes=np.concatenate([piece.notes for piece in pieces]),
        beats=np.concatenate([piece.beats for piece in pieces]),
        note_counts=[len(piece.notes) for piece in pieces],
        beat_counts=[len(piece.beats) for piece in pieces],
        is_classical=[piece.is_classical for piece in pieces],
    )


def load_pieces(corpus_file: Path) -> list[Piece]:
    with np.load(corpus_file) as arrays:
        notes = np.split(arrays["notes"].astype(NOTE_DTYPE), arrays["note_counts"].cumsum()[:-1])
        beats = np.split(arrays["beats"], arrays["beat_counts"].cumsum()[:-1])
        return list(map(Piece, notes, beats, arrays["is_classical"].tolist()))


def draw_pieces(
    rng: np.random.Generator, data_directory: Path, split: Split, corpus_weights: Mapping[str, float]
) -> Iterator[Piece]:
    """Yield random pieces without end."""
    corpora = {corpus: load_pieces(get_corpus_file(data_directory, corpus, split)) for corpus in corpus_weights}
    while True:
        yield choose_option(rng, corpora[choose_weighted(rng, corpus_weights)])
