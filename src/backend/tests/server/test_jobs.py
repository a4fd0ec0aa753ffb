"""Claims, leases and recovery."""

import os

import pytest
import sqlalchemy as sa

from dev.stack import wait_until
from scorelark.server import storage
from scorelark.server.database import db, get_current_time, release_connection
from scorelark.server.jobs.leases import LeaseLostError, begin_leased_write, claim_next_job, run_heartbeat
from scorelark.server.jobs.models import Job, JobKind
from scorelark.server.jobs.runner import MAX_ATTEMPT_COUNT
from scorelark.server.maintenance import purge_expired_data
from tests.server.support.api import build_client, post_transcription, run_concurrently, run_queued_tasks
from tests.server.support.database import update_all_rows
from tests.server.support.factories import SourceFactory


def submit_job(user):
    return post_transcription(build_client(user), SourceFactory(user=user).id).json["id"]


def claim_transcription():
    return claim_next_job(JobKind.TRANSCRIPTION)


def expire_leases():
    update_all_rows(Job, available_at=get_current_time())


def get_lease_expiry():
    release_connection()
    return db.session.scalar(sa.select(Job.available_at))


def test_subscribers_job_is_claimed_before_older_demos(user, free_user):
    first_demo_id, second_demo_id, subscriber_job_id = submit_job(free_user), submit_job(free_user), submit_job(user)

    claimed_ids = [str(claim_transcription().subject_id) for _ in range(3)]

    assert claimed_ids == [subscriber_job_id, first_demo_id, second_demo_id]


def test_one_of_several_concurrent_workers_claims_a_job(app, user):
    submit_job(user)

    def claim_in_own_context():
        with app.app_context():
            return claim_transcription()

    assert sum(lease is not None for lease in run_concurrently(claim_in_own_context, 6)) == 1


def test_worker_cannot_write_after_another_has_claimed_its_job(user):
    submit_job(user)
    first_lease = claim_transcription()
    expire_leases()
    claim_transcription()

    with pytest.raises(LeaseLostError), begin_leased_write(first_lease):
        pass


def test_heartbeat_extends_the_lease(user, settings):
    settings.job_lease_sec = 0.1
    submit_job(user)
    lease = claim_transcription()
    first_expiry = get_lease_expiry()

    with run_heartbeat(lease):
        assert wait_until(lambda: get_lease_expiry() > first_expiry)


def test_job_that_kills_every_worker_fails_and_can_be_retried(client, user):
    transcription_id = submit_job(user)
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_transcription()
        expire_leases()

    run_queued_tasks()

    transcription = client.get(f"/transcriptions/{transcription_id}").json
    assert (transcription["status"], transcription["isRetryable"]) == ("failed", True)


def test_purge_removes_only_the_scratch_directories_of_killed_workers(app):
    with storage.open_scratch_directory() as stale_directory, storage.open_scratch_directory() as active_directory:
        os.utime(stale_directory, (0, 0))

        purge_expired_data()

        assert (stale_directory.exists(), active_directory.exists()) == (False, True)
