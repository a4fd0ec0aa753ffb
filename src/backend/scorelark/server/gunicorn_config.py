"""Settings for `gunicorn --config python:scorelark.server.gunicorn_config`."""

import gc

MAX_SOCKET_COUNT = 100
"""Each socket takes four threads and 0.25 MB. The clients beyond this count poll."""
HTTP_THREAD_COUNT = 56

worker_class = "gthread"
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Longer than the idle timeout of common proxies and clients, so that they close a connection first.
keepalive = 75
# An open socket delays shutdown by this long.
graceful_timeout = 5
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exempt the imported modules from the garbage collections that work on a large score triggers."""
    gc.freeze()
