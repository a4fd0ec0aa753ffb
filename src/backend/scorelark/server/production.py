"""The production entry point: `app` for gunicorn and `celery` for the workers."""

from structlog.processors import JSONRenderer

from scorelark.server.app import create_app
from scorelark.server.billing.app_store import AppStoreVerifier
from scorelark.server.billing.play_store import PlayStoreVerifier
from scorelark.server.logs import configure_logging
from scorelark.server.services import Services
from scorelark.server.settings import Settings
from scorelark.server.sources.video_downloader import YtDlpDownloader

settings = Settings()
configure_logging(settings.log_level, JSONRenderer())
services = Services(
    app_store_verifier=AppStoreVerifier(settings.application_id, settings.apple_root_certificate_file),
    play_store_verifier=PlayStoreVerifier(settings.application_id, settings.google_service_account_file),
    video_downloader=YtDlpDownloader(),
)
app = create_app(settings, services)
celery = app.extensions["celery"]
