"""The API runs in the test's process, on a real database and a real Redis."""

import os
import shutil
from uuid import uuid4

import pytest
import sqlalchemy as sa
from alembic import command
from redis import Redis

from dev.app import create_dev_app
from dev.settings import build_dev_settings
from dev.stack import run_stack
from scorelark.server import storage
from scorelark.server.accounts.models import User
from scorelark.server.database import begin_write, db
from scorelark.server.mail import mail
from scorelark.server.settings import normalize_database_url
from tests.server.support.api import IsolatedClient, build_client
from tests.server.support.database import build_alembic_config
from tests.server.support.factories import ReadyTranscriptionFactory, UserFactory


@pytest.fixture(scope="session", params=["sqlite", pytest.param("postgresql", marks=pytest.mark.integration)])
def create_database(request, tmp_path_factory):
    """Yield a function that returns the URL of a new, empty database. On PostgreSQL that is a schema."""
    if request.param == "sqlite":
        yield lambda: f"sqlite:///{tmp_path_factory.mktemp('database')}/test.sqlite3"
        return
    server_url = os.environ.get("TEST_DATABASE_URL") or pytest.fail("TEST_DATABASE_URL is not set")
    engine = sa.create_engine(normalize_database_url(server_url), isolation_level="AUTOCOMMIT")
    schema_names = []
    with engine.connect() as connection:

        def create_schema():
            schema_names.append(f"test_{uuid4().hex}")
            connection.execute(sa.schema.CreateSchema(schema_names[-1]))
            url = engine.url.update_query_dict({"options": f"-csearch_path={schema_names[-1]}"})
            return url.render_as_string(hide_password=False)

        yield create_schema
        for name in schema_names:
            connection.execute(sa.schema.DropSchema(name, cascade=True))


@pytest.fixture(scope="session")
def session_app(create_database, tmp_path_factory):
    with run_stack(tmp_path_factory.mktemp("data"), ["redis"]) as stack:
        stack.layout.database_url = create_database()
        command.upgrade(build_alembic_config(stack.layout.database_url), "head")
        app = create_dev_app(build_dev_settings(stack.layout))
        app.test_client_class = IsolatedClient
        yield app


@pytest.fixture
def app(session_app):
    """Push an application context, and remove the test's rows, files, messages and rate limit counts afterwards."""
    with session_app.app_context():
        yield session_app
        with begin_write():
            db.session.execute(sa.delete(User))
        shutil.rmtree(storage.get_path("users"), ignore_errors=True)
        Redis.from_url(session_app.extensions["settings"].redis_url).flushall()


@pytest.fixture
def settings(app, monkeypatch):
    """A copy of the settings, which the test may change."""
    monkeypatch.setitem(app.extensions, "settings", app.extensions["settings"].model_copy())
    return app.extensions["settings"]


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    """A subscriber."""
    return UserFactory()


@pytest.fixture
def client(user):
    return build_client(user)


@pytest.fixture
def free_user(app):
    return UserFactory(pro_until=None)


@pytest.fixture
def free_client(free_user):
    return build_client(free_user)


@pytest.fixture
def transcription(user):
    """A ready transcription of `user`, with a flute (p1) and a bass guitar (p2)."""
    return ReadyTranscriptionFactory(user=user)


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages
