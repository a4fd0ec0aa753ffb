"""Routes of exports."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, send_file

from scorelark.server import storage
from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.exports import service
from scorelark.server.exports.mail import send_export
from scorelark.server.exports.models import Export
from scorelark.server.exports.schemas import CreateExportRequest, ExportResponse
from scorelark.server.rate_limits import limit_expensive_requests, limit_export_mails
from scorelark.server.schemas import BINARY_FILE

blueprint = APIBlueprint("exports", __name__, url_prefix="/exports")


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(CreateExportRequest, arg_name="body")
@blueprint.output(ExportResponse, status_code=201)
@limit_expensive_requests
def create_export(body: CreateExportRequest) -> Export:
    """Start an export of the current revision."""
    return service.create_export(get_user_id(), body)


@blueprint.get("/<uuid:export_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ExportResponse)
def get_export(export_id: UUID) -> Export:
    """Get an export with its status."""
    return service.get_owned_export(get_user_id(), export_id)


@blueprint.get("/<uuid:export_id>/file")
@blueprint.auth_required(token_auth)
@blueprint.output(BINARY_FILE, content_type="*/*")
def download_export(export_id: UUID) -> Response:
    """Download the file of a ready export."""
    export = service.get_ready_export(get_user_id(), export_id)
    path = storage.get_path(export.file_key)
    return send_file(path, export.media_type, as_attachment=True, download_name=export.file_name)


@blueprint.post("/<uuid:export_id>/mail")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@limit_export_mails
def mail_export(export_id: UUID) -> None:
    """Mail the file of a ready export to the account's address."""
    send_export.delay(service.get_ready_export(get_user_id(), export_id).id)


@blueprint.post("/<uuid:export_id>/preview")
@blueprint.auth_required(token_auth)
@blueprint.output(ExportResponse)
@limit_expensive_requests
def request_midi_preview(export_id: UUID) -> Export:
    """Start rendering a MIDI export to audio, which `previewStatus` tracks."""
    return service.request_midi_preview(get_user_id(), export_id)


@blueprint.get("/<uuid:export_id>/preview")
@blueprint.auth_required(token_auth)
@blueprint.output(BINARY_FILE, content_type="audio/mpeg")
def download_midi_preview(export_id: UUID) -> Response:
    """Download the rendered audio of a MIDI export."""
    return send_file(storage.get_path(service.get_preview_file_key(get_user_id(), export_id)))
