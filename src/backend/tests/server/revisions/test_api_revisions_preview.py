"""POST /transcriptions/{id}/revisions/preview"""

from unittest.mock import Mock

from scorelark.server.revisions import edits
from tests.server.support.api import post_edit
from tests.server.support.database import count_rows_by_table, list_stored_files
from tests.server.support.factories import build_duet_revision
from tests.server.support.operations import TRANSPOSE_UP_A_TONE, build_put_note, get_first_flute_note


def get_preview(client, transcription, *operations, **fields):
    body = {"baseRevisionNumber": 1, "operations": operations} | fields
    return client.post(f"/transcriptions/{transcription.id}/revisions/preview", json=body).json


def test_note_edit_returns_only_the_changed_note(client, transcription):
    preview = get_preview(client, transcription, build_put_note(pitchMidi=73))

    assert [note["pitchMidi"] for note in preview["changedNotes"]] == [73]
    assert preview["revision"] is None


def test_note_edit_returns_the_chunk_that_a_save_produces(client, transcription):
    preview = get_preview(client, transcription, build_put_note(pitchMidi=73))

    post_edit(client, transcription, build_put_note(pitchMidi=73))

    saved_page = client.get(f"/transcriptions/{transcription.id}/revisions/2/chunks?count=1").json
    assert (preview["changedChunkIndices"], preview["chunks"]) == ([0], saved_page["chunks"])


def test_deleted_note_is_reported_by_id(client, transcription):
    note_id = get_first_flute_note().id

    assert get_preview(client, transcription, {"type": "deleteNote", "id": note_id})["deletedNoteIds"] == [note_id]


def test_typed_chord_is_returned_in_canonical_form(client, transcription):
    preview = get_preview(client, transcription, {"type": "putChord", "id": "c9", "tick": 0, "symbol": "bb7"})

    assert [chord["symbol"] for chord in preview["chords"]] == ["Bb7"]


def test_correction_returns_the_document_that_a_save_produces(client, transcription):
    preview = get_preview(client, transcription, TRANSPOSE_UP_A_TONE)

    assert preview["revision"] | {"number": 2} == post_edit(client, transcription, TRANSPOSE_UP_A_TONE).json


def test_note_past_the_end_returns_the_document_with_its_new_measure(client, transcription):
    end_tick = build_duet_revision().end_tick

    preview = get_preview(client, transcription, build_put_note(id="added", startTick=end_tick))

    assert preview["revision"]["measures"][-1]["startTick"] == end_tick


def test_chunk_range_selects_the_chunks(client, transcription):
    preview = get_preview(client, transcription, TRANSPOSE_UP_A_TONE, chunkRange={"start": 1, "count": 1})

    assert [chunk["index"] for chunk in preview["chunks"]] == [1]


def test_preview_still_works_after_another_device_has_saved(client, transcription):
    expected_preview = get_preview(client, transcription, build_put_note(pitchMidi=73))

    post_edit(client, transcription, TRANSPOSE_UP_A_TONE)

    assert get_preview(client, transcription, build_put_note(pitchMidi=73)) == expected_preview


def test_preview_applies_only_the_operations_that_the_previous_one_lacked(client, transcription, monkeypatch):
    operations = [build_put_note(pitchMidi=pitch) for pitch in (73, 74, 75)]
    get_preview(client, transcription, *operations[:2])
    monkeypatch.setattr(edits, "apply_operations", Mock(wraps=edits.apply_operations))

    get_preview(client, transcription, *operations)

    assert [len(call.args[1]) for call in edits.apply_operations.call_args_list] == [1]


def test_preview_after_an_undo_lacks_the_undone_operation(client, transcription):
    get_preview(client, transcription, build_put_note(id="undone"))

    preview = get_preview(client, transcription, build_put_note(id="added"))

    assert [note["id"] for note in preview["changedNotes"]] == ["added"]


def test_preview_stores_nothing(client, transcription):
    state_before = (count_rows_by_table(), list_stored_files())

    get_preview(client, transcription, TRANSPOSE_UP_A_TONE)

    assert (count_rows_by_table(), list_stored_files()) == state_before
