"""Events as Guitar Pro beats."""

from collections.abc import Sequence

import guitarpro
from anyascii import anyascii

from scorelark.exporters.chord_diagrams import ChordDiagram
from scorelark.exporters.layout.events import Event, Notehead
from scorelark.exporters.layout.note_marks import BEND_SEMITONES, NO_MARKS, NoteMarks

MAX_TEXT_LENGTH = 255
MAX_CHORD_NAME_LENGTH = 21
BEND_VALUE_PER_SEMITONE = 50
BEND_POINT_VALUE_PER_SEMITONE = 2
FRETTING_FINGERS = range(1, 5)


def convert_to_ascii(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Transliterate `text`. The format declares no encoding, so readers disagree on any byte outside ASCII."""
    return anyascii(text)[:max_length]


def build_beat(voice: guitarpro.Voice, event: Event) -> guitarpro.Beat:
    duration = guitarpro.Duration(event.value.denominator, event.value.is_dotted)
    if event.tuplet:
        duration.tuplet = guitarpro.Tuplet(event.tuplet.actual_count, event.tuplet.normal_count)
    status = guitarpro.BeatStatus.normal if event.noteheads else guitarpro.BeatStatus.rest
    beat = guitarpro.Beat(voice, duration=duration, status=status)
    beat.notes = [build_note(beat, notehead) for notehead in event.noteheads]
    # The format's own lyrics fill consecutive notes of a single track, whereas a beat's text stays on its note.
    if syllable := event.syllable:
        hyphen = "-" if syllable.word_position in ("begin", "middle") else ""
        beat.text = convert_to_ascii(syllable.text + hyphen)
    return beat


def build_note(beat: guitarpro.Beat, notehead: Notehead) -> guitarpro.Note:
    position = notehead.note.string_fret
    if position is None:
        raise ValueError(f"note id={notehead.note.id!r} has no string_fret")
    note = guitarpro.Note(
        beat,
        value=position.fret,
        string=position.string,
        velocity=max(notehead.note.velocity, guitarpro.Velocities.minVelocity),
        type=guitarpro.NoteType.tie if notehead.stops_tie else guitarpro.NoteType.normal,
    )
    if notehead.marks is not NO_MARKS:
        note.effect = build_effect(notehead.marks, is_fretted=beat.voice.measure.track.settings.tablature)
    return note


def build_effect(marks: NoteMarks, *, is_fretted: bool) -> guitarpro.NoteEffect:
    effect = guitarpro.NoteEffect()
    if marks.finger:
        effect.leftHandFinger = convert_finger(marks.finger, is_fretted=is_fretted)
    if marks.has_bend:
        peak_value, end_position = BEND_SEMITONES * BEND_POINT_VALUE_PER_SEMITONE, guitarpro.BendEffect.maxPosition
        curve = [(0, 0), (end_position // 2, peak_value), (end_position, peak_value)]
        points = [guitarpro.BendPoint(position, value) for position, value in curve]
        effect.bend = guitarpro.BendEffect(guitarpro.BendType.bend, BEND_SEMITONES * BEND_VALUE_PER_SEMITONE, points)
    if marks.outgoing_link and marks.outgoing_link.kind == "slide":
        effect.slides = [guitarpro.SlideType.shiftSlideTo]
    elif marks.outgoing_link:
        effect.hammer = True
    return effect


def convert_finger(finger: int, *, is_fretted: bool) -> guitarpro.Fingering:
    """Guitarists count from the index finger, and pianists from the thumb."""
    if not is_fretted:
        return guitarpro.Fingering(finger - 1)
    return guitarpro.Fingering(finger) if finger in FRETTING_FINGERS else guitarpro.Fingering.thumb


def build_chord(symbols: Sequence[str], diagram: ChordDiagram | None, string_count: int) -> guitarpro.Chord:
    """A beat holds one chord, so all the `symbols` that fall within it share its name."""
    chord = guitarpro.Chord(string_count, name=" ".join(symbols)[:MAX_CHORD_NAME_LENGTH], firstFret=1, show=False)
    if diagram:
        chord.firstFret = diagram.first_fret
        chord.strings = [-1 if fret is None else fret for fret in diagram.frets]
        chord.barres = [guitarpro.Barre(*diagram.barre)] if diagram.barre else []
    return chord
