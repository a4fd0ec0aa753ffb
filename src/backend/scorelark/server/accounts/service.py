"""Sign-up, sign-in and password changes."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.exc import IntegrityError

from scorelark.server.accounts.locking import begin_user_write, require_active_user
from scorelark.server.accounts.models import User
from scorelark.server.accounts.passwords import hash_password, lock_user_by_reset_token, verify_password
from scorelark.server.accounts.schemas import AccountResponse
from scorelark.server.accounts.sessions import Tokens, add_session, delete_all_sessions
from scorelark.server.accounts.tasks import queue_notice
from scorelark.server.billing.entitlements import describe_entitlement
from scorelark.server.billing.usage import compute_usage
from scorelark.server.database import begin_write, call_after_commit, db
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.settings import get_settings


def get_user(user_id: UUID) -> User:
    return require_active_user(db.session.get(User, user_id))


def create_account(email: str, password: str) -> Tokens:
    user = User(email=email, password_hash=hash_password(password))
    try:
        with begin_write():
            db.session.add(user)
            db.session.flush()
            return add_session(user)
    except IntegrityError as error:
        raise ApiError(ErrorCode.EMAIL_ALREADY_REGISTERED, f"email={email} already has an account") from error


def authenticate_credentials(email: str, password: str) -> Tokens:
    user = db.session.scalar(sa.select(User).where(User.email == email))
    if user and verify_password(user, password):
        with begin_user_write(user.id) as locked_user:
            # The password may have changed during the verification, which is too slow to hold the lock.
            if locked_user.password_hash == user.password_hash:
                return add_session(locked_user)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")


def change_password(user_id: UUID, current_password: str, new_password: str) -> Tokens:
    if not verify_password(get_user(user_id), current_password):
        raise ApiError(ErrorCode.INCORRECT_PASSWORD, "currentPassword is incorrect")
    password_hash = hash_password(new_password)
    with begin_user_write(user_id) as user:
        return replace_password(user, password_hash)


def reset_password(token: str, new_password: str) -> Tokens:
    password_hash = hash_password(new_password)
    with begin_write():
        return replace_password(lock_user_by_reset_token(token), password_hash)


def replace_password(user: User, password_hash: str) -> Tokens:
    """Revoke every token of `user`, and start a new session."""
    user.password_hash = password_hash
    user.reset_token_digest = None
    delete_all_sessions(user)
    call_after_commit(lambda: queue_notice(user.email, "Your Scorelark password was changed", "password_changed.txt"))
    return add_session(user)


def describe_account(user_id: UUID) -> AccountResponse:
    user = get_user(user_id)
    return AccountResponse(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        plan=user.plan,
        pro_until=user.pro_until,
        entitlement=describe_entitlement(user_id),
        usage=compute_usage(user_id),
        browser_url=get_settings().browser_url,
    )
