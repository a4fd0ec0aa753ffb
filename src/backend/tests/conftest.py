import os
from contextlib import contextmanager

import pytest
from hypothesis import HealthCheck, settings

settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, max_examples=50, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture
def replace_ffmpeg(tmp_path):
    """A context manager in which a shell script runs instead of FFmpeg."""

    @contextmanager
    def use_script(script):
        program_file = tmp_path / "bin" / "ffmpeg"
        program_file.parent.mkdir()
        program_file.write_text(f"#!/bin/sh\n{script}\n")
        program_file.chmod(0o755)
        with pytest.MonkeyPatch.context() as patch:
            patch.setenv("PATH", str(program_file.parent), prepend=os.pathsep)
            yield

    return use_script
