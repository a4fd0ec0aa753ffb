"""Rate limits, set well above honest use. The limits by address allow for a class that shares one.

Apply a limit below `auth_required` and `input`, so that its key function sees a valid caller and body.
"""

from hashlib import sha256

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug import Response

from scorelark.server.accounts.authentication import get_user_id
from scorelark.server.accounts.schemas import EmailRequest
from scorelark.server.task_queue import REDIS_TIMEOUTS

limiter = Limiter(get_remote_address, storage_options=REDIS_TIMEOUTS, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, redis_url: str) -> None:
    app.config.update(RATELIMIT_STORAGE_URI=redis_url, RATELIMIT_HEADERS_ENABLED=True, RATELIMIT_SWALLOW_ERRORS=True)
    limiter.init_app(app)


def get_user_key() -> str:
    return str(get_user_id())


def get_email_key() -> str:
    email = EmailRequest.model_validate(request.get_json(force=True)).email
    return sha256(email.encode()).hexdigest()


def is_client_error(response: Response) -> bool:
    return 400 <= response.status_code < 500


limit_anonymous_requests = limiter.limit("300 per 5 minutes")
limit_failed_sign_ins = limiter.limit("15 per 15 minutes", key_func=get_email_key, deduct_when=is_client_error)
limit_password_changes = limiter.limit("15 per 15 minutes", key_func=get_user_key)
limit_reset_mails = limiter.limit("5 per hour", key_func=get_email_key)
limit_export_mails = limiter.limit("30 per hour", key_func=get_user_key)
limit_expensive_requests = limiter.limit("600 per hour", key_func=get_user_key)
limit_transcription_jobs = limiter.shared_limit("300 per hour", scope="transcription_jobs", key_func=get_user_key)
