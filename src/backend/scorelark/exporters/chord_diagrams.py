"""Chord diagrams for any tuning, found by searching the fretboard for the shape that a chord book would show."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import product

from scorelark.arrangement.fretting_hand import Barre, find_barre, is_playable
from scorelark.domain.chord_symbols import ChordSymbol, parse_chord_symbol
from scorelark.domain.fretboard import ChordShape, Fretboard, compute_fret_span, get_part_fretboard
from scorelark.domain.instruments import Family
from scorelark.domain.pitch import get_pitch_class
from scorelark.domain.revision import StringFret
from scorelark.exporters.layout.model import ScoreLayout

DIAGRAM_FRET_COUNT = 4
HIGHEST_POSITION = 9
LAST_OPEN_CHORD_FRET = 3
MIN_SOUNDING_STRING_COUNT = 4
POWER_CHORD_STRING_COUNT = 3

# The unit of cost is one fret up the neck.
FRETTED_NOTE_COST = 0.2
MUTED_STRING_COST = 0.5
ODDITY_COST = 3.5


@dataclass(frozen=True, slots=True)
class ChordDiagram:
    frets: tuple[int | None, ...]
    """From string 1, counted from the capo; None for a muted string."""
    barre: Barre | None

    @property
    def first_fret(self) -> int:
        """The fret at the top of the diagram."""
        frets = [fret for fret in self.frets if fret]
        return min(frets) if max(frets, default=0) > DIAGRAM_FRET_COUNT else 1


def build_chord_diagrams(score: ScoreLayout) -> dict[str, ChordDiagram]:
    """Return the diagrams for the score's first guitar by symbol, in order of appearance."""
    guitars = [layout for layout in score.parts if layout.instrument.family is Family.GUITAR and layout.part.has_tab]
    if not guitars:
        return {}
    fretboard = get_part_fretboard(guitars[0].part)
    symbols = dict.fromkeys(chord.symbol for measure in guitars[0].measures for chord in measure.chords)
    return {symbol: diagram for symbol in symbols if (diagram := find_chord_diagram(symbol, fretboard))}


@lru_cache(maxsize=1024)
def find_chord_diagram(symbol: str, fretboard: Fretboard) -> ChordDiagram | None:
    """Return None for `N.C.` and for a chord that the fretboard cannot play."""
    chord = parse_chord_symbol(symbol)
    shape = min(list_chord_shapes(chord, fretboard), key=compute_shape_cost, default=None) if chord else None
    if shape is None:
        return None
    frets_by_string = {position.string: position.fret for position in shape}
    return ChordDiagram(tuple(map(frets_by_string.get, range(1, len(fretboard.tuning) + 1))), find_barre(shape))


def list_chord_shapes(chord: ChordSymbol, fretboard: Fretboard) -> Iterator[ChordShape]:
    """Yield the playable shapes on adjacent strings, each from its lowest string up."""
    essential_pitch_classes = select_essential_pitch_classes(chord)
    for strings, first_fret in product(list_string_sets(chord, fretboard), range(1, HIGHEST_POSITION + 1)):
        choices = [list_chord_tones(chord, fretboard, string, first_fret, string == strings[0]) for string in strings]
        for tones in product(*choices):
            pitch_classes, shape = zip(*tones, strict=True)
            if essential_pitch_classes.issubset(pitch_classes) and is_playable(shape):
                yield shape


def select_essential_pitch_classes(chord: ChordSymbol) -> set[int]:
    """Return a whole triad, or a larger chord without its perfect fifth and its inner extensions."""
    pitch_classes = chord.pitch_classes
    if len(pitch_classes) <= 3:
        return set(pitch_classes)
    return {*pitch_classes[:4], pitch_classes[-1]} - {(pitch_classes[0] + 7) % 12}


def list_string_sets(chord: ChordSymbol, fretboard: Fretboard) -> list[range]:
    string_sets = [range(lowest, 0, -1) for lowest in range(len(fretboard.tuning), MIN_SOUNDING_STRING_COUNT - 1, -1)]
    return [strings[:POWER_CHORD_STRING_COUNT] for strings in string_sets] if chord.quality == "5" else string_sets


def list_chord_tones(
    chord: ChordSymbol, fretboard: Fretboard, string: int, first_fret: int, is_lowest: bool
) -> list[tuple[int, StringFret]]:
    """Return the pitch class and position of each chord tone in reach. Four strings may play any inversion."""
    is_bass = is_lowest and len(fretboard.tuning) > MIN_SOUNDING_STRING_COUNT
    pitch_classes = (get_pitch_class(chord.bass or chord.root),) if is_bass else chord.pitch_classes
    open_pitch = fretboard.tuning[string - 1] + fretboard.capo
    frets = (0, *range(first_fret, min(first_fret + DIAGRAM_FRET_COUNT, fretboard.highest_fret + 1)))
    tones = [((open_pitch + fret) % 12, StringFret(string, fret)) for fret in frets]
    return [(pitch_class, position) for pitch_class, position in tones if pitch_class in pitch_classes]


def compute_shape_cost(shape: ChordShape) -> float:
    frets = [position.fret for position in shape]
    is_bass_stretched = frets[1] > 0 and frets[0] - frets[1] >= 2
    is_wide = compute_fret_span(shape) >= 3
    has_stray_open_string = 0 in frets and (is_wide or is_bass_stretched or max(frets) > LAST_OPEN_CHORD_FRET)
    oddity_count = is_wide + has_stray_open_string
    fretted_count = len(frets) - frets.count(0)
    return max(frets) + FRETTED_NOTE_COST * fretted_count - MUTED_STRING_COST * len(frets) + ODDITY_COST * oddity_count
