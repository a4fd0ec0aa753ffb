"""Where pitches and chords lie on a fretted instrument."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mean

from scorelark.domain.instruments import INSTRUMENTS, SINGLE_PART_MODES, Family, Instrument
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.revision import Part, StringFret

MAX_FRET_SPAN = 4
MAX_TUNING_OFFSET_SEMITONES = 6

ChordShape = tuple[StringFret, ...]


@dataclass(frozen=True, slots=True)
class Fretboard:
    tuning: tuple[int, ...]
    capo: int
    fret_count: int

    @property
    def pitch_range(self) -> tuple[int, int]:
        return min(self.tuning) + self.capo, max(self.tuning) + self.fret_count

    @property
    def highest_fret(self) -> int:
        """The last fret, counted from the capo."""
        return self.fret_count - self.capo

    def list_positions(self, pitch_midi: int) -> list[StringFret]:
        frets = [pitch_midi - open_pitch - self.capo for open_pitch in self.tuning]
        return [StringFret(string, fret) for string, fret in enumerate(frets, 1) if 0 <= fret <= self.highest_fret]

    def list_shapes(self, pitches: Sequence[int], max_fret_span: int = MAX_FRET_SPAN) -> list[ChordShape]:
        """Return each way to play `pitches` on distinct strings. A shape's positions are parallel to `pitches`."""
        shapes: list[ChordShape] = [()]
        for pitch in pitches:
            shapes = [
                (*shape, position)
                for position in self.list_positions(pitch)
                for shape in shapes
                if all(position.string != other.string for other in shape)
                and compute_fret_span((*shape, position)) <= max_fret_span
            ]
        return shapes


def compute_fret_span(shape: ChordShape) -> int:
    frets = [position.fret for position in shape if position.fret]
    return max(frets) - min(frets) if frets else 0


def get_part_fretboard(part: Part) -> Fretboard:
    return Fretboard(part.tuning, part.capo, INSTRUMENTS[part.instrument].fret_count)


def build_fretboard(instrument: Instrument, options: TranscriptionOptions) -> Fretboard:
    """Apply the user's tuning and capo. In a band, the tuning goes by register and the bass has no capo."""
    tuning, capo = options.tuning or instrument.tuning, options.capo
    if options.mode not in SINGLE_PART_MODES:
        if abs(mean(tuning) - mean(instrument.tuning)) > MAX_TUNING_OFFSET_SEMITONES:
            tuning = instrument.tuning
        if instrument.family is Family.BASS:
            capo = 0
    return Fretboard(tuning, capo, instrument.fret_count)
