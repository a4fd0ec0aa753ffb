"""GET /transcriptions"""

import pytest

from scorelark.server.database import get_current_time
from scorelark.server.transcriptions.models import TranscriptionStatus
from tests.server.support.api import get_error
from tests.server.support.factories import TranscriptionFactory

TITLES = ["Für Elise", "Don’t Stop", "100% Funk", "Лунная соната", "夜曲"]


def list_titles(client, **query):
    return [item["title"] for item in client.get("/transcriptions", query_string=query).json["items"]]


def test_songbook_lists_only_the_users_transcriptions_newest_first(client, user):
    TranscriptionFactory(user=user, title="Older")
    TranscriptionFactory(title="Another user's")
    TranscriptionFactory(user=user, title="Newer")

    assert list_titles(client) == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        (" elise  FUR ", ["Für Elise"]),
        ("fu\u0308r", ["Für Elise"]),
        ("don't", ["Don’t Stop"]),
        ("ЛУННАЯ", ["Лунная соната"]),
        ("夜", ["夜曲"]),
        ("%", ["100% Funk"]),
        ("_", []),
    ],
)
def test_search_matches_the_title_as_people_type_it(client, user, search, expected_titles):
    for title in TITLES:
        TranscriptionFactory(user=user, title=title)

    assert list_titles(client, search=search) == expected_titles


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [
        (None, ["failed", "ready", "processing", "queued", "uploading"]),
        ("inProgress", ["processing", "queued", "uploading"]),
        ("failed", ["failed"]),
    ],
)
def test_status_filter_selects_its_statuses(client, user, status, expected_titles):
    for each_status in TranscriptionStatus:
        TranscriptionFactory(user=user, title=each_status.value, status=each_status)

    assert list_titles(client, status=status) == expected_titles


def test_pages_contain_each_item_once_despite_equal_times_and_insertions(client, user):
    transcriptions = TranscriptionFactory.create_batch(4, user=user, created_at=get_current_time())
    first_page = client.get("/transcriptions?limit=2").json
    TranscriptionFactory(user=user)

    last_page = client.get("/transcriptions", query_string={"limit": 2, "cursor": first_page["nextCursor"]}).json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(transcription.id) for transcription in transcriptions)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["cursor=malformed", "limit=0", "limit=101", "status=deleted"])
def test_invalid_query_is_rejected(client, query):
    assert get_error(client.get(f"/transcriptions?{query}")) == (422, "INVALID_REQUEST")
