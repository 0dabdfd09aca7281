"""Generates a watertight adult body in the standard frame (meters, Y up, facing +Z)."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from statura.bodies.shape_model import BodySex, ShapeModel, load_shape_model
from statura.processing.arrays import FloatArray, IntArray

REST_ARM_ANGLE_DEGREES = 30.0
HEIGHT_PER_BLEND_UNIT_M = 0.15
BODY_DENSITY_KG_PER_M3 = 1000.0
VOLUME_ITERATION_COUNT = 4


@dataclass(frozen=True, kw_only=True)
class BodyShape:
    """A person's build. Fields after weight_kg range from -1 to 1, except age (0 to 1)."""

    sex: BodySex
    height_cm: float
    weight_kg: float
    muscle: float = 0.0
    abdomen: float = 0.0
    hips: float = 0.0
    chest: float = 0.0
    shoulders: float = 0.0
    age: float = 0.0
    # Positive values thicken the right arm and leg and thin the left ones.
    limb_asymmetry: float = 0.0


@dataclass(frozen=True, kw_only=True)
class Pose:
    """Upper arm angles from vertical, and the ankle distance as a fraction of the height."""

    left_arm_angle_degrees: float = REST_ARM_ANGLE_DEGREES
    right_arm_angle_degrees: float = REST_ARM_ANGLE_DEGREES
    ankle_separation_ratio: float = 0.17


@dataclass(frozen=True)
class Body:
    vertices: FloatArray
    faces: IntArray
    vertex_parts: NDArray[np.str_]


REST_POSE = Pose()


def generate_body(shape: BodyShape, pose: Pose = REST_POSE) -> Body:
    """Return a body of shape.height_cm whose volume matches shape.weight_kg.

    The volume is clamped to the model's range, BMI 16 to 47 at the reference height.
    """
    model = load_shape_model(shape.sex)
    height_m = shape.height_cm / 100
    target_volume_m3 = shape.weight_kg / BODY_DENSITY_KG_PER_M3
    blended_points = _apply_blends(model, shape)
    bmi_keyframes = _interpolate_keyframes(
        model.keyframe_deltas.swapaxes(0, 1), model.muscle_knots, shape.muscle
    )

    # Blends and pose change the volume, so fixed-point iteration corrects keyframe_bmi.
    keyframe_bmi = shape.weight_kg / height_m**3 * model.reference_height_m
    for _ in range(VOLUME_ITERATION_COUNT):
        deltas = _interpolate_keyframes(bmi_keyframes, model.bmi_knots, keyframe_bmi)
        vertices = _apply_pose(model, blended_points + deltas, pose)[: model.vertex_count]
        vertices[:, 1] -= vertices[:, 1].min()
        vertices *= height_m / vertices[:, 1].max()
        keyframe_bmi *= target_volume_m3 / _compute_volume_m3(vertices, model.faces)
    return Body(vertices, model.faces.copy(), model.vertex_parts.copy())


def _apply_blends(model: ShapeModel, shape: BodyShape) -> FloatArray:
    blend_weights = {
        "height": (shape.height_cm / 100 - model.reference_height_m) / HEIGHT_PER_BLEND_UNIT_M,
        "abdomen": shape.abdomen,
        "hips": shape.hips,
        "chest": shape.chest,
        "shoulders": shape.shoulders,
        "age": shape.age,
        "left_arm_circumference": -shape.limb_asymmetry,
        "left_leg_circumference": -shape.limb_asymmetry,
        "right_arm_circumference": shape.limb_asymmetry,
        "right_leg_circumference": shape.limb_asymmetry,
    }
    points = model.base_points.copy()
    for name, weight in blend_weights.items():
        points += weight * model.blend_deltas[name]
    return points


def _interpolate_keyframes(keyframes: FloatArray, knots: FloatArray, value: float) -> FloatArray:
    """Interpolate linearly along axis 0 of keyframes, with value clamped to knots."""
    position = float(np.interp(value, knots, np.arange(len(knots))))
    lower_index, upper_index = math.floor(position), math.ceil(position)
    fraction = position - lower_index
    return np.asarray((1 - fraction) * keyframes[lower_index] + fraction * keyframes[upper_index])


def _apply_pose(model: ShapeModel, points: FloatArray, pose: Pose) -> FloatArray:
    ankle_offset_m = pose.ankle_separation_ratio * model.reference_height_m / 2
    for side, side_sign, arm_angle_degrees in (
        ("left", 1, pose.left_arm_angle_degrees),
        ("right", -1, pose.right_arm_angle_degrees),
    ):
        hip = points[model.joint_indices[f"{side}_hip"]]
        ankle = points[model.joint_indices[f"{side}_ankle"]]
        arm_radians = np.radians(arm_angle_degrees - REST_ARM_ANGLE_DEGREES)
        leg_radians = (ankle_offset_m - abs(ankle[0])) / (hip[1] - ankle[1])
        # The foot's rotation cancels the leg's, which keeps the sole horizontal.
        for joint, limb, radians in (
            ("shoulder", "arm", arm_radians),
            ("hip", "leg", leg_radians),
            ("ankle", "foot", -leg_radians),
        ):
            pivot = points[model.joint_indices[f"{side}_{joint}"]]
            point_radians = side_sign * radians * model.skin_weights[f"{side}_{limb}"]
            points = pivot + _rotate_about_z_axis(points - pivot, point_radians)
    return points


def _rotate_about_z_axis(points: FloatArray, point_radians: FloatArray) -> FloatArray:
    x, y, z = points.T
    cosines, sines = np.cos(point_radians), np.sin(point_radians)
    return np.column_stack([x * cosines - y * sines, x * sines + y * cosines, z])


def _compute_volume_m3(vertices: FloatArray, faces: IntArray) -> float:
    return float(np.linalg.det(vertices[faces]).sum() / 6)
