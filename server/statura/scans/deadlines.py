"""Failure of scans that make no progress."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import exists

from statura.scanners.models import Scanner
from statura.scans import states
from statura.scans.enums import FailureReason, ScanState
from statura.scans.models import Scan
from statura.uptime import has_outage_since

# With the interval of the periodic task, the user learns of an offline scanner within a minute.
CAPTURE_HEARTBEAT_TIMEOUT = timedelta(seconds=45)


def fail_expired_scans(now: datetime) -> None:
    """Fail scans with deadline_at <= now, and captures whose scanner sends no heartbeat.

    A scanner that is uploading keeps its mesh through an outage, so it has until the deadline.
    """
    offline_scans = _fail_offline_captures(now)
    overdue_scans = states.fail_scans(FailureReason.TIMED_OUT, Scan.deadline_at <= now)
    states.commit_scans(*offline_scans, *overdue_scans)


def _fail_offline_captures(now: datetime) -> Sequence[Scan]:
    heartbeat_cutoff = now - CAPTURE_HEARTBEAT_TIMEOUT
    if has_outage_since(heartbeat_cutoff, now):
        return []
    is_scanner_offline = exists().where(
        Scanner.id == Scan.scanner_id, Scanner.last_seen_at <= heartbeat_cutoff
    )
    return states.fail_scans(
        FailureReason.SCANNER_OFFLINE, Scan.state == ScanState.CAPTURING, is_scanner_offline
    )
