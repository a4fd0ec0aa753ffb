"""Direct access to rows and stored files."""

import sqlalchemy as sa
from alembic.config import Config

from dev.processes import BACKEND_DIRECTORY
from scorelark.server import storage
from scorelark.server.database import Base, begin_write, db


def build_alembic_config(database_url):
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def update_row(row, **values):
    model = type(row)
    with begin_write():
        db.session.execute(sa.update(model).where(model.id == row.id).values(**values))


def update_all_rows(model, **values):
    with begin_write():
        db.session.execute(sa.update(model).values(**values))


def count_rows(table):
    with db.engine.connect() as connection:
        return connection.scalar(sa.select(sa.func.count()).select_from(table))


def count_rows_by_table():
    return {name: count_rows(table) for name, table in Base.metadata.tables.items()}


def list_stored_files():
    return sorted(path for path in storage.get_path("").rglob("*") if path.is_file())
