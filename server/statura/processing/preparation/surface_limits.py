"""Limits, several times a body's values, that bound the time and memory that sections take.

The suffix _H marks a fraction of the mesh's height, and _H2 a fraction of its square.
"""

import numpy as np

from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.topology import compute_half_edge_lengths
from statura.processing.mesh import Mesh

MAXIMUM_EXTENT_H = 3
MAXIMUM_AREA_H2 = 8
MAXIMUM_EDGE_LENGTH_TO_EXTENT_RATIO = 20_000


def check_edge_length(mesh: Mesh) -> None:
    """Refuse triangles that join distant points at random, in any unit and orientation."""
    extent = compute_extent(mesh)
    if compute_half_edge_lengths(mesh).sum() > MAXIMUM_EDGE_LENGTH_TO_EXTENT_RATIO * extent:
        raise MeshRejectedError(RejectionReason.NOT_A_BODY, "triangles do not form a surface")


def check_surface_size(mesh: Mesh) -> None:
    if exceeds_surface_size(mesh):
        raise MeshRejectedError(
            RejectionReason.NOT_A_BODY, "mesh has far more surface than a body of its height"
        )


def exceeds_surface_size(mesh: Mesh) -> bool:
    return bool(
        compute_extent(mesh) >= MAXIMUM_EXTENT_H * mesh.height
        or mesh.face_areas.sum() > MAXIMUM_AREA_H2 * mesh.height**2
    )


def compute_extent(mesh: Mesh) -> float:
    return float(max(np.ptp(coordinates) for coordinates in mesh.vertices.T))
