"""The notes of the seed clips. `python -m dev.clips.tunes` renders them to the MP3 files in this directory."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from scorelark.audio.encoding import encode_mp3
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.performance import PerformedNote, PerformedPart
from scorelark.domain.pitch import parse_pitch

CLIP_DIRECTORY = Path(__file__).parent
LEADING_SILENCE_SEC = 0.4
TIMING_DEVIATION_SEC = 0.006
HELD_FRACTION = 0.93


@dataclass(frozen=True)
class Tune:
    title: str
    tempo_bpm: int
    parts: tuple[PerformedPart, ...]
    audio_file: Path


def parse_line(line: str, tempo_bpm: float, rng: np.random.Generator) -> list[PerformedNote]:
    """Perform a line in the syntax of `tunes.toml`, with slight deviations of timing and velocity."""
    notes = []
    beat_sec = 60 / tempo_bpm
    position_sec, length_sec = LEADING_SILENCE_SEC, beat_sec
    for token in line.replace("|", " ").split():
        event, _, repeat_count = token.partition("*")
        pitch_names, _, beat_count = event.partition(":")
        length_sec = float(beat_count) * beat_sec if beat_count else length_sec
        pitches = [parse_pitch(name) for name in pitch_names.split("+") if name != "r"]
        for _ in range(int(repeat_count or 1)):
            for pitch in pitches:
                start_sec = position_sec + rng.normal(0, TIMING_DEVIATION_SEC)
                notes.append(PerformedNote(pitch, start_sec, HELD_FRACTION * length_sec, int(rng.integers(78, 96))))
            position_sec += length_sec
    return notes


def load_tunes() -> dict[str, Tune]:
    tunes = {}
    for name, table in tomllib.loads((CLIP_DIRECTORY / "tunes.toml").read_text(encoding="utf-8")).items():
        rng = np.random.default_rng(0)
        parts = []
        for part_number, (instrument, lines) in enumerate(table["lines"].items(), 1):
            notes = [note for line in lines for note in parse_line(line, table["tempo_bpm"], rng)]
            notes.sort(key=lambda note: note.start_sec)
            parts.append(PerformedPart(f"p{part_number}", instrument, tuple(notes)))
        tunes[name] = Tune(table["title"], table["tempo_bpm"], tuple(parts), CLIP_DIRECTORY / f"{name}.mp3")
    return tunes


if __name__ == "__main__":
    for tune in load_tunes().values():
        encode_mp3(synthesize_parts(tune.parts), tune.audio_file)
