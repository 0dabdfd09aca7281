"""Cut a body into arms, trunk and legs. The suffix _H marks a fraction of the body's height."""

from bisect import bisect_left

import numpy as np

from statura.processing.arrays import BoolArray, FloatArray
from statura.processing.geometry.clipping import clip_mesh
from statura.processing.geometry.topology import label_components, list_half_edges
from statura.processing.measuring.boundaries import find_arm_boundaries, find_leg_boundary
from statura.processing.mesh import Mesh, X, Y

LOWEST_FINGERTIP_LEVEL_H = 0.3
LOWEST_CROTCH_LEVEL_H = 0.4
HIP_LEVEL_H = 0.5
LOWEST_ARMPIT_LEVEL_H = 0.72
ELBOW_LEVELS_H = (0.62, 0.68)
ARMPIT_SEARCH_LEVELS_H = np.linspace(0.68, 0.78, 31)
# A surface that comes this close to x = 0 includes the trunk.
MIDLINE_HALF_WIDTH_H = 0.02
# A scanner rounds off a crease with surface that belongs to neither part.
CREASE_HALF_WIDTH_H = 0.0015


def split_arms(body: Mesh, height_m: float) -> tuple[Mesh, Mesh, Mesh]:
    """Return the left arm, the right arm and the rest of the body."""
    left_boundary, right_boundary = find_arm_boundaries(body, height_m)
    margin = CREASE_HALF_WIDTH_H * height_m
    # An arm that intersects the trunk without joining it keeps its surface behind the boundary.
    left_offsets, right_offsets = (
        np.where(select_unmerged_arm(body, offsets, height_m), offsets.clip(2 * margin), offsets)
        for offsets in (
            left_boundary.compute_offsets(body.vertices),
            -right_boundary.compute_offsets(body.vertices),
        )
    )
    level_offsets = body.vertices[:, Y] - LOWEST_FINGERTIP_LEVEL_H * height_m
    offsets = np.minimum(np.maximum(left_offsets, right_offsets), level_offsets)
    offsets = reassign_islands(body, offsets, LOWEST_ARMPIT_LEVEL_H * height_m)
    is_left = left_offsets > right_offsets
    return (
        clip_mesh(body, offsets * is_left - margin),
        clip_mesh(body, offsets * ~is_left - margin),
        clip_mesh(body, -offsets - margin),
    )


def split_legs(trunk: Mesh, height_m: float) -> tuple[Mesh, Mesh]:
    """Return the left and the right leg of a body without arms."""
    legs = clip_mesh(trunk, HIP_LEVEL_H * height_m - trunk.vertices[:, Y])
    offsets = find_leg_boundary(legs, height_m).compute_offsets(legs.vertices)
    offsets = reassign_islands(legs, offsets, LOWEST_CROTCH_LEVEL_H * height_m)
    margin = CREASE_HALF_WIDTH_H * height_m
    return clip_mesh(legs, offsets - margin), clip_mesh(legs, -offsets - margin)


def select_unmerged_arm(body: Mesh, offsets: FloatArray, height_m: float) -> BoolArray:
    """Return the vertices of an arm below the lowest level at which edges join it to the trunk.

    offsets are positive on the arm's side of its boundary. The result is empty for an arm that is
    joined below ARMPIT_SEARCH_LEVELS_H.
    """
    x, y = body.vertices[:, X] / height_m, body.vertices[:, Y] / height_m
    is_at_elbow_level = (y > ELBOW_LEVELS_H[0]) & (y < ELBOW_LEVELS_H[1])
    elbow_index = np.where(is_at_elbow_level, offsets, -np.inf).argmax()
    is_in_range = (x * x[elbow_index] > 0) & (y > LOWEST_FINGERTIP_LEVEL_H)
    starts, ends = list_half_edges(Mesh(body.vertices, body.faces[is_in_range[body.faces[:, 0]]]))
    edge_levels = np.maximum(y[starts], y[ends])

    def select_connected_vertices(level_h: float) -> BoolArray:
        is_below = edge_levels < level_h
        labels = label_components(len(y), starts[is_below], ends[is_below])
        return np.asarray(labels == labels[elbow_index])

    def is_joined_to_trunk(level_h: float) -> bool:
        return bool(np.abs(x[select_connected_vertices(level_h)]).min() < MIDLINE_HALF_WIDTH_H)

    unmerged_count = bisect_left(ARMPIT_SEARCH_LEVELS_H, True, key=is_joined_to_trunk)
    if unmerged_count == 0:
        return np.zeros(len(y), dtype=bool)
    return select_connected_vertices(ARMPIT_SEARCH_LEVELS_H[unmerged_count - 1])


def reassign_islands(mesh: Mesh, offsets: FloatArray, junction_level: float) -> FloatArray:
    """Negate the offsets of each piece that the boundary cuts off from its own part.

    A thumb in front of a thigh is on the thigh's side of the boundary but is connected only to the
    hand. Every real part reaches up to junction_level, and such an island does not.
    """
    starts, ends = list_half_edges(mesh)
    is_positive = offsets > 0
    is_cut = is_positive[starts] != is_positive[ends]
    labels = label_components(len(offsets), starts[~is_cut], ends[~is_cut])
    is_on_cut_piece = np.isin(labels, labels[starts[is_cut]])
    is_on_part = np.isin(labels, labels[mesh.vertices[:, Y] > junction_level])
    return np.where(is_on_cut_piece & ~is_on_part, -offsets, offsets)
