"""The yt-dlp adapter, against a loopback video host for which a plugin adds an extractor."""

from dataclasses import replace
from io import BytesIO
from pathlib import Path
from threading import Event

import pytest
from flask import Flask, request, send_file

from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import SAMPLE_RATE, get_duration_sec
from scorelark.server.errors import ApiError
from scorelark.server.sources.video_downloader import VideoMetadata, YtDlpDownloader
from tests.server.support.audio import contains_tone, encode_rising_tones
from tests.server.support.loopback import serve_on_loopback

PLUGIN_DIRECTORY = Path(__file__).parents[1] / "support" / "plugins"
DURATION_SEC = 12


class MockVideoHost(Flask):
    def __init__(self):
        super().__init__(__name__)
        self.requested_paths = []
        self.shutdown_event = Event()
        self.before_request(lambda: self.requested_paths.append(request.path))
        self.get("/videos/<name>")(self.describe_video)
        self.get("/media.<extension>")(self.send_media)

    def describe_video(self, name):
        if name == "unresponsive":
            self.shutdown_event.wait()
        extension = "webm" if name == "webm" else "m4a"
        media = {
            "url": f"{request.host_url}media.{extension}",
            "vcodec": "none",
            "tbr": 9000 if name == "huge" else 128,
        }
        video = {"id": name, "title": "Études", "duration": DURATION_SEC, "is_live": name == "live", "formats": [media]}
        return video | {"thumbnail": f"{request.host_url}cover.jpg"}, 403 if name == "private" else 200

    def send_media(self, extension):
        return send_file(BytesIO(encode_rising_tones(DURATION_SEC, extension)), f"audio/{extension}")


@pytest.fixture
def host():
    host = MockVideoHost()
    with serve_on_loopback(host) as host.url:
        yield host
        host.shutdown_event.set()


@pytest.fixture
def downloader(monkeypatch):
    monkeypatch.setenv("PYTHONPATH", str(PLUGIN_DIRECTORY))
    return YtDlpDownloader(extractor_names=["loopback"], metadata_timeout_sec=300)


def expect_unavailable(match=None):
    return pytest.raises(ApiError, match=match, check=lambda error: error.code == "SOURCE_UNAVAILABLE")


def test_metadata_has_the_title_thumbnail_and_duration(downloader, host):
    expected = VideoMetadata(title="Études", duration=DURATION_SEC, thumbnail=f"{host.url}/cover.jpg")

    assert downloader.fetch_metadata(f"{host.url}/videos/m4a") == expected


@pytest.mark.parametrize("container", ["m4a", "webm"])
def test_download_keeps_only_the_trimmed_span(downloader, host, tmp_path, container):
    flac_file = tmp_path / "audio.flac"

    downloader.download_audio(f"{host.url}/videos/{container}", 7, 11, flac_file)

    samples = decode_audio(flac_file, ["flac"])
    assert get_duration_sec(samples) == pytest.approx(4, abs=0.05)
    assert contains_tone(samples[: SAMPLE_RATE // 2], 270)


@pytest.mark.parametrize("name", ["private", "live"])
def test_private_or_live_video_has_no_metadata(downloader, host, name):
    with expect_unavailable():
        downloader.fetch_metadata(f"{host.url}/videos/{name}")


@pytest.mark.parametrize("name", ["live", "huge"])
def test_live_or_oversized_video_is_not_downloaded(downloader, host, tmp_path, name):
    with expect_unavailable():
        downloader.download_audio(f"{host.url}/videos/{name}", 0, 10, tmp_path / "audio.flac")

    assert host.requested_paths == [f"/videos/{name}"]


def test_unresponsive_host_times_out(downloader, host):
    with expect_unavailable(match="timeoutSec=1"):
        replace(downloader, metadata_timeout_sec=1).fetch_metadata(f"{host.url}/videos/unresponsive")


def test_generic_extractor_is_never_used(host):
    with expect_unavailable():
        YtDlpDownloader().fetch_metadata(f"{host.url}/media.m4a")

    assert host.requested_paths == []
