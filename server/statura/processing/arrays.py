"""Array type aliases and functions shared by the geometry modules."""

from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray

FloatArray: TypeAlias = NDArray[np.float64]
IntArray: TypeAlias = NDArray[np.int64]
BoolArray: TypeAlias = NDArray[np.bool_]


def expand_ranges(starts: IntArray, stops: IntArray) -> tuple[IntArray, IntArray]:
    """Return (range index, value) for every value of every range(start, stop)."""
    counts = stops - starts
    range_indices = np.repeat(np.arange(len(counts)), counts)
    values = np.arange(len(range_indices)) + (stops - np.cumsum(counts))[range_indices]
    return range_indices, values


def compute_weighted_median(values: FloatArray, weights: FloatArray) -> float:
    return float(np.quantile(values, 0.5, weights=weights, method="inverted_cdf"))
