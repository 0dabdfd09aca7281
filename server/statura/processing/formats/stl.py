"""Read an ASCII or binary STL file."""

from statura.processing.formats.polygons import MAXIMUM_OBJECT_COUNT, check_count
from statura.processing.formats.scenes import read_scene
from statura.processing.mesh import Mesh

HEADER_BYTES = 80
ZERO_TRIANGLE_COUNT = bytes(4)


def read_stl(file_bytes: bytes) -> Mesh:
    check_count("solids", file_bytes.lower().count(b"endsolid"), MAXIMUM_OBJECT_COUNT)
    mesh = read_scene(file_bytes, "stl")
    # trimesh returns no geometry both for a well-formed empty file and for a truncated one.
    if len(mesh.faces) == 0 and not declares_no_triangles(file_bytes):
        raise ValueError("file is truncated or has no readable facet")
    return mesh


def declares_no_triangles(file_bytes: bytes) -> bool:
    return file_bytes[HEADER_BYTES:] == ZERO_TRIANGLE_COUNT or (
        b"endsolid" in file_bytes and b"vertex" not in file_bytes
    )
