"""Routes of sources."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.rate_limits import limit_expensive_requests
from scorelark.server.sources import service, uploads
from scorelark.server.sources.models import Source
from scorelark.server.sources.schemas import (
    CreateSourceRequest,
    SourceResponse,
    UploadHeaders,
    VideoPreviewRequest,
    VideoPreviewResponse,
)

BINARY_BODY = {"content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}}

blueprint = APIBlueprint("sources", __name__, url_prefix="/sources")


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(CreateSourceRequest, arg_name="body")
@blueprint.output(SourceResponse, status_code=201)
@limit_expensive_requests
def create_source(body: CreateSourceRequest) -> Source:
    """Start the upload of an MP3 file or a WAV recording, or register a video link."""
    return service.create_source(get_user_id(), body)


@blueprint.get("/<uuid:source_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(SourceResponse)
def get_source(source_id: UUID) -> Source:
    """Get a source, with the offset at which its upload resumes."""
    return service.get_owned_source(get_user_id(), source_id)


@blueprint.put("/<uuid:source_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(UploadHeaders, location="headers", arg_name="headers")
@blueprint.output(SourceResponse)
@blueprint.doc(extensions={"requestBody": BINARY_BODY})
def upload_chunk(source_id: UUID, headers: UploadHeaders) -> Source:
    """Upload up to 8 MB. The response to the last chunk also says whether the audio is valid."""
    request.max_content_length = uploads.MAX_CHUNK_BYTES
    return uploads.receive_chunk(get_user_id(), source_id, headers.content_range, request.stream)


@blueprint.post("/video-preview")
@blueprint.auth_required(token_auth)
@blueprint.input(VideoPreviewRequest, arg_name="body")
@blueprint.output(VideoPreviewResponse)
@limit_expensive_requests
def preview_video(body: VideoPreviewRequest) -> VideoPreviewResponse:
    """Validate a pasted link, and get the video's title, thumbnail and duration."""
    return service.fetch_video_preview(body.video_url)
