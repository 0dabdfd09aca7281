import pytest

from statura.processing.errors import MeshRejectedError, RejectionReason

SYNC_TIME = "2026-07-01T12:00:00Z"


def mark_synced(client, scan):
    body = {"healthSyncedAt": SYNC_TIME, "metricsVersion": scan["metricsVersion"]}
    return client.patch(f"/scans/{scan['id']}", json=body).json


@pytest.mark.parametrize(
    "correction", [{"sex": "male"}, {"birthDate": "1960-06-12"}, {"heightCm": 180}]
)
def test_corrected_scan_equals_a_new_scan_of_the_same_body(client, create_scan, worker, correction):
    original_scan = create_scan()

    client.patch("/me", json=correction)
    worker.run_queued_tasks()

    scan = client.get_scan(original_scan["id"])
    assert scan["bodyFatPct"] != original_scan["bodyFatPct"]
    assert scan == create_scan() | {"id": scan["id"], "metricsVersion": 2}


def test_scan_stays_ready_while_it_waits_for_recomputation(client, create_scan):
    scan = create_scan()

    client.patch("/me", json={"heightCm": 180})

    assert client.get_scan(scan["id"]) == scan | {"isRecomputing": True}


def test_height_correction_replaces_the_files(client, create_scan, worker, storage):
    scan = create_scan()

    client.patch("/me", json={"heightCm": 180})
    worker.run_periodic_tasks()

    assert client.get(f"/scans/{scan['id']}/files/model.glb").data == b'"model.glb at 180.0 cm"'
    assert b'"model.glb at 172.5 cm"' not in storage.objects.values()


def test_saving_an_unchanged_profile_recomputes_nothing(client, create_scan, worker):
    scan = create_scan()

    client.patch("/me", json={"name": "Ada L.", "sex": "female", "heightCm": 172.5})
    worker.run_queued_tasks()

    assert client.get_scan(scan["id"]) == scan


def test_height_corrected_during_processing_is_the_one_used(client, create_scan, pipeline):
    pipeline.on_next_call = lambda: client.patch("/me", json={"heightCm": 180})

    scan = create_scan()

    assert client.get(f"/scans/{scan['id']}/files/model.glb").data == b'"model.glb at 180.0 cm"'


def test_rejected_recomputation_keeps_the_scan_ready(client, create_scan, worker, pipeline):
    original_scan = create_scan()
    pipeline.error = MeshRejectedError(RejectionReason.HEIGHT_MISMATCH, "detail")

    client.patch("/me", json={"heightCm": 127.5})
    worker.run_queued_tasks()

    scan = client.get_scan(original_scan["id"])
    assert (scan["state"], scan["isRecomputing"]) == ("ready", False)
    assert scan["measurements"] == original_scan["measurements"]


def test_new_scan_precedes_recomputations(client, create_scan, worker):
    create_scan(capturedAt="2026-06-01T08:00:00Z")
    client.patch("/me", json={"heightCm": 180})
    new_scan_id = client.import_scan().json["id"]

    worker.run_next_task()

    assert client.get_scan(new_scan_id)["state"] == "ready"


def test_health_sync_time_is_stored(client, create_scan):
    assert mark_synced(client, create_scan())["healthSyncedAt"] == SYNC_TIME


def test_recomputation_clears_the_health_sync_time(client, create_scan):
    scan = mark_synced(client, create_scan())

    client.patch("/me", json={"sex": "male"})

    assert client.get_scan(scan["id"])["healthSyncedAt"] is None


def test_health_sync_of_a_superseded_version_is_ignored(client, create_scan):
    superseded_scan = create_scan()
    client.patch("/me", json={"sex": "male"})

    assert mark_synced(client, superseded_scan)["healthSyncedAt"] is None
