"""Changes that a user makes to an existing scan."""

from uuid import UUID

from sqlalchemy import select

from statura.accounts.locking import lock_user
from statura.accounts.models import User
from statura.accounts.sessions import VerifiedSession, record_edit_sequence_number
from statura.dates import get_current_time
from statura.errors import ConflictError, ErrorCode
from statura.extensions import db
from statura.scans import jobs, metrics, states
from statura.scans.captures import lock_available_scanner
from statura.scans.enums import FailureReason, ScanState
from statura.scans.imports import require_adult_at_capture
from statura.scans.models import Scan
from statura.scans.queries import get_scan
from statura.scans.schemas import ScanPatch
from statura.storage.operations import schedule_purge

IMPORT_FIELDS = {"weight_kg", "captured_at", "time_zone"}
SERVER_FAULTS = {FailureReason.TIMED_OUT, FailureReason.PROCESSING_ERROR}


def update_scan(session: VerifiedSession, scan_id: UUID, patch: ScanPatch) -> Scan:
    user = lock_user(session.user.id)
    scan = get_scan(user.id, scan_id)
    if patch.sequence_number is not None:
        record_edit_sequence_number(session, patch.sequence_number)
    if patch.model_fields_set & IMPORT_FIELDS:
        _correct_import(scan, user, patch)
    if patch.note is not None:
        scan.note = patch.note
    if patch.tags is not None:
        scan.tags = patch.tags
    if patch.health_synced_at is not None:
        _require_ready(scan)
        if patch.metrics_version in (None, scan.metrics_version):
            scan.health_synced_at = patch.health_synced_at
    db.session.commit()
    return scan


def delete_scan(user_id: UUID, scan_id: UUID) -> None:
    user = lock_user(user_id)
    # The row lock keeps an upload from attaching a mesh that this transaction would not purge.
    scan = get_scan(user_id, scan_id, for_update=True)
    if user.baseline_scan_id == scan.id:
        user.baseline_scan_id = db.session.scalar(
            select(Scan.id)
            .where(Scan.user_id == user_id, Scan.state == ScanState.READY, Scan.id != scan.id)
            .order_by(Scan.captured_at, Scan.id)
            .limit(1)
        )
    for prefix in filter(None, (scan.mesh_prefix, scan.files_prefix)):
        schedule_purge(prefix)
    db.session.delete(scan)
    states.commit_scans(scan)


def set_baseline(user_id: UUID, scan_id: UUID) -> User:
    user = lock_user(user_id)
    _require_ready(get_scan(user_id, scan_id))
    user.baseline_scan_id = scan_id
    db.session.commit()
    return user


def retry_scan(user_id: UUID, scan_id: UUID) -> Scan:
    lock_user(user_id)
    scan = get_scan(user_id, scan_id)
    if scan.state is not ScanState.FAILED:
        raise ConflictError(
            ErrorCode.SCAN_NOT_RETRYABLE, f"scan state is {scan.state}; expected failed"
        )

    if scan.mesh_prefix and scan.failure_reason in SERVER_FAULTS:
        _start_next_attempt(scan, states.get_processing_values(get_current_time()))
        jobs.enqueue_processing(user_id)
    elif scan.scanner_id:
        scanner = lock_available_scanner(user_id)
        if scan.mesh_prefix:
            schedule_purge(scan.mesh_prefix)
        values = states.get_capturing_values(get_current_time())
        _start_next_attempt(scan, {**values, "scanner_id": scanner.id})
    else:
        raise ConflictError(
            ErrorCode.SCAN_NOT_RETRYABLE, f"the imported mesh was refused: {scan.failure_reason}"
        )
    return scan


def _start_next_attempt(scan: Scan, values: states.ColumnValues) -> None:
    scans = states.transition_scans(
        {**values, "attempt_number": scan.attempt_number + 1, "failure_reason": None},
        states.match_attempt(scan.id, scan.attempt_number),
        Scan.state == ScanState.FAILED,
    )
    states.commit_scans(*scans)


def _correct_import(scan: Scan, user: User, patch: ScanPatch) -> None:
    if scan.scanner_id is not None:
        raise ConflictError(
            ErrorCode.SCAN_NOT_IMPORTED,
            "weightKg, capturedAt and timeZone can be corrected only on an import",
        )
    changed_names = scan.update_columns(patch.model_dump(include=IMPORT_FIELDS, exclude_unset=True))
    if "captured_at" in changed_names:
        require_adult_at_capture(user, scan.captured_at, scan.time_zone)
    if changed_names and scan.state is ScanState.READY:
        metrics.update_metrics(scan, user)


def _require_ready(scan: Scan) -> None:
    if scan.state is not ScanState.READY:
        raise ConflictError(ErrorCode.SCAN_NOT_READY, f"scan state is {scan.state}; expected ready")
