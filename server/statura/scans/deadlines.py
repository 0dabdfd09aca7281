"""Failure of scans that make no progress."""

from datetime import datetime, timedelta

from sqlalchemy import exists

from statura.scanners.models import Scanner
from statura.scans import states
from statura.scans.enums import FailureReason, ScanState
from statura.scans.models import Scan

# With the interval of the periodic task, the user learns of a silent scanner within a minute.
CAPTURE_HEARTBEAT_TIMEOUT = timedelta(seconds=45)


def fail_expired_scans(now: datetime) -> None:
    """Fail scans with deadline_at <= now, and captures whose scanner sends no heartbeat.

    A scanner that is uploading keeps its mesh through an outage, so it has until the deadline.
    """
    is_scanner_silent = exists().where(
        Scanner.id == Scan.scanner_id, Scanner.last_seen_at <= now - CAPTURE_HEARTBEAT_TIMEOUT
    )
    offline_scans = states.fail_scans(
        FailureReason.SCANNER_OFFLINE, Scan.state == ScanState.CAPTURING, is_scanner_silent
    )
    overdue_scans = states.fail_scans(FailureReason.TIMED_OUT, Scan.deadline_at <= now)
    states.commit_scans(*offline_scans, *overdue_scans)
