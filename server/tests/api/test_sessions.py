from datetime import timedelta

import jwt
import pytest

from tests.api.clients import AppClient, create_bearer_header


def test_access_token_expires(client, clock):
    clock.shift(timedelta(minutes=16))

    assert client.get("/me").status_code == 401


def test_refresh_restores_access_after_months_offline(client, clock, worker):
    clock.shift(timedelta(days=300))
    worker.run_periodic_tasks()

    client.use_session(client.refresh_session(client.refresh_token).json)

    assert client.get("/me").status_code == 200


def test_refresh_token_works_again_after_a_lost_response(client):
    client.refresh_session(client.refresh_token)

    client.use_session(client.refresh_session(client.refresh_token).json)

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("reusing_client_id", "expected_status"),
    [("first-client-0001", 200), ("second-client-0002", 401), (None, 401)],
)
def test_reuse_keeps_the_session_only_for_the_client_that_refreshed(
    client, reusing_client_id, expected_status
):
    superseded_token = client.refresh_token
    client.use_session(client.refresh_session(superseded_token, "first-client-0001").json)
    client.get("/me")

    assert client.refresh_session(superseded_token, reusing_client_id).status_code == 401
    assert client.get("/me").status_code == expected_status


def test_reuse_after_the_successor_refresh_token_was_used_ends_the_session(client):
    successor = client.refresh_session(client.refresh_token).json
    latest = client.refresh_session(successor["refreshToken"]).json

    assert client.refresh_session(client.refresh_token).status_code == 401
    assert client.refresh_session(latest["refreshToken"]).status_code == 401


def test_reuse_after_the_successor_access_token_was_used_ends_the_session(client):
    stolen_token = client.refresh_token
    client.use_session(client.refresh_session(stolen_token).json)
    client.get("/me")

    assert client.refresh_session(stolen_token).status_code == 401
    assert client.get("/me").status_code == 401


def test_request_in_flight_with_the_previous_access_token_succeeds(client):
    previous_token = client.access_token
    client.use_session(client.refresh_session(client.refresh_token).json)
    client.get("/me")

    assert client.get("/me", headers=create_bearer_header(previous_token)).status_code == 200


def test_log_out_revokes_both_tokens(client):
    client.log_out()

    assert client.get("/me").status_code == 401
    assert client.refresh_session(client.refresh_token).status_code == 401


def test_log_out_keeps_the_other_sessions(app, client):
    second_client = AppClient(app)
    second_client.use_session(second_client.log_in().json)

    client.log_out()

    assert second_client.get("/me").status_code == 200


def test_token_types_are_not_interchangeable(client):
    assert client.get("/me", headers=create_bearer_header(client.refresh_token)).status_code == 401
    assert client.refresh_session(client.access_token).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer \xff", "Basic YTpi"])
def test_malformed_authorization_is_unauthorized(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_forged_token_is_unauthorized(client, key, algorithm):
    claims = jwt.decode(client.access_token, options={"verify_signature": False})
    client.set_token(jwt.encode(claims, key, algorithm))

    assert client.get("/me").status_code == 401


def test_session_unused_for_a_year_is_deleted(client, clock, worker, execute_sql):
    clock.shift(timedelta(days=365))

    worker.run_periodic_tasks()

    assert execute_sql("TABLE sessions") == []
