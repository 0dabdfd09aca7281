"""Read an ASCII or binary STL file."""

from statura.processing.formats.scenes import read_scene
from statura.processing.mesh import Mesh

HEADER_BYTES = 80
ZERO_TRIANGLE_COUNT = bytes(4)


def read_stl(file_bytes: bytes) -> Mesh:
    mesh = read_scene(file_bytes, "stl")
    # trimesh returns no geometry both for a well-formed empty file and for a truncated one.
    if len(mesh.faces) == 0 and not is_complete(file_bytes):
        raise ValueError("file has neither the length that its header declares nor an endsolid")
    return mesh


def is_complete(file_bytes: bytes) -> bool:
    return file_bytes[HEADER_BYTES:] == ZERO_TRIANGLE_COUNT or b"endsolid" in file_bytes
