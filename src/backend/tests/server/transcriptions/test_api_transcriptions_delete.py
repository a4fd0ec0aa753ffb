"""DELETE /transcriptions/{id}, and the purge that follows it."""

from datetime import timedelta
from unittest.mock import Mock

import pytest

from scorelark.server.database import get_current_time
from scorelark.server.jobs.leases import LeaseLostError, claim_next_job
from scorelark.server.jobs.models import JobKind
from scorelark.server.maintenance import purge_expired_data
from scorelark.server.sources.models import Source
from scorelark.server.transcriptions import tasks
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from scorelark.server.transcriptions.progress import ProgressReporter
from tests.server.support.api import create_ready_export, post_transcription, run_queued_tasks
from tests.server.support.database import count_rows_by_table, list_stored_files, update_all_rows
from tests.server.support.factories import SourceFactory, TranscriptionFactory


def purge_after(delay):
    for model in (Transcription, Source):
        update_all_rows(model, updated_at=get_current_time() - delay)
    purge_expired_data()


@pytest.mark.parametrize("status", ["uploading", "queued", "processing", "ready", "failed"])
def test_transcription_is_deleted_from_any_state(client, user, status):
    path = f"/transcriptions/{TranscriptionFactory(user=user, status=TranscriptionStatus(status)).id}"

    assert client.delete(path).status_code == 204
    assert client.get(path).status_code == 404


def test_deleted_job_never_starts(client, user, monkeypatch):
    monkeypatch.setattr(tasks, "transcribe_audio", Mock())
    client.delete(f"/transcriptions/{post_transcription(client, SourceFactory(user=user).id).json['id']}")

    run_queued_tasks()

    tasks.transcribe_audio.assert_not_called()


def test_running_job_stops_at_its_next_progress_report(client, user):
    transcription_id = post_transcription(client, SourceFactory(user=user).id).json["id"]
    reporter = ProgressReporter(claim_next_job(JobKind.TRANSCRIPTION))

    client.delete(f"/transcriptions/{transcription_id}")

    with pytest.raises(LeaseLostError):
        reporter.report_progress(0.5)


def test_purge_removes_the_rows_the_files_and_the_source_within_a_day(client, transcription):
    create_ready_export(client, transcription)
    client.delete(f"/transcriptions/{transcription.id}")

    purge_after(timedelta(days=1))

    assert {name for name, row_count in count_rows_by_table().items() if row_count} == {"users", "auth_sessions"}
    assert list_stored_files() == []


def test_purge_keeps_a_source_that_another_transcription_uses(client, transcription):
    rerun_id = client.post(f"/transcriptions/{transcription.id}/rerun", json={}).json["id"]
    client.delete(f"/transcriptions/{transcription.id}")

    purge_after(timedelta(days=30))

    assert client.get(f"/transcriptions/{rerun_id}/audio").status_code == 200


def test_purge_removes_a_source_that_never_got_a_transcription(user):
    SourceFactory(user=user)

    purge_after(timedelta(days=4))

    assert list_stored_files() == []
