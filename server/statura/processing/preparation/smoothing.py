"""Taubin smoothing. A convex hull rests on the peaks of sensor noise, so noise inflates it."""

import numpy as np
from scipy.sparse import csr_array

from statura.processing.geometry.topology import list_half_edges
from statura.processing.mesh import Mesh

# Each iteration shrinks the surface and then inflates it, which preserves its volume.
SHRINK_FACTOR = 0.5
INFLATE_FACTOR = -0.53
ITERATION_COUNT = 5


def smooth_surface(mesh: Mesh) -> Mesh:
    starts, ends = list_half_edges(mesh)
    vertex_count = len(mesh.vertices)
    weights = 1 / np.bincount(starts)[starts]
    neighbor_mean = csr_array((weights, (starts, ends)), shape=(vertex_count, vertex_count))
    vertices = mesh.vertices
    for factor in (SHRINK_FACTOR, INFLATE_FACTOR) * ITERATION_COUNT:
        vertices = vertices + factor * (neighbor_mean @ vertices - vertices)
    return Mesh(vertices, mesh.faces)
