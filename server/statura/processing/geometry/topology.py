"""Welding, edges and connected components."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from statura.processing.arrays import IntArray
from statura.processing.mesh import Mesh

# Relative to the median distance of the vertices from their center: about 4 µm on a body.
WELD_TOLERANCE_RATIO = 1e-5


def weld_vertices(mesh: Mesh) -> Mesh:
    """Merge coincident vertices, and drop collapsed faces, repeated faces and unused vertices."""
    offsets = mesh.vertices - np.median(mesh.vertices, axis=0)
    tolerance = WELD_TOLERANCE_RATIO * float(np.median(np.linalg.norm(offsets, axis=1))) or 1.0
    cell_limit = np.iinfo(np.int32).max
    cells = np.rint(offsets / tolerance).clip(-cell_limit, cell_limit).astype(np.int64)
    faces = find_first_equal_rows(cells)[mesh.faces]
    sorted_faces = np.sort(faces, axis=1)
    is_first = find_first_equal_rows(sorted_faces) == np.arange(len(faces))
    has_distinct_corners = (np.diff(sorted_faces, axis=1) > 0).all(axis=1)
    return Mesh(mesh.vertices, faces).select_faces(is_first & has_distinct_corners)


def find_first_equal_rows(rows: IntArray) -> IntArray:
    """Return, for each row of three 32-bit values, the index of the first row equal to it."""
    # Two sorts of packed keys are several times faster than np.unique(rows, axis=0).
    _, pair_ranks = np.unique((rows[:, 0] << 32) + rows[:, 1], return_inverse=True)
    _, first_indices, ranks = np.unique(
        (pair_ranks << 32) + rows[:, 2], return_index=True, return_inverse=True
    )
    return first_indices[ranks]


def list_half_edges(mesh: Mesh) -> tuple[IntArray, IntArray]:
    """Return the start and end vertex of each half-edge. Half-edge i belongs to face i // 3."""
    return mesh.faces.ravel(), mesh.faces[:, [1, 2, 0]].ravel()


def group_half_edges(mesh: Mesh, face_count: int) -> IntArray:
    """Return one row of half-edge indices for each edge that has exactly face_count faces."""
    starts, ends = list_half_edges(mesh)
    keys = (np.minimum(starts, ends) << 32) + np.maximum(starts, ends)
    order = np.argsort(keys)
    group_bounds = np.flatnonzero(np.diff(keys[order], prepend=-1, append=-1))
    group_starts = group_bounds[:-1][np.diff(group_bounds) == face_count]
    return order[group_starts[:, None] + np.arange(face_count)]


def label_components(node_count: int, starts: IntArray, ends: IntArray) -> IntArray:
    """Return the connected component of each node of the undirected graph of (start, end) links."""
    graph = coo_array((np.ones(len(starts)), (starts, ends)), shape=(node_count, node_count))
    return connected_components(graph, directed=False)[1].astype(np.int64)
