import logging
from unittest.mock import Mock

from tests.api.clients import PASSWORD


def test_response_keeps_the_request_id_of_the_proxy(client):
    assert client.get("/me", headers={"X-Request-ID": "abc-1"}).headers["X-Request-ID"] == "abc-1"


def test_unsafe_request_id_is_replaced(client):
    response = client.get("/me", headers={"X-Request-ID": "] forged line"})

    assert response.headers["X-Request-ID"].isalnum()


def test_log_has_the_route_and_no_credential_or_body_data(client, create_scan, caplog):
    caplog.set_level(logging.INFO, "statura")

    client.log_in()
    client.get(f"/me?token={client.access_token}")
    client.patch(f"/scans/{create_scan(weightKg='123.4')['id']}", json={"note": "confidential"})

    private_values = [PASSWORD, client.access_token, "ada@example.com", "123.4", "confidential"]
    assert "POST /auth/login 200" in caplog.text
    assert [value for value in private_values if value in caplog.text] == []


def test_unexpected_exception_is_logged_and_not_returned(client, monkeypatch, caplog):
    monkeypatch.setattr("statura.scans.queries.list_tags", Mock(side_effect=RuntimeError("defect")))

    response = client.get("/tags")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "defect" in caplog.text
    assert "defect" not in response.text
