"""Voices and lengths on the drum staff."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.revision import Note
from scorelark.notation.grouping import group_notes, list_written_chords

FOOT_PITCHES = frozenset({35, 36, 44})
"""The two kick drums and the hi-hat pedal."""


def get_drum_voice(pitch_midi: int) -> int:
    return 2 if pitch_midi in FOOT_PITCHES else 1


def notate_drum_hits(notes: Sequence[Note], beat_ticks: int) -> list[Note]:
    """Write each hit until the next hit of its voice or the end of its beat, so that none needs a tie."""
    notated_notes = []
    for voice, voice_notes in group_notes(notes, lambda note: get_drum_voice(note.pitch_midi)).items():
        next_tick = max(note.start_tick for note in voice_notes) + beat_ticks
        for chord in reversed(list_written_chords(voice_notes)):
            start_tick = chord[0].start_tick
            duration_ticks = min(next_tick - start_tick, beat_ticks - start_tick % beat_ticks)
            notated_notes += [replace(note, voice=voice, duration_ticks=duration_ticks) for note in chord]
            next_tick = start_tick
    return notated_notes
