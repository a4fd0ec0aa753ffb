"""The register in which an instrument plays a melody well."""

from collections.abc import Sequence

from scorelark.arrangement.chord_melody import MIN_BASS_STRING_COUNT
from scorelark.arrangement.melody import compute_median_pitch, transpose_notes
from scorelark.domain.fretboard import build_fretboard
from scorelark.domain.instruments import Family, Instrument
from scorelark.domain.options import Difficulty, TranscriptionOptions
from scorelark.domain.performance import PerformedNote
from scorelark.domain.ranges import fit_to_range

PRACTICAL_RANGES = {
    "french_horn": (48, 77),
    "harmonica": (60, 96),
    "recorder": (72, 98),
    "trombone": (40, 77),
    "vocals": (55, 84),
    "double_bass": (28, 67),
}
"""For the instruments whose catalogue range also covers other sizes, other voice types or pedal tones."""
RIGHT_HAND_RANGE = (59, 88)
UNUSED_TOP_FRACTIONS = {Difficulty.EASY: 0.3, Difficulty.MEDIUM: 0.2, Difficulty.FULL: 0.1}
HIGHEST_FRETS = {Difficulty.EASY: 7, Difficulty.MEDIUM: 10, Difficulty.FULL: 14}
MIN_RANGE_SEMITONES = 12
OFF_CENTER_COST_PER_OCTAVE = 0.15
"""In the same unit as the fraction of notes outside the range."""


def get_melody_range(instrument: Instrument, options: TranscriptionOptions) -> tuple[int, int]:
    if instrument.staff_count == 2:
        return RIGHT_HAND_RANGE
    if instrument.is_tab_capable:
        return get_fretted_melody_range(instrument, options)
    lowest_pitch, highest_pitch = PRACTICAL_RANGES.get(instrument.code, instrument.pitch_range)
    unused_semitones = round(UNUSED_TOP_FRACTIONS[options.difficulty] * (highest_pitch - lowest_pitch))
    return lowest_pitch, highest_pitch - unused_semitones


def get_fretted_melody_range(instrument: Instrument, options: TranscriptionOptions) -> tuple[int, int]:
    """A guitar plays the melody on its three highest strings, and keeps the others for the accompaniment."""
    fretboard = build_fretboard(instrument, options)
    open_pitches = sorted((pitch + fretboard.capo for pitch in fretboard.tuning), reverse=True)
    has_bass_strings = instrument.family is Family.GUITAR and len(open_pitches) >= MIN_BASS_STRING_COUNT
    lowest_pitch = open_pitches[2] if has_bass_strings else open_pitches[-1]
    highest_pitch = open_pitches[0] + min(HIGHEST_FRETS[options.difficulty], fretboard.highest_fret)
    return lowest_pitch, max(highest_pitch, lowest_pitch + MIN_RANGE_SEMITONES)


def move_into_register(notes: Sequence[PerformedNote], pitch_range: tuple[int, int]) -> list[PerformedNote]:
    """Move the whole melody to its best octave, so that its contour survives, and then any phrase that still must."""
    lowest_pitch, highest_pitch = pitch_range
    center_offset = compute_median_pitch(notes) - (lowest_pitch + highest_pitch) / 2

    def compute_cost(shift: int) -> float:
        outside_count = sum(not lowest_pitch <= note.pitch_midi + shift <= highest_pitch for note in notes)
        return outside_count / len(notes) + OFF_CENTER_COST_PER_OCTAVE * abs(center_offset + shift) / 12

    return fit_to_range(transpose_notes(notes, min(range(-72, 73, 12), key=compute_cost)), pitch_range)
