"""The adapters to outside services, which an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from scorelark.server.billing.receipts import ReceiptVerifier
from scorelark.server.sources.video_downloader import VideoDownloader


@dataclass(frozen=True)
class Services:
    app_store_verifier: ReceiptVerifier
    play_store_verifier: ReceiptVerifier
    video_downloader: VideoDownloader


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])
