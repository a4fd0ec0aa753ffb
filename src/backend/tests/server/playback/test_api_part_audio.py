"""GET /transcriptions/{id}/parts/{id}/stem and /backing-track"""

import pytest

from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.models import Part
from tests.server.support.api import get_error, post_edit
from tests.server.support.audio import contains_tone, decode_content
from tests.server.support.database import update_all_rows
from tests.server.support.factories import STEM_FREQUENCIES_HZ, UNTRANSCRIBED_FREQUENCY_HZ
from tests.server.support.operations import MERGE_BASS_INTO_FLUTE

FREQUENCIES_HZ = STEM_FREQUENCIES_HZ | {"untranscribed": UNTRANSCRIBED_FREQUENCY_HZ}


def get_track(client, transcription, track):
    return client.get(f"/transcriptions/{transcription.id}/parts/{track}")


def list_audible_sounds(response):
    samples = decode_content(response.data)
    return [name for name, frequency_hz in FREQUENCIES_HZ.items() if contains_tone(samples, frequency_hz)]


def test_stem_has_only_its_part(client, transcription):
    assert list_audible_sounds(get_track(client, transcription, "p2/stem")) == ["p2"]


def test_backing_track_has_everything_but_its_part(client, transcription):
    assert list_audible_sounds(get_track(client, transcription, "p1/backing-track")) == ["p2", "untranscribed"]


@pytest.mark.parametrize(("track", "expected_sounds"), [("stem", ["p1", "p2"]), ("backing-track", ["untranscribed"])])
def test_merged_part_stands_for_all_its_source_parts(client, transcription, track, expected_sounds):
    post_edit(client, transcription, MERGE_BASS_INTO_FLUTE)

    assert list_audible_sounds(get_track(client, transcription, f"p1/{track}")) == expected_sounds


def test_stem_survives_a_merge_and_a_restore(client, transcription):
    post_edit(client, transcription, MERGE_BASS_INTO_FLUTE)
    get_track(client, transcription, "p1/stem")

    client.post(f"/transcriptions/{transcription.id}/revisions/1/restore")

    assert list_audible_sounds(get_track(client, transcription, "p1/stem")) == ["p1"]


@pytest.mark.parametrize("track", ["p1/stem", "p1/backing-track"])
def test_track_is_not_ready_while_its_stem_is_pending(client, transcription, track):
    update_all_rows(Part, stem_status=FileStatus.PENDING)

    assert get_error(get_track(client, transcription, track)) == (409, "FILE_NOT_READY")


def test_unknown_part_is_not_found(client, transcription):
    assert get_error(get_track(client, transcription, "p9/stem")) == (404, "NOT_FOUND")
