"""Tight sportswear, defined as regions of the front view in fractions of the body's height."""

import numpy as np
from PIL import Image, ImageOps

from scripts.app_images.colors import ACCENT_COLOR
from statura.bodies.generator import BodyShape
from statura.processing.arrays import BoolArray, FloatArray
from statura.processing.outputs.display_mesh import DisplayMesh
from statura.processing.outputs.rasterizer import Fragments
from statura.processing.outputs.rendering import create_channel

BAND_COLOR = "#404040"
# The gray level of the clay that maps to the full garment color.
HIGHLIGHT_GRAY_LEVEL = 200
TORSO_HALF_WIDTH = 0.15
SHORTS_RANGE = {"female": (0.42, 0.6), "male": (0.405, 0.572)}
TOP_HEM_LEVEL = 0.672
BAND_HEIGHT = 0.016
# Each garment edge is a parabola in x, the distance from the midline.
WAISTLINE_CURVATURE = 0.9
SHORTS_HEM_CURVATURE = 2.2
SHORTS_HEM_CENTER_X = 0.05
TOP_HEM_CURVATURE = 0.6
TOP_HALF_WIDTH = 0.102
SHOULDER_LEVEL = 0.85
NECKLINE_CENTER = (0.0, SHOULDER_LEVEL)
NECKLINE_RADII = (0.052, 0.08)
ARMHOLE_CENTER = (0.125, 0.83)
ARMHOLE_RADII = (0.056, 0.1)


def draw_clothing(
    image: Image.Image, mesh: DisplayMesh, fragments: Fragments, shape: BodyShape
) -> None:
    """Tint the garments' pixels of the front view image, keeping its shading."""
    relative_vertices = mesh.vertices / (shape.height_cm / 100)
    x = np.abs(fragments.interpolate_attribute(relative_vertices[:, 0])).astype(np.float64)
    y = fragments.interpolate_attribute(relative_vertices[:, 1]).astype(np.float64)

    shorts_bottom, shorts_top = SHORTS_RANGE[shape.sex]
    waistline = shorts_top + WAISTLINE_CURVATURE * x**2
    hemline = shorts_bottom + SHORTS_HEM_CURVATURE * (x - SHORTS_HEM_CENTER_X) ** 2
    is_fabric = (x < TORSO_HALF_WIDTH) & (y > hemline) & (y < waistline)
    is_band = is_fabric & (y > waistline - BAND_HEIGHT)
    if shape.sex == "female":
        is_top = _select_top(x, y)
        is_fabric |= is_top
        is_band |= is_top & (y < _compute_top_hemline(x) + BAND_HEIGHT)

    shading = image.convert("L")
    for color, is_selected in ((ACCENT_COLOR, is_fabric), (BAND_COLOR, is_band)):
        tinted_image = ImageOps.colorize(shading, "black", color, whitepoint=HIGHLIGHT_GRAY_LEVEL)
        image.paste(tinted_image, mask=create_channel(fragments, is_selected.astype(np.float32)))


def _compute_top_hemline(x: FloatArray) -> FloatArray:
    return TOP_HEM_LEVEL + TOP_HEM_CURVATURE * x**2


def _select_top(x: FloatArray, y: FloatArray) -> BoolArray:
    """Return which points the sports top covers. x is the distance from the midline."""
    is_neckline = _select_ellipse(x, y, NECKLINE_CENTER, NECKLINE_RADII)
    is_armhole = _select_ellipse(x, y, ARMHOLE_CENTER, ARMHOLE_RADII)
    is_torso = (x < TOP_HALF_WIDTH) & (y > _compute_top_hemline(x)) & (y < SHOULDER_LEVEL)
    return is_torso & ~is_neckline & ~is_armhole


def _select_ellipse(
    x: FloatArray, y: FloatArray, center: tuple[float, float], radii: tuple[float, float]
) -> BoolArray:
    return ((x - center[0]) / radii[0]) ** 2 + ((y - center[1]) / radii[1]) ** 2 < 1
