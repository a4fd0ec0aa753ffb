"""Verification of access and refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, cast
from uuid import UUID

import sqlalchemy as sa
from apiflask import HTTPTokenAuth
from flask import Flask, request
from flask_jwt_extended import JWTManager, decode_token, get_current_user, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError

from scorelark.server.accounts.models import AuthSession, User
from scorelark.server.database import db, release_connection
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
SESSION_CLAIM = "sid"
CSRF_HEADER = "X-CSRF-Token"

token_auth = HTTPTokenAuth()


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        JWT_TOKEN_LOCATION=["headers", "cookies"],
        JWT_REFRESH_COOKIE_NAME="scorelark_refresh",
        JWT_REFRESH_COOKIE_PATH="/auth",
        JWT_REFRESH_CSRF_COOKIE_NAME="scorelark_csrf",
        JWT_COOKIE_SAMESITE="Lax",
        JWT_COOKIE_SECURE=settings.public_url.startswith("https://"),
        JWT_SESSION_COOKIE=False,
    )
    JWTManager(app).user_lookup_loader(lambda _header, claims: find_caller(claims))


def find_caller(claims: dict[str, Any]) -> Caller | None:
    session_id = UUID(claims[SESSION_CLAIM])
    query = sa.select(User.id).join(AuthSession)
    user_id = db.session.scalar(query.where(AuthSession.id == session_id, User.auth_subject == UUID(claims["sub"])))
    # The request's body may arrive slowly.
    release_connection()
    return Caller(user_id, session_id) if user_id else None


def authenticate_access_token(token: str) -> Caller | None:
    """Return None for a token that is malformed, expired, revoked or a refresh token."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        return None
    return find_caller(claims) if claims["type"] == "access" else None


token_auth.verify_token(authenticate_access_token)


def authenticate_refresh_token(*, accepts_access_token: bool = False) -> Caller:
    """Verify the request's bearer token, or else its refresh cookie and CSRF header."""
    # Flask-JWT-Extended's comparison raises TypeError for any other text.
    if not request.headers.get(CSRF_HEADER, "").isascii():
        raise ApiError(ErrorCode.UNAUTHORIZED, f"{CSRF_HEADER} is not ASCII")
    try:
        verify_jwt_in_request(refresh=True, verify_type=not accepts_access_token)
    except (JWTExtendedException, PyJWTError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, str(error)) from error
    return cast(Caller, get_current_user())


def get_user_id() -> UUID:
    """Return the caller's id, in a route that requires `token_auth`."""
    return cast(Caller, token_auth.current_user).user_id
