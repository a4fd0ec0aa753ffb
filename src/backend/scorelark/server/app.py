"""The application factory, which the API and the workers share. Nothing that it imports loads a model."""

from importlib.metadata import version

from apiflask import APIFlask
from flask import Response, request
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from scorelark.server import frontend, health, storage
from scorelark.server.accounts import auth_routes
from scorelark.server.accounts import routes as account_routes
from scorelark.server.accounts.authentication import init_authentication
from scorelark.server.billing import routes as billing_routes
from scorelark.server.database import init_database
from scorelark.server.errors import init_error_handlers
from scorelark.server.exports import routes as export_routes
from scorelark.server.instruments import routes as instrument_routes
from scorelark.server.logs import init_request_log
from scorelark.server.mail import init_mail
from scorelark.server.openapi import init_openapi
from scorelark.server.playback import routes as playback_routes
from scorelark.server.rate_limits import init_rate_limits
from scorelark.server.revisions import routes as revision_routes
from scorelark.server.schemas import PydanticJsonProvider
from scorelark.server.services import Services
from scorelark.server.settings import Settings
from scorelark.server.share_links import routes as share_link_routes
from scorelark.server.sockets import init_sockets
from scorelark.server.sources import routes as source_routes
from scorelark.server.task_queue import init_task_queue
from scorelark.server.transcriptions import routes as transcription_routes

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
COMPRESSION_CONFIG = {"COMPRESS_ALGORITHM": "gzip", "COMPRESS_LEVEL": 3, "COMPRESS_MIN_SIZE": 2000}

BLUEPRINTS = (
    auth_routes.blueprint,
    account_routes.blueprint,
    billing_routes.blueprint,
    instrument_routes.blueprint,
    source_routes.blueprint,
    transcription_routes.blueprint,
    revision_routes.blueprint,
    playback_routes.blueprint,
    export_routes.blueprint,
    share_link_routes.blueprint,
    health.blueprint,
    frontend.blueprint,
)


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(__name__, title="Scorelark", version=version("scorelark"), docs_path=None)
    app.json = PydanticJsonProvider(app)
    app.extensions.update(settings=settings, services=services)
    app.config.update(COMPRESSION_CONFIG, MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES)

    init_request_log(app)
    init_error_handlers(app)
    init_openapi(app)
    init_database(app, settings.database_url)
    init_authentication(app, settings)
    init_rate_limits(app, settings.redis_url)
    init_task_queue(app, settings)
    init_mail(app, settings)
    init_sockets(app, settings.redis_url)
    Compress(app)
    app.after_request(add_security_headers)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        storage.create_directory(storage.SCRATCH_KEY)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = "frame-ancestors 'none'"
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.blueprint != frontend.blueprint.name:
        response.headers["Cache-Control"] = "no-store"
    return response
