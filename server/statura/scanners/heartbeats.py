"""Heartbeats, which are most of the server's traffic."""

from sqlalchemy import bindparam, select, text

from statura.accounts.models import User
from statura.dates import get_current_time
from statura.events import emit_scanner_changed
from statura.extensions import db
from statura.scanners.models import Scanner
from statura.scanners.schemas import ActiveCapture, Heartbeat
from statura.scans.captures import advance_capture_phase
from statura.scans.models import IS_ACTIVE_CAPTURE, Scan
from statura.scans.schemas import MAXIMUM_WEIGHT_KG, MINIMUM_WEIGHT_KG

ACTIVE_CAPTURE_QUERY = (
    select(Scan.id.label("scan_id"), Scan.attempt_number, User.height_cm, User.sex)
    .join(User, User.id == Scan.user_id)
    .where(Scan.scanner_id == bindparam("scanner_id"), IS_ACTIVE_CAPTURE)
)


def record_heartbeat(scanner: Scanner, heartbeat: Heartbeat) -> ActiveCapture | None:
    """Store the scanner's status and return its active capture, if any."""
    previous_reading = (scanner.status, scanner.weight_kg)
    # The next heartbeat replaces one that a crash loses, so the commit need not wait for the disk.
    db.session.execute(text("SET LOCAL synchronous_commit = off"))
    scanner.firmware = heartbeat.firmware
    scanner.last_seen_at = get_current_time()
    scanner.last_weight_kg = heartbeat.weight_kg if _is_body_weight(heartbeat.weight_kg) else None
    capture = _find_active_capture(scanner)
    db.session.commit()

    if scanner.user_id and (scanner.status, scanner.weight_kg) != previous_reading:
        emit_scanner_changed(scanner.user_id)
    if (
        capture
        and heartbeat.capture_phase
        and heartbeat.scan_id == capture.scan_id
        and heartbeat.attempt_number == capture.attempt_number
    ):
        advance_capture_phase(capture.scan_id, capture.attempt_number, heartbeat.capture_phase)
    return capture


def _is_body_weight(weight_kg: float | None) -> bool:
    return weight_kg is not None and MINIMUM_WEIGHT_KG <= weight_kg <= MAXIMUM_WEIGHT_KG


def _find_active_capture(scanner: Scanner) -> ActiveCapture | None:
    row = db.session.execute(ACTIVE_CAPTURE_QUERY, {"scanner_id": scanner.id}).first()
    return ActiveCapture.model_validate(row) if row else None
