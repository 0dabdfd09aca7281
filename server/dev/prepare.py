"""Check the backing services, then create and migrate the development database."""

import sys
from urllib.parse import urlsplit

from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from dev.settings import DevSettings
from statura.extensions import REDIS_OPTIONS
from statura.migrations.commands import upgrade_database


def prepare_services(settings: DevSettings) -> None:
    try:
        create_database(settings.database_url)
    except DBAPIError as error:
        sys.exit(_describe_failure("PostgreSQL", "DATABASE_URL", settings.database_url, error.orig))
    try:
        with Redis.from_url(settings.redis_url, **REDIS_OPTIONS) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(_describe_failure("Redis", "REDIS_URL", settings.redis_url, error))
    upgrade_database(settings.database_url)
    settings.data_directory.mkdir(parents=True, exist_ok=True)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = sql.Identifier(str(url.database)).as_string()
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def _describe_failure(service: str, setting: str, url: str, error: BaseException | None) -> str:
    address = urlsplit(url).netloc.rpartition("@")[2]
    cause = str(error).partition("\n")[0]
    return f"Cannot use {service} at {address} ({setting}): {cause}"
