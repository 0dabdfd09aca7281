import numpy as np
import pytest
import trimesh
from scipy.spatial import ConvexHull

from benchmarks.variations import VARIATIONS, add_noise, create_ellipsoid
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Mesh, X, Y, Z, concatenate_meshes
from statura.processing.preparation.orientation import move_to_origin
from tests.processing.generated_bodies import HEIGHT_CM, create_body, create_body_mesh

TRUNK_PARTS = ["torso", "left_thigh", "right_thigh"]
SITE_PARTS = {
    "neck": ["torso", "neck", "head"],
    "chest": TRUNK_PARTS,
    "waist": TRUNK_PARTS,
    "hips": TRUNK_PARTS,
    **{
        f"{side}{site}": [f"{side}_{part}" for part in parts]
        for side in ("left", "right")
        for site, parts in {
            "Bicep": ["upper_arm"],
            "Forearm": ["upper_arm", "forearm"],
            "Thigh": ["thigh"],
            "Calf": ["calf"],
        }.items()
    },
}


@pytest.fixture(scope="module")
def measured_body():
    return measure_body(create_body_mesh(limb_asymmetry=0.5), HEIGHT_CM)


def measure_part(mesh, is_part_vertex, contour):
    """Return the circumference in cm of a labelled part, in the plane of contour."""
    faces = mesh.faces[is_part_vertex[mesh.faces].sum(axis=1) >= 2]
    *plane_basis, normal = np.linalg.svd(contour.points - contour.centroid).Vh
    part = trimesh.Trimesh(mesh.vertices, faces, process=False)
    points = trimesh.intersections.mesh_plane(part, normal, contour.centroid).reshape(-1, 3)
    return 100 * ConvexHull(points @ np.transpose(plane_basis)).area


@pytest.mark.parametrize(
    ("parameters", "tolerance_cm"),
    [
        pytest.param({"height_cm": 140, "bmi": 16}, 0.3, id="short and thin"),
        pytest.param({"sex": "male", "height_cm": 210, "arm_angle_degrees": 50}, 0.3, id="tall"),
        pytest.param({"height_cm": 165, "bmi": 50, "stance_ratio": 0.14}, 2, id="merged thighs"),
        pytest.param({"height_cm": 175, "bmi": 32, "arm_angle_degrees": 15}, 2, id="arms at sides"),
        pytest.param({"height_cm": 170, "bmi": 22, "arm_angle_degrees": 8}, 2, id="hands at hips"),
    ],
)
def test_each_contour_surrounds_only_its_own_part(parameters, tolerance_cm):
    body = create_body(**parameters)
    mesh = move_to_origin(Mesh(body.vertices, body.faces))

    measured = measure_body(mesh, parameters["height_cm"])

    expected_cm = {
        site: measure_part(mesh, np.isin(body.vertex_parts, SITE_PARTS[site]), contour)
        for site, contour in measured.contours.items()
    }
    assert measured.circumferences_cm == pytest.approx(expected_cm, abs=tolerance_cm)


@pytest.mark.parametrize(
    ("site", "lowest_m", "highest_m"),
    [
        ("neck", 1.411, 1.513),
        ("chest", 1.189, 1.242),
        ("waist", 1.062, 1.063),
        ("hips", 0.815, 0.902),
        ("leftBicep", 1.215, 1.225),
        ("rightForearm", 1.015, 1.1),
        ("leftThigh", 0.729, 0.733),
        ("rightCalf", 0.255, 0.391),
    ],
)
def test_site_is_at_its_defined_level(measured_body, site, lowest_m, highest_m):
    assert lowest_m <= measured_body.contours[site].centroid[Y] <= highest_m


def test_upper_arm_axis_follows_the_arm_angle(measured_body):
    direction = measured_body.segments["leftUpperArm"].axis.direction

    assert np.degrees(np.arctan2(direction[X], -direction[Y])) == pytest.approx(30, abs=2)


def test_thicker_right_arm_is_reported_as_right(measured_body):
    circumferences_cm = measured_body.circumferences_cm

    assert circumferences_cm["rightBicep"] > circumferences_cm["leftBicep"] + 2


@pytest.mark.parametrize("variation", VARIATIONS)
def test_variation_changes_no_circumference(measured_body, variation):
    mesh = VARIATIONS[variation](create_body_mesh(limb_asymmetry=0.5))

    circumferences_cm = measure_body(mesh, HEIGHT_CM).circumferences_cm

    assert circumferences_cm == pytest.approx(measured_body.circumferences_cm, abs=0.15)


def test_noise_does_not_inflate_circumferences(measured_body):
    noisy_body = measure_body(add_noise(create_body_mesh(limb_asymmetry=0.5)), HEIGHT_CM)

    deltas_cm = [
        noisy_body.circumferences_cm[site] - expected_cm
        for site, expected_cm in measured_body.circumferences_cm.items()
    ]
    assert np.mean(deltas_cm) == pytest.approx(0, abs=0.2)


@pytest.mark.parametrize("profile_height_cm", [156, 188])
def test_neck_is_found_with_an_inaccurate_profile_height(measured_body, profile_height_cm):
    body = measure_body(create_body_mesh(limb_asymmetry=0.5), profile_height_cm)

    assert body.circumferences_cm["neck"] == pytest.approx(
        measured_body.circumferences_cm["neck"], abs=0.2
    )


def test_ponytail_against_the_neck_is_excluded(measured_body):
    mesh = measured_body.mesh
    neck_points = measured_body.contours["neck"].points
    nape = neck_points[neck_points[:, Z].argmin()]
    ponytail = create_ellipsoid([0.025, 0.18, 0.025], nape - [0, 0, 0.022])

    body = measure_body(concatenate_meshes([mesh, ponytail]), HEIGHT_CM)

    assert body.circumferences_cm["neck"] == pytest.approx(
        measured_body.circumferences_cm["neck"], abs=0.5
    )
