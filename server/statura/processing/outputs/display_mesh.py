"""Reduces a measured mesh to the small, closed, smooth mesh that the app displays."""

from dataclasses import dataclass

import fast_simplification
import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.mesh import Mesh
from statura.processing.outputs.occlusion import compute_ambient_visibility

# A closed mesh takes 20 bytes a triangle in model.glb, whose limit is 400 KB.
MAXIMUM_TRIANGLE_COUNT = 19_500
OCCLUDER_TRIANGLE_COUNT = 3_000
# fast_simplification's error thresholds are absolute. In metres its first pass collapses edges
# almost regardless of curvature, which leaves visible facets.
DECIMATION_SCALE = 10
VISIBILITY_SMOOTHING_PASS_COUNT = 4


@dataclass(frozen=True)
class DisplayMesh:
    vertices: FloatArray
    faces: IntArray
    normals: FloatArray
    ambient_visibility: FloatArray


def reduce_mesh(mesh: Mesh) -> Mesh:
    """Return mesh with its holes filled and at most MAXIMUM_TRIANGLE_COUNT triangles."""
    # Boundaries are cheaper to find after decimation; the second pass absorbs the added triangles.
    closed_mesh = _fill_holes(_decimate_mesh(mesh, MAXIMUM_TRIANGLE_COUNT))
    return _decimate_mesh(closed_mesh, MAXIMUM_TRIANGLE_COUNT)


def create_display_mesh(mesh: Mesh) -> DisplayMesh:
    """Add the vertex attributes that shading needs."""
    corner_faces = np.repeat(np.arange(len(mesh.faces)), 3)
    vertex_faces = coo_array(
        (np.ones(mesh.faces.size), (mesh.faces.ravel(), corner_faces)),
        shape=(len(mesh.vertices), len(mesh.faces)),
    ).tocsr()
    face_counts = np.bincount(mesh.faces.ravel(), minlength=len(mesh.vertices)).clip(min=1)

    first, second, third = mesh.vertices[mesh.faces.T]
    normals = _normalize_vectors(vertex_faces @ np.cross(second - first, third - first))
    # One averaging pass hides sensor noise and decimation artifacts without moving a vertex.
    normals = _normalize_vectors(vertex_faces @ normals[mesh.faces].mean(axis=1))

    occluder = _decimate_mesh(mesh, OCCLUDER_TRIANGLE_COUNT)
    visibility = compute_ambient_visibility(mesh.vertices, normals, occluder)
    for _ in range(VISIBILITY_SMOOTHING_PASS_COUNT):
        visibility = vertex_faces @ visibility[mesh.faces].mean(axis=1) / face_counts
    return DisplayMesh(mesh.vertices, mesh.faces, normals, visibility)


def _decimate_mesh(mesh: Mesh, triangle_count: int) -> Mesh:
    if len(mesh.faces) <= triangle_count:
        return mesh
    vertices, faces = fast_simplification.simplify(
        mesh.vertices * DECIMATION_SCALE, mesh.faces, target_count=triangle_count
    )
    return Mesh(vertices / DECIMATION_SCALE, faces.astype(np.int64))


def _fill_holes(mesh: Mesh) -> Mesh:
    """Close each boundary loop with a triangle fan around its centroid."""
    vertex_count = len(mesh.vertices)
    edges = mesh.faces[:, [0, 1, 1, 2, 2, 0]].reshape(-1, 2)
    edge_keys = edges.min(axis=1) * vertex_count + edges.max(axis=1)
    _, edge_indices, face_counts = np.unique(edge_keys, return_index=True, return_counts=True)
    starts, ends = edges[edge_indices[face_counts == 1]].T

    graph = coo_array((np.ones(len(starts)), (starts, ends)), shape=(vertex_count, vertex_count))
    _, component_labels = connected_components(graph, directed=False)
    _, hole_indices, edge_counts = np.unique(
        component_labels[starts], return_inverse=True, return_counts=True
    )
    centroids = np.zeros((len(edge_counts), 3))
    np.add.at(centroids, hole_indices, mesh.vertices[starts] / edge_counts[hole_indices, None])
    fan_faces = np.column_stack([ends, starts, vertex_count + hole_indices])
    return Mesh(np.vstack([mesh.vertices, centroids]), np.vstack([mesh.faces, fan_faces]))


def _normalize_vectors(vectors: FloatArray) -> FloatArray:
    """Return unit vectors. A zero vector becomes +Y, because glTF requires unit normals."""
    lengths = np.linalg.norm(vectors, axis=1, keepdims=True)
    unit_vectors = np.tile([0.0, 1.0, 0.0], (len(vectors), 1))
    np.divide(vectors, lengths, out=unit_vectors, where=lengths > 0)
    return unit_vectors
