"""POST and GET /exports/{id}/preview"""

import pytest

from scorelark.audio.samples import compute_power, get_duration_sec
from scorelark.server.jobs.models import Job
from tests.server.support.api import create_ready_export, get_error, run_queued_tasks
from tests.server.support.audio import decode_content
from tests.server.support.database import count_rows
from tests.server.support.factories import build_duet_revision


def test_preview_is_audio_of_the_whole_midi_export(client, transcription):
    path = create_ready_export(client, transcription)

    client.post(f"{path}/preview")
    run_queued_tasks()

    samples = decode_content(client.get(f"{path}/preview").data)
    assert get_duration_sec(samples) == pytest.approx(build_duet_revision().duration_sec, abs=2)
    assert compute_power(samples) > 1e-3


def test_repeated_request_queues_one_job(client, transcription):
    path = create_ready_export(client, transcription)

    statuses = [client.post(f"{path}/preview").json["previewStatus"] for _ in range(2)]

    assert (statuses, count_rows(Job)) == (["pending", "pending"], 1)


def test_preview_is_not_ready_before_it_is_rendered(client, transcription):
    assert get_error(client.get(f"{create_ready_export(client, transcription)}/preview")) == (409, "FILE_NOT_READY")


def test_only_a_midi_export_has_a_preview(client, transcription):
    path = create_ready_export(client, transcription, format="musicxml")

    assert get_error(client.post(f"{path}/preview")) == (409, "INVALID_STATE")
