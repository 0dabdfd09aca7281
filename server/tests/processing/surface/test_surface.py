import json

import numpy as np
import pytest

from statura.processing.surface.encoding import encode_surface
from statura.processing.surface.rays import RayHits, compute_cosines, intersect_rays

POSITIVE_X = np.array([[1.0, 0.0]])


def create_edge_at_x(x):
    return [[x, -1.0], [x, 1.0]]


def encode_document(cosines, vertices):
    hits = RayHits(
        points=np.array([[0.0, 1.0, 0.1], [0.0, 1.02, 0.1]]),
        radii_m=np.array([0.10004, 0.12]),
        cosines=np.array(cosines),
    )
    return json.loads(encode_surface(hits, np.array(vertices)))


def test_ray_ends_at_the_farthest_edge():
    edges = np.array([create_edge_at_x(0.1), create_edge_at_x(0.3), create_edge_at_x(-0.5)])

    assert intersect_rays(edges, POSITIVE_X) == pytest.approx([0.3])


def test_ray_through_an_opening_has_no_radius():
    assert np.isnan(intersect_rays(np.array([create_edge_at_x(-0.5)]), POSITIVE_X)).all()


def test_ray_in_an_empty_section_has_no_radius():
    assert np.isnan(intersect_rays(np.empty((0, 2, 2)), POSITIVE_X)).all()


def test_cosine_on_a_45_degree_cone():
    radii = np.repeat([[0.1], [0.11], [0.12]], 8, axis=1)

    assert compute_cosines(radii, row_step_m=0.01) == pytest.approx(0.707, abs=0.001)


def test_document_links_each_vertex_to_its_nearest_ray():
    assert encode_document([1.0, 0.5], [[0, 1.019, 0.1], [0, 1.001, 0.1]]) == {
        "formatVersion": 1,
        "radiiMm": [100.0, 120.0],
        "cosines": [1.0, 0.5],
        "vertexRayIndices": [1, 0],
    }


def test_vertex_far_from_every_hit_has_no_ray():
    assert encode_document([1.0, 1.0], [[0, 1.6, 0.1]])["vertexRayIndices"] == [None]


def test_ray_beside_a_merged_area_has_no_radius():
    assert encode_document([1.0, np.nan], [[0, 1.0, 0.1]])["radiiMm"] == [100.0, None]
