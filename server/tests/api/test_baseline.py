from benchmarks.concurrency import run_concurrently


def get_baseline_id(client):
    return client.get("/me").json["baselineScanId"]


def test_first_ready_scan_becomes_the_baseline(client, create_scan):
    first_scan = create_scan(capturedAt="2026-02-01T08:00:00Z")
    create_scan(capturedAt="2026-01-01T08:00:00Z")

    assert get_baseline_id(client) == first_scan["id"]


def test_two_first_scans_on_two_workers_give_one_baseline(client, worker):
    scan_ids = [client.import_scan().json["id"] for _ in range(2)]

    run_concurrently([worker.run_next_task, worker.run_next_task])
    worker.run_queued_tasks()

    assert [client.get_scan(scan_id)["metricsVersion"] for scan_id in scan_ids] == [1, 1]
    assert get_baseline_id(client) in scan_ids


def test_user_sets_the_baseline(client, create_scan):
    create_scan()
    second_scan = create_scan()

    client.post(f"/scans/{second_scan['id']}/baseline")

    assert get_baseline_id(client) == second_scan["id"]


def test_processing_scan_cannot_be_the_baseline(client):
    scan_id = client.import_scan().json["id"]

    assert client.post(f"/scans/{scan_id}/baseline").json["code"] == "scan_not_ready"


def test_deleting_the_baseline_promotes_the_oldest_ready_scan(client, create_scan):
    baseline_scan = create_scan(capturedAt="2026-01-01T08:00:00Z")
    create_scan(capturedAt="2026-03-01T08:00:00Z")
    oldest_ready_scan = create_scan(capturedAt="2026-02-01T08:00:00Z")
    client.import_scan(capturedAt="2025-01-01T08:00:00Z")

    client.delete(f"/scans/{baseline_scan['id']}")

    assert get_baseline_id(client) == oldest_ready_scan["id"]


def test_deleting_the_only_scan_clears_the_baseline(client, create_scan):
    client.delete(f"/scans/{create_scan()['id']}")

    assert get_baseline_id(client) is None
