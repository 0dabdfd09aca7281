import pytest

from statura.processing.errors import MeshRejectedError
from statura.processing.measuring.measure import measure_body
from tests.processing.generated_bodies import (
    HEIGHT_CM,
    create_body_mesh,
    create_mesh_with_merged_arms,
)


def measure_arm_cm(mesh):
    circumferences_cm = measure_body(mesh, HEIGHT_CM).circumferences_cm
    return circumferences_cm["leftBicep"], circumferences_cm["rightForearm"]


@pytest.mark.parametrize("arm_angle_degrees", [5, 18, 40])
def test_arm_that_intersects_the_trunk_is_measured_whole(arm_angle_degrees):
    mesh = create_body_mesh(bmi=45, arm_angle_degrees=arm_angle_degrees)

    assert measure_arm_cm(mesh) == pytest.approx((42.5, 31.7), abs=0.3)


@pytest.mark.parametrize("sex", ["female", "male"])
def test_arm_merged_with_the_trunk_down_to_the_forearm_is_an_unsupported_pose(sex):
    mesh = create_mesh_with_merged_arms(sex=sex, bmi=45, arm_angle_degrees=5)

    with pytest.raises(MeshRejectedError, match="unsupported_pose: the trunk hides"):
        measure_body(mesh, HEIGHT_CM)


def test_merged_upper_arm_is_measured_in_the_a_pose():
    mesh = create_mesh_with_merged_arms(bmi=45, arm_angle_degrees=28)

    assert measure_arm_cm(mesh) == pytest.approx((42.5, 31.7), abs=1)


def test_too_tall_a_profile_does_not_make_a_clear_forearm_an_unsupported_pose():
    mesh = create_mesh_with_merged_arms(sex="male", bmi=45, arm_angle_degrees=18)

    assert len(measure_body(mesh, height_cm=185).contours) == 12
