import numpy as np
import pytest

from benchmarks.variations import (
    add_noise,
    add_platform,
    create_box,
    create_ellipsoid,
    join_to_floor,
    randomize_winding,
    reposition_mesh,
    scale_mesh,
)
from statura.bodies.generator import BodyShape, Pose, generate_body
from statura.processing.mesh import Mesh, X, Y, Z, concatenate_meshes
from statura.processing.preparation.fragments import split_fragments
from statura.processing.preparation.platform import remove_platform
from statura.processing.preparation.prepare import prepare_body
from statura.processing.preparation.repair import fill_holes, wind_outward
from statura.processing.preparation.smoothing import smooth_surface
from statura.processing.preparation.units import infer_meters_per_unit
from tests.processing.generated_bodies import HEIGHT_M, create_body_mesh

# One liter.
CUBE = create_box(0.1, 0)


def compute_volume(mesh):
    return np.linalg.det(mesh.vertices[mesh.faces]).sum() / 6


@pytest.mark.parametrize(
    ("mesh_height", "expected_scale"),
    [(1.4, 1), (2.1, 1), (55, 0.0254), (83, 0.0254), (140, 0.01), (210, 0.01), (1400, 0.001)],
)
def test_unit_gives_an_adult_height(mesh_height, expected_scale):
    assert infer_meters_per_unit(mesh_height, None) == expected_scale


@pytest.mark.parametrize(
    "cube",
    [Mesh(CUBE.vertices, CUBE.faces[:, ::-1]), randomize_winding(CUBE)],
    ids=["inverted", "mixed"],
)
def test_rewound_cube_has_positive_volume(cube):
    assert compute_volume(wind_outward(cube)) == pytest.approx(0.001)


def test_filling_restores_the_missing_side_of_a_cube():
    open_cube = CUBE.select_faces(CUBE.face_centers[:, Y] < 0.049)

    assert compute_volume(fill_holes(open_cube)) == pytest.approx(0.001)


def test_smoothing_halves_one_millimeter_of_noise():
    sphere = smooth_surface(add_noise(create_ellipsoid(0.05, 0)))

    assert np.linalg.norm(sphere.vertices, axis=1).std() < 0.0005


def test_smoothing_preserves_the_radius_of_a_sphere():
    sphere = smooth_surface(create_ellipsoid(0.05, 0))

    assert np.linalg.norm(sphere.vertices, axis=1).mean() == pytest.approx(0.05, abs=0.0003)


def test_distant_fragment_is_removed():
    spheres = [create_ellipsoid(1, 0), create_ellipsoid(0.5, [0, 5, 0])]

    body, _ = split_fragments(concatenate_meshes(spheres))

    assert body.height == pytest.approx(2)


def test_chain_of_touching_parts_is_kept():
    spheres = [create_ellipsoid(1, 0), *(create_ellipsoid(0.5, [0, y, 0]) for y in (1.5, 2.5))]

    body, _ = split_fragments(concatenate_meshes(spheres))

    assert body.height == pytest.approx(4)


def test_wall_larger_than_the_body_is_removed():
    scene = concatenate_meshes([create_box([4, 3, 0.1], [0, 1.5, -0.2]), create_body_mesh()])

    body, _ = split_fragments(scene)

    assert body.height == pytest.approx(1.7)


def test_joined_floor_is_removed_without_changing_the_height():
    body = remove_platform(join_to_floor(create_body_mesh()))

    assert np.ptp(body.vertices[:, Z]) < 0.4
    assert body.height == pytest.approx(1.7, abs=0.001)


def test_separate_platform_restores_the_height_of_cropped_feet():
    mesh = create_body_mesh()
    cropped_mesh = mesh.select_faces(mesh.face_centers[:, Y] > 0.015)

    body = prepare_body(reposition_mesh(add_platform(cropped_mesh), "yx", [0, 3]), HEIGHT_M)

    assert body.height == pytest.approx(1.7, abs=0.002)


def test_prepared_body_is_in_meters_with_its_feet_on_the_floor():
    mesh = scale_mesh(reposition_mesh(create_body_mesh(), "yx", [130, 90]), 1000)

    levels = prepare_body(mesh, HEIGHT_M).vertices[:, Y]

    assert (levels.min(), levels.max()) == pytest.approx((0, 1.7), abs=0.002)


def test_unequal_arm_angles_leave_the_head_centered():
    body = generate_body(
        BodyShape(sex="male", height_cm=170, weight_kg=70),
        Pose(left_arm_angle_degrees=40, right_arm_angle_degrees=20),
    )

    vertices = prepare_body(Mesh(body.vertices, body.faces), HEIGHT_M).vertices

    assert vertices[vertices[:, Y] > 1.55, X].mean() == pytest.approx(0, abs=0.003)
