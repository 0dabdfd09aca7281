"""Generated bodies for the processing tests."""

from functools import cache

from statura.bodies.generator import BodyShape, Pose, generate_body
from statura.processing.mesh import Mesh

HEIGHT_CM = 170
HEIGHT_M = 1.7


@cache
def create_body(
    sex="female", height_cm=HEIGHT_CM, bmi=25, arm_angle_degrees=30, stance_ratio=0.17, **build
):
    weight_kg = bmi * (height_cm / 100) ** 2
    return generate_body(
        BodyShape(sex=sex, height_cm=height_cm, weight_kg=weight_kg, **build),
        Pose(
            left_arm_angle_degrees=arm_angle_degrees,
            right_arm_angle_degrees=arm_angle_degrees,
            ankle_separation_ratio=stance_ratio,
        ),
    )


def create_body_mesh(**parameters):
    body = create_body(**parameters)
    return Mesh(body.vertices.copy(), body.faces.copy())
