"""Deletion of an account with all its rows and files."""

from uuid import UUID

import sqlalchemy as sa

from scorelark.server import storage
from scorelark.server.accounts.locking import begin_user_write
from scorelark.server.accounts.models import User
from scorelark.server.accounts.sessions import delete_all_sessions
from scorelark.server.accounts.tasks import queue_notice
from scorelark.server.database import begin_write, db, get_current_time


def delete_account(user_id: UUID) -> None:
    """Record the request first, so that `purge_deleted_accounts` completes it after a crash."""
    with begin_user_write(user_id) as user:
        email = user.email
        user.email = f"{user_id}@deleted.invalid"
        user.deletion_requested_at = get_current_time()
        delete_all_sessions(user)
    purge_account(user_id)
    queue_notice(email, "Your Scorelark account is deleted", "account_deleted.txt")


def purge_account(user_id: UUID) -> None:
    storage.remove_directory(storage.build_user_key(user_id))
    with begin_write():
        # Every other table cascades from this row.
        db.session.execute(sa.delete(User).where(User.id == user_id))


def purge_deleted_accounts() -> None:
    for user_id in db.session.scalars(sa.select(User.id).where(User.deletion_requested_at.is_not(None))).all():
        purge_account(user_id)
