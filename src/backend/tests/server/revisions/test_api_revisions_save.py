"""POST /transcriptions/{id}/revisions"""

import pytest

from tests.server.support.api import get_error, post_edit, run_concurrently
from tests.server.support.operations import TRANSPOSE_UP_A_TONE, build_put_note, get_first_flute_pitch


def get_current_revision(client, transcription):
    return client.get(f"/transcriptions/{transcription.id}/revisions/current").json


def test_save_makes_the_edit_the_next_revision(client, transcription):
    saved_revision = post_edit(client, transcription, build_put_note(pitchMidi=73)).json

    assert (saved_revision["number"], get_first_flute_pitch(saved_revision)) == (2, 73)
    assert get_current_revision(client, transcription) == saved_revision


def test_operations_apply_in_order(client, transcription):
    operations = [TRANSPOSE_UP_A_TONE, build_put_note(pitchMidi=80), TRANSPOSE_UP_A_TONE]

    assert get_first_flute_pitch(post_edit(client, transcription, *operations).json) == 82


def test_stale_save_gets_a_conflict_and_changes_nothing(client, transcription):
    saved_revision = post_edit(client, transcription, TRANSPOSE_UP_A_TONE).json

    assert get_error(post_edit(client, transcription, build_put_note(pitchMidi=80))) == (409, "REVISION_CONFLICT")
    assert get_current_revision(client, transcription) == saved_revision


def test_one_of_several_concurrent_saves_succeeds(client, transcription):
    pitches = [73, 74, 75, 76]

    def save_pitch():
        pitch = pitches.pop()
        return post_edit(client, transcription, build_put_note(pitchMidi=pitch)).status_code, pitch

    results = sorted(run_concurrently(save_pitch, len(pitches)))

    assert [status for status, _ in results] == [201, 409, 409, 409]
    assert get_first_flute_pitch(get_current_revision(client, transcription)) == results[0][1]


def test_repeated_idempotency_key_applies_the_edit_once(client, transcription):
    post_edit(client, transcription, TRANSPOSE_UP_A_TONE, idempotencyKey="key-1")

    revision = post_edit(client, transcription, TRANSPOSE_UP_A_TONE, idempotencyKey="key-1").json

    assert (revision["number"], revision["keySignature"]) == (2, "D major")


def test_concurrent_repetitions_of_a_save_all_get_its_revision(client, transcription):
    responses = run_concurrently(lambda: post_edit(client, transcription, TRANSPOSE_UP_A_TONE, idempotencyKey="k"), 3)

    assert [response.json["number"] for response in responses] == [2, 2, 2]


@pytest.mark.parametrize(
    ("operations", "expected_code"),
    [
        ([], "INVALID_REQUEST"),
        ([{"type": "unknown"}], "INVALID_REQUEST"),
        ([build_put_note(pitchMidi=128)], "INVALID_REQUEST"),
        ([TRANSPOSE_UP_A_TONE, build_put_note(partId="p9")], "INVALID_EDIT"),
        ([{"type": "setSwing", "isSwing": True}] * 51, "INVALID_EDIT"),
    ],
)
def test_invalid_edit_saves_nothing(client, transcription, operations, expected_code):
    assert get_error(post_edit(client, transcription, *operations)) == (422, expected_code)
    assert get_current_revision(client, transcription)["number"] == 1
