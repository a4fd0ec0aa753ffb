"""GET /transcriptions/{id}/audio"""

import pytest

from scorelark.audio.samples import SAMPLE_RATE, get_duration_sec
from tests.server.support.api import get_error, post_transcription
from tests.server.support.audio import contains_tone, decode_content, encode_rising_tones
from tests.server.support.uploads import create_video_source, upload_content


def test_demo_serves_only_the_first_30_seconds_of_the_trimmed_audio(free_client):
    source_id = upload_content(free_client, encode_rising_tones(40), trimStartSec=5).json["id"]
    transcription_id = post_transcription(free_client, source_id).json["id"]

    samples = decode_content(free_client.get(f"/transcriptions/{transcription_id}/audio").data)

    assert get_duration_sec(samples) == pytest.approx(30, abs=0.03)
    assert contains_tone(samples[:SAMPLE_RATE], 250)


def test_range_request_returns_those_bytes(client, transcription):
    path = f"/transcriptions/{transcription.id}/audio"

    response = client.get(path, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.mimetype) == (206, "audio/mpeg")
    assert response.data == client.get(path).data[100:200]


def test_video_has_no_audio_before_its_download(client):
    transcription_id = post_transcription(client, create_video_source(client)).json["id"]

    assert get_error(client.get(f"/transcriptions/{transcription_id}/audio")) == (409, "FILE_NOT_READY")
