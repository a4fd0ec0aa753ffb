"""POST /billing/receipts"""

from dataclasses import replace
from datetime import timedelta

import pytest

from dev.fake_receipts import FakeReceiptVerifier, build_fake_receipt
from scorelark.server.database import get_current_time
from scorelark.server.services import get_services
from tests.server.support.api import build_client, get_error, run_concurrently
from tests.server.support.factories import UserFactory

RECEIPT = build_fake_receipt("purchase-1")


def post_receipt(client, receipt=RECEIPT):
    return client.post("/billing/receipts", json={"store": "appStore", "receipt": receipt})


@pytest.fixture
def set_store_answer(app, monkeypatch):
    def set_answer(**changes):
        subscription = replace(FakeReceiptVerifier().verify_receipt(RECEIPT), **changes)
        monkeypatch.setattr(get_services().app_store_verifier, "verify_receipt", lambda _receipt: subscription)

    return set_answer


def test_valid_receipt_makes_the_user_pro(free_client):
    entitlement = post_receipt(free_client).json

    account = free_client.get("/account").json
    assert entitlement["active"]
    assert (account["plan"], account["proUntil"]) == ("pro", entitlement["expiresAt"])


def test_receipt_can_be_restored_to_the_same_account(free_client):
    post_receipt(free_client)

    assert post_receipt(free_client).json["active"]


def test_receipt_serves_one_account(client, free_client):
    post_receipt(client)

    assert get_error(post_receipt(free_client)) == (409, "RECEIPT_ALREADY_USED")


def test_receipt_serves_one_of_several_concurrent_accounts(app):
    clients = [build_client(user) for user in UserFactory.create_batch(4, pro_until=None)]

    responses = run_concurrently(lambda: post_receipt(clients.pop()), len(clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_changed_plan_stays_with_its_account(client, free_client, set_store_answer):
    post_receipt(client)
    set_store_answer(id="purchase-2", previous_id="purchase-1")

    assert get_error(post_receipt(free_client)) == (409, "RECEIPT_ALREADY_USED")


@pytest.mark.parametrize("receipt", ["malformed", build_fake_receipt("purchase-1", product_id="another_product")])
def test_invalid_receipt_is_rejected(free_client, receipt):
    assert get_error(post_receipt(free_client, receipt)) == (422, "INVALID_RECEIPT")


def test_sandbox_receipt_is_rejected_by_default(free_client, set_store_answer):
    set_store_answer(is_sandbox=True)

    assert get_error(post_receipt(free_client)) == (422, "INVALID_RECEIPT")


def test_older_receipt_does_not_undo_a_refund(free_client, set_store_answer):
    set_store_answer(expires_at=get_current_time())
    post_receipt(free_client)
    set_store_answer(checked_at=get_current_time() - timedelta(days=1))

    assert not post_receipt(free_client).json["active"]
