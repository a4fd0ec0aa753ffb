"""The migrations keep every row, and produce the schema of the models."""

import shutil
from datetime import datetime
from uuid import uuid4

import pytest
import sqlalchemy as sa
from alembic import command
from alembic.script import ScriptDirectory

from dev.processes import BACKEND_DIRECTORY
from tests.server.support.database import build_alembic_config

ROW_ID = uuid4().hex
"""The value of every id and text column, which satisfies every foreign key."""
VALUE_BY_TYPE = {bool: True, datetime: datetime(2027, 1, 1), float: 1.5, int: 1}

TABLE_REBUILD_MIGRATION = """
import sqlalchemy as sa
from alembic import op

revision, down_revision = "rebuild", {head!r}

def upgrade():
    with op.batch_alter_table("users") as batch:
        batch.alter_column("email", type_=sa.String(300))
"""


@pytest.fixture
def engine(create_database):
    return sa.create_engine(create_database(), poolclass=sa.NullPool)


@pytest.fixture
def config(engine):
    return build_alembic_config(engine.url.render_as_string(hide_password=False))


def reflect_tables(engine):
    metadata = sa.MetaData()
    metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


def count_rows_by_table(engine):
    with engine.connect() as connection:
        return {table.name: len(connection.execute(table.select()).all()) for table in reflect_tables(engine)}


def populate_empty_tables(engine):
    row_counts = count_rows_by_table(engine)
    empty_tables = [table for table in reflect_tables(engine) if row_counts[table.name] == 0]
    with engine.begin() as connection:
        for table in empty_tables:
            row = {column.name: VALUE_BY_TYPE.get(column.type.python_type, ROW_ID) for column in table.columns}
            connection.execute(table.insert(), row)


def test_migrations_produce_the_schema_of_the_models(config):
    command.upgrade(config, "head")

    command.check(config)


def test_every_migration_and_a_rebuild_of_a_parent_table_keep_every_row(engine, config, tmp_path):
    script_directory = shutil.copytree(BACKEND_DIRECTORY / "migrations", tmp_path / "migrations")
    head = ScriptDirectory.from_config(config).get_current_head()
    (script_directory / "versions/rebuild.py").write_text(TABLE_REBUILD_MIGRATION.format(head=head))
    config.set_main_option("script_location", str(script_directory))

    for script in reversed(list(ScriptDirectory.from_config(config).walk_revisions())):
        populate_empty_tables(engine)
        row_counts_before = count_rows_by_table(engine)

        command.upgrade(config, script.revision)

        assert count_rows_by_table(engine).items() >= row_counts_before.items()


def test_downgrade_removes_every_table(engine, config):
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    assert reflect_tables(engine) == []
