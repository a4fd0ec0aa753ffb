"""POST /transcriptions/{id}/revisions/{number}/restore"""

from tests.server.support.api import post_edit
from tests.server.support.operations import TRANSPOSE_UP_A_TONE


def test_restore_copies_the_earlier_revision_to_the_next_number(client, transcription):
    path = f"/transcriptions/{transcription.id}/revisions"
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    client.post(f"{path}/1/restore")

    assert client.get(f"{path}/current").json == client.get(f"{path}/1").json | {"number": 3}


def test_history_keeps_every_revision_and_names_the_restored_one(client, transcription):
    path = f"/transcriptions/{transcription.id}/revisions"
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    client.post(f"{path}/1/restore")

    assert [item["restoredFromNumber"] for item in client.get(path).json] == [1, None, None]
