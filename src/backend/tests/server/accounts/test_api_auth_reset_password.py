"""POST /auth/reset-password"""

import re

import pytest

from scorelark.server.database import get_current_time
from tests.server.support.api import get_error, is_token_accepted, run_queued_tasks, start_session
from tests.server.support.database import update_row

NEW_PASSWORD = "a new password"


@pytest.fixture
def reset_body(anonymous_client, user, outbox):
    anonymous_client.post("/auth/forgot-password", json={"email": user.email})
    run_queued_tasks()
    return {"token": re.search(r"token=(\S+)", outbox[0].body)[1], "newPassword": NEW_PASSWORD}


def test_reset_sets_the_new_password(anonymous_client, user, reset_body):
    anonymous_client.post("/auth/reset-password", json=reset_body)

    response = anonymous_client.post("/auth/signin", json={"email": user.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


def test_reset_replaces_all_sessions_with_a_new_one(anonymous_client, user, reset_body):
    old_tokens = start_session(user)

    new_tokens = anonymous_client.post("/auth/reset-password", json=reset_body).json

    assert not is_token_accepted(old_tokens.access_token)
    assert is_token_accepted(new_tokens["accessToken"])


def test_reset_token_works_once(anonymous_client, reset_body):
    anonymous_client.post("/auth/reset-password", json=reset_body)

    assert get_error(anonymous_client.post("/auth/reset-password", json=reset_body)) == (422, "INVALID_RESET_LINK")


def test_reset_token_expires(anonymous_client, user, reset_body):
    update_row(user, reset_token_expires_at=get_current_time())

    assert get_error(anonymous_client.post("/auth/reset-password", json=reset_body)) == (422, "INVALID_RESET_LINK")
