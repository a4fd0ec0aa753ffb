"""PATCH /transcriptions/{id}"""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.server.support.api import get_error


def patch_title(client, transcription, title):
    return client.patch(f"/transcriptions/{transcription.id}", json={"title": title})


def test_title_is_trimmed_to_one_line(client, transcription):
    assert patch_title(client, transcription, "  Blue\r\n\x00Bossa ").json["title"] == "Blue Bossa"


@pytest.mark.parametrize("title", ["<b>Rock & 'Roll'</b>", "🎸" * 80])
def test_title_stays_text(client, transcription, title):
    patch_title(client, transcription, title)

    assert client.get(f"/transcriptions/{transcription.id}").json["title"] == title


@pytest.mark.parametrize("title", ["", "   ", "x" * 81], ids=["empty", "blank", "long"])
def test_invalid_title_is_rejected(client, transcription, title):
    assert get_error(patch_title(client, transcription, title)) == (422, "INVALID_REQUEST")


@settings(max_examples=25)
@given(suffix=st.text(max_size=20))
def test_any_title_is_found_by_a_search_for_itself(client, transcription, suffix):
    patch_title(client, transcription, f"Song {suffix}")

    assert len(client.get("/transcriptions", query_string={"search": f"Song {suffix}"}).json["items"]) == 1
