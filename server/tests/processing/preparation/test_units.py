import pytest

from statura.processing.preparation.units import infer_meters_per_unit


@pytest.mark.parametrize(
    ("mesh_height", "expected_scale"),
    [(1.4, 1), (2.1, 1), (55, 0.0254), (83, 0.0254), (140, 0.01), (210, 0.01), (1400, 0.001)],
)
def test_unit_gives_an_adult_height(mesh_height, expected_scale):
    assert infer_meters_per_unit(mesh_height, None) == expected_scale
