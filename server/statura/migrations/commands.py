import click
from alembic import command
from alembic.config import Config
from flask.cli import AppGroup

from statura.extensions import get_settings

commands = AppGroup("db", help="Manage the database schema.")


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "statura:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@commands.command("upgrade")
def run_upgrade() -> None:
    """Apply the pending migrations."""
    upgrade_database(get_settings().database_url)


@commands.command("revision")
@click.argument("message")
def create_revision(message: str) -> None:
    """Write a migration from the difference between the models and the database."""
    config = create_alembic_config(get_settings().database_url)
    command.revision(config, message, autogenerate=True)
