"""Failures that the input causes, each with the code that the API and the CLI report."""

from enum import StrEnum


class EngineErrorCode(StrEnum):
    AUDIO_TOO_LONG = "AUDIO_TOO_LONG"
    AUDIO_TOO_SHORT = "AUDIO_TOO_SHORT"
    INVALID_EDIT = "INVALID_EDIT"
    INVALID_OPTIONS = "INVALID_OPTIONS"
    NO_MUSIC_DETECTED = "NO_MUSIC_DETECTED"
    UNSUPPORTED_FORMAT = "UNSUPPORTED_FORMAT"


class EngineError(Exception):
    def __init__(self, code: EngineErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
