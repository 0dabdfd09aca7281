from datetime import timedelta

import pytest

ORPHANED_KEY = "users/deleted-user/old-scan/mesh"


@pytest.fixture
def check_storage(app, clock, worker):
    """Return a function that runs the command and then the workers, and returns its output."""

    def run_check(*options):
        output = app.test_cli_runner().invoke(args=["storage", "check", *options]).output
        clock.shift(timedelta(seconds=10))
        worker.run_periodic_tasks()
        return output.strip()

    return run_check


def delete_object(storage, name):
    [key] = [key for key in storage.objects if key.endswith(f"/{name}")]
    del storage.objects[key]


def test_ready_scan_is_consistent(create_scan, check_storage):
    create_scan()

    assert check_storage() == "The database and the bucket agree."


def test_check_lists_an_orphan_and_keeps_it(check_storage, storage):
    storage.objects[ORPHANED_KEY] = b"mesh"

    assert check_storage() == "users/deleted-user/old-scan/ is orphaned"
    assert list(storage.objects) == [ORPHANED_KEY]


def test_repair_deletes_only_the_orphan(create_scan, check_storage, storage):
    create_scan()
    expected_objects = dict(storage.objects)
    storage.objects[ORPHANED_KEY] = b"mesh"

    check_storage("--repair")

    assert storage.objects == expected_objects


@pytest.mark.parametrize("foreign_key", ["users/", "users/notes.txt", "users/{userId}/"])
def test_repair_keeps_the_scans_below_a_foreign_key(
    create_scan, check_storage, storage, foreign_key
):
    storage.objects[foreign_key.format_map(create_scan())] = b""
    expected_objects = dict(storage.objects)

    check_storage("--repair")

    assert storage.objects == expected_objects


def test_files_that_are_being_written_are_not_orphans(client, check_storage, storage, worker):
    outputs = []
    client.import_scan()
    storage.call_on_second_write(lambda: outputs.append(check_storage()))

    worker.run_queued_tasks()

    assert outputs == ["The database and the bucket agree."]


def test_repair_rebuilds_a_missing_file(client, create_scan, check_storage, storage):
    scan_id = create_scan()["id"]
    delete_object(storage, "model.glb")

    assert check_storage("--repair") == f"scan {scan_id} lacks files"
    assert client.get(f"/scans/{scan_id}/files/model.glb").status_code == 200


def test_repair_keeps_a_scan_that_has_no_mesh(client, create_scan, check_storage, storage):
    scan = create_scan()
    delete_object(storage, "mesh")

    assert check_storage("--repair") == f"scan {scan['id']} has no mesh"
    assert client.get_scan(scan["id"]) == scan
