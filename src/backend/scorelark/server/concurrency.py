"""Limits on the slow or memory-intensive work that the API's threads do at once."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from scorelark.server.errors import ApiError, ErrorCode

DEFAULT_WAIT_TIMEOUT_SEC = 45


class ConcurrencyLimit:
    def __init__(self, name: str, slot_count: int, wait_timeout_sec: float = DEFAULT_WAIT_TIMEOUT_SEC) -> None:
        self.name = name
        self.semaphore = BoundedSemaphore(slot_count)
        self.wait_timeout_sec = wait_timeout_sec

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        """Wait for a slot. The timeout keeps a backlog from holding threads after its clients have given up."""
        if not self.semaphore.acquire(timeout=self.wait_timeout_sec):
            message = f"no {self.name} slot became free within timeoutSec={self.wait_timeout_sec}"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
        try:
            yield
        finally:
            self.semaphore.release()
