import re
from datetime import timedelta

import pytest


@pytest.fixture
def request_code(client, worker, outbox):
    def request_and_read_code():
        client.post("/auth/password-reset", json={"email": "Ada@example.com"})
        worker.run_queued_tasks()
        return re.search(r"\d{6}", outbox[-1].body)[0]

    return request_and_read_code


def confirm_reset(client, code, email="ada@example.com"):
    body = {"email": email, "code": code, "newPassword": "a new password"}
    return client.post("/auth/password-reset/confirm", json=body)


def get_different_code(code):
    return "111111" if code == "000000" else "000000"


def test_emailed_code_sets_a_new_password(client, request_code):
    confirm_reset(client, request_code())

    assert client.log_in(password="a new password").status_code == 200


def test_reset_replaces_every_session_with_a_new_one(client, request_code):
    new_session = confirm_reset(client, request_code()).json

    assert client.get("/me").status_code == 401
    assert client.refresh_session(new_session["refreshToken"]).status_code == 200


def test_pasted_code_may_have_surrounding_space(client, request_code):
    assert confirm_reset(client, f" {request_code()}\n").status_code == 200


def test_code_works_once(client, request_code):
    code = request_code()
    confirm_reset(client, code)

    assert confirm_reset(client, code).json["code"] == "invalid_reset_code"


def test_code_expires_after_fifteen_minutes(client, request_code, clock):
    code = request_code()
    clock.shift(timedelta(minutes=15))

    assert confirm_reset(client, code).json["code"] == "invalid_reset_code"


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_five_incorrect_attempts_revoke_the_code(
    client, request_code, attempt_count, expected_status
):
    code = request_code()
    for _ in range(attempt_count):
        confirm_reset(client, get_different_code(code))

    assert confirm_reset(client, code).status_code == expected_status


def test_code_does_not_reset_another_account(client, other_client, request_code):
    assert confirm_reset(client, request_code(), email="grace@example.com").status_code == 422


def test_request_for_an_unknown_email_succeeds_and_sends_nothing(anonymous_client, worker, outbox):
    response = anonymous_client.post("/auth/password-reset", json={"email": "nobody@example.com"})
    worker.run_queued_tasks()

    assert response.status_code == 204
    assert outbox == []


def test_confirmation_does_not_reveal_whether_the_email_exists(client, request_code):
    code = get_different_code(request_code())

    response = confirm_reset(client, code)
    unknown_email_response = confirm_reset(client, code, email="nobody@example.com")

    assert (response.status_code, response.json) == (422, unknown_email_response.json)
