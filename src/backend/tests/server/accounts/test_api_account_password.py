"""PUT /account/password"""

from tests.server.support.api import get_error, is_token_accepted, run_queued_tasks
from tests.server.support.factories import PASSWORD

BODY = {"currentPassword": PASSWORD, "newPassword": "a new password"}


def test_old_password_stops_working(client, user):
    client.put("/account/password", json=BODY)

    assert client.post("/auth/signin", json={"email": user.email, "password": PASSWORD}).status_code == 401


def test_change_replaces_all_sessions_with_a_new_one(client):
    new_tokens = client.put("/account/password", json=BODY).json

    assert client.get("/account").status_code == 401
    assert is_token_accepted(new_tokens["accessToken"])


def test_change_requires_the_current_password(client):
    response = client.put("/account/password", json=BODY | {"currentPassword": "incorrect"})

    assert get_error(response) == (403, "INCORRECT_PASSWORD")


def test_change_mails_a_notice(client, user, outbox):
    client.put("/account/password", json=BODY)
    run_queued_tasks()

    [message] = outbox
    assert (message.recipients, message.subject) == ([user.email], "Your Scorelark password was changed")
