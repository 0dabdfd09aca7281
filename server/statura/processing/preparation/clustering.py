"""Reduce a dense mesh to the resolution that measuring needs, by vertex clustering.

Quadric decimation is several times slower. The suffix _H marks a fraction of the mesh's height.
"""

import numpy as np

from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.topology import (
    label_components,
    list_half_edges,
    remove_degenerate_faces,
)
from statura.processing.mesh import Mesh

MAXIMUM_UNREDUCED_FACE_COUNT = 250_000
CELL_SIZE_H = 0.004
# A body keeps about 100,000 faces.
MINIMUM_REDUCED_FACE_COUNT = 1_000


def reduce_dense_mesh(mesh: Mesh) -> Mesh:
    """Replace each connected group of vertices in a grid cell with its mean.

    Only edges group vertices, so limbs that are close but separate stay separate.
    """
    if len(mesh.faces) <= MAXIMUM_UNREDUCED_FACE_COUNT:
        return mesh
    cells = np.floor(mesh.vertices / (CELL_SIZE_H * mesh.height)).astype(np.int64)
    # Neighboring cells have different keys.
    cell_keys = cells @ [1, 1 << 20, 1 << 40]
    starts, ends = list_half_edges(mesh)
    is_in_one_cell = cell_keys[starts] == cell_keys[ends]
    labels = label_components(len(cells), starts[is_in_one_cell], ends[is_in_one_cell])
    sums = np.column_stack([np.bincount(labels, coordinates) for coordinates in mesh.vertices.T])
    mesh = remove_degenerate_faces(Mesh(sums / np.bincount(labels)[:, None], labels[mesh.faces]))
    if len(mesh.faces) < MINIMUM_REDUCED_FACE_COUNT:
        raise MeshRejectedError(RejectionReason.NOT_A_BODY, "mesh is far thinner than a body")
    return mesh
