"""The lock that serializes all changes to one user's data.

Taking it first keeps the usage cap and revision numbers exact on PostgreSQL, and rules out deadlocks.
On SQLite every write transaction is already exclusive.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from scorelark.server.accounts.models import User
from scorelark.server.database import begin_write, db
from scorelark.server.errors import ApiError, ErrorCode


def lock_user(user_id: UUID) -> User | None:
    return db.session.get(User, user_id, with_for_update=True)


@contextmanager
def begin_user_write(user_id: UUID) -> Iterator[User]:
    """Open a write transaction for a request of the user `user_id`."""
    with begin_write():
        yield require_active_user(lock_user(user_id))


def require_active_user(user: User | None) -> User:
    """The account may have been deleted since the request was authenticated."""
    if user is None or user.deletion_requested_at:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the caller's account is deleted")
    return user
