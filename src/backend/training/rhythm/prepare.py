"""The command that builds the data directory of the beat and harmony networks."""

import csv
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import click
import numpy as np

from training.data.bank import Split
from training.data.pieces import GAME_ARCHIVE_PREFIXES, read_scores
from training.options import EXISTING_DIRECTORY
from training.rhythm.composing.composer import compose_piece
from training.rhythm.corpus import get_corpus_file, save_pieces
from training.rhythm.midi_reading import convert_score_to_piece
from training.rhythm.piece import Piece

CLASSICAL_CORPUS_PREFIX = "openscore_"
MIN_DURATION_SEC = 15
MIN_GRID_ALIGNED_FRACTION = 0.6
GENERATED_PIECE_COUNTS = {Split.TRAIN: 6000, Split.VALIDATION: 200}


@click.command()
@click.argument("material_directory", type=EXISTING_DIRECTORY)
@click.argument("data_directory", type=click.Path(file_okay=False, path_type=Path))
def prepare_data(material_directory: Path, data_directory: Path) -> None:
    """Label the MIDI archives of MATERIAL_DIRECTORY, generate popular music, and write both to DATA_DIRECTORY."""
    data_directory.mkdir(parents=True, exist_ok=True)
    corpora = defaultdict(list)
    for corpus, split, piece in read_pieces(material_directory / "symbolic"):
        corpora[corpus, split].append(piece)
    rng = np.random.default_rng(0)
    for split, piece_count in GENERATED_PIECE_COUNTS.items():
        corpora["generated", split] = [compose_piece(rng) for _ in range(piece_count)]
    for (corpus, split), pieces in corpora.items():
        save_pieces(pieces, get_corpus_file(data_directory, corpus, split))
        click.echo(f"corpus={corpus} split={split.value} piece_count={len(pieces)}")


def read_pieces(symbolic_directory: Path) -> Iterator[tuple[str, Split, Piece]]:
    usable_names = list_usable_names(symbolic_directory / "index.csv")
    for archive_file in sorted(symbolic_directory.glob("*.tar.xz")):
        for corpus, name, split, score in read_scores(archive_file):
            if name in usable_names:
                yield corpus, split, convert_score_to_piece(score, corpus.startswith(CLASSICAL_CORPUS_PREFIX))


def list_usable_names(index_file: Path) -> set[str]:
    """Exclude drum fills and other short files, and game music that was not recorded to its tempo map."""
    names = set()
    for row in csv.DictReader(index_file.read_text(encoding="utf-8").splitlines()):
        is_game = row["archive"].startswith(GAME_ARCHIVE_PREFIXES)
        is_aligned = not is_game or float(row["grid_aligned_fraction"]) >= MIN_GRID_ALIGNED_FRACTION
        if is_aligned and float(row["duration_seconds"]) >= MIN_DURATION_SEC:
            names.add(row["member"])
    return names


if __name__ == "__main__":
    prepare_data()
