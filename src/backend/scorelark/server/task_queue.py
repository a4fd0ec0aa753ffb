"""The Celery application."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import structlog
from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from scorelark.server.jobs.models import JobKind
from scorelark.server.settings import Settings

logger = structlog.get_logger(__name__)

TRANSCRIPTION_QUEUE = "transcriptions"
EXPORT_QUEUE = "exports"
REDIS_TIMEOUTS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}
TASK_TIMEOUT_SEC = 20 * 60
TASK_KILL_TIMEOUT_SEC = TASK_TIMEOUT_SEC + 60
WARM_UP_TIMEOUT_SEC = 300
PURGE_INTERVAL_SEC = 600

TASK_MODULES = (
    "scorelark.server.accounts.tasks",
    "scorelark.server.exports.mail",
    "scorelark.server.exports.tasks",
    "scorelark.server.maintenance",
)
"""Imported by every worker. Only the transcription worker adds the engine, with `--include`."""


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("scorelark", broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        imports=TASK_MODULES,
        task_default_queue=EXPORT_QUEUE,
        task_routes={JobKind.TRANSCRIPTION.value: {"queue": TRANSCRIPTION_QUEUE}},
        task_soft_time_limit=TASK_TIMEOUT_SEC,
        task_time_limit=TASK_KILL_TIMEOUT_SEC,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A request must not wait for Redis to come back, whereas a worker waits indefinitely.
        task_publish_retry=False,
        broker_transport_options={**REDIS_TIMEOUTS, "max_retries": 0},
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        worker_proc_alive_timeout=WARM_UP_TIMEOUT_SEC,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_hijack_root_logger=False,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            "recover_jobs": build_schedule_entry("recover_jobs", settings.job_recovery_interval_sec),
            "purge_expired_data": build_schedule_entry("purge_expired_data", PURGE_INTERVAL_SEC),
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def build_schedule_entry(function_name: str, interval_sec: float) -> dict[str, Any]:
    task_name = f"scorelark.server.maintenance.{function_name}"
    return {"task": task_name, "schedule": interval_sec, "options": {"expires": 2 * interval_sec}}


@contextmanager
def suppress_broker_errors() -> Iterator[None]:
    """Log a failure to publish a task, where the request has succeeded without it."""
    try:
        yield
    except OperationalError as error:
        logger.warning("task_not_published", reason=str(error))
