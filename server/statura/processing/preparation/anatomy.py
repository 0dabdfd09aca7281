"""Refuse a mesh that is not one whole standing body.

The checks use proportions, because the unit is a guess until the anatomy is confirmed. The suffix
_H marks a fraction of the mesh's height. A slice selects rows, one for each percent of it.
"""

import numpy as np

from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.mesh import Mesh
from statura.processing.preparation.extremities import Extremity, find_extremities
from statura.processing.preparation.proportions import Proportions, compute_proportions
from statura.processing.preparation.surface_limits import check_edge_length, check_surface_size

FOOT_ROWS = slice(0, 4)
ANKLE_ROWS = slice(4, 13)
LOWER_LEG_ROWS = slice(4, 20)
CALF_ROWS = slice(13, 26)
KNEE_ROWS = slice(20, 35)
CHEST_ROWS = slice(65, 80)
TORSO_ROWS = slice(52, 76)
SHOULDER_ROWS = slice(74, 86)
HEAD_ROWS = slice(91, 96)
CROWN_ROWS = slice(97, 100)

MINIMUM_FOOT_LENGTH_H = 0.09
MINIMUM_FOOT_TO_ANKLE_RATIO = 1.25
MINIMUM_CALVES_WIDTH_TO_DEPTH_RATIO = 1.35
MINIMUM_CHEST_TO_KNEES_RATIO = 1.5
MAXIMUM_CENTER_OFFSET_H = 0.2
MAXIMUM_SHOULDER_WIDTH_H = 0.6
MINIMUM_RAISED_ARM_GAP_H = 0.03
BARE_HEAD_DEPTH_H = 0.15
MAXIMUM_HEAD_WIDTH_H = 0.19
CALF_DEPTH_RANGE_H = (0.035, 0.15)
TORSO_DEPTH_RANGE_H = (0.08, 0.4)
# The size of the top crown row over the lowest: about 0.3 on a whole head, and 1 on a cropped one.
MAXIMUM_CROWN_SIZE_RATIO = 0.8
# A head that is cropped above this fraction of the profile's height leaves the neck measurable.
LOWEST_HEAD_CROP_RATIO = 0.94


def check_anatomy(mesh: Mesh, source_mesh: Mesh, profile_height_m: float | None) -> None:
    """Raise MeshRejectedError unless mesh, in the standard frame, is a whole standing body.

    source_mesh still has every fragment, such as the second of two cropped legs.
    """
    check_edge_length(mesh)
    check_surface_size(mesh)
    proportions = compute_proportions(mesh)
    pose_fault, missing_part = find_pose_fault(proportions), find_missing_part(proportions)
    if pose_fault is None and missing_part is None:
        check_crown(proportions, mesh.height, profile_height_m)
        return
    extremities, source_extremities = find_extremities(mesh), find_extremities(source_mesh)
    has_detached_leg = Extremity.FEET in source_extremities & ~extremities
    if pose_fault is not None and extremities and not has_detached_leg:
        raise MeshRejectedError(RejectionReason.UNSUPPORTED_POSE, pose_fault)
    if extremities or source_extremities or has_two_legs(proportions):
        raise MeshRejectedError(
            RejectionReason.INCOMPLETE_BODY,
            f"mesh has no {missing_part or 'head'} at the expected level",
        )
    raise MeshRejectedError(RejectionReason.NOT_A_BODY, "mesh has neither a head nor two legs")


def check_crown(proportions: Proportions, height_m: float, profile_height_m: float | None) -> None:
    """Refuse a cropped head if that leaves the person's height unknown or the neck cut off."""
    lowest_size, *_, top_size = proportions.sizes[CROWN_ROWS]
    if top_size > MAXIMUM_CROWN_SIZE_RATIO * lowest_size and (
        profile_height_m is None or height_m < LOWEST_HEAD_CROP_RATIO * profile_height_m
    ):
        raise MeshRejectedError(
            RejectionReason.INCOMPLETE_BODY, f"head is cropped at {height_m:.2f} m"
        )


def find_pose_fault(proportions: Proportions) -> str | None:
    # Each row is compared with its counterpart at the other end, such as ankles with head.
    center_offset = np.abs(proportions.centers - proportions.centers[::-1]).max()
    if center_offset > MAXIMUM_CENTER_OFFSET_H:
        return f"body is not upright: sections are offset by {center_offset:.2f} of its height"
    if not has_feet(proportions) or np.median(proportions.depths[HEAD_ROWS]) > BARE_HEAD_DEPTH_H:
        # The rows of a truncated body say nothing about its arms.
        return None
    if proportions.widths[SHOULDER_ROWS].max() > MAXIMUM_SHOULDER_WIDTH_H:
        return "arms are at shoulder level"
    if np.median(proportions.gap_widths[HEAD_ROWS]) > MINIMUM_RAISED_ARM_GAP_H:
        return "an arm is above shoulder level"
    return None


def find_missing_part(proportions: Proportions) -> str | None:
    widths, depths, sizes = proportions.widths, proportions.depths, proportions.sizes
    calf_depth = np.median(depths[CALF_ROWS])
    is_present = {
        "feet": has_feet(proportions),
        "lower legs": CALF_DEPTH_RANGE_H[0] < calf_depth < CALF_DEPTH_RANGE_H[1],
        "second leg": (
            np.median(widths[CALF_ROWS]) > MINIMUM_CALVES_WIDTH_TO_DEPTH_RATIO * calf_depth
        ),
        "torso": TORSO_DEPTH_RANGE_H[0] < np.median(depths[TORSO_ROWS]) < TORSO_DEPTH_RANGE_H[1],
        "chest": sizes[CHEST_ROWS].mean() > MINIMUM_CHEST_TO_KNEES_RATIO * sizes[KNEE_ROWS].mean(),
        "head": np.median(widths[HEAD_ROWS]) < MAXIMUM_HEAD_WIDTH_H,
    }
    return next((part for part in is_present if not is_present[part]), None)


def has_feet(proportions: Proportions) -> bool:
    depths = proportions.depths
    return bool(
        proportions.z_extents[FOOT_ROWS].max() > MINIMUM_FOOT_LENGTH_H
        and depths[FOOT_ROWS].max() > MINIMUM_FOOT_TO_ANKLE_RATIO * depths[ANKLE_ROWS].min()
    )


def has_two_legs(proportions: Proportions) -> bool:
    """Look at both ends, since part of a body may be upside down."""
    return any(proportions.gap_widths[::step][LOWER_LEG_ROWS].all() for step in (1, -1))
