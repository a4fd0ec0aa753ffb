"""Clients of the in-process API, and an in-process worker."""

from concurrent.futures import ThreadPoolExecutor
from importlib import import_module
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient

from scorelark.server.accounts.sessions import add_session
from scorelark.server.database import begin_write
from scorelark.server.task_queue import EXPORT_QUEUE, TASK_MODULES, TRANSCRIPTION_QUEUE

MODULES_BY_QUEUE = {TRANSCRIPTION_QUEUE: ["scorelark.server.transcriptions.tasks"], EXPORT_QUEUE: TASK_MODULES}


class IsolatedClient(FlaskClient):
    """Gives each request its own application context. Flask would reuse the test's, with its database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def start_session(user):
    with begin_write():
        return add_session(user)


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def build_client(user):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {start_session(user).access_token}"
    return client


def is_token_accepted(access_token):
    return current_app.test_client().get("/account", headers=build_bearer_header(access_token)).status_code == 200


def get_error(response):
    return response.status_code, response.json["code"]


def get_used_sec(client):
    return client.get("/account").json["usage"]["usedSec"]


def post_transcription(client, source_id, **fields):
    body = {"sourceId": source_id, "title": "Etude", "mode": "single", "requestedInstruments": ["piano"]}
    return client.post("/transcriptions", json=body | fields)


def post_edit(client, transcription, *operations, **fields):
    body = {"baseRevisionNumber": 1, "operations": operations}
    return client.post(f"/transcriptions/{transcription.id}/revisions", json=body | fields)


def post_export(client, transcription, **fields):
    return client.post("/exports", json={"transcriptionId": transcription.id, "format": "midi"} | fields)


def create_ready_export(client, transcription, **fields):
    """Return the export's path."""
    export_id = post_export(client, transcription, **fields).json["id"]
    run_queued_tasks()
    return f"/exports/{export_id}"


def run_queued_tasks(queue_names=tuple(MODULES_BY_QUEUE)):
    """Consume the messages in Redis, and run their tasks in this process."""
    celery = current_app.extensions["celery"]
    with celery.connection_for_read() as connection:
        for queue_name in queue_names:
            while message := connection.default_channel.basic_get(queue_name, no_ack=True):
                for module_name in MODULES_BY_QUEUE[queue_name]:
                    import_module(module_name)
                args, kwargs, _ = message.decode()
                celery.tasks[message.headers["task"]](*args, **kwargs)


def run_concurrently(function, thread_count):
    """Call `function` in `thread_count` threads at the same moment, and return the results."""
    barrier = Barrier(thread_count)

    def call_function(_index):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))
