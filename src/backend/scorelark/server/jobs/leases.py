"""Leases, which give one worker at a time the right to write a job's results."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from threading import Event, Thread
from uuid import UUID

import sqlalchemy as sa
import structlog
from flask import current_app
from flask.ctx import AppContext
from sqlalchemy.exc import OperationalError

from scorelark.server.accounts.locking import lock_user
from scorelark.server.database import begin_write, db, get_current_time
from scorelark.server.jobs.models import Job, JobKind
from scorelark.server.settings import get_settings

logger = structlog.get_logger(__name__)

RENEWALS_PER_LEASE = 4


class LeaseLostError(Exception):
    """The job was cancelled, or another worker claimed it after the lease expired."""


@dataclass(frozen=True)
class Lease:
    job_id: UUID
    user_id: UUID
    subject_id: UUID
    attempt_number: int


def compute_lease_expiry() -> datetime:
    return get_current_time() + timedelta(seconds=get_settings().job_lease_sec)


def claim_next_job(kind: JobKind) -> Lease | None:
    """Claim the oldest available job, taking subscribers' jobs before demos."""
    with begin_write():
        job = db.session.scalar(
            sa.select(Job)
            .where(Job.kind == kind, Job.available_at <= get_current_time())
            .order_by(Job.is_low_priority, Job.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return None
        job.attempt_count += 1
        job.available_at = compute_lease_expiry()
        return Lease(job.id, job.user_id, job.subject_id, job.attempt_count)


def renew_lease(lease: Lease) -> None:
    renewed_id = db.session.scalar(
        sa.update(Job)
        .where(Job.id == lease.job_id, Job.attempt_count == lease.attempt_number)
        .values(available_at=compute_lease_expiry())
        .returning(Job.id)
    )
    if renewed_id is None:
        raise LeaseLostError(f"attempt_number={lease.attempt_number} no longer holds job_id={lease.job_id}")


@contextmanager
def begin_leased_write(lease: Lease) -> Iterator[None]:
    """Open a write transaction, or raise `LeaseLostError`."""
    with begin_write():
        lock_user(lease.user_id)
        renew_lease(lease)
        yield


@contextmanager
def run_heartbeat(lease: Lease) -> Iterator[None]:
    """Renew `lease` from a thread, because a stage of a job may run longer than the lease."""
    stop_event = Event()
    thread = Thread(target=renew_periodically, args=(current_app.app_context(), lease, stop_event), daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def renew_periodically(app_context: AppContext, lease: Lease, stop_event: Event) -> None:
    with app_context:
        while not stop_event.wait(get_settings().job_lease_sec / RENEWALS_PER_LEASE):
            try:
                with begin_write():
                    renew_lease(lease)
            except LeaseLostError:
                return
            except OperationalError as error:
                logger.warning("lease_not_renewed", job_id=str(lease.job_id), reason=str(error.orig))
