"""Recognize a head or a pair of feet on a mesh that is not a whole standing body.

Part of a body can be wider than it is tall, so its up axis is unknown and every one is tried.
"""

from enum import Flag, auto

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.mesh import Mesh
from statura.processing.preparation.orientation import move_to_origin, rotate_to_face_forward
from statura.processing.preparation.proportions import ROW_LEVELS_H, compute_proportions
from statura.processing.preparation.surface_limits import exceeds_surface_size

MINIMUM_HEAD_TO_NECK_RATIO = 1.1
MINIMUM_SHOULDER_TO_HEAD_RATIO = 1.6
HEAD_LENGTH_TO_WIDTH_RANGE = (1, 3)
MAXIMUM_ROUNDNESS_ERROR_RATIO = 0.15
MINIMUM_FOOT_TO_ANKLE_RATIO = 1.8
MAXIMUM_FOOT_TO_SOLE_RATIO = 1.25
# The rows below this one can miss a foot, if the two are not level.
FIRST_FOOT_ROW = 2


class Extremity(Flag):
    HEAD = auto()
    FEET = auto()


def find_extremities(mesh: Mesh) -> Extremity:
    """Look at both ends of each coordinate axis, in any unit."""
    extremities = Extremity(0)
    for axis_shift in range(3):
        rotated_mesh = mesh.rotate(np.roll(np.eye(3), axis_shift, axis=0))
        if exceeds_surface_size(rotated_mesh):
            continue
        proportions = compute_proportions(move_to_origin(rotate_to_face_forward(rotated_mesh)))
        for step in (1, -1):
            widths, depths = proportions.widths[::step], proportions.depths[::step]
            if starts_with_head(widths, depths):
                extremities |= Extremity.HEAD
            if starts_with_feet(depths, proportions.gap_widths[::step]):
                extremities |= Extremity.FEET
    return extremities


def starts_with_head(widths: FloatArray, depths: FloatArray) -> bool:
    """Return whether the rows have a head, a narrower neck and wider shoulders."""
    head_widths = np.maximum.accumulate(widths)
    minimum_lengths, maximum_lengths = np.outer(HEAD_LENGTH_TO_WIDTH_RANGE, head_widths)
    is_neck = (
        (head_widths > MINIMUM_HEAD_TO_NECK_RATIO * widths)
        & (widths.max() > MINIMUM_SHOULDER_TO_HEAD_RATIO * head_widths)
        & (minimum_lengths < ROW_LEVELS_H)
        & (maximum_lengths > ROW_LEVELS_H)
    )
    return bool(is_neck.any()) and not is_solid_of_revolution(widths, depths)


def is_solid_of_revolution(widths: FloatArray, depths: FloatArray) -> bool:
    """A vase or a bottle has a neck too."""
    return bool(np.abs(widths - depths).max() < MAXIMUM_ROUNDNESS_ERROR_RATIO * widths.max())


def starts_with_feet(depths: FloatArray, gap_widths: FloatArray) -> bool:
    """Return whether two separate parts start deep and then narrow to ankles."""
    depths, gap_widths = depths[FIRST_FOOT_ROW:], gap_widths[FIRST_FOOT_ROW:]
    is_separate = np.logical_and.accumulate(gap_widths > 0)
    is_foot = np.maximum.accumulate(depths) < MAXIMUM_FOOT_TO_SOLE_RATIO * depths[0]
    is_ankle = depths[0] > MINIMUM_FOOT_TO_ANKLE_RATIO * depths
    return bool((is_separate & is_foot & is_ankle).any())
