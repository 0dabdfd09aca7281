import numpy as np
import pytest
import trimesh

from statura.processing.errors import MeshRejectedError
from statura.processing.geometry.topology import label_components, list_half_edges
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Mesh, concatenate_meshes
from statura.processing.preparation import clustering
from statura.processing.preparation.clustering import reduce_dense_mesh
from tests.processing.generated_bodies import HEIGHT_CM, create_body_mesh


@pytest.fixture(scope="module")
def dense_body():
    """A body of 390,880 triangles."""
    mesh = create_body_mesh()
    surface = trimesh.Trimesh(mesh.vertices, mesh.faces, process=False).subdivide().subdivide()
    return Mesh(np.array(surface.vertices), np.array(surface.faces))


def test_dense_body_is_reduced(dense_body):
    assert 50_000 < len(reduce_dense_mesh(dense_body).faces) < 150_000


def test_coarse_body_is_unchanged():
    assert len(reduce_dense_mesh(create_body_mesh()).faces) == 24_430


def test_reduction_changes_no_circumference(dense_body, monkeypatch):
    circumferences_cm = measure_body(dense_body, HEIGHT_CM).circumferences_cm
    monkeypatch.setattr(clustering, "MAXIMUM_UNREDUCED_FACE_COUNT", 400_000)

    unreduced_body = measure_body(dense_body, HEIGHT_CM)

    assert circumferences_cm == pytest.approx(unreduced_body.circumferences_cm, abs=0.2)


def test_surfaces_in_the_same_cells_stay_separate(dense_body):
    shifted_body = Mesh(dense_body.vertices + 0.001, dense_body.faces)

    mesh = reduce_dense_mesh(concatenate_meshes([dense_body, shifted_body]))

    assert set(label_components(len(mesh.vertices), *list_half_edges(mesh))) == {0, 1}


def test_mesh_thinner_than_a_cell_is_not_a_body():
    sphere = trimesh.creation.uv_sphere(count=[1000, 100])
    x, y, z = np.array(sphere.vertices).T
    wire = Mesh(np.column_stack([x / 1000, z, y / 1000]) + 0.003, np.array(sphere.faces))

    with pytest.raises(MeshRejectedError, match="not_a_body"):
        reduce_dense_mesh(wire)
