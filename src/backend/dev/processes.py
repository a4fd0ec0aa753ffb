"""The commands of the development server's processes. `python -m dev.processes NAME` runs one."""

import os
import sys
from pathlib import Path
from urllib.parse import quote

from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).parents[1]
RESOURCE_LIMITS = {"OPENBLAS_NUM_THREADS": "1", "MALLOC_ARENA_MAX": "1"}
"""The same as docs/deployment.md sets."""


class StackLayout(BaseSettings):
    """Where one set of processes listens and keeps its data."""

    model_config = SettingsConfigDict(env_prefix="SCORELARK_", env_ignore_empty=True)

    data_directory: Path = BACKEND_DIRECTORY.parents[1] / ".data"
    database_url: str | None = None
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    redis_port: int = 6380
    frontend_url: str = "http://localhost:5173"
    transcription_process_count: int = 1
    should_seed: bool = False

    @property
    def resolved_database_url(self) -> str:
        return self.database_url or f"sqlite:///{quote(str(self.data_directory.absolute()))}/scorelark.sqlite3"

    @property
    def redis_url(self) -> str:
        return f"redis://127.0.0.1:{self.redis_port}"

    def build_environment(self) -> dict[str, str]:
        """Return the environment of a child process, from which it reads the same layout."""
        fields = self.model_dump() | {"database_url": self.resolved_database_url}
        variables = {f"SCORELARK_{name.upper()}": str(value) for name, value in fields.items()}
        return {**RESOURCE_LIMITS, **os.environ, **variables, "DATABASE_URL": self.resolved_database_url}


def build_commands(layout: StackLayout) -> dict[str, list[str]]:
    python = [sys.executable, "-m"]
    low_priority = ["nice", "-n", "5"]
    redis = ["redis-server", "--save", "", "--loglevel", "warning"]
    gunicorn = [*python, "gunicorn", "--config=python:scorelark.server.gunicorn_config"]
    gunicorn += ["--graceful-timeout=1", "--timeout=0"]
    wsgi_app = "dev.server:load_seeded_app()" if layout.should_seed else "dev.server:app"
    worker = [*python, "celery", "--quiet", "--app=dev.server:celery", "worker", "--without-mingle", "--without-gossip"]
    return {
        "migrate": [*python, "alembic", "upgrade", "head"],
        "redis": [*redis, "--bind", "127.0.0.1", "--port", str(layout.redis_port)],
        "api": [*gunicorn, f"--bind={layout.api_host}:{layout.api_port}", wsgi_app],
        "transcriptions": [
            *low_priority,
            *worker,
            "--queues=transcriptions",
            "--include=scorelark.server.transcriptions.tasks",
            f"--concurrency={layout.transcription_process_count}",
        ],
        "exports": [*worker, "--queues=exports", "--concurrency=2", "--beat"],
    }


def execute_process(name: str) -> None:
    layout = StackLayout()
    layout.data_directory.mkdir(parents=True, exist_ok=True)
    command = build_commands(layout)[name]
    os.execvpe(command[0], command, layout.build_environment())  # noqa: S606


if __name__ == "__main__":
    execute_process(sys.argv[1])
