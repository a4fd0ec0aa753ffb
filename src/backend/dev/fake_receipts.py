"""A stand-in for both stores, which accepts the receipts of the phone app's `FakeBilling`."""

import re
from datetime import timedelta

from scorelark.server.billing.receipts import Subscription
from scorelark.server.database import get_current_time
from scorelark.server.errors import ApiError, ErrorCode

RECEIPT_PATTERN = re.compile(r"fake:(?P<product_id>[^:]+):(?P<purchase_id>.{1,200})")


def build_fake_receipt(purchase_id: str, product_id: str = "scorelark_pro_yearly") -> str:
    return f"fake:{product_id}:{purchase_id}"


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> Subscription:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt does not have the form fake:PRODUCT_ID:PURCHASE_ID")
        period = timedelta(days=365 if match["product_id"].endswith("yearly") else 30)
        return Subscription(
            id=match["purchase_id"],
            product_id=match["product_id"],
            expires_at=get_current_time() + period,
            checked_at=get_current_time(),
        )
