"""Note detection on audio from the bundled SoundFont."""

from functools import cache

import numpy as np
import pytest
import soxr

from dev.clips.tunes import load_tunes
from scorelark.analysis.notes.activations import MARGIN_FRAMES, WINDOW_FRAMES
from scorelark.analysis.notes.detection import detect_notes
from scorelark.analysis.notes.piano import apply_key_releases, detect_pedal_intervals
from scorelark.analysis.spectrogram import HOP_SIZE, SPECTROGRAM_SAMPLE_RATE, compute_spectrogram
from scorelark.audio.samples import SAMPLE_RATE, downmix_to_mono
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.performance import PerformedNote, PerformedPart
from tests.notes.scoring import compute_onset_f1
from tests.support.factories import build_performed_part

WINDOW_SIZE = WINDOW_FRAMES * HOP_SIZE
SLOWEST_ATTACK_SEC = 0.08
"""The SoundFont's cello becomes audible this long after its note-on."""


def detect_in(samples):
    return detect_notes(compute_spectrogram(downmix_to_mono(samples, SPECTROGRAM_SAMPLE_RATE)))


def synthesize_notes(instrument, notes):
    return synthesize_parts([PerformedPart("p1", instrument, tuple(notes))])


def resample_twice(samples, sample_rate):
    return soxr.resample(soxr.resample(samples, SAMPLE_RATE, sample_rate), sample_rate, SAMPLE_RATE)


@cache
def synthesize_piano_tune():
    notes = [note for note in load_tunes()["ode_to_joy"].parts[0].notes if note.start_sec < 12]
    return synthesize_notes("piano", notes), notes


@pytest.mark.parametrize(
    ("instrument", "line"),
    [
        ("piano", "C3+E4+G4:1 F2+F4+A4 G2+D4+B4:0.5 C5 D5 E5 C3+G4+E5:2"),
        ("acoustic_guitar", "E2:0.5 B2 G3 E4 A2 A2 C4 C4 D3+A3+F#4:2"),
        ("bass_guitar", "E1:0.5 E1 G1 A1:1 D2:0.5 E2 B1 E1:1"),
        ("flute", "G4:0.5 A4 B4 D5 G5:1 F#5:0.5 E5 D5:2"),
        ("trumpet", "C4:0.5 C4 E4 G4 C5:1 G4 C5:2"),
        ("cello", "C2:1 G2 E3 D3 A3 C4:2"),
    ],
)
def test_a_phrase_is_transcribed(instrument, line):
    part = build_performed_part(instrument, line)

    detection = detect_in(synthesize_parts([part]))

    assert compute_onset_f1(part.notes, detection.notes, SLOWEST_ATTACK_SEC) >= 0.9


@pytest.mark.parametrize("instrument", ["acoustic_guitar", "electric_guitar"])
def test_a_bright_held_low_e_is_one_note_without_its_partials(instrument):
    samples = synthesize_notes(instrument, [PerformedNote(40, 0.5, 3, velocity=127)])
    brightened = samples[1:] - 0.9 * samples[:-1]

    assert [note.pitch_midi for note in detect_in(brightened).notes] == [40]


def test_every_note_of_ten_minutes_is_found_on_time():
    times_sec = [*range(0, 600, 5), 599.6]
    notes = [PerformedNote(48 + 7 * index % 31, time_sec, 0.35) for index, time_sec in enumerate(times_sec)]

    detection = detect_in(synthesize_notes("piano", notes)[: 600 * SAMPLE_RATE])

    assert compute_onset_f1(notes, detection.notes) == 1


@pytest.mark.parametrize("extra_sample_count", [0, 1, HOP_SIZE])
@pytest.mark.parametrize("size", [3 * SPECTROGRAM_SAMPLE_RATE, WINDOW_SIZE, WINDOW_SIZE - MARGIN_FRAMES * HOP_SIZE])
def test_audio_of_about_one_window_is_complete(size, extra_sample_count):
    times_sec = np.linspace(0, size / SPECTROGRAM_SAMPLE_RATE - 0.2, 8)
    notes = [PerformedNote(60 + 2 * index, time_sec, 0.25) for index, time_sec in enumerate(times_sec)]
    samples = downmix_to_mono(synthesize_notes("piano", notes), SPECTROGRAM_SAMPLE_RATE)

    detection = detect_notes(compute_spectrogram(samples[: size + extra_sample_count]))

    assert compute_onset_f1(notes, detection.notes) == 1


@pytest.mark.parametrize(
    "degrade",
    [
        pytest.param(lambda samples: np.round(samples * 10 ** (-30 / 20) * 2**15) / 2**15, id="30 dB quieter"),
        pytest.param(lambda samples: (3 * samples).clip(-1, 1), id="clipped"),
        pytest.param(lambda samples: resample_twice(samples, 8000), id="8 kHz"),
        pytest.param(lambda samples: resample_twice(samples, 48_000), id="48 kHz"),
        pytest.param(lambda samples: samples * np.float32([0, 1]), id="right channel only"),
        pytest.param(lambda samples: samples + 0.2, id="DC offset"),
    ],
)
def test_a_degraded_clip_gives_nearly_the_same_notes(degrade):
    samples, _ = synthesize_piano_tune()

    assert compute_onset_f1(detect_in(samples).notes, detect_in(degrade(samples)).notes) >= 0.95


@pytest.mark.parametrize("semitones", [-0.4, 0.4])
def test_a_detuned_instrument_keeps_its_pitches(semitones):
    samples, notes = synthesize_piano_tune()
    speed = 2 ** (semitones / 12)
    expected = [PerformedNote(note.pitch_midi, note.start_sec / speed, note.duration_sec) for note in notes]

    detection = detect_in(soxr.resample(samples, speed * SAMPLE_RATE, SAMPLE_RATE))

    assert compute_onset_f1(expected, detection.notes) >= 0.95


def test_silence_has_no_notes():
    assert detect_in(np.zeros((3 * SAMPLE_RATE, 2), np.float32)).notes == ()


def test_velocities_follow_a_crescendo():
    notes = [PerformedNote(60, 0.5 + index, 0.5, velocity) for index, velocity in enumerate((45, 70, 95, 120))]

    velocities = [note.velocity for note in detect_in(synthesize_notes("piano", notes)).notes]

    assert (np.diff(velocities) > 5).tolist() == [True] * 3


def test_durations_follow_the_key_releases():
    notes = [PerformedNote(60, 0.5, 0.15), PerformedNote(64, 1.5, 0.6), PerformedNote(55, 3, 1.5)]
    detection = detect_in(synthesize_notes("piano", notes))

    durations_sec = [note.duration_sec for note in apply_key_releases(detection.notes, detection.activations)]

    assert durations_sec == pytest.approx([note.duration_sec for note in notes], abs=0.1)


ARPEGGIOS = "C3:0.5 G3 E4 A4 D5 B4 F4 D4 F2 C#3 G#3 D#4 A#4 F#4 C4 A#3"
PEDAL_INTERVALS_SEC = ((0.5, 2.4), (2.55, 4.4))


def test_pedalled_arpeggios_get_pedal_intervals():
    part = build_performed_part("piano", ARPEGGIOS, pedal_intervals_sec=PEDAL_INTERVALS_SEC)

    intervals_sec = detect_pedal_intervals(detect_in(synthesize_parts([part])).activations)

    assert sum(up_sec - down_sec for down_sec, up_sec in intervals_sec) == pytest.approx(3.75, abs=0.8)


def test_dry_arpeggios_get_no_pedal_intervals():
    detection = detect_in(synthesize_parts([build_performed_part("piano", ARPEGGIOS)]))

    assert detect_pedal_intervals(detection.activations) == ()


def test_pedalled_notes_end_well_before_their_sound():
    part = build_performed_part("piano", ARPEGGIOS, pedal_intervals_sec=PEDAL_INTERVALS_SEC)
    detection = detect_in(synthesize_parts([part]))

    released_notes = apply_key_releases(detection.notes, detection.activations)

    sounding_sec = np.median([note.duration_sec for note in detection.notes])
    assert np.median([note.duration_sec for note in released_notes]) < sounding_sec / 2
