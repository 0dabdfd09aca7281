from pathlib import Path

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from statura.app import create_app
from statura.extensions import Model, db
from statura.migrations.commands import create_alembic_config
from tests.api.clients import AppClient


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_upgrade_keeps_the_rows_of_the_initial_schema(create_empty_database, settings, storage):
    database_url = create_empty_database()
    command.upgrade(create_alembic_config(database_url), "0001")
    app = create_app(
        settings.model_copy(update={"database_url": database_url}),
        storage,
        {"RATELIMIT_STORAGE_URI": "memory://"},
    )
    with app.app_context(), db.engine.begin() as connection:
        connection.exec_driver_sql(Path(__file__).with_name("initial_schema_rows.sql").read_text())

    result = app.test_cli_runner().invoke(args=["db", "upgrade"])

    assert result.exit_code == 0
    client = AppClient(app)
    client.use_session(client.log_in().json)
    [scan] = client.get("/scans").json["items"]
    assert (scan["note"], scan["tags"]) == ("Fasted", ["cut", "morning"])
    assert client.get("/me").json["baselineScanId"] == scan["id"]
    assert client.get("/scanner").json["serial"] == "STA-1"
    assert client.get("/export.csv").text.splitlines()[1] == (
        "2026-01-01,154.3,30.0,108.0,46.3,0.80,"
        "13.0,36.2,31.5,39.4,11.0,11.2,9.4,9.6,22.4,22.6,14.2,14.4"
    )
