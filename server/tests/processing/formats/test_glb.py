import json
import struct

import pytest

from statura.processing.errors import MeshRejectedError
from statura.processing.loading import MeshFormat, load_mesh

TRIANGLE_BYTES = struct.pack("<9f", 0, 0, 0, 1, 0, 0, 0, 1, 0)


def load_glb(triangle_count=1, **overrides):
    data = TRIANGLE_BYTES * triangle_count
    accessor = {"bufferView": 0, "componentType": 5126, "type": "VEC3", "count": 3 * triangle_count}
    document = {
        "asset": {"version": "2.0"},
        "buffers": [{"byteLength": len(data)}],
        "bufferViews": [{"buffer": 0, "byteLength": len(data)}],
        "accessors": [accessor],
        "meshes": [{"primitives": [{"attributes": {"POSITION": 0}}]}],
        "nodes": [{"mesh": 0}],
        "scenes": [{"nodes": [0]}],
    }
    text = json.dumps(document | overrides).encode()
    chunks = struct.pack("<I4s", len(text), b"JSON") + text
    chunks += struct.pack("<I4s", len(data), b"BIN") + data
    return load_mesh(struct.pack("<4sII", b"glTF", 2, 12 + len(chunks)) + chunks, MeshFormat.GLB)


def test_node_transforms_are_applied():
    nodes = [{"translation": [5, 0, 0], "children": [1]}, {"mesh": 0, "scale": [2, 2, 2]}]

    assert load_glb(nodes=nodes).vertices.tolist() == [[5, 0, 0], [7, 0, 0], [5, 2, 0]]


def test_external_texture_is_ignored():
    mesh = load_glb(
        images=[{"uri": "missing.png"}],
        textures=[{"source": 0}],
        materials=[{"pbrMetallicRoughness": {"baseColorTexture": {"index": 0}}}],
        meshes=[{"primitives": [{"attributes": {"POSITION": 0}, "material": 0}]}],
    )

    assert mesh.faces.tolist() == [[0, 1, 2]]


def test_external_buffer_is_refused(tmp_path):
    buffer_path = tmp_path / "triangle.bin"
    buffer_path.write_bytes(TRIANGLE_BYTES)

    with pytest.raises(MeshRejectedError, match=r"corrupt_file.*uri"):
        load_glb(buffers=[{"byteLength": 36, "uri": str(buffer_path)}])


def test_triangle_limit_counts_every_instance():
    with pytest.raises(MeshRejectedError, match="too_many_triangles"):
        load_glb(triangle_count=3000, nodes=[{"mesh": 0}] * 5000)


def test_accessor_larger_than_the_file_is_refused():
    with pytest.raises(MeshRejectedError, match=r"corrupt_file.*declares 12000000036 bytes"):
        load_glb(accessors=[{"componentType": 5126, "type": "VEC3", "count": 1_000_000_000}])


def test_cyclic_nodes_are_refused():
    with pytest.raises(MeshRejectedError, match=r"corrupt_file.*parent"):
        load_glb(nodes=[{"children": [1]}, {"mesh": 0, "children": [0]}])


def test_compressed_geometry_is_refused():
    with pytest.raises(MeshRejectedError, match=r"corrupt_file.*KHR_draco_mesh_compression"):
        load_glb(extensionsRequired=["KHR_draco_mesh_compression"])


def test_points_primitive_is_a_point_cloud():
    with pytest.raises(MeshRejectedError, match="point_cloud"):
        load_glb(meshes=[{"primitives": [{"attributes": {"POSITION": 0}, "mode": 0}]}])
