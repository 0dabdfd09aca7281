"""Places measured contours on a figure's image."""

import numpy as np
from PIL import Image, ImageDraw

from scripts.app_images.colors import ACCENT_COLOR
from statura.processing.arrays import FloatArray
from statura.processing.outputs.camera import Camera
from statura.processing.outputs.rasterizer import Fragments

STROKE_RADIUS_M = 0.0052
DEPTH_TOLERANCE_M = 0.025
SAMPLE_SPACING_M = 0.0005
FRACTION_DECIMAL_COUNT = 4


def draw_contour(
    image: Image.Image, contour: FloatArray, camera: Camera, fragments: Fragments
) -> None:
    """Stroke the parts of contour that the body does not hide."""
    drawing = ImageDraw.Draw(image)
    depth_tolerance_px = DEPTH_TOLERANCE_M * camera.pixels_per_meter
    for x, y, depth in camera.project_points(_resample_contour(contour)).tolist():
        if depth + depth_tolerance_px >= fragments.depth_buffer[int(y), int(x)]:
            drawing.circle((x, y), STROKE_RADIUS_M * camera.pixels_per_meter, fill=ACCENT_COLOR)


def locate_contour_ends(contour: FloatArray, camera: Camera) -> dict[str, dict[str, float]]:
    """Return the leftmost and rightmost points, as fractions of the image from its top left."""
    points = camera.project_points(contour)[:, :2] / [camera.width_px, camera.height_px]
    (left_x, left_y), *_, (right_x, right_y) = sorted(points.round(FRACTION_DECIMAL_COUNT).tolist())
    return {"left": {"x": left_x, "y": left_y}, "right": {"x": right_x, "y": right_y}}


def _resample_contour(contour: FloatArray) -> FloatArray:
    segments = [
        np.linspace(start, end, 2 + int(np.linalg.norm(end - start) / SAMPLE_SPACING_M))
        for start, end in zip(contour, np.roll(contour, -1, axis=0), strict=True)
    ]
    return np.concatenate(segments)
