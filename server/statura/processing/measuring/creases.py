"""Trace the crease between two body parts on the front or back of a depth map.

One section alone often has a shallow or ambiguous crease. A smooth path through all the sections
continues the crease from where it is distinct, which is what makes repeat scans agree.
"""

import numpy as np

from statura.processing.arrays import FloatArray

MAXIMUM_STEP_DEVIATIONS = 7
# A path whose total score is higher by this much is e times as probable.
SCORE_SCALE = 0.05
# Keeps the product of the two passes from underflowing to zero.
MINIMUM_PROBABILITY = 1e-100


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


def trace_path(scores: FloatArray, step_deviation: float) -> FloatArray:
    """Return the expected column, in each row, of a path that favors high scores.

    The path is a random walk whose steps have a standard deviation of step_deviation columns, and
    the forward-backward algorithm gives its distribution. Unlike the single best path, the expected
    path changes continuously with scores.
    """
    maximum_step = round(MAXIMUM_STEP_DEVIATIONS * step_deviation)
    steps = np.arange(-maximum_step, maximum_step + 1)
    step_weights = np.exp(-((steps / step_deviation) ** 2) / 2)
    likelihoods = np.exp(scores / SCORE_SCALE)
    forward = predict_rows(likelihoods, step_weights)
    backward = predict_rows(likelihoods[::-1], step_weights)[::-1]
    probabilities = forward * likelihoods * backward
    return np.asarray(probabilities @ np.arange(scores.shape[1]) / probabilities.sum(axis=1))


def predict_rows(likelihoods: FloatArray, step_weights: FloatArray) -> FloatArray:
    """Return the distribution of the path's column in each row, given the rows before it."""
    predictions = np.ones_like(likelihoods)
    for index in range(1, len(likelihoods)):
        weights = np.convolve(predictions[index - 1] * likelihoods[index - 1], step_weights, "same")
        predictions[index] = weights / weights.sum() + MINIMUM_PROBABILITY
    return predictions
