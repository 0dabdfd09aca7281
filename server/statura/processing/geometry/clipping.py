"""Cut a mesh along the zero level of a function on its vertices."""

import numpy as np

from statura.processing.arrays import BoolArray, FloatArray, IntArray
from statura.processing.mesh import Mesh, concatenate_meshes


def clip_mesh(mesh: Mesh, signed_distances: FloatArray) -> Mesh:
    """Return the surface where signed_distances > 0. Triangles along the cut are not welded."""
    is_inside = (signed_distances > 0)[mesh.faces]
    inside_counts = is_inside.sum(axis=1)
    is_crossing = (inside_counts == 1) | (inside_counts == 2)
    faces = rotate_to_isolated_corner(mesh.faces[is_crossing], is_inside[is_crossing])
    corners = mesh.vertices[faces]
    # Points 0 to 2 are the corners; 3 and 4 lie on the edges from corner 0 to corners 1 and 2.
    points = np.hstack([corners, interpolate_crossings(corners, signed_distances[faces])])
    is_triangle = inside_counts[is_crossing] == 1
    triangles = points[is_triangle][:, [0, 3, 4]]
    quadrilaterals = points[~is_triangle][:, [3, 1, 2, 3, 2, 4]]
    cut_vertices = np.vstack([triangles.reshape(-1, 3), quadrilaterals.reshape(-1, 3)])
    cut_faces = np.arange(len(cut_vertices)).reshape(-1, 3)
    return concatenate_meshes(
        [mesh.select_faces(inside_counts == 3), Mesh(cut_vertices, cut_faces)]
    )


def rotate_to_isolated_corner(faces: IntArray, is_positive: BoolArray) -> IntArray:
    """Cycle each face so that the corner that is alone on its side of the cut comes first."""
    first, second, third = is_positive.T
    isolated_corners = np.where(second == third, 0, np.where(first == third, 1, 2))
    return np.take_along_axis(faces, (isolated_corners[:, None] + np.arange(3)) % 3, axis=1)


def interpolate_crossings(corners: FloatArray, signed_distances: FloatArray) -> FloatArray:
    """Return the zero crossings on the two edges that leave each triangle's first corner."""
    fractions = signed_distances[:, :1] / (signed_distances[:, :1] - signed_distances[:, 1:])
    return corners[:, :1] + fractions[:, :, None] * (corners[:, 1:] - corners[:, :1])
