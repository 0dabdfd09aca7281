"""Renders the people that the app shows on its welcome, tutorial and info screens."""

import json
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path

import numpy as np
from PIL import Image
from trimesh import Trimesh

from scripts.app_images.clothing import draw_clothing
from scripts.app_images.contours import draw_contour, locate_contour_ends
from statura.bodies.clothing import generate_clothed_body
from statura.bodies.generator import BodyShape, Pose
from statura.processing.arrays import FloatArray
from statura.processing.measuring.measure import measure_body
from statura.processing.mesh import Mesh
from statura.processing.outputs.camera import Camera
from statura.processing.outputs.display_mesh import DisplayMesh, create_display_mesh
from statura.processing.outputs.rendering import (
    rasterize_mesh,
    render_floor_shadow,
    shade_fragments,
)
from statura.processing.sites import Site

FIGURE_SHAPES = (
    BodyShape(
        sex="female", height_cm=168, weight_kg=65, muscle=0.3, hips=0.3, abdomen=-0.7, chest=0.35
    ),
    BodyShape(sex="male", height_cm=180, weight_kg=80, muscle=0.7, shoulders=0.1, abdomen=-0.2),
)
FIGURE_POSE = Pose(left_arm_angle_degrees=28, right_arm_angle_degrees=28)
VIEW_YAWS_DEGREES = {"": 0, "-side": -90, "-three-quarter": -35}
FIGURE_SIZE_PX = (960, 1440)
SUPERSAMPLING_FACTOR = 3
WEBP_QUALITY = 92
# Fractions of the image's height.
BODY_HEIGHT_FRACTION = 0.93
FLOOR_MARGIN_FRACTION = 0.04
# A raised camera shows a horizontal contour as a curve.
CONTOURS_PITCH_DEGREES = 10


def write_figures(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    images = {}
    site_ends = {}
    for shape in FIGURE_SHAPES:
        body = generate_clothed_body(shape, FIGURE_POSE)
        measured_body = measure_body(Mesh(body.vertices, body.faces), shape.height_cm)
        mesh = measured_body.mesh
        contours = {site: contour.points for site, contour in measured_body.contours.items()}
        camera = create_camera(shape)
        site_ends[shape.sex] = {
            site: locate_contour_ends(contour, camera) for site, contour in contours.items()
        }
        for suffix, yaw_degrees in VIEW_YAWS_DEGREES.items():
            view_camera = replace(camera, yaw_degrees=yaw_degrees)
            images[f"{shape.sex}{suffix}.webp"] = render_figure(mesh, view_camera)
        images[f"{shape.sex}-clothing.webp"] = render_figure(mesh, camera, clothed_shape=shape)
        if shape.sex == "female":
            raised_camera = replace(camera, pitch_degrees=CONTOURS_PITCH_DEGREES)
            # From a raised camera the chin hides most of the neck's contour.
            visible_contours = [contours[site] for site in Site if site is not Site.NECK]
            images["female-contours.webp"] = render_figure(
                mesh, raised_camera, contours=visible_contours
            )

    for file_name, image in images.items():
        image.save(output_directory / file_name, quality=WEBP_QUALITY)
    (output_directory / "sites.json").write_text(json.dumps(site_ends, indent=4) + "\n")


def create_camera(shape: BodyShape) -> Camera:
    """Return the supersampled front camera. Every figure fills the same part of its image."""
    frame_height_m = shape.height_cm / 100 / BODY_HEIGHT_FRACTION
    return Camera(
        width_px=FIGURE_SIZE_PX[0] * SUPERSAMPLING_FACTOR,
        height_px=FIGURE_SIZE_PX[1] * SUPERSAMPLING_FACTOR,
        frame_height_m=frame_height_m,
        floor_margin_m=frame_height_m * FLOOR_MARGIN_FRACTION,
    )


def render_figure(
    mesh: Mesh,
    camera: Camera,
    *,
    clothed_shape: BodyShape | None = None,
    contours: Sequence[FloatArray] = (),
) -> Image.Image:
    display_mesh = subdivide_mesh(create_display_mesh(mesh))
    fragments = rasterize_mesh(display_mesh, camera)
    image = shade_fragments(display_mesh, camera, fragments).convert("RGBA")
    if clothed_shape is not None:
        draw_clothing(image, display_mesh, fragments, clothed_shape)
    for contour in contours:
        draw_contour(image, contour, camera, fragments)
    image = Image.alpha_composite(render_floor_shadow(display_mesh, camera), image)
    return image.resize(FIGURE_SIZE_PX, Image.Resampling.LANCZOS)


def subdivide_mesh(mesh: DisplayMesh) -> DisplayMesh:
    """Apply Loop subdivision to every vertex attribute, which smooths the silhouette."""
    surface, normals, visibility = (
        Trimesh(attribute, mesh.faces, process=False).subdivide_loop()
        for attribute in (mesh.vertices, mesh.normals, np.tile(mesh.ambient_visibility[:, None], 3))
    )
    return DisplayMesh(surface.vertices, surface.faces, normals.vertices, visibility.vertices[:, 0])
