import numpy as np
import pytest

from benchmarks.variations import (
    add_platform,
    join_to_floor,
    reposition_mesh,
)
from statura.processing.mesh import Y, Z
from statura.processing.preparation.platform import remove_platform
from statura.processing.preparation.prepare import prepare_body
from tests.processing.generated_bodies import HEIGHT_M, create_body_mesh


def test_joined_floor_is_removed():
    body = remove_platform(join_to_floor(create_body_mesh()))

    assert np.ptp(body.vertices[:, Z]) < 0.4


def test_removing_a_joined_floor_keeps_the_height():
    body = remove_platform(join_to_floor(create_body_mesh()))

    assert body.height == pytest.approx(1.7, abs=0.001)


def test_separate_platform_restores_the_height_of_cropped_feet():
    mesh = create_body_mesh()
    cropped_mesh = mesh.select_faces(mesh.face_centers[:, Y] > 0.015)

    body = prepare_body(reposition_mesh(add_platform(cropped_mesh), "yx", [0, 3]), HEIGHT_M)

    assert body.height == pytest.approx(1.7, abs=0.002)
