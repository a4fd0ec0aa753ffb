"""Songs to arrange, and the ways in which the tests read the result."""

from scorelark.arrangement.arranger import arrange_performance
from scorelark.domain.instruments import Mode
from scorelark.domain.options import Difficulty, TranscriptionOptions
from scorelark.domain.pitch import parse_pitch
from scorelark.notation.notating import notate_performance
from tests.support.factories import build_performance, build_performed_part

OPENING = "E4:1 E4 F4 G4 | G4 F4 E4 D4 | C4 C4 D4 E4"
TUNE = f"{OPENING} | E4:1.5 D4:0.5 D4:2 | {OPENING} | D4:1.5 C4:0.5 C4:2"
CHORDS = {0: "C", 4: "G", 8: "Am", 12: "G", 16: "C", 20: "G7", 24: "F", 28: "G", 30: "C"}
BASS_LINE = "C2:1.5 C2:0.5 E2:2 | G1:1.5 G1:0.5 B1:2 | A1:4 | G1 | C2 | G1 | F1 | G1:2 C2"
ROCK_BEAT = "C2+F#2:0.5 F#2 D2+F#2 F#2 C2+F#2 C2+F#2 D2+F#2 F#2 "


def build_song(lines_by_instrument, tempo_bpm=120, **fields):
    parts = [
        build_performed_part(code, *([lines] if isinstance(lines, str) else lines), tempo_bpm=tempo_bpm)
        for code, lines in lines_by_instrument.items()
    ]
    return build_performance(*parts, tempo_bpm=tempo_bpm, **fields)


def build_sung_tune(**fields):
    return build_song({"vocals": TUNE}, chords=CHORDS, **fields)


def build_band_song():
    return build_song({"vocals": TUNE, "bass_guitar": BASS_LINE, "drums": ROCK_BEAT * 8}, chords=CHORDS)


def arrange_song(performance, instrument, difficulty=Difficulty.MEDIUM, **option_fields):
    """Return the notated arrangement."""
    options = TranscriptionOptions(Mode.ARRANGEMENT, (instrument,), difficulty=difficulty, **option_fields)
    return notate_performance(arrange_performance(performance, options), options)


def parse_pitches(names):
    return [parse_pitch(name) for name in names.split()]


def select_measure(revision, index):
    measure_ticks = revision.meter_changes[0].time_signature.measure_ticks
    return [note for note in revision.notes if note.start_tick // measure_ticks == index]
