"""The Statura mark: a head above stacked contours that form a torso."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw

from scripts.app_images.colors import ACCENT_COLOR, SCREEN_COLOR

ICON_SIZE_PX = 1024
SUPERSAMPLING_FACTOR = 4
ARC_SAMPLE_COUNT = 400

# The mark's geometry is in fractions of its height, from its center, with y down.
HEAD_CENTER_Y = -0.395
HEAD_RADIUS = 0.105
STROKE_RADIUS = 0.047
ARC_CURVATURE = 0.7
# (lowest y, half width)
ARCS = ((-0.175, 0.29), (-0.018, 0.2), (0.139, 0.12), (0.296, 0.165), (0.453, 0.225))


def write_icons(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    background = Image.new("RGBA", (ICON_SIZE_PX, ICON_SIZE_PX), SCREEN_COLOR)
    images = {
        "icon.png": Image.alpha_composite(background, draw_mark(ACCENT_COLOR, 0.64)).convert("RGB"),
        # Android masks an adaptive icon to as little as a circle of 61% of its width.
        "adaptive-icon.png": draw_mark(ACCENT_COLOR, 0.46),
        "monochrome-icon.png": draw_mark("white", 0.46),
        # Android masks a splash icon to a circle.
        "splash-icon.png": draw_mark(ACCENT_COLOR, 0.8),
    }
    for file_name, image in images.items():
        image.save(output_directory / file_name, optimize=True)


def draw_mark(color: str, height_fraction: float) -> Image.Image:
    """Return a transparent square with the mark centered at height_fraction of its height."""
    canvas_size_px = ICON_SIZE_PX * SUPERSAMPLING_FACTOR
    mark_height_px = canvas_size_px * height_fraction
    circles = [(0.0, HEAD_CENTER_Y, HEAD_RADIUS)] + [
        (offset, lowest_y - ARC_CURVATURE * offset**2, STROKE_RADIUS)
        for lowest_y, half_width in ARCS
        for offset in np.linspace(-half_width, half_width, ARC_SAMPLE_COUNT).tolist()
    ]
    mask = Image.new("L", (canvas_size_px, canvas_size_px))
    drawing = ImageDraw.Draw(mask)
    for x, y, radius in circles:
        center = (canvas_size_px / 2 + x * mark_height_px, canvas_size_px / 2 + y * mark_height_px)
        drawing.circle(center, radius * mark_height_px, fill=255)

    image = Image.new("RGBA", (ICON_SIZE_PX, ICON_SIZE_PX), color)
    image.putalpha(mask.reduce(SUPERSAMPLING_FACTOR))
    return image
