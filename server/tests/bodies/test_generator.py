import numpy as np
import pytest
from trimesh import Trimesh

from statura.bodies.generator import BodyShape, Pose, generate_body

SHAPE = BodyShape(sex="male", height_cm=180, weight_kg=80)


def get_part_vertices(body, part_name):
    return body.vertices[body.vertex_parts == part_name]


def test_body_spans_floor_to_requested_height():
    heights_m = generate_body(SHAPE).vertices[:, 1]

    assert (heights_m.min(), heights_m.max()) == pytest.approx((0, 1.8))


@pytest.mark.parametrize(
    ("sex", "height_cm", "weight_kg"),
    [("female", 150, 45), ("female", 166, 110), ("male", 175, 70), ("male", 205, 130)],
)
def test_volume_in_liters_equals_weight_in_kilograms(sex, height_cm, weight_kg):
    body = generate_body(BodyShape(sex=sex, height_cm=height_cm, weight_kg=weight_kg, hips=0.5))

    assert Trimesh(body.vertices, body.faces).volume * 1000 == pytest.approx(weight_kg, abs=0.1)


def test_body_is_watertight():
    body = generate_body(SHAPE)

    assert Trimesh(body.vertices, body.faces, process=False).is_watertight


def test_left_arm_angle_raises_only_the_left_hand():
    rest_body = generate_body(SHAPE)
    posed_body = generate_body(SHAPE, Pose(left_arm_angle_degrees=45))

    displacements_m = posed_body.vertices[:, 1] - rest_body.vertices[:, 1]

    assert displacements_m[rest_body.vertex_parts == "left_hand"].min() > 0.05
    assert np.abs(displacements_m[rest_body.vertex_parts == "right_hand"]).max() < 0.002


def test_ankle_separation_ratio_widens_the_stance():
    narrow_foot = get_part_vertices(generate_body(SHAPE), "left_foot")
    wide_body = generate_body(SHAPE, Pose(ankle_separation_ratio=0.27))

    displacements_m = get_part_vertices(wide_body, "left_foot") - narrow_foot

    assert displacements_m[:, 0].mean() == pytest.approx(0.09, abs=0.01)
