import click
from flask.cli import AppGroup

from statura.scanners import operations

commands = AppGroup("scanners", help="Manage scanners.")


@commands.command("register")
@click.argument("serial")
@click.option("--replace-secret", is_flag=True, help="Revoke the secret of a registered SERIAL.")
def register_scanner(serial: str, replace_secret: bool) -> None:
    """Register SERIAL and print its secret, which the server does not keep."""
    if operations.find_scanner(serial) and not replace_secret:
        raise click.ClickException(f"serial {serial} is already registered; see --replace-secret")
    click.echo(operations.issue_scanner_secret(serial))
