"""Generated bodies for the processing tests."""

from functools import cache
from itertools import permutations

import numpy as np
from scipy.spatial import KDTree
from trimesh import Trimesh

from statura.bodies.generator import BodyShape, Pose, generate_body
from statura.processing.mesh import Mesh, Y

HEIGHT_CM = 170
HEIGHT_M = 1.7
ARMPIT_LEVEL_M = 1.29
ARM_PARTS = [
    f"{side}_{part}" for side in ("left", "right") for part in ("upper_arm", "forearm", "hand")
]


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


def create_mesh_with_merged_arms(**parameters):
    """Return a body as a scanner sees it: the arms join the trunk where they intersect it."""
    body = create_body(**parameters)
    is_arm = np.isin(body.vertex_parts, ARM_PARTS)
    arm_indices, trunk_indices = np.flatnonzero(is_arm), np.flatnonzero(~is_arm)
    nearest_indices = np.empty(len(body.vertices), dtype=np.int64)
    for indices, other_indices in permutations([arm_indices, trunk_indices]):
        _, positions = KDTree(body.vertices[other_indices]).query(body.vertices[indices])
        nearest_indices[indices] = other_indices[positions]

    normals = Trimesh(body.vertices, body.faces, process=False).vertex_normals[nearest_indices]
    is_inside = np.vecdot(body.vertices - body.vertices[nearest_indices], normals) < 0
    is_hidden = is_inside & (body.vertices[:, Y] < ARMPIT_LEVEL_M)
    merged_indices = np.where(is_hidden & is_arm, nearest_indices, np.arange(len(body.vertices)))
    mesh = Mesh(body.vertices, merged_indices[body.faces])
    return mesh.select_faces(~is_hidden[body.faces].all(axis=1))
