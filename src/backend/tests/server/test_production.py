"""The production entry point, imported in a child process."""

import json
import os
import subprocess
import sys

import pytest

PROBE_SCRIPT = """
import sys
from scorelark.server.production import app

app.test_client().get("/shared/linktoken?token=querytoken", headers={"Authorization": "Bearer accesstoken"})
print(*sys.modules)
"""


def run_probe(directory, **variables):
    environment = {
        "PUBLIC_URL": "https://localhost",
        "DATABASE_URL": f"sqlite:///{directory}/unmigrated.sqlite3",
        "REDIS_URL": "redis://127.0.0.1:0",
        "STORAGE_DIRECTORY": str(directory),
    }
    command = [sys.executable, "-c", PROBE_SCRIPT]
    return subprocess.run(
        command, env=os.environ | environment | variables, capture_output=True, text=True, check=False
    )


@pytest.fixture(scope="module")
def probe(tmp_path_factory):
    result = run_probe(tmp_path_factory.mktemp("production"), SECRET_KEY="0123456789abcdef" * 4)
    assert result.returncode == 0, result.stderr
    return result


@pytest.mark.parametrize("secret_key", ["", "too short"])
def test_production_refuses_to_start_without_a_secret(tmp_path, secret_key):
    result = run_probe(tmp_path, SECRET_KEY=secret_key)

    assert result.returncode == 1
    assert "secret_key" in result.stderr


def test_web_process_imports_no_model_and_no_stand_in(probe):
    forbidden_modules = {"dev", "onnxruntime", "scorelark.analysis", "tinysoundfont", "verovio", "yt_dlp"}

    assert forbidden_modules & set(probe.stdout.split()) == set()


def test_logs_are_json_lines(probe):
    events = [json.loads(line)["event"] for line in probe.stderr.splitlines()]

    assert events == ["unexpected_error", "request"]


@pytest.mark.parametrize("secret", ["linktoken", "querytoken", "accesstoken"])
def test_logs_of_a_failed_request_contain_no_token(probe, secret):
    assert secret not in probe.stderr
