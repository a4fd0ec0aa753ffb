"""A stand-in for the video hosts. Every link but one is the band clip, repeated for four minutes."""

import subprocess
from base64 import b64encode
from functools import cache
from pathlib import Path

from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.sources.video_downloader import VideoMetadata

CLIP_FILE = Path(__file__).parent / "clips" / "when_the_saints.mp3"
VIDEO_TITLE = "When the Saints Go Marching In"
VIDEO_DURATION_SEC = 240
UNAVAILABLE_VIDEO_URL = "https://www.youtube.com/watch?v=unavailable"
THUMBNAIL_FILTER = "color=0x0B6E6E:480x270[base];showwavespic=480x270:colors=white:scale=sqrt[wave];[base][wave]overlay"


class FakeVideoDownloader:
    def fetch_metadata(self, url: str) -> VideoMetadata:
        check_available(url)
        return VideoMetadata(title=VIDEO_TITLE, duration=VIDEO_DURATION_SEC, thumbnail=render_thumbnail_url())

    def download_audio(self, url: str, start_sec: float, end_sec: float, flac_file: Path) -> None:
        check_available(url)
        trim_filter = f"asetpts=N/SR/TB,atrim=end={VIDEO_DURATION_SEC},atrim={start_sec:f}:{end_sec:f},asetpts=N/SR/TB"
        command = ["ffmpeg", "-nostdin", "-v", "error", "-stream_loop", "-1", "-i", str(CLIP_FILE), "-af", trim_filter]
        subprocess.run([*command, "-sample_fmt", "s16", "-compression_level", "0", str(flac_file)], check=True)


def check_available(url: str) -> None:
    if url == UNAVAILABLE_VIDEO_URL:
        raise ApiError(ErrorCode.SOURCE_UNAVAILABLE, f"videoUrl={url} is private")


@cache
def render_thumbnail_url() -> str:
    """Return the clip's waveform as a data URL."""
    command = ["ffmpeg", "-nostdin", "-v", "error", "-i", str(CLIP_FILE), "-filter_complex", THUMBNAIL_FILTER]
    image = subprocess.check_output([*command, "-frames:v", "1", "-c:v", "png", "-f", "image2pipe", "-"])
    return f"data:image/png;base64,{b64encode(image).decode()}"
