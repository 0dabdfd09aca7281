"""Load simulated histories through the real pipeline. Safe to repeat and to interrupt."""

import secrets
from collections.abc import Sequence
from io import BytesIO
from uuid import uuid5

from statura.accounts.enums import Sex, Units
from statura.accounts.locking import lock_user
from statura.accounts.models import User
from statura.accounts.operations import find_user
from statura.accounts.passwords import hash_password
from statura.bodies.capture import create_capture_file
from statura.extensions import db
from statura.processing.loading import MeshFormat
from statura.processing.pipeline import process_mesh
from statura.samples.histories import HistoryScan, SampleHistory
from statura.samples.models import SampleProfile
from statura.scans.enums import ScanState
from statura.scans.job_runner import apply_result, stage_output_files
from statura.scans.models import MESH_OBJECT_NAME, Scan
from statura.scans.states import ColumnValues
from statura.storage.operations import cancel_purge, stage_objects


def load_samples(histories: Sequence[SampleHistory]) -> None:
    """Store each history's missing scans, and publish its profile once all of them exist."""
    for sort_index, history in enumerate(histories):
        user = _get_or_create_user(history)
        load_history(user, history.scans, {"is_sample": True})
        db.session.merge(
            SampleProfile(id=history.id, user_id=user.id, goal=history.goal, sort_index=sort_index)
        )
        db.session.commit()


def load_history(user: User, history_scans: Sequence[HistoryScan], values: ColumnValues) -> None:
    """Store each of `history_scans` that the user lacks, with the additional column `values`."""
    for index, history_scan in enumerate(history_scans):
        scan_id = uuid5(user.id, str(index))
        if db.session.get(Scan, scan_id) is None:
            _load_scan(user, history_scan, {"id": scan_id, **values})


def _get_or_create_user(history: SampleHistory) -> User:
    # The account routes refuse the reserved domain, so the address cannot log in or be reset.
    email = f"{history.id}@samples.invalid"
    user = find_user(email) or User(
        email=email,
        password_hash=hash_password(secrets.token_urlsafe()),
        name=history.display_name,
        sex=Sex(history.sex),
        birth_date=history.birth_date,
        height_cm=history.height_cm,
        units=Units.METRIC,
    )
    db.session.add(user)
    db.session.commit()
    return user


def _load_scan(user: User, history_scan: HistoryScan, values: ColumnValues) -> None:
    mesh_bytes = create_capture_file(history_scan.shape, history_scan.seed)
    processed_mesh = process_mesh(mesh_bytes, MeshFormat.PLY, user.height_cm)
    mesh_prefix = stage_objects(user.id, {MESH_OBJECT_NAME: BytesIO(mesh_bytes)})
    files_prefix = stage_output_files(user.id, processed_mesh)

    lock_user(user.id)
    scan = Scan(
        user_id=user.id,
        state=ScanState.READY,
        captured_at=history_scan.captured_at,
        capture_ended_at=history_scan.captured_at,
        time_zone=history_scan.time_zone,
        note=history_scan.note,
        tags=list(history_scan.tags),
        weight_kg=history_scan.shape.weight_kg,
        mesh_prefix=mesh_prefix,
        mesh_format=MeshFormat.PLY,
        **values,
    )
    db.session.add(scan)
    db.session.flush()
    cancel_purge(mesh_prefix)
    apply_result(scan, user, processed_mesh, files_prefix)
    db.session.commit()
