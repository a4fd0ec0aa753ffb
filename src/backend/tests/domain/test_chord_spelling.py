from itertools import product

import pytest

from scorelark.analysis.harmony.labels import QUALITIES
from scorelark.domain.chord_spelling import spell_chord
from scorelark.domain.chord_symbols import QUALITY_INTERVALS, parse_chord_symbol
from scorelark.domain.pitch import Key, get_pitch_class


@pytest.mark.parametrize(
    ("key", "symbols"),
    [
        (Key(0), "Bb Eb Ab Db F#dim C#dim7 G#dim7 D/F# E7/G# Fm/Ab C7/Bb"),
        (Key(4), "F#m G#m C#m7 D#dim B/D# G#7"),
        (Key(-4), "Db Gb Bbm Edim7 C/E"),
        (Key(-6), "Gb Cb Db7 Abm/Cb"),
        (Key(0, "minor"), "G#dim7 Bb E/G# D#dim7 F#m7b5"),
        (Key(-3, "minor"), "Ab Db Bdim7 F#dim7 G/B"),
        (Key(3, "minor"), "F#m C#7/E# G#dim"),
    ],
    ids=str,
)
def test_a_chord_is_spelled_in_the_key(key, symbols):
    chords = [parse_chord_symbol(symbol) for symbol in symbols.split()]

    actual = [
        spell_chord(get_pitch_class(chord.root), chord.quality, get_pitch_class(chord.bass or chord.root), key)
        for chord in chords
    ]

    assert actual == symbols.split()


@pytest.mark.parametrize("quality", QUALITIES)
def test_every_inversion_in_every_key_parses_to_the_same_pitches(quality):
    for fifths, mode, root, interval in product(
        range(-6, 7), ("major", "minor"), range(12), QUALITY_INTERVALS[quality]
    ):
        bass = (root + interval) % 12

        chord = parse_chord_symbol(spell_chord(root, quality, bass, Key(fifths, mode)))

        assert (get_pitch_class(chord.root), get_pitch_class(chord.bass or chord.root)) == (root, bass)
