"""A capture on a scanner, from its start to the upload of its mesh."""

from uuid import UUID

from sqlalchemy import select

from statura.accounts.locking import lock_user
from statura.dates import get_current_time
from statura.errors import ConflictError, ErrorCode, NotFoundError
from statura.extensions import db
from statura.scanners.enums import ScannerStatus
from statura.scanners.models import Scanner
from statura.scans import jobs, queries, states
from statura.scans.enums import CapturePhase, FailureReason
from statura.scans.models import IS_ACTIVE_CAPTURE, MESH_OBJECT_NAME, Scan
from statura.storage.operations import cancel_purge, schedule_purge, stage_objects
from statura.web.uploads import MeshUpload


def start_capture(user_id: UUID, scan_id: UUID, time_zone: str) -> Scan:
    lock_user(user_id)
    if existing_scan := queries.find_repeated_scan(user_id, scan_id):
        return existing_scan
    scan = Scan(
        id=scan_id,
        user_id=user_id,
        scanner_id=lock_available_scanner(user_id).id,
        time_zone=time_zone,
        **states.get_capturing_values(get_current_time()),
    )
    db.session.add(scan)
    states.commit_scans(scan)
    return scan


def lock_available_scanner(user_id: UUID) -> Scanner:
    """Lock and return the user's scanner, or raise the reason why it cannot capture now."""
    scanner = db.session.scalar(
        select(Scanner).where(Scanner.user_id == user_id).with_for_update(key_share=True)
    )
    if scanner is None:
        raise ConflictError(ErrorCode.SCANNER_NOT_PAIRED, "the account has no paired scanner")
    if scanner.status is not ScannerStatus.ONLINE:
        raise ConflictError(ErrorCode.SCANNER_OFFLINE, f"scanner status is {scanner.status}")
    if db.session.scalar(select(Scan.id).where(Scan.scanner_id == scanner.id, IS_ACTIVE_CAPTURE)):
        raise ConflictError(ErrorCode.SCANNER_BUSY, "the scanner has an active capture")
    if scanner.weight_kg is None:
        raise ConflictError(ErrorCode.NO_WEIGHT, "the scanner reports no weight")
    return scanner


def advance_capture_phase(scan_id: UUID, attempt_number: int, phase: CapturePhase) -> None:
    """Enter `phase`, unless the capture has already reached it."""
    now = get_current_time()
    values: states.ColumnValues = (
        states.get_uploading_values(now)
        if phase is CapturePhase.UPLOADING
        else {"capture_phase": phase, "phase_started_at": now}
    )
    phases = list(CapturePhase)
    scans = states.transition_scans(
        values,
        states.match_attempt(scan_id, attempt_number),
        Scan.capture_phase.in_(phases[: phases.index(phase)]),
    )
    states.commit_scans(*scans)


def store_capture(
    scanner_id: UUID, scan_id: UUID, attempt_number: int, weight_kg: float, mesh: MeshUpload
) -> None:
    """Store the mesh, commit, then enqueue. Returning means that the upload is durable."""
    scan = _get_scanner_scan(scanner_id, scan_id)
    if scan.attempt_number == attempt_number and scan.capture_phase:
        mesh_prefix = stage_objects(scan.user_id, {MESH_OBJECT_NAME: mesh.content})
        values = {
            **states.get_processing_values(scan.capture_ended_at or get_current_time()),
            "weight_kg": weight_kg,
            "mesh_prefix": mesh_prefix,
            "mesh_format": mesh.mesh_format,
        }
        is_attempt = states.match_attempt(scan_id, attempt_number)
        is_own_scan = Scan.scanner_id == scanner_id
        if states.transition_scans(values, is_attempt, is_own_scan, IS_ACTIVE_CAPTURE):
            cancel_purge(mesh_prefix)
            states.commit_scans(scan)
            jobs.enqueue_processing(scan.user_id)
            return
        # A duplicate upload or a cancellation committed while the mesh was being written.
        schedule_purge(mesh_prefix)
        db.session.commit()
        scan = _get_scanner_scan(scanner_id, scan_id)

    is_repeated_upload = scan.attempt_number == attempt_number and scan.mesh_prefix is not None
    if not is_repeated_upload:
        raise ConflictError(
            ErrorCode.CAPTURE_NOT_ACTIVE, f"attemptNumber {attempt_number} is not being captured"
        )


def fail_capture(
    scanner_id: UUID, scan_id: UUID, attempt_number: int, reason: FailureReason
) -> None:
    scan = _get_scanner_scan(scanner_id, scan_id)
    is_attempt = states.match_attempt(scan.id, attempt_number)
    states.commit_scans(*states.fail_scans(reason, is_attempt, IS_ACTIVE_CAPTURE))


def _get_scanner_scan(scanner_id: UUID, scan_id: UUID) -> Scan:
    scan = db.session.get(Scan, scan_id, populate_existing=True)
    if scan is None or scan.scanner_id != scanner_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"scan {scan_id} does not exist")
    return scan
