"""The PJS singing corpus, whose notes come from its scores and from the published times of its phonemes."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any, BinaryIO

import numpy as np
from symusic import Score

from scorelark.analysis.inference import FloatArray
from training.data.audio_files import read_audio_file, store_audio
from training.data.bank import Labels, Recording
from training.data.model_labels import measure_note_pitches
from training.data.repositories import PJS_PHONEMES, PJS_SONGS
from training.data.splits import compute_name_split

SOURCE = "pjs"
LABEL_UNITS_PER_SEC = 10_000_000
SYLLABIC_PHONEMES = frozenset("aeiouN")
MAX_ONSET_DEVIATION_SEC = 0.12
MAX_PITCH_DEVIATION_SEMITONES = 0.7
MIN_NOTE_SEC = 0.04

Interval = tuple[float, float]


def load_pjs_songs(material_directory: Path, output: BinaryIO) -> Iterator[Recording]:
    for audio_file in PJS_SONGS.find_files(material_directory, "*/*_song.wav"):
        name, audio = audio_file.parent.name, read_audio_file(audio_file)
        [phoneme_file] = PJS_PHONEMES.find_files(material_directory, f"{name}.lab")
        score: Any = Score(audio_file.with_name(f"{name}.mid"), "second")
        written_notes = [(note.start, note.end, note.pitch) for note in score.tracks[0].notes]
        notes = retune_notes(align_notes(written_notes, read_vowels(phoneme_file)), audio)
        yield Recording(store_audio(output, audio), compute_name_split(name), SOURCE, "vocals", notes)


def read_vowels(phoneme_file: Path) -> list[Interval]:
    rows = map(str.split, phoneme_file.read_text(encoding="utf-8").strip().splitlines())
    return [
        (int(start) / LABEL_UNITS_PER_SEC, int(end) / LABEL_UNITS_PER_SEC)
        for start, end, phoneme in rows
        if phoneme in SYLLABIC_PHONEMES
    ]


def align_notes(written_notes: Sequence[tuple[float, float, float]], vowels_sec: Sequence[Interval]) -> Labels:
    """Start each note with its vowel, and end it with that vowel or at the next note of a melisma."""
    written_starts_sec, _, pitches = np.array(written_notes, float).T
    vowel_starts_sec, vowel_ends_sec = np.array(vowels_sec).T
    deviations_sec = np.abs(written_starts_sec[:, None] - vowel_starts_sec)
    nearest_vowels = deviations_sec.argmin(axis=1)
    is_syllable = deviations_sec.argmin(axis=0)[nearest_vowels] == np.arange(len(pitches))
    is_syllable &= deviations_sec.min(axis=1) <= MAX_ONSET_DEVIATION_SEC
    starts_sec = np.where(is_syllable, vowel_starts_sec[nearest_vowels], written_starts_sec)
    next_starts_sec = np.append(starts_sec[1:], np.inf)
    ends_sec = np.minimum(next_starts_sec, vowel_ends_sec[np.searchsorted(vowel_starts_sec, next_starts_sec) - 1])
    rows = zip(starts_sec.tolist(), ends_sec.tolist(), pitches.tolist(), strict=True)
    return tuple(
        (start_sec, end_sec, pitch) for start_sec, end_sec, pitch in rows if end_sec - start_sec >= MIN_NOTE_SEC
    )


def retune_notes(notes: Labels, audio: FloatArray) -> Labels:
    """Move the written pitches to the octave and the intonation in which they were sung."""
    starts_sec, ends_sec, pitches = np.array(notes).T
    deviations = measure_note_pitches(audio, notes) - pitches
    transposition = np.median(deviations).round()
    intonations = (deviations - transposition).clip(-MAX_PITCH_DEVIATION_SEMITONES, MAX_PITCH_DEVIATION_SEMITONES)
    return tuple(
        zip(starts_sec.tolist(), ends_sec.tolist(), (pitches + transposition + intonations).tolist(), strict=True)
    )
