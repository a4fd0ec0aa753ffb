"""The SMTP connection, against a loopback server with its own certificate authority."""

import ssl
from mailbox import Maildir

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from flask import Flask

from dev.stack import find_free_port
from scorelark.server.mail import mail

AUTHORITY = trustme.CA()


@pytest.fixture
def smtp_port(tmp_path):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    AUTHORITY.issue_cert("127.0.0.1").configure_cert(tls_context)
    controller = Controller(Mailbox(tmp_path / "inbox"), "127.0.0.1", find_free_port(), tls_context=tls_context)
    controller.start()
    yield controller.port
    controller.stop()


def send_message(port):
    app = Flask(__name__)
    app.config.update(MAIL_SERVER="127.0.0.1", MAIL_PORT=port, MAIL_USE_TLS=True)
    mail.init_app(app)
    with app.app_context():
        mail.send_message(
            "Your score", sender="scorelark@example.com", recipients=["user@example.com"], body="Attached"
        )


def test_mail_reaches_a_server_with_a_trusted_certificate(smtp_port, tmp_path, monkeypatch):
    AUTHORITY.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))

    send_message(smtp_port)

    assert [message["Subject"] for message in Maildir(tmp_path / "inbox")] == ["Your score"]


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(smtp_port):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message(smtp_port)
