"""Estimates of the time until a transcription is ready."""

from datetime import datetime
from math import ceil

from scorelark.domain.instruments import SINGLE_PART_MODES
from scorelark.domain.options import TranscriptionOptions
from scorelark.server.database import get_current_time

BASE_ESTIMATE_SEC = 15
ESTIMATE_SEC_PER_PART_SECOND = 0.5
TYPICAL_DURATION_SEC = 180
TYPICAL_PART_COUNT = 4


def estimate_processing_sec(duration_sec: float | None, options: TranscriptionOptions) -> int:
    """Return the estimate that applies until the job reports progress."""
    part_seconds = (duration_sec or TYPICAL_DURATION_SEC) * estimate_part_count(options)
    return round(BASE_ESTIMATE_SEC + ESTIMATE_SEC_PER_PART_SECOND * part_seconds)


def estimate_part_count(options: TranscriptionOptions) -> int:
    if options.mode in SINGLE_PART_MODES:
        return 1
    return len(options.instruments) or TYPICAL_PART_COUNT


def extrapolate_finish_time(started_at: datetime, completed_fraction: float) -> datetime:
    return started_at + (get_current_time() - started_at) / completed_fraction


def compute_remaining_sec(finish_at: datetime) -> int:
    return max(1, ceil((finish_at - get_current_time()).total_seconds()))
