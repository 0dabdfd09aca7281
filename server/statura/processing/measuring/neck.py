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

NECK_LEVELS_H = np.linspace(0.83, 0.89, 13)
TILTS_DEGREES = (5, 10, 15, 20, 25)
# Every plane that is searched crosses the body within these levels.
SURFACE_LEVELS_H = (0.77, 0.96)
DEPTH_SAMPLES_H = np.linspace(-0.2, 0.2, 201)
# The neck ends where a section narrows to this ratio of its width and then widens by this much.
MAXIMUM_CONSTRICTION_WIDTH_RATIO = 0.6
MINIMUM_WIDENING_H = 0.002


def find_neck_contour(body: Mesh, height_m: float) -> Contour:
    levels_h = body.vertices[body.faces[:, 0], Y] / height_m
    surface = body.select_faces((levels_h > SURFACE_LEVELS_H[0]) & (levels_h < SURFACE_LEVELS_H[1]))
    center = np.average(surface.face_centers, axis=0, weights=surface.face_areas)
    vertical_axis = Axis(center, VERTICAL_AXIS.direction)
    horizontal_contour = find_smallest_contour(surface, vertical_axis, height_m)
    axes = [
        Axis(horizontal_contour.centroid, np.array([0, np.cos(tilt), np.sin(tilt)]))
        for tilt in np.radians(TILTS_DEGREES)
    ]
    contours = [find_smallest_contour(surface, axis, height_m) for axis in axes]
    return min(horizontal_contour, *contours, key=lambda contour: contour.circumference)


def find_smallest_contour(mesh: Mesh, axis: Axis, height_m: float) -> Contour:
    """Search the planes perpendicular to axis that pass above its origin at NECK_LEVELS_H."""
    distances = (NECK_LEVELS_H * height_m - axis.origin[Y]) * axis.direction[Y]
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
    # Hair can be wider than the neck, but it hangs behind the axis.
    widest = int(np.where(depths >= 0, widths, 0).argmax())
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
