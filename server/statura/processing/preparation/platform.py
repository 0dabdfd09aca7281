"""Remove a platform or floor that is joined to the feet."""

import numpy as np
from scipy.spatial.transform import Rotation

from statura.processing.arrays import BoolArray, compute_weighted_median
from statura.processing.geometry.clipping import clip_mesh
from statura.processing.geometry.topology import weld_vertices
from statura.processing.mesh import Mesh, Y
from statura.processing.preparation.fragments import remove_fragments
from statura.processing.preparation.orientation import select_band

# The suffix _H marks a fraction of the mesh's height, and _H2 a fraction of its square.
PLATFORM_BAND_H = (-0.01, 0.25)
HORIZONTAL_NORMAL_COMPONENT = 0.9
# Two bare soles cover about 0.012; a turntable of 35 cm diameter covers 0.033.
MINIMUM_PLATFORM_AREA_H2 = 0.02
# Covers the noise and tread of the platform's top.
SURFACE_THICKNESS_H = 0.006
# A vertex this close to the cutting plane is on the rim of a sole.
CUT_TOLERANCE_H = 0.00006


def remove_platform(mesh: Mesh) -> Mesh:
    """Return an upright mesh without its platform; the soles stay open, at the platform's level."""
    minimum_area = MINIMUM_PLATFORM_AREA_H2 * mesh.height**2
    if mesh.face_areas[select_horizontal_faces(mesh)].sum() < minimum_area:
        return mesh
    leveled_mesh = level_platform(mesh)
    thickness = SURFACE_THICKNESS_H * mesh.height
    top_level = find_platform_top(leveled_mesh, thickness, minimum_area)
    if top_level is None:
        return mesh

    cut_level = top_level + thickness
    body = weld_vertices(clip_mesh(leveled_mesh, leveled_mesh.vertices[:, Y] - cut_level))
    vertices = body.vertices.copy()
    is_on_cut = vertices[:, Y] < cut_level + CUT_TOLERANCE_H * mesh.height
    vertices[is_on_cut, Y] = top_level
    return remove_fragments(Mesh(vertices, body.faces))


def select_horizontal_faces(mesh: Mesh) -> BoolArray:
    is_horizontal = np.abs(mesh.area_vectors[:, Y]) > HORIZONTAL_NORMAL_COMPONENT * mesh.face_areas
    return is_horizontal & select_band(mesh, Y, PLATFORM_BAND_H)


def level_platform(mesh: Mesh) -> Mesh:
    """Rotate the mesh so that the median normal of its nearly horizontal faces is vertical."""
    is_horizontal = select_horizontal_faces(mesh)
    area_vectors, areas = mesh.area_vectors[is_horizontal], mesh.face_areas[is_horizontal]
    normal = [
        compute_weighted_median(components / area_vectors[:, Y], areas)
        for components in area_vectors.T
    ]
    return mesh.rotate(Rotation.align_vectors(np.eye(3)[Y], normal)[0].as_matrix())


def find_platform_top(mesh: Mesh, thickness: float, minimum_area: float) -> float | None:
    """Return the level of the highest layer that holds minimum_area of horizontal faces."""
    is_horizontal = select_horizontal_faces(mesh)
    levels, areas = mesh.face_centers[is_horizontal, Y], mesh.face_areas[is_horizontal]
    order = np.argsort(levels)
    levels, areas = levels[order], areas[order]
    cumulative_areas = np.concatenate([[0], np.cumsum(areas)])
    layer_ends = np.searchsorted(levels, levels + thickness)
    layer_levels = levels[cumulative_areas[layer_ends] - cumulative_areas[:-1] >= minimum_area]
    if len(layer_levels) == 0:
        return None
    is_in_layer = np.abs(levels - layer_levels[-1]) <= thickness
    return compute_weighted_median(levels[is_in_layer], areas[is_in_layer])
