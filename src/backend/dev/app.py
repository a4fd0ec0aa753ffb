"""The application with stand-ins for the stores, the video hosts and the mail server."""

import time
from urllib.parse import quote

from apiflask import APIFlask
from flask import Flask
from flask_cors import CORS
from flask_mail import Message, email_dispatched

from dev.fake_receipts import FakeReceiptVerifier
from dev.fake_videos import FakeVideoDownloader
from dev.settings import DevSettings
from scorelark.server.app import create_app
from scorelark.server.mail import mail
from scorelark.server.services import Services

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"
PREFLIGHT_MAX_AGE_SEC = 3600


def create_dev_app(settings: DevSettings) -> APIFlask:
    services = Services(FakeReceiptVerifier(), FakeReceiptVerifier(), FakeVideoDownloader())
    app = create_app(settings, services)
    # Vite serves the browser version and the phone preview from their own ports.
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], supports_credentials=True, max_age=PREFLIGHT_MAX_AGE_SEC)
    app.config["MAIL_SUPPRESS_SEND"] = True
    mail.init_app(app)
    settings.mail_directory.mkdir(exist_ok=True)
    email_dispatched.connect(write_mail_file, app)
    return app


def write_mail_file(app: Flask, message: Message) -> None:
    directory = app.extensions["settings"].mail_directory
    partial_file = directory / f"{time.time_ns()}-{quote(str(message.recipients[0]), safe='@+')}.partial"
    partial_file.write_bytes(message.as_bytes())
    partial_file.rename(partial_file.with_suffix(".eml"))
