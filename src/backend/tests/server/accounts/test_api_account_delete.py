"""DELETE /account"""

from unittest.mock import Mock

import pytest

from dev.fake_receipts import build_fake_receipt
from scorelark.server import storage
from scorelark.server.maintenance import purge_expired_data
from scorelark.server.transcriptions import tasks
from tests.server.support.api import build_bearer_header, create_ready_export, post_transcription, run_queued_tasks
from tests.server.support.database import count_rows_by_table, list_stored_files
from tests.server.support.factories import PASSWORD, ReadyTranscriptionFactory, SourceFactory


def assert_nothing_remains():
    assert set(count_rows_by_table().values()) == {0}
    assert list(storage.get_path("").glob("*/*")) == []


def test_deletion_removes_every_row_and_file(client, transcription):
    client.post("/billing/receipts", json={"store": "appStore", "receipt": build_fake_receipt("1")})
    client.post(f"/transcriptions/{transcription.id}/share-link")
    create_ready_export(client, transcription)
    post_transcription(client, transcription.source_id)
    assert 0 not in count_rows_by_table().values()

    client.delete("/account")

    assert_nothing_remains()


@pytest.mark.parametrize("stage_name", ["decode_audio", "transcribe_audio", "store_score", "write_stems"])
def test_deletion_during_a_job_leaves_nothing(client, user, monkeypatch, stage_name):
    run_stage = getattr(tasks, stage_name)

    def delete_account_then_run_stage(*args):
        client.delete("/account")
        return run_stage(*args)

    monkeypatch.setattr(tasks, stage_name, delete_account_then_run_stage)
    post_transcription(client, SourceFactory(user=user).id)

    run_queued_tasks()

    assert_nothing_remains()


def test_purge_completes_an_interrupted_deletion(client, transcription, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(storage, "remove_directory", Mock(side_effect=OSError))
        assert client.delete("/account").status_code == 500

    purge_expired_data()

    assert_nothing_remains()


def test_deletion_keeps_the_files_of_other_users(client):
    ReadyTranscriptionFactory()
    other_files = list_stored_files()

    client.delete("/account")

    assert list_stored_files() == other_files


def test_same_email_signs_up_again_with_an_empty_songbook(client, anonymous_client, user, transcription):
    client.delete("/account")

    tokens = anonymous_client.post("/auth/signup", json={"email": user.email, "password": PASSWORD}).json

    songbook = anonymous_client.get("/transcriptions", headers=build_bearer_header(tokens["accessToken"])).json
    assert songbook["items"] == []


def test_deletion_revokes_the_token(client):
    client.delete("/account")

    assert client.get("/account").status_code == 401


def test_deletion_mails_a_notice(client, user, outbox):
    client.delete("/account")
    run_queued_tasks()

    [message] = outbox
    assert (message.recipients, message.subject) == ([user.email], "Your Scorelark account is deleted")
