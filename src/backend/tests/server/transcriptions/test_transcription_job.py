"""The transcription job, with the real engine."""

import errno
from unittest.mock import Mock

import pytest

from dev.fake_videos import UNAVAILABLE_VIDEO_URL
from scorelark.audio.samples import get_duration_sec
from scorelark.server.database import get_current_time
from scorelark.server.jobs.models import Job
from scorelark.server.maintenance import recover_jobs
from scorelark.server.transcriptions import tasks
from tests.server.support.api import post_transcription, run_queued_tasks
from tests.server.support.audio import decode_content, encode_piano_clip, encode_telephone_silence
from tests.server.support.database import list_stored_files, update_all_rows
from tests.server.support.factories import SourceFactory
from tests.server.support.operations import TRANSPOSE_UP_A_TONE
from tests.server.support.uploads import create_video_source, upload_content


def transcribe_source(client, source_id, **fields):
    transcription_id = post_transcription(client, source_id, **fields).json["id"]
    run_queued_tasks()
    return client.get(f"/transcriptions/{transcription_id}").json


def list_stem_statuses(transcription):
    return [part["stemStatus"] for part in transcription["parts"]]


def test_recording_becomes_a_score_with_one_piano_part(client):
    source = upload_content(client, encode_piano_clip(6, "wav"), kind="recording").json

    transcription = transcribe_source(client, source["id"])

    revision = client.get(f"/transcriptions/{transcription['id']}/revisions/current").json
    assert [part["instrument"] for part in revision["parts"]] == ["piano"]
    assert revision["notes"]


def test_demo_covers_only_the_first_30_seconds(free_client, free_user):
    source = SourceFactory(user=free_user, duration_sec=40, content=encode_piano_clip(40))

    path = f"/transcriptions/{transcribe_source(free_client, source.id)['id']}"

    stem = decode_content(free_client.get(f"{path}/parts/p1/stem").data)
    assert free_client.get(f"{path}/revisions/current").json["durationSec"] == pytest.approx(30, abs=0.01)
    assert get_duration_sec(stem) == pytest.approx(30, abs=0.1)


def test_only_the_trimmed_span_of_a_video_is_kept(client):
    source_id = create_video_source(client, trimStartSec=5, trimEndSec=11)

    transcription = transcribe_source(client, source_id, requestedInstruments=["trumpet"])

    [flac_file] = [path for path in list_stored_files() if path.suffix == ".flac"]
    assert transcription["status"] == "ready"
    assert get_duration_sec(decode_content(flac_file.read_bytes())) == pytest.approx(6, abs=0.05)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({"videoUrl": UNAVAILABLE_VIDEO_URL}, "SOURCE_UNAVAILABLE"), ({"trimStartSec": 239}, "AUDIO_TOO_SHORT")],
)
def test_unusable_video_fails_with_the_reason(client, fields, expected_code):
    assert transcribe_source(client, create_video_source(client, **fields))["errorCode"] == expected_code


def test_silence_fails_with_no_music_detected(client, user):
    transcription = transcribe_source(client, SourceFactory(user=user, content=encode_telephone_silence(6)).id)

    assert (transcription["status"], transcription["errorCode"]) == ("failed", "NO_MUSIC_DETECTED")


@pytest.mark.parametrize(
    ("error", "expected_code"), [(ZeroDivisionError(), "INTERNAL_ERROR"), (OSError(errno.ENOSPC, ""), "STORAGE_FULL")]
)
def test_unexpected_error_leaves_a_retryable_failure(client, user, monkeypatch, error, expected_code):
    monkeypatch.setattr(tasks, "transcribe_audio", Mock(side_effect=error))

    transcription = transcribe_source(client, SourceFactory(user=user).id)

    assert (transcription["errorCode"], transcription["isRetryable"]) == (expected_code, True)


def test_failed_separation_leaves_the_score_ready(client, user, monkeypatch):
    monkeypatch.setattr(tasks, "write_stems", Mock(side_effect=MemoryError))

    transcription = transcribe_source(client, SourceFactory(user=user).id)

    assert (transcription["status"], list_stem_statuses(transcription)) == ("ready", ["failed"])


@pytest.fixture
def path_without_stems(client, user, monkeypatch):
    """The path of a transcription whose worker exited when it reached the stems."""
    transcription_id = post_transcription(client, SourceFactory(user=user).id).json["id"]
    with monkeypatch.context() as patch, pytest.raises(SystemExit):
        patch.setattr(tasks, "write_stems", Mock(side_effect=SystemExit))
        run_queued_tasks()
    return f"/transcriptions/{transcription_id}"


def test_transcription_is_ready_before_its_stems(client, path_without_stems):
    transcription = client.get(path_without_stems).json

    assert (transcription["status"], list_stem_statuses(transcription)) == ("ready", ["pending"])


def test_next_attempt_adds_the_stems_and_keeps_the_users_edit(client, path_without_stems):
    client.post(f"{path_without_stems}/revisions", json={"baseRevisionNumber": 1, "operations": [TRANSPOSE_UP_A_TONE]})
    update_all_rows(Job, available_at=get_current_time())

    recover_jobs()
    run_queued_tasks()

    transcription = client.get(path_without_stems).json
    assert (transcription["currentRevisionNumber"], list_stem_statuses(transcription)) == (2, ["ready"])
