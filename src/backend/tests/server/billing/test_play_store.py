"""The Google Play adapter, against a loopback mock of Google's token and publisher endpoints."""

import json
from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, request

from dev.fake_receipts import build_fake_receipt
from scorelark.server.billing.play_store import PlayStoreVerifier
from scorelark.server.database import get_current_time
from scorelark.server.errors import ApiError
from tests.server.support.loopback import serve_on_loopback

PURCHASES_PATH = "/androidpublisher/v3/applications/com.scorelark.app/purchases"
PURCHASE_TOKEN = "abcdef.AO-J1Oz_token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)


class MockGoogle(Flask):
    def __init__(self):
        super().__init__(__name__)
        self.lookup_status = 200
        self.acknowledgements = []
        self.purchase = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [{"productId": "scorelark_pro_monthly", "expiryTime": "2099-01-01T00:00:00.000Z"}],
        }
        self.post("/token")(self.issue_token)
        self.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/{PURCHASE_TOKEN}")(self.get_purchase)
        self.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")(self.acknowledge_purchase)

    def issue_token(self):
        public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        jwt.decode(request.form["assertion"], public_key, ["RS256"], audience=request.url)
        return {"access_token": "google-access-token"}

    def get_purchase(self):
        return self.purchase, self.lookup_status if request.authorization.token == "google-access-token" else 401

    def acknowledge_purchase(self, product_id, token):
        self.acknowledgements.append((product_id, token))
        return {}


@pytest.fixture
def google():
    return MockGoogle()


@pytest.fixture
def verifier(google, tmp_path):
    with serve_on_loopback(google) as url:
        private_key = SERVICE_ACCOUNT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
        account = {"client_email": "billing@example.com", "private_key": private_key, "token_uri": f"{url}/token"}
        account_file = tmp_path / "service_account.json"
        account_file.write_text(json.dumps(account))
        yield PlayStoreVerifier("com.scorelark.app", account_file, api_url=url)


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_subscription_lasts_until_its_expiry(verifier, google, state):
    google.purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    assert verifier.verify_receipt(PURCHASE_TOKEN).expires_at == datetime(2099, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize("state", ["PENDING", "ON_HOLD", "EXPIRED"])
def test_unpaid_subscription_has_expired(verifier, google, state):
    google.purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    assert verifier.verify_receipt(PURCHASE_TOKEN).expires_at <= get_current_time()


def test_new_purchase_is_acknowledged(verifier, google):
    google.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_PENDING"

    verifier.verify_receipt(PURCHASE_TOKEN)

    assert google.acknowledgements == [("scorelark_pro_monthly", PURCHASE_TOKEN)]


def test_licence_testers_purchase_is_marked_as_sandbox(verifier, google):
    google.purchase["testPurchase"] = {}

    assert verifier.verify_receipt(PURCHASE_TOKEN).is_sandbox


@pytest.mark.parametrize(
    "receipt", ["unknown", f"x/../{PURCHASE_TOKEN}", f"{PURCHASE_TOKEN}?", build_fake_receipt("1")]
)
def test_unknown_token_is_rejected(verifier, receipt):
    with pytest.raises(ApiError, check=lambda error: error.code == "INVALID_RECEIPT"):
        verifier.verify_receipt(receipt)


def test_store_outage_is_not_reported_as_an_invalid_receipt(verifier, google):
    google.lookup_status = 503

    with pytest.raises(ApiError, check=lambda error: error.code == "SERVICE_UNAVAILABLE"):
        verifier.verify_receipt(PURCHASE_TOKEN)
