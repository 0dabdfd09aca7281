from io import BytesIO
from uuid import uuid4

import pytest


def test_import_needs_no_scanner(create_scan):
    scan = create_scan(weightKg="68.4", capturedAt="2026-03-01T09:00:00+01:00")

    assert (scan["state"], scan["scannerId"]) == ("ready", None)
    assert (scan["weightKg"], scan["capturedAt"]) == (68.4, "2026-03-01T08:00:00Z")


@pytest.mark.parametrize("filename", ["body.stl", "My Scan 2.1.STL", "Ma%C3%9Fe.stl", "体.stl"])
def test_format_comes_from_the_extension(create_scan, pipeline, filename):
    create_scan(file=(BytesIO(b"solid"), filename))

    assert pipeline.calls == [(b"solid", "stl", 172.5)]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("file", (BytesIO(b"mesh"), "body.fbx"), "unsupported_format"),
        ("capturedAt", "2026-07-02T00:01:00Z", "date_in_future"),
        ("capturedAt", "2008-06-11T12:00:00Z", "under_age"),
        ("capturedAt", "0001-01-01T00:00:00+14:00", "out_of_range"),
        ("capturedAt", "2026-01-01T08:00:00", "invalid_value"),
        ("timeZone", "Mars/Olympus_Mons", "unknown_time_zone"),
        ("timeZone", "../../etc/localtime", "unknown_time_zone"),
        ("weightKg", "7", "out_of_range"),
        ("weightKg", "NaN", "invalid_value"),
        ("weightKg", "1e999", "invalid_value"),
    ],
)
def test_refusal_names_its_cause_and_stores_nothing(client, storage, field, value, expected_code):
    response = client.import_scan(**{field: value})

    assert (response.status_code, response.json["fieldErrors"]) == (422, {field: expected_code})
    assert storage.objects == {}


@pytest.mark.parametrize("phone_time", ["2026-07-01T12:06:00Z", "2026-07-02T00:00:00Z"])
def test_import_from_a_phone_with_a_fast_clock_gets_the_servers_time(create_scan, phone_time):
    assert create_scan(capturedAt=phone_time)["capturedAt"] == "2026-07-01T12:00:00Z"


def test_correction_from_a_phone_with_a_fast_clock_gets_the_servers_time(client, create_scan):
    correction = {"capturedAt": "2026-07-01T13:00:00Z"}

    scan = client.patch(f"/scans/{create_scan()['id']}", json=correction).json

    assert scan["capturedAt"] == "2026-07-01T12:00:00Z"


def test_repeated_import_makes_one_scan(client, storage):
    scan_id = client.import_scan().json["id"]

    response = client.import_scan(id=scan_id, weightKg="99")

    assert (response.status_code, response.json["weightKg"]) == (201, 70)
    assert len(storage.objects) == 1


def test_overlapping_imports_store_one_mesh(client, storage, worker):
    scan_id = str(uuid4())
    storage.on_next_write = lambda: client.import_scan(id=scan_id)

    response = client.import_scan(id=scan_id)
    worker.run_periodic_tasks()

    assert response.status_code == 201
    assert list(storage.objects.values()).count(b"imported mesh") == 1


def test_corrected_import_equals_one_imported_with_those_values(client, create_scan):
    expected_scan = create_scan(weightKg="82", capturedAt="2020-01-01T08:00:00Z")
    correction = {"weightKg": 82, "capturedAt": "2020-01-01T08:00:00Z"}

    scan = client.patch(f"/scans/{create_scan()['id']}", json=correction).json

    assert scan == expected_scan | {"id": scan["id"], "metricsVersion": 2}


def test_unchanged_values_are_not_a_correction(client, create_scan):
    scan = create_scan(weightKg="70")

    assert client.patch(f"/scans/{scan['id']}", json={"weightKg": 70}).json == scan


def test_weight_measured_by_a_scanner_cannot_be_corrected(client, capture_id):
    response = client.patch(f"/scans/{capture_id}", json={"weightKg": 60})

    assert response.json["code"] == "scan_not_imported"


def test_browser_preflight_needs_no_form(anonymous_client):
    assert anonymous_client.options("/scans/import").status_code == 200
