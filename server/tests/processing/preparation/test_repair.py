import numpy as np
import pytest

from benchmarks.variations import (
    create_box,
    randomize_winding,
)
from statura.processing.mesh import Mesh, Y
from statura.processing.preparation.repair import fill_holes, wind_outward

# One liter.
CUBE = create_box(0.1, 0)


def compute_volume(mesh):
    return np.linalg.det(mesh.vertices[mesh.faces]).sum() / 6


@pytest.mark.parametrize(
    "cube",
    [Mesh(CUBE.vertices, CUBE.faces[:, ::-1]), randomize_winding(CUBE)],
    ids=["inverted", "mixed"],
)
def test_rewound_cube_has_positive_volume(cube):
    assert compute_volume(wind_outward(cube)) == pytest.approx(0.001)


def test_filling_restores_the_missing_side_of_a_cube():
    open_cube = CUBE.select_faces(CUBE.face_centers[:, Y] < 0.049)

    assert compute_volume(fill_holes(open_cube)) == pytest.approx(0.001)
