import pytest

from statura.bodies.capture import create_capture_file
from statura.processing.loading import MeshFormat, load_mesh
from statura.processing.measuring.measure import measure_body
from statura.processing.sites import Site
from statura.samples.histories import SAMPLE_HISTORIES

SCANS_BY_SAMPLE_ID = {history.id: history.scans for history in SAMPLE_HISTORIES}


def measure_site_cm(scan, site):
    mesh = load_mesh(create_capture_file(scan.shape, scan.seed), MeshFormat.PLY)
    return measure_body(mesh, scan.shape.height_cm).circumferences_cm[site]


@pytest.mark.parametrize("sample_id", SCANS_BY_SAMPLE_ID)
def test_scans_are_in_capture_order(sample_id):
    capture_times = [scan.captured_at for scan in SCANS_BY_SAMPLE_ID[sample_id]]

    assert capture_times == sorted(set(capture_times))


@pytest.mark.parametrize(
    ("sample_id", "site", "expected_delta_cm"),
    [("maya", Site.WAIST, -16), ("jonas", Site.RIGHT_BICEP, 5), ("victor", Site.WAIST, -20)],
)
def test_measured_delta_matches_the_goal(sample_id, site, expected_delta_cm):
    first_scan, *_, last_scan = SCANS_BY_SAMPLE_ID[sample_id]

    delta_cm = measure_site_cm(last_scan, site) - measure_site_cm(first_scan, site)

    assert delta_cm == pytest.approx(expected_delta_cm, abs=1)
