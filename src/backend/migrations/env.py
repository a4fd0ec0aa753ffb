"""Runs the migrations on the database at `DATABASE_URL`, or at the `database_url` attribute of the configuration."""

import importlib
from typing import Any, Literal

import sqlalchemy as sa
from alembic import context

from scorelark.server.database import Base, UtcDateTime, configure_engine
from scorelark.server.settings import DatabaseSettings

FEATURES = ("accounts", "billing", "exports", "jobs", "revisions", "share_links", "sources", "transcriptions")


def render_item(_kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Keep generated migrations independent of the application's types."""
    if isinstance(item, sa.Enum):
        return f"sa.String({item.length})"
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


def run_migrations(database_url: str) -> None:
    engine = sa.create_engine(database_url, poolclass=sa.NullPool)
    configure_engine(engine)
    with engine.connect() as connection:
        if engine.dialect.name == "sqlite":
            # A batch migration drops and recreates its table, which would cascade to the rows that refer to it.
            # The pragma has no effect in a transaction, so it bypasses SQLAlchemy.
            connection.connection.execute("PRAGMA foreign_keys=OFF")
        context.configure(
            connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
            transactional_ddl=True,
        )
        with context.begin_transaction():
            context.run_migrations()


for feature in FEATURES:
    importlib.import_module(f"scorelark.server.{feature}.models")
run_migrations(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
