"""Walk every operation of the OpenAPI document with each kind of wrong credential."""

from io import BytesIO

import pytest

from statura.openapi import create_api
from tests.api.clients import PASSWORD, get_security_scheme

PUBLIC_OPERATIONS = {
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "GET /samples",
    "GET /samples/{id}/scans",
    "GET /samples/{id}/scans/{scanId}/files/{name}",
    "POST /support-messages",
    "GET /health",
}
SCHEMES_BY_OPERATION = {
    f"{method.upper()} {path}": get_security_scheme(operation)
    for path, operations in create_api().api_doc["paths"].items()
    for method, operation in operations.items()
}
PROTECTED_OPERATIONS = sorted(SCHEMES_BY_OPERATION.keys() - PUBLIC_OPERATIONS)
SCAN_OPERATIONS = [
    operation
    for operation in PROTECTED_OPERATIONS
    if "{id}" in operation or operation in ("POST /scans", "POST /scans/import")
]


def send_valid_request(client, operation, scan_id):
    """Send a request that passes validation and names `scan_id` wherever it can."""
    upload = {"file": (BytesIO(b"mesh"), "body.ply"), "weightKg": "99"}
    capture = {"id": scan_id, "timeZone": "UTC"}
    phase = {"scanId": scan_id, "attemptNumber": 1, "capturePhase": "uploading"}
    options_by_operation = {
        "PATCH /me": {"json": {"heightCm": 150, "sex": "male"}},
        "DELETE /me": {"json": {"password": PASSWORD}},
        "PUT /me/password": {"json": {"currentPassword": PASSWORD, "newPassword": "x" * 8}},
        "PUT /scanner": {"json": {"claimToken": "TEST-1", "bleId": "ble-1"}},
        "POST /scans": {"json": capture},
        "POST /scans/import": {"data": upload | capture | {"capturedAt": "2026-01-01T00:00:00Z"}},
        "PATCH /scans/{id}": {"json": {"note": "overwritten"}},
        "POST /device/heartbeat": {"json": phase | {"firmware": "1"}},
        "PUT /device/scans/{id}/capture": {"data": upload | {"attemptNumber": "1"}},
        "PUT /device/scans/{id}/failure": {
            "json": {"attemptNumber": 1, "reason": "capture_failed"}
        },
    }
    method, path = operation.split()
    url = path.format(id=scan_id, name="model.glb")
    return client.open(url, method=method, **options_by_operation.get(operation, {}))


@pytest.fixture
def ready_scan_id(client, create_scan):
    scan_id = create_scan(weightKg="123.4")["id"]
    client.patch(f"/scans/{scan_id}", json={"note": "confidential", "tags": ["confidential"]})
    return scan_id


@pytest.fixture
def send_as_other_owner(other_client, register_device, ready_scan_id, capture_id):
    """Return a function that sends an operation on `client`'s scans with another's credential."""
    other_device = register_device()
    other_client.pair_scanner(other_device.fetch_claim_token())
    other_device.send_heartbeat()

    def send_request(operation):
        scheme = SCHEMES_BY_OPERATION[operation]
        if scheme == "deviceSecret":
            return send_valid_request(other_device, operation, capture_id)
        if scheme == "refreshToken":
            other_client.set_token(other_client.refresh_token)
        return send_valid_request(other_client, operation, ready_scan_id)

    return send_request


def test_every_route_is_in_the_openapi_document(app):
    assert len(list(app.url_map.iter_rules())) == len(SCHEMES_BY_OPERATION)


def test_protected_operations_refuse_a_request_with_no_token(anonymous_client, ready_scan_id):
    statuses = {
        operation: send_valid_request(anonymous_client, operation, ready_scan_id).status_code
        for operation in PROTECTED_OPERATIONS
    }

    assert statuses == dict.fromkeys(PROTECTED_OPERATIONS, 401)


def test_user_and_device_credentials_are_not_interchangeable(client, device, capture_id):
    statuses = {}
    for operation in PROTECTED_OPERATIONS:
        sender = client if SCHEMES_BY_OPERATION[operation] == "deviceSecret" else device
        statuses[operation] = send_valid_request(sender, operation, capture_id).status_code

    assert statuses == dict.fromkeys(PROTECTED_OPERATIONS, 401)


def test_scan_of_another_account_or_scanner_is_not_found(send_as_other_owner):
    statuses = {name: send_as_other_owner(name).status_code for name in SCAN_OPERATIONS}

    assert statuses == dict.fromkeys(SCAN_OPERATIONS, 404)


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_another_owner_neither_reads_nor_changes_the_account(
    client, send_as_other_owner, operation
):
    def read_account():
        return [client.get(path).json for path in ("/me", "/scanner", "/scans")]

    account = read_account()
    private_values = [account[0]["id"], "ada@example.com", "TEST-1", "confidential", "123.4"]

    response = send_as_other_owner(operation)

    assert [value for value in private_values if value in response.text] == []
    assert read_account() == account


def test_another_scanner_does_not_receive_the_capture(send_as_other_owner):
    assert send_as_other_owner("POST /device/heartbeat").json == {"capture": None}


def test_token_in_the_url_is_not_accepted(client, anonymous_client, ready_scan_id):
    path = f"/scans/{ready_scan_id}/files/model.glb?jwt={client.access_token}"

    assert anonymous_client.get(path).status_code == 401
