import numpy as np
import pytest

from statura.processing.outputs.rasterizer import rasterize_triangles

SQUARE_FACES = np.array([[0, 1, 2], [0, 2, 3]])


def create_square(start_px, end_px, depth=0.0):
    corners = [(start_px, start_px), (start_px, end_px), (end_px, end_px), (end_px, start_px)]
    return np.array([(x, y, depth) for x, y in corners])


def test_adjacent_triangles_cover_each_pixel_once():
    fragments = rasterize_triangles(create_square(1, 3), SQUARE_FACES, 4, 4)

    assert sorted(fragments.pixel_indices) == [5, 6, 9, 10]


def test_back_faces_are_culled():
    fragments = rasterize_triangles(create_square(1, 3), SQUARE_FACES[:, ::-1], 4, 4)

    assert len(fragments.pixel_indices) == 0


def test_triangles_are_clipped_to_the_image():
    fragments = rasterize_triangles(create_square(-50, 50), SQUARE_FACES, 3, 2)

    assert sorted(fragments.pixel_indices) == [0, 1, 2, 3, 4, 5]


@pytest.mark.parametrize("depths", [(1.0, 5.0), (5.0, 1.0)])
def test_nearest_surface_is_visible_in_either_order(depths):
    points = np.vstack([create_square(0, 2, depth) for depth in depths])

    fragments = rasterize_triangles(points, np.vstack([SQUARE_FACES, SQUARE_FACES + 4]), 2, 2)

    assert fragments.interpolate_attribute(points[:, 2]).tolist() == [5, 5, 5, 5]


def test_attribute_is_interpolated_at_pixel_centers():
    points = create_square(0, 2)
    fragments = rasterize_triangles(points, SQUARE_FACES, 2, 2)

    values = fragments.interpolate_attribute(points[:, 0] + 10 * points[:, 1])

    assert values[fragments.pixel_indices.argsort()].tolist() == [5.5, 6.5, 15.5, 16.5]
