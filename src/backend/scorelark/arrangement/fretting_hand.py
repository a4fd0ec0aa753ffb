"""What a fretting hand can hold."""

from typing import NamedTuple

from scorelark.domain.fretboard import ChordShape

FINGER_COUNT = 4


class Barre(NamedTuple):
    fret: int
    first_string: int
    last_string: int


def find_lowest_fret_extent(shape: ChordShape) -> Barre:
    """Return the strings that the index finger would cover. `shape` has at least one fretted note."""
    lowest_fret = min(position.fret for position in shape if position.fret)
    strings = [position.string for position in shape if position.fret == lowest_fret]
    return Barre(lowest_fret, min(strings), max(strings))


def find_barre(shape: ChordShape) -> Barre | None:
    """Return the barre that `shape` needs: for lack of fingers, or because other fingers stand between its notes."""
    fretted_positions = [position for position in shape if position.fret]
    if len(fretted_positions) < FINGER_COUNT:
        return None
    barre = find_lowest_fret_extent(shape)
    encloses_finger = any(fret > barre.fret for fret in list_covered_frets(shape, barre))
    return barre if encloses_finger or len(fretted_positions) > FINGER_COUNT else None


def list_covered_frets(shape: ChordShape, barre: Barre) -> list[int]:
    return [position.fret for position in shape if barre.first_string < position.string < barre.last_string]


def is_playable(shape: ChordShape) -> bool:
    barre = find_barre(shape)
    if barre is None:
        return True
    last_fretted_string = max(position.string for position in shape if position.fret)
    blocks_open_string = any(position.fret == 0 and position.string < last_fretted_string for position in shape)
    return not blocks_open_string and sum(position.fret > barre.fret for position in shape) < FINGER_COUNT
