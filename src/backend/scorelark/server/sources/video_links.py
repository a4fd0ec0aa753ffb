"""Recognition of pasted video links.

The canonical URL is rebuilt from the video's id, so no other part of the user's text reaches the downloader.
"""

import re
from dataclasses import dataclass

from scorelark.server.errors import ApiError, ErrorCode

LINK_START = r"(?<![\w./@=?#&%-])(?:https?://)?(?:(?:www|m|music)\.)?"
"""Matches anywhere except inside a word or another URL."""
START_TIME_PATTERN = re.compile(r"[?&#](?:t|start)=(?:(\d{1,2})h)?(?:(\d{1,4})m)?(\d{1,5})?", re.ASCII)


@dataclass(frozen=True)
class VideoHost:
    extractor_name: str
    """yt-dlp's name."""
    link_pattern: str
    """Captures the video's id."""
    url_template: str


VIDEO_HOSTS = (
    VideoHost(
        "youtube",
        r"(?:youtu\.be/|youtube(?:-nocookie)?\.com/(?:shorts/|embed/|live/|v/|watch/?\?(?:\S*&)?v=))([\w-]{11})(?![\w-])",
        "https://www.youtube.com/watch?v={}",
    ),
    VideoHost(
        "vimeo",
        r"(?:player\.vimeo\.com/video/|vimeo\.com/(?:channels/[\w-]+/|groups/[\w-]+/videos/)?)(\d+(?:/[\da-f]{10})?)\b",
        "https://vimeo.com/{}",
    ),
    VideoHost(
        "dailymotion",
        r"(?:dai\.ly/|dailymotion\.com/(?:embed/)?video/)([a-z\d]+)",
        "https://www.dailymotion.com/video/{}",
    ),
    VideoHost("tiktok", r"tiktok\.com/(@[\w.]+/video/\d+)", "https://www.tiktok.com/{}"),
    VideoHost("vm.tiktok", r"(?:v[mt]\.tiktok\.com|tiktok\.com/t)/(\w+)", "https://vm.tiktok.com/{}"),
)


@dataclass(frozen=True)
class VideoLink:
    url: str
    start_sec: int


def parse_video_link(text: str) -> VideoLink:
    """Find the link in `text`, where a share sheet may have put a title before it."""
    words = " ".join(text.split())
    for host in VIDEO_HOSTS:
        if match := re.search(LINK_START + host.link_pattern, words, re.ASCII | re.IGNORECASE):
            return VideoLink(host.url_template.format(match[1]), parse_start_sec(words))
    message = f"videoUrl={text!r} is not a link to a YouTube, Vimeo, Dailymotion or TikTok video"
    raise ApiError(ErrorCode.INVALID_VIDEO_URL, message)


def parse_start_sec(text: str) -> int:
    """Read a position such as `?t=90` or `&t=1m30s`."""
    match = START_TIME_PATTERN.search(text)
    if match is None:
        return 0
    hours, minutes, seconds = (int(digits) for digits in match.groups(default="0"))
    return 3600 * hours + 60 * minutes + seconds
