"""Creation and look-up of sources."""

from datetime import timedelta
from uuid import UUID, uuid4

from scorelark.audio.decoding import MAX_DURATION_SEC, validate_duration
from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.database import db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.services import get_services
from scorelark.server.sources.models import Source, SourceKind, SourceStatus
from scorelark.server.sources.schemas import CreateSourceRequest, VideoPreviewResponse
from scorelark.server.sources.video_links import parse_video_link

MEGABYTE = 1024 * 1024
MAX_SIZE_BYTES_BY_KIND = {SourceKind.UPLOAD: 50 * MEGABYTE, SourceKind.RECORDING: 60 * MEGABYTE}
IDLE_SOURCE_LIFETIME = timedelta(days=3)
"""How long a source may wait for its next chunk or for its first transcription."""


def get_owned_source(user_id: UUID, source_id: UUID) -> Source:
    source = db.session.get(Source, source_id)
    if source is None or source.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"sourceId={source_id} does not exist")
    return source


def check_not_rejected(source: Source) -> None:
    if source.error_code:
        raise ApiError(source.error_code, f"sourceId={source.id} was rejected")


def create_source(user_id: UUID, request: CreateSourceRequest) -> Source:
    source = Source(
        id=uuid4(),
        user_id=user_id,
        kind=request.kind,
        trim_start_sec=request.trim_start_sec,
        trim_end_sec=request.trim_end_sec,
    )
    if request.kind is SourceKind.VIDEO_LINK:
        source.status = SourceStatus.READY
        source.video_url = parse_video_link(request.video_url or "").url
    else:
        source.status = SourceStatus.UPLOADING
        source.size_bytes = validate_size(request)
        source.duration_sec = request.duration_sec
    if request.trim_end_sec is not None:
        validate_duration(source.requested_duration_sec)
        source.duration_sec = min(source.requested_duration_sec, MAX_DURATION_SEC)
    with begin_user_write(user_id):
        db.session.add(source)
        storage.create_directory(source.directory_key)
    return source


def validate_size(request: CreateSourceRequest) -> int:
    if request.size_bytes is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"sizeBytes is required for kind={request.kind}")
    limit_bytes = MAX_SIZE_BYTES_BY_KIND[request.kind]
    if request.size_bytes > limit_bytes:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"sizeBytes={request.size_bytes} exceeds limit={limit_bytes}")
    return request.size_bytes


def fetch_video_preview(pasted_url: str) -> VideoPreviewResponse:
    link = parse_video_link(pasted_url)
    metadata = get_services().video_downloader.fetch_metadata(link.url)
    return VideoPreviewResponse(
        video_url=link.url,
        title=metadata.title,
        thumbnail_url=metadata.thumbnail,
        duration_sec=metadata.duration,
        start_sec=link.start_sec if link.start_sec < metadata.duration else 0,
    )
