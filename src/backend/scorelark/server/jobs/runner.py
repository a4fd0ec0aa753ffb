"""Execution of one job, from its claim to its end."""

import time
from collections.abc import Callable
from uuid import UUID

import sqlalchemy as sa
import structlog
from structlog.contextvars import bound_contextvars

from scorelark.server.database import db
from scorelark.server.errors import ErrorCode, convert_to_api_error
from scorelark.server.jobs.leases import Lease, LeaseLostError, begin_leased_write, claim_next_job, run_heartbeat
from scorelark.server.jobs.models import Job, JobKind

logger = structlog.get_logger(__name__)

MAX_ATTEMPT_COUNT = 3
"""An attempt is repeated only if its worker died, so this stops a job that kills every worker."""

JobFunction = Callable[[Lease], None]
FailureRecorder = Callable[[UUID, ErrorCode], None]
"""Marks the job's subject as failed, inside the transaction that ends the job."""


def run_next_job(kind: JobKind, job_function: JobFunction, record_failure: FailureRecorder) -> None:
    lease = claim_next_job(kind)
    if lease is None:
        return
    start_time = time.perf_counter()
    with bound_contextvars(kind=kind.value, subject_id=str(lease.subject_id), attempt_number=lease.attempt_number):
        try:
            outcome = run_job(lease, job_function, record_failure)
        except LeaseLostError:
            outcome = "CANCELLED"
        logger.info("job_ended", outcome=outcome, duration_sec=round(time.perf_counter() - start_time, 1))


def run_job(lease: Lease, job_function: JobFunction, record_failure: FailureRecorder) -> str:
    """Return the outcome to log, or raise `LeaseLostError`."""
    try:
        if lease.attempt_number > MAX_ATTEMPT_COUNT:
            raise RuntimeError(f"attempt_number={lease.attempt_number} exceeds limit={MAX_ATTEMPT_COUNT}")
        with run_heartbeat(lease):
            job_function(lease)
    except Exception as error:  # noqa: BLE001
        # If the error comes from a cancellation, such as a deleted file, this raises before anything is logged.
        with begin_leased_write(lease):
            error_code = convert_to_api_error(error).code
            record_failure(lease.subject_id, error_code)
            delete_job(lease)
        return error_code.value
    with begin_leased_write(lease):
        delete_job(lease)
    return "SUCCEEDED"


def delete_job(lease: Lease) -> None:
    db.session.execute(sa.delete(Job).where(Job.id == lease.job_id))
