"""The scan state machine.

    capturing -> uploading -> processing -> ready
        any of these three -> failed -> capturing or processing, as the next attempt

Every transition is one conditional UPDATE, so a late or duplicate event cannot revive a scan that
has failed, been retried or been deleted. The caller commits with commit_scans.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, update

from statura.events import emit_scan_changed
from statura.extensions import db
from statura.scans.enums import CapturePhase, FailureReason, ScanState
from statura.scans.jobs import get_new_job_values
from statura.scans.models import IS_UNFINISHED, Scan

SCAN_TIMEOUT = timedelta(minutes=15)

ColumnValues = dict[str, object]


def get_capturing_values(now: datetime) -> ColumnValues:
    return {
        "state": ScanState.CAPTURING,
        "capture_phase": CapturePhase.COUNTDOWN,
        "captured_at": now,
        "capture_ended_at": None,
        "phase_started_at": now,
        "deadline_at": now + SCAN_TIMEOUT,
        "weight_kg": None,
        "mesh_prefix": None,
        "mesh_format": None,
    }


def get_uploading_values(capture_ended_at: datetime) -> ColumnValues:
    return {
        "state": ScanState.UPLOADING,
        "capture_phase": CapturePhase.UPLOADING,
        "capture_ended_at": capture_ended_at,
        "phase_started_at": capture_ended_at,
        "deadline_at": capture_ended_at + SCAN_TIMEOUT,
    }


def get_processing_values(capture_ended_at: datetime) -> ColumnValues:
    return {
        **get_uploading_values(capture_ended_at),
        **get_new_job_values(),
        "state": ScanState.PROCESSING,
        "capture_phase": None,
    }


def get_finished_values(failure_reason: FailureReason | None) -> ColumnValues:
    return {
        "state": ScanState.FAILED if failure_reason else ScanState.READY,
        "failure_reason": failure_reason,
        "capture_phase": None,
        "phase_started_at": None,
        "deadline_at": None,
        "job_due_at": None,
    }


def match_attempt(scan_id: UUID, attempt_number: int) -> ColumnElement[bool]:
    return and_(Scan.id == scan_id, Scan.attempt_number == attempt_number)


def transition_scans(values: ColumnValues, *conditions: ColumnElement[bool]) -> Sequence[Scan]:
    """Write `values` to the scans that satisfy `conditions`, and return those scans."""
    statement = update(Scan).where(*conditions).values(values).returning(Scan)
    options = {"synchronize_session": False, "populate_existing": True}
    return db.session.scalars(statement, execution_options=options).all()


def fail_scans(reason: FailureReason, *conditions: ColumnElement[bool]) -> Sequence[Scan]:
    """Fail the unfinished scans that satisfy `conditions`, and return them."""
    return transition_scans(get_finished_values(reason), IS_UNFINISHED, *conditions)


def commit_scans(*changed_scans: Scan) -> None:
    """Commit the transaction, then notify the owners of `changed_scans`."""
    db.session.commit()
    for scan in changed_scans:
        emit_scan_changed(scan.user_id, scan.id)
