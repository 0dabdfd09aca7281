import numpy as np
import pytest

from benchmarks.variations import create_box, create_ellipsoid
from statura.processing.measuring.boundaries import Boundary, find_leg_boundary
from statura.processing.measuring.creases import compute_concavity, trace_path
from statura.processing.measuring.parts import reassign_islands
from statura.processing.mesh import Mesh, X, concatenate_meshes


@pytest.mark.parametrize(("slope", "expected_concavity"), [(1, 0.707), (0, 0), (-1, -0.707)])
def test_concavity_at_the_apex_of_a_wedge(slope, expected_concavity):
    columns = np.linspace(-1, 1, 21)

    concavity = compute_concavity(columns, slope * np.abs(columns)[None], arc_length=0.5)

    assert concavity[0, 10] == pytest.approx(expected_concavity, abs=0.001)


def test_path_continues_through_rows_without_a_crease():
    scores = np.zeros((5, 60))
    scores[0, 20] = scores[4, 24] = 1

    assert trace_path(scores, step_deviation=2) == pytest.approx([20, 21, 22, 23, 24], abs=0.01)


def test_path_ignores_a_deeper_crease_in_a_single_row():
    scores = np.zeros((9, 60))
    scores[:, 20] = 0.5
    scores[4, 45] = 0.7

    assert trace_path(scores, step_deviation=2)[4] == pytest.approx(20, abs=0.01)


def test_boundary_is_straight_between_the_creases():
    boundary = Boundary(front=np.array([[2.0, 0, 1]]), back=np.array([[0.0, 0, -1]]))
    points = np.array([[0.0, 0, -5], [0, 0, 0], [0, 0, 5]])

    assert boundary.compute_offsets(points) == pytest.approx([0, -1, -2])


def test_boundary_of_unequal_merged_legs_is_at_their_intersection():
    # Circles of radius 0.1 and 0.08, centered at x = -0.08 and 0.07, intersect at x = 0.007.
    legs = concatenate_meshes(
        [
            create_ellipsoid([0.1, 5, 0.1], [-0.08, 0.5, 0]),
            create_ellipsoid([0.08, 5, 0.08], [0.07, 0.5, 0]),
        ]
    )

    boundary = find_leg_boundary(legs, height_m=1.7)

    assert boundary.front[:, X] == pytest.approx(0.007, abs=0.002)


def test_piece_below_the_junction_level_stays_with_its_own_part():
    box = create_box(1, 0)
    # A slanted bar whose lower end crosses the boundary x = 0.
    bar = Mesh(box.vertices @ [[0.1, 0, 0], [1, 1, 0], [0, 0, 0.1]], box.faces)

    offsets = reassign_islands(bar, bar.vertices[:, X], junction_level=0.4)

    assert (offsets > 0).all()
