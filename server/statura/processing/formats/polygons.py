"""Size limits and triangulation, shared by the readers."""

import numpy as np

from statura.processing.arrays import IntArray, expand_ranges
from statura.processing.errors import MeshRejectedError, RejectionReason

MAXIMUM_TRIANGLE_COUNT = 2_000_000
# More than any scan within the triangle limit has, even with three vertices for each triangle.
MAXIMUM_VERTEX_COUNT = 4 * MAXIMUM_TRIANGLE_COUNT
MAXIMUM_OBJECT_COUNT = 1_000


def check_triangle_count(triangle_count: int) -> None:
    if triangle_count > MAXIMUM_TRIANGLE_COUNT:
        raise MeshRejectedError(
            RejectionReason.TOO_MANY_TRIANGLES,
            f"mesh has at least {triangle_count} triangles; maximum is {MAXIMUM_TRIANGLE_COUNT}",
        )


def check_count(name: str, count: int, maximum_count: int) -> None:
    if count > maximum_count:
        raise ValueError(f"file has {count} {name}; maximum is {maximum_count}")


def triangulate_polygons(corners: IntArray, corner_counts: IntArray) -> IntArray:
    """Split each polygon into a fan. corners holds the vertex indices of all polygons in order."""
    triangle_counts = np.maximum(corner_counts - 2, 0)
    check_triangle_count(int(triangle_counts.sum()))
    starts = np.cumsum(corner_counts) - corner_counts
    polygon_indices, positions = expand_ranges(starts, starts + triangle_counts)
    return corners[np.column_stack([starts[polygon_indices], positions + 1, positions + 2])]
