import numpy as np
import pytest

from benchmarks.variations import (
    add_noise,
    create_ellipsoid,
)
from statura.processing.preparation.smoothing import smooth_surface


def test_smoothing_halves_one_millimeter_of_noise():
    sphere = smooth_surface(add_noise(create_ellipsoid(0.05, 0)))

    assert np.linalg.norm(sphere.vertices, axis=1).std() < 0.0005


def test_smoothing_preserves_the_radius_of_a_sphere():
    sphere = smooth_surface(create_ellipsoid(0.05, 0))

    assert np.linalg.norm(sphere.vertices, axis=1).mean() == pytest.approx(0.05, abs=0.0003)
