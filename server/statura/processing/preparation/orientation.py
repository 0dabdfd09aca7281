"""Rotate a body so that Y is up and it faces +Z. Rotations keep left and right the person's own."""

import numpy as np
from scipy.spatial.transform import Rotation

from statura.processing.arrays import BoolArray, FloatArray, compute_weighted_median
from statura.processing.mesh import Mesh, X, Y, Z

# Bands are (lower, upper) fractions of the mesh's extent along the up axis.
MIDDLE_BAND = (0.2, 0.8)
KNEE_BAND = (0.2, 0.35)
CHEST_BAND = (0.65, 0.8)
LIMB_BAND = (0.1, 0.8)
LAYER_COUNT = 50
# In each pair, the first band's surface lies in front of the second's on a standing body.
FORWARD_BAND_PAIRS = (
    ((0.0, 0.03), (0.05, 0.1)),  # Feet and ankles.
    ((0.3, 0.38), (0.14, 0.22)),  # Lower thighs and calves.
    ((0.87, 0.92), (0.8, 0.84)),  # Face and shoulders.
)


def compute_upright_rotation(mesh: Mesh) -> FloatArray:
    """Return the matrix that turns the coordinate axis along which the body stands into +Y."""
    up_index = max((Y, Z, X), key=lambda index: compute_elongation(mesh, index))
    chest_area = mesh.face_areas[select_band(mesh, up_index, CHEST_BAND)].sum()
    knee_area = mesh.face_areas[select_band(mesh, up_index, KNEE_BAND)].sum()
    up = np.eye(3)[up_index] * (1 if chest_area >= knee_area else -1)
    forward = np.eye(3)[(up_index + 1) % 3]
    return np.array([np.cross(up, forward), up, forward])


def rotate_to_face_forward(mesh: Mesh) -> Mesh:
    """Turn an upright body about Y until it faces +Z."""
    mesh = mesh.rotate(Rotation.from_euler("y", compute_lateral_angle(mesh)).as_matrix())
    forward_offset = sum(
        compute_band_center(mesh, front_band)[Z] - compute_band_center(mesh, back_band)[Z]
        for front_band, back_band in FORWARD_BAND_PAIRS
    )
    return mesh if forward_offset >= 0 else mesh.rotate(np.diag([-1.0, 1.0, -1.0]))


def move_to_origin(mesh: Mesh) -> Mesh:
    """Put the feet on y = 0, and the surface's median, which arms barely move, on x = z = 0."""
    x, z = (
        compute_weighted_median(mesh.face_centers[:, index], mesh.face_areas) for index in (X, Z)
    )
    return Mesh(mesh.vertices - [x, mesh.face_centers[:, Y].min(), z], mesh.faces)


def compute_elongation(mesh: Mesh, axis_index: int) -> float:
    """Return the axis's share of the surface's variance, without the ends, where a floor may be."""
    weights = mesh.face_areas * select_band(mesh, axis_index, MIDDLE_BAND)
    if np.count_nonzero(weights) < 2:
        return 0.0
    center = weights @ mesh.face_centers / weights.sum()
    variances = weights @ (mesh.face_centers - center) ** 2
    return float(variances[axis_index] / variances.sum())


def compute_lateral_angle(mesh: Mesh) -> float:
    """Return the angle in radians, from +X toward +Z, along which horizontal layers are widest."""
    is_selected = select_band(mesh, Y, LIMB_BAND) & (mesh.face_areas > 0)
    centers, areas = mesh.face_centers[is_selected], mesh.face_areas[is_selected]
    layers = ((centers[:, Y] - mesh.vertices[:, Y].min()) / mesh.height * LAYER_COUNT).astype(int)
    layer_areas = np.bincount(layers, areas)[layers]
    x, z = (
        centers[:, index] - np.bincount(layers, areas * centers[:, index])[layers] / layer_areas
        for index in (X, Z)
    )
    return float(np.arctan2(2 * areas @ (x * z), areas @ (x**2 - z**2)) / 2)


def compute_band_center(mesh: Mesh, band: tuple[float, float]) -> FloatArray:
    """Return the centroid of the surface in a horizontal band, or of all of it for an empty one."""
    weights = mesh.face_areas * select_band(mesh, Y, band)
    if not weights.any():
        weights = mesh.face_areas
    return np.asarray(weights @ mesh.face_centers / weights.sum())


def select_band(mesh: Mesh, axis_index: int, band: tuple[float, float]) -> BoolArray:
    coordinates = mesh.vertices[:, axis_index]
    lower, upper = coordinates.min() + np.ptp(coordinates) * np.array(band)
    centers = mesh.face_centers[:, axis_index]
    return np.asarray((centers >= lower) & (centers < upper))
