"""Factories of saved rows, with their files."""

from datetime import timedelta
from functools import cache
from uuid import uuid4

import factory
from werkzeug.security import generate_password_hash

from scorelark.domain.instruments import Mode
from scorelark.domain.options import Difficulty
from scorelark.server import storage
from scorelark.server.accounts.models import User
from scorelark.server.billing.models import UsageCharge
from scorelark.server.database import begin_write, db, get_current_time
from scorelark.server.revisions.files import stage_revision
from scorelark.server.revisions.service import add_first_revision
from scorelark.server.sources.models import Source, SourceKind, SourceStatus
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus
from tests.server.support.audio import encode_piano_clip, encode_tones
from tests.support.factories import build_revision

PASSWORD = "correct horse battery"
STEM_FREQUENCIES_HZ = {"p1": 880, "p2": 110}
UNTRANSCRIBED_FREQUENCY_HZ = 500


@cache
def build_duet_revision():
    """Twelve measures, which make three chunks."""
    return build_revision({"flute": "C5:1 D5 E5 G5 " * 12, "bass_guitar": "C2:2 G2 " * 12})


class SavedFactory(factory.Factory):
    @classmethod
    def _create(cls, model_class, **fields):
        row = model_class(**fields)
        with begin_write():
            db.session.add(row)
        return row


class UserFactory(SavedFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password_hash = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
    pro_until = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))


class UsageChargeFactory(SavedFactory):
    class Meta:
        model = UsageCharge

    transcription_id = factory.LazyFunction(uuid4)


class SourceFactory(SavedFactory):
    """A complete upload. Its file is a piano clip unless `content` is given."""

    class Meta:
        model = Source

    class Params:
        user = factory.SubFactory(UserFactory)

    user_id = factory.SelfAttribute("user.id")
    kind = SourceKind.UPLOAD
    status = SourceStatus.READY
    duration_sec = 6
    sample_rate = 44_100

    @factory.post_generation
    def content(source, _create, content):
        storage.create_directory(source.directory_key)
        storage.get_path(source.file_key).write_bytes(content or encode_piano_clip(6))


class TranscriptionFactory(SavedFactory):
    class Meta:
        model = Transcription

    user = factory.SubFactory(UserFactory)
    source = factory.SubFactory(SourceFactory, user=factory.SelfAttribute("..user"))
    title = "Etude"
    mode = Mode.SINGLE
    requested_instruments = ["piano"]
    auto_detect = False
    difficulty = Difficulty.MEDIUM
    tuning = []
    capo = 0
    is_demo = False
    status = TranscriptionStatus.QUEUED

    @factory.post_generation
    def directory(transcription, _create, _value):
        storage.create_directory(transcription.directory_key)


class ReadyTranscriptionFactory(TranscriptionFactory):
    """The duet. Each stem is one tone, and the source is their sum plus a tone that no part has."""

    source__content = factory.LazyFunction(
        lambda: encode_tones(*STEM_FREQUENCIES_HZ.values(), UNTRANSCRIBED_FREQUENCY_HZ)
    )
    mode = Mode.MULTI
    requested_instruments = ["flute", "bass_guitar"]

    @factory.post_generation
    def score(transcription, _create, _value):
        with stage_revision(build_duet_revision()) as staged_revision, begin_write():
            db.session.add(transcription)
            add_first_revision(transcription, staged_revision)
            for part in transcription.parts:
                stem = encode_tones(STEM_FREQUENCIES_HZ[part.id])
                storage.get_path(transcription.build_stem_key(part.id)).write_bytes(stem)
                part.stem_status = FileStatus.READY
