import pytest

from statura.processing.errors import MeshRejectedError, RejectionReason


@pytest.mark.parametrize("reason", RejectionReason)
def test_rejected_mesh_fails_with_its_reason(create_scan, pipeline, reason):
    pipeline.error = MeshRejectedError(reason, "detail")

    scan = create_scan()

    assert (scan["state"], scan["failureReason"]) == ("failed", reason.value)


def test_retry_after_a_server_fault_reprocesses_the_stored_mesh(
    client, device, capture_id, pipeline, worker
):
    pipeline.error = RuntimeError("defect")
    device.upload_capture(capture_id)
    worker.run_queued_tasks()
    pipeline.error = None

    client.post(f"/scans/{capture_id}/retry")
    worker.run_queued_tasks()

    scan = client.get_scan(capture_id)
    assert (scan["state"], scan["attemptNumber"], scan["weightKg"]) == ("ready", 2, 70.25)


def test_retry_after_a_rejected_mesh_captures_again(
    client, device, capture_id, pipeline, worker, storage
):
    pipeline.error = MeshRejectedError(RejectionReason.UNSUPPORTED_POSE, "detail")
    device.upload_capture(capture_id)
    worker.run_queued_tasks()

    scan = client.post(f"/scans/{capture_id}/retry").json
    worker.run_periodic_tasks()

    assert (scan["state"], scan["attemptNumber"], scan["failureReason"]) == ("capturing", 2, None)
    assert storage.objects == {}


def test_retry_that_captures_again_needs_a_scanner(client, capture_id):
    client.delete("/scanner")

    assert client.post(f"/scans/{capture_id}/retry").json["code"] == "scanner_not_paired"


def test_upload_of_the_previous_attempt_is_refused(client, device, capture_id):
    device.report_failure(capture_id)
    client.post(f"/scans/{capture_id}/retry")

    response = device.upload_capture(capture_id, attemptNumber="1")

    assert response.json["code"] == "capture_not_active"
    assert client.get_scan(capture_id)["state"] == "capturing"


def test_failure_report_of_the_previous_attempt_is_ignored(client, device, capture_id):
    device.report_failure(capture_id)
    client.post(f"/scans/{capture_id}/retry")

    device.report_failure(capture_id, attempt_number=1)

    assert client.get_scan(capture_id)["state"] == "capturing"


def test_ready_scan_cannot_be_retried(client, create_scan):
    assert client.post(f"/scans/{create_scan()['id']}/retry").json["code"] == "scan_not_retryable"


def test_rejected_import_cannot_be_retried(client, device, create_scan, pipeline):
    pipeline.error = MeshRejectedError(RejectionReason.NOT_A_BODY, "detail")

    assert client.post(f"/scans/{create_scan()['id']}/retry").json["code"] == "scan_not_retryable"
