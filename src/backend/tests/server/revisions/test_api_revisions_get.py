"""GET /transcriptions/{id}/revisions, /revisions/current and /revisions/{number}"""

import pytest

from scorelark.domain.document import serialize_revision
from tests.server.support.api import get_error, post_edit
from tests.server.support.factories import TranscriptionFactory, build_duet_revision
from tests.server.support.operations import TRANSPOSE_UP_A_TONE


def test_current_revision_is_the_document_that_the_cli_writes(client, transcription):
    response = client.get(f"/transcriptions/{transcription.id}/revisions/current")

    assert response.data == serialize_revision(build_duet_revision())


def test_earlier_revision_is_unchanged_by_an_edit(client, transcription):
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    response = client.get(f"/transcriptions/{transcription.id}/revisions/1")

    assert response.data == serialize_revision(build_duet_revision())


def test_history_lists_the_newest_revision_first(client, transcription):
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    history = client.get(f"/transcriptions/{transcription.id}/revisions").json

    summaries = [(item["number"], item["createdBy"], item["keySignature"]) for item in history]
    assert summaries == [(2, "user", "D major"), (1, "ai", "C major")]


@pytest.mark.parametrize("number", [0, 2, 2**70])
def test_unknown_number_is_not_found(client, transcription, number):
    assert get_error(client.get(f"/transcriptions/{transcription.id}/revisions/{number}")) == (404, "NOT_FOUND")


def test_unfinished_transcription_has_no_revision(client, user):
    response = client.get(f"/transcriptions/{TranscriptionFactory(user=user).id}/revisions/current")

    assert get_error(response) == (409, "INVALID_STATE")
