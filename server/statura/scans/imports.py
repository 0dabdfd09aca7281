"""Scans made from a mesh file of another scanner."""

from datetime import datetime

from statura.accounts.locking import lock_user
from statura.accounts.models import User
from statura.dates import ADULT_AGE_YEARS, compute_age_years, get_current_time, get_local_date
from statura.errors import ErrorCode, InvalidInputError
from statura.extensions import db
from statura.scans import jobs, queries, states
from statura.scans.models import MESH_OBJECT_NAME, Scan
from statura.scans.schemas import ScanImport
from statura.storage.operations import cancel_purge, schedule_purge, stage_objects


def import_scan(user: User, request: ScanImport) -> Scan:
    if existing_scan := queries.find_repeated_scan(user.id, request.id):
        return existing_scan
    require_adult_at_capture(user, request.captured_at, request.time_zone)
    mesh_prefix = stage_objects(user.id, {MESH_OBJECT_NAME: request.file.content})

    lock_user(user.id)
    # A duplicate request may have committed while the mesh was being written.
    if existing_scan := queries.find_repeated_scan(user.id, request.id):
        schedule_purge(mesh_prefix)
        db.session.commit()
        return existing_scan
    scan = Scan(
        id=request.id,
        user_id=user.id,
        captured_at=request.captured_at,
        time_zone=request.time_zone,
        weight_kg=request.weight_kg,
        mesh_prefix=mesh_prefix,
        mesh_format=request.file.mesh_format,
        **states.get_processing_values(get_current_time()),
    )
    db.session.add(scan)
    cancel_purge(mesh_prefix)
    states.commit_scans(scan)
    jobs.enqueue_processing(user.id)
    return scan


def require_adult_at_capture(user: User, captured_at: datetime, time_zone: str) -> None:
    if compute_age_years(user.birth_date, get_local_date(captured_at, time_zone)) < ADULT_AGE_YEARS:
        raise InvalidInputError(
            ErrorCode.UNDER_AGE,
            f"capturedAt gives an age at capture below {ADULT_AGE_YEARS}",
            field="capturedAt",
        )
