import numpy as np
import pytest

from benchmarks.variations import add_hair_bun, create_ellipsoid
from statura.processing.measuring.height import estimate_height
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Y, concatenate_meshes
from tests.processing.generated_bodies import HEIGHT_CM, create_body_mesh


@pytest.mark.parametrize(("height_cm", "expected_height_m"), [(140, 1.4), (210, 2.1)])
def test_height_of_a_bare_head_is_the_mesh_height(height_cm, expected_height_m):
    mesh = create_body_mesh(height_cm=height_cm)

    assert estimate_height(mesh) == pytest.approx(expected_height_m, abs=0.002)


@pytest.mark.parametrize(
    ("radius_m", "offset_m"),
    [(0.025, [0, 0.01, 0]), (0.06, [0, 0.03, -0.02]), (0.05, [0, -0.015, -0.08])],
    ids=["small", "large", "behind the crown"],
)
def test_bun_that_replaces_the_scalp_adds_no_height(radius_m, offset_m):
    mesh = create_body_mesh()
    center = mesh.vertices[mesh.vertices[:, Y].argmax()] + offset_m
    uncovered_mesh = mesh.select_faces(
        np.linalg.norm(mesh.face_centers - center, axis=1) > radius_m
    )

    height_m = estimate_height(
        concatenate_meshes([uncovered_mesh, create_ellipsoid(radius_m, center)])
    )

    assert height_m == pytest.approx(1.7, abs=0.006)


def test_bun_changes_no_circumference_without_a_profile_height():
    mesh = create_body_mesh()

    circumferences_cm = measure_body(add_hair_bun(mesh), None).circumferences_cm

    assert circumferences_cm == pytest.approx(
        measure_body(mesh, HEIGHT_CM).circumferences_cm, abs=0.15
    )
