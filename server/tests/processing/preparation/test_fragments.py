import pytest

from benchmarks.variations import (
    create_box,
    create_ellipsoid,
)
from statura.processing.mesh import concatenate_meshes
from statura.processing.preparation.fragments import split_fragments
from tests.processing.generated_bodies import create_body_mesh


def test_distant_fragment_is_removed():
    spheres = [create_ellipsoid(1, 0), create_ellipsoid(0.5, [0, 5, 0])]

    body, _ = split_fragments(concatenate_meshes(spheres))

    assert body.height == pytest.approx(2)


def test_chain_of_touching_parts_is_kept():
    spheres = [create_ellipsoid(1, 0), *(create_ellipsoid(0.5, [0, y, 0]) for y in (1.5, 2.5))]

    body, _ = split_fragments(concatenate_meshes(spheres))

    assert body.height == pytest.approx(4)


def test_wall_larger_than_the_body_is_removed():
    scene = concatenate_meshes([create_box([4, 3, 0.1], [0, 1.5, -0.2]), create_body_mesh()])

    body, _ = split_fragments(scene)

    assert body.height == pytest.approx(1.7)
