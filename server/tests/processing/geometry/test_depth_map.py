import numpy as np
import pytest

from benchmarks.variations import create_box
from statura.processing.geometry.axis import VERTICAL_AXIS
from statura.processing.geometry.depth_map import compute_depth_map, find_gaps
from statura.processing.geometry.sections import compute_sections
from statura.processing.mesh import concatenate_meshes


def test_depth_map_has_the_thickness_of_each_column():
    cubes = concatenate_meshes([create_box(1, [-1, 0, 0]), create_box(1, [1, 0, 0])])
    sections = compute_sections(cubes, VERTICAL_AXIS, np.zeros(1))

    depth_map = compute_depth_map(sections, np.array([-2, -1.1, 0, 1.1, 2]))

    assert depth_map.thickness[0] == pytest.approx([0, 1, 0, 1, 0])


def test_only_enclosed_empty_cells_are_gaps():
    is_covered = np.array([[False, True, False, True, False]])

    assert find_gaps(is_covered).tolist() == [[False, False, True, False, False]]
