"""GET /transcriptions/{id}/audio"""

import pytest

from scorelark.audio.samples import SAMPLE_RATE, get_duration_sec
from scorelark.server.transcriptions.models import TranscriptionStatus
from tests.server.support.api import get_error, post_transcription
from tests.server.support.audio import contains_tone, decode_content, encode_rising_tones
from tests.server.support.database import update_row
from tests.server.support.factories import SourceFactory, TranscriptionFactory
from tests.server.support.uploads import create_video_source, upload_content


def test_demo_serves_only_the_first_30_seconds_of_the_trimmed_audio(free_client):
    source_id = upload_content(free_client, encode_rising_tones(40), trimStartSec=5).json["id"]
    transcription_id = post_transcription(free_client, source_id).json["id"]

    samples = decode_content(free_client.get(f"/transcriptions/{transcription_id}/audio").data)

    assert get_duration_sec(samples) == pytest.approx(30, abs=0.03)
    assert contains_tone(samples[:SAMPLE_RATE], 250)


def test_job_that_is_retried_as_a_demo_no_longer_serves_its_full_audio(client, user):
    source = SourceFactory(user=user, duration_sec=40, content=encode_rising_tones(40))
    path = f"/transcriptions/{TranscriptionFactory(user=user, source=source, status=TranscriptionStatus.FAILED).id}"
    client.get(f"{path}/audio")
    update_row(user, pro_until=None)

    client.post(f"{path}/retry")

    assert get_duration_sec(decode_content(client.get(f"{path}/audio").data)) == pytest.approx(30, abs=0.03)


def test_range_request_returns_those_bytes(client, transcription):
    path = f"/transcriptions/{transcription.id}/audio"

    response = client.get(path, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.mimetype) == (206, "audio/mpeg")
    assert response.data == client.get(path).data[100:200]


def test_video_has_no_audio_before_its_download(client):
    transcription_id = post_transcription(client, create_video_source(client)).json["id"]

    assert get_error(client.get(f"/transcriptions/{transcription_id}/audio")) == (409, "FILE_NOT_READY")


def test_full_disk_during_mixing_is_reported_as_such(client, transcription, replace_ffmpeg):
    with replace_ffmpeg("echo 'Error writing trailer: No space left on device' >&2; exit 1"):
        assert get_error(client.get(f"/transcriptions/{transcription.id}/audio")) == (507, "STORAGE_FULL")
