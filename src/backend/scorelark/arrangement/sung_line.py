"""A sung line as a songbook prints it, without the by-products of singing and of its detection."""

from collections.abc import Sequence
from dataclasses import replace
from statistics import median_low

from scorelark.arrangement.harmony import list_scale_pitch_classes
from scorelark.domain.performance import PerformedNote
from scorelark.domain.pitch import Key, get_pitch_class
from scorelark.domain.ranges import fold_into_range

NEIGHBOR_COUNT = 4
MAX_DEVIATION_SEMITONES = 12
MAX_SCOOP_SEC = 0.2
MAX_SCOOP_GAP_SEC = 0.05
MIN_TARGET_TO_SCOOP_RATIO = 1.3


def clean_sung_line(notes: Sequence[PerformedNote], key: Key) -> list[PerformedNote]:
    return absorb_scoops(correct_octave_outliers(notes), key)


def correct_octave_outliers(notes: Sequence[PerformedNote]) -> list[PerformedNote]:
    """Move a note that is far from those around it into their octave: it is a harmonic or another singer."""
    corrected_notes = []
    for index, note in enumerate(notes):
        neighbors = notes[max(0, index - NEIGHBOR_COUNT) : index + NEIGHBOR_COUNT + 1]
        center_pitch = median_low(neighbor.pitch_midi for neighbor in neighbors)
        pitch_range = center_pitch - MAX_DEVIATION_SEMITONES, center_pitch + MAX_DEVIATION_SEMITONES
        corrected_notes.append(replace(note, pitch_midi=fold_into_range(note.pitch_midi, pitch_range)))
    return corrected_notes


def absorb_scoops(notes: Sequence[PerformedNote], key: Key) -> list[PerformedNote]:
    """Join a brief note outside the key to the longer note, a semitone away, that it slides into or falls from."""
    leading_tone = (get_pitch_class(key.tonic) - 1) % 12
    pitch_classes = list_scale_pitch_classes(key) | {leading_tone}

    def is_scoop(note: PerformedNote, target: PerformedNote) -> bool:
        is_brief = note.duration_sec <= min(MAX_SCOOP_SEC, target.duration_sec / MIN_TARGET_TO_SCOOP_RATIO)
        return is_brief and abs(note.pitch_midi - target.pitch_midi) == 1 and note.pitch_midi % 12 not in pitch_classes

    line = list(notes[:1])
    for note in notes[1:]:
        previous = line[-1]
        shorter, longer = sorted((previous, note), key=lambda item: item.duration_sec)
        if note.start_sec - previous.end_sec <= MAX_SCOOP_GAP_SEC and is_scoop(shorter, longer):
            line[-1] = replace(longer, start_sec=previous.start_sec, duration_sec=note.end_sec - previous.start_sec)
        else:
            line.append(note)
    return line
