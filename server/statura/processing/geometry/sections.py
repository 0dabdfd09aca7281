"""Plane sections of a mesh and their convex contours."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import ConvexHull

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.geometry.axis import Axis
from statura.processing.geometry.clipping import interpolate_crossings, rotate_to_isolated_corner
from statura.processing.mesh import Mesh

# A section that is thinner than this, as a standard deviation, has no convex hull.
MINIMUM_SECTION_SPREAD_M = 1e-4


@dataclass(frozen=True)
class Section:
    """The intersection of a mesh with the plane perpendicular to axis at distance."""

    axis: Axis
    distance: float
    edges: FloatArray
    """Unordered line segments, (edge_count, 2, 2), in the coordinates of axis.plane_basis."""

    @property
    def points(self) -> FloatArray:
        return self.edges.reshape(-1, 2)

    @property
    def has_area(self) -> bool:
        if len(self.edges) == 0:
            return False
        return bool(np.linalg.eigvalsh(np.cov(self.points.T))[0] > MINIMUM_SECTION_SPREAD_M**2)


@dataclass(frozen=True)
class Contour:
    """The convex hull of a section, as a tape lies around it."""

    points: FloatArray
    """Polygon corners in order, (point_count, 3). The first corner is not repeated."""
    circumference: float
    centroid: FloatArray


def compute_sections(mesh: Mesh, axis: Axis, distances: FloatArray) -> list[Section]:
    """Return one section for each of the ascending distances along axis."""
    offsets = mesh.vertices - axis.origin
    vertex_distances = offsets @ axis.direction
    first, second, third = np.searchsorted(distances, vertex_distances)[mesh.faces.T]
    face_indices, plane_indices = expand_ranges(
        np.minimum(np.minimum(first, second), third), np.maximum(np.maximum(first, second), third)
    )
    order = np.argsort(plane_indices)
    faces, plane_indices = mesh.faces[face_indices[order]], plane_indices[order]
    plane_distances = distances[plane_indices, None]
    faces = rotate_to_isolated_corner(faces, vertex_distances[faces] > plane_distances)
    edges = interpolate_crossings(
        (offsets @ axis.plane_basis.T)[faces], vertex_distances[faces] - plane_distances
    )
    edge_groups = np.split(edges, np.searchsorted(plane_indices, np.arange(1, len(distances))))
    return [
        Section(axis, float(distance), plane_edges)
        for distance, plane_edges in zip(distances, edge_groups, strict=True)
    ]


def compute_contour(section: Section) -> Contour:
    """Return the convex hull of a section that has an area."""
    hull = ConvexHull(section.points)
    corners = section.points[hull.vertices]
    next_corners = np.roll(corners, -1, axis=0)
    doubled_areas = corners[:, 0] * next_corners[:, 1] - corners[:, 1] * next_corners[:, 0]
    centroid = doubled_areas @ (corners + next_corners) / (3 * doubled_areas.sum())
    origin, basis = section.axis.get_point(section.distance), section.axis.plane_basis
    # In two dimensions, ConvexHull.area is the perimeter.
    return Contour(origin + corners @ basis, float(hull.area), origin + centroid @ basis)


def expand_ranges(starts: IntArray, stops: IntArray) -> tuple[IntArray, IntArray]:
    """Return (range index, value) for every value of every range(start, stop)."""
    counts = stops - starts
    range_indices = np.repeat(np.arange(len(counts)), counts)
    values = np.arange(len(range_indices)) + (stops - np.cumsum(counts))[range_indices]
    return range_indices, values
