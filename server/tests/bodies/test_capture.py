from io import BytesIO

import numpy as np
import pytest
import trimesh

from statura.bodies.capture import create_capture_file
from statura.bodies.generator import BodyShape

SHAPE = BodyShape(sex="female", height_cm=166, weight_kg=70)


def load_capture(seed):
    return trimesh.load_mesh(BytesIO(create_capture_file(SHAPE, seed)), "ply", process=False)


def test_capture_is_a_ply_mesh_of_the_requested_height():
    assert load_capture(seed=1).extents[1] == pytest.approx(1.66, abs=0.002)


def test_equal_seeds_give_equal_files():
    assert create_capture_file(SHAPE, seed=7) == create_capture_file(SHAPE, seed=7)


def test_different_seeds_give_slightly_different_poses():
    displacements_m = load_capture(seed=1).vertices - load_capture(seed=2).vertices

    pose_displacements_m = np.linalg.norm(displacements_m - displacements_m.mean(axis=0), axis=1)

    assert 0.005 < pose_displacements_m.max() < 0.08
