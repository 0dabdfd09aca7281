"""Reshapes a body as the tight clothing worn for a scan does."""

from dataclasses import replace

import numpy as np
from scipy.spatial.distance import cdist
from trimesh import Trimesh

from statura.bodies.generator import Body, BodyShape, Pose, generate_body

# The elliptical chest region that a sports top reshapes, in fractions of the body's height.
TOP_CENTER_H = (0.0, 0.718)
TOP_RADII_H = (0.112, 0.075)
SMOOTHING_RADIUS_M = 0.026
# A higher exponent confines the transition to the edge of the region.
FALLOFF_EXPONENT = 6


def generate_clothed_body(shape: BodyShape, pose: Pose) -> Body:
    """Return generate_body's result, in a sports top if shape.sex is female."""
    body = generate_body(shape, pose)
    return _apply_sports_top(body) if shape.sex == "female" else body


def _apply_sports_top(body: Body) -> Body:
    """Blur the depth of the front of the chest with a Gaussian kernel, preserving its mean."""
    height_m = body.vertices[:, 1].max()
    radii = np.linalg.norm((body.vertices[:, :2] / height_m - TOP_CENTER_H) / TOP_RADII_H, axis=1)
    is_covered = (radii < 1) & (body.vertex_parts == "torso")
    chest_depths = body.vertices[is_covered, 2]
    is_covered &= body.vertices[:, 2] > (chest_depths.min() + chest_depths.max()) / 2

    face_areas = Trimesh(body.vertices, body.faces, process=False).area_faces
    areas = np.bincount(body.faces.ravel(), np.repeat(face_areas, 3))[is_covered]
    points = body.vertices[is_covered]
    kernel = areas * np.exp(-0.5 * (cdist(points, points) / SMOOTHING_RADIUS_M) ** 2)
    displacements = kernel @ points[:, 2] / kernel.sum(axis=1) - points[:, 2]

    falloff = (1 - radii[is_covered] ** FALLOFF_EXPONENT) ** 2
    displacements -= np.average(displacements, weights=areas * falloff)
    vertices = body.vertices.copy()
    vertices[is_covered, 2] += falloff * displacements
    return replace(body, vertices=vertices)
