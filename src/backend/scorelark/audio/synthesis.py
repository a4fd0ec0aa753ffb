"""Rendering of MIDI data with the bundled SoundFont."""

from collections.abc import Sequence
from functools import cache
from pathlib import Path

import numpy as np
from tinysoundfont import Sequencer, Synth, midi

from scorelark.audio.samples import SAMPLE_RATE, StereoSamples
from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.midi import CHANNELS_PER_PORT, DRUM_CHANNEL_INDEX, SUSTAIN_CONTROLLER
from scorelark.domain.performance import PerformedPart

SOUNDFONT_FILE = Path(__file__).parent / "soundfont" / "instruments.sf3"
PITCHED_CHANNELS = tuple(channel for channel in range(CHANNELS_PER_PORT) if channel != DRUM_CHANNEL_INDEX)
RELEASE_SEC = 1
PEAK_AMPLITUDE = 0.8


@cache
def load_synthesizer() -> Synth:
    """Decode the SoundFont once per process. The synthesizer is stateful, so threads must not share it."""
    synthesizer = Synth(samplerate=SAMPLE_RATE)
    synthesizer.sfload(SOUNDFONT_FILE.read_bytes())
    return synthesizer


def synthesize_midi(content: bytes) -> StereoSamples:
    """Render a Standard MIDI File."""
    return render_events(midi.load_memory(content, persistent=False))


def synthesize_parts(parts: Sequence[PerformedPart]) -> StereoSamples:
    """Render at most 15 parts, ending `RELEASE_SEC` after the last note."""
    events = []
    for part_index, part in enumerate(parts):
        instrument = INSTRUMENTS[part.instrument]
        channel = DRUM_CHANNEL_INDEX if instrument.is_drums else PITCHED_CHANNELS[part_index]
        # The sort by time is stable, so a release precedes an attack at the same time.
        actions = [(0.0, midi.ProgramChange(instrument.midi_program))]
        actions += [(note.end_sec, midi.NoteOff(note.pitch_midi)) for note in part.notes]
        actions += [(note.start_sec, midi.NoteOn(note.pitch_midi, note.velocity)) for note in part.notes]
        for down_sec, up_sec in part.pedal_intervals_sec:
            actions.append((down_sec, midi.ControlChange(SUSTAIN_CONTROLLER, 127)))
            actions.append((up_sec, midi.ControlChange(SUSTAIN_CONTROLLER, 0)))
        events += [midi.Event(action, time_sec, channel, persistent=False) for time_sec, action in actions]
    return render_events(sorted(events, key=lambda event: event.t))


def render_events(events: Sequence[midi.Event]) -> StereoSamples:
    synthesizer = load_synthesizer()
    Sequencer(synthesizer).add(apply_sustain_pedal(events))
    sample_count = round((events[-1].t + RELEASE_SEC) * SAMPLE_RATE)
    samples = np.frombuffer(synthesizer.generate(sample_count), np.float32).reshape(-1, 2)
    # Drain the voices that still ring, so that they do not sound in the next rendering.
    synthesizer.sounds_off()
    synthesizer.generate(SAMPLE_RATE)
    return samples * np.float32(PEAK_AMPLITUDE / np.abs(samples).max(initial=1e-6))


def apply_sustain_pedal(events: Sequence[midi.Event]) -> list[midi.Event]:
    """Delay each release under the pedal until the pedal lifts, because the synthesizer ignores that controller."""
    sustained_events = []
    released_keys_by_pedalled_channel: dict[int, list[int]] = {}
    for event in events:
        match event.action:
            case midi.NoteOff(key) if event.channel in released_keys_by_pedalled_channel:
                released_keys_by_pedalled_channel[event.channel].append(key)
            case midi.ControlChange(controller, value) if controller == SUSTAIN_CONTROLLER and value >= 64:
                released_keys_by_pedalled_channel.setdefault(event.channel, [])
            case midi.ControlChange(controller) if controller == SUSTAIN_CONTROLLER:
                for key in released_keys_by_pedalled_channel.pop(event.channel, []):
                    sustained_events.append(midi.Event(midi.NoteOff(key), event.t, event.channel, persistent=False))
            case _:
                sustained_events.append(event)
    return sustained_events
