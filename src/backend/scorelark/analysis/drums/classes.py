"""The drum network's outputs."""

from enum import IntEnum


class DrumClass(IntEnum):
    """The value is the output column."""

    KICK = 0
    SNARE = 1
    CLOSED_HI_HAT = 2
    OPEN_HI_HAT = 3
    TOM = 4
    RIDE = 5
    CRASH = 6


GENERAL_MIDI_KEYS = {
    DrumClass.KICK: (36,),
    DrumClass.SNARE: (38, 37, 39),
    DrumClass.CLOSED_HI_HAT: (42, 44),
    DrumClass.OPEN_HI_HAT: (46,),
    DrumClass.TOM: (43, 47, 50),
    DrumClass.RIDE: (51, 53),
    DrumClass.CRASH: (49,),
}
"""The sounds that each class covers. A hit is written with the first key, except that toms go by their frequency."""
