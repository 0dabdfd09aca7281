"""Reduces a measured mesh to the small, smooth mesh that the app displays."""

from dataclasses import dataclass

import fast_simplification
import numpy as np

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.mesh import Mesh
from statura.processing.outputs.occlusion import compute_ambient_visibility

OCCLUDER_TRIANGLE_COUNT = 3_000
# fast_simplification's error thresholds are absolute. In meters its first pass collapses edges
# almost regardless of curvature, which leaves visible facets.
DECIMATION_SCALE = 10
VISIBILITY_SMOOTHING_PASS_COUNT = 4


@dataclass(frozen=True)
class DisplayMesh:
    vertices: FloatArray
    faces: IntArray
    normals: FloatArray
    ambient_visibility: FloatArray


def create_display_mesh(mesh: Mesh) -> DisplayMesh:
    """Add the vertex attributes that shading needs."""
    normals = _normalize_vectors(_sum_adjacent_faces(mesh, mesh.area_vectors))
    # One averaging pass hides sensor noise and decimation artifacts without moving a vertex.
    normals = _normalize_vectors(_sum_adjacent_faces(mesh, normals[mesh.faces].mean(axis=1)))

    occluder = decimate_mesh(mesh, OCCLUDER_TRIANGLE_COUNT)
    visibility = compute_ambient_visibility(mesh.vertices, normals, occluder)
    face_counts = _sum_adjacent_faces(mesh, np.ones(len(mesh.faces))).clip(min=1)
    for _ in range(VISIBILITY_SMOOTHING_PASS_COUNT):
        visibility = _sum_adjacent_faces(mesh, visibility[mesh.faces].mean(axis=1)) / face_counts
    return DisplayMesh(mesh.vertices, mesh.faces, normals, visibility)


def decimate_mesh(mesh: Mesh, triangle_count: int) -> Mesh:
    """Collapse the edges of least quadric error until triangle_count triangles remain."""
    if len(mesh.faces) <= triangle_count:
        return mesh
    vertices, faces = fast_simplification.simplify(
        mesh.vertices * DECIMATION_SCALE, mesh.faces, target_count=triangle_count
    )
    return Mesh(vertices / DECIMATION_SCALE, faces.astype(np.int64))


def _sum_adjacent_faces(mesh: Mesh, face_values: FloatArray) -> FloatArray:
    """Return, for each vertex, the sum of face_values over the faces that use it."""
    sums = np.zeros((len(mesh.vertices), *face_values.shape[1:]))
    np.add.at(sums, mesh.faces.ravel(), np.repeat(face_values, 3, axis=0))
    return sums


def _normalize_vectors(vectors: FloatArray) -> FloatArray:
    """Return unit vectors. A zero vector becomes +Y, because glTF requires unit normals."""
    lengths = np.linalg.norm(vectors, axis=1, keepdims=True)
    unit_vectors = np.tile([0.0, 1.0, 0.0], (len(vectors), 1))
    np.divide(vectors, lengths, out=unit_vectors, where=lengths > 0)
    return unit_vectors
