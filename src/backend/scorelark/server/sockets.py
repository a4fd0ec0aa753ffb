"""Socket.IO events, which reach only the sessions of the user whom they concern."""

from collections.abc import Iterable
from functools import partial
from http import HTTPStatus
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import sqlalchemy as sa
from flask import Flask, Response, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager, exceptions

from scorelark.server.accounts.authentication import authenticate_access_token
from scorelark.server.accounts.models import AuthSession
from scorelark.server.concurrency import ConcurrencyLimit
from scorelark.server.database import call_after_commit, db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.gunicorn_config import MAX_SOCKET_COUNT
from scorelark.server.schemas import ResponseModel
from scorelark.server.task_queue import REDIS_TIMEOUTS

CHANNEL = "scorelark-events"


class SocketLimitMiddleware:
    """Refuses sockets beyond `max_socket_count`, because each one holds a thread that HTTP requests also need."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self.wsgi_app = wsgi_app
        self.limit = ConcurrencyLimit("socket", max_socket_count, wait_timeout_sec=0)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.wsgi_app(environ, start_response)
        try:
            with self.limit.acquire_slot():
                return self.wsgi_app(environ, start_response)
        except ApiError:
            return Response(status=HTTPStatus.SERVICE_UNAVAILABLE)(environ, start_response)


def init_sockets(app: Flask, redis_url: str) -> None:
    # Any origin may connect, because a socket authenticates with a token and never with a cookie.
    server = SocketIO(app, async_mode="threading", message_queue=redis_url, channel=CHANNEL, cors_allowed_origins="*")
    server.on_event("connect", join_session_room)
    app.wsgi_app = SocketLimitMiddleware(app.wsgi_app, MAX_SOCKET_COUNT)  # type: ignore[method-assign]
    app.extensions["event_emitter"] = RedisManager(redis_url, CHANNEL, write_only=True, redis_options=REDIS_TIMEOUTS)


def join_session_room(auth: object) -> None:
    match auth:
        case {"token": str(token)} if caller := authenticate_access_token(token):
            join_room(str(caller.session_id))
        case _:
            raise exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)


def emit_after_commit(user_id: UUID, event_name: str, payload: ResponseModel) -> None:
    """Emit to the user's current sessions, so that an open socket receives nothing after its session is revoked."""
    session_ids = db.session.scalars(sa.select(AuthSession.id).where(AuthSession.user_id == user_id))
    rooms = [str(session_id) for session_id in session_ids]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        emitter = current_app.extensions["event_emitter"]
        call_after_commit(partial(emitter.emit, event_name, payload.model_dump(mode="json"), room=rooms))
