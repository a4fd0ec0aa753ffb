"""POST /auth/signout"""

import pytest

from tests.server.support.api import build_bearer_header, is_token_accepted, start_session
from tests.server.support.factories import PASSWORD


@pytest.mark.parametrize("token_name", ["access_token", "refresh_token"])
def test_sign_out_with_either_token_revokes_both(anonymous_client, user, token_name):
    tokens = start_session(user)

    anonymous_client.post("/auth/signout", headers=build_bearer_header(getattr(tokens, token_name)))

    assert not is_token_accepted(tokens.access_token)
    assert anonymous_client.post("/auth/refresh", headers=build_bearer_header(tokens.refresh_token)).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, user):
    other_tokens = start_session(user)

    client.post("/auth/signout")

    assert is_token_accepted(other_tokens.access_token)


def test_sign_out_removes_the_browser_cookies(anonymous_client, user):
    anonymous_client.post("/auth/signin", json={"email": user.email, "password": PASSWORD, "usesCookie": True})

    anonymous_client.post(
        "/auth/signout", headers={"X-CSRF-Token": anonymous_client.get_cookie("scorelark_csrf").value}
    )

    assert anonymous_client.get_cookie("scorelark_refresh", path="/auth") is None
    assert anonymous_client.get_cookie("scorelark_csrf") is None
