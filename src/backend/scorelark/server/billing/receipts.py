"""The interface to a store's receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Subscription:
    id: str
    """The same for every renewal."""
    product_id: str
    expires_at: datetime
    """In the past if the subscription has lapsed, is on hold or was refunded."""
    checked_at: datetime
    is_sandbox: bool = False
    previous_id: str | None = None
    """The subscription that this one replaces after a change of plan."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Subscription:
        """Raises `ApiError` with `INVALID_RECEIPT`, or with `SERVICE_UNAVAILABLE` if it cannot decide."""
