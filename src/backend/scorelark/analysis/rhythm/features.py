"""Input of the beat network: what starts, sounds, changes and recurs in each frame."""

import numpy as np
from numpy.typing import NDArray
from scipy import fft
from scipy.ndimage import maximum_filter1d, minimum_filter1d, uniform_filter1d

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.rhythm.note_array import (
    DRUM_CLASS_BASIS,
    PITCH_CLASS_BASIS,
    PITCH_COUNT,
    NoteArray,
    RealArray,
    build_piano_roll,
    crop_notes,
    find_outer_pitches,
    scale_note_times,
    select_pitched_notes,
)

FRAME_RATE = 50
LEADING_FRAME_COUNT = 16
"""Frames before time 0, so that a beat at the very start of the audio has context on both sides."""
FEATURE_COUNT = 86

REGISTER_DISTANCES = abs(np.arange(PITCH_COUNT).clip(30, 93)[:, None] - np.arange(30, 94, 9))
REGISTER_BASIS = np.maximum(0, 1 - REGISTER_DISTANCES / 9).astype(np.float32)
PITCH_BASIS = np.hstack([PITCH_CLASS_BASIS, REGISTER_BASIS])

CHORD_SPREAD_FRAMES = 3
RECENT_FRAME_COUNT = 36
NOVELTY_WINDOW_FRAMES = (12, 30, 75)
VELOCITY_CONTEXT_NOTE_COUNT = 25
MIN_VELOCITY_DEVIATION = 5
PULSE_WINDOW_FRAMES = (256, 1024)
PULSE_BAND_EDGES_HZ = np.array([0.6, 1.5, 3, 5.3, 10])


def compute_beat_features(notes: NoteArray, frame_count: int, time_scale: float | None) -> FloatArray:
    """Return shape (frame, FEATURE_COUNT) for notes in seconds.

    `time_scale` is the factor that has normalized the tempo of `notes`, or None for times as performed.
    """
    notes = crop_notes(scale_note_times(notes, FRAME_RATE, LEADING_FRAME_COUNT), 0, frame_count - 1)
    pitched_notes, drum_hits = select_pitched_notes(notes), notes.compress(notes["is_drum"])
    roll = build_piano_roll(pitched_notes, frame_count, min_frame_count=2)
    sounding_counts = roll.astype(np.float32) @ PITCH_BASIS
    onset_counts = build_onset_roll(pitched_notes, frame_count) @ PITCH_BASIS
    chroma = sounding_counts[:, :12]
    drum_onsets = place_at_onsets(drum_hits, DRUM_CLASS_BASIS[drum_hits["pitch"]], frame_count)
    onset_strengths = np.log1p(3 * onset_counts[:, :12].sum(axis=1))
    columns = [
        np.log1p(3 * onset_counts),
        np.log1p(sounding_counts / 2),
        onset_strengths,
        PITCH_CLASS_BASIS[roll.argmax(axis=1)] * roll.any(axis=1, keepdims=True) / 2,
        *(compute_harmonic_novelty(chroma, window_frames) for window_frames in NOVELTY_WINDOW_FRAMES),
        2 * drum_onsets,
        2 * place_at_onsets(pitched_notes, compute_accents(pitched_notes, roll, chroma), frame_count),
        place_at_onsets(drum_hits, compute_drum_accents(drum_hits), frame_count),
        *(compute_pulses(onset_strengths + drum_onsets.sum(axis=1), size) for size in PULSE_WINDOW_FRAMES),
        np.full(frame_count, time_scale is not None),
        np.full(frame_count, np.log(time_scale or 1)),
        2 * (np.arange(frame_count) == LEADING_FRAME_COUNT),
    ]
    return np.column_stack(columns).astype(np.float32)


def build_onset_roll(notes: NoteArray, frame_count: int) -> FloatArray:
    """Return shape (frame, pitch), with each onset divided between its two neighbouring frames."""
    fractions, frames = np.modf(notes["start"])
    roll = np.zeros((frame_count, PITCH_COUNT), np.float32)
    roll[frames.astype(int), notes["pitch"]] = 1 - fractions
    roll[frames.astype(int) + 1, notes["pitch"]] = fractions
    return roll


def place_at_onsets(notes: NoteArray, values: RealArray | NDArray[np.bool_], frame_count: int) -> RealArray:
    """Convert `values` of shape (note, feature) to their positive maxima of shape (frame, feature)."""
    fractions, frames = np.modf(notes["start"])
    features = np.zeros((frame_count, values.shape[1]))
    np.maximum.at(features, frames.astype(int), values * (1 - fractions[:, None]))
    np.maximum.at(features, frames.astype(int) + 1, values * fractions[:, None])
    return features


def compute_accents(notes: NoteArray, roll: NDArray[np.bool_], chroma: RealArray) -> RealArray:
    """Return the cues that make a note sound accented, with shape (note, cue)."""
    frames, pitches = notes["start"].astype(int), notes["pitch"]
    durations_sec = ((notes["end"] - notes["start"]) / FRAME_RATE).clip(0, 2)
    lowest_pitches, highest_pitches = find_outer_pitches(roll)
    is_lowest, is_highest = pitches <= lowest_pitches[frames + 1], pitches >= highest_pitches[frames + 1]
    sounding_totals = np.pad(chroma > 0, ((RECENT_FRAME_COUNT + CHORD_SPREAD_FRAMES, 0), (0, 0))).cumsum(axis=0)
    recent_totals = sounding_totals[frames + RECENT_FRAME_COUNT, pitches % 12] - sounding_totals[frames, pitches % 12]
    return np.column_stack(
        [
            durations_sec,
            durations_sec > 1.5 * np.median(durations_sec if len(notes) else 0),
            is_lowest,
            pitches <= minimum_filter1d(lowest_pitches, FRAME_RATE)[frames],
            pitches >= maximum_filter1d(highest_pitches, FRAME_RATE)[frames],
            compute_agogic_accents(notes["start"], is_lowest),
            compute_agogic_accents(notes["start"], is_highest),
            recent_totals == 0,
            standardize_velocities(notes["velocity"]) / 2 + 0.5,
        ]
    )


def compute_agogic_accents(start_frames: RealArray, is_in_voice: NDArray[np.bool_]) -> RealArray:
    """Return the compressed time to the next onset of the voice, and 0 for the other notes."""
    voice_frames = np.append(start_frames[is_in_voice], np.inf)
    gap_frames = voice_frames[np.searchsorted(voice_frames, start_frames + CHORD_SPREAD_FRAMES)] - start_frames
    return np.asarray(is_in_voice * np.log1p(4 * np.minimum(gap_frames / FRAME_RATE, 2)) / 2)


def compute_drum_accents(drum_hits: NoteArray) -> RealArray:
    """Return the loudness of each hit among those of its class, with shape (hit, drum class)."""
    drum_classes = DRUM_CLASS_BASIS[drum_hits["pitch"]]
    accents = np.zeros(drum_classes.shape)
    for class_index, is_in_class in enumerate(drum_classes.T):
        accents[is_in_class, class_index] = standardize_velocities(drum_hits["velocity"][is_in_class]) + 1
    return accents


def standardize_velocities(velocities: RealArray) -> RealArray:
    """Return each velocity's deviation from its neighbours in time, in standard deviations."""
    deviations = velocities - uniform_filter1d(velocities, VELOCITY_CONTEXT_NOTE_COUNT)
    variances = uniform_filter1d(deviations**2, 2 * VELOCITY_CONTEXT_NOTE_COUNT)
    return np.asarray((deviations / np.sqrt(variances + MIN_VELOCITY_DEVIATION**2)).clip(-2, 2))


def compute_harmonic_novelty(chroma: RealArray, window_frames: int) -> RealArray:
    """Return the cosine distance between the pitch classes before and after each frame."""
    totals = np.pad(chroma, ((window_frames + 1, window_frames - 1), (0, 0))).cumsum(axis=0)
    window_sums = totals[window_frames:] - totals[:-window_frames] + 0.1
    window_sums /= np.linalg.norm(window_sums, axis=1, keepdims=True)
    return np.asarray(1 - (window_sums[window_frames:] * window_sums[:-window_frames]).sum(axis=1))


def compute_pulses(onset_strengths: RealArray, window_frames: int) -> RealArray:
    """Return the predominant local pulse of each frequency band, with shape (frame, band).

    A pulse continues through rests and syncopations, and its amplitude grows with the regularity of the onsets.
    """
    hop_frames = window_frames // 4
    padded = np.pad(onset_strengths, (window_frames // 2, window_frames)).astype(np.float32)
    taper = np.hanning(window_frames).astype(np.float32)
    windows = np.lib.stride_tricks.sliding_window_view(padded, window_frames)[::hop_frames] * taper
    spectra = fft.rfft(windows / (windows.sum(axis=1, keepdims=True) + 1))
    frequencies_hz = fft.rfftfreq(window_frames, 1 / FRAME_RATE)
    is_in_band = (frequencies_hz >= PULSE_BAND_EDGES_HZ[:-1, None]) & (frequencies_hz < PULSE_BAND_EDGES_HZ[1:, None])
    powers = (abs(spectra) ** 4)[:, None] * is_in_band
    peak_spectra = spectra[:, None] * (powers / (powers.max(axis=2, keepdims=True) + 1e-12))
    window_pulses = fft.irfft(peak_spectra, norm="forward") * taper / 2
    pulses = np.zeros((len(is_in_band), len(padded)))
    for index, window_pulse in enumerate(window_pulses):
        pulses[:, index * hop_frames : index * hop_frames + window_frames] += window_pulse
    return pulses[:, window_frames // 2 : -window_frames].T
