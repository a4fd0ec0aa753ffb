"""Names of chord roots and slash basses in a key."""

from scorelark.domain.chord_symbols import QUALITY_INTERVALS, ChordSymbol
from scorelark.domain.pitch import Key, convert_fifths_to_name, find_nearest_fifths, get_alteration

FIFTHS_BY_INTERVAL = {0: 0, 2: 2, 3: -3, 4: 4, 5: -1, 6: -6, 7: 1, 8: 8, 9: 3, 10: -2, 11: 5}
"""The position of each chord tone on the line of fifths, relative to the root."""

KEY_CENTER_FIFTHS = {"major": 2.1, "minor": 3.6}
"""The middle of a key's usual notes on the line of fifths, relative to its signature."""


def spell_chord(root: int, quality: str, bass: int, key: Key) -> str:
    """Return the symbol whose tones are nearest to `key` on the line of fifths. `bass` is a chord tone."""
    root_fifths = find_root_fifths(root, quality, key)
    bass_fifths = root_fifths + FIFTHS_BY_INTERVAL[(bass - root) % 12]
    if abs(get_alteration(convert_fifths_to_name(bass_fifths))) > 1:
        bass_fifths = simplify_fifths(bass_fifths, key)
    bass_name = None if bass == root else convert_fifths_to_name(bass_fifths)
    return str(ChordSymbol(convert_fifths_to_name(root_fifths), quality, bass_name))


def find_root_fifths(root: int, quality: str, key: Key) -> int:
    triad_fifths = [FIFTHS_BY_INTERVAL[interval] for interval in QUALITY_INTERVALS[quality][:3]]
    center_fifths = key.fifths + KEY_CENTER_FIFTHS[key.mode] - sum(triad_fifths) / len(triad_fifths)
    return simplify_fifths(find_nearest_fifths(root, center_fifths), key)


def simplify_fifths(fifths: int, key: Key) -> int:
    """Respell Cb, Fb, E#, B# and double accidentals, unless the key signature has that note."""
    is_in_signature = key.fifths - 1 <= fifths <= key.fifths + 5
    is_common_name = -6 <= fifths <= 10
    return fifths if is_in_signature or is_common_name else find_nearest_fifths(7 * fifths, 2)
