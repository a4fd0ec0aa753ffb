"""Chord melody for a fretted instrument: the tune on top of shapes that one hand can hold."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import combinations, pairwise

from scorelark.arrangement.fretting_hand import is_playable
from scorelark.arrangement.harmony import ChordSpan
from scorelark.arrangement.song_grid import STEPS_PER_BEAT, GridNote, select_sounding
from scorelark.domain.chord_symbols import ChordSymbol
from scorelark.domain.fretboard import Fretboard
from scorelark.domain.options import Difficulty
from scorelark.domain.pitch import get_pitch_class

ACCOMPANYING_NOTE_COUNTS = {Difficulty.EASY: 1, Difficulty.MEDIUM: 2, Difficulty.FULL: 3}
ACCOMPANIMENT_VOICE = 2
MIN_BASS_STRING_COUNT = 5
"""Ukuleles, mandolins and banjos have no bass register, so any inversion serves."""
MAX_FRET_SPAN = 3
MIN_INTERVAL_SEMITONES = 3
MUDDY_REGISTER_TOP_PITCH = 50

INVERSION_COST = 4.0
MISSING_NOTE_COST = 1.5
MISSING_THIRD_COST = 1.2
MISSING_SEVENTH_COST = 0.6
DOUBLING_COST = 0.4
MUDDY_INTERVAL_COST = 1.3
BASS_HEIGHT_COST_PER_SEMITONE = 0.05


def arrange_chord_melody(
    melody: Sequence[GridNote], spans: Sequence[ChordSpan], fretboard: Fretboard, difficulty: Difficulty
) -> list[GridNote]:
    notes = list(melody)
    for span in spans:
        span_melody = select_sounding(melody, span.steps)
        note_count = ACCOMPANYING_NOTE_COUNTS[difficulty]
        is_held = difficulty is Difficulty.EASY or span is spans[-1]
        start_steps = [span.start_step] if is_held else span.strong_steps
        for start_step, end_step in pairwise([*start_steps, span.end_step]):
            steps = range(start_step, end_step)
            accompaniment = accompany_steps(span_melody, span.chord, steps, fretboard, note_count)
            keeps_time = not is_held and not select_sounding(span_melody, steps)
            notes += alternate_bass_and_chord(accompaniment) if keeps_time else accompaniment
    return notes


def accompany_steps(
    melody: Sequence[GridNote], chord: ChordSymbol, steps: range, fretboard: Fretboard, note_count: int
) -> list[GridNote]:
    """Strike a chord at the start of `steps`. Its bass rings until the melody moves out of the hand's reach."""
    top_note = next((note for note in melody if note.start_step <= steps.start < note.end_step), None)
    later_notes = [note for note in melody if note.start_step in steps[1:]]
    if top_note and top_note.start_step == steps.start:
        pitches = choose_voicing(top_note.pitch_midi, chord, fretboard, note_count)
    elif top_note or later_notes:
        pitches = choose_voicing((top_note or later_notes[0]).pitch_midi, chord, fretboard, 1)
    else:
        pitches = choose_voicing(None, chord, fretboard, max(3, note_count + 1))
    if not pitches:
        return []
    bass_pitch, *inner_pitches = pitches
    conflicts = (note for note in later_notes if not is_within_reach((bass_pitch, note.pitch_midi), fretboard))
    bass_end_step = next((note.start_step for note in conflicts), steps.stop)
    bass_note = GridNote(bass_pitch, steps.start, bass_end_step, voice=ACCOMPANIMENT_VOICE)
    if top_note:  # The inner notes share the stem of the melody.
        return [bass_note, *(GridNote(pitch, steps.start, top_note.end_step) for pitch in inner_pitches)]
    return [replace(bass_note, pitch_midi=pitch) for pitch in pitches]


def alternate_bass_and_chord(held_chord: Sequence[GridNote]) -> list[GridNote]:
    """Keep the beat going through a rest of the melody: the bass note, then the upper notes on each other beat."""
    if len(held_chord) < 2:
        return list(held_chord)
    bass, *upper_notes = held_chord
    return [
        replace(note, start_step=step, end_step=step + STEPS_PER_BEAT)
        for step in range(bass.start_step, bass.end_step, STEPS_PER_BEAT)
        for note in ([bass] if step == bass.start_step else upper_notes)
    ]


@lru_cache(maxsize=4096)
def choose_voicing(
    melody_pitch: int | None, chord: ChordSymbol, fretboard: Fretboard, note_count: int
) -> tuple[int, ...]:
    """Return up to `note_count` ascending chord tones that can be held under `melody_pitch`, or on their own."""
    top_pitches = () if melody_pitch is None else (melody_pitch,)
    first_position_top = max(fretboard.tuning) + fretboard.capo + MAX_FRET_SPAN
    highest_pitch = first_position_top if melody_pitch is None else melody_pitch - MIN_INTERVAL_SEMITONES
    pitch_classes = {*chord.pitch_classes, get_pitch_class(chord.bass or chord.root)}
    tones = [pitch for pitch in range(fretboard.pitch_range[0], highest_pitch + 1) if pitch % 12 in pitch_classes]
    voicings = [voicing for count in range(1, note_count + 1) for voicing in combinations(tones, count)]
    voicings.sort(key=lambda voicing: compute_voicing_cost(voicing + top_pitches, chord, fretboard))
    return next((voicing for voicing in voicings if is_within_reach(voicing + top_pitches, fretboard)), ())


def compute_voicing_cost(pitches: tuple[int, ...], chord: ChordSymbol, fretboard: Fretboard) -> float:
    pitch_classes = {pitch % 12 for pitch in pitches}
    has_bass_register = len(fretboard.tuning) >= MIN_BASS_STRING_COUNT
    is_inverted = has_bass_register and pitches[0] % 12 != get_pitch_class(chord.bass or chord.root)
    muddy_count = sum(
        upper - lower < (7 if lower < MUDDY_REGISTER_TOP_PITCH else MIN_INTERVAL_SEMITONES)
        for lower, upper in pairwise(pitches)
    )
    return (
        INVERSION_COST * is_inverted
        - MISSING_NOTE_COST * len(pitches)
        + MISSING_THIRD_COST * (chord.pitch_classes[1] not in pitch_classes)
        + MISSING_SEVENTH_COST * (not pitch_classes.issuperset(chord.pitch_classes[3:4]))
        + DOUBLING_COST * (len(pitches) - len(pitch_classes))
        + MUDDY_INTERVAL_COST * muddy_count
        + BASS_HEIGHT_COST_PER_SEMITONE * pitches[0]
    )


@lru_cache(maxsize=16384)
def is_within_reach(pitches: tuple[int, ...], fretboard: Fretboard) -> bool:
    """Whether a hand near the lowest position of the last pitch, the melody, can hold all `pitches` under it."""
    if pitches[-1] <= pitches[0] and len(pitches) > 1:
        return False
    melody_fret = min((position.fret for position in fretboard.list_positions(pitches[-1])), default=0)
    return any(
        is_playable(shape) and all(position.fret <= melody_fret + MAX_FRET_SPAN + 1 for position in shape)
        for shape in fretboard.list_shapes(pitches, MAX_FRET_SPAN)
    )
