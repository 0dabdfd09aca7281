import click
from flask.cli import AppGroup

from statura.samples import operations
from statura.samples.histories import SAMPLE_HISTORIES

commands = AppGroup("samples", help="Manage the sample profiles.")


@commands.command("load")
def load_samples() -> None:
    """Build, process and store the sample scans that are missing."""
    operations.load_samples(SAMPLE_HISTORIES)
    click.echo(f"{len(SAMPLE_HISTORIES)} samples are loaded.")
