"""POST /transcriptions/{id}/retry"""

import pytest

from scorelark.server.errors import ErrorCode
from scorelark.server.jobs.models import Job
from scorelark.server.transcriptions.models import TranscriptionStatus
from tests.server.support.api import get_error, run_concurrently, run_queued_tasks
from tests.server.support.database import count_rows, update_row
from tests.server.support.factories import TranscriptionFactory, UsageChargeFactory


@pytest.fixture
def failed_path(user):
    failure = {"status": TranscriptionStatus.FAILED, "error_code": ErrorCode.INTERNAL_ERROR}
    return f"/transcriptions/{TranscriptionFactory(user=user, **failure).id}"


def test_retry_queues_the_job_and_clears_its_error(client, failed_path):
    transcription = client.post(f"{failed_path}/retry").json

    assert (transcription["status"], transcription["errorCode"]) == ("queued", None)


def test_retried_job_becomes_ready(client, failed_path):
    client.post(f"{failed_path}/retry")
    run_queued_tasks()

    assert client.get(failed_path).json["status"] == "ready"


def test_concurrent_retries_queue_one_job(client, failed_path):
    run_concurrently(lambda: client.post(f"{failed_path}/retry"), 4)

    assert count_rows(Job) == 1


def test_ready_transcription_cannot_be_retried(client, transcription):
    assert get_error(client.post(f"/transcriptions/{transcription.id}/retry")) == (409, "INVALID_STATE")


def test_retry_respects_the_usage_cap(client, user, failed_path):
    UsageChargeFactory(user_id=user.id, duration_sec=7200)

    assert get_error(client.post(f"{failed_path}/retry")) == (403, "USAGE_LIMIT_REACHED")


def test_retry_after_the_subscription_expired_is_a_demo(client, user, failed_path):
    update_row(user, pro_until=None)

    assert client.post(f"{failed_path}/retry").json["isDemo"]
