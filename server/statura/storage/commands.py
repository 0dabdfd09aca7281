import click
from flask.cli import AppGroup

from statura.storage.consistency import find_inconsistencies, schedule_repairs

commands = AppGroup("storage", help="Manage stored objects.")


@commands.command("check")
@click.option("--repair", is_flag=True, help="Delete orphaned objects and rebuild missing files.")
def check_storage(repair: bool) -> None:
    """List the differences between the database and the bucket."""
    inconsistencies = find_inconsistencies()
    lines = [
        *(f"{prefix} is orphaned" for prefix in sorted(inconsistencies.orphaned_prefixes)),
        *(f"scan {scan_id} has no mesh" for scan_id in inconsistencies.scan_ids_without_mesh),
        *(f"scan {scan_id} lacks files" for scan_id in inconsistencies.scan_ids_without_files),
    ]
    click.echo("\n".join(lines) or "The database and the bucket agree.")
    if repair:
        schedule_repairs(inconsistencies)
