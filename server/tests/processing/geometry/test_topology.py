import numpy as np

from benchmarks.variations import create_box
from statura.processing.geometry.topology import group_half_edges, weld_vertices
from statura.processing.mesh import Mesh

UNIT_CUBE = create_box(1, 0)


def test_welding_closes_a_cube_of_separate_triangles():
    corners = UNIT_CUBE.vertices[UNIT_CUBE.faces].reshape(-1, 3)

    cube = weld_vertices(Mesh(corners, np.arange(36).reshape(-1, 3)))

    assert len(group_half_edges(cube, face_count=2)) == 18


def test_welding_drops_the_back_faces_of_a_double_sided_mesh():
    faces = np.vstack([UNIT_CUBE.faces, UNIT_CUBE.faces[:, ::-1]])

    assert len(weld_vertices(Mesh(UNIT_CUBE.vertices, faces)).faces) == 12
