"""Users and their sessions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from scorelark.server.database import Entity, get_current_time


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(Entity):
    __tablename__ = "users"

    auth_subject: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    reset_token_digest: Mapped[str | None] = mapped_column(unique=True)
    reset_token_expires_at: Mapped[datetime | None]
    pro_until: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def plan(self) -> Plan:
        return Plan.PRO if self.pro_until and self.pro_until > get_current_time() else Plan.FREE


class AuthSession(Entity):
    """One signed-in device. Its tokens are valid only while the row exists."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)
