import numpy as np
import pytest

from benchmarks.variations import create_box, create_ellipsoid
from statura.processing.geometry.axis import VERTICAL_AXIS, Axis
from statura.processing.geometry.sections import Section, compute_contour, compute_sections
from statura.processing.mesh import concatenate_meshes

TWO_CUBES = concatenate_meshes([create_box(1, [-1, 0, 0]), create_box(1, [1, 0, 0])])


def cut_at_origin(mesh, axis=VERTICAL_AXIS):
    return compute_sections(mesh, axis, np.zeros(1))[0]


def test_contour_of_box_has_its_perimeter_and_center():
    contour = compute_contour(cut_at_origin(create_box([2, 1, 3], [5, 0, 7])))

    assert contour.circumference == pytest.approx(10)
    assert contour.centroid == pytest.approx([5, 0, 7])


def test_contour_of_unit_circle_has_length_two_pi():
    angles = np.linspace(0, 2 * np.pi, 2000)
    edges = np.column_stack([np.cos(angles), np.sin(angles)]).reshape(-1, 2, 2)

    contour = compute_contour(Section(VERTICAL_AXIS, 0, edges))

    assert contour.circumference == pytest.approx(6.2832, abs=0.001)


def test_contour_spans_the_gap_between_two_loops():
    assert compute_contour(cut_at_origin(TWO_CUBES)).circumference == pytest.approx(8)


def test_tilted_section_of_square_prism_is_a_rectangle():
    axis = Axis(np.zeros(3), np.array([0.6, 0.8, 0]))

    contour = compute_contour(cut_at_origin(create_box([1, 10, 1], 0), axis))

    assert contour.circumference == pytest.approx(4.5)


def test_sections_of_sphere_shrink_away_from_its_equator():
    sections = compute_sections(create_ellipsoid(1, 0), VERTICAL_AXIS, np.array([0, 0.6, 0.8]))

    circumferences = [compute_contour(section).circumference for section in sections]

    assert circumferences == pytest.approx([6.283, 5.027, 3.770], rel=0.01)


def test_plane_that_misses_the_mesh_has_no_contour():
    assert compute_contour(cut_at_origin(create_box(1, [0, 5, 0]))) is None
