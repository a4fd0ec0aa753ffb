"""Bodies of the billing routes."""

from datetime import datetime

from pydantic import Field

from scorelark.server.billing.models import Store
from scorelark.server.schemas import ApiModel, ResponseModel


class ReceiptRequest(ApiModel):
    store: Store
    receipt: str = Field(
        pattern=r"^[!-~]+$", max_length=20_000, description="Apple's signed transaction or Google's purchase token."
    )


class EntitlementResponse(ResponseModel):
    active: bool
    product_id: str | None
    expires_at: datetime | None
    checked_at: datetime


class UsageResponse(ResponseModel):
    used_sec: int
    limit_sec: int
    period_start: datetime
    period_end: datetime
