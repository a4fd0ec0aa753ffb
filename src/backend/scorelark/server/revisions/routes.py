"""Routes of a transcription's revisions."""

from collections.abc import Sequence
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.rate_limits import limit_expensive_requests
from scorelark.server.revisions import rendering, service
from scorelark.server.revisions.files import send_document
from scorelark.server.revisions.models import ScoreRevision
from scorelark.server.revisions.schemas import (
    ChunkPageResponse,
    ChunkRange,
    PreviewRevisionRequest,
    RevisionPreviewResponse,
    RevisionResponse,
    RevisionSummaryResponse,
    SaveRevisionRequest,
)
from scorelark.server.transcriptions.queries import get_owned_transcription

blueprint = APIBlueprint("revisions", __name__, url_prefix="/transcriptions/<uuid:transcription_id>/revisions")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(list[RevisionSummaryResponse])  # type: ignore[arg-type]
def list_revisions(transcription_id: UUID) -> Sequence[ScoreRevision]:
    """List the history, newest first."""
    return service.list_revisions(get_owned_transcription(get_user_id(), transcription_id))


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(SaveRevisionRequest, arg_name="body")
@blueprint.output(RevisionResponse, status_code=201)
@limit_expensive_requests
def save_revision(transcription_id: UUID, body: SaveRevisionRequest) -> Response:
    """Save an edit as the next revision. A stale `baseRevisionNumber` gets 409."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    return send_document(service.save_edit(transcription, body), status=201)


@blueprint.post("/preview")
@blueprint.auth_required(token_auth)
@blueprint.input(PreviewRevisionRequest, arg_name="body")
@blueprint.output(RevisionPreviewResponse)
def preview_revision(transcription_id: UUID, body: PreviewRevisionRequest) -> Response:
    """Apply an edit to any revision, without saving it."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    preview = rendering.build_preview(service.get_revision(transcription, body.base_revision_number), body)
    # Pydantic writes a whole document several times faster than `jsonify`.
    return Response(preview.model_dump_json(), mimetype="application/json")


@blueprint.get("/current")
@blueprint.auth_required(token_auth)
@blueprint.output(RevisionResponse)
def get_current_revision(transcription_id: UUID) -> Response:
    """Get the latest revision."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    return send_document(service.get_current_revision(transcription))


@blueprint.get("/<int:number>")
@blueprint.auth_required(token_auth)
@blueprint.output(RevisionResponse)
def get_revision(transcription_id: UUID, number: int) -> Response:
    """Get a revision by its number."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    return send_document(service.get_revision(transcription, number))


@blueprint.get("/<int:number>/chunks")
@blueprint.auth_required(token_auth)
@blueprint.input(ChunkRange, location="query", arg_name="chunk_range")
@blueprint.output(ChunkPageResponse)
def list_chunks(transcription_id: UUID, number: int, chunk_range: ChunkRange) -> ChunkPageResponse:
    """Get a range of a revision's self-contained MusicXML chunks."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    return rendering.build_chunk_page(service.get_revision(transcription, number), chunk_range)


@blueprint.post("/<int:number>/restore")
@blueprint.auth_required(token_auth)
@blueprint.output(RevisionResponse, status_code=201)
@limit_expensive_requests
def restore_revision(transcription_id: UUID, number: int) -> Response:
    """Save a copy of an earlier revision as the next revision."""
    transcription = get_owned_transcription(get_user_id(), transcription_id)
    return send_document(service.restore_revision(transcription, number), status=201)
