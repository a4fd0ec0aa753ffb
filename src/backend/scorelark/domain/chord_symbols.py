"""Chord symbols: parsing of typed text, and the canonical ASCII form such as `Ebmaj7/G`."""

import re
import unicodedata
from dataclasses import dataclass

from scorelark.domain.pitch import (
    convert_fifths_to_name,
    find_nearest_fifths,
    get_alteration,
    get_pitch_class,
    transpose_name,
)

NO_CHORD = "N.C."

QUALITY_INTERVALS = {
    "": (0, 4, 7),
    "m": (0, 3, 7),
    "5": (0, 7),
    "dim": (0, 3, 6),
    "aug": (0, 4, 8),
    "sus2": (0, 2, 7),
    "sus4": (0, 5, 7),
    "6": (0, 4, 7, 9),
    "m6": (0, 3, 7, 9),
    "69": (0, 4, 7, 9, 14),
    "add9": (0, 4, 7, 14),
    "madd9": (0, 3, 7, 14),
    "7": (0, 4, 7, 10),
    "maj7": (0, 4, 7, 11),
    "m7": (0, 3, 7, 10),
    "mmaj7": (0, 3, 7, 11),
    "m7b5": (0, 3, 6, 10),
    "dim7": (0, 3, 6, 9),
    "7sus4": (0, 5, 7, 10),
    "7b5": (0, 4, 6, 10),
    "7#5": (0, 4, 8, 10),
    "7b9": (0, 4, 7, 10, 13),
    "7#9": (0, 4, 7, 10, 15),
    "7#11": (0, 4, 7, 10, 18),
    "7b13": (0, 4, 7, 10, 20),
    "maj7#11": (0, 4, 7, 11, 18),
    "9": (0, 4, 7, 10, 14),
    "maj9": (0, 4, 7, 11, 14),
    "m9": (0, 3, 7, 10, 14),
    "9sus4": (0, 5, 7, 10, 14),
    "11": (0, 4, 7, 10, 14, 17),
    "m11": (0, 3, 7, 10, 14, 17),
    "13": (0, 4, 7, 10, 14, 21),
    "maj13": (0, 4, 7, 11, 14, 21),
    "m13": (0, 3, 7, 10, 14, 21),
}
"""Semitones above the root, by canonical quality."""

# Applied in order; case matters only for "M" against "m", so those rules come before lowercasing.
MAJOR_PATTERN = re.compile(r"(?i:major|maj|ma(?!dd))|M(?![Ii])|[Δ∆△^](?=\d)")
QUALITY_REPLACEMENTS = (
    (r"[δ∆△^]", "maj7"),
    (r"^maj(?=$|6|add)", ""),
    (r"^(minor|min|mi|-)", "m"),
    (r"^ø7?", "m7b5"),
    (r"^[°o]", "dim"),
    (r"^dom", ""),
    (r"^(\+7|7\+|aug7|7aug)$", "7#5"),
    (r"^\+$", "aug"),
    (r"-(?=\d)", "b"),
    (r"\+(?=\d)", "#"),
    (r"sus$", "sus4"),
    (r"^(?=[24]$)", "sus"),
    (r"add2", "add9"),
)
CHARACTER_REPLACEMENTS = str.maketrans("♯♭–—−", "#b---", "() \t\r\n")
SYMBOL_PATTERN = re.compile(r"([A-Ga-g][#b]?)(.*?)(?:/([A-Ga-g][#b]?))?")


@dataclass(frozen=True, slots=True)
class ChordSymbol:
    root: str
    quality: str = ""
    bass: str | None = None

    @property
    def pitch_classes(self) -> tuple[int, ...]:
        """The chord tones from the root upwards, without a slash bass."""
        return tuple((get_pitch_class(self.root) + interval) % 12 for interval in QUALITY_INTERVALS[self.quality])

    def __str__(self) -> str:
        return self.root + self.quality + (f"/{self.bass}" if self.bass else "")


def parse_chord_symbol(text: str) -> ChordSymbol | None:
    """Parse a symbol as people type it, such as `bb7`, `F♯m`, `C-7` or `CΔ`. `N.C.` gives None."""
    compact_text = unicodedata.normalize("NFKC", text).translate(CHARACTER_REPLACEMENTS).replace("6/9", "69")
    if compact_text.replace(".", "").upper() == "NC":
        return None
    match = SYMBOL_PATTERN.fullmatch(compact_text)
    if match is None:
        raise ValueError(f"symbol={text!r} does not start with a root from A to G")
    root, typed_quality, bass = match.groups()
    quality = MAJOR_PATTERN.sub("maj", typed_quality).lower()
    for pattern, replacement in QUALITY_REPLACEMENTS:
        quality = re.sub(pattern, replacement, quality)
    if quality not in QUALITY_INTERVALS:
        raise ValueError(f"symbol={text!r} has unsupported quality={typed_quality!r}")
    return ChordSymbol(root.capitalize(), quality, bass.capitalize() if bass else None)


def normalize_chord_symbol(text: str) -> str:
    return str(parse_chord_symbol(text) or NO_CHORD)


def transpose_chord_symbol(symbol: str, fifths_offset: int) -> str:
    """Move the root and the bass along the line of fifths. Neither gets a double accidental."""

    def transpose_tone(note_name: str) -> str:
        transposed_name = transpose_name(note_name, fifths_offset)
        if abs(get_alteration(transposed_name)) < 2:
            return transposed_name
        return convert_fifths_to_name(find_nearest_fifths(get_pitch_class(transposed_name), 2))

    chord = parse_chord_symbol(symbol)
    if chord is None:
        return NO_CHORD
    return str(ChordSymbol(transpose_tone(chord.root), chord.quality, chord.bass and transpose_tone(chord.bass)))
