import pytest

from benchmarks.variations import (
    reposition_mesh,
    scale_mesh,
)
from statura.bodies.generator import BodyShape, Pose, generate_body
from statura.processing.mesh import Mesh, X, Y
from statura.processing.preparation.prepare import prepare_body
from tests.processing.generated_bodies import HEIGHT_M, create_body_mesh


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
