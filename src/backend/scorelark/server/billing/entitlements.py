"""The plan that a user's verified receipts grant."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.exc import IntegrityError

from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.billing.models import Entitlement, Store
from scorelark.server.billing.receipts import Subscription
from scorelark.server.billing.schemas import EntitlementResponse
from scorelark.server.database import db, get_current_time
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.services import get_services
from scorelark.server.settings import get_settings

ALREADY_USED_MESSAGE = "receipt belongs to another account"


def describe_entitlement(user_id: UUID) -> EntitlementResponse:
    query = sa.select(Entitlement).where(Entitlement.user_id == user_id)
    entitlement = db.session.scalar(query.order_by(Entitlement.expires_at.desc()).limit(1))
    if entitlement is None:
        return EntitlementResponse(active=False, product_id=None, expires_at=None, checked_at=get_current_time())
    return EntitlementResponse(
        active=entitlement.expires_at > get_current_time(),
        product_id=entitlement.product_id,
        expires_at=entitlement.expires_at,
        checked_at=entitlement.checked_at,
    )


def redeem_receipt(user_id: UUID, store: Store, receipt: str) -> None:
    subscription = verify_subscription(store, receipt)
    try:
        with begin_user_write(user_id) as user:
            record_subscription(user_id, store, subscription)
            latest_expiry = sa.select(sa.func.max(Entitlement.expires_at)).where(Entitlement.user_id == user_id)
            user.pro_until = db.session.scalar(latest_expiry)
    except IntegrityError as error:
        # Two accounts redeemed the same receipt concurrently.
        raise ApiError(ErrorCode.RECEIPT_ALREADY_USED, ALREADY_USED_MESSAGE) from error


def verify_subscription(store: Store, receipt: str) -> Subscription:
    services, settings = get_services(), get_settings()
    verifier = services.app_store_verifier if store is Store.APP_STORE else services.play_store_verifier
    subscription = verifier.verify_receipt(receipt)
    if subscription.product_id not in settings.product_ids:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"productId={subscription.product_id} is not a Scorelark plan")
    if subscription.is_sandbox and not settings.accepts_sandbox_receipts:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is from the store's sandbox")
    return subscription


def record_subscription(user_id: UUID, store: Store, subscription: Subscription) -> None:
    entitlement = find_entitlement(store, subscription.id)
    for known_entitlement in (entitlement, find_entitlement(store, subscription.previous_id)):
        if known_entitlement and known_entitlement.user_id != user_id:
            raise ApiError(ErrorCode.RECEIPT_ALREADY_USED, ALREADY_USED_MESSAGE)
    # A replayed older receipt must not undo a renewal or a refund.
    if entitlement and entitlement.checked_at > subscription.checked_at:
        return
    entitlement = entitlement or Entitlement(user_id=user_id, store=store, subscription_id=subscription.id)
    entitlement.product_id = subscription.product_id
    entitlement.expires_at = subscription.expires_at
    entitlement.checked_at = subscription.checked_at
    db.session.add(entitlement)


def find_entitlement(store: Store, subscription_id: str | None) -> Entitlement | None:
    return db.session.scalar(sa.select(Entitlement).filter_by(store=store, subscription_id=subscription_id))
