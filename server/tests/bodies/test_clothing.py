import numpy as np

from statura.bodies.clothing import generate_clothed_body
from statura.bodies.generator import REST_POSE, BodyShape, generate_body


def test_sports_top_reshapes_only_the_chest():
    shape = BodyShape(sex="female", height_cm=170, weight_kg=70)
    vertices = generate_body(shape).vertices

    is_moved = np.any(generate_clothed_body(shape, REST_POSE).vertices != vertices, axis=1)

    assert 1.08 < vertices[is_moved, 1].min() < vertices[is_moved, 1].max() < 1.36
