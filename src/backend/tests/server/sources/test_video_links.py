"""Recognition of pasted links. Nothing here opens a connection."""

import pytest
from hypothesis import given
from hypothesis import strategies as st
from yt_dlp.extractor import gen_extractor_classes

from scorelark.server.errors import ApiError
from scorelark.server.sources.video_links import VIDEO_HOSTS, parse_video_link
from tests.server.support.uploads import VIDEO_URL

CANONICAL_URL_BY_LINK = {
    "https://youtu.be/aB3_x-9Zq0k?si=Xy12": VIDEO_URL,
    "youtube.com/watch?v=aB3_x-9Zq0k": VIDEO_URL,
    " \u00a0https://www.youtube.com/watch?v=aB3_x-9Zq0k&list=PL123&index=2\n": VIDEO_URL,
    "https://m.youtube.com/watch?feature=share&v=aB3_x-9Zq0k": VIDEO_URL,
    "https://music.youtube.com/watch?v=aB3_x-9Zq0k": VIDEO_URL,
    "Https://YouTube.com/shorts/aB3_x-9Zq0k?feature=share": VIDEO_URL,
    "http://www.youtube-nocookie.com/embed/aB3_x-9Zq0k": VIDEO_URL,
    'Watch "Blue Bossa" on YouTube: https://youtu.be/aB3_x-9Zq0k.': VIDEO_URL,
    "「夜曲」https://youtu.be/aB3_x-9Zq0k": VIDEO_URL,
    "\u200ehttps://youtu.be/aB3_x-9Zq0k": VIDEO_URL,
    "Listen:https://youtu.be/aB3_x-9Zq0k": VIDEO_URL,
    "https://vimeo.com/groups/jazz/videos/76979871": "https://vimeo.com/76979871",
    "https://www.dailymotion.com/embed/video/x8abc12": "https://www.dailymotion.com/video/x8abc12",
    "vimeo.com/76979871?share=copy": "https://vimeo.com/76979871",
    "https://vimeo.com/76979871/0a1b2c3d4e": "https://vimeo.com/76979871/0a1b2c3d4e",
    "https://player.vimeo.com/video/76979871": "https://vimeo.com/76979871",
    "https://dai.ly/x8abc12": "https://www.dailymotion.com/video/x8abc12",
    "https://www.tiktok.com/@a.band/video/7123456789?lang=en": "https://www.tiktok.com/@a.band/video/7123456789",
    "https://vt.tiktok.com/ZSabc123/": "https://vm.tiktok.com/ZSabc123",
}


@pytest.mark.parametrize(("text", "expected_url"), CANONICAL_URL_BY_LINK.items())
def test_pasted_link_becomes_its_canonical_url(text, expected_url):
    assert parse_video_link(text).url == expected_url


@pytest.mark.parametrize(
    "text",
    [
        "",
        "https://www.youtube.com/playlist?list=PL123",
        "https://www.youtube.com/@channel",
        "https://youtu.be/tooShort",
        "https://youtube.com.example.com/watch?v=aB3_x-9Zq0k",
        "https://youtube.com@example.com/watch?v=aB3_x-9Zq0k",
        "https://example.com/youtu.be/aB3_x-9Zq0k",
        "https://example.com/song.mp3",
        "ytsearch:blue bossa",
    ],
)
def test_other_text_is_rejected(text):
    with pytest.raises(ApiError, check=lambda error: error.code == "INVALID_VIDEO_URL"):
        parse_video_link(text)


@given(suffix=st.text())
def test_nothing_after_the_video_id_reaches_the_url(suffix):
    assert parse_video_link(f"youtu.be/aB3_x-9Zq0k?{suffix}").url == VIDEO_URL


@pytest.mark.parametrize(
    ("query", "expected_sec"), [("", 0), ("?t=90", 90), ("?si=a&t=90s", 90), ("#t=2m", 120), ("?t=1h2m3s", 3723)]
)
def test_start_position_is_read(query, expected_sec):
    assert parse_video_link(f"youtu.be/aB3_x-9Zq0k{query}").start_sec == expected_sec


def test_allowed_extractors_match_every_canonical_url():
    allowed_names = {host.extractor_name for host in VIDEO_HOSTS}
    extractors = [extractor for extractor in gen_extractor_classes() if extractor.IE_NAME.lower() in allowed_names]

    for url in CANONICAL_URL_BY_LINK.values():
        assert any(extractor.suitable(url) for extractor in extractors), url
