"""The accounts of logins.json, and a pro songbook that the worker transcribes in the background."""

from pathlib import Path
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter

from dev.clips.tunes import Tune, load_tunes
from dev.fake_receipts import build_fake_receipt
from scorelark.domain.instruments import Mode
from scorelark.server.accounts.models import Plan, User
from scorelark.server.accounts.schemas import SignUpRequest
from scorelark.server.accounts.service import create_account
from scorelark.server.billing.entitlements import redeem_receipt
from scorelark.server.billing.models import Store
from scorelark.server.database import db
from scorelark.server.sources.models import SourceKind
from scorelark.server.sources.schemas import CreateSourceRequest
from scorelark.server.sources.service import create_source
from scorelark.server.sources.uploads import receive_chunk
from scorelark.server.transcriptions.schemas import CreateTranscriptionRequest
from scorelark.server.transcriptions.service import create_transcription

LOGINS_FILE = Path(__file__).with_name("logins.json")
MODE_BY_TUNE_NAME = {
    "amazing_grace": Mode.ENSEMBLE,
    "greensleeves": Mode.SINGLE,
    "ode_to_joy": Mode.SINGLE,
    "when_the_saints": Mode.MULTI,
}


def seed_accounts() -> None:
    """Leave an existing account as it is."""
    for plan, login in TypeAdapter(dict[Plan, SignUpRequest]).validate_json(LOGINS_FILE.read_bytes()).items():
        user_query = sa.select(User.id).where(User.email == login.email)
        if db.session.scalar(user_query):
            continue
        create_account(login.email, login.password)
        if plan is Plan.PRO:
            seed_subscriber(db.session.scalars(user_query).one())


def seed_subscriber(user_id: UUID) -> None:
    redeem_receipt(user_id, Store.APP_STORE, build_fake_receipt(str(user_id)))
    tunes = load_tunes()
    for name, mode in MODE_BY_TUNE_NAME.items():
        submit_tune(user_id, tunes[name], mode)


def submit_tune(user_id: UUID, tune: Tune, mode: Mode) -> None:
    size_bytes = tune.audio_file.stat().st_size
    source = create_source(user_id, CreateSourceRequest(kind=SourceKind.UPLOAD, size_bytes=size_bytes))
    with tune.audio_file.open("rb") as audio_file:
        receive_chunk(user_id, source.id, f"bytes 0-{size_bytes - 1}/{size_bytes}", audio_file)
    request = CreateTranscriptionRequest(
        source_id=source.id,
        title=tune.title,
        mode=mode,
        requested_instruments=[part.instrument for part in tune.parts],
        auto_detect=False,
    )
    create_transcription(user_id, request)
