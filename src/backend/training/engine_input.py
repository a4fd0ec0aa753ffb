"""Conversion of audio at `RENDER_SAMPLE_RATE` to the inputs of the engine's stages."""

import numpy as np
import soxr

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.spectrogram import SPECTROGRAM_SAMPLE_RATE
from scorelark.analysis.vocals.contour import CONTOUR_SAMPLE_RATE
from scorelark.audio.samples import SAMPLE_RATE, StereoSamples
from training.data.bank import RENDER_SAMPLE_RATE

STEREO_GAIN = 0.1


def convert_to_stereo(audio: FloatArray) -> StereoSamples:
    samples = STEREO_GAIN * soxr.resample(audio, RENDER_SAMPLE_RATE, SAMPLE_RATE)
    return np.stack([samples, samples], axis=1, dtype=np.float32)


def resample_for_spectrogram(audio: FloatArray) -> FloatArray:
    return np.asarray(soxr.resample(audio, RENDER_SAMPLE_RATE, SPECTROGRAM_SAMPLE_RATE))


def resample_for_contour(audio: FloatArray) -> FloatArray:
    return np.asarray(soxr.resample(audio, RENDER_SAMPLE_RATE, CONTOUR_SAMPLE_RATE))
