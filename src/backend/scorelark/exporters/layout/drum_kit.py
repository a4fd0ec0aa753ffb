"""Staff position and notehead of each General MIDI percussion key."""

from dataclasses import dataclass
from typing import Literal

from scorelark.exporters.layout.transposition import WrittenPitch


@dataclass(frozen=True, slots=True)
class Drum:
    name: str
    position: WrittenPitch
    """As if the staff had a treble clef."""
    notehead: Literal["normal", "x", "diamond", "triangle"] = "normal"
    is_open: bool = False


DRUMS = {
    35: Drum("Acoustic Bass Drum", WrittenPitch("E", 4)),
    36: Drum("Bass Drum", WrittenPitch("F", 4)),
    37: Drum("Side Stick", WrittenPitch("C", 5), "x"),
    38: Drum("Snare", WrittenPitch("C", 5)),
    39: Drum("Hand Clap", WrittenPitch("B", 4), "x"),
    40: Drum("Electric Snare", WrittenPitch("C", 5)),
    41: Drum("Low Floor Tom", WrittenPitch("G", 4)),
    42: Drum("Closed Hi-Hat", WrittenPitch("G", 5), "x"),
    43: Drum("Floor Tom", WrittenPitch("A", 4)),
    44: Drum("Pedal Hi-Hat", WrittenPitch("D", 4), "x"),
    45: Drum("Low Tom", WrittenPitch("B", 4)),
    46: Drum("Open Hi-Hat", WrittenPitch("G", 5), "x", is_open=True),
    47: Drum("Mid Tom", WrittenPitch("D", 5)),
    48: Drum("High-Mid Tom", WrittenPitch("E", 5)),
    49: Drum("Crash Cymbal", WrittenPitch("A", 5), "x"),
    50: Drum("High Tom", WrittenPitch("E", 5)),
    51: Drum("Ride Cymbal", WrittenPitch("F", 5), "x"),
    52: Drum("China Cymbal", WrittenPitch("C", 6), "x"),
    53: Drum("Ride Bell", WrittenPitch("F", 5), "diamond"),
    54: Drum("Tambourine", WrittenPitch("B", 4), "triangle"),
    55: Drum("Splash Cymbal", WrittenPitch("B", 5), "diamond"),
    56: Drum("Cowbell", WrittenPitch("E", 5), "triangle"),
    57: Drum("Crash Cymbal 2", WrittenPitch("B", 5), "x"),
    59: Drum("Ride Cymbal 2", WrittenPitch("D", 5), "x"),
}
OTHER_PERCUSSION = Drum("Percussion", WrittenPitch("A", 4), "triangle")


def get_drum(key_number: int) -> Drum:
    return DRUMS.get(key_number, OTHER_PERCUSSION)
