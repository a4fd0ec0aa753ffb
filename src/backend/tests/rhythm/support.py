"""Short pieces, and a way to analyze them without audio. Lines use the syntax of dev/clips/tunes.toml."""

from dataclasses import replace

import numpy as np

from dev.clips.tunes import LEADING_SILENCE_SEC
from scorelark.analysis.rhythm.analysis import analyze_rhythm
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.domain.instruments import Mode
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import TranscriptionOptions
from tests.support.factories import build_performed_part

COMMON_TIME_LINES = (
    """E5:1 D5:0.5 C5 D5:1 E5 | F5:1.5 E5:0.5 C5:2 | D5:1 E5:0.5 F5 G5:1 F5 | E5:3 r:1 |
    E5:1 D5:0.5 C5 B4:1 C5 | A4:1.5 C5:0.5 F5:2 | E5:1 D5:0.5 C5 B4:1 D5 | C5:4""",
    """C3:1 G3 E3 G3 | F2 C3 A2 C3 | G2 D3 B2 D3 | C3 G3 E3 G3 |
    A2 E3 C3 E3 | F2 C3 A2 C3 | G2 D3 B2 D3 | C3+G3:4""",
)
WALTZ_LINES = (
    "B4:2 D5:1 | G5:2 F#5:1 | E5:1.5 D5:0.5 C5:1 | D5:3 | C5:2 E5:1 | D5:1 B4 G4 | A4:2 F#4:1 | G4:3",
    """G2:1 B3+D4 B3+D4 | B2 G3+D4 G3+D4 | C3 G3+E4 G3+E4 | G2 B3+D4 B3+D4 |
    A2 A3+E4 A3+E4 | G2 B3+D4 B3+D4 | D3 A3+C4 A3+C4 | G2+B3:3""",
)
JIG_LINES = (
    """D5:2 E5:1 F#5 E5 D5 | B4:2 D5:1 G5:3 | E5:1 F#5 G5 A5:2 G5:1 | F#5:3 D5 |
    D5:2 E5:1 F#5 E5 D5 | B4:2 D5:1 G5:2 F#5:1 | E5:1 D5 C#5 A4 B4 C#5 | D5:6""",
    """D3:1 F#3 A3 D4 A3 F#3 | G2 B2 D3 G3 D3 B2 | A2 C#3 E3 A3 E3 C#3 | D3 F#3 A3 D4 A3 F#3 |
    B2 D3 F#3 B3 F#3 D3 | G2 B2 D3 G3 D3 B2 | A2 C#3 E3 A3 E3 C#3 | D3+A3:6""",
)
"""In 6/8, with lengths in eighth notes."""


def build_rock_beat(measure_count, tempo_bpm=120):
    kick_and_snare = "C2:1 D2 C2:0.5 C2 D2:1 " * measure_count
    return build_performed_part("drums", kick_and_snare, f"C#3:0.5 F#2*{8 * measure_count - 1}", tempo_bpm=tempo_bpm)


def analyze_parts(*parts, tempo_bpm=None, meter=None):
    duration_sec = max(note.end_sec for part in parts for note in part.notes) + 1
    silence = np.broadcast_to(np.float32(0), (round(duration_sec * SAMPLE_RATE), 2))
    time_signature = parse_time_signature(meter) if meter else None
    options = TranscriptionOptions(Mode.MULTI, tempo_bpm=tempo_bpm, time_signature=time_signature)
    return analyze_rhythm(silence, parts, options)


def warp_part(part, warp_time):
    notes = [
        replace(
            note, start_sec=warp_time(note.start_sec), duration_sec=warp_time(note.end_sec) - warp_time(note.start_sec)
        )
        for note in part.notes
    ]
    return replace(part, notes=tuple(notes))


def list_steady_beats(beat_count, tempo_bpm):
    return LEADING_SILENCE_SEC + np.arange(beat_count) * 60 / tempo_bpm


def measure_tempo_bpm(beat_grid):
    return 60 / np.median(np.diff(beat_grid.beat_times_sec))
