import pytest

from statura.processing.sites import Site


def test_scan_date_is_its_local_date(create_scan):
    scan = create_scan(capturedAt="2026-06-13T03:30:00Z", timeZone="America/Los_Angeles")

    assert (scan["localDate"], scan["localTime"]) == ("2026-06-12", "20:30")


def test_waist_to_hip_rounds_half_up_in_decimal(create_scan, pipeline):
    pipeline.circumferences_cm = {Site.WAIST: 85.5, Site.HIPS: 100.0}

    assert create_scan()["waistToHip"] == 0.86


def test_waist_to_height_uses_the_profile_height(create_scan):
    assert create_scan()["waistToHeight"] == 0.46


def test_circumferences_are_stored_to_a_millimeter(create_scan, pipeline):
    pipeline.circumferences_cm[Site.NECK] = 36.25

    assert create_scan()["measurements"][0] == {"site": "neck", "valueCm": 36.3}


def test_fat_and_lean_mass_follow_from_the_rounded_percentage(create_scan, monkeypatch):
    monkeypatch.setattr("statura.scans.metrics.estimate_body_fat_pct", lambda **inputs: 20.4321)

    scan = create_scan(weightKg="79.56")

    assert (scan["bodyFatPct"], scan["fatMassKg"], scan["leanMassKg"]) == (20.4, 16.23024, 63.32976)


def test_body_fat_uses_the_age_at_capture(create_scan, monkeypatch):
    monkeypatch.setattr(
        "statura.scans.metrics.estimate_body_fat_pct", lambda age_years, **inputs: age_years
    )

    assert create_scan(capturedAt="2020-06-12T08:00:00Z")["bodyFatPct"] == 30.0


def test_file_is_served_with_its_media_type(client, create_scan):
    response = client.get(f"/scans/{create_scan()['id']}/files/model.glb")

    assert (response.data, response.mimetype) == (b'"model.glb at 172.5 cm"', "model/gltf-binary")


def test_file_is_not_cacheable(client, create_scan):
    response = client.get(f"/scans/{create_scan()['id']}/files/model.glb")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@pytest.mark.parametrize("name", ["mesh", "..", "..%2Fmesh"])
def test_only_output_files_are_served(client, create_scan, name):
    assert client.get(f"/scans/{create_scan()['id']}/files/{name}").status_code == 404


def test_processing_scan_has_no_files(client):
    scan_id = client.import_scan().json["id"]

    assert client.get(f"/scans/{scan_id}/files/model.glb").status_code == 404


def test_deleting_a_scan_purges_only_its_objects(client, create_scan, worker, storage):
    create_scan()
    first_scan_keys = set(storage.objects)

    client.delete(f"/scans/{create_scan()['id']}")
    worker.run_periodic_tasks()

    assert set(storage.objects) == first_scan_keys
