"""Encodes a display mesh as binary glTF 2.0, with no extension.

trimesh's exporter writes 32-bit indices only, which would cost a quarter of the triangles.
"""

import json
import struct

import numpy as np

from statura.processing.outputs.display_mesh import DisplayMesh

UNSIGNED_BYTE, UNSIGNED_SHORT, FLOAT = 5121, 5123, 5126
ARRAY_BUFFER, ELEMENT_ARRAY_BUFFER = 34962, 34963
HEADER_FORMAT = "<4sII"
CLAY_MATERIAL = {
    "pbrMetallicRoughness": {
        "baseColorFactor": [0.6, 0.6, 0.6, 1.0],
        "metallicFactor": 0.0,
        "roughnessFactor": 0.8,
    }
}


def encode_glb(mesh: DisplayMesh) -> bytes:
    """Return one indexed primitive whose COLOR_0 is the ambient visibility."""
    positions = mesh.vertices.astype("<f4")
    colors = np.full((len(positions), 4), 255, dtype=np.uint8)
    colors[:, :3] = np.rint(255 * mesh.ambient_visibility[:, None])

    buffer = b""
    buffer_views = []
    accessors: list[dict[str, object]] = []
    for values, element_type, component_type, target in (
        (positions, "VEC3", FLOAT, ARRAY_BUFFER),
        (mesh.normals.astype("<f4"), "VEC3", FLOAT, ARRAY_BUFFER),
        (colors, "VEC4", UNSIGNED_BYTE, ARRAY_BUFFER),
        (mesh.faces.astype("<u2").ravel(), "SCALAR", UNSIGNED_SHORT, ELEMENT_ARRAY_BUFFER),
    ):
        accessors.append(
            {
                "bufferView": len(accessors),
                "type": element_type,
                "componentType": component_type,
                "normalized": component_type == UNSIGNED_BYTE,
                "count": len(values),
            }
        )
        buffer_views.append(
            {"buffer": 0, "byteOffset": len(buffer), "byteLength": values.nbytes, "target": target}
        )
        buffer += values.tobytes()
    accessors[0] |= {"min": positions.min(axis=0).tolist(), "max": positions.max(axis=0).tolist()}

    attributes = {"POSITION": 0, "NORMAL": 1, "COLOR_0": 2}
    document = {
        "asset": {"version": "2.0", "generator": "Statura"},
        "scene": 0,
        "scenes": [{"nodes": [0]}],
        "nodes": [{"name": "body", "mesh": 0}],
        "meshes": [{"primitives": [{"attributes": attributes, "indices": 3, "material": 0}]}],
        "materials": [CLAY_MATERIAL],
        "accessors": accessors,
        "bufferViews": buffer_views,
        "buffers": [{"byteLength": len(buffer)}],
    }
    chunks = _encode_chunk(b"JSON", json.dumps(document).encode(), padding_byte=b" ")
    chunks += _encode_chunk(b"BIN\0", buffer, padding_byte=b"\0")
    file_length = struct.calcsize(HEADER_FORMAT) + len(chunks)
    return struct.pack(HEADER_FORMAT, b"glTF", 2, file_length) + chunks


def _encode_chunk(chunk_type: bytes, content: bytes, padding_byte: bytes) -> bytes:
    padded_content = content + padding_byte * (-len(content) % 4)
    return struct.pack("<I4s", len(padded_content), chunk_type) + padded_content
