"""Execution of FFmpeg."""

import errno
import os
import subprocess
from collections.abc import Sequence
from pathlib import Path

TIMEOUT_SEC = 300
INTERRUPTED_EXIT_STATUS = 255
"""FFmpeg's status after SIGINT or SIGTERM."""
DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


class FfmpegError(Exception):
    """FFmpeg rejected its input or its arguments. The message is its standard error."""


def build_input_arguments(audio_file: Path, demuxers: Sequence[str]) -> list[str]:
    """Restrict an untrusted file to `demuxers`."""
    return ["-protocol_whitelist", "file", "-format_whitelist", ",".join(demuxers), "-i", f"file:{audio_file}"]


def run_ffmpeg(arguments: Sequence[str], standard_input: memoryview | None = None) -> bytes:
    """Return the standard output. A signal or a full disk raises another error than `FfmpegError`."""
    command = ["ffmpeg", "-nostdin", "-v", "error", *arguments]
    result = subprocess.run(command, input=standard_input, capture_output=True, timeout=TIMEOUT_SEC, check=False)
    if result.returncode == 0:
        return result.stdout
    if result.returncode < 0 or result.returncode == INTERRUPTED_EXIT_STATUS:
        raise subprocess.CalledProcessError(result.returncode, "ffmpeg")
    standard_error = result.stderr.decode(errors="replace")
    check_disk_not_full(standard_error)
    raise FfmpegError(standard_error)


def check_disk_not_full(standard_error: str) -> None:
    """Raise `OSError` if the `standard_error` of a child process reports a full disk."""
    for error_number in DISK_FULL_ERRNOS:
        if os.strerror(error_number) in standard_error:
            raise OSError(error_number, os.strerror(error_number))
