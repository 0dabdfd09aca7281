from datetime import timedelta
from io import BytesIO

import pytest

from benchmarks.concurrency import run_concurrently
from statura.bodies.capture import create_capture_file
from statura.processing.pipeline import process_mesh
from statura.samples.histories import SAMPLE_HISTORIES


def test_uploaded_body_is_measured_by_the_real_pipeline(
    client, device, capture_id, worker, monkeypatch
):
    monkeypatch.setattr("statura.scans.job_runner.process_mesh", process_mesh)
    shape = SAMPLE_HISTORIES[0].scans[0].shape
    client.patch("/me", json={"heightCm": shape.height_cm})

    device.upload_capture(capture_id, file=(BytesIO(create_capture_file(shape, 1)), "capture.ply"))
    worker.run_queued_tasks()

    scan = client.get_scan(capture_id)
    assert (scan["state"], len(scan["measurements"])) == ("ready", 12)
    assert client.get(f"/scans/{capture_id}/files/{scan['modelKey']}").data.startswith(b"glTF")


def test_capture_starts_with_the_countdown(client, capture_id):
    scan = client.get_scan(capture_id)

    assert (scan["state"], scan["capturePhase"]) == ("capturing", "countdown")


def test_heartbeat_returns_the_active_capture(device, capture_id):
    assert device.send_heartbeat().json == {
        "capture": {"scanId": capture_id, "attemptNumber": 1, "heightCm": 172.5, "sex": "female"}
    }


def test_repeated_start_returns_the_same_scan(client, capture_id):
    response = client.start_capture(id=capture_id)

    assert (response.status_code, response.json["id"]) == (201, capture_id)


def test_capture_needs_an_online_scanner(client, device, clock):
    clock.shift(timedelta(seconds=15))

    assert client.start_capture().json["code"] == "scanner_offline"


def test_capture_needs_a_weight(client, device):
    device.send_heartbeat(weightKg=None)

    assert client.start_capture().json["code"] == "no_weight"


def test_one_of_two_concurrent_captures_is_refused(client, device):
    responses = run_concurrently([client.start_capture, client.start_capture])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_phase_elapsed_time_counts_from_the_first_report(client, device, capture_id, clock):
    clock.shift(timedelta(seconds=10))
    device.report_phase(capture_id, "rotating")
    clock.shift(timedelta(seconds=3))
    device.report_phase(capture_id, "rotating")

    scan = client.get_scan(capture_id)
    assert (scan["capturePhase"], scan["phaseElapsedMs"]) == ("rotating", 3000)


def test_late_heartbeat_does_not_revert_the_phase(client, device, capture_id):
    device.report_phase(capture_id, "rotating")
    device.report_phase(capture_id, "weighing")

    assert client.get_scan(capture_id)["capturePhase"] == "rotating"


def test_phase_of_a_cancelled_capture_does_not_advance_the_next(client, device, capture_id):
    client.delete(f"/scans/{capture_id}")
    next_scan_id = client.start_capture().json["id"]

    device.report_phase(capture_id, "rotating")

    assert client.get_scan(next_scan_id)["capturePhase"] == "countdown"


def test_uploading_phase_ends_the_capture(client, device, capture_id, clock):
    clock.shift(timedelta(seconds=30))

    device.report_phase(capture_id, "uploading")

    scan = client.get_scan(capture_id)
    assert (scan["state"], scan["captureEndedAt"]) == ("uploading", "2026-07-01T12:00:30Z")


def test_upload_stores_the_weight_of_record(client, device, capture_id):
    device.upload_capture(capture_id, weightKg="70.25")

    scan = client.get_scan(capture_id)
    assert (scan["state"], scan["weightKg"]) == ("processing", 70.25)


def test_upload_keeps_the_reported_end_of_the_capture(client, device, capture_id, clock):
    device.report_phase(capture_id, "uploading")
    clock.shift(timedelta(seconds=8))

    device.upload_capture(capture_id)

    assert client.get_scan(capture_id)["phaseElapsedMs"] == 8000


def test_repeated_upload_changes_nothing(client, device, capture_id, worker):
    device.upload_capture(capture_id)
    worker.run_queued_tasks()
    ready_scan = client.get_scan(capture_id)

    response = device.upload_capture(capture_id, weightKg="99")

    assert response.status_code == 204
    assert client.get_scan(capture_id) == ready_scan


def test_overlapping_uploads_store_one_mesh(device, capture_id, worker, storage):
    storage.on_next_write = lambda: device.upload_capture(capture_id)

    response = device.upload_capture(capture_id)
    worker.run_periodic_tasks()

    assert response.status_code == 204
    assert list(storage.objects.values()).count(b"captured mesh") == 1


def test_cancelled_capture_disappears_from_the_heartbeat(client, device, capture_id):
    client.delete(f"/scans/{capture_id}")

    assert device.send_heartbeat().json == {"capture": None}


def test_cancellation_during_the_upload_leaves_no_object(
    client, device, capture_id, worker, storage
):
    storage.on_next_write = lambda: client.delete(f"/scans/{capture_id}")

    response = device.upload_capture(capture_id)
    worker.run_periodic_tasks()

    assert response.status_code == 404
    assert storage.objects == {}


def test_scanner_reports_a_failed_capture(client, device, capture_id):
    device.report_failure(capture_id)

    scan = client.get_scan(capture_id)
    assert (scan["state"], scan["failureReason"]) == ("failed", "capture_failed")


def test_late_failure_report_does_not_fail_an_uploaded_scan(client, device, capture_id):
    device.upload_capture(capture_id)

    device.report_failure(capture_id)

    assert client.get_scan(capture_id)["state"] == "processing"


@pytest.mark.parametrize(("seconds", "expected_reason"), [(44, None), (45, "scanner_offline")])
def test_missing_heartbeats_fail_the_capture(
    client, capture_id, clock, worker, seconds, expected_reason
):
    clock.shift(timedelta(seconds=seconds))

    worker.run_periodic_tasks()

    assert client.get_scan(capture_id)["failureReason"] == expected_reason


@pytest.mark.parametrize(("seconds", "expected_reason"), [(899, None), (900, "timed_out")])
def test_upload_has_fifteen_minutes(
    client, device, capture_id, clock, worker, seconds, expected_reason
):
    device.report_phase(capture_id, "uploading")
    clock.shift(timedelta(seconds=seconds))

    worker.run_periodic_tasks()

    assert client.get_scan(capture_id)["failureReason"] == expected_reason
