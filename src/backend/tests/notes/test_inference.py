import subprocess
import sys

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from scorelark.analysis.inference import THREAD_COUNT_VARIABLE, get_thread_count, map_windows


@given(frame_count=st.integers(1, 200), window_frames=st.integers(1, 50), margin_frames=st.integers(0, 60))
def test_windows_cover_each_frame_once(frame_count, window_frames, margin_frames):
    frames = np.arange(frame_count)

    [output] = map_windows(lambda window: [frames[window]], frame_count, window_frames, margin_frames)

    assert output.tolist() == frames.tolist()


def test_progress_is_reported_after_each_window():
    fractions = []

    map_windows(lambda window: [np.zeros(40)[window]], 40, 10, 2, fractions.append)

    assert fractions == [0.25, 0.5, 0.75, 1]


def test_the_environment_sets_the_thread_count(monkeypatch):
    monkeypatch.setenv(THREAD_COUNT_VARIABLE, "6")

    assert get_thread_count() == 6


def test_the_default_is_at_most_two_threads(monkeypatch):
    monkeypatch.delenv(THREAD_COUNT_VARIABLE, raising=False)

    assert get_thread_count() in (1, 2)


@pytest.mark.parametrize("value", ["0", "-1", "many"])
def test_an_invalid_thread_count_is_named_in_the_error(monkeypatch, value):
    monkeypatch.setenv(THREAD_COUNT_VARIABLE, value)

    with pytest.raises(ValueError, match=f"{THREAD_COUNT_VARIABLE}.*{value}"):
        get_thread_count()


def test_telemetry_is_off_before_onnxruntime_is_imported():
    script = (
        "import os, sys, scorelark.analysis; print(os.environ['ORT_DISABLE_TELEMETRY'], 'onnxruntime' in sys.modules)"
    )

    result = subprocess.run([sys.executable, "-c", script], env={}, capture_output=True, text=True, check=True)

    assert result.stdout.split() == ["1", "False"]
