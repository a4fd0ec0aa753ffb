"""The accompaniment styles of `styles.toml`."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

ComposedNote = tuple[float, float, int, float]
"""Start and end in beats, pitch and velocity."""


@dataclass(frozen=True)
class Style:
    weight: float
    tempo_bpm: tuple[float, float]
    patterns: tuple[str, ...]
    time_signature: str = "4/4"
    is_classical: bool = False
    swing_probability: float = 0
    seventh_probability: float = 0.15
    power_chord_probability: float = 0.03


STYLES = TypeAdapter(dict[str, Style]).validate_python(
    tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
)
