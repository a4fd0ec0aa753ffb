"""Singing with words, many voices and exact labels, which Praat resynthesizes from recorded speech."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import BinaryIO, NamedTuple

import numpy as np
from parselmouth import Sound
from parselmouth.praat import call
from scipy import signal
from scipy.ndimage import gaussian_filter1d
from swift_f0 import PitchResult

from scorelark.analysis.fourier import normalize_level
from scorelark.analysis.inference import FloatArray
from scorelark.analysis.vocals.contour import convert_hz_to_pitch, convert_pitch_to_hz, track_pitch
from scorelark.analysis.vocals.singer import MIN_VOICED_CONFIDENCE
from training.data.audio_files import read_audio_file, store_audio
from training.data.bank import RENDER_SAMPLE_RATE, Labels, Recording, Split
from training.data.model_labels import measure_note_pitches
from training.data.sound_sources import find_sound_sources
from training.data.sung_melody import generate_melody, generate_pitch_curve
from training.engine_input import resample_for_contour
from training.rendering.effects import measure_powers
from training.rendering.playback import CONTROL_HOP_SEC
from training.rendering.randomness import Curve, Rng, choose_item, choose_key, draw_log_uniform

SOURCE = "sung_speech"
ATTEMPT_COUNTS = {Split.TRAIN: 330, Split.VALIDATION: 25}
MIN_SUNG_FRACTION = 0.82
SPEECH_SAMPLE_COUNT = 6 * RENDER_SAMPLE_RATE
VOWEL_FILTER = signal.butter(2, [350, 3000], "bandpass", fs=RENDER_SAMPLE_RATE, output="sos")
ENVELOPE_SMOOTHING_FRAMES = 2
MIN_VOWEL_PROMINENCE_DB = 3
MIN_VOWEL_DISTANCE_FRAMES = 25
VOWEL_EDGE_DROP_DB = 8
MIN_VOWEL_COUNT = 8
VOWEL_CORE_FRACTIONS = (0.3, 0.75)
LEVELLING_RANGE = (0.4, 0.9)
STEP_RANGE_SEC = (0.13, 0.33)
STEP_COUNT_WEIGHTS = {1: 10, 2: 5, 3: 1.2, 4: 1}
TRANSPOSITION_RANGE_SEMITONES = (1, 13)
MEDIAN_PITCH_RANGE = (46, 70)
TIER_STEP_SEC = 0.01
TIER_EDGE_SEC = 1e-4
SPEECH_RANGE_HZ = (65, 500)


class Vowels(NamedTuple):
    starts_sec: Curve
    ends_sec: Curve
    levels_db: Curve


def load_sung_speech(share_directory: Path, output: BinaryIO) -> Iterator[Recording]:
    rng = np.random.default_rng(0)
    for split, attempt_count in ATTEMPT_COUNTS.items():
        speakers = find_sound_sources(share_directory, split).speakers
        if not speakers:
            raise FileNotFoundError(f"share_directory={share_directory} has no speech for split={split}")
        for _ in range(attempt_count):
            song = convert_speech_to_song(rng, join_utterances(rng, choose_item(rng, speakers)))
            if song and measure_sung_fraction(*song) >= MIN_SUNG_FRACTION:
                audio, notes = song
                yield Recording(store_audio(output, audio), split, SOURCE, "vocals", notes)


def join_utterances(rng: Rng, audio_files: Sequence[Path]) -> FloatArray:
    utterances: list[FloatArray] = []
    while sum(map(len, utterances)) < SPEECH_SAMPLE_COUNT:
        utterances.append(normalize_level(read_audio_file(choose_item(rng, audio_files))))
    return np.concatenate(utterances)[:SPEECH_SAMPLE_COUNT]


def convert_speech_to_song(rng: Rng, speech: FloatArray) -> tuple[FloatArray, Labels] | None:
    """Lengthen each vowel and give it a pitch of a random melody. Return None if `speech` has too few vowels."""
    contour = track_pitch(resample_for_contour(speech))
    vowels = find_vowels(speech, contour)
    if len(vowels.starts_sec) < MIN_VOWEL_COUNT:
        return None
    spoken_times_sec, sung_times_sec = generate_time_map(rng, vowels, len(speech) / RENDER_SAMPLE_RATE)
    starts_sec, ends_sec = np.interp([vowels.starts_sec, vowels.ends_sec], spoken_times_sec, sung_times_sec)
    spoken_pitch = np.median(convert_hz_to_pitch(contour.pitch_hz[contour.confidence >= MIN_VOICED_CONFIDENCE]))
    median_pitch = np.clip(spoken_pitch + rng.uniform(*TRANSPOSITION_RANGE_SEMITONES), *MEDIAN_PITCH_RANGE)
    notes = generate_melody(rng, starts_sec, ends_sec, round(median_pitch))
    times_sec = np.arange(0, sung_times_sec[-1], TIER_STEP_SEC)
    pitch_points = np.interp(times_sec, sung_times_sec, spoken_times_sec), generate_pitch_curve(rng, notes, times_sec)
    return resynthesize_speech(
        level_vowels(rng, speech, vowels), pitch_points, (spoken_times_sec, sung_times_sec)
    ), notes


def measure_sung_fraction(audio: FloatArray, notes: Labels) -> float:
    """Return the fraction of `notes` that sound at their pitch. Resynthesis fails on hoarse or reverberant speech."""
    return float(np.mean(np.abs(measure_note_pitches(audio, notes) - [pitch for _, _, pitch in notes]) < 1))


def find_vowels(speech: FloatArray, contour: PitchResult) -> Vowels:
    """Return the voiced peaks of the level in the range of the first two formants."""
    powers = measure_powers(np.asarray(signal.sosfilt(VOWEL_FILTER, speech), np.float32))
    levels_db = 10 * np.log10(gaussian_filter1d(powers, ENVELOPE_SMOOTHING_FRAMES) + 1e-3 * powers.mean())
    peaks, _ = signal.find_peaks(levels_db, distance=MIN_VOWEL_DISTANCE_FRAMES, prominence=MIN_VOWEL_PROMINENCE_DB)
    peaks = peaks[np.interp(peaks * CONTROL_HOP_SEC, contour.timestamps, contour.confidence) >= MIN_VOICED_CONFIDENCE]
    edges = [
        [find_vowel_edge(levels_db, peak, neighbour) for neighbour in neighbours]
        for peak, *neighbours in zip(peaks, [0, *peaks], [*peaks[1:], len(levels_db) - 1], strict=False)
    ]
    starts_sec, ends_sec = CONTROL_HOP_SEC * np.reshape(edges, (-1, 2)).T
    return Vowels(starts_sec, ends_sec, levels_db[peaks])


def find_vowel_edge(levels_db: Curve, peak: int, neighbour: int) -> int:
    """Return the frame, from `peak` towards `neighbour`, at which the level has fallen halfway to their minimum."""
    frames = np.arange(peak, neighbour, np.sign(neighbour - peak))
    drops_db = levels_db[peak] - levels_db[frames]
    return int(frames[np.argmax(drops_db >= min(VOWEL_EDGE_DROP_DB, drops_db.max() / 2))])


def generate_time_map(rng: Rng, vowels: Vowels, duration_sec: float) -> tuple[Curve, Curve]:
    """Return matching spoken and sung times. Only the middle of each vowel is stretched."""
    step_counts = np.array([choose_key(rng, STEP_COUNT_WEIGHTS) for _ in vowels.starts_sec])
    vowel_durations_sec = vowels.ends_sec - vowels.starts_sec
    extensions_sec = (draw_log_uniform(rng, *STEP_RANGE_SEC) * step_counts - 1.6 * vowel_durations_sec).clip(0)
    cores_sec = vowels.starts_sec[:, None] + np.outer(vowel_durations_sec, VOWEL_CORE_FRACTIONS)
    spoken_times_sec = np.array([0, *cores_sec.ravel(), duration_sec])
    return spoken_times_sec, spoken_times_sec + np.append(0, extensions_sec).cumsum().repeat(2)


def level_vowels(rng: Rng, speech: FloatArray, vowels: Vowels) -> FloatArray:
    """Reduce the difference between stressed and unstressed syllables."""
    gains = 10 ** (rng.uniform(*LEVELLING_RANGE) * (vowels.levels_db.mean() - vowels.levels_db) / 20)
    centers = RENDER_SAMPLE_RATE * (vowels.starts_sec + vowels.ends_sec) / 2
    return np.asarray(speech * np.interp(np.arange(len(speech)), centers, gains), np.float32)


def resynthesize_speech(
    speech: FloatArray, pitch_points: tuple[Curve, Curve], time_map: tuple[Curve, Curve]
) -> FloatArray:
    """Apply `time_map`, and the MIDI pitches of `pitch_points` at their spoken times, by overlap-add."""
    sound = Sound(speech.astype(np.float64), RENDER_SAMPLE_RATE)
    manipulation = call(sound, "To Manipulation", TIER_STEP_SEC, *SPEECH_RANGE_HZ)
    pitch_tier = call("Create PitchTier", "pitch", 0, sound.duration)
    for time_sec, frequency_hz in zip(pitch_points[0], convert_pitch_to_hz(pitch_points[1]), strict=True):
        call(pitch_tier, "Add point", time_sec, frequency_hz)
    spoken_times_sec, sung_times_sec = time_map
    duration_tier = call("Create DurationTier", "duration", 0, sound.duration)
    for index, stretch in enumerate(np.diff(sung_times_sec) / np.diff(spoken_times_sec)):
        call(duration_tier, "Add point", spoken_times_sec[index] + TIER_EDGE_SEC, stretch)
        call(duration_tier, "Add point", spoken_times_sec[index + 1] - TIER_EDGE_SEC, stretch)
    call([manipulation, pitch_tier], "Replace pitch tier")
    call([manipulation, duration_tier], "Replace duration tier")
    return np.asarray(call(manipulation, "Get resynthesis (overlap-add)").values[0], np.float32)
