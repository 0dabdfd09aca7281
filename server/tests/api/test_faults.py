"""An acknowledged upload ends ready exactly once, and no fault orphans an object."""

from datetime import timedelta

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from statura.errors import ServiceUnavailableError
from statura.processing.outputs.files import OutputFile
from tests.api.clients import PASSWORD
from tests.api.fakes import WorkerKilled

OBJECTS_PER_SCAN = len(OutputFile) + 1


def kill_worker():
    raise WorkerKilled


def test_duplicate_message_processes_the_scan_once(client, worker, pipeline):
    client.import_scan()
    worker.messages *= 2

    worker.run_queued_tasks()

    assert len(pipeline.calls) == 1


def test_scan_of_a_worker_killed_while_writing_is_finished_by_another(
    client, clock, worker, storage
):
    scan_id = client.import_scan().json["id"]
    storage.call_on_second_write(kill_worker)
    with pytest.raises(WorkerKilled):
        worker.run_queued_tasks()

    clock.shift(timedelta(minutes=2))
    worker.run_periodic_tasks()

    assert client.get_scan(scan_id)["state"] == "ready"
    assert len(storage.objects) == OBJECTS_PER_SCAN


def test_mesh_that_kills_every_worker_fails_after_five_runs(client, clock, worker, pipeline):
    scan_id = client.import_scan().json["id"]
    pipeline.error = WorkerKilled()
    for _ in range(5):
        with pytest.raises(WorkerKilled):
            worker.run_periodic_tasks()
        clock.shift(timedelta(seconds=10))

    worker.run_periodic_tasks()

    assert client.get_scan(scan_id)["failureReason"] == "processing_error"


@pytest.mark.parametrize("error", [MemoryError(), SoftTimeLimitExceeded()])
def test_mesh_past_the_memory_or_time_limit_fails_in_one_run(create_scan, pipeline, error):
    pipeline.error = error

    assert create_scan()["failureReason"] == "processing_error"
    assert len(pipeline.calls) == 1


def test_slow_mesh_blocks_only_its_own_users_scans(client, other_client, worker, pipeline):
    client.import_scan(capturedAt="2026-02-01T00:00:00Z")
    queued_scan_id = client.import_scan().json["id"]
    other_scan_id = other_client.import_scan().json["id"]
    observed_states = []

    def run_second_worker():
        worker.run_queued_tasks()
        observed_states.append(client.get_scan(queued_scan_id)["state"])
        observed_states.append(other_client.get_scan(other_scan_id)["state"])

    pipeline.on_next_call = run_second_worker
    worker.run_queued_tasks()

    assert observed_states == ["processing", "ready"]
    assert client.get_scan(queued_scan_id)["state"] == "ready"


def test_upload_is_not_acknowledged_while_storage_is_down(client, device, capture_id, storage):
    storage.is_available = False

    assert device.upload_capture(capture_id).status_code == 503
    assert device.send_heartbeat().json["capture"]["scanId"] == capture_id


def test_processing_outlasts_a_storage_outage(client, clock, worker, storage):
    scan_id = client.import_scan().json["id"]
    storage.is_available = False
    for _ in range(10):
        worker.run_periodic_tasks()
        clock.shift(timedelta(seconds=10))

    storage.is_available = True
    worker.run_periodic_tasks()

    assert client.get_scan(scan_id)["state"] == "ready"


def test_upload_slower_than_the_staging_timeout_leaves_nothing(client, clock, worker, storage):
    def purge_staged_prefix():
        clock.shift(timedelta(minutes=2))
        worker.run_periodic_tasks()

    storage.on_next_write = purge_staged_prefix

    response = client.import_scan()
    worker.run_periodic_tasks()

    assert response.status_code == 503
    assert (client.get("/scans").json["items"], storage.objects) == ([], {})


def test_failing_purge_does_not_block_later_purges(client, clock, worker, storage):
    client.delete(f"/scans/{client.import_scan().json['id']}")
    storage.undeletable_keys = set(storage.objects)
    clock.shift(1)
    client.delete(f"/scans/{client.import_scan().json['id']}")

    for _ in range(2):
        clock.shift(5)
        with pytest.raises(ServiceUnavailableError):
            worker.run_periodic_tasks()

    assert set(storage.objects) == storage.undeletable_keys


def test_write_that_completes_after_its_purge_is_purged(
    client, create_scan, clock, worker, storage
):
    client.delete(f"/scans/{create_scan()['id']}")
    late_objects = dict(storage.objects)
    worker.run_periodic_tasks()
    storage.objects |= late_objects

    clock.shift(timedelta(minutes=2))
    worker.run_periodic_tasks()

    assert storage.objects == {}


def test_result_does_not_revive_a_scan_deleted_during_processing(client, worker, pipeline, storage):
    scan_id = client.import_scan().json["id"]
    pipeline.on_next_call = lambda: client.delete(f"/scans/{scan_id}")

    worker.run_periodic_tasks()

    assert (client.get("/scans").json["items"], storage.objects) == ([], {})


def test_account_deleted_during_processing_leaves_no_object(client, worker, pipeline, storage):
    client.import_scan()
    pipeline.on_next_call = lambda: client.delete("/me", json={"password": PASSWORD})

    worker.run_periodic_tasks()

    assert storage.objects == {}


def test_late_result_does_not_revive_a_timed_out_scan(client, clock, worker, pipeline):
    def pass_deadline():
        clock.shift(timedelta(minutes=15))
        worker.run_periodic_tasks()

    scan_id = client.import_scan().json["id"]
    pipeline.on_next_call = pass_deadline

    worker.run_queued_tasks()

    assert client.get_scan(scan_id)["failureReason"] == "timed_out"
