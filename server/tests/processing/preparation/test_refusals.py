import numpy as np
import pytest
from scipy.spatial.transform import Rotation

from benchmarks.variations import create_box, create_ellipsoid, scale_mesh
from statura.processing.errors import MeshRejectedError
from statura.processing.geometry.clipping import clip_mesh
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Mesh, concatenate_meshes
from tests.processing.generated_bodies import HEIGHT_CM, create_body_mesh


def get_rejection_reason(mesh, height_cm=HEIGHT_CM):
    with pytest.raises(MeshRejectedError) as error:
        measure_body(mesh, height_cm)
    return error.value.reason


def create_seated_body():
    mesh = create_body_mesh()
    x, y, _ = mesh.vertices.T
    vertices = mesh.vertices.copy()
    for joint_level, degrees in [(0.48, 90), (0.85, -90)]:
        is_below = (y < joint_level) & (np.abs(x) < 0.3)
        joint = np.array([0, joint_level, 0])
        rotation = Rotation.from_euler("x", degrees, degrees=True)
        vertices[is_below] = joint + rotation.apply(vertices[is_below] - joint)
    return Mesh(vertices, mesh.faces)


def create_random_triangles():
    random = np.random.default_rng(0)
    return Mesh(random.random((1000, 3)), random.integers(0, 1000, (2000, 3)))


@pytest.mark.parametrize(
    "mesh",
    [
        create_box([0.5, 1.7, 0.3], 0),
        create_ellipsoid([0.25, 0.85, 0.15], 0),
        Mesh(np.eye(3), np.array([[0, 1, 2]])),
        Mesh(np.zeros((3, 3)), np.array([[0, 1, 2]])),
        create_random_triangles(),
        concatenate_meshes([create_ellipsoid(0.4, 0), create_ellipsoid(0.4, [1, 0, 0])]),
        concatenate_meshes([create_ellipsoid(0.5, 0), create_ellipsoid(0.2, [0, 0.68, 0])]),
    ],
    ids=["box", "ellipsoid", "triangle", "point", "random triangles", "two spheres", "snowman"],
)
def test_other_shape_is_not_a_body(mesh):
    assert get_rejection_reason(mesh) == "not_a_body"


@pytest.mark.parametrize(
    ("normal", "offset_m"),
    [
        pytest.param([0, 1, 0], 0.85, id="upper half"),
        pytest.param([0, -1, 0], -0.85, id="lower half"),
        pytest.param([1, 0, 0], 0, id="left half"),
        pytest.param([0, 0, 1], -0.03, id="front half"),
        pytest.param([0, 1, 0], 0.12, id="no feet"),
        pytest.param([0, -1, 0], -1.45, id="no head"),
        pytest.param([1, 0, 0], -0.24, id="no right arm"),
        pytest.param([0, 1, 0], 1.3, id="head and shoulders"),
        pytest.param([0, -1, 0], -0.5, id="separate legs"),
        pytest.param([0, -1, 0], -0.34, id="lower legs"),
        pytest.param([0, 1, 0], 0.06, id="ankles without feet"),
        pytest.param([0, -1, 0], -1.54, id="chin without head"),
    ],
)
def test_cropped_body_is_incomplete(normal, offset_m):
    mesh = create_body_mesh()

    cropped_mesh = clip_mesh(mesh, mesh.vertices @ normal - offset_m)

    assert get_rejection_reason(cropped_mesh) == "incomplete_body"


def create_body_without_crown():
    mesh = create_body_mesh()
    return clip_mesh(mesh, 1.63 - mesh.vertices[:, 1])


def test_cropped_crown_is_incomplete_without_a_profile_height():
    assert get_rejection_reason(create_body_without_crown(), None) == "incomplete_body"


def test_cropped_crown_is_measured_with_a_profile_height():
    assert len(measure_body(create_body_without_crown(), HEIGHT_CM).contours) == 12


def test_half_body_in_centimeters_is_not_taken_for_a_body_in_inches():
    mesh = scale_mesh(create_body_mesh(), 100)

    upper_body = clip_mesh(mesh, mesh.vertices[:, 1] - 103)

    assert get_rejection_reason(upper_body) == "incomplete_body"


def test_body_that_lost_many_faces_is_incomplete():
    mesh = create_body_mesh()

    perforated_mesh = mesh.select_faces(np.random.default_rng(0).random(len(mesh.faces)) > 0.4)

    assert get_rejection_reason(perforated_mesh) == "incomplete_body"


def test_seated_body_is_an_unsupported_pose():
    assert get_rejection_reason(create_seated_body()) == "unsupported_pose"


@pytest.mark.parametrize("arm_angle_degrees", [70, 90, 160])
def test_raised_arms_are_an_unsupported_pose(arm_angle_degrees):
    mesh = create_body_mesh(arm_angle_degrees=arm_angle_degrees)

    assert get_rejection_reason(mesh) == "unsupported_pose"


@pytest.mark.parametrize("profile_height_cm", [153, 190])
def test_height_over_ten_percent_off_is_a_mismatch(profile_height_cm):
    assert get_rejection_reason(create_body_mesh(), profile_height_cm) == "height_mismatch"


@pytest.mark.parametrize("profile_height_cm", [156, 188])
def test_height_within_ten_percent_is_measured(profile_height_cm):
    assert len(measure_body(create_body_mesh(), profile_height_cm).contours) == 12


def test_body_in_no_known_unit_is_a_height_mismatch():
    assert get_rejection_reason(scale_mesh(create_body_mesh(), 5), None) == "height_mismatch"
