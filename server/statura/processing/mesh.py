"""The indexed triangle mesh that every stage takes and returns."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from statura.processing.arrays import BoolArray, FloatArray, IntArray

X, Y, Z = 0, 1, 2


@dataclass(frozen=True)
class Mesh:
    vertices: FloatArray
    faces: IntArray

    @cached_property
    def area_vectors(self) -> FloatArray:
        """Each face's normal, scaled to the face's area."""
        first, second, third = (self.vertices.take(corners, axis=0) for corners in self.faces.T)
        return np.asarray(np.cross(second - first, third - first) / 2)

    @cached_property
    def face_areas(self) -> FloatArray:
        return np.asarray(np.sqrt(np.einsum("ij,ij->i", self.area_vectors, self.area_vectors)))

    @cached_property
    def face_centers(self) -> FloatArray:
        first, second, third = (self.vertices.take(corners, axis=0) for corners in self.faces.T)
        return np.asarray((first + second + third) / 3)

    @property
    def height(self) -> float:
        """Extent along Y."""
        return float(np.ptp(self.vertices[:, Y]))

    def select_faces(self, is_selected: BoolArray) -> "Mesh":
        """Return the selected faces with only the vertices that they use."""
        faces = self.faces.compress(is_selected, axis=0)
        is_used = np.zeros(len(self.vertices), dtype=bool)
        is_used[faces] = True
        return Mesh(self.vertices.compress(is_used, axis=0), (np.cumsum(is_used) - 1)[faces])

    def rotate(self, rotation_matrix: FloatArray) -> "Mesh":
        return Mesh(self.vertices @ rotation_matrix.T, self.faces)


def concatenate_meshes(meshes: Sequence[Mesh]) -> Mesh:
    offsets = np.cumsum([0, *(len(mesh.vertices) for mesh in meshes[:-1])])
    return Mesh(
        np.concatenate([mesh.vertices for mesh in meshes]),
        np.concatenate([mesh.faces + offset for mesh, offset in zip(meshes, offsets, strict=True)]),
    )
