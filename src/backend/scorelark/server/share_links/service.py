"""Creation, revocation and resolution of view links. A transcription has at most one."""

from uuid import UUID

import sqlalchemy as sa

from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.database import db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.revisions.models import ScoreRevision
from scorelark.server.revisions.service import get_current_number, get_revision
from scorelark.server.share_links.models import ShareLink
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from scorelark.server.transcriptions.queries import get_owned_transcription


def find_share_link(transcription: Transcription) -> ShareLink | None:
    return db.session.scalar(sa.select(ShareLink).filter_by(transcription_id=transcription.id))


def get_or_create_share_link(user_id: UUID, transcription_id: UUID) -> ShareLink:
    with begin_user_write(user_id):
        transcription = get_owned_transcription(user_id, transcription_id)
        link = find_share_link(transcription)
        if link is None:
            link = ShareLink(transcription=transcription, first_revision_number=get_current_number(transcription))
            db.session.add(link)
    return link


def revoke_share_link(user_id: UUID, transcription_id: UUID) -> None:
    with begin_user_write(user_id):
        if link := find_share_link(get_owned_transcription(user_id, transcription_id)):
            db.session.delete(link)


def resolve_token(token: str, is_signed_in: bool) -> ShareLink:
    # PostgreSQL raises an error for a NUL character in a parameter.
    link = db.session.scalar(sa.select(ShareLink).filter_by(token=token)) if token.isalnum() else None
    if link is None or link.transcription.status is TranscriptionStatus.DELETED:
        raise ApiError(ErrorCode.NOT_FOUND, "token is unknown or revoked")
    if link.transcription.is_demo and not is_signed_in:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the view link of a demo requires an access token")
    return link


def get_shared_revision(link: ShareLink, number: int) -> ScoreRevision:
    if number < link.first_revision_number:
        raise ApiError(ErrorCode.NOT_FOUND, f"revision number={number} is not shared")
    return get_revision(link.transcription, number)
