"""POST /transcriptions"""

import pytest

from tests.server.support.api import get_error, post_transcription, run_concurrently
from tests.server.support.factories import SourceFactory


@pytest.fixture
def source_id(user):
    return SourceFactory(user=user, duration_sec=180).id


def test_subscribers_job_is_queued_at_full_length(client, source_id):
    transcription = post_transcription(client, source_id).json

    assert (transcription["status"], transcription["isDemo"], transcription["durationSec"]) == ("queued", False, 180)


def test_free_users_job_is_a_30_second_demo(free_client, free_user):
    transcription = post_transcription(free_client, SourceFactory(user=free_user, duration_sec=180).id).json

    assert (transcription["isDemo"], transcription["durationSec"]) == (True, 30)


def test_options_are_stored(client, source_id):
    options = {"difficulty": "easy", "tempoBpm": 96, "timeSignature": "6/8", "tuning": [62, 57, 55, 50], "capo": 2}

    transcription_id = post_transcription(client, source_id, **options).json["id"]

    assert client.get(f"/transcriptions/{transcription_id}").json.items() >= options.items()


@pytest.mark.parametrize(
    "fields",
    [
        {"mode": "single", "requestedInstruments": []},
        {"mode": "single", "requestedInstruments": ["piano", "flute"]},
        {"mode": "arrangement", "requestedInstruments": []},
        {"mode": "rock", "requestedInstruments": ["flute"]},
        {"mode": "multi", "requestedInstruments": [], "autoDetect": False},
        {"requestedInstruments": ["kazoo"]},
        {"tempoBpm": 1000},
        {"capo": 2**70},
    ],
)
def test_options_that_break_a_rule_are_rejected(client, source_id, fields):
    assert get_error(post_transcription(client, source_id, **fields)) == (422, "INVALID_OPTIONS")


def test_repeated_idempotency_key_creates_one_job(client, source_id):
    responses = run_concurrently(lambda: post_transcription(client, source_id, idempotencyKey="key-1"), 4)

    [transcription] = client.get("/transcriptions").json["items"]
    assert {response.json["id"] for response in responses} == {transcription["id"]}


def test_requests_without_a_key_create_separate_jobs(client, source_id):
    assert post_transcription(client, source_id).json["id"] != post_transcription(client, source_id).json["id"]


def test_job_creation_counts_against_a_rate_limit(client, source_id):
    assert post_transcription(client, source_id).headers["X-RateLimit-Remaining"] == "299"
