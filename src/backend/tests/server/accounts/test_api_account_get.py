"""GET /account"""

from datetime import timedelta

import jwt
import pytest

from scorelark.server.database import get_current_time
from tests.server.support.api import build_bearer_header, get_error, is_token_accepted, start_session
from tests.server.support.database import update_row


def test_account_reports_the_plan_and_the_monthly_limit(client):
    account = client.get("/account").json

    assert (account["plan"], account["usage"]["usedSec"], account["usage"]["limitSec"]) == ("pro", 0, 7200)


def test_expired_subscription_returns_the_user_to_free(client, user):
    update_row(user, pro_until=get_current_time())

    assert client.get("/account").json["plan"] == "free"


@pytest.mark.parametrize("token", ["", "malformed", "a.b.c", "a=b, c=d"])
def test_malformed_token_is_unauthorized(anonymous_client, token):
    assert get_error(anonymous_client.get("/account", headers=build_bearer_header(token))) == (401, "UNAUTHORIZED")


def test_refresh_token_is_not_an_access_token(user):
    assert not is_token_accepted(start_session(user).refresh_token)


def test_expired_token_is_rejected(app, user, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=-1))

    assert not is_token_accepted(start_session(user).access_token)


def test_token_signed_with_another_key_is_rejected(user):
    claims = jwt.decode(start_session(user).access_token, options={"verify_signature": False})

    assert not is_token_accepted(jwt.encode(claims, jwt.Key.load("another key" * 4, "HS256")))
