"""Keep object storage consistent with the database.

Every stored object is at all times under a prefix that either a scan or a PendingPurge row
references, so no crash can orphan it.
"""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from statura.dates import get_current_time
from statura.errors import ServiceUnavailableError
from statura.extensions import db, get_storage
from statura.storage.models import PendingPurge

USERS_PREFIX = "users/"
STAGING_TIMEOUT = timedelta(minutes=2)
# Storage can still complete a write that timed out, even after its retry has been purged.
SECOND_PASS_DELAY = timedelta(minutes=2)


def get_user_prefix(user_id: UUID) -> str:
    return f"{USERS_PREFIX}{user_id}/"


def stage_objects(user_id: UUID, contents: Mapping[str, IO[bytes]]) -> str:
    """Commit, write `contents` by name under a new prefix, and return the prefix.

    The objects are purged after STAGING_TIMEOUT unless a transaction calls cancel_purge.
    """
    prefix = f"{get_user_prefix(user_id)}{uuid4()}/"
    db.session.add(PendingPurge(prefix=prefix, due_at=get_current_time() + STAGING_TIMEOUT))
    db.session.commit()
    for name, content in contents.items():
        get_storage().write_object(f"{prefix}{name}", content)
    return prefix


def cancel_purge(prefix: str) -> None:
    """Cancel the purge of a staged prefix, in the transaction that stores a reference to it."""
    kept_prefix = db.session.scalar(
        delete(PendingPurge)
        .where(PendingPurge.prefix == prefix, PendingPurge.due_at > get_current_time())
        .where(~PendingPurge.is_second_pass)
        .returning(PendingPurge.prefix)
    )
    if kept_prefix is None:
        # A purge may have deleted some of the objects and missed those written after it.
        db.session.rollback()
        schedule_purge(prefix)
        db.session.commit()
        raise ServiceUnavailableError(f"writing {prefix} took longer than {STAGING_TIMEOUT}")


def schedule_purge(prefix: str) -> None:
    """Make `prefix` due for deletion when the current transaction commits."""
    values = {"due_at": get_current_time(), "is_second_pass": False}
    db.session.execute(
        insert(PendingPurge)
        .values(prefix=prefix, **values)
        .on_conflict_do_update(index_elements=[PendingPurge.prefix], set_=values)
    )


def purge_due_objects(now: datetime) -> None:
    """Delete the objects of every prefix with due_at <= now, and again after SECOND_PASS_DELAY."""
    next_purge = (
        select(PendingPurge)
        .where(PendingPurge.due_at <= now)
        .order_by(PendingPurge.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while purge := db.session.scalar(next_purge):
        try:
            get_storage().delete_prefix(purge.prefix)
        except ServiceUnavailableError:
            # Move it to the end of the order, so that a prefix that always fails blocks no other.
            purge.due_at = now
            db.session.commit()
            raise
        if purge.is_second_pass:
            db.session.delete(purge)
        else:
            purge.is_second_pass = True
            purge.due_at = now + SECOND_PASS_DELAY
        db.session.commit()
