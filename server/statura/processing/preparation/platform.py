"""Find the platform or floor under an upright body, level the body by it, and remove it."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from statura.processing.arrays import BoolArray, FloatArray, compute_weighted_median
from statura.processing.geometry.clipping import clip_mesh
from statura.processing.geometry.topology import group_half_edges, list_half_edges, weld_vertices
from statura.processing.mesh import Mesh, Y
from statura.processing.preparation.fragments import split_fragments
from statura.processing.preparation.orientation import select_band

# The suffix _H marks a fraction of the mesh's height, and _H2 a fraction of its square.
PLATFORM_BAND_H = (-0.01, 0.25)
HORIZONTAL_NORMAL_COMPONENT = 0.9
# Two bare soles cover about 0.012; a turntable of 35 cm diameter covers 0.033.
MINIMUM_PLATFORM_AREA_H2 = 0.02
# Covers the noise and tread of the platform's top.
SURFACE_THICKNESS_H = 0.006
# A scanner loses up to this much of the feet where they meet the platform.
MAXIMUM_SOLE_GAP_H = 0.02


@dataclass(frozen=True)
class Platform:
    leveling_rotation: FloatArray
    top_level: float
    """After leveling_rotation."""


def remove_platform(mesh: Mesh) -> Mesh:
    """Cut off a platform that is joined to the feet; the soles stay open, at its level."""
    platform = find_platform(mesh, select_band(mesh, Y, PLATFORM_BAND_H), mesh.height)
    if platform is None:
        return mesh
    mesh = mesh.rotate(platform.leveling_rotation)
    cut_level = platform.top_level + SURFACE_THICKNESS_H * mesh.height
    body, _ = split_fragments(weld_vertices(clip_mesh(mesh, mesh.vertices[:, Y] - cut_level)))
    return extend_soles(body, platform.top_level)


def align_with_separate_platform(body: Mesh, scenery: Mesh) -> Mesh:
    """Take the vertical and the floor level from a platform in scenery, if one is at the feet."""
    distances = np.abs(scenery.face_centers[:, Y] - body.vertices[:, Y].min())
    platform = find_platform(scenery, distances < MAXIMUM_SOLE_GAP_H * body.height, body.height)
    if platform is None:
        return body
    return extend_soles(body.rotate(platform.leveling_rotation), platform.top_level)


def extend_soles(body: Mesh, floor_level: float) -> Mesh:
    """Lower the rims of open soles to floor_level."""
    starts, _ = list_half_edges(body)
    rim = starts[group_half_edges(body, face_count=1).ravel()]
    gaps = body.vertices[rim, Y] - floor_level
    vertices = body.vertices.copy()
    vertices[rim[(gaps > 0) & (gaps < MAXIMUM_SOLE_GAP_H * body.height)], Y] = floor_level
    return Mesh(vertices, body.faces)


def find_platform(mesh: Mesh, is_candidate: BoolArray, body_height: float) -> Platform | None:
    is_horizontal = np.abs(mesh.area_vectors[:, Y]) > HORIZONTAL_NORMAL_COMPONENT * mesh.face_areas
    surface = mesh.select_faces(is_horizontal & is_candidate)
    minimum_area = MINIMUM_PLATFORM_AREA_H2 * body_height**2
    if surface.face_areas.sum() < minimum_area:
        return None
    rotation = compute_leveling_rotation(surface)
    thickness = SURFACE_THICKNESS_H * body_height
    top_level = find_platform_top(surface.rotate(rotation), thickness, minimum_area)
    return None if top_level is None else Platform(rotation, top_level)


def compute_leveling_rotation(platform: Mesh) -> FloatArray:
    """Return the matrix that makes the median normal of platform vertical."""
    normal = [
        compute_weighted_median(components / platform.area_vectors[:, Y], platform.face_areas)
        for components in platform.area_vectors.T
    ]
    return Rotation.align_vectors(np.eye(3)[Y], normal)[0].as_matrix()


def find_platform_top(platform: Mesh, thickness: float, minimum_area: float) -> float | None:
    """Return the level of the highest layer that holds minimum_area of the platform's faces."""
    levels, areas = platform.face_centers[:, Y], platform.face_areas
    order = np.argsort(levels)
    levels, areas = levels[order], areas[order]
    cumulative_areas = np.concatenate([[0], np.cumsum(areas)])
    layer_ends = np.searchsorted(levels, levels + thickness)
    layer_levels = levels[cumulative_areas[layer_ends] - cumulative_areas[:-1] >= minimum_area]
    if len(layer_levels) == 0:
        return None
    is_in_layer = np.abs(levels - layer_levels[-1]) <= thickness
    return compute_weighted_median(levels[is_in_layer], areas[is_in_layer])
