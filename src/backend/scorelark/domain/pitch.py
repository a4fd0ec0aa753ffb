"""Note names and keys. A name's position on the line of fifths is 0 for C, 1 for G and -2 for Bb."""

import re
from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field

from scorelark.domain.serialization import JsonSerializable

STEPS_BY_FIFTHS = "FCGDAEB"

NoteName = Annotated[str, Field(pattern=r"^[A-G](#{1,2}|b{1,2})?$")]


def convert_name_to_fifths(note_name: str) -> int:
    return STEPS_BY_FIFTHS.index(note_name[0]) - 1 + 7 * get_alteration(note_name)


def convert_fifths_to_name(fifths: int) -> str:
    alteration, step_index = divmod(fifths + 1, 7)
    return STEPS_BY_FIFTHS[step_index] + ("#" * alteration if alteration > 0 else "b" * -alteration)


def get_alteration(note_name: str) -> int:
    """Return the semitones by which the accidentals of `note_name` raise its letter."""
    return note_name.count("#") - note_name.count("b")


def get_pitch_class(note_name: str) -> int:
    return 7 * convert_name_to_fifths(note_name) % 12


def parse_pitch(text: str) -> int:
    """Return the MIDI pitch of a note name with its octave, such as `F#2`; `C4` is 60."""
    match = re.fullmatch(r"([A-G][#b]?)([0-8])", text.capitalize().replace("♯", "#").replace("♭", "b"))
    if match is None:
        raise ValueError(f"pitch={text!r} must be a note name with an octave, such as 'F#2'")
    note_name, octave = match.groups()
    return 12 * (int(octave) + 1) + get_pitch_class(note_name[0]) + get_alteration(note_name)


def find_nearest_fifths(pitch_midi: int, center_fifths: float) -> int:
    """Return the enharmonic spelling of `pitch_midi` that is nearest to `center_fifths` on the line of fifths."""
    fifths = 7 * pitch_midi % 12
    return fifths + 12 * round((center_fifths - fifths) / 12)


@dataclass(frozen=True, slots=True)
class Key(JsonSerializable):
    fifths: Annotated[int, Field(ge=-7, le=7)] = 0
    """Sharps in the key signature; negative for flats."""
    mode: Literal["major", "minor"] = "major"

    @property
    def tonic(self) -> str:
        return convert_fifths_to_name(self.fifths + (3 if self.mode == "minor" else 0))

    def __str__(self) -> str:
        return f"{self.tonic} {self.mode}"


def transpose_key(key: Key, semitones: int) -> Key:
    """Transpose `key` to the enharmonic key with the fewest accidentals."""
    if semitones % 12 == 0:
        return key
    return Key(find_nearest_fifths(7 * key.fifths + semitones, 0.1), key.mode)


def transpose_name(note_name: str, fifths_offset: int) -> str:
    """Move `note_name` along the line of fifths, respelling a result that needs a triple accidental."""
    fifths = convert_name_to_fifths(note_name) + fifths_offset
    transposed_name = convert_fifths_to_name(fifths)
    if abs(get_alteration(transposed_name)) > 2:
        return convert_fifths_to_name(find_nearest_fifths(7 * fifths, 2))
    return transposed_name
