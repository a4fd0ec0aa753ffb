"""Routes that manage a view link, and the read-only routes that it opens."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.revisions.files import send_document
from scorelark.server.revisions.rendering import build_chunk_page
from scorelark.server.revisions.schemas import ChunkPageResponse, ChunkRange, RevisionResponse
from scorelark.server.revisions.service import get_current_revision
from scorelark.server.share_links import service
from scorelark.server.share_links.models import ShareLink
from scorelark.server.share_links.schemas import SharedTranscriptionResponse, ShareLinkResponse, SharingResponse
from scorelark.server.transcriptions.models import Transcription
from scorelark.server.transcriptions.queries import get_owned_transcription

blueprint = APIBlueprint("share_links", __name__, tag="View links")
authenticate_optionally = blueprint.auth_required(token_auth, optional=True)  # type: ignore[arg-type]


def resolve_link(token: str) -> ShareLink:
    return service.resolve_token(token, is_signed_in=token_auth.current_user is not None)


@blueprint.get("/transcriptions/<uuid:transcription_id>/share-link")
@blueprint.auth_required(token_auth)
@blueprint.output(SharingResponse)
def get_share_link(transcription_id: UUID) -> dict[str, ShareLink | None]:
    """Get the transcription's view link, if it has one."""
    return {"share_link": service.find_share_link(get_owned_transcription(get_user_id(), transcription_id))}


@blueprint.post("/transcriptions/<uuid:transcription_id>/share-link")
@blueprint.auth_required(token_auth)
@blueprint.output(ShareLinkResponse)
def create_share_link(transcription_id: UUID) -> ShareLink:
    """Create the transcription's view link, or return the existing one."""
    return service.get_or_create_share_link(get_user_id(), transcription_id)


@blueprint.delete("/transcriptions/<uuid:transcription_id>/share-link")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def revoke_share_link(transcription_id: UUID) -> None:
    """Revoke the view link. The next one gets a new token."""
    service.revoke_share_link(get_user_id(), transcription_id)


@blueprint.get("/shared/<token>")
@authenticate_optionally
@blueprint.output(SharedTranscriptionResponse)
def get_shared_transcription(token: str) -> Transcription:
    """Open a view link. Only a demo's link requires a sign-in, with any account."""
    return resolve_link(token).transcription


@blueprint.get("/shared/<token>/revisions/current")
@authenticate_optionally
@blueprint.output(RevisionResponse)
def get_shared_revision(token: str) -> Response:
    """Get the latest revision behind a view link."""
    return send_document(get_current_revision(resolve_link(token).transcription))


@blueprint.get("/shared/<token>/revisions/<int:number>/chunks")
@authenticate_optionally
@blueprint.input(ChunkRange, location="query", arg_name="chunk_range")
@blueprint.output(ChunkPageResponse)
def list_shared_chunks(token: str, number: int, chunk_range: ChunkRange) -> ChunkPageResponse:
    """Get a range of MusicXML chunks behind a view link."""
    return build_chunk_page(service.get_shared_revision(resolve_link(token), number), chunk_range)
