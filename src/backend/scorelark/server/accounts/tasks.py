"""Mail about an account."""

from flask import render_template
from flask_mail import Message

from scorelark.server.accounts.passwords import issue_reset_token
from scorelark.server.mail import mail, mail_task
from scorelark.server.settings import get_settings
from scorelark.server.task_queue import suppress_broker_errors


@mail_task
def send_reset_link(email: str) -> None:
    """The worker looks `email` up, so that the API's response does not depend on whether it has an account."""
    if token := issue_reset_token(email):
        reset_url = f"{get_settings().browser_url}reset-password?token={token}"
        body = render_template("mail/password_reset.txt", reset_url=reset_url)
        mail.send(Message("Reset your Scorelark password", [email], body))


@mail_task
def send_notice(email: str, subject: str, template_name: str) -> None:
    body = render_template(f"mail/{template_name}", browser_url=get_settings().browser_url)
    mail.send(Message(subject, [email], body))


def queue_notice(email: str, subject: str, template_name: str) -> None:
    with suppress_broker_errors():
        send_notice.delay(email, subject, template_name)
