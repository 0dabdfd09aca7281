"""Run the preparation stages in order."""

import numpy as np

from statura.processing.geometry.topology import weld_vertices
from statura.processing.mesh import Mesh
from statura.processing.preparation.anatomy import check_anatomy
from statura.processing.preparation.clustering import reduce_dense_mesh
from statura.processing.preparation.fragments import split_fragments
from statura.processing.preparation.orientation import (
    compute_upright_rotation,
    move_to_origin,
    rotate_to_face_forward,
)
from statura.processing.preparation.platform import align_with_separate_platform, remove_platform
from statura.processing.preparation.repair import fill_holes, wind_outward
from statura.processing.preparation.smoothing import smooth_surface
from statura.processing.preparation.surface_limits import check_edge_length, check_surface_size
from statura.processing.preparation.units import check_height, infer_meters_per_unit


def prepare_body(source_mesh: Mesh, profile_height_m: float | None) -> Mesh:
    """Return the welded, closed and smoothed body in the standard frame, or refuse the mesh.

    The standard frame is in meters, with Y up, the body facing +Z, the person's left at +X, the
    feet on y = 0 and the body's axis on x = z = 0.
    """
    check_edge_length(source_mesh)
    mesh, scenery = split_fragments(weld_vertices(source_mesh))
    rotation = compute_upright_rotation(mesh)
    mesh = align_with_separate_platform(mesh.rotate(rotation), scenery.rotate(rotation))
    mesh = reduce_dense_mesh(remove_platform(mesh))
    mesh = rotate_to_face_forward(mesh)
    mesh = Mesh(mesh.vertices * infer_meters_per_unit(mesh.height, profile_height_m), mesh.faces)
    check_surface_size(mesh)
    mesh = wind_outward(mesh)
    mesh = fill_holes(mesh)
    mesh = move_to_origin(mesh)
    check_anatomy(mesh, source_mesh, profile_height_m)
    check_height(mesh.height, profile_height_m)
    return clamp_to_floor(smooth_surface(mesh))


def clamp_to_floor(mesh: Mesh) -> Mesh:
    """Undo the millimeter by which smoothing bulges the soles."""
    return Mesh(mesh.vertices.clip(min=[-np.inf, 0, -np.inf]), mesh.faces)
