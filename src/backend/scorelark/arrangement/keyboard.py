"""A keyboard arrangement: the melody, filled out with chord tones, over a left-hand pattern."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import cycle

from scorelark.arrangement.harmony import ChordSpan
from scorelark.arrangement.song_grid import ACCOMPANIMENT_VELOCITY, STEPS_PER_BEAT, GridNote, SongGrid, select_sounding
from scorelark.domain.instruments import Instrument
from scorelark.domain.options import Difficulty

LEFT_HAND_STAFF = 2
SUSTAINING_CODES = frozenset({"organ", "synthesizer", "string_ensemble"})
INNER_VOICE_COUNTS = {Difficulty.EASY: 0, Difficulty.MEDIUM: 1, Difficulty.FULL: 2}
INNER_VOICE_INTERVALS = range(3, 10)
"""Semitones below the melody: from a third to a sixth."""
LOWEST_INNER_VOICE_PITCH = 60
LOWEST_BLOCK_CHORD_PITCH = 49
"""Close chords sound muddy below it."""
HIGHEST_LEFT_HAND_PITCH = 60
HAND_GAP_SEMITONES = 3
SHORTEST_PATTERN_NOTE_SEC = {Difficulty.MEDIUM: 0.3, Difficulty.FULL: 0.2}


class Stroke(Enum):
    """What the left hand strikes. The names are those of a chord in root position."""

    BASS = auto()
    FIFTH = auto()
    OCTAVE = auto()
    TENTH = auto()
    BASS_AND_FIFTH = auto()
    OPEN_CHORD = auto()
    BLOCK_CHORD = auto()


@dataclass(frozen=True, slots=True)
class Pattern:
    strokes: tuple[Stroke, ...]
    lowest_bass_pitch: int
    stroke_steps: int | None = None
    """None holds one stroke through the chord."""


HELD_FIFTH = Pattern((Stroke.BASS_AND_FIFTH,), 41)
HELD_CHORD = Pattern((Stroke.OPEN_CHORD,), 38)


def arrange_for_keyboard(
    melody: Sequence[GridNote],
    spans: Sequence[ChordSpan],
    instrument: Instrument,
    grid: SongGrid,
    difficulty: Difficulty,
) -> list[GridNote]:
    notes = list(melody)
    for span in spans:
        right_hand = select_sounding(melody, span.steps)
        inner_notes = build_inner_voices(melody, span, INNER_VOICE_COUNTS[difficulty])
        notes += inner_notes
        if instrument.staff_count == 2:
            pattern = choose_pattern(instrument, grid, difficulty, is_final_chord=span is spans[-1])
            notes += build_left_hand(span, pattern, [*right_hand, *inner_notes])
    return notes


def build_inner_voices(melody: Sequence[GridNote], span: ChordSpan, voice_count: int) -> list[GridNote]:
    """Put chord tones under the melody's notes on strong beats. In a measure without melody, play the chord."""
    if voice_count and not select_sounding(melody, span.measure):
        pitches = build_block_chord(span, LOWEST_INNER_VOICE_PITCH + 2)
        return [GridNote(pitch, span.start_step, span.end_step) for pitch in pitches]
    return [
        replace(note, pitch_midi=pitch, velocity=ACCOMPANIMENT_VELOCITY, confidence=1)
        for note in melody
        if note.start_step in span.strong_steps and note.step_count * voice_count >= STEPS_PER_BEAT
        if note.end_step <= span.end_step
        for pitch in list_inner_pitches(note.pitch_midi, span)[:voice_count]
    ]


def rank_chord_tones(span: ChordSpan) -> list[int]:
    """Return the pitch classes by how much they say about the chord: third, seventh, root and fifth."""
    root, third, *upper_tones = span.chord.pitch_classes
    return [third, *upper_tones[1:2], root, *upper_tones[:1]]


def list_inner_pitches(melody_pitch: int, span: ChordSpan) -> list[int]:
    intervals = [(melody_pitch - pitch_class) % 12 for pitch_class in rank_chord_tones(span)]
    pitches = [melody_pitch - interval for interval in intervals if interval in INNER_VOICE_INTERVALS]
    return [pitch for pitch in pitches if pitch >= LOWEST_INNER_VOICE_PITCH]


def build_block_chord(span: ChordSpan, lowest_pitch: int) -> list[int]:
    """Return the inversion within the octave from `lowest_pitch`, so that successive chords connect smoothly."""
    return [lowest_pitch + (pitch_class - lowest_pitch) % 12 for pitch_class in rank_chord_tones(span)[:3]]


def choose_pattern(instrument: Instrument, grid: SongGrid, difficulty: Difficulty, *, is_final_chord: bool) -> Pattern:
    if difficulty is Difficulty.EASY:
        return HELD_FIFTH
    if is_final_chord or instrument.code in SUSTAINING_CODES:
        return HELD_CHORD
    meter = grid.time_signature
    has_eighths = grid.eighth_sec >= SHORTEST_PATTERN_NOTE_SEC[difficulty]
    is_dance = not has_eighths and (meter.beat_count != 4 or meter.is_compound or difficulty is Difficulty.FULL)
    if is_dance or grid.is_swing or instrument.code == "accordion":
        chord_count = 2 if meter.beat_count % 2 else 1
        return Pattern((Stroke.BASS, *[Stroke.BLOCK_CHORD] * chord_count), 38, STEPS_PER_BEAT)
    stroke_steps = grid.eighth_steps if has_eighths else STEPS_PER_BEAT
    rising = (Stroke.BASS, Stroke.FIFTH, Stroke.OCTAVE)
    if difficulty is Difficulty.FULL:
        falling = (Stroke.OCTAVE, Stroke.FIFTH) * (1 if meter.is_compound else 2)
        return Pattern((*rising, Stroke.TENTH, *falling), 34, stroke_steps)
    if meter.is_compound:
        return Pattern(rising, 38, stroke_steps)
    returning = (Stroke.FIFTH, Stroke.OCTAVE, Stroke.FIFTH) if meter.beat_count == 3 else (Stroke.FIFTH,)
    return Pattern((*rising, *returning), 38, stroke_steps)


def build_left_hand(span: ChordSpan, pattern: Pattern, right_hand: Sequence[GridNote]) -> list[GridNote]:
    highest_pitch = min([HIGHEST_LEFT_HAND_PITCH, *(note.pitch_midi - HAND_GAP_SEMITONES for note in right_hand)])
    pitches_by_stroke = voice_strokes(span, pattern.lowest_bass_pitch, highest_pitch)
    stroke_steps = pattern.stroke_steps or len(span.steps)
    return [
        GridNote(pitch, step, step + stroke_steps, staff=LEFT_HAND_STAFF)
        for step, stroke in zip(span.steps[::stroke_steps], cycle(pattern.strokes))
        for pitch in pitches_by_stroke[stroke]
    ]


def voice_strokes(span: ChordSpan, lowest_bass_pitch: int, highest_pitch: int) -> dict[Stroke, list[int]]:
    """Return the pitches of each stroke. A stroke with no room under the right hand repeats a lower note."""
    bass = lowest_bass_pitch + (span.bass_pitch_class - lowest_bass_pitch) % 12
    fifth = span.find_tone_from(bass + 6)
    octave = min(span.find_tone_from(fifth + 3), bass + 12)
    pitches_by_stroke = {
        Stroke.BASS: [bass],
        Stroke.FIFTH: [fifth],
        Stroke.OCTAVE: [octave],
        Stroke.TENTH: [span.find_tone_from(octave + 3)],
        Stroke.BASS_AND_FIFTH: [bass, fifth],
        Stroke.OPEN_CHORD: sorted({bass, fifth, octave}),
        Stroke.BLOCK_CHORD: build_block_chord(span, LOWEST_BLOCK_CHORD_PITCH),
    }
    substitutes = {Stroke.TENTH: [fifth]}
    return {
        stroke: [pitch for pitch in pitches if pitch <= highest_pitch] or substitutes.get(stroke, [bass])
        for stroke, pitches in pitches_by_stroke.items()
    }
