"""Welding, edges and connected components."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.mesh import Mesh

# Relative to the largest interquartile range of the coordinates: about 0.04 mm on a body.
WELD_TOLERANCE_RATIO = 5e-5
QUARTILE_SAMPLE_COUNT = 5_000


def weld_vertices(mesh: Mesh) -> Mesh:
    """Merge coincident vertices, and drop collapsed faces, repeated faces and unused vertices.

    The result is sorted by position, which keeps the memory accesses of later stages local.
    """
    samples = mesh.vertices[mesh.faces[:: 1 + len(mesh.faces) // QUARTILE_SAMPLE_COUNT].ravel()]
    lower_quartiles, upper_quartiles = np.percentile(samples, [25, 75], axis=0)
    tolerance = max(
        WELD_TOLERANCE_RATIO * (upper_quartiles - lower_quartiles).max(), np.finfo(float).eps
    )
    cell_limit = np.iinfo(np.int32).max
    cells = np.rint((mesh.vertices - lower_quartiles) / tolerance).clip(-cell_limit, cell_limit)
    vertex_indices, vertex_ranks = find_unique_rows(cells.astype(np.int64))
    return remove_degenerate_faces(
        Mesh(mesh.vertices.take(vertex_indices, axis=0), vertex_ranks[mesh.faces])
    )


def remove_degenerate_faces(mesh: Mesh) -> Mesh:
    """Drop collapsed faces, repeated faces and unused vertices, and sort the faces by vertex."""
    first, second, third = mesh.faces.T
    mesh = mesh.select_faces((first != second) & (second != third) & (third != first))
    face_indices, _ = find_unique_rows(np.sort(mesh.faces, axis=1))
    return Mesh(mesh.vertices, mesh.faces.take(face_indices, axis=0))


def find_unique_rows(rows: IntArray) -> tuple[IntArray, IntArray]:
    """Return np.unique's index and inverse for rows of three values that fit in 32 bits."""
    # Two sorts of packed keys are several times faster than np.unique(rows, axis=0).
    _, pair_ranks = np.unique((rows[:, 0] << 32) + rows[:, 1], return_inverse=True)
    _, first_indices, ranks = np.unique(
        (pair_ranks << 32) + rows[:, 2], return_index=True, return_inverse=True
    )
    return first_indices, ranks


def list_half_edges(mesh: Mesh) -> tuple[IntArray, IntArray]:
    """Return the start and end vertex of each half-edge. Half-edge i belongs to face i // 3."""
    return mesh.faces.ravel(), np.roll(mesh.faces, -1, axis=1).ravel()


def compute_half_edge_lengths(mesh: Mesh) -> FloatArray:
    starts, ends = list_half_edges(mesh)
    vectors = mesh.vertices.take(ends, axis=0)
    vectors -= mesh.vertices.take(starts, axis=0)
    return np.asarray(np.sqrt(np.einsum("ij,ij->i", vectors, vectors)))


def group_half_edges(mesh: Mesh, face_count: int) -> IntArray:
    """Return one row of half-edge indices for each edge that has exactly face_count faces."""
    starts, ends = list_half_edges(mesh)
    keys = (np.minimum(starts, ends) << 32) + np.maximum(starts, ends)
    order = np.argsort(keys)
    group_bounds = np.flatnonzero(np.diff(keys[order], prepend=-1, append=-1))
    group_starts = group_bounds[:-1][np.diff(group_bounds) == face_count]
    return np.column_stack([order[group_starts + offset] for offset in range(face_count)])


def label_components(node_count: int, starts: IntArray, ends: IntArray) -> IntArray:
    """Return the connected component of each node of the undirected graph of (start, end) links."""
    graph = coo_array((np.ones(len(starts)), (starts, ends)), shape=(node_count, node_count))
    return connected_components(graph, directed=False)[1].astype(np.int64)
