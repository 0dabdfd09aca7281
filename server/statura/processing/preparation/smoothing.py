"""Taubin smoothing. A convex hull rests on the peaks of sensor noise, so noise inflates it."""

import numpy as np
from scipy.sparse import csr_array

from statura.processing.geometry.topology import compute_half_edge_lengths, list_half_edges
from statura.processing.mesh import Mesh

# Each iteration shrinks the surface and then inflates it, which preserves its volume.
SHRINK_FACTOR = 0.5
INFLATE_FACTOR = -0.52
ITERATION_COUNT = 12
# Around longer edges smoothing would remove shape instead of noise, so it is weakened there.
FULL_STRENGTH_EDGE_LENGTH_M = 0.015


def smooth_surface(mesh: Mesh) -> Mesh:
    starts, ends = list_half_edges(mesh)
    vertex_count = len(mesh.vertices)
    weights = 1 / np.bincount(starts)[starts]
    neighbor_mean = csr_array((weights, (starts, ends)), shape=(vertex_count, vertex_count))
    vertices = mesh.vertices
    mean_squared_lengths = np.bincount(starts, weights * compute_half_edge_lengths(mesh) ** 2)
    strengths = 1 / np.maximum(mean_squared_lengths / FULL_STRENGTH_EDGE_LENGTH_M**2, 1)
    for factor in (SHRINK_FACTOR, INFLATE_FACTOR) * ITERATION_COUNT:
        vertices = vertices + factor * strengths[:, None] * (neighbor_mean @ vertices - vertices)
    return Mesh(vertices, mesh.faces)
