"""Plane sections of a mesh and their convex contours."""

from dataclasses import dataclass

import numpy as np

from statura.processing.arrays import FloatArray, expand_ranges
from statura.processing.geometry.axis import Axis
from statura.processing.geometry.clipping import interpolate_crossings, rotate_to_isolated_corner
from statura.processing.mesh import Mesh

# A contour joins a section's extreme points in 128 directions. Its length is within 0.03% of the
# exact convex hull's, and it is several times faster to compute than with Qhull.
HULL_ANGLES = np.linspace(0, np.pi, 64, endpoint=False)
HULL_DIRECTIONS = np.column_stack([np.cos(HULL_ANGLES), np.sin(HULL_ANGLES)])
MINIMUM_CONTOUR_AREA_M2 = 1e-6
MINIMUM_SIDE_LENGTH_M = 5e-4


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
    def length(self) -> float:
        return float(np.linalg.norm(self.edges[:, 1] - self.edges[:, 0], axis=1).sum())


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
    first, second, third = np.searchsorted(distances, vertex_distances).take(mesh.faces).T
    face_indices, plane_indices = expand_ranges(
        np.minimum(np.minimum(first, second), third), np.maximum(np.maximum(first, second), third)
    )
    order = np.argsort(plane_indices)
    faces, plane_indices = mesh.faces.take(face_indices[order], axis=0), plane_indices[order]
    plane_distances = distances[plane_indices, None]
    faces = rotate_to_isolated_corner(faces, vertex_distances[faces] > plane_distances)
    edges = interpolate_crossings(
        (offsets @ axis.plane_basis.T).take(faces, axis=0),
        vertex_distances[faces] - plane_distances,
    )
    edge_groups = np.split(edges, np.searchsorted(plane_indices, np.arange(1, len(distances))))
    return [
        Section(axis, float(distance), plane_edges)
        for distance, plane_edges in zip(distances, edge_groups, strict=True)
    ]


def compute_contour(section: Section) -> Contour | None:
    """Return the convex hull of section, or None if it encloses no area."""
    if len(section.edges) == 0:
        return None
    projections = HULL_DIRECTIONS @ section.points.T
    extremes = section.points[np.concatenate([projections.argmax(1), projections.argmin(1)])]
    sides = np.concatenate([extremes[1:], extremes[:1]]) - extremes
    side_lengths = np.hypot(*sides.T)
    areas = (extremes[:, 0] * sides[:, 1] - extremes[:, 1] * sides[:, 0]) / 2
    if areas.sum() < MINIMUM_CONTOUR_AREA_M2:
        return None
    centroid = areas @ (2 * extremes + sides) / (3 * areas.sum())
    origin, basis = section.axis.get_point(section.distance), section.axis.plane_basis
    return Contour(
        points=origin + extremes[side_lengths > MINIMUM_SIDE_LENGTH_M] @ basis,
        circumference=float(side_lengths.sum()),
        centroid=origin + centroid @ basis,
    )
