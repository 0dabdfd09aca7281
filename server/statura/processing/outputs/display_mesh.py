"""Reduces a measured mesh to the small, smooth mesh that the app displays."""

from dataclasses import dataclass

import fast_simplification
import numpy as np
from scipy.sparse import coo_array

from statura.processing.arrays import FloatArray, IntArray
from statura.processing.mesh import Mesh
from statura.processing.outputs.occlusion import compute_ambient_visibility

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


def create_display_mesh(mesh: Mesh) -> DisplayMesh:
    """Add the vertex attributes that shading needs."""
    corner_faces = np.repeat(np.arange(len(mesh.faces)), 3)
    vertex_faces = coo_array(
        (np.ones(mesh.faces.size), (mesh.faces.ravel(), corner_faces)),
        shape=(len(mesh.vertices), len(mesh.faces)),
    ).tocsr()
    face_counts = np.bincount(mesh.faces.ravel(), minlength=len(mesh.vertices)).clip(min=1)

    normals = _normalize_vectors(vertex_faces @ mesh.area_vectors)
    # One averaging pass hides sensor noise and decimation artifacts without moving a vertex.
    face_normals: FloatArray = normals[mesh.faces].mean(axis=1)
    normals = _normalize_vectors(vertex_faces @ face_normals)

    occluder = decimate_mesh(mesh, OCCLUDER_TRIANGLE_COUNT)
    visibility = compute_ambient_visibility(mesh.vertices, normals, occluder)
    for _ in range(VISIBILITY_SMOOTHING_PASS_COUNT):
        visibility = vertex_faces @ visibility[mesh.faces].mean(axis=1) / face_counts
    return DisplayMesh(mesh.vertices, mesh.faces, normals, visibility)


def decimate_mesh(mesh: Mesh, triangle_count: int) -> Mesh:
    """Collapse the edges of least quadric error until triangle_count triangles remain."""
    if len(mesh.faces) <= triangle_count:
        return mesh
    vertices, faces = fast_simplification.simplify(
        mesh.vertices * DECIMATION_SCALE, mesh.faces, target_count=triangle_count
    )
    return Mesh(vertices / DECIMATION_SCALE, faces.astype(np.int64))


def _normalize_vectors(vectors: FloatArray) -> FloatArray:
    """Return unit vectors. A zero vector becomes +Y, because glTF requires unit normals."""
    lengths = np.linalg.norm(vectors, axis=1, keepdims=True)
    unit_vectors = np.tile([0.0, 1.0, 0.0], (len(vectors), 1))
    np.divide(vectors, lengths, out=unit_vectors, where=lengths > 0)
    return unit_vectors
