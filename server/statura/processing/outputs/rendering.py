"""Renders a display mesh as matte gray clay on a transparent background."""

from dataclasses import replace
from io import BytesIO

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from statura.processing.outputs.camera import Camera
from statura.processing.outputs.display_mesh import DisplayMesh
from statura.processing.outputs.rasterizer import Fragments, rasterize_triangles

SUPERSAMPLING_FACTOR = 2
WEBP_QUALITY = 88
WEBP_METHOD = 2
DISPLAY_GAMMA = 2.2

# Directions are unit vectors in view space, so all views are lit alike. Intensities are linear.
KEY_DIRECTION = np.array([-0.52, 0.52, 0.678], dtype=np.float32)
FILL_DIRECTION = np.array([0.7, -0.1, 0.707], dtype=np.float32)
RIM_DIRECTION = np.array([0.8, 0.3, -0.52], dtype=np.float32)
AMBIENT_INTENSITY = 0.05
KEY_INTENSITY = 0.64
FILL_INTENSITY = 0.06
RIM_INTENSITY = 0.5
KEY_WRAP = 0.2

FOOT_HEIGHT_M = 0.05
SHADOW_MARGIN_M = 0.16
SHADOW_HALF_HEIGHT_M = 0.038
SHADOW_OPACITY = 0.3


def render_view(mesh: DisplayMesh, camera: Camera) -> Image.Image:
    """Return an anti-aliased RGBA image of mesh with a floor shadow."""
    sample_camera = replace(
        camera,
        width_px=camera.width_px * SUPERSAMPLING_FACTOR,
        height_px=camera.height_px * SUPERSAMPLING_FACTOR,
    )
    samples = shade_fragments(mesh, sample_camera, rasterize_mesh(mesh, sample_camera))
    body_image = samples.reduce(SUPERSAMPLING_FACTOR).convert("RGBA")
    return Image.alpha_composite(render_floor_shadow(mesh, camera), body_image)


def rasterize_mesh(mesh: DisplayMesh, camera: Camera) -> Fragments:
    screen_points = camera.project_points(mesh.vertices)
    return rasterize_triangles(screen_points, mesh.faces, camera.width_px, camera.height_px)


def shade_fragments(mesh: DisplayMesh, camera: Camera, fragments: Fragments) -> Image.Image:
    """Return an aliased grayscale image with alpha."""
    view_normals = camera.rotate_vectors(mesh.normals)
    normals = np.stack([fragments.interpolate_attribute(axis) for axis in view_normals.T])
    visibility = fragments.interpolate_attribute(mesh.ambient_visibility).clip(0, 1)

    key = ((KEY_DIRECTION @ normals + KEY_WRAP) / (1 + KEY_WRAP)).clip(0, 1) ** 2
    fill = (FILL_DIRECTION @ normals).clip(0, 1)
    rim = (RIM_DIRECTION @ normals).clip(0, 1) ** 2
    direct_light = KEY_INTENSITY * key + FILL_INTENSITY * fill + RIM_INTENSITY * rim
    luminance = AMBIENT_INTENSITY * np.sqrt(visibility) + direct_light * visibility

    gray_channel = create_channel(fragments, luminance ** (1 / DISPLAY_GAMMA))
    alpha_channel = create_channel(fragments, np.ones_like(luminance))
    return Image.merge("LA", [gray_channel, alpha_channel])


def create_channel(fragments: Fragments, values: NDArray[np.floating]) -> Image.Image:
    """Return an 8-bit image with values (0 to 1) at the fragments and 0 elsewhere."""
    pixels = np.zeros(fragments.depth_buffer.shape, dtype=np.uint8)
    pixels.put(fragments.pixel_indices, np.rint(255 * values).astype(np.uint8))
    return Image.fromarray(pixels)


def render_floor_shadow(mesh: DisplayMesh, camera: Camera) -> Image.Image:
    """Return an RGBA image of a soft ellipse under the feet."""
    feet = mesh.vertices[mesh.vertices[:, 1] <= mesh.vertices[:, 1].min() + FOOT_HEIGHT_M]
    footprint = camera.project_points(feet * [1, 0, 1])
    center_x, center_y, _ = (footprint.min(axis=0) + footprint.max(axis=0)) / 2
    half_width_px = np.ptp(footprint[:, 0]) / 2 + SHADOW_MARGIN_M * camera.pixels_per_meter
    half_height_px = SHADOW_HALF_HEIGHT_M * camera.pixels_per_meter

    x = np.linspace(-1, 1, round(2 * half_width_px))
    y = np.linspace(-1, 1, round(2 * half_height_px))[:, None]
    opacity = SHADOW_OPACITY * (1 - x**2 - y**2).clip(min=0) ** 2
    mask = Image.fromarray(np.rint(255 * opacity).astype(np.uint8))
    image = Image.new("RGBA", (camera.width_px, camera.height_px))
    image.paste("black", (round(center_x - half_width_px), round(center_y - half_height_px)), mask)
    return image


def encode_webp(image: Image.Image) -> bytes:
    stream = BytesIO()
    image.save(stream, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    return stream.getvalue()
