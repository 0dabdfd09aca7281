from datetime import timedelta

import pytest

from statura.accounts import operations
from statura.accounts.passwords import is_password_correct
from statura.extensions import Model
from tests.api.clients import PASSWORD, AppClient


def test_sign_up_returns_a_session_with_the_profile(anonymous_client):
    response = anonymous_client.sign_up(units="imperial")

    assert response.status_code == 201
    assert response.json["user"] == {
        "id": response.json["user"]["id"],
        "email": "ada@example.com",
        "name": "Ada",
        "sex": "female",
        "birthDate": "1990-06-12",
        "heightCm": 172.5,
        "units": "imperial",
        "baselineScanId": None,
        "healthConnected": False,
        "createdAt": "2026-07-01T12:00:00Z",
    }


def test_sign_up_refuses_an_email_that_differs_only_by_case(client):
    response = client.sign_up(email="ADA@Example.com")

    assert response.status_code == 409
    assert response.json["fieldErrors"] == {"email": "email_taken"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "ada@", "invalid_email"),
        ("email", "jürgen@example.com", "invalid_email"),
        ("password", "1234567", "password_too_short"),
        ("password", "x" * 257, "too_long"),
        ("name", "   ", "required"),
        ("sex", "unknown", "invalid_value"),
        ("birthDate", "2008-07-02", "under_age"),
        ("birthDate", "1890-01-01", "out_of_range"),
        ("heightCm", 1.72, "out_of_range"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field, value, expected_code):
    response = anonymous_client.sign_up(**{field: value})

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {field: expected_code}


def test_sign_up_is_allowed_on_the_eighteenth_birthday(anonymous_client):
    assert anonymous_client.sign_up(birthDate="2008-07-01").status_code == 201


def test_validation_error_does_not_echo_the_password(anonymous_client):
    assert "hunter2" not in anonymous_client.sign_up(password="hunter2").text


def test_log_in_ignores_case_and_surrounding_space_in_the_email(client):
    assert client.log_in(email=" Ada@EXAMPLE.com ").status_code == 200


def test_password_is_not_trimmed(client):
    assert client.log_in(password=f"{PASSWORD} ").status_code == 401


def test_password_matches_in_either_unicode_form(anonymous_client):
    anonymous_client.sign_up(password="caf\u00e9 au lait")

    assert anonymous_client.log_in(password="cafe\u0301 au lait").status_code == 200


def test_log_in_does_not_reveal_whether_the_email_exists(client):
    wrong_password_response = client.log_in(password="incorrect")
    unknown_email_response = client.log_in(email="nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json == unknown_email_response.json


def test_log_in_hashes_the_password_of_an_unknown_email(anonymous_client, monkeypatch):
    hashed_passwords = []
    monkeypatch.setattr("statura.accounts.operations.hash_password", hashed_passwords.append)

    anonymous_client.log_in(password="incorrect")

    assert hashed_passwords == ["incorrect"]


def test_editing_units_and_name_keeps_the_height(client):
    client.patch("/me", json={"units": "imperial"})
    client.patch("/me", json={"name": "Ada L."})

    user = client.get("/me").json
    assert (user["name"], user["units"], user["heightCm"]) == ("Ada L.", "imperial", 172.5)


@pytest.mark.parametrize("patch", [{"name": None}, {"email": "new@example.com"}])
def test_null_or_unknown_field_is_refused(client, patch):
    assert client.patch("/me", json=patch).status_code == 422


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return client.put("/me/password", json=body)


def test_password_change_replaces_the_password(client):
    change_password(client)

    assert client.log_in().status_code == 401
    assert client.log_in(password="a new password").status_code == 200


def test_password_change_ends_only_the_other_sessions(app, client):
    second_client = AppClient(app)
    second_client.use_session(second_client.log_in().json)

    change_password(client)

    assert client.get("/me").status_code == 200
    assert second_client.get("/me").status_code == 401


def test_log_in_that_overlaps_a_password_change_is_refused(client, monkeypatch):
    def verify_after_change(password_hash, password):
        monkeypatch.setattr(operations, "is_password_correct", is_password_correct)
        change_password(client)
        return is_password_correct(password_hash, password)

    monkeypatch.setattr(operations, "is_password_correct", verify_after_change)

    assert client.log_in().status_code == 401


def test_password_change_needs_the_current_password(client):
    response = change_password(client, current_password="incorrect")

    assert response.status_code == 403
    assert response.json["fieldErrors"] == {"currentPassword": "wrong_password"}


def test_account_deletion_needs_the_password(client):
    assert client.delete("/me", json={"password": "incorrect"}).status_code == 403


def test_account_deletion_leaves_only_the_unpaired_scanner_row(
    client, capture_id, create_scan, clock, worker, execute_sql
):
    client.post("/auth/password-reset", json={"email": "ada@example.com"})
    create_scan()

    client.delete("/me", json={"password": PASSWORD})
    worker.run_periodic_tasks()
    # The purge's row exists until its second pass.
    clock.shift(timedelta(minutes=2))
    worker.run_periodic_tasks()

    populated_tables = [name for name in Model.metadata.tables if execute_sql(f"TABLE {name}")]
    assert populated_tables == ["scanners"]
    assert execute_sql("SELECT user_id, ble_id, last_weight_kg FROM scanners") == [(None,) * 3]


def test_account_deletion_purges_only_its_own_objects(
    client, other_client, create_scan, worker, storage
):
    other_client.import_scan()
    worker.run_queued_tasks()
    other_user_keys = set(storage.objects)
    create_scan()

    client.delete("/me", json={"password": PASSWORD})
    worker.run_periodic_tasks()

    assert set(storage.objects) == other_user_keys
