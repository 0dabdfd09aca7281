"""A directed line with a coordinate frame for the planes perpendicular to it."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.mesh import Y, Z


@dataclass(frozen=True)
class Axis:
    origin: FloatArray
    direction: FloatArray
    """A unit vector that is not parallel to Z."""

    @cached_property
    def plane_basis(self) -> FloatArray:
        """Rows u and v, with v nearest to +Z and u = direction x v; X and Z for direction +Y."""
        forward = np.eye(3)[Z] - self.direction[Z] * self.direction
        forward /= np.linalg.norm(forward)
        return np.array([np.cross(self.direction, forward), forward])

    def get_point(self, distance: float) -> FloatArray:
        return self.origin + distance * self.direction

    def get_distance_at_level(self, level: float) -> float:
        """Return the distance from origin at which the axis reaches y = level."""
        return float((level - self.origin[Y]) / self.direction[Y])

    def move_origin(self, distance: float) -> "Axis":
        return Axis(self.get_point(distance), self.direction)


VERTICAL_AXIS = Axis(np.zeros(3), np.eye(3)[Y])


def fit_axis(points: FloatArray) -> Axis:
    """Return the least-squares line through points, directed from the first to the last."""
    center = points.mean(axis=0)
    direction = np.linalg.svd(points - center).Vh[0]
    return Axis(center, direction if direction @ (points[-1] - points[0]) > 0 else -direction)
