"""Users' files, addressed by keys that are relative to the storage directory.

A directory is created only in the transaction that inserts its row. Files are written in the scratch directory
and then moved, so no reader sees a partial file, and a job that outlives a deletion cannot recreate anything.
"""

import os
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

from scorelark.server.settings import get_settings

SCRATCH_KEY = "scratch"


class FileStatus(StrEnum):
    """The state of a file that a worker writes."""

    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


def build_user_key(user_id: UUID) -> str:
    return f"users/{user_id}"


def get_path(key: str) -> Path:
    return get_settings().storage_directory.absolute() / key


def create_directory(key: str) -> None:
    get_path(key).mkdir(parents=True, exist_ok=True)


@contextmanager
def open_scratch_directory() -> Iterator[Path]:
    with tempfile.TemporaryDirectory(dir=get_path(SCRATCH_KEY)) as directory:
        yield Path(directory)


def store_file(scratch_file: Path, key: str) -> None:
    with scratch_file.open("rb") as file:
        os.fsync(file)
    scratch_file.replace(get_path(key))


@contextmanager
def stage_file(key: str) -> Iterator[Path]:
    """Yield a scratch path to write to, and store that file as `key` unless the block raises."""
    with open_scratch_directory() as directory:
        scratch_file = directory / Path(key).name
        yield scratch_file
        store_file(scratch_file, key)


def remove_file(key: str) -> None:
    get_path(key).unlink(missing_ok=True)


def remove_directory(key: str) -> None:
    # The atomic rename comes first, so that no concurrent writer adds a file during the removal.
    with suppress(FileNotFoundError):
        shutil.rmtree(get_path(key).rename(get_path(SCRATCH_KEY) / str(uuid4())))


def remove_stale_scratch_directories(max_age_sec: float) -> None:
    """Remove what killed processes left behind."""
    for directory in get_path(SCRATCH_KEY).iterdir():
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > max_age_sec:
                shutil.rmtree(directory)
