"""Find the smallest contour of the neck, without hair that hangs behind it.

The suffix _H marks a fraction of the body's height.
"""

from dataclasses import replace

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.axis import VERTICAL_AXIS, Axis
from statura.processing.geometry.depth_map import compute_depth_map
from statura.processing.geometry.sections import Contour, Section, compute_contour, compute_sections
from statura.processing.mesh import Mesh, Y

LOWEST_LEVEL_H = 0.83
HIGHEST_LEVEL_H = 0.89
LEVEL_STEP_H = 0.005
# Above this, a section of the head can be smaller than the neck.
EYE_LEVEL_H = 0.92
TILTS_DEGREES = (5, 10, 15, 20, 25)
# A tilted plane crosses the body within this distance of its level.
SURFACE_MARGIN_H = 0.06
# Hair can be wider than the neck, so widths behind the axis count less when locating the neck.
REAR_WIDTH_WEIGHT = 0.5
DEPTH_SAMPLES_H = np.linspace(-0.2, 0.2, 201)
# The neck ends where a section narrows to this ratio of its width and then widens by this much.
MAXIMUM_CONSTRICTION_WIDTH_RATIO = 0.6
MINIMUM_WIDENING_H = 0.002


def find_neck_contour(body: Mesh, height_m: float) -> Contour:
    levels = list_levels(body.height, height_m)
    face_levels = body.vertices[body.faces[:, 0], Y]
    level_distances = np.abs(face_levels - face_levels.clip(levels[0], levels[-1]))
    surface = body.select_faces(level_distances < SURFACE_MARGIN_H * height_m)
    center = np.average(surface.face_centers, axis=0, weights=surface.face_areas)
    vertical_axis = Axis(center, VERTICAL_AXIS.direction)
    horizontal_contour = find_smallest_contour(surface, vertical_axis, levels, height_m)
    axes = [
        Axis(horizontal_contour.centroid, np.array([0, np.cos(tilt), np.sin(tilt)]))
        for tilt in np.radians(TILTS_DEGREES)
    ]
    contours = [find_smallest_contour(surface, axis, levels, height_m) for axis in axes]
    return min(horizontal_contour, *contours, key=lambda contour: contour.circumference)


def list_levels(mesh_height_m: float, height_m: float) -> FloatArray:
    """Return the levels to search, extended to include the neck if the two heights differ."""
    lowest = LOWEST_LEVEL_H * min(height_m, mesh_height_m)
    highest = min(HIGHEST_LEVEL_H * max(height_m, mesh_height_m), EYE_LEVEL_H * mesh_height_m)
    step = LEVEL_STEP_H * height_m
    return np.arange(round(lowest / step), round(highest / step) + 1, dtype=np.float64) * step


def find_smallest_contour(mesh: Mesh, axis: Axis, levels: FloatArray, height_m: float) -> Contour:
    """Search the planes perpendicular to axis that meet the vertical of its origin at levels."""
    distances = (levels - axis.origin[Y]) * axis.direction[Y]
    sections = compute_sections(mesh, axis, distances)
    depths = DEPTH_SAMPLES_H * height_m
    # With the coordinates swapped, the depth map's thickness is the width at each depth.
    side_view = compute_depth_map(
        [replace(section, edges=section.edges[:, :, ::-1]) for section in sections], depths
    )
    neck_sections = [
        trim_at_constrictions(section, depths, widths, MINIMUM_WIDENING_H * height_m)
        for section, widths in zip(sections, side_view.thickness, strict=True)
    ]
    contours = [contour for section in neck_sections if (contour := compute_contour(section))]
    if not contours:
        raise MeshRejectedError(RejectionReason.INCOMPLETE_BODY, "every neck section is empty")
    return min(contours, key=lambda contour: contour.circumference)


def trim_at_constrictions(
    section: Section, depths: FloatArray, widths: FloatArray, minimum_widening: float
) -> Section:
    """Keep the part of section between the constrictions on either side of its widest point."""
    widest = int(np.where(depths >= 0, widths, REAR_WIDTH_WEIGHT * widths).argmax())
    back = depths[widest - find_constriction(widths[widest::-1], minimum_widening)]
    front = depths[widest + find_constriction(widths[widest:], minimum_widening)]
    edge_depths = section.edges[:, :, 1]
    edges = section.edges[((edge_depths >= back) & (edge_depths <= front)).any(axis=1)]
    return replace(section, edges=edges.clip([-np.inf, back], [np.inf, front]))


def find_constriction(widths: FloatArray, minimum_widening: float) -> int:
    """Return the index of the smallest width before widths rises by minimum_widening."""
    minimum_widths = np.minimum.accumulate(widths)
    is_narrow = minimum_widths < MAXIMUM_CONSTRICTION_WIDTH_RATIO * widths[0]
    has_risen = np.logical_or.accumulate(is_narrow & (widths > minimum_widths + minimum_widening))
    return int(widths[~has_risen].argmin())
