"""Socket.IO events."""

from contextlib import ExitStack
from http import HTTPStatus

import pytest
import socketio
from redis import Redis
from werkzeug import Client, Response

from dev.stack import DEFAULT_TIMEOUT_SEC, wait_until
from scorelark.server.sockets import CHANNEL, SocketLimitMiddleware


@pytest.fixture
def record_events(stack):
    """A function that connects with a token, and returns the list that receives the socket's events."""

    def connect_socket(token):
        events = []
        socket = socketio.Client(reconnection=False, handle_sigint=False, request_timeout=DEFAULT_TIMEOUT_SEC)
        socket.on("transcription", events.append)
        socket.connect(stack.api_url, auth={"token": token}, transports="polling", wait_timeout=DEFAULT_TIMEOUT_SEC)
        exit_stack.callback(socket.disconnect)
        # The API subscribes in a background thread, after its first connection and after a restart of Redis.
        wait_until(lambda: Redis.from_url(stack.layout.redis_url).pubsub_channels(CHANNEL))
        return events

    with ExitStack() as exit_stack:
        yield connect_socket


def wait_for_own_event(client, events):
    """Cause an event and wait for it. Events arrive in order, so any earlier one has then arrived too."""
    source_id = client.post_json("/sources", {"kind": "upload", "sizeBytes": 1})["id"]
    client.create_transcription(source_id, title="Own")
    wait_until(lambda: any(event["title"] == "Own" for event in events))


def test_owner_receives_each_status_in_order(client, submit_job, record_events):
    events = record_events(client.access_token)

    submit_job()

    wait_until(lambda: {event["status"] for event in events} >= {"queued", "processing", "ready"})
    statuses = [event["status"] for event in sorted(events, key=lambda event: event["updatedAt"])]
    assert list(dict.fromkeys(statuses)) == ["queued", "processing", "ready"]


def test_another_user_receives_nothing(client, free_client, submit_job, record_events):
    other_events = record_events(free_client.access_token)

    client.wait_for_stems(submit_job())

    wait_for_own_event(free_client, other_events)
    assert [event["title"] for event in other_events] == ["Own"]


def test_socket_receives_nothing_after_its_session_signs_out(client, record_events):
    revoked_token = client.post_json("/auth/signin", client.login)["accessToken"]
    revoked_events, active_events = record_events(revoked_token), record_events(client.access_token)

    client.send_request("POST", "/auth/signout", headers={"Authorization": f"Bearer {revoked_token}"})

    wait_for_own_event(client, active_events)
    assert revoked_events == []


@pytest.mark.parametrize("token", [None, "malformed", 5])
def test_connection_requires_an_access_token(record_events, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        record_events(token)


@pytest.mark.parametrize(("path", "expected_status"), [("/socket.io/", 503), ("/health", 200)])
def test_only_sockets_are_refused_while_the_socket_limit_is_reached(path, expected_status):
    def handle_request(environ, start_response):
        is_first_socket = environ["PATH_INFO"] == "/socket.io/first"
        status = http_client.get(path).status_code if is_first_socket else HTTPStatus.OK
        return Response(status=status)(environ, start_response)

    http_client = Client(SocketLimitMiddleware(handle_request, max_socket_count=1))

    assert http_client.get("/socket.io/first").status_code == expected_status
