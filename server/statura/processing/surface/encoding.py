"""Encodes surface.json."""

import json

import numpy as np
from scipy.spatial import KDTree

from statura.processing.arrays import FloatArray
from statura.processing.surface.rays import RayHits

FORMAT_VERSION = 1
MILLIMETERS_PER_METER = 1000
# Slightly more than the distance between neighboring hits on a large trunk.
MAXIMUM_VERTEX_DISTANCE_M = 0.025


def encode_surface(hits: RayHits, model_vertices: FloatArray) -> bytes:
    """Return surface.json for the model.glb that has model_vertices, in that order."""
    hit_ray_indices = np.flatnonzero(np.isfinite(hits.cosines))
    distances, nearest_hits = KDTree(hits.points[hit_ray_indices]).query(model_vertices)
    vertex_ray_indices = np.ma.masked_where(
        distances > MAXIMUM_VERTEX_DISTANCE_M, hit_ray_indices[nearest_hits]
    )
    radii_mm = np.ma.masked_where(np.isnan(hits.cosines), hits.radii_m * MILLIMETERS_PER_METER)
    # tolist turns masked elements into None.
    document = {
        "formatVersion": FORMAT_VERSION,
        "radiiMm": radii_mm.round(1).tolist(),
        "cosines": np.nan_to_num(hits.cosines).round(2).tolist(),
        "vertexRayIndices": vertex_ray_indices.tolist(),
    }
    return json.dumps(document, separators=(",", ":"), allow_nan=False).encode()
