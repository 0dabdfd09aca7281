"""Per-vertex ambient occlusion from depth maps."""

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.mesh import Mesh
from statura.processing.outputs.camera import Camera
from statura.processing.outputs.rasterizer import rasterize_triangles

DIRECTION_COUNT = 20
DEPTH_MAP_SIZE_PX = 320
GOLDEN_ANGLE_DEGREES = 137.508
# Samples are lifted off the surface so that a vertex's own triangles do not occlude it.
SAMPLE_OFFSET_M = 0.01


def compute_ambient_visibility(
    points: FloatArray, normals: FloatArray, occluder: Mesh
) -> FloatArray:
    """Return each point's cosine-weighted fraction of directions that occluder leaves open."""
    center = (points.min(axis=0) + points.max(axis=0)) / 2
    vertices = occluder.vertices - center
    samples = points - center + SAMPLE_OFFSET_M * normals
    radius_m = float(np.linalg.norm(samples, axis=1).max()) + SAMPLE_OFFSET_M

    visible_weights = np.zeros(len(points))
    total_weights = np.full(len(points), np.finfo(float).eps)
    for camera in _distribute_cameras(radius_m):
        depth_buffer = rasterize_triangles(
            camera.project_points(vertices), occluder.faces, camera.width_px, camera.height_px
        ).depth_buffer
        columns, rows, depths = camera.project_points(samples).T
        is_visible = depths >= depth_buffer[rows.astype(int), columns.astype(int)]
        weights = camera.rotate_vectors(normals)[:, 2].clip(min=0)
        visible_weights += weights * is_visible
        total_weights += weights
    return visible_weights / total_weights


def _distribute_cameras(radius_m: float) -> list[Camera]:
    """Return cameras on a Fibonacci lattice, each framing a sphere of radius_m at the origin."""
    return [
        Camera(
            width_px=DEPTH_MAP_SIZE_PX,
            height_px=DEPTH_MAP_SIZE_PX,
            frame_height_m=2 * radius_m,
            floor_margin_m=radius_m,
            yaw_degrees=index * GOLDEN_ANGLE_DEGREES,
            pitch_degrees=np.degrees(np.arcsin(1 - (2 * index + 1) / DIRECTION_COUNT)),
        )
        for index in range(DIRECTION_COUNT)
    ]
