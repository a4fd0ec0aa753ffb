"""Revisions with exact ticks and spellings, so that these tests do not depend on the quantizer."""

from dataclasses import replace
from fractions import Fraction
from math import ceil

from lxml import etree

from scorelark.domain.fretboard import get_part_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.meter import TICKS_PER_QUARTER, parse_time_signature
from scorelark.domain.options import ExportFormat, ExportOptions
from scorelark.domain.pitch import Key, parse_pitch
from scorelark.domain.revision import Beat, Chord, KeyChange, MeterChange, Note, Part, PedalMark, Revision
from scorelark.exporters.export import export_revision
from scorelark.notation.drums import get_drum_voice
from scorelark.notation.fingering import assign_strings

HOSTILE_TITLE = "Für Élise <&> #1 $x 桜"


def convert_to_ticks(quarter_count):
    return int(Fraction(quarter_count) * TICKS_PER_QUARTER)


def parse_notes(line, **fields):
    """Parse the syntax of dev/clips/tunes.toml, with lengths in quarters that may be fractions such as `1/3`."""
    notes = []
    tick, length = 0, TICKS_PER_QUARTER
    for token in line.replace("|", " ").split():
        event, _, repeat_count = token.partition("*")
        names, _, quarter_count = event.partition(":")
        length = convert_to_ticks(quarter_count) if quarter_count else length
        for _ in range(int(repeat_count or 1)):
            notes += [build_note(name, tick, length, **fields) for name in names.split("+") if name != "r"]
            tick += length
    return notes


def build_note(name, start_tick, duration_ticks, **fields):
    times = {"start_tick": start_tick, "duration_ticks": duration_ticks, "start_sec": 0, "duration_sec": 0}
    return Note(id="", part_id="", pitch_midi=parse_pitch(name), spelling=name[:-1], **times, **fields)


def build_part(number, code):
    instrument = INSTRUMENTS[code]
    return Part(
        id=f"p{number}",
        instrument=code,
        display_name=instrument.name,
        source_part_ids=(f"p{number}",),
        has_tab=instrument.is_tab_capable,
        tuning=instrument.tuning,
    )


def build_exact_revision(notes_by_instrument, meter="4/4", tempo_bpm=120, fifths=0, chords=None, **fields):
    """A part is a line or a list of notes. `chords` maps positions in quarters to symbols."""
    time_signature = parse_time_signature(meter)
    tick_sec = 60 / tempo_bpm / time_signature.beat_ticks
    parts = [build_part(number, code) for number, code in enumerate(notes_by_instrument, 1)]
    notes = []
    for part, content in zip(parts, notes_by_instrument.values(), strict=True):
        part_notes = [
            replace(note, part_id=part.id) for note in (parse_notes(content) if isinstance(content, str) else content)
        ]
        if part.instrument == "drums":
            part_notes = [replace(note, voice=get_drum_voice(note.pitch_midi)) for note in part_notes]
        notes += assign_strings(part_notes, get_part_fretboard(part)) if part.has_tab else part_notes
    notes = [
        replace(
            note, id=f"n{number}", start_sec=note.start_tick * tick_sec, duration_sec=note.duration_ticks * tick_sec
        )
        for number, note in enumerate(sorted(notes, key=lambda note: note.start_tick), 1)
    ]
    end_tick = time_signature.measure_ticks * ceil(max(note.end_tick for note in notes) / time_signature.measure_ticks)
    revision = Revision(
        mode=Mode.MULTI,
        duration_sec=end_tick * tick_sec,
        end_tick=end_tick,
        beats=tuple(Beat(tick, tick * tick_sec) for tick in range(0, end_tick + 1, time_signature.beat_ticks)),
        meter_changes=(MeterChange(0, time_signature),),
        key_changes=(KeyChange(0, Key(fifths)),),
        parts=tuple(parts),
        notes=tuple(notes),
        chords=tuple(
            Chord(id=f"c{position}", tick=convert_to_ticks(position), time_sec=0, symbol=symbol)
            for position, symbol in (chords or {}).items()
        ),
    )
    return replace(revision, **fields)


def build_pedal_marks(*intervals, part_id="p1"):
    """Each interval is a start and an end in quarters, at 120 BPM."""
    return tuple(
        PedalMark(
            part_id=part_id,
            start_sec=start / 2,
            end_sec=end / 2,
            start_tick=convert_to_ticks(start),
            end_tick=convert_to_ticks(end),
        )
        for start, end in intervals
    )


def change_note(revision, note_id, **changes):
    return replace(
        revision, notes=tuple(replace(note, **changes) if note.id == note_id else note for note in revision.notes)
    )


def build_band_revision():
    """A score with a pickup, ties, tuplets, two voices, an octave line, a transposing instrument, TAB and drums."""
    right_hand = parse_notes("r:4 | G4+C5+Eb5:2 G6:1/2 Bb6 C7 Eb7 | G5:1 F5 Eb5 D5 | C5:4")
    left_hand = parse_notes("r:4 | C2:1/2 G2 C3 G2 C1+C2:2 | Eb2+Eb3:6 G1+G2:2", staff=2)
    return build_exact_revision(
        {
            "flute": "r:3 C5:1/2 D5 | Eb5:1/3 F5 G5 F#5:3/2 G5:1/2 r:1 | G5:2/3 F5 Eb5 D5:1/6*6 C5:5",
            "trumpet": "r:3 G4:1 | r:1/2 Bb4:1 C5:1/2 D5:3/4 Eb5:1/4 B4:2 r:3 | C5:4",
            "electric_guitar": "r:4 | C3+G3+C4+Eb4:3/2 C3+G3+C4+Eb4:5/2 | G3:1/3 A3 C4 D4:4 C3+G3:3",
            "piano": [*right_hand, *parse_notes("r:8 Bb4:4", voice=2), *left_hand],
            "bass_guitar": "r:4 | C2:3/2 C2:1/2 G1:2 | Eb2:3/4 Eb2:1/4 r:1/2 Eb2 Bb1:2 | C2:4",
            "drums": "r:3 D2:1/4*4 | C2+C#3:1/2 F#2 D2+F#2 F#2 C2+F#2 C2+F#2 D2+F#2 A#2 | C2+D#3:1*4 | C2+C#3:1",
        },
        tempo_bpm=96,
        fifths=-3,
        chords={4: "Cm", 8: "Eb/Bb", 10: "G7b9", 12: "Cm", 14: "N.C."},
        start_tick=convert_to_ticks(3),
        pedal_marks=build_pedal_marks((4, 8), (8, 11), part_id="p4"),
        composer="Пётр Чайковский",
    )


def export_file(revision, export_format, title="Title", **options):
    return export_revision(revision, export_format, ExportOptions(title, **options))


def export_music_xml(revision, **options):
    return etree.fromstring(export_file(revision, ExportFormat.MUSICXML, **options))
