"""POST /sources/video-preview"""

import pytest

from dev.fake_videos import UNAVAILABLE_VIDEO_URL, VIDEO_DURATION_SEC, VIDEO_TITLE
from tests.server.support.api import get_error
from tests.server.support.uploads import VIDEO_URL


def post_preview(client, video_url):
    return client.post("/sources/video-preview", json={"videoUrl": video_url})


def test_preview_describes_the_video(client):
    preview = post_preview(client, VIDEO_URL).json

    assert (preview["title"], preview["durationSec"]) == (VIDEO_TITLE, VIDEO_DURATION_SEC)
    assert preview["thumbnailUrl"].startswith("data:image/png")


@pytest.mark.parametrize(("position", "expected_start_sec"), [("1m5s", 65), ("9999", 0)])
def test_preview_starts_at_the_links_position_if_the_video_has_it(client, position, expected_start_sec):
    assert post_preview(client, f"{VIDEO_URL}&t={position}").json["startSec"] == expected_start_sec


def test_private_video_is_unavailable(client):
    assert get_error(post_preview(client, UNAVAILABLE_VIDEO_URL)) == (422, "SOURCE_UNAVAILABLE")


def test_text_without_a_video_link_is_rejected(client):
    assert get_error(post_preview(client, "my favourite song")) == (422, "INVALID_VIDEO_URL")
