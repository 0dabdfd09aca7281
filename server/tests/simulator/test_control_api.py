import pytest

from dev.simulator.control_api import create_control_app

CREDENTIALS = {"ssid": "Home", "password": "correct-password"}


@pytest.fixture
def control_client(create_simulated_scanner):
    app = create_control_app(create_simulated_scanner, ["STA-0002"], "http://localhost:8081")
    return app.test_client()


def test_device_list_has_the_signal_strength_and_settings(control_client):
    assert control_client.get("/devices").json == [
        {
            "serial": "STA-0002",
            "name": "Statura 0002",
            "rssi": -48,
            "isOnline": True,
            "hasWeight": True,
            "isButtonPressed": True,
            "failNextCapture": False,
            "speedFactor": 1,
        }
    ]


def test_added_device_is_listed(control_client):
    added_device = control_client.post("/devices").json

    assert control_client.get("/devices").json[1] == added_device


def test_removed_device_is_not_listed(control_client):
    control_client.delete("/devices/STA-0002")

    assert control_client.get("/devices").json == []


def test_update_keeps_omitted_settings(control_client):
    control_client.patch("/devices/STA-0002", json={"speedFactor": 10})

    device = control_client.patch("/devices/STA-0002", json={"hasWeight": False}).json

    assert (device["speedFactor"], device["hasWeight"]) == (10, False)


@pytest.mark.parametrize("body", [{"speedFactor": 0}, {"isOnline": "no"}, {"online": False}, []])
def test_invalid_update_is_rejected(control_client, body):
    assert control_client.patch("/devices/STA-0002", json=body).status_code == 422


def test_unknown_serial_is_not_found(control_client):
    assert control_client.patch("/devices/STA-9999", json={}).status_code == 404


def test_wifi_setup_returns_the_claim_token(control_client):
    response = control_client.post("/devices/STA-0002/wifi", json=CREDENTIALS)

    assert response.json == {"claimToken": "claim-token"}


def test_wifi_setup_reconnects_an_offline_scanner(control_client):
    control_client.patch("/devices/STA-0002", json={"isOnline": False})

    control_client.post("/devices/STA-0002/wifi", json=CREDENTIALS)

    assert control_client.get("/devices").json[0]["isOnline"] is True


def test_wifi_setup_requires_the_button(control_client):
    control_client.patch("/devices/STA-0002", json={"isButtonPressed": False})

    response = control_client.post("/devices/STA-0002/wifi", json=CREDENTIALS)

    assert (response.status_code, response.json) == (409, {"code": "not_authorized"})


def test_wifi_setup_fails_with_the_wrong_password(control_client):
    credentials = CREDENTIALS | {"password": "wrong-password"}

    response = control_client.post("/devices/STA-0002/wifi", json=credentials)

    assert (response.status_code, response.json) == (409, {"code": "wifi_failed"})


def test_wifi_setup_fails_when_the_server_is_unavailable(control_client, device_api):
    device_api.is_available = False

    response = control_client.post("/devices/STA-0002/wifi", json=CREDENTIALS)

    assert (response.status_code, response.json) == (409, {"code": "wifi_failed"})


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("http://localhost:8081", "http://localhost:8081"), ("http://localhost:9999", None)],
)
def test_cors_allows_only_the_preview_origin(control_client, origin, expected_header):
    response = control_client.get("/devices", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
