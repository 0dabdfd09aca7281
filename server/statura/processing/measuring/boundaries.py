"""Find the surfaces that separate the arms from the trunk and the legs from each other.

At each level a boundary lies in the gap between two parts or, where they are merged, on the
straight line from the front crease to the back crease.

The suffix _H marks a fraction of the body's height.
"""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter1d

from statura.processing.arrays import BoolArray, FloatArray
from statura.processing.geometry.axis import VERTICAL_AXIS
from statura.processing.geometry.depth_map import DepthMap, compute_depth_map, find_gaps
from statura.processing.geometry.sections import compute_sections
from statura.processing.measuring.creases import compute_concavity, trace_path
from statura.processing.mesh import Mesh, X, Y, Z

ROW_STEP_H = 0.005
COLUMN_STEP_H = 0.001
SIDE_MARGIN_H = 0.02
ARM_LEVELS_H = (0.3, 0.78)
LEG_LEVELS_H = (0.05, 0.48)
CREASE_ARC_LENGTH_H = 0.02
# Blurring draws a boundary to the middle of a gap, or of a crease with a flat bottom.
SCORE_BLUR_COLUMNS = 2

# Scores are on the scale of compute_concavity.
GAP_SCORE = 1.5
# Below the fingertips the boundary runs outside the body. Any crease scores higher.
OUTSIDE_SCORE = 0.05
EXCLUDED_SCORE = -5.0

# Standard deviation of a boundary's sideways step between rows. The legs' is nearly straight.
ARM_STEP_COLUMNS = 2.0
LEG_STEP_COLUMNS = 0.7

HIGHEST_FINGERTIP_LEVEL_H = 0.62
MINIMUM_TRUNK_HALF_WIDTH_H = 0.055
MINIMUM_ARM_WIDTH_H = 0.02
MAXIMUM_LEG_BOUNDARY_OFFSET_H = 0.025


@dataclass(frozen=True)
class Boundary:
    """A ruled surface between two curves, each with one (x, y, z) point for each level."""

    front: FloatArray
    back: FloatArray

    def compute_offsets(self, points: FloatArray) -> FloatArray:
        """Return each point's signed distance from the boundary along X."""
        front_x, front_z, back_x, back_z = (
            np.interp(points[:, Y], curve[:, Y], curve[:, index])
            for curve in (self.front, self.back)
            for index in (X, Z)
        )
        depths = np.maximum(front_z - back_z, np.finfo(float).eps)
        fractions = np.clip((points[:, Z] - back_z) / depths, 0, 1)
        return np.asarray(points[:, X] - back_x - fractions * (front_x - back_x))


def find_arm_boundaries(mesh: Mesh, height_m: float) -> tuple[Boundary, Boundary]:
    """Return the boundaries of the left and the right arm."""
    depth_map = sample_levels(mesh, ARM_LEVELS_H, height_m)
    scores = score_cells(depth_map, height_m)
    left, right = (
        trace_boundary(
            depth_map, scores, select_arm_cells(depth_map, sign, height_m), ARM_STEP_COLUMNS
        )
        for sign in (1, -1)
    )
    return left, right


def find_leg_boundary(trunk: Mesh, height_m: float) -> Boundary:
    """Return the boundary between the legs of a body whose arms are removed."""
    depth_map = sample_levels(trunk, LEG_LEVELS_H, height_m)
    is_central = np.abs(compute_lateral_offsets(depth_map)) < (
        MAXIMUM_LEG_BOUNDARY_OFFSET_H * height_m
    )
    return trace_boundary(depth_map, score_cells(depth_map, height_m), is_central, LEG_STEP_COLUMNS)


def sample_levels(mesh: Mesh, levels_h: tuple[float, float], height_m: float) -> DepthMap:
    levels = np.arange(*levels_h, ROW_STEP_H) * height_m
    column_step = COLUMN_STEP_H * height_m
    margin = SIDE_MARGIN_H * height_m
    x = mesh.vertices[:, X]
    columns = np.arange(x.min() - margin, x.max() + margin, column_step)
    return compute_depth_map(compute_sections(mesh, VERTICAL_AXIS, levels), columns)


def score_cells(depth_map: DepthMap, height_m: float) -> FloatArray:
    """Return how well each cell suits a boundary, for the front and for the back."""
    concavities = [
        compute_concavity(depth_map.columns, depths, CREASE_ARC_LENGTH_H * height_m)
        for depths in (depth_map.front, -depth_map.back)
    ]
    empty_scores = np.where(find_gaps(depth_map.is_covered), GAP_SCORE, OUTSIDE_SCORE)
    scores = np.where(depth_map.is_covered, concavities, empty_scores)
    return gaussian_filter1d(scores, SCORE_BLUR_COLUMNS)


def compute_lateral_offsets(depth_map: DepthMap) -> FloatArray:
    """Return each cell's x relative to the centroid of its row."""
    row_totals = np.maximum(depth_map.thickness.sum(axis=1), np.finfo(float).eps)
    centroids = depth_map.thickness @ depth_map.columns / row_totals
    return np.asarray(depth_map.columns - centroids[:, None])


def select_arm_cells(depth_map: DepthMap, sign: int, height_m: float) -> BoolArray:
    """Return the cells where the boundary of the arm on the side sign * X can lie."""
    offsets = sign * compute_lateral_offsets(depth_map)
    # The thickest cell of a side is in the torso or the thigh, so the arm is farther out.
    thickest_columns = np.where(offsets > 0, depth_map.thickness, 0).argmax(axis=1, keepdims=True)
    inner_limits = np.maximum(
        np.take_along_axis(offsets, thickest_columns, axis=1), MINIMUM_TRUNK_HALF_WIDTH_H * height_m
    )
    silhouettes = np.where(depth_map.is_covered, offsets, 0).max(axis=1)
    outer_limits = np.where(
        depth_map.levels > HIGHEST_FINGERTIP_LEVEL_H * height_m,
        silhouettes - MINIMUM_ARM_WIDTH_H * height_m,
        np.inf,
    )
    return np.asarray((offsets > inner_limits) & (offsets < outer_limits[:, None]))


def trace_boundary(
    depth_map: DepthMap, scores: FloatArray, is_allowed: BoolArray, step_deviation: float
) -> Boundary:
    front_scores, back_scores = np.where(is_allowed, scores, EXCLUDED_SCORE)
    return Boundary(
        front=locate_path(depth_map, depth_map.front, trace_path(front_scores, step_deviation)),
        back=locate_path(depth_map, depth_map.back, trace_path(back_scores, step_deviation)),
    )


def locate_path(depth_map: DepthMap, depths: FloatArray, path: FloatArray) -> FloatArray:
    """Return the (x, y, z) points of a path. In a gap, z is interpolated between its two sides."""
    columns = depth_map.columns
    path_x = np.interp(path, np.arange(len(columns)), columns)
    rows = zip(path_x, depth_map.levels, depths, depth_map.is_covered, strict=True)
    return np.array(
        [
            (x, level, np.interp(x, columns[is_covered], row_depths[is_covered]))
            for x, level, row_depths, is_covered in rows
            if is_covered.any()
        ]
    )
