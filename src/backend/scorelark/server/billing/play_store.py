"""Verification of Google Play purchase tokens with the Google Play Developer API."""

import re
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

import jwt
import requests
from pydantic import AwareDatetime, BaseModel, Field, SecretStr

from scorelark.server.billing.receipts import Subscription
from scorelark.server.database import get_current_time
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SEC = 10
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

ENTITLED_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED")
"""A cancelled subscription lasts until its expiry."""


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: SecretStr
    token_uri: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime = Field(default_factory=get_current_time)


class Purchase(ApiModel):
    """Fields of Google's `SubscriptionPurchaseV2`."""

    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None

    @property
    def is_entitled(self) -> bool:
        return self.subscription_state in ENTITLED_STATES

    @property
    def latest_item(self) -> LineItem:
        return max(self.line_items, key=lambda item: item.expiry_time)


@dataclass(frozen=True)
class PlayStoreVerifier:
    package_name: str
    service_account_file: Path | None
    api_url: str = API_URL

    def verify_receipt(self, receipt: str) -> Subscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is not a purchase token")
        try:
            purchase = self.confirm_purchase(receipt)
        except requests.RequestException as error:
            # The error's own message contains the purchase token.
            reason = type(error).__name__ if error.response is None else f"status={error.response.status_code}"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"Google Play request failed with {reason}") from None
        return Subscription(
            id=receipt,
            product_id=purchase.latest_item.product_id,
            expires_at=purchase.latest_item.expiry_time if purchase.is_entitled else get_current_time(),
            checked_at=get_current_time(),
            is_sandbox=purchase.test_purchase is not None,
            previous_id=purchase.linked_purchase_token,
        )

    def confirm_purchase(self, token: str) -> Purchase:
        """Look the purchase up and acknowledge it. Google refunds one that stays unacknowledged for three days."""
        headers = {"Authorization": f"Bearer {self.fetch_access_token()}"}
        base_url = f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases"
        purchase_url = f"{base_url}/subscriptionsv2/tokens/{token}"
        response = requests.get(purchase_url, headers=headers, timeout=REQUEST_TIMEOUT_SEC)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT, f"Google Play rejected receipt with status={response.status_code}"
            )
        response.raise_for_status()
        purchase = Purchase.model_validate(response.json())
        if purchase.is_entitled and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            acknowledge_url = f"{base_url}/subscriptions/{purchase.latest_item.product_id}/tokens/{token}:acknowledge"
            requests.post(acknowledge_url, json={}, headers=headers, timeout=REQUEST_TIMEOUT_SEC).raise_for_status()
        return purchase

    def fetch_access_token(self) -> str:
        if self.service_account_file is None:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "GOOGLE_SERVICE_ACCOUNT_FILE is not set")
        account = ServiceAccount.model_validate_json(self.service_account_file.read_bytes())
        claims = {
            "iss": account.client_email,
            "aud": account.token_uri,
            "scope": OAUTH_SCOPE,
            "iat": get_current_time(),
            "exp": get_current_time() + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, jwt.Key.load(account.private_key.get_secret_value(), "RS256"), "RS256")
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        response = requests.post(account.token_uri, data=form, timeout=REQUEST_TIMEOUT_SEC)
        response.raise_for_status()
        return str(response.json()["access_token"])
