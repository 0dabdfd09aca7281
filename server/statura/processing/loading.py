"""Decode a mesh file into vertices and triangles."""

from enum import StrEnum
from io import BytesIO
from pathlib import Path

import numpy as np
import trimesh

from statura.processing.mesh import Mesh

MAXIMUM_FILE_BYTES = 100_000_000


class MeshFormat(StrEnum):
    PLY = "ply"
    OBJ = "obj"
    STL = "stl"
    GLB = "glb"


def load_mesh(mesh_bytes: bytes, mesh_format: MeshFormat) -> Mesh:
    """Return the file's triangles in its own unit and frame."""
    mesh = trimesh.load_mesh(
        BytesIO(mesh_bytes), file_type=mesh_format.value, process=False, skip_materials=True
    )
    return Mesh(np.array(mesh.vertices), np.array(mesh.faces))


def load_mesh_file(path: Path) -> Mesh:
    return load_mesh(path.read_bytes(), MeshFormat(path.suffix.lower().removeprefix(".")))
