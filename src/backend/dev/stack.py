"""A real stack of Redis, gunicorn and workers on loopback, for the fault tests and the benchmarks."""

import os
import secrets
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import TypeVar

import psutil
import requests

from dev.processes import BACKEND_DIRECTORY, StackLayout, build_commands

PROCESS_NAMES = ("redis", "api", "transcriptions", "exports")
DEFAULT_TIMEOUT_SEC = 300
POLL_INTERVAL_SEC = 0.1
PORT_RANGE = range(20_000, 30_000)
"""Below the ephemeral range, so that no outgoing connection takes a port while its process restarts."""

Result = TypeVar("Result")


def wait_until(condition: Callable[[], Result | None], timeout_sec: float = DEFAULT_TIMEOUT_SEC) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_sec
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition} was not met within timeout_sec={timeout_sec}")
        time.sleep(POLL_INTERVAL_SEC)
    return result


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def find_free_port() -> int:
    port = secrets.choice(PORT_RANGE)
    return find_free_port() if is_port_open(port) else port


class Stack:
    """Each process has its own process group, and logs to `<name>.log` in the data directory."""

    def __init__(self, layout: StackLayout, environment: Mapping[str, str]) -> None:
        self.layout = layout
        self.environment = layout.build_environment() | dict(environment)
        self.api_url = f"http://127.0.0.1:{layout.api_port}"
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_processes(self, *names: str) -> None:
        """Start those of the processes that are not running, and wait until they are ready."""
        stopped_names = [name for name in names if name not in self.processes]
        for name in stopped_names:
            with self.get_log_file(name).open("wb") as log:
                command = build_commands(self.layout)[name]
                self.processes[name] = subprocess.Popen(
                    command, cwd=BACKEND_DIRECTORY, env=self.environment, stdout=log, stderr=log, process_group=0
                )
        wait_until(lambda: all(self.is_ready(name) for name in stopped_names))

    def kill_processes(self, *names: str) -> None:
        """Send SIGKILL to the processes and their children."""
        for name in names:
            process = self.processes.pop(name)
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()
        # gunicorn's worker holds the listening socket a moment longer than its parent.
        if "api" in names:
            wait_until(lambda: not is_port_open(self.layout.api_port))

    def migrate_database(self) -> None:
        subprocess.run(build_commands(self.layout)["migrate"], cwd=BACKEND_DIRECTORY, env=self.environment, check=True)

    def list_child_processes(self, name: str) -> list[psutil.Process]:
        """Return gunicorn's workers or Celery's pool."""
        return psutil.Process(self.processes[name].pid).children()

    def read_peak_memory_mb(self, name: str) -> float:
        """Return the largest resident size that a child process has had. Only Linux reports it."""
        statuses = [Path(f"/proc/{process.pid}/status").read_text() for process in self.list_child_processes(name)]
        return max(int(status.split("VmHWM:")[1].split()[0]) / 1024 for status in statuses)

    def get_log_file(self, name: str) -> Path:
        return self.layout.data_directory / f"{name}.log"

    def is_ready(self, name: str) -> bool:
        log = self.get_log_file(name).read_text(encoding="utf-8")
        if self.processes[name].poll() is not None:
            raise RuntimeError(f"process={name} exited during start-up:\n{log}")
        match name:
            case "redis":
                return is_port_open(self.layout.redis_port)
            case "api":
                health_url = f"{self.api_url}/health"
                return is_port_open(self.layout.api_port) and requests.get(health_url, timeout=DEFAULT_TIMEOUT_SEC).ok
            case "transcriptions":
                return log.count("engine_ready") >= self.layout.transcription_process_count
            case _:
                return True


@contextmanager
def run_stack(
    data_directory: Path,
    process_names: Sequence[str] = PROCESS_NAMES,
    transcription_process_count: int = 1,
    environment: Mapping[str, str] | None = None,
) -> Iterator[Stack]:
    """Start the processes on free ports, with warm models, and kill them afterwards."""
    layout = StackLayout(
        data_directory=data_directory,
        database_url=None,
        api_port=find_free_port(),
        redis_port=find_free_port(),
        transcription_process_count=transcription_process_count,
    )
    data_directory.mkdir(parents=True, exist_ok=True)
    stack = Stack(layout, environment or {})
    try:
        if "api" in process_names:
            stack.migrate_database()
        stack.start_processes(*process_names)
        yield stack
    finally:
        stack.kill_processes(*stack.processes)
