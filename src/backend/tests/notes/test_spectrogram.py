import numpy as np
import pytest

from scorelark.analysis.spectrogram import BINS_PER_SEMITONE, LOWEST_PITCH, SPECTROGRAM_SAMPLE_RATE, compute_spectrogram

TIMES_SEC = np.arange(3 * SPECTROGRAM_SAMPLE_RATE) / SPECTROGRAM_SAMPLE_RATE


def synthesize_sine(pitch):
    return np.sin(2 * np.pi * 440 * 2 ** ((pitch - 69) / 12) * TIMES_SEC).astype(np.float32)


@pytest.mark.parametrize("tuning_semitones", [-0.45, -0.2, 0, 0.32])
def test_the_tuning_is_estimated_within_two_cents(tuning_semitones):
    chord = sum(synthesize_sine(pitch + tuning_semitones) for pitch in (48, 64, 79))

    assert compute_spectrogram(chord).tuning_semitones == pytest.approx(tuning_semitones, abs=0.02)


def test_a_detuned_note_is_centred_on_its_bin():
    spectrum = compute_spectrogram(synthesize_sine(69.4)).log_magnitudes[50, :, -1]

    assert spectrum.argmax() == BINS_PER_SEMITONE * (69 - LOWEST_PITCH) + 1


def test_noise_has_standard_tuning():
    noise = np.random.default_rng(0).standard_normal(len(TIMES_SEC), np.float32)

    assert compute_spectrogram(noise).tuning_semitones == 0


def test_silence_has_zero_magnitudes():
    assert not compute_spectrogram(np.zeros(len(TIMES_SEC), np.float32)).log_magnitudes.any()


def test_a_long_rest_does_not_change_the_level():
    tone = synthesize_sine(60)

    alone, with_rest = (compute_spectrogram(samples) for samples in (tone, np.pad(tone, (0, 10 * len(tone)))))

    assert with_rest.log_magnitudes[50].max() == pytest.approx(alone.log_magnitudes[50].max(), abs=0.02)
