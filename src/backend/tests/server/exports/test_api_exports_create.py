"""POST /exports and GET /exports/{id}"""

from unittest.mock import Mock

from scorelark.server.exports import tasks
from scorelark.server.task_queue import EXPORT_QUEUE
from tests.server.support.api import create_ready_export, get_error, post_export, post_transcription, run_queued_tasks
from tests.server.support.database import update_row
from tests.server.support.factories import TranscriptionFactory


def test_export_does_not_wait_behind_a_transcription(client, transcription):
    post_transcription(client, transcription.source_id)
    export = post_export(client, transcription).json

    run_queued_tasks([EXPORT_QUEUE])

    assert (export["status"], client.get(f"/exports/{export['id']}").json["status"]) == ("pending", "ready")


def test_free_user_cannot_export(client, user, transcription):
    update_row(user, pro_until=None)

    assert get_error(post_export(client, transcription)) == (402, "SUBSCRIPTION_REQUIRED")


def test_subscriber_cannot_export_an_old_demo(client, transcription):
    update_row(transcription, is_demo=True)

    assert get_error(post_export(client, transcription)) == (403, "DEMO_NOT_EXPORTABLE")


def test_unfinished_transcription_cannot_be_exported(client, user):
    assert get_error(post_export(client, TranscriptionFactory(user=user))) == (409, "INVALID_STATE")


def test_unknown_part_is_rejected(client, transcription):
    assert get_error(post_export(client, transcription, partIds=["p1", "p9"])) == (422, "INVALID_OPTIONS")


def test_exporter_error_fails_the_export(client, transcription, monkeypatch):
    monkeypatch.setattr(tasks, "export_revision", Mock(side_effect=ValueError))

    export = client.get(create_ready_export(client, transcription)).json

    assert (export["status"], export["errorCode"]) == ("failed", "INTERNAL_ERROR")
