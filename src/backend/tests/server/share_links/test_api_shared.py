"""GET /shared/{token} and the routes below it."""

import pytest

from tests.server.support.api import get_error, post_edit
from tests.server.support.database import update_row
from tests.server.support.operations import TRANSPOSE_UP_A_TONE

SCORE_SUFFIXES = ["/revisions/current", "/revisions/1/chunks"]


def share_transcription(client, transcription):
    return f"/shared/{client.post(f'/transcriptions/{transcription.id}/share-link').json['token']}"


@pytest.fixture
def path(client, transcription):
    return share_transcription(client, transcription)


def test_summary_reveals_nothing_about_the_owner(anonymous_client, path):
    expected = {"title": "Etude", "mode": "multi", "isDemo": False, "durationSec": 6, "currentRevisionNumber": 1}

    assert anonymous_client.get(path).json == expected


@pytest.mark.parametrize("suffix", SCORE_SUFFIXES)
def test_visitor_sees_the_same_score_as_the_owner(client, anonymous_client, transcription, path, suffix):
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    assert anonymous_client.get(path + suffix).json == client.get(f"/transcriptions/{transcription.id}{suffix}").json


def test_revisions_from_before_the_link_stay_private(client, anonymous_client, transcription):
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)
    path = share_transcription(client, transcription)

    assert get_error(anonymous_client.get(f"{path}/revisions/1/chunks")) == (404, "NOT_FOUND")


@pytest.mark.parametrize("suffix", ["", *SCORE_SUFFIXES])
def test_demo_opens_only_for_a_signed_in_visitor(anonymous_client, free_client, transcription, path, suffix):
    update_row(transcription, is_demo=True)

    assert get_error(anonymous_client.get(path + suffix)) == (401, "UNAUTHORIZED")
    assert free_client.get(path + suffix).status_code == 200


@pytest.mark.parametrize("suffix", ["", *SCORE_SUFFIXES])
def test_link_of_a_deleted_transcription_is_not_found(client, anonymous_client, transcription, path, suffix):
    client.delete(f"/transcriptions/{transcription.id}")

    assert get_error(anonymous_client.get(path + suffix)) == (404, "NOT_FOUND")


def test_link_has_no_route_that_writes_exports_or_serves_audio(app):
    operations = {
        (method, path.removeprefix("/shared/{token}"))
        for path, path_item in app.spec["paths"].items()
        for method in path_item
        if "{token}" in path
    }

    assert operations == {("get", ""), ("get", "/revisions/current"), ("get", "/revisions/{number}/chunks")}
