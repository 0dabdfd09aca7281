"""Typed access to body_shapes.npz. README.md describes its arrays."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Literal

import numpy as np
from numpy.typing import NDArray

from statura.processing.arrays import FloatArray, IntArray

BodySex = Literal["female", "male"]

SKIN_WEIGHT_SCALE = 255


@dataclass(frozen=True)
class ShapeModel:
    """The arrays of one sex, in meters. Point arrays list the vertices, then the joints."""

    faces: IntArray
    vertex_count: int
    reference_height_m: float
    base_points: FloatArray
    bmi_knots: FloatArray
    muscle_knots: FloatArray
    keyframe_deltas: FloatArray
    blend_deltas: dict[str, FloatArray]
    joint_indices: dict[str, int]
    skin_weights: dict[str, FloatArray]
    vertex_parts: NDArray[np.str_]


@cache
def load_shape_model(sex: BodySex) -> ShapeModel:
    data_file = files("statura.bodies") / "body_shapes.npz"
    with data_file.open("rb") as stream, np.load(stream) as arrays:
        sex_index = arrays["sexes"].tolist().index(sex)
        vertex_count = int(arrays["vertex_count"])
        delta_scale_m = float(arrays["delta_scale_m"])
        blend_deltas = arrays["blend_deltas"][sex_index] * delta_scale_m
        skin_weights = arrays["skin_weights"] / SKIN_WEIGHT_SCALE
        joint_names = arrays["joint_names"].tolist()
        return ShapeModel(
            faces=arrays["faces"].astype(np.int64),
            vertex_count=vertex_count,
            reference_height_m=float(arrays["reference_height_m"][sex_index]),
            base_points=arrays["base_points"][sex_index].astype(np.float64),
            bmi_knots=arrays["bmi_knots"].astype(np.float64),
            muscle_knots=arrays["muscle_knots"].astype(np.float64),
            keyframe_deltas=arrays["keyframe_deltas"][sex_index] * delta_scale_m,
            blend_deltas=dict(zip(arrays["blend_names"].tolist(), blend_deltas, strict=True)),
            joint_indices={name: vertex_count + index for index, name in enumerate(joint_names)},
            skin_weights=dict(zip(arrays["skin_weight_names"].tolist(), skin_weights, strict=True)),
            vertex_parts=arrays["part_names"][arrays["part_labels"]],
        )
