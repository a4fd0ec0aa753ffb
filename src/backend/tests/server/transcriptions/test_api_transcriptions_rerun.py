"""POST /transcriptions/{id}/rerun"""

import pytest

from tests.server.support.api import get_error
from tests.server.support.factories import ReadyTranscriptionFactory, TranscriptionFactory

DROP_D_TUNING = [64, 59, 55, 50, 45, 38]


def post_rerun(client, transcription, **fields):
    return client.post(f"/transcriptions/{transcription.id}/rerun", json=fields)


def test_rerun_after_an_upgrade_is_full_length_and_leaves_the_demo(client, user):
    demo = ReadyTranscriptionFactory(user=user, is_demo=True)

    post_rerun(client, demo)

    songbook = client.get("/transcriptions").json["items"]
    assert [(item["status"], item["isDemo"]) for item in songbook] == [("queued", False), ("ready", True)]


def test_rerun_keeps_the_source_the_title_and_the_options(client, user):
    original = TranscriptionFactory(user=user, title="Waltz", time_signature="3/4")

    rerun = post_rerun(client, original).json

    expected = {"title": "Waltz", "timeSignature": "3/4", "requestedInstruments": ["piano"]}
    assert rerun.items() >= (expected | {"sourceId": str(original.source_id)}).items()


def test_rerun_takes_a_corrected_instrument_list(client, transcription):
    rerun = post_rerun(client, transcription, requestedInstruments=["oboe", "cello"]).json

    assert (rerun["mode"], rerun["requestedInstruments"]) == ("multi", ["oboe", "cello"])


def test_another_mode_resets_the_instruments(client, transcription):
    rerun = post_rerun(client, transcription, mode="rock").json

    assert (rerun["mode"], rerun["requestedInstruments"], rerun["autoDetect"]) == ("rock", [], True)


@pytest.mark.parametrize(
    ("fields", "expected_tuning", "expected_capo"),
    [
        ({"requestedInstruments": ["bass_guitar"]}, [], 0),
        ({"mode": "arrangement", "requestedInstruments": ["ukulele"]}, [], 0),
        ({"mode": "arrangement", "requestedInstruments": ["acoustic_guitar"]}, DROP_D_TUNING, 2),
        ({"mode": "rock"}, DROP_D_TUNING, 2),
    ],
)
def test_a_guitars_tuning_is_not_passed_to_another_instrument(client, user, fields, expected_tuning, expected_capo):
    original = TranscriptionFactory(user=user, requested_instruments=["acoustic_guitar"], tuning=DROP_D_TUNING, capo=2)

    rerun = post_rerun(client, original, **fields).json

    assert (rerun["tuning"], rerun["capo"]) == (expected_tuning, expected_capo)


def test_rerun_validates_the_new_options(client, transcription):
    assert get_error(post_rerun(client, transcription, mode="arrangement")) == (422, "INVALID_OPTIONS")


def test_rerun_does_not_inherit_the_idempotency_key(client, user):
    original = TranscriptionFactory(user=user, idempotency_key="key-1")

    assert post_rerun(client, original).json["id"] != str(original.id)
