"""These tests run against their own Redis, gunicorn and Celery processes."""

import pytest

from dev.api_client import ApiClient
from dev.stack import PROCESS_NAMES, run_stack
from tests.server.support.audio import encode_piano_clip

FAST_RECOVERY = {"SCORELARK_JOB_LEASE_SEC": "4", "SCORELARK_JOB_RECOVERY_INTERVAL_SEC": "1"}


@pytest.fixture(scope="session")
def session_stack(tmp_path_factory):
    with run_stack(tmp_path_factory.mktemp("stack"), transcription_process_count=2, environment=FAST_RECOVERY) as stack:
        yield stack


@pytest.fixture
def stack(session_stack):
    session_stack.start_processes(*PROCESS_NAMES)
    return session_stack


@pytest.fixture
def client(stack):
    return ApiClient(stack.api_url, is_pro=True)


@pytest.fixture
def submit_job(client, tmp_path):
    """A function that submits ten seconds of piano, and returns the transcription's path."""
    mp3_file = tmp_path / "piano.mp3"
    mp3_file.write_bytes(encode_piano_clip(10))
    source_id = client.upload_mp3(mp3_file)
    return lambda: client.create_transcription(source_id, mode="single", requestedInstruments=["piano"])


@pytest.fixture
def free_client(stack):
    return ApiClient(stack.api_url, is_pro=False)
