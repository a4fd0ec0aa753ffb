"""POST /sources"""

import pytest

from tests.server.support.api import get_error
from tests.server.support.uploads import VIDEO_URL

VIDEO = {"kind": "videoLink", "videoUrl": VIDEO_URL}


@pytest.mark.parametrize(("kind", "size_bytes"), [("upload", 52_428_800), ("recording", 52_920_078)])
def test_largest_mp3_and_a_ten_minute_recording_are_accepted(client, kind, size_bytes):
    source = client.post("/sources", json={"kind": kind, "sizeBytes": size_bytes}).json

    assert (source["status"], source["receivedBytes"]) == ("uploading", 0)


def test_oversized_mp3_is_rejected_with_its_size(client):
    response = client.post("/sources", json={"kind": "upload", "sizeBytes": 62_914_560})

    assert response.status_code == 413
    assert response.json == {"code": "FILE_TOO_LARGE", "message": "sizeBytes=62914560 exceeds limit=52428800"}


def test_video_link_is_stored_in_canonical_form_with_its_span(client):
    body = VIDEO | {"videoUrl": " youtu.be/aB3_x-9Zq0k?si=abc ", "trimStartSec": 60, "trimEndSec": 180}

    source = client.post("/sources", json=body).json

    assert (source["videoUrl"], source["durationSec"]) == (VIDEO_URL, 120)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"kind": "upload"}, "INVALID_REQUEST"),
        ({"kind": "upload", "sizeBytes": 0}, "INVALID_REQUEST"),
        ({"kind": "videoLink"}, "INVALID_VIDEO_URL"),
        (VIDEO | {"trimStartSec": 10, "trimEndSec": 12}, "AUDIO_TOO_SHORT"),
        (VIDEO | {"trimStartSec": 60, "trimEndSec": 10}, "AUDIO_TOO_SHORT"),
        (VIDEO | {"trimEndSec": 601}, "AUDIO_TOO_LONG"),
    ],
)
def test_invalid_source_is_rejected(client, body, expected_code):
    assert get_error(client.post("/sources", json=body)) == (422, expected_code)
