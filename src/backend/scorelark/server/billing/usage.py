"""The fair-use cap on a subscriber's audio per calendar month, in UTC."""

from calendar import monthrange
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from scorelark.server.billing.models import UsageCharge
from scorelark.server.billing.schemas import UsageResponse
from scorelark.server.database import db, get_current_time
from scorelark.server.errors import ApiError, ErrorCode

MONTHLY_LIMIT_SEC = 120 * 60


def compute_usage(user_id: UUID) -> UsageResponse:
    period_start = get_current_time().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    _, day_count = monthrange(period_start.year, period_start.month)
    total_sec = sa.select(sa.func.sum(UsageCharge.duration_sec))
    used_sec = db.session.scalar(
        total_sec.where(UsageCharge.user_id == user_id, UsageCharge.created_at >= period_start)
    )
    return UsageResponse(
        used_sec=used_sec or 0,
        limit_sec=MONTHLY_LIMIT_SEC,
        period_start=period_start,
        period_end=period_start + timedelta(days=day_count),
    )


def check_usage_limit(user_id: UUID, duration_sec: int) -> None:
    used_sec = compute_usage(user_id).used_sec
    if used_sec + duration_sec > MONTHLY_LIMIT_SEC:
        message = f"usedSec={used_sec} plus durationSec={duration_sec} exceeds limitSec={MONTHLY_LIMIT_SEC}"
        raise ApiError(ErrorCode.USAGE_LIMIT_REACHED, message)


def charge_usage(user_id: UUID, transcription_id: UUID, duration_sec: int) -> None:
    """Replace the transcription's charge. The caller holds the user's lock, so concurrent jobs cannot pass the cap."""
    refund_usage(transcription_id)
    check_usage_limit(user_id, duration_sec)
    db.session.add(UsageCharge(user_id=user_id, transcription_id=transcription_id, duration_sec=duration_sec))


def refund_usage(transcription_id: UUID) -> None:
    db.session.execute(sa.delete(UsageCharge).where(UsageCharge.transcription_id == transcription_id))
