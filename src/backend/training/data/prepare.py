"""The command that builds the renderer's data directory."""

from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

import click

from training.data.bank import AUDIO_FILE_NAME, INDEX_ADAPTER, INDEX_FILE_NAME, SCORE_FILE_NAME, BankIndex, Patch
from training.data.drum_kits import load_hydrogen_patches, load_sonic_pi_patches
from training.data.pieces import load_pieces
from training.data.pjs import load_pjs_songs
from training.data.recordings import load_noises, load_phrases, load_singing
from training.data.repositories import read_manifests
from training.data.repository_patches import load_repository_patches
from training.data.sample_libraries import load_library_patches
from training.data.soundfonts import list_soundfonts, load_soundfont_patches
from training.data.sung_speech import load_sung_speech
from training.options import EXISTING_DIRECTORY


@click.command()
@click.argument("material_directory", type=EXISTING_DIRECTORY)
@click.argument("data_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option(
    "--share-directory",
    type=EXISTING_DIRECTORY,
    default="/usr/share",
    show_default=True,
    help="Where Debian's SoundFonts, Hydrogen kits, Sonic Pi samples and speech are installed.",
)
def prepare_data(material_directory: Path, data_directory: Path, share_directory: Path) -> None:
    """Decode the samples, recordings and MIDI archives of MATERIAL_DIRECTORY into DATA_DIRECTORY."""
    data_directory.mkdir(parents=True, exist_ok=True)
    (data_directory / INDEX_FILE_NAME).unlink(missing_ok=True)
    with (data_directory / SCORE_FILE_NAME).open("wb") as output:
        archive_files = sorted(material_directory.glob("symbolic/*.tar.xz"))
        pieces = [piece for archive_file in archive_files for piece in load_pieces(archive_file, output)]
    with (data_directory / AUDIO_FILE_NAME).open("wb") as output:
        index = BankIndex(
            patches=list(load_patches(material_directory, share_directory, output)),
            pieces=pieces,
            singing=[
                *load_singing(material_directory, output),
                *load_pjs_songs(material_directory, output),
                *load_sung_speech(share_directory, output),
            ],
            phrases=list(load_phrases(material_directory, output)),
            noises=list(load_noises(material_directory, output)),
        )
    (data_directory / INDEX_FILE_NAME).write_bytes(INDEX_ADAPTER.dump_json(index))
    click.echo(f"patch_count={len(index.patches)} piece_count={len(pieces)}")


def load_patches(material_directory: Path, share_directory: Path, output: BinaryIO) -> Iterator[Patch]:
    for soundfont in list_soundfonts(share_directory / "sounds/sf2", material_directory):
        yield from load_soundfont_patches(soundfont, output)
    for kit_directory in sorted((share_directory / "hydrogen/data/drumkits").iterdir()):
        yield from load_hydrogen_patches(kit_directory, output)
    yield from load_sonic_pi_patches(share_directory / "sonic-pi/samples", output)
    yield from load_library_patches(material_directory / "samples", output)
    for repository in read_manifests():
        yield from load_repository_patches(repository, material_directory, output)


if __name__ == "__main__":
    prepare_data()
