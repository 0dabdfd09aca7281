"""Estimate a person's height from a mesh whose top may be a hair bun.

A spherical cap that is a little smaller than a skull, and larger than a bun, is raised inside the
head until it touches the surface.
"""

from itertools import product

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.mesh import Mesh, X, Y, Z

# The lengths below suit a body of this height or more, and shrink in proportion for a shorter one.
FULL_SCALE_HEIGHT_M = 1.7
HEAD_AND_BUN_HEIGHT_M = 0.17
SPHERE_RADIUS_M = 0.068
CAP_RADIUS_M = 0.058
# Positions of the cap's axis, relative to the center of the head and its hair.
X_OFFSETS_M = np.linspace(-0.02, 0.02, 9)
Z_OFFSETS_M = np.linspace(-0.04, 0.04, 17)
# A face whose normal is further from the cap's is not scalp, such as a bun's side inside the head.
MINIMUM_NORMAL_COSINE = 0.5


def estimate_height(body: Mesh) -> float:
    """Return the level of the top of the skull of a body in the standard frame."""
    scale = max(FULL_SCALE_HEIGHT_M / body.height, 1)
    body = Mesh(body.vertices * scale, body.faces)
    is_head = body.face_centers[:, Y] > body.height - HEAD_AND_BUN_HEIGHT_M
    head = body.select_faces(is_head & (body.area_vectors[:, Y] > 0))
    normals = head.area_vectors / head.face_areas[:, None]
    center = np.average(head.face_centers, axis=0, weights=head.area_vectors[:, Y])
    levels = [
        level
        for x, z in product(center[X] + X_OFFSETS_M, center[Z] + Z_OFFSETS_M)
        if (level := find_cap_top(head.face_centers - [x, 0, z], normals)) is not None
    ]
    return max(levels, default=body.height) / scale


def find_cap_top(points: FloatArray, normals: FloatArray) -> float | None:
    """Return the level of the top of the cap on x = z = 0 when it first touches one of points."""
    is_above_cap = np.hypot(points[:, X], points[:, Z]) < CAP_RADIUS_M
    x, y, z = points[is_above_cap].T
    cap_points = np.column_stack([x, np.sqrt(SPHERE_RADIUS_M**2 - x**2 - z**2), z])
    cosines = np.vecdot(cap_points, normals[is_above_cap]) / SPHERE_RADIUS_M
    center_levels = (y - cap_points[:, Y])[cosines > MINIMUM_NORMAL_COSINE]
    return float(center_levels.min()) + SPHERE_RADIUS_M if len(center_levels) else None
