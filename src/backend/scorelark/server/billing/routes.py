"""Routes of the caller's subscription."""

from apiflask import APIBlueprint

from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.billing import entitlements
from scorelark.server.billing.schemas import EntitlementResponse, ReceiptRequest
from scorelark.server.rate_limits import limit_expensive_requests

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.post("/receipts")
@blueprint.auth_required(token_auth)
@blueprint.input(ReceiptRequest, arg_name="body")
@blueprint.output(EntitlementResponse)
@limit_expensive_requests
def redeem_receipt(body: ReceiptRequest) -> EntitlementResponse:
    """Verify the receipt of a purchase, a renewal or a restore, and update the plan."""
    entitlements.redeem_receipt(get_user_id(), body.store, body.receipt)
    return entitlements.describe_entitlement(get_user_id())
