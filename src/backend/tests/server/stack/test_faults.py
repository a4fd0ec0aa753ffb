"""Under each fault a job ends ready exactly once, or failed and retryable."""

import sys
from contextlib import contextmanager

import psutil
import pytest
from celery import Celery
from redis import Redis
from requests import HTTPError

from dev.stack import wait_until
from scorelark.server.jobs.models import JobKind
from scorelark.server.task_queue import TRANSCRIPTION_QUEUE
from tests.server.support.audio import encode_piano_clip
from tests.server.support.uploads import VIDEO_URL

MEGABYTE = 1024 * 1024

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="only Linux sets the limits of another process")


def assert_ready_exactly_once(client, path):
    transcription = client.wait_for_stems(path)
    assert (transcription["status"], transcription["parts"][0]["stemStatus"]) == ("ready", "ready")
    assert len(client.get_json(f"{path}/revisions")) == 1
    assert client.get_json("/account")["usage"]["usedSec"] == round(transcription["durationSec"])


def wait_until_started(client, path):
    wait_until(lambda: client.get_json(path)["status"] != "queued")


@contextmanager
def limit_file_size(processes, limit_bytes):
    """Make the kernel fail writes beyond `limit_bytes`, as it does on a full disk."""
    for process in processes:
        process.rlimit(psutil.RLIMIT_FSIZE, (limit_bytes, psutil.RLIM_INFINITY))
    try:
        yield
    finally:
        for process in processes:
            process.rlimit(psutil.RLIMIT_FSIZE, (psutil.RLIM_INFINITY, psutil.RLIM_INFINITY))


def test_job_survives_sigkill_of_the_whole_worker(stack, client, submit_job):
    path = submit_job()
    wait_until_started(client, path)

    stack.kill_processes("transcriptions")
    stack.start_processes("transcriptions")

    assert_ready_exactly_once(client, path)


def test_job_survives_sigkill_of_its_pool_process(stack, client, submit_job):
    path = submit_job()
    wait_until_started(client, path)

    for process in stack.list_child_processes("transcriptions"):
        process.kill()

    assert_ready_exactly_once(client, path)


def test_job_survives_a_flush_of_redis(stack, client, submit_job):
    stack.kill_processes("transcriptions")
    path = submit_job()

    Redis.from_url(stack.layout.redis_url).flushall()
    stack.start_processes("transcriptions")

    assert_ready_exactly_once(client, path)


def test_job_is_accepted_while_redis_is_down(stack, client, submit_job):
    stack.kill_processes("redis")

    path = submit_job()
    assert client.get_json("/health") == {"isQueueAvailable": False}
    stack.start_processes("redis")

    assert_ready_exactly_once(client, path)


def test_duplicate_messages_run_a_job_once(stack, client, submit_job):
    path = submit_job()

    with Celery(broker=stack.layout.redis_url, set_as_current=False) as celery:
        for _ in range(3):
            celery.send_task(JobKind.TRANSCRIPTION.value, queue=TRANSCRIPTION_QUEUE)

    assert_ready_exactly_once(client, path)


def test_upload_resumes_after_sigkill_of_the_api(stack, client):
    content = encode_piano_clip(10)
    source_id = client.post_json("/sources", {"kind": "upload", "sizeBytes": len(content)})["id"]
    client.upload_chunk(source_id, content, 0, 50_000)

    stack.kill_processes("api")
    stack.start_processes("api")

    assert client.get_json(f"/sources/{source_id}")["receivedBytes"] == 50_000
    assert client.upload_chunk(source_id, content, 50_000, len(content))["durationSec"] == pytest.approx(10, abs=0.1)


@requires_linux
def test_upload_resumes_after_the_disk_was_full(stack, client):
    content = encode_piano_clip(10, "wav")
    source_id = client.post_json("/sources", {"kind": "recording", "sizeBytes": len(content)})["id"]
    client.upload_chunk(source_id, content, 0, MEGABYTE)

    with (
        limit_file_size(stack.list_child_processes("api"), MEGABYTE + 1000),
        pytest.raises(HTTPError, match="507.*STORAGE_FULL"),
    ):
        client.upload_chunk(source_id, content, MEGABYTE, len(content))

    assert client.upload_chunk(source_id, content, MEGABYTE, len(content))["durationSec"] == pytest.approx(10)


@requires_linux
def test_job_that_failed_on_a_full_disk_succeeds_on_retry(stack, free_client):
    source_id = free_client.post_json("/sources", {"kind": "videoLink", "videoUrl": VIDEO_URL})["id"]
    with limit_file_size(stack.list_child_processes("transcriptions"), 6 * MEGABYTE):
        path = free_client.create_transcription(source_id, mode="single", requestedInstruments=["trumpet"])
        assert free_client.wait_until_finished(path)["isRetryable"]

    free_client.post_json(f"{path}/retry", {})

    assert free_client.wait_for_stems(path)["status"] == "ready"
