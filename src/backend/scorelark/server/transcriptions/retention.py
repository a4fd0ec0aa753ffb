"""Removal of deleted transcriptions and of the sources that no transcription uses.

Files are removed before their rows, so the next run completes an interrupted one.
"""

from datetime import timedelta

import sqlalchemy as sa

from scorelark.server import storage
from scorelark.server.accounts.locking import lock_user
from scorelark.server.database import begin_write, db, get_current_time
from scorelark.server.sources.models import Source
from scorelark.server.sources.service import IDLE_SOURCE_LIFETIME
from scorelark.server.transcriptions.models import Transcription, TranscriptionStatus

DELETED_TRANSCRIPTION_LIFETIME = timedelta(hours=1)
UNUSED_SOURCES = sa.select(Source).where(~sa.exists().where(Transcription.source_id == Source.id))


def purge_deleted_transcriptions() -> None:
    cutoff_time = get_current_time() - DELETED_TRANSCRIPTION_LIFETIME
    query = sa.select(Transcription).filter_by(status=TranscriptionStatus.DELETED)
    for transcription in db.session.scalars(query.where(Transcription.updated_at < cutoff_time)).all():
        storage.remove_directory(transcription.directory_key)
        with begin_write():
            lock_user(transcription.user_id)
            db.session.execute(sa.delete(Transcription).where(Transcription.id == transcription.id))
        purge_source_if_unused(transcription.source)


def purge_unused_sources() -> None:
    cutoff_time = get_current_time() - IDLE_SOURCE_LIFETIME
    for source in db.session.scalars(UNUSED_SOURCES.where(Source.updated_at < cutoff_time)).all():
        purge_source_if_unused(source)


def purge_source_if_unused(source: Source) -> None:
    with begin_write():
        lock_user(source.user_id)
        if unused_source := db.session.scalar(UNUSED_SOURCES.where(Source.id == source.id)):
            storage.remove_directory(unused_source.directory_key)
            db.session.delete(unused_source)
