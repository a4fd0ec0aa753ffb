"""POST, GET and DELETE /transcriptions/{id}/share-link"""

import re

import pytest

from tests.server.support.api import get_error
from tests.server.support.factories import TranscriptionFactory


@pytest.fixture
def path(transcription):
    return f"/transcriptions/{transcription.id}/share-link"


def test_link_opens_the_browser_version_with_a_128_bit_token(client, path, settings):
    assert re.fullmatch(f"{settings.public_url}/app/shared/[0-9a-f]{{32}}", client.post(path).json["url"])


def test_transcription_has_no_link_at_first(client, path):
    assert client.get(path).json == {"shareLink": None}


def test_sharing_again_keeps_the_link(client, path):
    link = client.post(path).json

    assert client.post(path).json == client.get(path).json["shareLink"] == link


def test_revoked_link_stays_invalid_after_sharing_again(client, anonymous_client, path):
    revoked_token = client.post(path).json["token"]

    client.delete(path)
    client.post(path)

    assert get_error(anonymous_client.get(f"/shared/{revoked_token}")) == (404, "NOT_FOUND")


def test_unfinished_transcription_cannot_be_shared(client, user):
    response = client.post(f"/transcriptions/{TranscriptionFactory(user=user).id}/share-link")

    assert get_error(response) == (409, "INVALID_STATE")
