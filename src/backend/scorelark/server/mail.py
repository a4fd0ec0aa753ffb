"""Outgoing mail, which only workers send."""

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import Flask
from flask_mail import Mail

from scorelark.server.settings import Settings

SMTP_TIMEOUT_SEC = 60
FIRST_RETRY_DELAY_SEC = 30

mail = Mail()

# Flask-Mail has no timeout of its own. Every SMTP error is an OSError.
mail_task = shared_task(
    soft_time_limit=SMTP_TIMEOUT_SEC,
    autoretry_for=(OSError, SoftTimeLimitExceeded),
    retry_backoff=FIRST_RETRY_DELAY_SEC,
    max_retries=6,
)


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
