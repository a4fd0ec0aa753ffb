"""Entitlements and usage charges."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from scorelark.server.accounts.models import User
from scorelark.server.database import Entity


class Store(StrEnum):
    APP_STORE = "appStore"
    PLAY_STORE = "playStore"


class Entitlement(Entity):
    """The last verified state of one store subscription."""

    __tablename__ = "entitlements"
    __table_args__ = (sa.UniqueConstraint("store", "subscription_id"),)

    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    subscription_id: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    checked_at: Mapped[datetime]
    """When the store attested this state."""


class UsageCharge(Entity):
    __tablename__ = "usage_charges"

    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey(User.id, ondelete="CASCADE"), index=True)
    transcription_id: Mapped[UUID] = mapped_column(unique=True)
    """Not a foreign key, because the charge outlives a deleted transcription."""
    duration_sec: Mapped[int]
