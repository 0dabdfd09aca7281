"""Run a job: process the stored mesh, then record the result or the failure."""

import logging
from io import BytesIO
from uuid import UUID

from statura.accounts.locking import lock_user_if_exists
from statura.accounts.models import User
from statura.errors import ServiceUnavailableError
from statura.extensions import db, get_storage
from statura.processing.errors import MeshRejectedError
from statura.processing.pipeline import ProcessedMesh, process_mesh
from statura.scans import jobs, metrics, states
from statura.scans.enums import FailureReason, ScanState
from statura.scans.models import MESH_OBJECT_NAME, Scan
from statura.storage.operations import cancel_purge, schedule_purge, stage_objects

logger = logging.getLogger(__name__)

# A run ends with no result only when its worker is killed, which the mesh itself may cause.
MAXIMUM_RUN_COUNT = 5


def process_next_scan(user_id: UUID) -> None:
    """Run one of the user's jobs. The next is enqueued behind other users' messages."""
    with jobs.try_lock_user_jobs(user_id) as is_locked:
        if not is_locked:
            return
        if job := jobs.claim_next_job(user_id):
            try:
                _run_job(job)
            except ServiceUnavailableError as error:
                logger.warning("Scan %s waits for storage: %s", job.scan_id, error)
                jobs.release_job(job)
                return
    if jobs.has_pending_job(user_id):
        jobs.enqueue_processing(user_id)


def stage_output_files(user_id: UUID, processed_mesh: ProcessedMesh) -> str:
    files = processed_mesh.files
    return stage_objects(user_id, {name: BytesIO(content) for name, content in files.items()})


def apply_result(scan: Scan, user: User, processed_mesh: ProcessedMesh, files_prefix: str) -> None:
    """Give a ready scan its measurements and staged files. The caller holds the user's lock."""
    cancel_purge(files_prefix)
    if scan.files_prefix:
        schedule_purge(scan.files_prefix)
    scan.files_prefix = files_prefix
    scan.circumferences_cm = {
        site: metrics.round_circumference(value_cm)
        for site, value_cm in processed_mesh.circumferences_cm.items()
    }
    scan.iliac_crest_cm = metrics.round_circumference(processed_mesh.iliac_crest_cm)
    metrics.update_metrics(scan, user)
    if user.baseline_scan_id is None:
        user.baseline_scan_id = scan.id


def _run_job(job: jobs.Job) -> None:
    outcome = _process_stored_mesh(job)
    if isinstance(outcome, FailureReason):
        _record_failure(job, outcome)
    else:
        _record_result(job, outcome)


def _process_stored_mesh(job: jobs.Job) -> ProcessedMesh | FailureReason:
    if job.run_count > MAXIMUM_RUN_COUNT:
        logger.error("Scan %s lost its worker %d times", job.scan_id, MAXIMUM_RUN_COUNT)
        return FailureReason.PROCESSING_ERROR
    try:
        mesh_bytes = get_storage().read_object(f"{job.mesh_prefix}{MESH_OBJECT_NAME}")
        return process_mesh(mesh_bytes, job.mesh_format, job.height_cm)
    except MeshRejectedError as error:
        return FailureReason(error.reason)
    except ServiceUnavailableError:
        raise
    except Exception:
        # This includes the worker's time limit and memory cap.
        logger.exception("Processing of scan %s raised an exception", job.scan_id)
        return FailureReason.PROCESSING_ERROR


def _record_result(job: jobs.Job, processed_mesh: ProcessedMesh) -> None:
    files_prefix = stage_output_files(job.user_id, processed_mesh)
    user = _lock_unchanged_user(job)
    ready_values = states.get_finished_values(failure_reason=None)
    scans = states.transition_scans(ready_values, job.match_scan()) if user else []
    if user and scans:
        apply_result(scans[0], user, processed_mesh, files_prefix)
        logger.info("Scan %s is ready", job.scan_id)
    else:
        schedule_purge(files_prefix)
    states.commit_scans(*scans)


def _record_failure(job: jobs.Job, reason: FailureReason) -> None:
    logger.info("Scan %s was not measured: %s", job.scan_id, reason)
    user = _lock_unchanged_user(job)
    if user is None:
        db.session.commit()
        return
    # A failed recomputation leaves the scan ready, with its previous circumferences.
    ready_scans = states.transition_scans(
        states.get_finished_values(failure_reason=None),
        job.match_scan(),
        Scan.state == ScanState.READY,
    )
    for scan in ready_scans:
        metrics.update_metrics(scan, user)
    states.commit_scans(*ready_scans, *states.fail_scans(reason, job.match_scan()))


def _lock_unchanged_user(job: jobs.Job) -> User | None:
    """Return the locked user, or None if it was deleted or its height corrected during the run."""
    user = lock_user_if_exists(job.user_id)
    return user if user and user.height_cm == job.height_cm else None
