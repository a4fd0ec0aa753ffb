"""The key of a whole piece."""

import numpy as np

from scorelark.analysis.rhythm.note_array import NoteArray, RealArray, select_pitched_notes
from scorelark.domain.pitch import Key, find_nearest_fifths

OUTER_SECTION_BEATS = 32
OUTER_SECTION_WEIGHT = 2
"""A piece that modulates starts and ends in its main key."""


def choose_key(key_probabilities: RealArray, notes: NoteArray) -> Key:
    """Return the prevailing key of notes in beats, or C major if none of them has a pitch."""
    beats = np.unique(select_pitched_notes(notes)["start"].astype(int).clip(0, len(key_probabilities) - 1))
    if not len(beats):
        return Key()
    is_outer = np.minimum(beats - beats[0], beats[-1] - beats) < OUTER_SECTION_BEATS
    totals = np.where(is_outer, OUTER_SECTION_WEIGHT, 1) @ key_probabilities[beats]
    is_minor, tonic = divmod(int(totals.argmax()), 12)
    # Six flats are more common than six sharps, as in G flat major and E flat minor.
    fifths = find_nearest_fifths(tonic + 3 * is_minor, center_fifths=-0.1)
    return Key(fifths, "minor" if is_minor else "major")
