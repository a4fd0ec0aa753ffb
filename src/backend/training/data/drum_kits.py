"""Drum patches from Hydrogen's kits and Sonic Pi's samples, which identify a drum only by its name."""

import re
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import BinaryIO

from lxml import etree

from training.data.audio_files import read_audio_file, store_sample
from training.data.bank import DrumKey, Patch
from training.data.splits import get_source_split

AMBIGUOUS_NAME_PATTERN = r"roll|choke|flink|crash/ride|ride-crash|free$|cajon|djembe\d bass|(ban|ba|keni)1"
NAME_PATTERNS = {
    DrumKey.HAND_PERCUSSION: r"tambourine|cowbell|shaker|maraca|clave|agogo|woodblock|bongo|conga|djembe1",
    DrumKey.KICK: r"kick|bass ?drum|^bd_|drum_bass",
    DrumKey.SIDE_STICK: r"side stick|rim click|^stick",
    DrumKey.SNARE: r"snare|^sn_",
    DrumKey.CLAP: r"clap",
    DrumKey.PEDAL_HI_HAT: r"pedal|hat \d pd",
    DrumKey.OPEN_HI_HAT: r"open|hat (\d )?op|swish",
    DrumKey.CLOSED_HI_HAT: r"closed|hat \d cl",
    DrumKey.LOW_TOM: r"floor|tom[ _]lo|low tom",
    DrumKey.HIGH_TOM: r"tom[ _]?(hi|1)|high tom",
    DrumKey.MID_TOM: r"\btom\b|tom_mid",
    DrumKey.RIDE_BELL: r"ride.(bell|cup)|^(paiste )?bell",
    DrumKey.RIDE: r"ride|drum_cymbal_(soft|hard)",
    DrumKey.CRASH: r"crash|splash|china",
}
"""The first match applies."""


def identify_drum(name: str) -> DrumKey | None:
    if re.search(AMBIGUOUS_NAME_PATTERN, name, re.IGNORECASE):
        return None
    return next((drum for drum, pattern in NAME_PATTERNS.items() if re.search(pattern, name, re.IGNORECASE)), None)


def load_hydrogen_patches(kit_directory: Path, output: BinaryIO) -> Iterator[Patch]:
    for instrument in etree.parse(kit_directory / "drumkit.xml").iterfind(".//{*}instrument"):
        layers = []
        for layer in instrument.findall(".//{*}layer") or [instrument]:
            audio_file = kit_directory / layer.findtext("{*}filename", "")
            dynamic = (float(layer.findtext("{*}min", "0")) + float(layer.findtext("{*}max", "1"))) / 2
            if audio_file.is_file():
                layers.append((audio_file, dynamic))
        if layers and (drum := identify_drum(instrument.findtext("{*}name", ""))):
            yield load_drum_patch(kit_directory.name, drum, layers, output)


def load_sonic_pi_patches(sample_directory: Path, output: BinaryIO) -> Iterator[Patch]:
    for audio_file in sorted(sample_directory.glob("*.flac")):
        if drum := identify_drum(audio_file.stem):
            yield load_drum_patch("sonic_pi", drum, [(audio_file, 0.5)], output)


def load_drum_patch(library: str, drum: DrumKey, layers: Sequence[tuple[Path, float]], output: BinaryIO) -> Patch:
    samples = tuple(store_sample(output, read_audio_file(audio_file), drum, dynamic) for audio_file, dynamic in layers)
    return Patch("drums", library, get_source_split(library), samples)
