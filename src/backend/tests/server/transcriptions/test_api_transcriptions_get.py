"""GET /transcriptions/{id}"""

from datetime import timedelta

import pytest

from scorelark.domain.instruments import Mode
from scorelark.server.jobs.leases import claim_next_job
from scorelark.server.jobs.models import JobKind
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from scorelark.server.transcriptions.progress import ProgressReporter
from tests.server.support.api import post_transcription
from tests.server.support.database import update_all_rows
from tests.server.support.factories import SourceFactory, TranscriptionFactory


@pytest.mark.parametrize(
    ("fields", "expected_eta_sec"),
    [
        ({}, 105),
        ({"is_demo": True}, 30),
        ({"mode": Mode.MULTI, "requested_instruments": ["flute", "cello"]}, 195),
        ({"mode": Mode.MULTI, "requested_instruments": [], "auto_detect": True}, 375),
    ],
)
def test_eta_of_a_queued_job_is_15_s_plus_half_the_audio_per_part(client, user, fields, expected_eta_sec):
    transcription = TranscriptionFactory(user=user, source__duration_sec=180, **fields)

    assert client.get(f"/transcriptions/{transcription.id}").json["etaSec"] == expected_eta_sec


def test_eta_of_a_running_job_is_extrapolated_from_its_progress(client, user):
    transcription_id = post_transcription(client, SourceFactory(user=user).id).json["id"]
    update_all_rows(Transcription, status=TranscriptionStatus.PROCESSING)
    reporter = ProgressReporter(claim_next_job(JobKind.TRANSCRIPTION))
    reporter.started_at -= timedelta(seconds=1000)

    reporter.report_progress(0.25)

    transcription = client.get(f"/transcriptions/{transcription_id}").json
    assert (transcription["progress"], transcription["etaSec"]) == (25, pytest.approx(3000, rel=0.1))


def test_ready_transcription_lists_its_parts_in_score_order(client, transcription):
    parts = client.get(f"/transcriptions/{transcription.id}").json["parts"]

    assert [(part["instrument"], part["hasTab"]) for part in parts] == [("flute", False), ("bass_guitar", True)]
