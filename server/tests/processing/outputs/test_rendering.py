import numpy as np
import pytest

from benchmarks.variations import create_ellipsoid
from statura.processing.mesh import Mesh, concatenate_meshes
from statura.processing.outputs.camera import Camera
from statura.processing.outputs.display_mesh import create_display_mesh
from statura.processing.outputs.rendering import render_view

CAMERA = Camera(width_px=100, height_px=100, frame_height_m=1.0, floor_margin_m=0.1)


def create_sphere(center):
    return create_ellipsoid(0.3, center)


@pytest.fixture(scope="module")
def sphere_pixels():
    """The rows above the floor shadow, with a sphere of radius 30 px at column 50, row 40."""
    image = render_view(create_display_mesh(create_sphere([0, 0.5, 0])), CAMERA)
    return np.asarray(image)[:80]


def test_opacity_sums_to_the_projected_area(sphere_pixels):
    assert sphere_pixels[..., 3].sum() / 255 == pytest.approx(2827, rel=0.01)


def test_silhouette_is_anti_aliased(sphere_pixels):
    assert np.unique(sphere_pixels[..., 3]).tolist() == [0, 64, 128, 191, 255]


def test_partly_covered_pixels_have_no_dark_fringe(sphere_pixels):
    assert sphere_pixels[sphere_pixels[..., 3] == 64, 0].min() > 55


def test_key_light_comes_from_the_upper_left(sphere_pixels):
    assert sphere_pixels[25, 35, 0] > 200 > 120 > sphere_pixels[55, 65, 0]


def test_convex_surface_is_unoccluded():
    assert create_display_mesh(create_sphere([0, 0, 0])).ambient_visibility.min() > 0.99


def test_contact_between_surfaces_is_occluded():
    spheres = concatenate_meshes([create_sphere([-0.3, 0, 0]), create_sphere([0.3, 0, 0])])
    contact_index = np.linalg.norm(spheres.vertices, axis=1).argmin()

    assert create_display_mesh(spheres).ambient_visibility[contact_index] < 0.3


def test_opposite_faces_still_give_unit_normals():
    mesh = create_display_mesh(Mesh(np.eye(3), np.array([[0, 1, 2], [0, 2, 1]])))

    assert np.linalg.norm(mesh.normals, axis=1).tolist() == [1, 1, 1]
