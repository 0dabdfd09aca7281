"""Writes the generated bodies of test/e2e/change-map-accuracy.spec.ts as PLY files."""

from pathlib import Path

import click
import numpy as np
from trimesh import Trimesh

from statura.bodies.generator import BodyShape, Pose, generate_body

HEIGHT_CM = 175
SHAPES = {
    "female": BodyShape(sex="female", height_cm=HEIGHT_CM, weight_kg=68),
    "male": BodyShape(sex="male", height_cm=HEIGHT_CM, weight_kg=102, abdomen=0.5),
}
POSES = {
    "narrow": Pose(
        left_arm_angle_degrees=24, right_arm_angle_degrees=24, ankle_separation_ratio=0.14
    ),
    "wide": Pose(left_arm_angle_degrees=34, right_arm_angle_degrees=34, ankle_separation_ratio=0.2),
}
ABDOMEN_LEVEL_M = 1.06
ABDOMEN_RADIUS_M = 0.14
ABDOMEN_GROWTH_M = 0.025
ARM_GROWTH_M = 0.008
# The left arm's growth rises from zero over this range of x, which is outside the trunk.
ARM_RAMP_X_M = (0.2, 0.24)
LOWEST_ARM_LEVEL_M = 1.0


def enlarge_abdomen(mesh):
    x, y, _ = mesh.vertices.T
    distances = np.hypot(x, y - ABDOMEN_LEVEL_M) / ABDOMEN_RADIUS_M
    weights = (1 - distances**2).clip(min=0) * mesh.vertex_normals[:, 2].clip(min=0)
    return offset_vertices(mesh, ABDOMEN_GROWTH_M * weights)


def enlarge_left_arm(mesh):
    x, y, _ = mesh.vertices.T
    weights = np.interp(x, ARM_RAMP_X_M, (0, 1)) * (y > LOWEST_ARM_LEVEL_M)
    return offset_vertices(mesh, ARM_GROWTH_M * weights)


def offset_vertices(mesh, distances_m):
    return Trimesh(mesh.vertices + distances_m[:, None] * mesh.vertex_normals, mesh.faces)


@click.command(help=__doc__)
@click.argument("output_directory", type=click.Path(exists=True, path_type=Path))
def write_bodies(output_directory):
    meshes = {}
    for shape_name, shape in SHAPES.items():
        for pose_name, pose in POSES.items():
            body = generate_body(shape, pose)
            meshes[f"{shape_name}-{pose_name}"] = Trimesh(body.vertices, body.faces)
    meshes["larger-abdomen"] = enlarge_abdomen(meshes["female-wide"])
    meshes["larger-left-arm"] = enlarge_left_arm(meshes["female-wide"])
    for name, mesh in meshes.items():
        mesh.export(output_directory / f"{name}.ply")


if __name__ == "__main__":
    write_bodies()
