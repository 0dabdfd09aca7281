"""Decode a mesh file into vertices and triangles. Colors, textures and materials are discarded."""

from enum import StrEnum
from pathlib import Path, PurePath

import numpy as np

from statura.processing.errors import MeshRejectedError, RejectionReason
from statura.processing.formats.obj import read_obj
from statura.processing.formats.ply import read_ply
from statura.processing.mesh import Mesh

MAXIMUM_FILE_BYTES = 100_000_000
# Larger values are placeholders for invalid points, such as FLT_MAX.
MAXIMUM_COORDINATE = 1e15


class MeshFormat(StrEnum):
    PLY = "ply"
    OBJ = "obj"
    STL = "stl"
    GLB = "glb"


def find_mesh_format(path: PurePath) -> MeshFormat | None:
    """Return the format that the extension of path names, in either case."""
    extension = path.suffix.removeprefix(".").lower()
    return MeshFormat(extension) if extension in list(MeshFormat) else None


def load_mesh(mesh_bytes: bytes, mesh_format: MeshFormat) -> Mesh:
    """Return the file's triangles in its own unit and frame, or raise MeshRejectedError."""
    if len(mesh_bytes) > MAXIMUM_FILE_BYTES:
        raise MeshRejectedError(
            RejectionReason.FILE_TOO_LARGE, f"file has more than {MAXIMUM_FILE_BYTES} bytes"
        )
    if not mesh_bytes or mesh_bytes.isspace():
        raise MeshRejectedError(RejectionReason.EMPTY_FILE, "file has no content")
    try:
        # Non-finite values raise no warning here, because check_mesh reports them.
        with np.errstate(invalid="ignore", over="ignore"):
            mesh = read_mesh(mesh_bytes, mesh_format)
    except (ValueError, OverflowError) as error:
        raise MeshRejectedError(
            RejectionReason.CORRUPT_FILE, f"cannot read file as {mesh_format.name}: {error}"
        ) from error
    check_mesh(mesh)
    return mesh


def load_mesh_file(path: Path) -> Mesh:
    """Load the file at path in the format that its extension names."""
    mesh_format = find_mesh_format(path)
    if mesh_format is None:
        raise MeshRejectedError(
            RejectionReason.CORRUPT_FILE,
            f"extension is {path.suffix!r}; expected one of {', '.join(MeshFormat)}",
        )
    with path.open("rb") as file:
        return load_mesh(file.read(MAXIMUM_FILE_BYTES + 1), mesh_format)


def read_mesh(mesh_bytes: bytes, mesh_format: MeshFormat) -> Mesh:
    # The readers that need trimesh are imported on use: it doubles the command's start-up time.
    match mesh_format:
        case MeshFormat.PLY:
            return read_ply(mesh_bytes)
        case MeshFormat.OBJ:
            return read_obj(mesh_bytes)
        case MeshFormat.STL:
            from statura.processing.formats.stl import read_stl

            return read_stl(mesh_bytes)
        case MeshFormat.GLB:
            from statura.processing.formats.glb import read_glb

            return read_glb(mesh_bytes)


def check_mesh(mesh: Mesh) -> None:
    vertex_count = len(mesh.vertices)
    if len(mesh.faces) > 0 and not 0 <= mesh.faces.min() <= mesh.faces.max() < vertex_count:
        raise MeshRejectedError(
            RejectionReason.CORRUPT_FILE, f"a face refers to none of the {vertex_count} vertices"
        )
    if vertex_count == 0:
        raise MeshRejectedError(RejectionReason.EMPTY_FILE, "file has no vertices")
    if len(mesh.faces) == 0:
        raise MeshRejectedError(
            RejectionReason.POINT_CLOUD, f"file has {vertex_count} vertices and no faces"
        )
    if not (np.abs(mesh.vertices) <= MAXIMUM_COORDINATE).all():
        raise MeshRejectedError(
            RejectionReason.NON_FINITE_COORDINATES,
            f"a vertex coordinate is NaN, infinite or beyond {MAXIMUM_COORDINATE:g}",
        )
