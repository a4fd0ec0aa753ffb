"""Execution of the bundled ONNX networks."""

import os
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
THREAD_COUNT_VARIABLE = "SCORELARK_THREAD_COUNT"
MAX_DEFAULT_THREAD_COUNT = 2

FloatArray = NDArray[np.float32]
ProgressCallback = Callable[[float], None]


def ignore_progress(_fraction: float) -> None:
    """The default `ProgressCallback`."""


def get_thread_count() -> int:
    """Return the number of threads that one transcription may use."""
    if value := os.environ.get(THREAD_COUNT_VARIABLE):
        if not value.isdecimal() or int(value) < 1:
            raise ValueError(f"{THREAD_COUNT_VARIABLE} must be a positive integer, got {value!r}")
        return int(value)
    core_count = len(os.sched_getaffinity(0)) if hasattr(os, "sched_getaffinity") else os.cpu_count()
    return min(MAX_DEFAULT_THREAD_COUNT, core_count or 1)


@cache
def load_session(name: str) -> onnxruntime.InferenceSession:
    """Load `weights/<name>.onnx` on first use.

    A session runs on the calling thread, so it has no pool that spin-waits or breaks in a fork. The operators of
    these small networks are too short to divide between threads; `map_windows` runs whole windows in parallel.
    """
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    return onnxruntime.InferenceSession(WEIGHTS_DIRECTORY / f"{name}.onnx", options, ["CPUExecutionProvider"])


def run_network(name: str, **inputs: NDArray[np.generic]) -> list[FloatArray]:
    return list(load_session(name).run(None, inputs))


def run_in_windows(
    name: str,
    features: FloatArray,
    window_frames: int,
    margin_frames: int,
    report_progress: ProgressCallback = ignore_progress,
) -> list[FloatArray]:
    """Run a network whose only input is `features`. Axis 0 of the input and of each output is the frame."""
    return map_windows(
        lambda frames: run_network(name, features=features[frames]),
        len(features),
        window_frames,
        margin_frames,
        report_progress,
    )


def map_windows(
    compute_outputs: Callable[[slice], Sequence[FloatArray]],
    frame_count: int,
    window_frames: int,
    margin_frames: int = 0,
    report_progress: ProgressCallback = ignore_progress,
) -> list[FloatArray]:
    """Call `compute_outputs` on consecutive frame ranges in parallel, and concatenate each output along axis 0.

    Each range has up to `margin_frames` of context on both sides, whose outputs are discarded.
    """

    def compute_window(start: int) -> list[FloatArray]:
        frames = slice(max(0, start - margin_frames), min(frame_count, start + window_frames + margin_frames))
        return [output[start - frames.start :][:window_frames] for output in compute_outputs(frames)]

    starts = range(0, frame_count, window_frames)
    windows = []
    executor = ThreadPoolExecutor(get_thread_count())
    try:
        for outputs in executor.map(compute_window, starts):
            windows.append(outputs)
            report_progress(len(windows) / len(starts))
    finally:
        # `report_progress` raises when the job is cancelled; the queued windows must not run then.
        executor.shutdown(cancel_futures=True)
    return [np.concatenate(output_windows) for output_windows in zip(*windows, strict=True)]
