"""View links."""

import secrets
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scorelark.server.database import Entity
from scorelark.server.settings import get_settings
from scorelark.server.transcriptions.models import Transcription

TOKEN_BYTES = 16


class ShareLink(Entity):
    __tablename__ = "share_links"

    transcription_id: Mapped[UUID] = mapped_column(sa.ForeignKey(Transcription.id, ondelete="CASCADE"), unique=True)
    token: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex(TOKEN_BYTES))
    first_revision_number: Mapped[int]
    """The revision that was current when the link was created. Earlier ones stay private."""

    transcription: Mapped[Transcription] = relationship()

    @property
    def url(self) -> str:
        return f"{get_settings().browser_url}shared/{self.token}"
