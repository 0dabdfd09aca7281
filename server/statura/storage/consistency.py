"""Differences between the database and object storage, which a restore of either one causes."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, union, update

from statura.extensions import db, get_storage
from statura.processing.outputs.files import OutputFile
from statura.scans.jobs import get_new_job_values
from statura.scans.models import MESH_OBJECT_NAME, Scan
from statura.storage.models import PendingPurge
from statura.storage.operations import USERS_PREFIX, schedule_purge

# A shorter key, such as another tool's directory marker, shares its prefix with live objects.
STAGED_PREFIX_PATTERN = re.compile(f"{USERS_PREFIX}[^/]+/[^/]+/")


@dataclass(frozen=True)
class Inconsistencies:
    orphaned_prefixes: set[str]
    scan_ids_without_mesh: list[UUID]
    # These have a mesh, from which the files can be rebuilt.
    scan_ids_without_files: list[UUID]


def find_inconsistencies() -> Inconsistencies:
    """Compare rows with objects. The order of the three reads makes this safe on a live server:
    objects are written before a scan references them, and after a PendingPurge does."""
    scans = db.session.execute(select(Scan.id, Scan.mesh_prefix, Scan.files_prefix)).all()
    keys = set(get_storage().list_keys(USERS_PREFIX))
    referenced_prefixes = db.session.scalars(
        union(select(Scan.mesh_prefix), select(Scan.files_prefix), select(PendingPurge.prefix))
    )

    stored_prefixes = {match[0] for key in keys if (match := STAGED_PREFIX_PATTERN.match(key))}
    orphaned_prefixes = stored_prefixes.difference(referenced_prefixes)
    scan_ids_without_mesh = []
    scan_ids_without_files = []
    for scan_id, mesh_prefix, files_prefix in scans:
        if mesh_prefix and f"{mesh_prefix}{MESH_OBJECT_NAME}" not in keys:
            scan_ids_without_mesh.append(scan_id)
        elif files_prefix and any(f"{files_prefix}{name}" not in keys for name in OutputFile):
            scan_ids_without_files.append(scan_id)
    return Inconsistencies(orphaned_prefixes, scan_ids_without_mesh, scan_ids_without_files)


def schedule_repairs(inconsistencies: Inconsistencies) -> None:
    """Have the workers purge the orphans and rebuild the missing files. No scan is deleted."""
    for prefix in inconsistencies.orphaned_prefixes:
        schedule_purge(prefix)
    for scan_id in inconsistencies.scan_ids_without_files:
        db.session.execute(update(Scan).where(Scan.id == scan_id).values(get_new_job_values()))
    db.session.commit()
