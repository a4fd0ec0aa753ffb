"""General MIDI programs and percussion keys, in terms of the instrument catalogue."""

from training.data.bank import DrumKey

PROGRAMS_BY_INSTRUMENT = {
    "piano": (0, 1, 3),
    "electric_piano": (2, 4, 5, 7),
    "vibraphone": (11, 12),
    "organ": (16, 17, 18, 19, 20),
    "accordion": (21, 23),
    "harmonica": (22,),
    "acoustic_guitar": (24, 25),
    "ukulele": (24,),
    "mandolin": (25,),
    "electric_guitar": (26, 27, 28, 29, 30),
    "double_bass": (32, 43),
    "bass_guitar": (33, 34, 35, 36, 37, 38, 39),
    "violin": (40, 110),
    "viola": (41,),
    "cello": (42,),
    "harp": (46,),
    "string_ensemble": (48, 49, 50),
    "vocals": (52, 53, 54),
    "trumpet": (56, 59),
    "trombone": (57,),
    "tuba": (58,),
    "french_horn": (60,),
    "soprano_saxophone": (64,),
    "alto_saxophone": (65,),
    "tenor_saxophone": (66,),
    "baritone_saxophone": (67,),
    "oboe": (68,),
    "english_horn": (69,),
    "bassoon": (70,),
    "clarinet": (71,),
    "bass_clarinet": (71,),
    "piccolo": (72,),
    "flute": (73,),
    "recorder": (74,),
    "synthesizer": (62, 63, 80, 81, 84, 89, 90),
    "banjo": (105,),
}
"""Zero-based programs. A MIDI track belongs to the first instrument that lists its program."""

DECAYING_PROGRAMS = frozenset({*range(16), *range(24, 40), 46, 105})
UNPITCHED_PROGRAMS = frozenset({47, 55, *range(112, 128)})

GENERAL_MIDI_KEYS_BY_DRUM = {
    DrumKey.KICK: (35, 36),
    DrumKey.SIDE_STICK: (37,),
    DrumKey.SNARE: (38, 40),
    DrumKey.CLAP: (39,),
    DrumKey.CLOSED_HI_HAT: (42,),
    DrumKey.PEDAL_HI_HAT: (44,),
    DrumKey.OPEN_HI_HAT: (46,),
    DrumKey.LOW_TOM: (41, 43),
    DrumKey.MID_TOM: (45, 47),
    DrumKey.HIGH_TOM: (48, 50),
    DrumKey.CRASH: (49, 55, 57),
    DrumKey.RIDE: (51, 59),
    DrumKey.RIDE_BELL: (53,),
    DrumKey.HAND_PERCUSSION: (54, 56, 69, 70),
}
DRUM_KEYS = {key: drum for drum, keys in GENERAL_MIDI_KEYS_BY_DRUM.items() for key in keys}


def find_program_instrument(program: int) -> str:
    return next((code for code, programs in PROGRAMS_BY_INSTRUMENT.items() if program in programs), "synthesizer")
