"""Patches sampled from SoundFonts."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from itertools import cycle
from pathlib import Path
from typing import BinaryIO

import numpy as np
from tinysoundfont import Synth

from scorelark.analysis.inference import FloatArray
from scorelark.domain.instruments import INSTRUMENTS
from training.data.audio_files import store_sample
from training.data.bank import RENDER_SAMPLE_RATE, DrumKey, Patch, Sample
from training.data.general_midi import DECAYING_PROGRAMS, DRUM_KEYS, PROGRAMS_BY_INSTRUMENT
from training.data.splits import get_source_split

NOTE_SEC = 3
PITCH_STEP = 3
VELOCITIES = (64, 112)
MAX_VELOCITY = 127
SILENCE_AMPLITUDE = 1e-3
INSTRUMENT_WEIGHT = 0.5
"""Weight of a SoundFont program against 1 for a recorded patch."""
CHANNEL = 0
BRUSH_PROGRAM = 40
BRUSH_DRUM_KEYS = {38: DrumKey.SNARE, 39: DrumKey.SNARE}


@dataclass(frozen=True)
class SoundFont:
    file: Path
    instruments: tuple[str, ...] = tuple(PROGRAMS_BY_INSTRUMENT)
    drum_programs: tuple[int, ...] = (0,)
    drum_keys: Mapping[int, DrumKey] = field(default_factory=DRUM_KEYS.copy)


def list_soundfonts(soundfont_directory: Path, material_directory: Path) -> list[SoundFont]:
    # The AVL kits have a hi-hat swish and a choked crash where General MIDI has its high toms.
    avl_drum_keys = {key: drum for key, drum in DRUM_KEYS.items() if drum is not DrumKey.HIGH_TOM}
    return [
        SoundFont(soundfont_directory / "FluidR3_GM.sf2", drum_programs=(0, 8, 16, 24, 25, 32, BRUSH_PROGRAM)),
        SoundFont(material_directory / "soundfonts/GeneralUser.sf2", drum_programs=(0, 16, 32)),
        SoundFont(soundfont_directory / "TimGM6mb.sf2"),
        SoundFont(soundfont_directory / "OPL-3_FM_128M.sf2", ("synthesizer", "electric_piano"), drum_programs=()),
        SoundFont(soundfont_directory / "Black_Pearl_4_LV2.sf2", instruments=(), drum_keys=avl_drum_keys),
        SoundFont(soundfont_directory / "Red_Zeppelin_4_LV2.sf2", instruments=(), drum_keys=avl_drum_keys),
    ]


def load_soundfont_patches(soundfont: SoundFont, output: BinaryIO) -> Iterator[Patch]:
    synthesizer = Synth(samplerate=RENDER_SAMPLE_RATE)
    font_id = synthesizer.sfload(soundfont.file.read_bytes())
    library = soundfont.file.stem
    split = get_source_split(library)

    def store_notes(notes: list[tuple[int, int, int]]) -> tuple[Sample, ...]:
        """Render and store each (key, velocity, pitch label) that makes a sound."""
        rendered = [(render_note(synthesizer, key, velocity), velocity, pitch) for key, velocity, pitch in notes]
        return tuple(
            store_sample(output, audio, pitch, velocity / MAX_VELOCITY)
            for audio, velocity, pitch in rendered
            if np.abs(audio).max() > SILENCE_AMPLITUDE
        )

    for code in soundfont.instruments:
        pitches = range(*INSTRUMENTS[code].pitch_range, PITCH_STEP)
        for program in PROGRAMS_BY_INSTRUMENT[code]:
            synthesizer.program_select(CHANNEL, font_id, 0, program)
            if samples := store_notes(list(zip(pitches, cycle(VELOCITIES), pitches, strict=False))):
                yield Patch(code, library, split, samples, program in DECAYING_PROGRAMS, INSTRUMENT_WEIGHT)
    for program in soundfont.drum_programs:
        # A SoundFont that holds only a kit has it in the melodic bank.
        synthesizer.program_select(CHANNEL, font_id, 0, program, is_drums=bool(soundfont.instruments))
        for key, drum in (BRUSH_DRUM_KEYS if program == BRUSH_PROGRAM else soundfont.drum_keys).items():
            if samples := store_notes([(key, velocity, drum) for velocity in VELOCITIES]):
                yield Patch("drums", library, split, samples)


def render_note(synthesizer: Synth, key: int, velocity: int) -> FloatArray:
    synthesizer.noteon(CHANNEL, key, velocity)
    interleaved = np.frombuffer(synthesizer.generate(NOTE_SEC * RENDER_SAMPLE_RATE), np.float32)
    synthesizer.sounds_off()
    synthesizer.generate(RENDER_SAMPLE_RATE // 4)
    return interleaved[::2] + interleaved[1::2]
