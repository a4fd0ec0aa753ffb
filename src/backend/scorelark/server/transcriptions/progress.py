"""Progress reports of a running transcription job."""

from datetime import timedelta

from scorelark.server.database import db, get_current_time
from scorelark.server.jobs.leases import Lease, begin_leased_write
from scorelark.server.transcriptions.eta import extrapolate_finish_time
from scorelark.server.transcriptions.lifecycle import publish_change
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus

REPORT_INTERVAL = timedelta(milliseconds=400)
MIN_REPORTED_FRACTION = 0.01
MAX_UNFINISHED_PROGRESS = 99


class ProgressReporter:
    def __init__(self, lease: Lease) -> None:
        self.lease = lease
        self.started_at = self.next_report_at = get_current_time()

    def report_progress(self, completed_fraction: float) -> None:
        """Raises `LeaseLostError` if the transcription was deleted, which stops the engine."""
        if completed_fraction < MIN_REPORTED_FRACTION or get_current_time() < self.next_report_at:
            return
        with begin_leased_write(self.lease):
            transcription = db.session.get_one(Transcription, self.lease.subject_id)
            if transcription.status is TranscriptionStatus.PROCESSING:
                transcription.progress = min(round(100 * completed_fraction), MAX_UNFINISHED_PROGRESS)
                transcription.estimated_finish_at = extrapolate_finish_time(self.started_at, completed_fraction)
                publish_change(transcription)
        self.next_report_at = get_current_time() + REPORT_INTERVAL
