"""Encoding of samples with FFmpeg."""

import subprocess
from pathlib import Path

import numpy as np

from scorelark.audio.samples import SAMPLE_RATE, StereoSamples

ENCODE_TIMEOUT_SEC = 300


def encode_mp3(samples: StereoSamples, output_file: Path) -> None:
    """Write a constant-bitrate MP3, which seeks exactly. Its LAME header lets decoders remove the encoder delay."""
    command = ["ffmpeg", "-v", "error", "-y", "-f", "f32le", "-ac", "2", "-ar", str(SAMPLE_RATE), "-i", "-"]
    command += ["-b:a", "160k", "-compression_level", "7", "-f", "mp3", f"file:{output_file}"]
    content = np.asarray(samples, np.float32).tobytes()
    subprocess.run(command, input=content, capture_output=True, timeout=ENCODE_TIMEOUT_SEC, check=True)
