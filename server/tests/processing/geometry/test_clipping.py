import pytest

from benchmarks.variations import create_box
from statura.processing.geometry.clipping import clip_mesh
from statura.processing.mesh import Y

UNIT_CUBE = create_box(1, 0)


def test_clipping_keeps_the_area_on_the_positive_side():
    top = clip_mesh(UNIT_CUBE, UNIT_CUBE.vertices[:, Y] - 0.25)

    assert top.face_areas.sum() == pytest.approx(2)


def test_clipping_preserves_winding():
    top = clip_mesh(UNIT_CUBE, UNIT_CUBE.vertices[:, Y])

    assert ((top.area_vectors * top.face_centers).sum(axis=1) > 0).all()
