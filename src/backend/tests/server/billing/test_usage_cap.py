"""The cap of 120 minutes a month."""

from datetime import timedelta

import pytest

from scorelark.server.billing.models import UsageCharge
from scorelark.server.database import get_current_time
from tests.server.support.api import get_error, get_used_sec, post_transcription, run_concurrently, run_queued_tasks
from tests.server.support.audio import encode_piano_clip, encode_telephone_silence
from tests.server.support.database import update_all_rows
from tests.server.support.factories import SourceFactory, UsageChargeFactory
from tests.server.support.uploads import create_upload, create_video_source, put_chunk


@pytest.fixture
def source(user):
    """Six seconds of piano."""
    return SourceFactory(user=user)


def test_job_that_exactly_fills_the_cap_is_accepted(client, user, source):
    UsageChargeFactory(user_id=user.id, duration_sec=7194)

    post_transcription(client, source.id)

    assert get_used_sec(client) == 7200


def test_job_over_the_cap_is_refused_and_not_created(client, user, source):
    UsageChargeFactory(user_id=user.id, duration_sec=7195)

    assert get_error(post_transcription(client, source.id)) == (403, "USAGE_LIMIT_REACHED")
    assert client.get("/transcriptions").json["items"] == []


def test_cap_holds_under_concurrent_submissions(client, user):
    long_source = SourceFactory(user=user, duration_sec=600)

    responses = run_concurrently(lambda: post_transcription(client, long_source.id), 16)

    assert sorted(response.status_code for response in responses) == [201] * 12 + [403] * 4


def test_last_month_does_not_count(client, user):
    UsageChargeFactory(user_id=user.id, duration_sec=7200)
    update_all_rows(UsageCharge, created_at=get_current_time().replace(day=1) - timedelta(days=1))

    assert get_used_sec(client) == 0


def test_demo_costs_nothing(free_client, free_user):
    post_transcription(free_client, SourceFactory(user=free_user).id)

    assert get_used_sec(free_client) == 0


def test_failed_job_costs_nothing(client, user):
    post_transcription(client, SourceFactory(user=user, content=encode_telephone_silence(6)).id)

    run_queued_tasks()

    assert get_used_sec(client) == 0


def test_deleting_a_queued_job_refunds_it(client, source):
    client.delete(f"/transcriptions/{post_transcription(client, source.id).json['id']}")

    assert get_used_sec(client) == 0


def test_deleting_a_finished_job_refunds_nothing(client, source):
    transcription_id = post_transcription(client, source.id).json["id"]
    run_queued_tasks()

    client.delete(f"/transcriptions/{transcription_id}")

    assert get_used_sec(client) == 6


def test_upload_is_charged_its_decoded_duration_and_not_the_estimate(client):
    content = encode_piano_clip(6)
    source_id = create_upload(client, content, durationSec=3)
    post_transcription(client, source_id)

    put_chunk(client, source_id, content)

    assert get_used_sec(client) == 6


def test_upload_that_proves_too_long_for_the_cap_fails_its_job(client, user):
    UsageChargeFactory(user_id=user.id, duration_sec=7195)
    content = encode_piano_clip(6)
    source_id = create_upload(client, content)
    transcription_id = post_transcription(client, source_id).json["id"]

    put_chunk(client, source_id, content)

    assert client.get(f"/transcriptions/{transcription_id}").json["errorCode"] == "USAGE_LIMIT_REACHED"


def test_video_that_proves_too_long_for_the_cap_fails_its_job(client, user):
    UsageChargeFactory(user_id=user.id, duration_sec=7195)
    transcription_id = post_transcription(client, create_video_source(client, trimStartSec=230)).json["id"]

    run_queued_tasks()

    assert client.get(f"/transcriptions/{transcription_id}").json["errorCode"] == "USAGE_LIMIT_REACHED"
