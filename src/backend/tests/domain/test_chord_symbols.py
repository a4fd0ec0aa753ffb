import pytest
from hypothesis import given

from scorelark.domain.chord_symbols import normalize_chord_symbol, transpose_chord_symbol
from tests.support.strategies import CHORD_SYMBOLS


@pytest.mark.parametrize(
    ("typed_text", "expected_symbol"),
    [
        ("bb7", "Bb7"),
        ("b", "B"),
        ("F♯m", "F#m"),
        ("C-7", "Cm7"),
        ("CΔ", "Cmaj7"),
        ("CΔ9", "Cmaj9"),
        ("CM7", "Cmaj7"),
        ("C major", "C"),
        ("CMIN7", "Cm7"),
        ("Cø", "Cm7b5"),
        ("Bm7-5", "Bm7b5"),
        ("C°7", "Cdim7"),
        ("C+", "Caug"),
        ("Asus", "Asus4"),
        ("c6/9", "C69"),
        (" e♭ / g ", "Eb/G"),
        ("C7(b9)", "C7b9"),
        ("n.c.", "N.C."),
    ],
)
def test_typed_symbols_are_normalized(typed_text, expected_symbol):
    assert normalize_chord_symbol(typed_text) == expected_symbol


@pytest.mark.parametrize("typed_text", ["", "H7", "Cxyz", "C/X"])
def test_an_unreadable_symbol_is_named_in_the_error(typed_text):
    with pytest.raises(ValueError, match=f"symbol={typed_text!r}"):
        normalize_chord_symbol(typed_text)


@given(CHORD_SYMBOLS)
def test_a_canonical_symbol_normalizes_to_itself(symbol):
    assert normalize_chord_symbol(symbol) == symbol


def test_transposition_avoids_double_accidentals():
    assert transpose_chord_symbol("G#7/B#", 2) == "A#7/D"
