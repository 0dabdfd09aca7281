"""Check the backing services, then create and migrate the development database."""

import shutil
import sys
from urllib.parse import urlsplit

from redis import RedisError
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from dev.settings import DevSettings
from statura.migrations.commands import upgrade_database
from statura.redis_connection import ping_redis


def prepare_services(settings: DevSettings, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except DBAPIError as error:
        sys.exit(_describe_failure("PostgreSQL", "DATABASE_URL", settings.database_url, error.orig))
    try:
        ping_redis(settings.redis_url)
    except RedisError as error:
        sys.exit(_describe_failure("Redis", "REDIS_URL", settings.redis_url, error))
    upgrade_database(settings.database_url)

    settings.objects_directory.mkdir(parents=True, exist_ok=True)
    if reset:
        # Only what the stack wrote: DATA_DIRECTORY may name a directory with other content.
        shutil.rmtree(settings.objects_directory)
        settings.mail_file.unlink(missing_ok=True)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = make_url(database_url).database
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    with _connect_to_server(database_url) as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def _describe_failure(service: str, setting: str, url: str, error: BaseException | None) -> str:
    address = urlsplit(url).netloc.rpartition("@")[2]
    cause = str(error).partition("\n")[0]
    return f"Cannot use {service} at {address} ({setting}): {cause}"
