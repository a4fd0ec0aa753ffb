"""Issue and revocation of tokens."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import sqlalchemy as sa
from flask import Response, jsonify, request
from flask_jwt_extended import create_access_token, create_refresh_token, set_refresh_cookies

from scorelark.server.accounts.authentication import CSRF_HEADER, REFRESH_TOKEN_LIFETIME, SESSION_CLAIM, Caller
from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.accounts.models import AuthSession, User
from scorelark.server.accounts.schemas import TokenResponse
from scorelark.server.database import begin_write, db, get_current_time


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str


def issue_tokens(user: User, session_id: UUID) -> Tokens:
    subject = str(user.auth_subject)
    # The CSRF value is constant within a session, so a refresh in one browser tab cannot invalidate another tab's.
    claims = {SESSION_CLAIM: str(session_id), "csrf": str(session_id)}
    return Tokens(
        access_token=create_access_token(subject, additional_claims=claims),
        refresh_token=create_refresh_token(subject, additional_claims=claims),
    )


def add_session(user: User) -> Tokens:
    session = AuthSession(id=uuid4(), user_id=user.id)
    db.session.add(session)
    return issue_tokens(user, session.id)


def delete_all_sessions(user: User) -> None:
    db.session.execute(sa.delete(AuthSession).where(AuthSession.user_id == user.id))


def refresh_session(caller: Caller) -> Tokens:
    """Extend the session. The previous refresh token stays valid, so a lost response signs nobody out."""
    with begin_user_write(caller.user_id) as user:
        update = sa.update(AuthSession).where(AuthSession.id == caller.session_id)
        db.session.execute(update.values(refreshed_at=get_current_time()))
        return issue_tokens(user, caller.session_id)


def end_session(caller: Caller) -> None:
    with begin_user_write(caller.user_id):
        db.session.execute(sa.delete(AuthSession).where(AuthSession.id == caller.session_id))


def purge_expired_sessions() -> None:
    with begin_write():
        cutoff_time = get_current_time() - REFRESH_TOKEN_LIFETIME
        db.session.execute(sa.delete(AuthSession).where(AuthSession.refreshed_at < cutoff_time))


def build_token_response(tokens: Tokens, uses_cookie: bool) -> Response:
    # Another site's form cannot send the JSON content type, so it cannot sign a visitor in to its own account.
    if not (uses_cookie and (request.is_json or CSRF_HEADER in request.headers)):
        return jsonify(TokenResponse.model_validate(tokens).model_dump())
    response = jsonify(TokenResponse(access_token=tokens.access_token, refresh_token=None).model_dump())
    set_refresh_cookies(response, tokens.refresh_token)
    return response
