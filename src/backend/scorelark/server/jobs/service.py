"""Creation and cancellation of jobs."""

from uuid import UUID

import celery
import sqlalchemy as sa

from scorelark.server.database import call_after_commit, db, get_current_time
from scorelark.server.jobs.models import Job, JobKind
from scorelark.server.task_queue import suppress_broker_errors
from scorelark.server.transcriptions.models import Transcription

MESSAGE_LIFETIME_SEC = 60
MAX_RECOVERY_MESSAGE_COUNT = 32


def add_job(kind: JobKind, subject_id: UUID, transcription: Transcription) -> None:
    job = Job(
        kind=kind,
        subject_id=subject_id,
        user_id=transcription.user_id,
        transcription_id=transcription.id,
        is_low_priority=transcription.is_demo,
    )
    db.session.add(job)
    call_after_commit(lambda: notify_worker(kind))


def cancel_jobs(transcription: Transcription) -> None:
    db.session.execute(sa.delete(Job).where(Job.transcription_id == transcription.id))


def notify_worker(kind: JobKind) -> None:
    # Recovery keeps sending messages while a job waits. They expire so that a backlog does not accumulate them.
    with suppress_broker_errors():
        celery.current_app.send_task(kind.value, expires=MESSAGE_LIFETIME_SEC)


def notify_workers_of_available_jobs() -> None:
    query = sa.select(Job.kind, sa.func.count()).where(Job.available_at <= get_current_time()).group_by(Job.kind)
    for kind, job_count in db.session.execute(query).all():
        for _ in range(min(job_count, MAX_RECOVERY_MESSAGE_COUNT)):
            notify_worker(kind)
