"""Settings for `gunicorn --config python:scorelark.server.gunicorn_config`."""

MAX_SOCKET_COUNT = 200
HTTP_THREAD_COUNT = 56

worker_class = "gthread"
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Longer than the idle timeout of common proxies and clients, so that they close a connection first.
keepalive = 75
# An open socket delays shutdown by this long.
graceful_timeout = 5
control_socket_disable = True
