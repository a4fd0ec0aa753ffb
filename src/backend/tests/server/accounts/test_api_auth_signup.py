"""POST /auth/signup"""

import pytest

from tests.server.support.api import build_bearer_header, get_error, run_concurrently

LOGIN = {"email": "ann@example.com", "password": "a long password"}


def test_sign_up_creates_a_free_account_with_a_normalized_email(anonymous_client):
    tokens = anonymous_client.post("/auth/signup", json=LOGIN | {"email": " Ann@Example.com "}).json

    account = anonymous_client.get("/account", headers=build_bearer_header(tokens["accessToken"])).json
    assert (account["email"], account["plan"]) == ("ann@example.com", "free")


def test_sign_up_rejects_a_registered_email_in_another_case(anonymous_client, user):
    response = anonymous_client.post("/auth/signup", json=LOGIN | {"email": user.email.upper()})

    assert get_error(response) == (409, "EMAIL_ALREADY_REGISTERED")


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "ann"), ("email", "ann@example.com\r\nBcc: b@example.com"), ("password", "short"), ("password", 5)],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field, value):
    response = anonymous_client.post("/auth/signup", json=LOGIN | {field: value})

    assert get_error(response) == (422, "INVALID_REQUEST")
    assert response.json["message"].startswith(f"{field}: ")


def test_concurrent_sign_ups_create_one_account(app):
    responses = run_concurrently(lambda: app.test_client().post("/auth/signup", json=LOGIN), 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
