"""Audio files as bytes, and measurements of them."""

import subprocess
import tempfile
from functools import cache
from pathlib import Path

import numpy as np

from dev.clips.tunes import CLIP_DIRECTORY
from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import SAMPLE_RATE

TONE_AMPLITUDE = 0.25


@cache
def encode_audio(*ffmpeg_arguments, extension="mp3"):
    with tempfile.TemporaryDirectory() as directory:
        output_file = Path(directory, f"audio.{extension}")
        subprocess.run(["ffmpeg", "-nostdin", "-v", "error", *ffmpeg_arguments, output_file], check=True)
        return output_file.read_bytes()


def encode_piano_clip(duration_sec, extension="mp3"):
    input_arguments = ("-stream_loop", "-1", "-i", CLIP_DIRECTORY / "ode_to_joy.mp3")
    return encode_audio(*input_arguments, "-af", "asetpts=N/SR/TB", "-t", str(duration_sec), extension=extension)


def encode_tones(*frequencies_hz, duration_sec=4, extension="mp3"):
    signal = "+".join(f"{TONE_AMPLITUDE}*sin(2*PI*{frequency_hz}*t)" for frequency_hz in frequencies_hz)
    return encode_audio("-f", "lavfi", "-i", f"aevalsrc={signal}:c=stereo:d={duration_sec}", extension=extension)


def encode_rising_tones(duration_sec, extension="mp3"):
    """Second N has the frequency 200 + 10 * N Hz, so a tone identifies its position."""
    return encode_tones("(200+10*floor(t))", duration_sec=duration_sec, extension=extension)


def encode_telephone_silence(duration_sec):
    return encode_audio("-f", "lavfi", "-i", f"anullsrc=r=8000:cl=mono:d={duration_sec}")


def decode_content(content):
    with tempfile.NamedTemporaryFile() as file:
        Path(file.name).write_bytes(content)
        return decode_audio(Path(file.name))


def contains_tone(samples, frequency_hz):
    """Whether the tone has more than a fifth of `TONE_AMPLITUDE`."""
    phases = 2 * np.pi * frequency_hz * np.arange(len(samples)) / SAMPLE_RATE
    return bool(2 * abs(np.mean(samples[:, 0] * np.exp(-1j * phases))) > TONE_AMPLITUDE / 5)
