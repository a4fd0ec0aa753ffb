"""Routes of a transcription's audio. All accept range requests."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, send_file

from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.playback import service
from scorelark.server.schemas import BINARY_FILE
from scorelark.server.transcriptions.queries import get_owned_transcription

blueprint = APIBlueprint("playback", __name__, url_prefix="/transcriptions/<uuid:transcription_id>")


@blueprint.get("/audio")
@blueprint.auth_required(token_auth)
@blueprint.output(BINARY_FILE, content_type="audio/mpeg")
def download_original(transcription_id: UUID) -> Response:
    """Download the audio that was transcribed."""
    return send_file(service.prepare_original(get_owned_transcription(get_user_id(), transcription_id)))


@blueprint.get("/parts/<part_id>/stem")
@blueprint.auth_required(token_auth)
@blueprint.output(BINARY_FILE, content_type="audio/mpeg")
def download_stem(transcription_id: UUID, part_id: str) -> Response:
    """Download the separated audio of a part of the current revision."""
    return send_file(service.prepare_stem(get_owned_transcription(get_user_id(), transcription_id), part_id))


@blueprint.get("/parts/<part_id>/backing-track")
@blueprint.auth_required(token_auth)
@blueprint.output(BINARY_FILE, content_type="audio/mpeg")
def download_backing_track(transcription_id: UUID, part_id: str) -> Response:
    """Download the original without a part of the current revision."""
    return send_file(service.prepare_backing_track(get_owned_transcription(get_user_id(), transcription_id), part_id))
