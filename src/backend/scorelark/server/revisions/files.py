"""Revision files: immutable, compressed JSON documents."""

import gzip
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from threading import Lock

from flask import Response

from scorelark.domain.document import DOCUMENT_ADAPTER, RevisionDocument, build_revision_document, parse_revision
from scorelark.domain.revision import Revision
from scorelark.server import storage
from scorelark.server.database import release_connection
from scorelark.server.revisions.models import ScoreRevision

COMPRESSION_LEVEL = 3
CACHED_REVISION_COUNT = 2

# Parsing a large score briefly needs 25 MB, and a viewer requests several of its chunk pages at once.
parsing_lock = Lock()


@dataclass(frozen=True)
class StagedRevision:
    document: RevisionDocument
    scratch_file: Path


@contextmanager
def stage_revision(revision: Revision) -> Iterator[StagedRevision]:
    """Write `revision` to a scratch file, so that the transaction that saves it only has to move the file."""
    document = build_revision_document(revision)
    with storage.open_scratch_directory() as directory:
        scratch_file = directory / "revision.json.gz"
        scratch_file.write_bytes(gzip.compress(DOCUMENT_ADAPTER.dump_json(document), COMPRESSION_LEVEL))
        yield StagedRevision(document, scratch_file)


def read_document(file_key: str) -> bytes:
    return gzip.decompress(storage.get_path(file_key).read_bytes())


def load_revision(file_key: str) -> Revision:
    with parsing_lock:
        return parse_revision_file(file_key)


@lru_cache(CACHED_REVISION_COUNT)
def parse_revision_file(file_key: str) -> Revision:
    return parse_revision(read_document(file_key))


def send_document(score_revision: ScoreRevision, status: int = 200) -> Response:
    """Respond with the stored JSON, without parsing it."""
    release_connection()
    return Response(read_document(score_revision.score_file_key), status, mimetype="application/json")
