"""POST /auth/forgot-password"""

from tests.server.support.api import get_error, run_queued_tasks


def test_reset_link_is_mailed_to_the_account(anonymous_client, user, outbox, settings):
    anonymous_client.post("/auth/forgot-password", json={"email": user.email.upper()})
    run_queued_tasks()

    [message] = outbox
    assert message.recipients == [user.email]
    assert f"{settings.public_url}/app/reset-password?token=" in message.body


def test_unknown_email_gets_the_same_response_and_no_mail(anonymous_client, outbox):
    response = anonymous_client.post("/auth/forgot-password", json={"email": "unknown@example.com"})
    run_queued_tasks()

    assert (response.status_code, outbox) == (204, [])


def test_reset_mails_to_one_address_are_rate_limited(anonymous_client, user):
    responses = [anonymous_client.post("/auth/forgot-password", json={"email": user.email}) for _ in range(6)]

    assert responses[-2].status_code == 204
    assert get_error(responses[-1]) == (429, "RATE_LIMITED")
