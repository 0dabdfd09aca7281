"""Refuse a mesh that is not one whole standing body.

The checks use proportions alone, because the unit is a guess until the anatomy is confirmed. The
suffix _H marks a fraction of the mesh's height. A slice selects rows, one for each percent of it.
"""

from dataclasses import dataclass

import numpy as np

from statura.processing.arrays import FloatArray
from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.geometry.axis import VERTICAL_AXIS
from statura.processing.geometry.depth_map import compute_depth_map, find_gaps
from statura.processing.geometry.sections import compute_sections
from statura.processing.geometry.topology import compute_half_edge_lengths
from statura.processing.mesh import Mesh

ROW_COUNT = 100
COLUMN_STEP_H = 0.0025
COLUMNS_H = np.arange(-0.75, 0.75, COLUMN_STEP_H)

# Several times a body's values. They bound the time and memory that sections take.
MAXIMUM_EXTENT_H = 3
MAXIMUM_AREA_H2 = 8
MAXIMUM_EDGE_LENGTH_TO_EXTENT_RATIO = 20_000

FOOT_ROWS = slice(0, 4)
ANKLE_ROWS = slice(4, 13)
LOWER_LEG_ROWS = slice(4, 20)
CALF_ROWS = slice(13, 26)
KNEE_ROWS = slice(20, 35)
CHEST_ROWS = slice(65, 80)
TORSO_ROWS = slice(52, 76)
SHOULDER_ROWS = slice(74, 86)
HEAD_ROWS = slice(91, 96)

MINIMUM_HEAD_TO_NECK_RATIO = 1.1
MINIMUM_SHOULDER_TO_HEAD_RATIO = 1.6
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


@dataclass(frozen=True)
class Proportions:
    """Dimensions of each horizontal section, from the floor up, as fractions of the height."""

    widths: FloatArray
    """Covered length along X, without gaps."""
    depths: FloatArray
    centers: FloatArray
    gap_widths: FloatArray


def check_anatomy(mesh: Mesh) -> None:
    """Raise MeshRejectedError unless the mesh, in the standard frame, is a whole standing body."""
    check_edge_length(mesh)
    check_surface_size(mesh)
    proportions = compute_proportions(mesh)
    pose_fault, missing_part = find_pose_fault(proportions), find_missing_part(proportions)
    if pose_fault is None and missing_part is None:
        return
    if not has_body_part(proportions):
        raise MeshRejectedError(RejectionReason.NOT_A_BODY, "mesh has neither a head nor two legs")
    if pose_fault is not None:
        raise MeshRejectedError(RejectionReason.UNSUPPORTED_POSE, pose_fault)
    raise MeshRejectedError(
        RejectionReason.INCOMPLETE_BODY, f"mesh has no {missing_part} at the expected level"
    )


def check_edge_length(mesh: Mesh) -> None:
    """Refuse triangles that join distant points at random, in any unit and orientation."""
    extent = compute_extent(mesh)
    if compute_half_edge_lengths(mesh).sum() > MAXIMUM_EDGE_LENGTH_TO_EXTENT_RATIO * extent:
        raise MeshRejectedError(RejectionReason.NOT_A_BODY, "triangles do not form a surface")


def check_surface_size(mesh: Mesh) -> None:
    if (
        compute_extent(mesh) >= MAXIMUM_EXTENT_H * mesh.height
        or mesh.face_areas.sum() > MAXIMUM_AREA_H2 * mesh.height**2
    ):
        raise MeshRejectedError(
            RejectionReason.NOT_A_BODY, "mesh has far more surface than a body of its height"
        )


def compute_extent(mesh: Mesh) -> float:
    return float(max(np.ptp(coordinates) for coordinates in mesh.vertices.T))


def compute_proportions(mesh: Mesh) -> Proportions:
    unit_mesh = Mesh(mesh.vertices / mesh.height, mesh.faces)
    sections = compute_sections(unit_mesh, VERTICAL_AXIS, (np.arange(ROW_COUNT) + 0.5) / ROW_COUNT)
    depth_map = compute_depth_map(sections, COLUMNS_H)
    centers = [
        (section.points.min(axis=0) + section.points.max(axis=0)) / 2
        for section in sections
        if len(section.edges) > 0
    ]
    return Proportions(
        widths=depth_map.is_covered.sum(axis=1) * COLUMN_STEP_H,
        depths=depth_map.thickness.max(axis=1),
        centers=np.array(centers),
        gap_widths=find_gaps(depth_map.is_covered).sum(axis=1) * COLUMN_STEP_H,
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
    widths, depths = proportions.widths, proportions.depths
    sizes = widths * depths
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
    return bool(depths[FOOT_ROWS].max() > MINIMUM_FOOT_TO_ANKLE_RATIO * depths[ANKLE_ROWS].min())


def has_body_part(proportions: Proportions) -> bool:
    """Look for a head or two legs at both ends, since part of a body may be upside down."""
    return any(
        starts_with_head(proportions.widths[::step])
        or bool(proportions.gap_widths[::step][LOWER_LEG_ROWS].all())
        for step in (1, -1)
    )


def starts_with_head(widths: FloatArray) -> bool:
    """Return whether the first half of widths has a head, a narrower neck and wider shoulders."""
    widths = widths[: ROW_COUNT // 2]
    head_widths = np.maximum.accumulate(widths)
    is_neck = head_widths > MINIMUM_HEAD_TO_NECK_RATIO * widths
    return bool((is_neck & (widths.max() > MINIMUM_SHOULDER_TO_HEAD_RATIO * head_widths)).any())
