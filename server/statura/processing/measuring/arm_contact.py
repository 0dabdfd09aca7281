"""Refuse a body whose arms are merged with the trunk over too much of their surface to measure.

The suffix _H marks a fraction of the body's height.
"""

import numpy as np

from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.sections import compute_sections
from statura.processing.measuring.contours import BICEP_DISTANCE_H
from statura.processing.measuring.segments import SHOULDER_LEVEL_H, Segment, SegmentName

ARM_SEGMENT_NAMES = (
    (SegmentName.LEFT_UPPER_ARM, SegmentName.LEFT_FOREARM),
    (SegmentName.RIGHT_UPPER_ARM, SegmentName.RIGHT_FOREARM),
)
UPPER_FOREARM_DISTANCE_H = 0.195
# Hidden shares of a circumference. A large upper arm exceeds its limit in the A pose too, so only
# an arm that exceeds both is refused.
MAXIMUM_HIDDEN_BICEP_RATIO = 0.3
MAXIMUM_HIDDEN_FOREARM_RATIO = 0.05
# Half a circle hides 0.39. A flat patch of the trunk, where an arm is cropped, hides 0.5.
MISSING_ARM_HIDDEN_RATIO = 0.45


def check_arm_contact(segments: dict[SegmentName, Segment], height_m: float) -> None:
    """Refuse an arm that is missing, or that is merged with the trunk down to the forearm.

    height_m can be less than the height that positions the segments.
    """
    for upper_arm_name, forearm_name in ARM_SEGMENT_NAMES:
        upper_arm, forearm = segments[upper_arm_name], segments[forearm_name]
        shoulder_distance = upper_arm.axis.get_distance_at_level(SHOULDER_LEVEL_H * height_m)
        bicep_ratio = compute_hidden_ratio(
            upper_arm, shoulder_distance + BICEP_DISTANCE_H * height_m
        )
        if bicep_ratio > MISSING_ARM_HIDDEN_RATIO:
            raise MeshRejectedError(RejectionReason.INCOMPLETE_BODY, f"{upper_arm_name} is flat")
        forearm_ratio = compute_hidden_ratio(
            forearm, shoulder_distance + UPPER_FOREARM_DISTANCE_H * height_m
        )
        if (
            bicep_ratio > MAXIMUM_HIDDEN_BICEP_RATIO
            and forearm_ratio > MAXIMUM_HIDDEN_FOREARM_RATIO
        ):
            raise MeshRejectedError(
                RejectionReason.UNSUPPORTED_POSE,
                f"the trunk hides {bicep_ratio:.0%} of {upper_arm_name} "
                f"and {forearm_ratio:.0%} of {forearm_name}",
            )


def compute_hidden_ratio(segment: Segment, distance: float) -> float:
    """Return the share of the contour at distance that has no surface, or at most 0."""
    distances = np.array([distance])
    [section] = compute_sections(segment.mesh, segment.axis, distances)
    [contour] = segment.compute_contours(distances)
    return 1 - section.length / contour.circumference
