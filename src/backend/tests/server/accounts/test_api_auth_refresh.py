"""POST /auth/refresh"""

import pytest

from scorelark.server.accounts.authentication import REFRESH_TOKEN_LIFETIME
from scorelark.server.accounts.models import AuthSession
from scorelark.server.database import get_current_time
from scorelark.server.maintenance import purge_expired_data
from tests.server.support.api import build_bearer_header, get_error, is_token_accepted, start_session
from tests.server.support.database import update_all_rows
from tests.server.support.factories import PASSWORD


@pytest.fixture
def browser(anonymous_client, user):
    anonymous_client.post("/auth/signin", json={"email": user.email, "password": PASSWORD, "usesCookie": True})
    return anonymous_client


def test_refresh_token_stays_valid_after_a_lost_response(anonymous_client, user):
    headers = build_bearer_header(start_session(user).refresh_token)
    anonymous_client.post("/auth/refresh", headers=headers)

    assert is_token_accepted(anonymous_client.post("/auth/refresh", headers=headers).json["accessToken"])


def test_access_token_cannot_refresh(client):
    assert get_error(client.post("/auth/refresh")) == (401, "UNAUTHORIZED")


def test_cookie_refreshes_repeatedly_with_one_csrf_value(browser):
    headers = {"X-CSRF-Token": browser.get_cookie("scorelark_csrf").value}
    browser.post("/auth/refresh", headers=headers)

    tokens = browser.post("/auth/refresh", headers=headers).json

    assert is_token_accepted(tokens["accessToken"])
    assert tokens["refreshToken"] is None


@pytest.mark.parametrize("headers", [{}, {"X-CSRF-Token": "incorrect"}, {"X-CSRF-Token": "\u00e9"}])
def test_cookie_requires_the_csrf_value(browser, headers):
    assert get_error(browser.post("/auth/refresh", headers=headers)) == (401, "UNAUTHORIZED")


def test_purge_removes_only_the_sessions_that_were_not_refreshed(anonymous_client, user):
    active_tokens, idle_tokens = start_session(user), start_session(user)
    update_all_rows(AuthSession, refreshed_at=get_current_time() - REFRESH_TOKEN_LIFETIME)
    anonymous_client.post("/auth/refresh", headers=build_bearer_header(active_tokens.refresh_token))

    purge_expired_data()

    assert is_token_accepted(active_tokens.access_token)
    assert not is_token_accepted(idle_tokens.access_token)
