"""PUT and GET /sources/{id}: the resumable upload protocol."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from scorelark.server.database import get_current_time
from scorelark.server.maintenance import purge_expired_data
from scorelark.server.sources.models import Source
from scorelark.server.sources.service import IDLE_SOURCE_LIFETIME
from scorelark.server.sources.uploads import MAX_CHUNK_BYTES
from tests.server.support.api import get_error, post_transcription, run_concurrently
from tests.server.support.audio import encode_piano_clip
from tests.server.support.database import list_stored_files, update_all_rows
from tests.server.support.uploads import create_upload, put_chunk


@pytest.fixture
def content():
    return encode_piano_clip(6)


@pytest.fixture
def source_id(client, content):
    return create_upload(client, content)


def read_stored_content(source_id):
    return next(path for path in list_stored_files() if path.parent.name == source_id).read_bytes()


def test_upload_resumes_from_the_acknowledged_byte(client, source_id, content):
    put_chunk(client, source_id, content, 0, 1000)

    source = put_chunk(client, source_id, content, client.get(f"/sources/{source_id}").json["receivedBytes"]).json

    assert source["status"] == "ready"
    assert read_stored_content(source_id) == content


@settings(max_examples=15)
@given(chunks=st.lists(st.tuples(st.integers(0, 200), st.integers(1, 200)), max_size=8))
def test_any_sequence_of_chunks_stores_a_prefix_of_the_file(client, content, chunks):
    source_id = create_upload(client, content)

    for start, length in [(0, 1), *chunks]:
        put_chunk(client, source_id, content, start, start + length)

    assert read_stored_content(source_id) == content[: client.get(f"/sources/{source_id}").json["receivedBytes"]]


def test_repeated_last_chunk_gets_the_same_response(client, source_id, content):
    assert put_chunk(client, source_id, content).json == put_chunk(client, source_id, content).json


@pytest.mark.parametrize("script", ["kill -KILL $$", "exit 255"], ids=["SIGKILL", "SIGTERM"])
def test_upload_survives_an_interruption_of_its_validation(client, source_id, content, replace_ffmpeg, script):
    with replace_ffmpeg(script):
        put_chunk(client, source_id, content)

    assert put_chunk(client, source_id, content).json.get("status") == "ready"


def test_concurrent_copies_of_a_chunk_are_harmless(client, source_id, content):
    responses = run_concurrently(lambda: put_chunk(client, source_id, content), 3)

    assert {response.json["status"] for response in responses} == {"ready"}
    assert read_stored_content(source_id) == content


def test_complete_upload_cannot_be_overwritten(client, source_id, content):
    put_chunk(client, source_id, content)

    put_chunk(client, source_id, bytes(len(content)))

    assert read_stored_content(source_id) == content


def test_gap_is_rejected_with_the_acknowledged_byte(client, source_id, content):
    put_chunk(client, source_id, content, 0, 1000)

    response = put_chunk(client, source_id, content, 1001)

    assert get_error(response) == (409, "UPLOAD_GAP")
    assert "receivedBytes=1000" in response.json["message"]


@pytest.mark.parametrize(
    ("content_range", "body_bytes"),
    [
        pytest.param("bytes 0-9/100", 9, id="short body"),
        pytest.param("bytes 0-9/100", 11, id="long body"),
        pytest.param("bytes 0-100/100", 101, id="past the end"),
        pytest.param("bytes 0-9/200", 10, id="another size"),
        pytest.param("bytes 9-0/100", 10, id="reversed"),
        pytest.param("0-9", 10, id="malformed"),
    ],
)
def test_inconsistent_chunk_is_rejected_and_not_acknowledged(client, content_range, body_bytes):
    path = f"/sources/{create_upload(client, bytes(100))}"

    response = client.put(path, data=bytes(body_bytes), headers={"Content-Range": content_range})

    assert get_error(response) == (422, "INVALID_UPLOAD_CHUNK")
    assert client.get(path).json["receivedBytes"] == 0


@pytest.mark.parametrize(("chunk_bytes", "expected_status"), [(MAX_CHUNK_BYTES, 200), (MAX_CHUNK_BYTES + 1, 413)])
def test_chunk_may_have_up_to_8_mb(client, chunk_bytes, expected_status):
    content = bytes(MAX_CHUNK_BYTES + 2)

    assert put_chunk(client, create_upload(client, content), content, 0, chunk_bytes).status_code == expected_status


def test_waiting_transcription_shows_the_upload_progress(client, source_id, content):
    path = f"/transcriptions/{post_transcription(client, source_id).json['id']}"

    put_chunk(client, source_id, content, 0, len(content) // 2 + 1)

    transcription = client.get(path).json
    assert (transcription["status"], transcription["progress"]) == ("uploading", 50)


def test_last_chunk_queues_the_waiting_transcription(client, source_id, content):
    path = f"/transcriptions/{post_transcription(client, source_id).json['id']}"

    put_chunk(client, source_id, content)

    assert client.get(path).json["status"] == "queued"


def test_abandoned_upload_expires_and_fails_its_transcription(client, source_id, content):
    path = f"/transcriptions/{post_transcription(client, source_id).json['id']}"
    put_chunk(client, source_id, content, 0, 1000)
    update_all_rows(Source, updated_at=get_current_time() - IDLE_SOURCE_LIFETIME)

    purge_expired_data()

    assert client.get(path).json["errorCode"] == "UPLOAD_EXPIRED"
    assert list_stored_files() == []


def test_recent_upload_survives_the_purge(client, source_id, content):
    put_chunk(client, source_id, content, 0, 1000)

    purge_expired_data()

    assert put_chunk(client, source_id, content, 1000).json["status"] == "ready"
