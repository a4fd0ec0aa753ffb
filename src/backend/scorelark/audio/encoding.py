"""Encoding of samples with FFmpeg."""

from pathlib import Path

import numpy as np

from scorelark.audio.ffmpeg import run_ffmpeg
from scorelark.audio.samples import SAMPLE_RATE, StereoSamples


def encode_mp3(samples: StereoSamples, output_file: Path) -> None:
    input_arguments = ["-f", "f32le", "-ac", "2", "-ar", str(SAMPLE_RATE), "-i", "-"]
    content = np.ascontiguousarray(samples, np.float32).data.cast("B")
    run_ffmpeg([*input_arguments, *build_mp3_arguments(output_file)], content)


def build_mp3_arguments(output_file: Path) -> list[str]:
    """Select a constant bitrate, which seeks exactly. The LAME header lets decoders remove the encoder delay."""
    return ["-y", "-b:a", "160k", "-compression_level", "7", "-f", "mp3", f"file:{output_file}"]
