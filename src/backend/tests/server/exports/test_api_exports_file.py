"""GET /exports/{id}/file"""

from io import BytesIO

import pytest
from mido import MidiFile
from werkzeug.http import parse_options_header

from scorelark.server.database import get_current_time
from scorelark.server.exports.models import Export
from scorelark.server.exports.service import EXPORT_LIFETIME
from scorelark.server.maintenance import purge_expired_data
from tests.server.support.api import create_ready_export, get_error, post_edit, post_export, run_queued_tasks
from tests.server.support.database import list_stored_files, update_all_rows, update_row
from tests.server.support.operations import build_put_note


def download_midi_pitches(client, export_path):
    midi_file = MidiFile(file=BytesIO(client.get(f"{export_path}/file").data))
    return {message.note for message in midi_file if message.type == "note_on"}


@pytest.mark.parametrize(
    ("export_format", "signature"),
    [("pdf", b"%PDF"), ("midi", b"MThd"), ("musicxml", b"<?xml"), ("guitarpro", b"\x18FICHIER GUITAR PRO")],
)
def test_file_has_the_requested_format(client, transcription, export_format, signature):
    path = create_ready_export(client, transcription, format=export_format)

    assert client.get(f"{path}/file").data.startswith(signature)


def test_file_has_only_the_selected_parts(client, transcription):
    assert download_midi_pitches(client, create_ready_export(client, transcription, partIds=["p2"])) == {36, 43}


def test_file_has_the_revision_that_was_current_at_the_request(client, transcription):
    post_edit(client, transcription, build_put_note(pitchMidi=85))
    export_id = post_export(client, transcription).json["id"]
    post_edit(client, transcription, build_put_note(pitchMidi=86), baseRevisionNumber=2)

    run_queued_tasks()

    assert max(download_midi_pitches(client, f"/exports/{export_id}")) == 85


def test_file_is_named_after_the_title(client, transcription):
    update_row(transcription, title="Für Elise; 夜曲")

    response = client.get(f"{create_ready_export(client, transcription)}/file")

    disposition = parse_options_header(response.headers["Content-Disposition"])
    assert disposition == ("attachment", {"filename": "Für Elise; 夜曲.mid"})


def test_pending_export_has_no_file(client, transcription):
    export_id = post_export(client, transcription).json["id"]

    assert get_error(client.get(f"/exports/{export_id}/file")) == (409, "FILE_NOT_READY")


def test_export_of_a_deleted_transcription_is_not_found(client, transcription):
    path = create_ready_export(client, transcription)

    client.delete(f"/transcriptions/{transcription.id}")

    assert get_error(client.get(f"{path}/file")) == (404, "NOT_FOUND")


def test_purge_removes_an_expired_export(client, transcription):
    files_before = list_stored_files()
    path = create_ready_export(client, transcription)
    update_all_rows(Export, created_at=get_current_time() - EXPORT_LIFETIME)

    purge_expired_data()

    assert (client.get(path).status_code, list_stored_files()) == (404, files_before)
