"""The queue of meshes to process.

PostgreSQL is the record of pending work: a scan has a job while job_due_at is set. A Celery message
only names a user whose jobs a worker should run, so losing or repeating one is harmless.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import ColumnElement, and_, exists, func, select, update

from statura.accounts.locking import lock_user_if_exists
from statura.dates import get_current_time
from statura.extensions import db, get_celery
from statura.processing.loading import MeshFormat
from statura.scans.enums import ScanState
from statura.scans.models import HAS_PENDING_JOB, Scan
from statura.task_queue import PROCESSING_TASK, TASK_TIME_LIMIT_SECONDS

logger = logging.getLogger(__name__)

REQUEUE_INTERVAL = timedelta(seconds=10)


@dataclass(frozen=True)
class Job:
    """The inputs of one run, as they were when it was claimed."""

    user_id: UUID
    scan_id: UUID
    attempt_number: int
    mesh_prefix: str
    mesh_format: MeshFormat
    height_cm: float
    run_count: int

    def match_scan(self) -> ColumnElement[bool]:
        """Return the condition that the job's scan still waits for this result."""
        return and_(
            Scan.id == self.scan_id,
            Scan.attempt_number == self.attempt_number,
            Scan.mesh_prefix == self.mesh_prefix,
            HAS_PENDING_JOB,
        )


def get_new_job_values() -> dict[str, object]:
    return {"job_due_at": get_current_time() + REQUEUE_INTERVAL, "job_run_count": 0}


def schedule_recomputation(user_id: UUID) -> None:
    """Give each of the user's ready or processing scans a new job, without committing."""
    db.session.execute(
        update(Scan)
        .where(Scan.user_id == user_id, Scan.state.in_([ScanState.READY, ScanState.PROCESSING]))
        .values(get_new_job_values())
    )


def enqueue_processing(user_id: UUID) -> None:
    """Notify a worker of the user's committed jobs."""
    try:
        get_celery().send_task(PROCESSING_TASK, args=[str(user_id)])
    except BrokerError as error:
        logger.warning("Broker is unreachable; requeue_due_jobs will retry: %s", error)


def requeue_due_jobs(now: datetime) -> None:
    """Enqueue the jobs with job_due_at <= now, whose message or worker may have been lost."""
    due_scan_ids = (
        select(Scan.id)
        .where(Scan.job_due_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    user_ids = set(
        db.session.scalars(
            update(Scan)
            .where(Scan.id.in_(due_scan_ids))
            .values(job_due_at=now + REQUEUE_INTERVAL)
            .returning(Scan.user_id)
        )
    )
    db.session.commit()
    for user_id in user_ids:
        enqueue_processing(user_id)


def has_pending_job(user_id: UUID) -> bool:
    is_pending = exists().where(Scan.user_id == user_id, HAS_PENDING_JOB)
    return db.session.scalars(select(is_pending)).one()


@contextmanager
def try_lock_user_jobs(user_id: UUID) -> Iterator[bool]:
    """Yield whether this worker acquired the exclusive right to run the user's jobs.

    One user's meshes, however slow, therefore occupy one worker process. The advisory lock has its
    own connection, and PostgreSQL releases it when the worker dies or its host stops responding.
    """
    lock_key = int.from_bytes(user_id.bytes[:8], signed=True)
    timeout = f"{TASK_TIME_LIMIT_SECONDS}s"
    with db.engine.begin() as connection:
        connection.execute(
            select(func.set_config("idle_in_transaction_session_timeout", timeout, True))
        )
        yield connection.scalars(select(func.pg_try_advisory_xact_lock(lock_key))).one()


def claim_next_job(user_id: UUID) -> Job | None:
    """Count a run of the user's most urgent job and return it. New scans precede recomputations."""
    user = lock_user_if_exists(user_id)
    scan = db.session.scalar(
        select(Scan)
        .where(Scan.user_id == user_id, HAS_PENDING_JOB)
        .order_by(Scan.state == ScanState.READY, Scan.job_run_count, Scan.captured_at.desc())
        .limit(1)
    )
    if user is None or scan is None:
        db.session.commit()
        return None
    if scan.mesh_prefix is None or scan.mesh_format is None:
        raise ValueError(f"scan {scan.id} has a job and no mesh")
    scan.job_run_count += 1
    db.session.commit()
    return Job(
        user_id=user_id,
        scan_id=scan.id,
        attempt_number=scan.attempt_number,
        mesh_prefix=scan.mesh_prefix,
        mesh_format=scan.mesh_format,
        height_cm=user.height_cm,
        run_count=scan.job_run_count,
    )


def release_job(job: Job) -> None:
    """Undo the count of a run that an outage interrupted, which says nothing about the mesh."""
    db.session.rollback()
    db.session.execute(update(Scan).where(job.match_scan()).values(job_run_count=job.run_count - 1))
    db.session.commit()
