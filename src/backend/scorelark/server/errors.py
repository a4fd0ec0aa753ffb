"""The API's error codes, and the conversion of any exception to one."""

from enum import StrEnum
from http import HTTPStatus

import kombu.exceptions
import sqlalchemy.exc
import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify

from scorelark.audio.ffmpeg import DISK_FULL_ERRNOS
from scorelark.domain.errors import EngineError
from scorelark.server.schemas import ResponseModel

logger = structlog.get_logger(__name__)

UNAVAILABILITY_ERRORS = (
    kombu.exceptions.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)
MAX_REPORTED_FIELD_COUNT = 5


class ErrorCode(StrEnum):
    AUDIO_TOO_LONG = "AUDIO_TOO_LONG"
    AUDIO_TOO_SHORT = "AUDIO_TOO_SHORT"
    DEMO_NOT_EXPORTABLE = "DEMO_NOT_EXPORTABLE"
    EMAIL_ALREADY_REGISTERED = "EMAIL_ALREADY_REGISTERED"
    FILE_NOT_READY = "FILE_NOT_READY"
    FILE_TOO_LARGE = "FILE_TOO_LARGE"
    INCORRECT_PASSWORD = "INCORRECT_PASSWORD"  # noqa: S105
    INTERNAL_ERROR = "INTERNAL_ERROR"
    INVALID_CREDENTIALS = "INVALID_CREDENTIALS"
    INVALID_EDIT = "INVALID_EDIT"
    INVALID_OPTIONS = "INVALID_OPTIONS"
    INVALID_RECEIPT = "INVALID_RECEIPT"
    INVALID_REQUEST = "INVALID_REQUEST"
    INVALID_RESET_LINK = "INVALID_RESET_LINK"
    INVALID_STATE = "INVALID_STATE"
    INVALID_UPLOAD_CHUNK = "INVALID_UPLOAD_CHUNK"
    INVALID_VIDEO_URL = "INVALID_VIDEO_URL"
    NO_MUSIC_DETECTED = "NO_MUSIC_DETECTED"
    NOT_FOUND = "NOT_FOUND"
    RATE_LIMITED = "RATE_LIMITED"
    RECEIPT_ALREADY_USED = "RECEIPT_ALREADY_USED"
    REVISION_CONFLICT = "REVISION_CONFLICT"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"
    SOURCE_UNAVAILABLE = "SOURCE_UNAVAILABLE"
    STORAGE_FULL = "STORAGE_FULL"
    SUBSCRIPTION_REQUIRED = "SUBSCRIPTION_REQUIRED"
    UNAUTHORIZED = "UNAUTHORIZED"
    UNSUPPORTED_FORMAT = "UNSUPPORTED_FORMAT"
    UPLOAD_EXPIRED = "UPLOAD_EXPIRED"
    UPLOAD_GAP = "UPLOAD_GAP"
    USAGE_LIMIT_REACHED = "USAGE_LIMIT_REACHED"


STATUS_BY_CODE = {
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SUBSCRIPTION_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.DEMO_NOT_EXPORTABLE: HTTPStatus.FORBIDDEN,
    ErrorCode.INCORRECT_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.USAGE_LIMIT_REACHED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.EMAIL_ALREADY_REGISTERED: HTTPStatus.CONFLICT,
    ErrorCode.FILE_NOT_READY: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_STATE: HTTPStatus.CONFLICT,
    ErrorCode.RECEIPT_ALREADY_USED: HTTPStatus.CONFLICT,
    ErrorCode.REVISION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.UPLOAD_GAP: HTTPStatus.CONFLICT,
    ErrorCode.UPLOAD_EXPIRED: HTTPStatus.GONE,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORAGE_FULL: HTTPStatus.INSUFFICIENT_STORAGE,
}
"""Every other code has status 422."""

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def convert_to_api_error(error: Exception) -> ApiError:
    """Return the error to report for `error`, which is logged unless the user's input caused it."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, EngineError):
        return ApiError(ErrorCode(error.code), str(error))
    logger.error("unexpected_error", exc_info=error)
    if isinstance(error, OSError) and error.errno in DISK_FULL_ERRNOS:
        return ApiError(ErrorCode.STORAGE_FULL, "the storage directory has no free space")
    if isinstance(error, UNAVAILABILITY_ERRORS):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database or the task queue is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "an unexpected error occurred")


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_framework_error)
    app.register_error_handler(Exception, handle_exception)


def handle_exception(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    response = jsonify(code=api_error.code, message=str(api_error))
    response.status_code = STATUS_BY_CODE.get(api_error.code, HTTPStatus.UNPROCESSABLE_ENTITY)
    return response


def handle_framework_error(error: HTTPError) -> Response:
    """Answer an error that routing, validation, authentication or a rate limit raised."""
    field_messages = [
        f"{field}: {messages[0]}" for location in error.detail.values() for field, messages in location.items()
    ]
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = jsonify(code=code, message="; ".join(field_messages[:MAX_REPORTED_FIELD_COUNT]) or error.message)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response
