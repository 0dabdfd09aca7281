import socket
from datetime import UTC, datetime
from functools import partial
from itertools import count
from uuid import uuid4

import pytest
from celery.signals import before_task_publish
from sqlalchemy import make_url, text
from werkzeug.security import generate_password_hash

from dev.prepare import create_database, drop_database
from dev.settings import DevSettings
from statura.app import create_app
from statura.extensions import db
from statura.mail import mail
from statura.migrations.commands import upgrade_database
from tests.api.clients import AppClient, DeviceClient
from tests.api.fakes import FakePipeline, FakeStorage, FakeWorker

TEST_CONFIG = {
    "CELERY_BROKER_URL": "memory://",
    "RATELIMIT_STORAGE_URI": "memory://",
    "MAIL_SUPPRESS_SEND": True,
}


@pytest.fixture(scope="session")
def create_empty_database():
    """Return a function that creates a database on the development server and returns its URL."""
    server_url = make_url(DevSettings().database_url)
    database_urls = []

    def create_unique_database():
        url = server_url.set(database=f"statura_test_{uuid4().hex}")
        database_urls.append(url.render_as_string(hide_password=False))
        create_database(database_urls[-1])
        return database_urls[-1]

    yield create_unique_database
    for database_url in database_urls:
        drop_database(database_url)


@pytest.fixture(scope="session")
def settings(create_empty_database):
    return DevSettings(
        database_url=create_empty_database(),
        rate_limit_multiplier=1,
        support_email="support@example.com",
    )


@pytest.fixture(scope="session")
def shared_app(settings):
    upgrade_database(settings.database_url)
    app = create_app(settings, FakeStorage(), TEST_CONFIG)
    app.extensions["celery"].loader.import_default_modules()
    return app


@pytest.fixture
def app(shared_app, storage, pipeline, clock, worker, monkeypatch):
    """The application with empty tables, fake collaborators and a fast password hash."""
    fast_hash = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("statura.accounts.passwords.generate_password_hash", fast_hash)
    shared_app.extensions["storage"] = storage
    shared_app.extensions["celery"].set_current()
    shared_app.extensions["celery"].set_default()
    yield shared_app
    for limiter in shared_app.extensions["limiter"]:
        limiter.reset()
    with shared_app.app_context():
        for table in ("scans", "scanners", "users", "pending_purges", "api_uptime"):
            db.session.execute(text(f"DELETE FROM {table}"))
        db.session.commit()


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2026, 7, 1, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def storage():
    return FakeStorage()


@pytest.fixture
def pipeline(monkeypatch):
    pipeline = FakePipeline()
    monkeypatch.setattr("statura.scans.job_runner.process_mesh", pipeline)
    monkeypatch.setattr("statura.samples.operations.process_mesh", pipeline)
    return pipeline


@pytest.fixture
def worker(shared_app):
    worker = FakeWorker(shared_app.extensions["celery"])
    before_task_publish.connect(worker.record_message)
    yield worker
    before_task_publish.disconnect(worker.record_message)


@pytest.fixture
def outbox():
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def anonymous_client(app):
    return AppClient(app)


@pytest.fixture
def client(app):
    client = AppClient(app)
    client.use_session(client.sign_up().json)
    return client


@pytest.fixture
def other_client(app):
    client = AppClient(app)
    client.use_session(client.sign_up(email="grace@example.com").json)
    return client


@pytest.fixture
def register_device(app):
    serial_numbers = count(1)

    def register_next_device():
        serial = f"TEST-{next(serial_numbers)}"
        result = app.test_cli_runner().invoke(args=["scanners", "register", serial])
        device = DeviceClient(app)
        device.set_token(result.output.strip())
        return device

    return register_next_device


@pytest.fixture
def device(client, register_device):
    """A scanner that is paired with `client`, online, and has someone on its platform."""
    device = register_device()
    client.pair_scanner(device.fetch_claim_token())
    device.send_heartbeat()
    return device


@pytest.fixture
def capture_id(client, device):
    """The id of a scan that `device` has started to capture."""
    return client.start_capture().json["id"]


@pytest.fixture
def create_scan(client, worker):
    """Return a function that imports and processes a scan, and returns its JSON."""

    def import_and_process_scan(**overrides):
        scan_id = client.import_scan(**overrides).json["id"]
        worker.run_queued_tasks()
        return client.get_scan(scan_id)

    return import_and_process_scan


@pytest.fixture
def execute_sql(app):
    def execute_statement(statement, **parameters):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def closed_port():
    """A loopback port that this test holds and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
