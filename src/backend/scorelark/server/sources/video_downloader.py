"""The interface to video hosts, and its yt-dlp adapter."""

import os
import signal
import subprocess
import sys
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

import structlog
from pydantic import BaseModel, ValidationError

from scorelark.audio.ffmpeg import check_disk_not_full
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.server.concurrency import ConcurrencyLimit
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.sources.video_links import VIDEO_HOSTS

logger = structlog.get_logger(__name__)

MAX_BITRATE_KBPS = 4000
"""With the 10 min limit on the span, this bounds a download to 300 MB."""
FORMAT_SELECTOR = f"(bestaudio/worst[acodec!=?none])[tbr<=?{MAX_BITRATE_KBPS}]"
FLAC_OUTPUT_ARGUMENTS = f"-vn -ac 2 -ar {SAMPLE_RATE} -c:a flac -sample_fmt s16 -f flac"

process_limit = ConcurrencyLimit("yt-dlp", slot_count=4, wait_timeout_sec=10)


class VideoMetadata(BaseModel):
    """The fields have yt-dlp's names."""

    title: str
    duration: float
    thumbnail: str | None = None


class VideoDownloader(Protocol):
    """Both methods raise `ApiError` with `SOURCE_UNAVAILABLE` for a private, live or missing video."""

    def fetch_metadata(self, url: str) -> VideoMetadata: ...

    def download_audio(self, url: str, start_sec: float, end_sec: float, flac_file: Path) -> None:
        """Write the audio from `start_sec` to `end_sec`, or to the end of a shorter video."""


@dataclass(frozen=True)
class YtDlpDownloader:
    """Runs yt-dlp as a child process, which a timeout can kill and which frees its memory when it exits."""

    extractor_names: Sequence[str] = tuple(host.extractor_name for host in VIDEO_HOSTS)
    metadata_timeout_sec: float = 45
    download_timeout_sec: float = 400

    def fetch_metadata(self, url: str) -> VideoMetadata:
        output = self.run_yt_dlp(url, ["--print", "%(.{title,duration,thumbnail})j"], self.metadata_timeout_sec)
        try:
            return VideoMetadata.model_validate_json(output)
        except ValidationError as error:
            raise ApiError(ErrorCode.SOURCE_UNAVAILABLE, f"videoUrl={url} is live or has no duration") from error

    def download_audio(self, url: str, start_sec: float, end_sec: float, flac_file: Path) -> None:
        # Without `--force-keyframes-at-cuts` FFmpeg copies packets, and starts up to 10 s early.
        arguments = ["--download-sections", f"*{start_sec:f}-{end_sec:f}", "--force-keyframes-at-cuts"]
        arguments += ["--downloader", "ffmpeg", "--downloader-args", f"ffmpeg_o:{FLAC_OUTPUT_ARGUMENTS}"]
        arguments += ["--fixup", "never", "--paths", f"home:{flac_file.parent}", "--output", "download.%(ext)s"]
        output = self.run_yt_dlp(url, [*arguments, "--print", "after_move:filepath"], self.download_timeout_sec)
        if not output:
            raise ApiError(ErrorCode.SOURCE_UNAVAILABLE, f"videoUrl={url} is live")
        Path(output).rename(flac_file)

    def run_yt_dlp(self, url: str, arguments: Sequence[str], timeout_sec: float) -> str:
        command = [sys.executable, "-m", "yt_dlp", "--ignore-config", "--no-playlist", "--match-filters", "!is_live"]
        command += ["--use-extractors", ",".join(self.extractor_names), "--format", FORMAT_SELECTOR]
        try:
            with process_limit.acquire_slot():
                return run_process_group([*command, *arguments, "--", url], timeout_sec).strip()
        except subprocess.TimeoutExpired as error:
            raise ApiError(ErrorCode.SOURCE_UNAVAILABLE, f"videoUrl={url} exceeded timeoutSec={timeout_sec}") from error
        except subprocess.CalledProcessError as error:
            check_disk_not_full(error.stderr)
            logger.warning("video_unavailable", reason=error.stderr.strip().rpartition("\n")[2])
            raise ApiError(ErrorCode.SOURCE_UNAVAILABLE, f"videoUrl={url} is private, blocked or missing") from error


def run_process_group(command: Sequence[str], timeout_sec: float) -> str:
    """Return the standard output. Unlike `subprocess.run`, a timeout also kills the command's own children."""
    pipe = subprocess.PIPE
    with subprocess.Popen(command, stdout=pipe, stderr=pipe, errors="replace", process_group=0) as process:
        try:
            stdout, stderr = process.communicate(timeout=timeout_sec)
        except BaseException:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            raise
    if process.returncode != 0:
        raise subprocess.CalledProcessError(process.returncode, command, stdout, stderr)
    return stdout
