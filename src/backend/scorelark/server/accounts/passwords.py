"""Password hashes and password reset tokens."""

import secrets
from datetime import timedelta
from hashlib import sha256

import sqlalchemy as sa
from werkzeug.security import check_password_hash, generate_password_hash

from scorelark.server.accounts.models import User
from scorelark.server.concurrency import ConcurrencyLimit
from scorelark.server.database import begin_write, db, get_current_time, release_connection
from scorelark.server.errors import ApiError, ErrorCode

RESET_TOKEN_LIFETIME = timedelta(hours=1)
HASH_METHOD = "scrypt:8192:8:10"
"""2.5 times the work of Werkzeug's default, in 8 MB instead of 32."""

hashing_limit = ConcurrencyLimit("password hashing", slot_count=2)


def hash_password(password: str) -> str:
    with hashing_limit.acquire_slot():
        return generate_password_hash(password, HASH_METHOD)


def verify_password(user: User, password: str) -> bool:
    release_connection()
    with hashing_limit.acquire_slot():
        return check_password_hash(user.password_hash, password)


def compute_token_digest(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def issue_reset_token(email: str) -> str | None:
    """Replace the account's reset token, of which only the digest is stored. Return None if `email` has no account."""
    token = secrets.token_urlsafe()
    with begin_write():
        user = db.session.scalar(sa.select(User).where(User.email == email).with_for_update())
        if user is None:
            return None
        user.reset_token_digest = compute_token_digest(token)
        user.reset_token_expires_at = get_current_time() + RESET_TOKEN_LIFETIME
    return token


def lock_user_by_reset_token(token: str) -> User:
    user = db.session.scalar(
        sa.select(User)
        .where(User.reset_token_digest == compute_token_digest(token), User.reset_token_expires_at > get_current_time())
        .with_for_update()
    )
    if user is None or user.deletion_requested_at:
        raise ApiError(ErrorCode.INVALID_RESET_LINK, "token is unknown, used or expired")
    return user
