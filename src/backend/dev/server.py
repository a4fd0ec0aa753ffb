"""The development entry point: `app` for gunicorn and `celery` for the workers."""

from apiflask import APIFlask
from structlog.dev import ConsoleRenderer, plain_traceback

from dev.app import create_dev_app
from dev.processes import StackLayout
from dev.seed import seed_accounts
from dev.settings import build_dev_settings
from scorelark.server.logs import configure_logging

settings = build_dev_settings(StackLayout())
renderer = ConsoleRenderer(colors=False, pad_event_to=0, exception_formatter=plain_traceback, sort_keys=False)
configure_logging(settings.log_level, renderer)
app = create_dev_app(settings)
celery = app.extensions["celery"]


def load_seeded_app() -> APIFlask:
    with app.app_context():
        seed_accounts()
    return app
