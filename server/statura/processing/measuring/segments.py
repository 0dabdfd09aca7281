"""Split a body into its trunk and limb segments, and fit an axis to each.

The suffix _H marks a fraction of the body's height.
"""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.axis import VERTICAL_AXIS, Axis, fit_axis
from statura.processing.geometry.sections import Contour, compute_contour, compute_sections
from statura.processing.measuring.parts import split_arms, split_legs
from statura.processing.mesh import Mesh, Y

SHOULDER_LEVEL_H = 0.8
ELBOW_DISTANCE_H = 0.17

# The ranges whose section centroids define each axis.
UPPER_ARM_VERTICAL_DISTANCES_H = (0.08, 0.14)
UPPER_ARM_DISTANCES_H = (0.09, 0.17)
FOREARM_DISTANCES_H = (0.19, 0.28)
THIGH_LEVELS_H = (0.3, 0.42)
LOWER_LEG_LEVELS_H = (0.08, 0.28)
AXIS_SECTION_COUNT = 9

MAXIMUM_LIMB_ANGLE_DEGREES = 65


class SegmentName(StrEnum):
    TRUNK = "trunk"
    LEFT_UPPER_ARM = "leftUpperArm"
    RIGHT_UPPER_ARM = "rightUpperArm"
    LEFT_FOREARM = "leftForearm"
    RIGHT_FOREARM = "rightForearm"
    LEFT_THIGH = "leftThigh"
    RIGHT_THIGH = "rightThigh"
    LEFT_LOWER_LEG = "leftLowerLeg"
    RIGHT_LOWER_LEG = "rightLowerLeg"


@dataclass(frozen=True)
class Segment:
    mesh: Mesh
    """The whole limb, or the body without arms. It is open where it is merged with another part."""
    axis: Axis
    """Arm axes point to the hand, and both measure the distance along the arm from where the upper
    arm's axis reaches SHOULDER_LEVEL_H. The other axes point up from y = 0."""

    def compute_contours(self, distances: FloatArray) -> list[Contour]:
        """Return the contour at each of the ascending distances, in meters along the axis."""
        sections = compute_sections(self.mesh, self.axis, distances)
        contours = [contour for section in sections if (contour := compute_contour(section))]
        if len(contours) < len(sections):
            raise MeshRejectedError(
                RejectionReason.INCOMPLETE_BODY, "a limb or the trunk has an empty section"
            )
        return contours


def split_segments(body: Mesh, height_m: float) -> dict[SegmentName, Segment]:
    """Return the nine segments of a body in the standard frame."""
    left_arm, right_arm, trunk = split_arms(body, height_m)
    left_leg, right_leg = split_legs(trunk, height_m)
    left_upper_arm, left_forearm = fit_arm(left_arm, height_m)
    right_upper_arm, right_forearm = fit_arm(right_arm, height_m)
    left_thigh, left_lower_leg = fit_leg(left_leg, height_m)
    right_thigh, right_lower_leg = fit_leg(right_leg, height_m)
    return {
        SegmentName.TRUNK: Segment(trunk, VERTICAL_AXIS),
        SegmentName.LEFT_UPPER_ARM: left_upper_arm,
        SegmentName.RIGHT_UPPER_ARM: right_upper_arm,
        SegmentName.LEFT_FOREARM: left_forearm,
        SegmentName.RIGHT_FOREARM: right_forearm,
        SegmentName.LEFT_THIGH: left_thigh,
        SegmentName.RIGHT_THIGH: right_thigh,
        SegmentName.LEFT_LOWER_LEG: left_lower_leg,
        SegmentName.RIGHT_LOWER_LEG: right_lower_leg,
    }


def fit_arm(arm: Mesh, height_m: float) -> tuple[Segment, Segment]:
    """Return the upper arm and the forearm."""
    shoulder_level = SHOULDER_LEVEL_H * height_m
    upper_axis = Axis(VERTICAL_AXIS.get_point(shoulder_level), -VERTICAL_AXIS.direction)
    for range_h in (UPPER_ARM_VERTICAL_DISTANCES_H, UPPER_ARM_DISTANCES_H):
        upper_axis = refit_axis(Segment(arm, upper_axis), range_h, height_m)
        upper_axis = upper_axis.move_origin(upper_axis.get_distance_at_level(shoulder_level))

    elbow_distance = ELBOW_DISTANCE_H * height_m
    elbow = upper_axis.get_point(elbow_distance)
    forearm_axis = refit_axis(Segment(arm, upper_axis), FOREARM_DISTANCES_H, height_m)
    elbow_offset = float((elbow - forearm_axis.origin) @ forearm_axis.direction)
    forearm_axis = forearm_axis.move_origin(elbow_offset - elbow_distance)
    return Segment(arm, upper_axis), Segment(arm, forearm_axis)


def fit_leg(leg: Mesh, height_m: float) -> tuple[Segment, Segment]:
    """Return the thigh and the lower leg."""
    axes = (
        refit_axis(Segment(leg, VERTICAL_AXIS), range_h, height_m)
        for range_h in (THIGH_LEVELS_H, LOWER_LEG_LEVELS_H)
    )
    thigh, lower_leg = (
        Segment(leg, axis.move_origin(axis.get_distance_at_level(0))) for axis in axes
    )
    return thigh, lower_leg


def refit_axis(segment: Segment, range_h: tuple[float, float], height_m: float) -> Axis:
    """Return the line through the centroids of the sections in range_h along the current axis."""
    contours = segment.compute_contours(np.linspace(*range_h, AXIS_SECTION_COUNT) * height_m)
    axis = fit_axis(np.array([contour.centroid for contour in contours]))
    if abs(axis.direction[Y]) < np.cos(np.radians(MAXIMUM_LIMB_ANGLE_DEGREES)):
        raise MeshRejectedError(
            RejectionReason.UNSUPPORTED_POSE,
            f"a limb is more than {MAXIMUM_LIMB_ANGLE_DEGREES} degrees from vertical",
        )
    return axis
