"""The lock that serializes changes to one user's profile, baseline and scans.

To avoid deadlocks, a transaction locks rows in this order: user, scanner, scan.
"""

from uuid import UUID

from statura.accounts.models import User
from statura.errors import ErrorCode, UnauthorizedError
from statura.extensions import db


def lock_user_if_exists(user_id: UUID) -> User | None:
    """Reload the user and lock the row until the transaction ends."""
    return db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_user(user_id: UUID) -> User:
    user = lock_user_if_exists(user_id)
    if user is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the account has been deleted")
    return user
