"""Processes a mesh file and prints its surface.json and the geometry of its model.glb as JSON."""

import json
from io import BytesIO
from pathlib import Path

import click
import numpy as np
import trimesh

from statura.processing.loading import MeshFormat
from statura.processing.outputs.files import OutputFile
from statura.processing.pipeline import process_mesh


@click.command(help=__doc__)
@click.argument("mesh_path", type=click.Path(exists=True, path_type=Path))
@click.argument("height_cm", type=float)
def print_surface(mesh_path, height_cm):
    files = process_mesh(mesh_path.read_bytes(), MeshFormat(mesh_path.suffix[1:]), height_cm).files
    model = trimesh.load_mesh(BytesIO(files[OutputFile.MODEL]), "glb", process=False)
    vertex_areas = np.bincount(model.faces.ravel(), np.repeat(model.area_faces / 3, 3))
    document = {
        "surface": json.loads(files[OutputFile.SURFACE]),
        "positions": model.vertices.tolist(),
        "areas": vertex_areas.tolist(),
        "triangleIndices": model.faces.ravel().tolist(),
    }
    click.echo(json.dumps(document))


if __name__ == "__main__":
    print_surface()
