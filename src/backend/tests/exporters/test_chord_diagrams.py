from scorelark.domain.fretboard import Fretboard
from scorelark.exporters.chord_diagrams import find_chord_diagram

STANDARD_TUNING = (64, 59, 55, 50, 45, 40)
CHORD_BOOK_SHAPES = {
    "C": "x32010",
    "D": "xx0232",
    "E": "022100",
    "F": "133211",
    "G": "320003",
    "A": "x02220",
    "B": "x24442",
    "Bb": "x13331",
    "Am": "x02210",
    "Bm": "x24432",
    "Cm": "x35543",
    "C#m": "x46654",
    "Dm": "xx0231",
    "Em": "022000",
    "F#m": "244222",
    "Gm": "355333",
    "A7": "x02020",
    "B7": "x21202",
    "C7": "x32310",
    "D7": "xx0212",
    "E7": "020100",
    "G7": "320001",
    "Am7": "x02010",
    "Dm7": "xx0211",
    "Cmaj7": "x32000",
    "Dsus4": "xx0233",
    "G/B": "x20003",
    "A5": "x022xx",
}


def describe_diagram(symbol, tuning=STANDARD_TUNING, capo=0):
    diagram = find_chord_diagram(symbol, Fretboard(tuning, capo, fret_count=20))
    return "".join("x" if fret is None else str(fret) for fret in reversed(diagram.frets))


def test_common_chords_have_the_shapes_of_a_chord_book():
    assert {symbol: describe_diagram(symbol) for symbol in CHORD_BOOK_SHAPES} == CHORD_BOOK_SHAPES


def test_a_shape_is_counted_from_the_capo():
    assert describe_diagram("D", capo=2) == CHORD_BOOK_SHAPES["C"]


def test_a_shape_follows_the_tuning():
    assert describe_diagram("D", tuning=(64, 59, 55, 50, 45, 38)) == "000232"


def test_a_ukulele_has_its_own_shapes():
    assert [describe_diagram(symbol, (69, 64, 60, 67)) for symbol in ("C", "F", "G7")] == ["0003", "2010", "0212"]


def test_a_shape_up_the_neck_has_its_first_fret_and_barre():
    diagram = find_chord_diagram("C#m", Fretboard(STANDARD_TUNING, capo=0, fret_count=20))

    assert (diagram.first_fret, diagram.barre) == (4, (4, 1, 5))
