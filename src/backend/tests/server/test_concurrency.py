"""`ConcurrencyLimit`"""

import pytest

from scorelark.server.concurrency import ConcurrencyLimit
from scorelark.server.errors import ApiError


@pytest.fixture
def limit():
    return ConcurrencyLimit("mixing", slot_count=1, wait_timeout_sec=0)


def test_wait_for_an_occupied_slot_times_out(limit):
    with limit.acquire_slot(), pytest.raises(ApiError, match="no mixing slot"), limit.acquire_slot():
        pass


def test_slot_is_released_after_an_error(limit):
    with pytest.raises(ValueError, match="failed"), limit.acquire_slot():
        raise ValueError("failed")

    assert limit.semaphore.acquire(blocking=False)
