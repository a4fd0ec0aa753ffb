"""POST /exports/{id}/mail"""

from email import message_from_bytes, policy

from tests.server.support.api import create_ready_export, get_error, post_export, run_queued_tasks
from tests.server.support.database import update_row


def test_export_is_mailed_to_its_owner_as_an_attachment(client, user, transcription, settings):
    update_row(transcription, title="Für Elise")
    path = create_ready_export(client, transcription)

    client.post(f"{path}/mail")
    run_queued_tasks()

    [mail_file] = settings.mail_directory.glob(f"*-{user.email}.eml")
    [attachment] = message_from_bytes(mail_file.read_bytes(), policy=policy.default).iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("Für Elise.mid", client.get(f"{path}/file").data)


def test_pending_export_cannot_be_mailed(client, transcription):
    export_id = post_export(client, transcription).json["id"]

    assert get_error(client.post(f"/exports/{export_id}/mail")) == (409, "FILE_NOT_READY")


def test_mail_is_rate_limited(client, transcription):
    path = create_ready_export(client, transcription)

    statuses = [client.post(f"{path}/mail").status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]
