"""Size limits and triangulation, shared by the readers."""

import numpy as np

from statura.processing.arrays import IntArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.sections import expand_ranges

MAXIMUM_TRIANGLE_COUNT = 2_000_000


def check_triangle_count(triangle_count: int) -> None:
    if triangle_count > MAXIMUM_TRIANGLE_COUNT:
        raise MeshRejectedError(
            RejectionReason.TOO_MANY_TRIANGLES,
            f"mesh has at least {triangle_count} triangles; maximum is {MAXIMUM_TRIANGLE_COUNT}",
        )


def triangulate_polygons(corners: IntArray, corner_counts: IntArray) -> IntArray:
    """Split each polygon into a fan. corners holds the vertex indices of all polygons in order."""
    triangle_counts = np.maximum(corner_counts - 2, 0)
    check_triangle_count(int(triangle_counts.sum()))
    starts = np.cumsum(corner_counts) - corner_counts
    polygon_indices, positions = expand_ranges(starts, starts + triangle_counts)
    return corners[np.column_stack([starts[polygon_indices], positions + 1, positions + 2])]
