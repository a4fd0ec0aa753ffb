"""Outgoing mail, which only workers send."""

import smtplib
import ssl

from celery import shared_task
from flask import Flask, current_app
from flask_mail import Connection, Mail

from scorelark.server.settings import Settings

SMTP_TIMEOUT_SEC = 60
FIRST_RETRY_DELAY_SEC = 30


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SEC)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])


mail = VerifiedMail()

# Every SMTP and TLS error is an OSError.
mail_task = shared_task(autoretry_for=(OSError,), retry_backoff=FIRST_RETRY_DELAY_SEC, max_retries=6)


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    mail.init_app(app)
