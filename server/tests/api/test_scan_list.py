from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from statura.extensions import db
from statura.scans.models import Scan
from statura.scans.queries import compute_scan_revision


def create_id(id_prefix):
    return id_prefix + str(uuid4())[2:]


def get_revision(client):
    return client.get("/scans/revision").json["revision"]


def list_changed_id_prefixes(client, change_scans):
    earlier_revisions = client.get("/scans/revision").json["revisionsByIdPrefix"]
    change_scans()
    revisions = client.get("/scans/revision").json["revisionsByIdPrefix"]
    return {id_prefix for id_prefix, _ in earlier_revisions.items() ^ revisions.items()}


@pytest.fixture
def scan(create_scan):
    """One of two ready scans with the id prefix 0a. A third has the prefix ff."""
    return [create_scan(id=create_id(id_prefix)) for id_prefix in ("ff", "0a", "0a")][-1]


def test_pages_list_every_scan_once_newest_first(client):
    for day in (2, 1, 3, 2, 2):
        client.import_scan(capturedAt=f"2026-01-0{day}T08:00:00Z")

    first_page = client.get("/scans?limit=3").json
    last_page = client.get("/scans", query_string={"cursor": first_page["nextCursor"]}).json

    scans = first_page["items"] + last_page["items"]
    assert [scan["localDate"][-1] for scan in scans] == ["3", "2", "2", "2", "1"]
    assert len({scan["id"] for scan in scans}) == 5
    assert last_page["nextCursor"] is None


def test_revision_changes_with_each_write(client):
    client.import_scan()
    revisions = [get_revision(client)]
    scan_id = client.import_scan().json["id"]
    revisions.append(get_revision(client))
    client.patch(f"/scans/{scan_id}", json={"note": "edited"})
    revisions.append(get_revision(client))

    assert len(set(revisions)) == 3


def test_revision_ignores_the_writes_of_another_account(client, other_client):
    client.import_scan()
    expected_revision = get_revision(client)

    other_client.import_scan()

    assert get_revision(client) == expected_revision


def test_id_prefixes_filter_every_page(client):
    for day, id_prefix in enumerate(["0a", "1b", "ff", "a0", "0a"], start=1):
        client.import_scan(id=create_id(id_prefix), capturedAt=f"2026-01-0{day}T08:00:00Z")

    first_page = client.get("/scans?idPrefixes=0a,ff&limit=2").json
    last_page = client.get(f"/scans?idPrefixes=0a,ff&cursor={first_page['nextCursor']}").json

    assert [scan["localDate"][-1] for scan in first_page["items"]] == ["5", "3"]
    assert [scan["localDate"][-1] for scan in last_page["items"]] == ["1"]


def test_new_scan_changes_the_revision_of_its_id_prefix(client, scan):
    assert list_changed_id_prefixes(client, lambda: client.import_scan(id=create_id("0a"))) == {
        "0a"
    }


def test_deletion_changes_the_revision_of_its_id_prefix(client, scan):
    assert list_changed_id_prefixes(client, lambda: client.delete(f"/scans/{scan['id']}")) == {"0a"}


def test_undone_edit_changes_the_revision_of_its_id_prefix(client, scan):
    def add_and_remove_tag():
        client.patch(f"/scans/{scan['id']}", json={"tags": ["fasted"]})
        client.patch(f"/scans/{scan['id']}", json={"tags": []})

    assert list_changed_id_prefixes(client, add_and_remove_tag) == {"0a"}


@pytest.mark.parametrize("correction", [{"sex": "male"}, {"heightCm": 180}])
def test_recomputation_changes_the_revision_of_every_id_prefix(client, scan, correction):
    id_prefixes = list_changed_id_prefixes(client, lambda: client.patch("/me", json=correction))

    assert id_prefixes == {"0a", "ff"}


def test_revision_distinguishes_rows_written_under_one_transaction_id(app, scan):
    """Two restores into new clusters can write different dumps under the same transaction id."""
    revisions = set()
    with app.app_context():
        for note in ("first dump", "second dump"):
            db.session.execute(update(Scan).values(note=note))
            revisions.add(compute_scan_revision(UUID(scan["userId"])).revision)

    assert len(revisions) == 2
