"""Requests while PostgreSQL or Redis is unreachable."""

from datetime import timedelta

import pytest
from flask import request_finished
from sqlalchemy import func, select

from statura.app import create_app
from statura.extensions import db
from tests.api.clients import AppClient


@pytest.fixture
def create_client(client, settings, storage):
    """Return a function that connects `client`'s session to an instance with other settings."""

    def create_app_client(**overrides):
        new_client = AppClient(create_app(settings.model_copy(update=overrides), storage))
        new_client.set_token(client.access_token)
        return new_client

    return create_app_client


@pytest.fixture
def client_without_redis(create_client, closed_port):
    return create_client(redis_url=f"redis://127.0.0.1:{closed_port}")


def test_upload_during_a_redis_outage_is_processed_afterwards(
    client, client_without_redis, clock, worker
):
    scan_id = client_without_redis.import_scan().json["id"]
    worker.messages.clear()

    clock.shift(timedelta(seconds=10))
    worker.run_periodic_tasks()

    assert client.get_scan(scan_id)["state"] == "ready"


def test_password_reset_during_a_redis_outage_is_unavailable(client_without_redis):
    response = client_without_redis.post("/auth/password-reset", json={"email": "ada@example.com"})

    assert response.status_code == 503


def test_health_is_ok(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_health_is_degraded_without_redis(client_without_redis):
    assert client_without_redis.get("/health").json == {"status": "degraded"}


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_is_unavailable_and_not_unauthorized(create_client, closed_port, path):
    client = create_client(database_url=f"postgresql://127.0.0.1:{closed_port}/statura")

    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_database_lost_after_the_last_query_keeps_the_response(app, client, execute_sql):
    def terminate_connection(_app, **_signal_arguments):
        process_id = db.session.scalar(select(func.pg_backend_pid()))
        execute_sql("SELECT pg_terminate_backend(:process_id, 10000)", process_id=process_id)

    with request_finished.connected_to(terminate_connection, app):
        assert client.get("/me").status_code == 200
