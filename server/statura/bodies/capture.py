"""Simulates the file that a scanner uploads."""

import numpy as np
from trimesh import Trimesh
from trimesh.exchange.ply import export_ply

from statura.bodies.clothing import generate_clothed_body
from statura.bodies.generator import REST_POSE, BodyShape, Pose

MAXIMUM_ARM_DEVIATION_DEGREES = 2.0
MAXIMUM_STANCE_DEVIATION_RATIO = 0.008
MAXIMUM_PLATFORM_OFFSET_M = 0.02
SENSOR_NOISE_STANDARD_DEVIATION_M = 0.0002


def create_capture_file(shape: BodyShape, seed: int) -> bytes:
    """Return a binary PLY of shape, in meters. seed sets the pose, offset and sensor noise."""
    rng = np.random.default_rng(seed)
    body = generate_clothed_body(shape, _sample_pose(rng))
    platform_offset_m = rng.uniform(-1, 1, size=3) * [1, 0, 1] * MAXIMUM_PLATFORM_OFFSET_M
    noise_m = rng.normal(0, SENSOR_NOISE_STANDARD_DEVIATION_M, size=body.vertices.shape)
    mesh = Trimesh(body.vertices + platform_offset_m + noise_m, body.faces, process=False)
    return bytes(export_ply(mesh))


def _sample_pose(rng: np.random.Generator) -> Pose:
    left_degrees, right_degrees = rng.uniform(-1, 1, size=2) * MAXIMUM_ARM_DEVIATION_DEGREES
    stance_ratio = rng.uniform(-1, 1) * MAXIMUM_STANCE_DEVIATION_RATIO
    return Pose(
        left_arm_angle_degrees=REST_POSE.left_arm_angle_degrees + left_degrees,
        right_arm_angle_degrees=REST_POSE.right_arm_angle_degrees + right_degrees,
        ankle_separation_ratio=REST_POSE.ankle_separation_ratio + stance_ratio,
    )
