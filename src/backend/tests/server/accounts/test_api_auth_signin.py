"""POST /auth/signin"""

import json

import pytest

from tests.server.support.api import get_error, is_token_accepted
from tests.server.support.factories import PASSWORD


@pytest.fixture
def login(user):
    return {"email": user.email, "password": PASSWORD}


def test_sign_in_ignores_case_and_spaces_in_the_email(anonymous_client, login):
    response = anonymous_client.post("/auth/signin", json=login | {"email": f" {login['email'].upper()} "})

    assert is_token_accepted(response.json["accessToken"])


def test_sign_in_accepts_either_encoding_of_an_accented_password(anonymous_client):
    anonymous_client.post("/auth/signup", json={"email": "a@example.com", "password": "pr\u00e9lude in C"})

    response = anonymous_client.post("/auth/signin", json={"email": "a@example.com", "password": "pre\u0301lude in C"})

    assert response.status_code == 200


@pytest.mark.parametrize("change", [{"password": "incorrect"}, {"email": "unknown@example.com"}])
def test_sign_in_rejects_incorrect_credentials(anonymous_client, login, change):
    assert get_error(anonymous_client.post("/auth/signin", json=login | change)) == (401, "INVALID_CREDENTIALS")


def test_repeated_failures_are_rate_limited(anonymous_client, login):
    for _ in range(15):
        anonymous_client.post("/auth/signin", json=login | {"password": "incorrect"})

    assert get_error(anonymous_client.post("/auth/signin", json=login)) == (429, "RATE_LIMITED")


def test_repeated_successes_are_not_rate_limited(anonymous_client, login):
    assert {anonymous_client.post("/auth/signin", json=login).status_code for _ in range(20)} == {200}


def test_browser_receives_its_refresh_token_only_as_an_http_only_cookie(anonymous_client, login):
    response = anonymous_client.post("/auth/signin", json=login | {"usesCookie": True})

    assert response.json["refreshToken"] is None
    assert anonymous_client.get_cookie("scorelark_refresh", path="/auth").http_only


def test_form_submission_sets_no_cookie(anonymous_client, login):
    body = json.dumps(login | {"usesCookie": True})

    response = anonymous_client.post("/auth/signin", data=body, content_type="text/plain")

    assert "Set-Cookie" not in response.headers
