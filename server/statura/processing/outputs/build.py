"""Builds every output file of a scan."""

import json
from dataclasses import replace

from PIL import Image

from statura.processing.geometry.sections import Contour
from statura.processing.measuring.measure import MeasuredBody
from statura.processing.outputs.camera import Camera
from statura.processing.outputs.display_mesh import create_display_mesh, decimate_mesh
from statura.processing.outputs.files import OutputFile
from statura.processing.outputs.glb import encode_glb
from statura.processing.outputs.rendering import encode_webp, render_view
from statura.processing.sites import Site
from statura.processing.surface.encoding import encode_surface
from statura.processing.surface.rays import cast_body_rays

# A closed mesh takes 20 bytes a triangle in model.glb, whose limit is 400 KB.
MODEL_TRIANGLE_COUNT = 19_500
# One scale for every body, so that the app can overlay the views of two scans.
VIEW_CAMERA = Camera(width_px=720, height_px=1080, frame_height_m=2.16, floor_margin_m=0.04)
VIEW_YAWS_DEGREES = {
    OutputFile.FRONT: 0,
    OutputFile.LEFT: 90,
    OutputFile.BACK: 180,
    OutputFile.RIGHT: 270,
}
THUMBNAIL_SIZE_PX = (192, 288)
CONTOURS_FORMAT_VERSION = 1
CONTOUR_DECIMAL_COUNT = 4


def build_output_files(body: MeasuredBody) -> dict[OutputFile, bytes]:
    display_mesh = create_display_mesh(decimate_mesh(body.mesh, MODEL_TRIANGLE_COUNT))
    ray_hits = cast_body_rays(body.segments, body.height_m)
    images = {
        output_file: render_view(display_mesh, replace(VIEW_CAMERA, yaw_degrees=yaw_degrees))
        for output_file, yaw_degrees in VIEW_YAWS_DEGREES.items()
    }
    images[OutputFile.THUMBNAIL] = images[OutputFile.FRONT].resize(
        THUMBNAIL_SIZE_PX, Image.Resampling.LANCZOS
    )
    return {
        OutputFile.MODEL: encode_glb(display_mesh),
        OutputFile.CONTOURS: _encode_contours(body.contours),
        OutputFile.SURFACE: encode_surface(ray_hits, display_mesh.vertices),
        **{output_file: encode_webp(image) for output_file, image in images.items()},
    }


def _encode_contours(contours: dict[Site, Contour]) -> bytes:
    document = {
        "formatVersion": CONTOURS_FORMAT_VERSION,
        "contours": [
            {"site": site, "points": contours[site].points.round(CONTOUR_DECIMAL_COUNT).tolist()}
            for site in Site
        ],
    }
    return json.dumps(document, separators=(",", ":")).encode()
