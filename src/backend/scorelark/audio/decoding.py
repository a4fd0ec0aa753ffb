"""Decoding of untrusted audio files with FFmpeg."""

import re
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from scorelark.audio.ffmpeg import FfmpegError, build_input_arguments, run_ffmpeg
from scorelark.audio.samples import SAMPLE_RATE, StereoSamples, get_duration_sec
from scorelark.domain.errors import EngineError, EngineErrorCode

MIN_DURATION_SEC = 3
MAX_DURATION_SEC = 600
DURATION_TOLERANCE_SEC = 0.5
"""Encoder padding and a recorder's stop latency make a 10 min file slightly longer than `MAX_DURATION_SEC`."""

# Playlist demuxers such as HLS and concat read the other files that they name, so none is allowed.
AUDIO_DEMUXERS = ("mp3", "wav", "flac", "ogg", "aiff", "aac", "mov", "matroska")
REJECTED_DEMUXER_PATTERN = re.compile(r"\[([\w,]+) @ \w+\] Format not on whitelist")


def decode_audio(
    audio_file: Path,
    demuxers: Sequence[str] = AUDIO_DEMUXERS,
    start_sec: float = 0,
    end_sec: float | None = None,
) -> StereoSamples:
    """Decode `audio_file` from `start_sec` to `end_sec`.

    The duration limits apply to the decoded samples, because the header of a VBR or truncated file is unreliable.
    """
    max_duration_sec = min(MAX_DURATION_SEC + 1, np.inf if end_sec is None else max(0, end_sec - start_sec))
    arguments = [*build_input_arguments(audio_file, demuxers), "-map", "0:a:0"]
    arguments += ["-ss", f"{start_sec:.6f}", "-t", f"{max_duration_sec:.6f}"]
    try:
        content = run_ffmpeg([*arguments, "-ac", "2", "-ar", str(SAMPLE_RATE), "-f", "f32le", "-"])
    except FfmpegError as error:
        match = REJECTED_DEMUXER_PATTERN.search(str(error))
        raise EngineError(
            EngineErrorCode.UNSUPPORTED_FORMAT,
            f"format={match[1] if match else 'unknown'} is not decodable audio of formats={','.join(demuxers)}",
        ) from error
    samples = np.nan_to_num(np.frombuffer(content, np.float32), posinf=1, neginf=-1).reshape(-1, 2)
    validate_duration(get_duration_sec(samples))
    return samples[: MAX_DURATION_SEC * SAMPLE_RATE]


def validate_duration(duration_sec: float) -> None:
    if round(duration_sec, 2) < MIN_DURATION_SEC:
        message = f"durationSec={duration_sec:.2f} is below minimum={MIN_DURATION_SEC}"
        raise EngineError(EngineErrorCode.AUDIO_TOO_SHORT, message)
    if duration_sec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC:
        raise EngineError(EngineErrorCode.AUDIO_TOO_LONG, f"durationSec exceeds limit={MAX_DURATION_SEC}")
