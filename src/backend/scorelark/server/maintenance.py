"""The periodic tasks."""

from celery import shared_task

from scorelark.server import storage
from scorelark.server.accounts.deletion import purge_deleted_accounts
from scorelark.server.accounts.sessions import purge_expired_sessions
from scorelark.server.exports.service import purge_expired_exports
from scorelark.server.jobs.service import notify_workers_of_available_jobs
from scorelark.server.sources.uploads import expire_abandoned_uploads
from scorelark.server.task_queue import TASK_KILL_TIMEOUT_SEC
from scorelark.server.transcriptions.retention import purge_deleted_transcriptions, purge_unused_sources


@shared_task
def recover_jobs() -> None:
    """Re-queue the jobs whose message was lost or whose lease has expired."""
    notify_workers_of_available_jobs()


@shared_task
def purge_expired_data() -> None:
    storage.remove_stale_scratch_directories(max_age_sec=2 * TASK_KILL_TIMEOUT_SEC)
    purge_deleted_accounts()
    purge_deleted_transcriptions()
    purge_unused_sources()
    expire_abandoned_uploads()
    purge_expired_exports()
    purge_expired_sessions()
