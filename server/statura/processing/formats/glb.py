"""Read a binary glTF file, after checking that what it declares is in proportion to its size."""

import struct
from collections import Counter
from typing import Literal

from pydantic import BaseModel, ConfigDict, NonNegativeInt
from pydantic.alias_generators import to_camel

from statura.processing.formats.polygons import (
    MAXIMUM_OBJECT_COUNT,
    MAXIMUM_VERTEX_COUNT,
    check_count,
    check_triangle_count,
)
from statura.processing.formats.scenes import read_scene
from statura.processing.mesh import Mesh

# Magic, version, file length, JSON chunk length and JSON chunk type.
HEADER = struct.Struct("<4sIII4s")
MAXIMUM_JSON_BYTES = 2_000_000
# The buffer views cover the data once, and the accessors once more.
MAXIMUM_DECLARED_BYTES_RATIO = 4
TRIANGLES_MODE = 4
STRIP_AND_FAN_MODES = (5, 6)
COMPONENT_BYTES = {5120: 1, 5121: 1, 5122: 2, 5123: 2, 5125: 4, 5126: 4}
COMPONENT_COUNTS = {"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4, "MAT2": 4, "MAT3": 9, "MAT4": 16}
COMPRESSION_EXTENSIONS = frozenset(
    {"KHR_draco_mesh_compression", "EXT_meshopt_compression", "KHR_meshopt_compression"}
)


class GltfObject(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Buffer(GltfObject):
    uri: str | None = None


class BufferView(GltfObject):
    byte_length: NonNegativeInt


class Accessor(GltfObject):
    count: NonNegativeInt
    component_type: Literal[5120, 5121, 5122, 5123, 5125, 5126]
    type: Literal["SCALAR", "VEC2", "VEC3", "VEC4", "MAT2", "MAT3", "MAT4"]

    @property
    def byte_length(self) -> int:
        return self.count * COMPONENT_BYTES[self.component_type] * COMPONENT_COUNTS[self.type]


class Primitive(GltfObject):
    attributes: dict[str, NonNegativeInt]
    indices: NonNegativeInt | None = None
    mode: int = TRIANGLES_MODE


class GltfMesh(GltfObject):
    primitives: tuple[Primitive, ...]


class Node(GltfObject):
    mesh: NonNegativeInt | None = None
    children: tuple[NonNegativeInt, ...] = ()


class Scene(GltfObject):
    nodes: tuple[NonNegativeInt, ...] = ()


class Document(GltfObject):
    buffers: tuple[Buffer, ...] = ()
    buffer_views: tuple[BufferView, ...] = ()
    accessors: tuple[Accessor, ...] = ()
    meshes: tuple[GltfMesh, ...] = ()
    nodes: tuple[Node, ...] = ()
    scenes: tuple[Scene, ...] = ()
    extensions_required: frozenset[str] = frozenset()


def read_glb(file_bytes: bytes) -> Mesh:
    document = parse_document(file_bytes)
    check_buffers(document, len(file_bytes))
    check_instances(document)
    check_hierarchy(document)
    return read_scene(file_bytes, "glb")


def parse_document(file_bytes: bytes) -> Document:
    if len(file_bytes) < HEADER.size or not file_bytes.startswith(b"glTF"):
        raise ValueError("file has no GLB header")
    _, _, _, json_length, _ = HEADER.unpack_from(file_bytes)
    check_count("bytes of JSON", json_length, MAXIMUM_JSON_BYTES)
    return Document.model_validate_json(file_bytes[HEADER.size : HEADER.size + json_length])


def check_buffers(document: Document, file_length: int) -> None:
    if extensions := document.extensions_required & COMPRESSION_EXTENSIONS:
        raise ValueError(f"compressed geometry is not supported: {', '.join(extensions)}")
    if any(buffer.uri is not None for buffer in document.buffers):
        raise ValueError("a buffer has a uri; geometry must be in the file's binary chunk")
    declared_bytes = sum(view.byte_length for view in document.buffer_views) + sum(
        accessor.byte_length for accessor in document.accessors
    )
    if declared_bytes > MAXIMUM_DECLARED_BYTES_RATIO * file_length:
        raise ValueError(f"file of {file_length} bytes declares {declared_bytes} bytes of data")


def check_instances(document: Document) -> None:
    """Check the size of the scene with every instance of every mesh expanded."""
    instance_counts = Counter(node.mesh for node in document.nodes)
    primitive_count = vertex_count = triangle_count = 0
    for mesh_index, mesh in enumerate(document.meshes):
        instance_count = max(instance_counts[mesh_index], 1)
        for primitive in mesh.primitives:
            primitive_count += instance_count
            vertex_count += instance_count * count_vertices(document, primitive)
            triangle_count += instance_count * count_triangles(document, primitive)
    check_triangle_count(triangle_count)
    check_count("primitives", primitive_count, MAXIMUM_OBJECT_COUNT)
    check_count("vertices", vertex_count, MAXIMUM_VERTEX_COUNT)


def check_hierarchy(document: Document) -> None:
    check_count("nodes", len(document.nodes), MAXIMUM_OBJECT_COUNT)
    roots = {root for scene in document.scenes for root in scene.nodes}
    children = [child for node in document.nodes for child in node.children]
    if len(roots.union(children)) < len(roots) + len(children):
        raise ValueError("a node has more than one parent")


def count_vertices(document: Document, primitive: Primitive) -> int:
    return get_accessor(document, primitive.attributes.get("POSITION")).count


def count_triangles(document: Document, primitive: Primitive) -> int:
    if primitive.indices is None:
        corner_count = count_vertices(document, primitive)
    else:
        corner_count = get_accessor(document, primitive.indices).count
    if primitive.mode in STRIP_AND_FAN_MODES:
        return max(corner_count - 2, 0)
    return corner_count // 3 if primitive.mode == TRIANGLES_MODE else 0


def get_accessor(document: Document, index: int | None) -> Accessor:
    if index is None or index >= len(document.accessors):
        raise ValueError(f"a primitive refers to accessor {index}, which does not exist")
    return document.accessors[index]
