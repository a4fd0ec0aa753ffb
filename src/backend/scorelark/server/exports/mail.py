"""Delivery of an export to its owner."""

from uuid import UUID

from flask import render_template
from flask_mail import Message

from scorelark.server import storage
from scorelark.server.database import db, release_connection
from scorelark.server.exports.models import Export
from scorelark.server.mail import mail, mail_task
from scorelark.server.settings import get_settings


@mail_task
def send_export(export_id: UUID) -> None:
    export = db.session.get(Export, export_id)
    if export is None:
        return
    body = render_template("mail/export.txt", title=export.title, browser_url=get_settings().browser_url)
    message = Message(f"Your Scorelark export: {export.title}", [export.transcription.user.email], body)
    message.attach(export.file_name, export.media_type, storage.get_path(export.file_key).read_bytes())
    release_connection()
    mail.send(message)
