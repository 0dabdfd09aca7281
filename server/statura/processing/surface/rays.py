"""Casts the same set of rays from the segment axes of every body to its skin.

The suffix _H marks a fraction of the body's height.
"""

from dataclasses import dataclass, replace

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.geometry.axis import Axis, fit_axis
from statura.processing.geometry.sections import compute_sections
from statura.processing.measuring.segments import Segment, SegmentName

ROW_STEP_H = 0.008
UPPER_THIGH_LEVEL_H = 0.42
UPPER_CHEST_LEVELS_H = np.linspace(0.77, 0.8, 4)


@dataclass(frozen=True)
class RayGrid:
    """Rows of rays, ROW_STEP_H apart along a segment's axis and evenly spaced around it."""

    first_distance_h: float
    row_count: int
    column_count: int


UPPER_ARM_GRID = RayGrid(first_distance_h=0.006, row_count=21, column_count=20)
FOREARM_GRID = RayGrid(first_distance_h=0.174, row_count=15, column_count=20)
THIGH_GRID = RayGrid(first_distance_h=0.284, row_count=25, column_count=32)
LOWER_LEG_GRID = RayGrid(first_distance_h=0.068, row_count=27, column_count=24)
RAY_GRIDS = {
    SegmentName.TRUNK: RayGrid(first_distance_h=0.484, row_count=43, column_count=64),
    SegmentName.LEFT_UPPER_ARM: UPPER_ARM_GRID,
    SegmentName.RIGHT_UPPER_ARM: UPPER_ARM_GRID,
    SegmentName.LEFT_FOREARM: FOREARM_GRID,
    SegmentName.RIGHT_FOREARM: FOREARM_GRID,
    SegmentName.LEFT_THIGH: THIGH_GRID,
    SegmentName.RIGHT_THIGH: THIGH_GRID,
    SegmentName.LEFT_LOWER_LEG: LOWER_LEG_GRID,
    SegmentName.RIGHT_LOWER_LEG: LOWER_LEG_GRID,
}


@dataclass(frozen=True)
class RayHits:
    """One element for each ray. A ray that leaves through a merged area has NaN values."""

    points: FloatArray
    radii_m: FloatArray
    cosines: FloatArray
    """Of the angle between the ray and the skin's normal. Also NaN beside a ray with no hit."""


def cast_body_rays(segments: dict[SegmentName, Segment], height_m: float) -> RayHits:
    """Return the hits of all rays, in an order that is the same for every body."""
    trunk = replace(segments[SegmentName.TRUNK], axis=fit_trunk_axis(segments, height_m))
    ray_segments = segments | {SegmentName.TRUNK: trunk}
    segment_hits = [
        cast_segment_rays(ray_segments[name], grid, height_m) for name, grid in RAY_GRIDS.items()
    ]
    return RayHits(
        points=np.concatenate([hits.points for hits in segment_hits]),
        radii_m=np.concatenate([hits.radii_m for hits in segment_hits]),
        cosines=np.concatenate([hits.cosines for hits in segment_hits]),
    )


def fit_trunk_axis(segments: dict[SegmentName, Segment], height_m: float) -> Axis:
    """Return the line from between the thighs to the center of the upper chest.

    The sections in between are left out: their centroids follow a growing abdomen, so half of its
    growth would show on the back.
    """
    thigh_axes = (segments[SegmentName.LEFT_THIGH].axis, segments[SegmentName.RIGHT_THIGH].axis)
    thigh_centers = [
        axis.get_point(axis.get_distance_at_level(UPPER_THIGH_LEVEL_H * height_m))
        for axis in thigh_axes
    ]
    chest_contours = segments[SegmentName.TRUNK].compute_contours(UPPER_CHEST_LEVELS_H * height_m)
    chest_centers = [contour.centroid for contour in chest_contours]
    axis = fit_axis(np.array([np.mean(thigh_centers, axis=0), np.mean(chest_centers, axis=0)]))
    return axis.move_origin(axis.get_distance_at_level(0))


def cast_segment_rays(segment: Segment, grid: RayGrid, height_m: float) -> RayHits:
    axis = segment.axis
    distances = (grid.first_distance_h + ROW_STEP_H * np.arange(grid.row_count)) * height_m
    angles = np.linspace(0, 2 * np.pi, grid.column_count, endpoint=False)
    directions = np.column_stack([np.cos(angles), np.sin(angles)])
    sections = compute_sections(segment.mesh, axis, distances)
    radii = np.array([intersect_rays(section.edges, directions) for section in sections])

    axis_points = axis.origin + distances[:, None] * axis.direction
    points = axis_points[:, None] + radii[..., None] * (directions @ axis.plane_basis)
    cosines = compute_cosines(radii, ROW_STEP_H * height_m)
    return RayHits(points.reshape(-1, 3), radii.ravel(), cosines.ravel())


def intersect_rays(edges: FloatArray, directions: FloatArray) -> FloatArray:
    """Return the distance from (0, 0) to the farthest edge along each unit direction, or NaN."""
    start_distances, end_distances = edges.swapaxes(0, 1) @ directions.T
    normals = directions[:, ::-1] * [-1, 1]
    start_offsets, end_offsets = edges.swapaxes(0, 1) @ normals.T
    is_crossing = (start_offsets > 0) != (end_offsets > 0)
    fractions = start_offsets / np.where(is_crossing, start_offsets - end_offsets, 1)
    hit_distances = start_distances + fractions * (end_distances - start_distances)
    radii = hit_distances.max(axis=0, where=is_crossing, initial=0)
    return np.where(radii > 0, radii, np.nan)


def compute_cosines(radii: FloatArray, row_step_m: float) -> FloatArray:
    """Return the cosine between ray and normal, from the slopes of a (row, column) radius grid."""
    column_steps_m = radii * 2 * np.pi / radii.shape[1]
    axial_slopes = np.gradient(radii, row_step_m, axis=0)
    angular_slopes = (np.roll(radii, -1, axis=1) - np.roll(radii, 1, axis=1)) / (2 * column_steps_m)
    return np.asarray(1 / np.sqrt(1 + axial_slopes**2 + angular_slopes**2))
