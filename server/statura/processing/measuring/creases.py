"""Trace the crease between two body parts on the front or back of a depth map.

One section alone often has a shallow or ambiguous crease. The best path through all the sections
continues the crease from where it is distinct, which is what makes repeat scans agree.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from statura.processing.arrays import FloatArray, IntArray

MAXIMUM_STEP_COLUMNS = 25


def compute_concavity(columns: FloatArray, depths: FloatArray, arc_length: float) -> FloatArray:
    """Return, for each cell, how concave the surface is as seen from larger depths.

    The value is the cell's distance behind the chord between the points arc_length away on either
    side, divided by arc_length: 0 on a flat surface or an empty cell, 0.71 in a right-angled
    crease, and negative on a convex surface.
    """
    concavity = np.zeros_like(depths)
    for row_index, row_depths in enumerate(depths):
        is_covered = np.isfinite(row_depths)
        x, z = columns[is_covered], row_depths[is_covered]
        if len(x) < 2:
            continue
        positions = np.append(0, np.cumsum(np.hypot(np.diff(x), np.diff(z))))
        chord_positions = [positions - arc_length, positions + arc_length]
        start_x, end_x = np.interp(chord_positions, positions, x)
        start_z, end_z = np.interp(chord_positions, positions, z)
        chord_x, chord_z = end_x - start_x, end_z - start_z
        distances = (chord_z * (x - start_x) - chord_x * (z - start_z)) / np.hypot(chord_x, chord_z)
        concavity[row_index, is_covered] = distances / arc_length
    return concavity


def trace_best_path(scores: FloatArray, step_penalty: float) -> IntArray:
    """Return the column in each row that maximizes the total score (the Viterbi algorithm).

    Moving n columns between two rows costs step_penalty * n**2.
    """
    steps = np.arange(-MAXIMUM_STEP_COLUMNS, MAXIMUM_STEP_COLUMNS + 1)
    step_costs = step_penalty * steps**2
    totals = np.pad(scores, [(0, 0), (MAXIMUM_STEP_COLUMNS,) * 2], constant_values=-np.inf)
    reachable_totals = sliding_window_view(totals, len(steps), axis=1)
    unpadded_totals = totals[:, MAXIMUM_STEP_COLUMNS:-MAXIMUM_STEP_COLUMNS]
    for row_index in range(1, len(scores)):
        unpadded_totals[row_index] += (reachable_totals[row_index - 1] - step_costs).max(axis=1)

    path = [unpadded_totals[-1].argmax()]
    for row_totals in reachable_totals[-2::-1]:
        path.append(path[-1] + steps[(row_totals[path[-1]] - step_costs).argmax()])
    return np.array(path[::-1])
