"""Conversion of a pitch contour to one note for each sung pitch.

swift-f0 fits constant pitches to the contour. This module removes the vibrato before that fit, and afterwards joins
scoops to their notes and divides the syllables that are sung on one pitch.
"""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import grey_closing, maximum_filter1d, median_filter, uniform_filter1d
from swift_f0 import Note as Segment
from swift_f0 import PitchResult, segment_notes

from scorelark.analysis.onsets import convert_to_velocities, find_onset_peaks
from scorelark.analysis.vocals.contour import FRAME_RATE, convert_hz_to_pitch, convert_pitch_to_hz, find_frames
from scorelark.domain.performance import PerformedNote

PITCH_HOLD_MS = 90
STEPS_PER_SEMITONE = 25
CONFIDENCE_EXPONENT = 0.7
"""Below 1, it keeps the hoarse and the badly separated frames of which swift-f0 is less sure."""
LEAKAGE_DROP_DB = 25
LEAKAGE_WINDOW_FRAMES = round(20 * FRAME_RATE)
VIBRATO_PERIOD_FRAMES = 11
MIN_VIBRATO_CORRELATION = 0.8
MAX_VIBRATO_SEMITONES = 2
MAX_GLIDE_SEC = 0.2
MIN_GLIDE_SEMITONES_PER_SEC = 14
MIN_GLIDE_FRACTION = 0.8
MAX_GLIDE_GAP_SEC = 0.02
MAX_SHORT_NOTE_SEC = 0.25
MAX_SHORT_NOTE_LEAP_SEMITONES = 9
MAX_LEAP_SEMITONES = 16
MAX_CORRECTED_SEMITONES = 3
OUTLIER_WINDOW_NOTES = 9
MIN_SYLLABLE_FRAMES = 7
MIN_SYLLABLE_DIP_DB = 5.0
DIP_WINDOW_FRAMES = 9
ONSET_DELAY_SEC = 0.01
"""The pitch of a sung note is measurable about this long after the note is heard to start."""


def segment_contour(contour: PitchResult, tuning_semitones: float) -> tuple[PerformedNote, ...]:
    pitches = convert_hz_to_pitch(contour.pitch_hz) - tuning_semitones
    mean_pitches = uniform_filter1d(pitches, VIBRATO_PERIOD_FRAMES)
    has_vibrato = detect_vibrato(pitches - mean_pitches)
    # The time of the fit is proportional to the number of distinct pitches.
    pitches = (np.where(has_vibrato, mean_pitches, pitches) * STEPS_PER_SEMITONE).round() / STEPS_PER_SEMITONE
    steady_contour = replace(contour, pitch_hz=convert_pitch_to_hz(pitches), confidence=compute_voicing(contour))
    segments = join_glides(segment_notes(steady_contour, pitch_hold_ms=PITCH_HOLD_MS), pitches)
    segments = correct_outliers(segments)
    # Vibrato modulates the loudness too.
    dips_db = ~has_vibrato * (grey_closing(contour.loudness_db, (DIP_WINDOW_FRAMES,)) - contour.loudness_db)
    syllables = [syllable for segment in segments for syllable in split_syllables(segment, dips_db)]
    return build_notes(syllables, contour) if syllables else ()


def detect_vibrato(deviations: NDArray[np.floating]) -> NDArray[np.bool_]:
    """Return the frames around which the pitch `deviations` invert after half a period and repeat after a whole one."""

    def correlate(lag: int) -> NDArray[np.floating]:
        products = np.roll(deviations, lag // 2) * np.roll(deviations, lag // 2 - lag)
        return uniform_filter1d(products, VIBRATO_PERIOD_FRAMES)

    periodicity = np.minimum(correlate(VIBRATO_PERIOD_FRAMES), -correlate(VIBRATO_PERIOD_FRAMES // 2))
    is_periodic = periodicity > MIN_VIBRATO_CORRELATION * uniform_filter1d(deviations**2, 2 * VIBRATO_PERIOD_FRAMES)
    is_near_periodic = maximum_filter1d(is_periodic, 2 * VIBRATO_PERIOD_FRAMES)
    return np.asarray(is_near_periodic & (np.abs(deviations) < MAX_VIBRATO_SEMITONES))


def compute_voicing(contour: PitchResult) -> NDArray[np.floating]:
    """Return each frame's probability of being sung. What is far quieter than the singing is leakage or an echo."""
    is_audible = contour.loudness_db > maximum_filter1d(contour.loudness_db, LEAKAGE_WINDOW_FRAMES) - LEAKAGE_DROP_DB
    return np.asarray(is_audible * contour.confidence**CONFIDENCE_EXPONENT)


def join_glides(segments: Sequence[Segment], pitches: NDArray[np.floating]) -> list[Segment]:
    """Join each short, sliding segment to the note that it leads to, or else to the note that it falls from."""
    notes: list[Segment] = []
    for segment in reversed(segments):
        is_adjacent = bool(notes) and notes[-1].start - segment.end <= MAX_GLIDE_GAP_SEC
        if is_adjacent and is_glide(segment, pitches):
            notes[-1] = replace(notes[-1], start=segment.start)
        elif is_adjacent and is_glide(notes[-1], pitches):
            notes[-1] = replace(segment, end=notes[-1].end)
        else:
            notes.append(segment)
    return notes[::-1]


def is_glide(segment: Segment, pitches: NDArray[np.floating]) -> bool:
    """Return whether `segment` is short, and most of its frames move quickly in one direction."""
    slopes = np.diff(pitches[find_frames(segment.start, segment.end)]) * FRAME_RATE
    sliding_count = np.count_nonzero(slopes * np.sign(slopes.sum()) >= MIN_GLIDE_SEMITONES_PER_SEC)
    return bool(segment.end - segment.start <= MAX_GLIDE_SEC and sliding_count >= MIN_GLIDE_FRACTION * len(slopes))


def correct_outliers(segments: Sequence[Segment]) -> list[Segment]:
    """Move a note that is far from its neighbours by an octave, or remove it if that does not bring it near."""
    pitches = convert_hz_to_pitch(np.array([segment.pitch_hz for segment in segments]))
    distances = pitches - median_filter(pitches, OUTLIER_WINDOW_NOTES, mode="mirror")
    notes = []
    for segment, distance in zip(segments, distances.tolist(), strict=True):
        is_short = segment.end - segment.start <= MAX_SHORT_NOTE_SEC
        if abs(distance) < (MAX_SHORT_NOTE_LEAP_SEMITONES if is_short else MAX_LEAP_SEMITONES):
            notes.append(segment)
        elif abs(abs(distance) - 12) <= MAX_CORRECTED_SEMITONES:
            notes.append(replace(segment, pitch_hz=segment.pitch_hz * (2 if distance < 0 else 0.5)))
    return notes


def split_syllables(segment: Segment, dips_db: NDArray[np.floating]) -> Iterator[Segment]:
    """Divide `segment` where a voiced consonant briefly lowers the loudness."""
    inner_dips_db = dips_db[find_frames(segment.start, segment.end), None].astype(np.float32)
    inner_dips_db[:MIN_SYLLABLE_FRAMES] = inner_dips_db[-MIN_SYLLABLE_FRAMES:] = 0
    peaks = find_onset_peaks(inner_dips_db, FRAME_RATE, MIN_SYLLABLE_DIP_DB, MIN_SYLLABLE_FRAMES)
    for start_sec, end_sec in pairwise([segment.start, *(segment.start + peaks.times_sec).tolist(), segment.end]):
        yield replace(segment, start=start_sec, end=end_sec)


def build_notes(segments: Sequence[Segment], contour: PitchResult) -> tuple[PerformedNote, ...]:
    frame_ranges = [find_frames(segment.start, segment.end) for segment in segments]
    pitches = convert_hz_to_pitch(np.array([segment.pitch_hz for segment in segments]))
    levels_db = np.array([contour.loudness_db[frames].max() for frames in frame_ranges], np.float32)
    velocities = convert_to_velocities(np.power(10, levels_db / 20, dtype=np.float32))
    notes = []
    for segment, pitch, velocity, frames in zip(segments, pitches, velocities, frame_ranges, strict=True):
        start_sec, end_sec = max(0, segment.start - ONSET_DELAY_SEC), segment.end - ONSET_DELAY_SEC
        confidence = float(contour.confidence[frames].mean())
        notes.append(PerformedNote(round(pitch), start_sec, end_sec - start_sec, int(velocity), confidence))
    return tuple(notes)
