"""The front and back surfaces of a stack of sections, sampled on a grid.

A depth map does not depend on topology: merged, intersecting and non-manifold surfaces all reduce
to what is visible from outside.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from statura.processing.arrays import BoolArray, FloatArray, expand_ranges
from statura.processing.geometry.sections import Section


@dataclass(frozen=True)
class DepthMap:
    """One row for each section. For horizontal sections, levels are y, columns x and depths z."""

    levels: FloatArray
    columns: FloatArray
    front: FloatArray
    """The largest depth in each cell, or -inf where the cell is empty."""
    back: FloatArray
    """The smallest depth in each cell, or +inf where the cell is empty."""

    @cached_property
    def is_covered(self) -> BoolArray:
        return np.isfinite(self.front)

    @cached_property
    def thickness(self) -> FloatArray:
        return np.maximum(self.front - self.back, 0)


def compute_depth_map(sections: Sequence[Section], columns: FloatArray) -> DepthMap:
    """Sample the sections' second coordinate at the ascending first coordinates in columns."""
    edges = np.concatenate([section.edges for section in sections])
    edge_rows = np.repeat(np.arange(len(sections)), [len(section.edges) for section in sections])
    start_columns, end_columns = np.searchsorted(columns, edges[:, :, 0].T)
    edge_indices, column_indices = expand_ranges(
        np.minimum(start_columns, end_columns), np.maximum(start_columns, end_columns)
    )
    starts, ends = edges.take(edge_indices, axis=0).swapaxes(0, 1)
    fractions = (columns[column_indices] - starts[:, 0]) / (ends[:, 0] - starts[:, 0])
    depths = starts[:, 1] + fractions * (ends[:, 1] - starts[:, 1])
    cells = edge_rows[edge_indices] * len(columns) + column_indices
    front = np.full((len(sections), len(columns)), -np.inf)
    back = np.full_like(front, np.inf)
    np.maximum.at(front.ravel(), cells, depths)
    np.minimum.at(back.ravel(), cells, depths)
    return DepthMap(np.array([section.distance for section in sections]), columns, front, back)


def find_gaps(is_covered: BoolArray) -> BoolArray:
    """Return the empty cells that have a covered cell on both sides in their row."""
    is_after_first = np.logical_or.accumulate(is_covered, axis=1)
    is_before_last = np.logical_or.accumulate(is_covered[:, ::-1], axis=1)[:, ::-1]
    return is_after_first & is_before_last & ~is_covered
