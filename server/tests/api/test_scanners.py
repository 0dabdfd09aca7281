from datetime import timedelta

import pytest


def test_registering_a_serial_twice_is_refused(app, device):
    result = app.test_cli_runner().invoke(args=["scanners", "register", "TEST-1"])

    assert result.exit_code == 1
    assert device.send_heartbeat().status_code == 200


def test_replacing_a_secret_revokes_it(app, device):
    app.test_cli_runner().invoke(args=["scanners", "register", "TEST-1", "--replace-secret"])

    assert device.send_heartbeat().status_code == 401


def test_replacing_a_secret_keeps_the_pairing(app, client, device):
    app.test_cli_runner().invoke(args=["scanners", "register", "TEST-1", "--replace-secret"])

    assert client.get("/scanner").json["serial"] == "TEST-1"


def test_account_with_no_scanner_gets_scanner_not_paired(client):
    response = client.get("/scanner")

    assert (response.status_code, response.json["code"]) == (404, "scanner_not_paired")


def test_claim_token_pairs_the_scanner(client, register_device):
    scanner = client.pair_scanner(register_device().fetch_claim_token()).json

    assert scanner["serial"] == "TEST-1"
    assert (scanner["status"], scanner["wifiConfigured"]) == ("paired", True)


def test_serial_alone_does_not_pair(client, register_device):
    register_device().fetch_claim_token()

    assert client.pair_scanner("TEST-1").json["code"] == "invalid_claim_token"


def test_claim_token_works_once(client, other_client, register_device):
    claim_token = register_device().fetch_claim_token()
    client.pair_scanner(claim_token)

    assert other_client.pair_scanner(claim_token).json["code"] == "invalid_claim_token"


def test_claim_token_expires_after_five_minutes(client, register_device, clock):
    claim_token = register_device().fetch_claim_token()
    clock.shift(timedelta(minutes=5))

    assert client.pair_scanner(claim_token).json["code"] == "invalid_claim_token"


def test_two_bluetooth_ids_of_one_serial_are_one_scanner(client, device):
    first_scanner = client.get("/scanner").json

    second_scanner = client.pair_scanner(device.fetch_claim_token(), ble_id="ble-2").json

    assert second_scanner == first_scanner | {"bleId": "ble-2"}


def test_new_claim_unpairs_the_former_owner(client, other_client, device):
    other_client.pair_scanner(device.fetch_claim_token())

    assert client.get("/scanner").status_code == 404
    assert client.start_capture().json["code"] == "scanner_not_paired"


def test_new_owner_cannot_read_the_former_owners_weight(other_client, device):
    assert other_client.pair_scanner(device.fetch_claim_token()).json["weightKg"] is None


def test_new_claim_fails_the_former_owners_capture(client, other_client, device, capture_id):
    other_client.pair_scanner(device.fetch_claim_token())

    assert client.get_scan(capture_id)["failureReason"] == "scanner_unpaired"
    assert device.upload_capture(capture_id).status_code == 409


def test_change_of_wifi_keeps_a_pending_upload(client, device, capture_id):
    device.report_phase(capture_id, "uploading")

    client.pair_scanner(device.fetch_claim_token())

    assert device.upload_capture(capture_id).status_code == 204


def test_pairing_a_second_scanner_replaces_the_first(client, device, register_device):
    client.pair_scanner(register_device().fetch_claim_token())

    assert client.get("/scanner").json["serial"] == "TEST-2"


def test_forgetting_the_scanner_fails_its_capture(client, capture_id):
    client.delete("/scanner")

    assert client.get("/scanner").status_code == 404
    assert client.get_scan(capture_id)["failureReason"] == "scanner_unpaired"


def test_heartbeat_sets_status_firmware_and_weight(client, device):
    device.send_heartbeat(firmware="2.1.0", weightKg=81.35)

    scanner = client.get("/scanner").json
    assert (scanner["status"], scanner["firmware"]) == ("online", "2.1.0")
    assert scanner["weightKg"] == 81.35


def test_scanner_is_offline_with_no_weight_after_fifteen_seconds(client, device, clock):
    clock.shift(timedelta(seconds=15))

    scanner = client.get("/scanner").json
    assert (scanner["status"], scanner["weightKg"]) == ("offline", None)


@pytest.mark.parametrize("weight_kg", [None, -0.02, 0, 4.5])
def test_reading_below_a_body_weight_is_no_weight(client, device, weight_kg):
    device.send_heartbeat(weightKg=weight_kg)

    assert client.get("/scanner").json["weightKg"] is None


def test_heartbeat_may_have_fields_of_newer_firmware(device):
    assert device.send_heartbeat(temperatureC=21).status_code == 200
