"""Conversion of a pitch contour to one note for each sung pitch.

swift-f0 fits constant pitches to the contour. This module removes the vibrato before that fit, and afterwards joins
scoops to their notes and divides the syllables that are sung on one pitch.
"""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import grey_closing, maximum_filter1d, median_filter, uniform_filter1d
from scipy.special import expit, logit
from swift_f0 import Note as Segment
from swift_f0 import PitchResult, segment_notes

from scorelark.analysis.onsets import convert_to_velocities, find_onset_peaks
from scorelark.analysis.vocals.activations import VocalActivations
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
MIN_ONSET_PROBABILITY = 0.6
VOICING_RANGE = (0.01, 0.99)
MAX_REFINEMENT_SEMITONES = 1.5
MIN_FRAME_WEIGHT = 0.05
MIN_SOLO_TUNING_SEMITONES = 1 / 3
"""An unaccompanied singer drifts, so the nearest semitone is a better guess than a smaller tuning correction."""
ONSET_DELAY_SEC = 0.01
"""The pitch of a sung note is measurable about this long after the note is heard to start."""


def segment_solo(contour: PitchResult) -> tuple[PerformedNote, ...]:
    syllables = find_solo_syllables(contour)
    return build_notes(syllables, contour, estimate_solo_tuning(syllables)) if syllables else ()


def segment_stem(
    contour: PitchResult, activations: VocalActivations, tuning_semitones: float
) -> tuple[PerformedNote, ...]:
    """Segment a stem that was separated from an accompaniment with `tuning_semitones`."""
    syllables = find_stem_syllables(contour, activations)
    return build_notes(syllables, contour, tuning_semitones) if syllables else ()


def estimate_solo_tuning(syllables: Sequence[Segment]) -> float:
    """Use the fitted pitches, because the spectrum of a wide vibrato peaks between the semitones."""
    phasor = sum(
        (note.end - note.start) * np.exp(2j * np.pi * convert_hz_to_pitch(note.pitch_hz)) for note in syllables
    )
    tuning_semitones = float(np.angle(phasor)) / (2 * np.pi)
    return tuning_semitones if abs(tuning_semitones) >= MIN_SOLO_TUNING_SEMITONES else 0


def find_solo_syllables(contour: PitchResult) -> list[Segment]:
    """Divide a repeated pitch where a voiced consonant briefly lowers the loudness."""
    pitches, has_vibrato = remove_vibrato(contour)
    # Vibrato modulates the loudness too.
    dips_db = ~has_vibrato * (grey_closing(contour.loudness_db, (DIP_WINDOW_FRAMES,)) - contour.loudness_db)
    return split_segments(fit_segments(contour, pitches, compute_voicing(contour)), dips_db, MIN_SYLLABLE_DIP_DB)


def find_stem_syllables(contour: PitchResult, activations: VocalActivations) -> list[Segment]:
    """Separation distorts the loudness and adds leakage, so the vocal network finds the syllables and the rests."""
    pitches, _ = remove_vibrato(contour)
    estimates = np.clip([compute_voicing(contour), activations.sounding], *VOICING_RANGE)
    segments = fit_segments(contour, pitches, expit(logit(estimates).mean(axis=0)))
    syllables = split_segments(segments, activations.onsets, MIN_ONSET_PROBABILITY)
    return [refine_pitch(syllable, pitches, activations.on_pitch) for syllable in syllables]


def remove_vibrato(contour: PitchResult) -> tuple[NDArray[np.floating], NDArray[np.bool_]]:
    """Return each frame's MIDI pitch without vibrato, and whether it had any."""
    pitches = convert_hz_to_pitch(contour.pitch_hz)
    mean_pitches = uniform_filter1d(pitches, VIBRATO_PERIOD_FRAMES)
    has_vibrato = detect_vibrato(pitches - mean_pitches)
    return np.where(has_vibrato, mean_pitches, pitches), has_vibrato


def fit_segments(contour: PitchResult, pitches: NDArray[np.floating], voicing: NDArray[np.floating]) -> list[Segment]:
    # The time of the fit is proportional to the number of distinct pitches.
    pitches = (pitches * STEPS_PER_SEMITONE).round() / STEPS_PER_SEMITONE
    steady_contour = replace(contour, pitch_hz=convert_pitch_to_hz(pitches), confidence=voicing)
    return correct_outliers(join_glides(segment_notes(steady_contour, pitch_hold_ms=PITCH_HOLD_MS), pitches))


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


def split_segments(
    segments: Sequence[Segment], onset_strengths: NDArray[np.floating], threshold: float
) -> list[Segment]:
    """Divide each of `segments` at the peaks of `onset_strengths` that reach `threshold` and are not near its ends."""
    syllables = []
    for segment in segments:
        strengths = onset_strengths[find_frames(segment.start, segment.end), None].astype(np.float32)
        peaks = find_onset_peaks(strengths, FRAME_RATE, threshold, MIN_SYLLABLE_FRAMES)
        is_inner = (peaks.frames >= MIN_SYLLABLE_FRAMES) & (peaks.frames < len(strengths) - MIN_SYLLABLE_FRAMES)
        bounds_sec = [segment.start, *(segment.start + peaks.times_sec[is_inner]).tolist(), segment.end]
        syllables += [replace(segment, start=start_sec, end=end_sec) for start_sec, end_sec in pairwise(bounds_sec)]
    return syllables


def refine_pitch(syllable: Segment, pitches: NDArray[np.floating], on_pitch: NDArray[np.floating]) -> Segment:
    frames, fitted_pitch = find_frames(syllable.start, syllable.end), convert_hz_to_pitch(syllable.pitch_hz)
    # The syllable may have been moved by an octave.
    deviations = ((pitches[frames] - fitted_pitch + 6) % 12 - 6).clip(
        -MAX_REFINEMENT_SEMITONES, MAX_REFINEMENT_SEMITONES
    )
    correction = np.average(deviations, weights=on_pitch[frames] + MIN_FRAME_WEIGHT)
    return replace(syllable, pitch_hz=float(convert_pitch_to_hz(fitted_pitch + correction)))


def build_notes(
    segments: Sequence[Segment], contour: PitchResult, tuning_semitones: float
) -> tuple[PerformedNote, ...]:
    frame_ranges = [find_frames(segment.start, segment.end) for segment in segments]
    pitches = convert_hz_to_pitch(np.array([segment.pitch_hz for segment in segments])) - tuning_semitones
    levels_db = np.array([contour.loudness_db[frames].max() for frames in frame_ranges], np.float32)
    velocities = convert_to_velocities(np.power(10, levels_db / 20, dtype=np.float32))
    notes = []
    for segment, pitch, velocity, frames in zip(segments, pitches, velocities, frame_ranges, strict=True):
        start_sec, end_sec = max(0, segment.start - ONSET_DELAY_SEC), segment.end - ONSET_DELAY_SEC
        confidence = float(contour.confidence[frames].mean())
        notes.append(PerformedNote(round(pitch), start_sec, end_sec - start_sec, int(velocity), confidence))
    return tuple(notes)
