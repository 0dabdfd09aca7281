import numpy as np
import pytest

from statura.processing.geometry.axis import fit_axis


def test_fitted_axis_points_from_first_point_to_last():
    axis = fit_axis(np.array([[6.0, 8, 0], [3, 4, 0], [0, 0, 0]]))

    assert axis.direction == pytest.approx([-0.6, -0.8, 0])
